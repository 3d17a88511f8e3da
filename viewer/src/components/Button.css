.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size-button);
  padding: 0 var(--space-xl);
  border-radius: var(--radius-full);
  background: var(--color-control);
  transition:
    scale 0.15s,
    filter 0.15s;
}

.button-primary {
  background: var(--color-text);
  color: var(--color-text-inverse);
}

.button-accent {
  background: var(--color-accent);
  color: var(--color-text-inverse);
}

.button-round {
  min-width: var(--size-touch-target);
  min-height: var(--size-touch-target);
  padding: 0;
}

.button:active {
  scale: 0.94;
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(1.1);
  }

  .button-secondary:hover {
    background: var(--color-control-track);
  }
}
