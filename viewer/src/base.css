* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  background: var(--color-background);
  color: var(--color-text);
  overscroll-behavior: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-font-smoothing: antialiased;
  text-size-adjust: 100%;
  --gutter: 20px;
  --page-padding: max(var(--space-lg), env(safe-area-inset-top))
    max(var(--gutter), env(safe-area-inset-right)) max(var(--space-md), env(safe-area-inset-bottom))
    max(var(--gutter), env(safe-area-inset-left));
}

@media (min-width: 900px) and (min-height: 560px) {
  html {
    --gutter: 40px;
    --page-padding: var(--space-xxl) var(--gutter) var(--space-lg);
  }
}

@media (max-width: 350px) {
  html {
    --gutter: var(--space-lg);
  }
}

button {
  border: 0;
  background: none;
  color: inherit;
  cursor: pointer;
  touch-action: manipulation;
}

ul {
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--color-text);
  outline-offset: 2px;
}

.muted {
  color: var(--color-text-muted);
}

.secondary {
  color: var(--color-text-secondary);
}

.accent {
  color: var(--color-accent);
}

.wordmark {
  font-size: clamp(0.6875rem, 1.1vw, 0.875rem);
  letter-spacing: 0.18em;
}

.fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}

@keyframes pulse {
  to {
    opacity: 0.4;
  }
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
