.summary {
  z-index: 2;
  display: grid;
  gap: var(--space-md);
  width: min(100% - 2 * var(--space-md), 30rem);
  margin: var(--space-xs) auto;
  padding: var(--space-md);
  border-top: 1px solid var(--color-surface-edge);
  border-radius: var(--radius-lg);
  background: linear-gradient(var(--color-surface-top), var(--color-surface));
  pointer-events: auto;
  will-change: opacity;
}

.summary-highlights {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.summary-highlight {
  display: flex;
  flex: auto;
  align-items: center;
  gap: var(--space-sm);
}

.summary-highlight dd {
  font-size: 1rem;
}

.summary-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: var(--radius-full);
  background: var(--color-accent-subtle);
}

.summary-media {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 6px;
}

.summary-media li {
  aspect-ratio: 1;
}

.summary .summary-more {
  background: var(--color-control);
}

@media (max-width: 350px) {
  .summary-highlight:first-child:nth-last-child(3) .summary-icon,
  .summary-highlight:first-child:nth-last-child(3) ~ * .summary-icon {
    display: none;
  }
}

/* The gallery stays one tap away, in the controls. */
@media (max-height: 640px) {
  .summary-media,
  .summary:not(:has(.summary-highlights)) {
    display: none;
  }
}

@media (min-width: 640px) and (orientation: landscape) {
  .summary {
    align-self: center;
    gap: var(--space-lg);
    width: auto;
    margin: 0 var(--gutter) 0 0;
    padding: var(--space-lg);
  }

  .summary-highlights {
    flex-direction: column;
  }
}

@media (min-width: 900px) and (min-height: 560px) and (orientation: landscape) {
  .summary {
    width: 20rem;
    margin-right: var(--space-md);
    gap: var(--space-xl);
    padding: var(--space-xl);
  }

  .summary-highlights,
  .summary-highlight {
    gap: var(--space-lg);
  }

  .summary-highlight dd {
    font-size: 1.375rem;
  }

  .summary-icon {
    width: var(--size-icon-tile);
    height: var(--size-icon-tile);
  }

  .summary-media {
    grid-template-columns: repeat(3, 1fr);
  }
}
