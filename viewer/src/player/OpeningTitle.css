.opening-title {
  position: absolute;
  grid-area: counters / counters / scrubber / scrubber;
  inset: auto 0 var(--space-lg);
  overflow-wrap: anywhere;
  text-shadow: 0 0 16px var(--color-background);
  pointer-events: none;
  will-change: opacity;
}

.opening-title .text-label {
  font-size: 0.875rem;
}

.opening-title .text-display {
  font-size: clamp(2rem, 11vmin, 5.5rem);
  line-height: 1.2;
}

@media (min-width: 640px) and (orientation: landscape) {
  .opening-title {
    grid-area: auto;
    bottom: 100%;
  }
}
