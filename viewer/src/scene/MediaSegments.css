.segment {
  position: absolute;
  z-index: 2;
  pointer-events: none;
}

.segment-picture {
  will-change: transform, opacity;
}

.segment-tile {
  position: absolute;
  overflow: hidden;
  border-radius: var(--radius-sm);
  pointer-events: auto;
  isolation: isolate;
}

.segment-tile .media-image {
  transform: scale(var(--drift-scale));
  will-change: transform;
}

.segment-tile::before,
.segment-tile::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 1;
  will-change: opacity;
}

.segment-tile::before {
  background: var(--color-route-development);
  mix-blend-mode: multiply;
  opacity: var(--tint-opacity);
}

.segment-tile::after {
  background: var(--color-background);
  opacity: var(--shade-opacity);
}

.segment-tile:has(.media-placeholder)::before,
.segment-tile:has(.media-placeholder)::after {
  display: none;
}

.segment-caption {
  position: absolute;
  top: calc(100% + var(--space-sm));
  left: 50%;
  display: flex;
  justify-content: space-between;
  gap: var(--space-lg);
  min-width: 100%;
  translate: -50%;
  white-space: nowrap;
}

.clip-hint {
  position: absolute;
  bottom: var(--space-sm);
  left: var(--space-sm);
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 6px var(--space-md);
  border-radius: var(--radius-full);
  background: var(--color-scrim);
  white-space: nowrap;
}
