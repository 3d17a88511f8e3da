/* The story does not scroll, so large text is limited to what leaves room for the map. */
html:has(.story) {
  font-size: min(100%, max(18px, 2.6vmin));
}

.story {
  position: fixed;
  inset: 0;
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
  padding: var(--page-padding);
  overflow: clip;
  user-select: none;
  animation: fade-in 0.3s;
}

.story-header,
.story-footer {
  position: relative;
  z-index: 1;
}

/* The scrims extend past the page's padding, and fade out over the map. */
.story-header::before,
.story-footer::before {
  content: '';
  position: absolute;
  z-index: -1;
  pointer-events: none;
}

.story-header::before {
  inset: -64px -64px -28px;
  background: linear-gradient(var(--color-background) 35%, var(--color-scrim) 65%, transparent);
}

.story-footer::before {
  inset: -40px -64px -64px;
  background: linear-gradient(transparent, var(--color-scrim) 36px, var(--color-background) 76px);
}

.story-header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-lg);
  padding-bottom: var(--space-xs);
}

.story-header .wordmark {
  position: absolute;
  top: 6px;
  right: 0;
}

.story-heading {
  min-width: 0;
  flex: 1;
}

.story-heading h1 {
  margin-right: 5rem;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.story-stage {
  display: grid;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
  margin: 0 calc(-1 * var(--gutter));
  pointer-events: none;
}

.story-footer {
  display: grid;
  grid-template:
    'counters counters'
    'scrubber scrubber'
    'play options'
    'notice notice' / auto minmax(0, 1fr);
  align-items: center;
  gap: var(--space-xs) var(--space-sm);
  padding-top: var(--space-sm);
}

.story-notice {
  grid-area: notice;
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: var(--space-lg);
  margin-top: var(--space-xs);
  text-align: center;
  text-wrap: balance;
}

/* The map's attribution takes the space; the cover has already shown the days left. */
@media (max-height: 640px) and (orientation: portrait) {
  .story-notice span:not(:last-child) {
    display: none;
  }
}

@media (min-width: 640px) and (orientation: landscape) {
  .story-stage {
    grid-template: minmax(0, 1fr) / minmax(0, 1fr) auto;
  }

  .story-footer {
    grid-template:
      'play counters scrubber options' auto
      'notice notice notice notice' auto / auto auto minmax(0, 1fr) auto;
    align-items: end;
    column-gap: 2vw;
  }

  .story-notice {
    justify-content: space-between;
  }
}

@media (min-width: 640px) and (max-height: 559px) {
  .story-heading {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    min-height: var(--size-touch-target);
    margin: calc(-1 * var(--space-sm)) 5rem 0 0;
    white-space: nowrap;
  }

  .story-heading h1 {
    margin: 0;
  }
}

@media (min-width: 900px) and (min-height: 560px) {
  .story-heading h1 {
    font-size: 2.125rem;
  }

  .story-heading > p {
    margin-bottom: var(--space-xs);
    font-size: 0.9375rem;
  }

  .story-header .wordmark {
    top: 14px;
  }

  .story-stage {
    margin: 0 calc(-1 * var(--space-md));
  }

  .story-footer {
    padding-top: var(--space-lg);
  }

  .story-notice {
    margin-top: var(--space-lg);
  }
}
