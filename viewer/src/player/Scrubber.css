.scrubber {
  grid-area: scrubber;
}

.scrubber-readouts,
.scrubber-readouts span {
  display: flex;
  align-items: center;
  gap: 6px;
  white-space: nowrap;
}

.scrubber-readouts {
  height: 1.25rem;
  contain: strict;
  container-type: inline-size;
}

.scrubber-heart-rate {
  margin-left: auto;
}

@container (width < 17.5rem) {
  .scrubber-readouts .accent + .scrubber-heart-rate {
    display: none;
  }
}

.scrubber-slider {
  position: relative;
  display: grid;
  align-items: end;
  min-height: var(--size-touch-target);
  padding-bottom: 10px;
  outline: none;
  cursor: pointer;
  touch-action: none;
}

.scrubber-layer {
  grid-area: 1 / 1;
  min-width: 0;
}

.strip {
  display: block;
  width: 100%;
  height: clamp(24px, 5.2vh, 48px);
  margin-bottom: var(--space-sm);
  fill: none;
  stroke-linejoin: round;
}

.strip path {
  vector-effect: non-scaling-stroke;
}

.strip-altitude-area {
  fill: var(--color-control-subtle);
}

.strip-heart-rate-line {
  stroke: var(--color-control-track);
}

.scrubber-track {
  height: 3px;
  border-radius: 2px;
  background: var(--color-control-track);
}

.scrubber-played,
.scrubber-played > div {
  overflow: hidden;
  pointer-events: none;
  will-change: transform;
}

.scrubber-played .strip-altitude-area {
  fill: color-mix(in srgb, var(--color-accent) 22%, transparent);
}

.scrubber-played .strip-altitude-line {
  stroke: var(--color-accent);
  stroke-width: 1.5;
}

.scrubber-played .strip-heart-rate-line {
  stroke: var(--color-text-secondary);
}

.scrubber-played .scrubber-track {
  background: var(--color-accent);
}

.scrubber-mark {
  position: absolute;
  bottom: 7px;
  width: 2px;
  height: 9px;
  margin-left: -1px;
  border-radius: 1px;
  background: var(--color-text);
}

.scrubber-thumb {
  position: absolute;
  inset: auto 0 4px;
  height: 15px;
  pointer-events: none;
  will-change: transform;
}

.scrubber-thumb::before {
  content: '';
  display: block;
  width: 15px;
  height: 15px;
  margin-left: -7.5px;
  border-radius: var(--radius-full);
  background: var(--color-text);
  transition: scale 0.15s;
}

.scrubber-slider:focus-visible .scrubber-thumb::before {
  outline: 2px solid var(--color-text);
  outline-offset: 3px;
}

.scrubber-slider:active .scrubber-thumb::before {
  scale: 1.35;
}
