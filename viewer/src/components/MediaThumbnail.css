.thumbnail {
  position: relative;
  display: block;
  width: 100%;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: var(--radius-sm);
  background: var(--color-surface);
  transition: scale 0.15s;
}

.thumbnail:active {
  scale: 0.96;
}

.thumbnail-badge {
  position: absolute;
  bottom: 3px;
  left: 3px;
  display: flex;
  align-items: center;
  gap: 3px;
  padding: 0 var(--space-xs);
  border-radius: 5px;
  background: var(--color-scrim);
  font-size: 0.6875rem;
}
