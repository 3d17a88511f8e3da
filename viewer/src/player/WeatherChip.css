.weather-button {
  display: block;
  min-width: 0;
  max-width: 100%;
  min-height: var(--size-touch-target);
  border-radius: var(--radius-full);
}

.weather-chip {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 6px var(--space-md);
  border-radius: var(--radius-full);
  background: var(--color-surface);
  transition: scale 0.15s;
}

.weather-button:active .weather-chip {
  scale: 0.97;
}

.weather-chip span:last-child {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.weather-dialog {
  width: min(24rem, 100vw - 2 * var(--gutter));
  margin: auto;
  padding: var(--space-xl);
  border: 0;
  border-top: 1px solid var(--color-surface-edge);
  border-radius: var(--radius-lg);
  background: linear-gradient(var(--color-surface-top), var(--color-surface));
  color: inherit;
  white-space: normal;
}

.weather-dialog[open] {
  display: grid;
  gap: var(--space-md);
  animation: fade-in 0.2s;
}

.weather-dialog::backdrop {
  background: var(--color-scrim);
}
