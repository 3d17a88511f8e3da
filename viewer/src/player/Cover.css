.cover {
  display: grid;
  grid-template: auto minmax(120px, 1fr) auto auto / minmax(0, 1fr);
  gap: var(--space-lg);
  min-height: 100dvh;
  padding: var(--page-padding);
  background:
    radial-gradient(closest-side, var(--color-accent-subtle), transparent)
      var(--glow-position, 50% 8%) / var(--glow-size, 170% 70%) no-repeat,
    var(--color-background);
}

.cover-picture {
  display: grid;
  place-items: center;
  container-type: size;
}

.cover-photo {
  position: relative;
  width: min(100cqw, var(--max-height, 100cqh) * var(--aspect-ratio, 1.33));
  aspect-ratio: var(--aspect-ratio, 1.33);
  overflow: hidden;
  border-radius: var(--radius-md);
}

.cover-photo img {
  animation: develop 1.6s ease-out;
}

.cover-outline {
  width: 78cqmin;
  overflow: visible;
  fill: none;
  stroke: var(--color-accent);
  stroke-width: 3.5;
  stroke-linecap: round;
  stroke-linejoin: round;
  filter: drop-shadow(0 0 8px color-mix(in srgb, var(--color-accent) 55%, transparent));
}

.cover-outline * {
  vector-effect: non-scaling-stroke;
}

.cover-outline text {
  font-size: 40px;
  fill: var(--color-accent);
  stroke: none;
  text-anchor: middle;
  dominant-baseline: central;
}

.cover-composition {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 6cqh;
}

/* A tall area has room for the outline below the photo. */
@container (aspect-ratio <= 0.8) {
  .cover-photo {
    --max-height: 62cqh;
  }

  .cover-photo + .cover-outline {
    width: 28cqh;
    stroke-width: 2.5;
  }
}

@container (aspect-ratio > 0.8) {
  .cover-photo + .cover-outline {
    position: absolute;
    right: var(--space-md);
    bottom: var(--space-md);
    width: clamp(56px, 20cqmin, 132px);
    padding: var(--space-md);
    border-radius: var(--radius-md);
    background: var(--color-scrim);
    stroke-width: 2;
    filter: none;
  }
}

.cover-details h1 {
  overflow-wrap: anywhere;
  text-wrap: balance;
}

.cover-details .cover-long-title {
  font-size: clamp(1.375rem, 6.4vmin, 3rem);
}

.cover-totals {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: var(--space-sm) var(--space-md);
  margin: var(--space-lg) 0 var(--space-xl);
  padding-top: var(--space-lg);
  border-top: 1px solid var(--color-divider);
}

.cover-play {
  width: 100%;
}

.cover-notice {
  text-align: center;
}

@media (min-width: 640px) and (orientation: landscape) {
  .cover {
    --glow-position: 100% 50%;
    --glow-size: 75% 130%;
    grid-template:
      'wordmark .' auto
      'details picture' 1fr
      'notice notice' auto / minmax(18rem, 2fr) 3fr;
    column-gap: 5vw;
  }

  .cover-picture {
    grid-area: picture;
  }

  .cover-details {
    grid-area: details;
    align-self: center;
    max-width: 30rem;
  }

  .cover-notice {
    grid-area: notice;
    text-align: left;
  }
}

@media (min-width: 900px) and (min-height: 560px) {
  .cover-details h1 {
    margin-bottom: var(--space-sm);
    font-size: clamp(2.5rem, 4.4vw, 4.5rem);
    line-height: 1.15;
  }

  .cover-totals {
    margin: var(--space-xl) 0 var(--space-xxl);
    padding-top: var(--space-xl);
  }

  .cover-totals dd {
    font-size: 1.75rem;
  }

  .cover-play {
    width: auto;
    padding: 0 var(--space-xxl);
  }
}

@keyframes develop {
  from {
    filter: sepia(1) hue-rotate(-18deg) saturate(4) brightness(0.15);
  }

  40% {
    filter: sepia(1) hue-rotate(-18deg) saturate(3) brightness(0.7);
  }

  to {
    filter: sepia(0) hue-rotate(0) saturate(1) brightness(1);
  }
}
