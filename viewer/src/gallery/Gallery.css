.gallery {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: var(--page-padding);
  border: 0;
  background: var(--color-background);
  color: inherit;
}

.gallery[open] {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  animation: fade-in 0.2s;
}

.gallery-header {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}

.gallery-header h2 {
  margin-right: auto;
}

.gallery-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(clamp(88px, 16vw, 220px), 1fr));
  align-content: start;
  gap: clamp(6px, 1vw, var(--space-md));
  margin: calc(-1 * var(--space-xs));
  padding: var(--space-xs);
  overflow-y: auto;
}

.lightbox {
  display: grid;
  flex: 1;
  place-items: center;
  margin: 0 calc(var(--space-sm) - var(--gutter));
  container-type: size;
  touch-action: pan-y pinch-zoom;
  user-select: none;
}

.lightbox-picture {
  position: relative;
  width: min(100cqw, 100cqh * var(--aspect-ratio));
  aspect-ratio: var(--aspect-ratio);
  overflow: hidden;
  border-radius: var(--radius-sm);
  animation: fade-in 0.25s;
}

.lightbox-picture .media-image {
  object-fit: contain;
}

.lightbox-message {
  position: absolute;
  inset: auto 0 0;
  padding: var(--space-md);
  background: var(--color-scrim);
  text-align: center;
}

.lightbox-footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-lg);
  min-height: var(--size-touch-target);
}

.lightbox-footer p {
  min-width: 9rem;
  text-align: center;
}
