.media-image {
  object-fit: cover;
}

.media-placeholder {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  background: linear-gradient(var(--color-surface-top), var(--color-surface));
  text-align: center;
}

.media-placeholder[data-loading='true'] svg {
  animation: pulse 0.9s ease-in-out infinite alternate;
}
