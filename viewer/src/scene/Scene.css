.scene {
  contain: strict;
}

.scene-dimming {
  background: var(--color-background);
  pointer-events: none;
  will-change: opacity;
}

.map-layer {
  position: absolute;
  top: 0;
  left: 0;
  pointer-events: none;
  transform-origin: 0 0;
  will-change: transform, opacity;
}

.map-drawing {
  overflow: hidden;
}

/* A very wide window shows the end of the map's data, which fades out instead of being cut off. */
.map-edge {
  --stops: var(--color-background), transparent 120px calc(100% - 120px), var(--color-background);
  position: absolute;
  background: linear-gradient(to right, var(--stops)), linear-gradient(var(--stops));
  outline: 2px solid var(--color-background);
  outline-offset: -1px;
}

.map-label {
  position: absolute;
  text-align: center;
  text-shadow: 0 0 3px var(--color-background);
  white-space: nowrap;
}

.route-line {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
  will-change: transform;
}

.marker,
.dial {
  position: absolute;
  top: 0;
  left: 0;
  display: grid;
  place-content: center;
  aspect-ratio: 1;
  border-radius: var(--radius-full);
}

.marker {
  pointer-events: none;
  will-change: transform, opacity;
}

.marker-start {
  border: 2px solid var(--color-accent);
  background: var(--color-background);
}

.marker-head {
  background: color-mix(in srgb, var(--color-accent) 22%, transparent);
}

.marker-head::before {
  content: '';
  width: 10px;
  height: 10px;
  border: 3px solid var(--color-accent);
  border-radius: inherit;
  background: var(--color-route-bright);
}

.marker-highlight {
  background: var(--color-route-bright);
  color: var(--color-text-inverse);
  box-shadow: 0 0 0 2px var(--color-background);
}

.pin {
  overflow: hidden;
  border: 2px solid var(--color-text);
  border-radius: var(--radius-sm);
  background: var(--color-surface);
  box-shadow: 0 3px 10px var(--color-background);
  pointer-events: auto;
  transition: scale 0.15s;
}

.pin:hover,
.pin:active {
  scale: 1.12;
}

.dial {
  background: linear-gradient(var(--color-surface-top), var(--color-tab-bar));
}

.dial-counter {
  display: grid;
  place-content: center;
  text-align: center;
  container-type: inline-size;
}

.dial-counter .text-number-display {
  font-size: 23cqw;
}

.dial-counter[data-kind='time'] .text-number-display {
  font-size: 16cqw;
}

.scale-bar {
  position: absolute;
  left: var(--gutter);
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  margin-top: -44px;
}

.scale-bar span {
  height: 5px;
  border: 1px solid;
  border-top: 0;
}
