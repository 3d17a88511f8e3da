.status-page {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  padding: var(--page-padding);
  background: linear-gradient(var(--color-background-top), var(--color-background) 70%);
}

.status-content {
  display: grid;
  justify-items: center;
  gap: var(--space-md);
  max-width: 28rem;
  margin: auto;
  padding-bottom: 8vh;
  text-align: center;
  text-wrap: balance;
  animation: fade-in 0.4s;
}

.status-content h1 {
  font-size: clamp(1.5rem, 2.4vw, 2rem);
  text-transform: none;
}

.status-content .button {
  min-width: 160px;
  margin-top: var(--space-md);
}

.status-icon {
  display: grid;
  place-items: center;
  width: 76px;
  height: 76px;
  margin-bottom: var(--space-md);
  border-radius: var(--radius-full);
  background: var(--color-accent-subtle);
  box-shadow: 0 0 90px 24px var(--color-accent-subtle);
}

.skeleton {
  border-radius: var(--radius-sm);
  background: var(--color-control-subtle);
  animation: pulse 0.9s ease-in-out infinite alternate;
}

.skeleton-title {
  width: 70%;
  height: 40px;
}

.skeleton-line {
  width: 55%;
  height: 16px;
  margin-top: var(--space-md);
}

.skeleton-totals {
  height: 44px;
  margin: var(--space-xl) 0;
}

.skeleton-button {
  height: var(--size-button);
  border-radius: var(--radius-full);
}
