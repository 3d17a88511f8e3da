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

.dial {
  position: absolute;
  top: 0;
  left: 0;
  aspect-ratio: 1;
  border-radius: var(--radius-full);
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
