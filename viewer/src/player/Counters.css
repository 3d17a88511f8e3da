.counters {
  grid-area: counters;
  display: flex;
  flex-wrap: wrap;
  align-items: last baseline;
  justify-content: space-between;
  gap: 0 var(--space-sm);
}

@media (max-width: 374px), (max-height: 559px) {
  .counters .text-number-display {
    font-size: 1.75rem;
  }

  .counters .text-number-large {
    font-size: 1.125rem;
  }
}

@media (min-width: 640px) and (orientation: landscape) {
  .counters {
    column-gap: 1.8vw;
  }
}
