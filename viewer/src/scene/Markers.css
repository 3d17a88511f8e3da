.marker {
  position: absolute;
  top: 0;
  left: 0;
  pointer-events: none;
  will-change: transform, opacity;
}

.marker-leader {
  position: absolute;
  top: 50%;
  left: 50%;
  height: 1px;
  background: var(--color-text);
  transform-origin: left;
}

.marker-leader::after {
  content: '';
  position: absolute;
  top: -2px;
  right: -2.5px;
  padding: 2.5px;
  border-radius: var(--radius-full);
  background: inherit;
}

.marker-start {
  border: 2px solid var(--color-accent);
  border-radius: var(--radius-full);
  background: var(--color-background);
}

.marker-head {
  display: grid;
  place-content: center;
  width: 88px;
  height: 88px;
  margin: -44px;
  background: radial-gradient(
    closest-side,
    color-mix(in srgb, var(--color-accent) 70%, transparent),
    color-mix(in srgb, var(--color-accent) 26%, transparent) 30%,
    color-mix(in srgb, var(--color-accent) 7%, transparent) 60%,
    transparent
  );
}

.marker-head::before {
  content: '';
  padding: 5px;
  border: 2.5px solid var(--color-accent);
  border-radius: var(--radius-full);
  background: var(--color-route-bright);
}

.marker-highlight {
  display: grid;
  place-content: center;
  border-radius: var(--radius-full);
  background: var(--color-route-bright);
  color: var(--color-text-inverse);
  box-shadow: 0 0 0 2px var(--color-background);
}

.pin {
  pointer-events: auto;
  transition: scale 0.15s;
}

.pin:hover,
.pin:active {
  scale: 1.12;
}

/* Enlarges the touch target of a small pin. */
.pin::before {
  content: '';
  position: absolute;
  inset: min(0px, 50% - var(--size-touch-target) / 2);
}

.pin-frame {
  overflow: hidden;
  border: 2px solid var(--color-text);
  border-radius: 20%;
  background: var(--color-surface);
  box-shadow: 0 2px 8px var(--color-scrim);
}

.pin-stack {
  border-radius: 20%;
  background: var(--color-text-muted);
  rotate: 10deg;
}
