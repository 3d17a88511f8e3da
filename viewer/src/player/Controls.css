.button.play-button {
  grid-area: play;
  width: 56px;
  height: 56px;
}

.play-icon {
  margin-left: 3px;
}

.options {
  grid-area: options;
  display: flex;
  gap: var(--space-sm);
}

.speed-button {
  margin-right: auto;
}

@media (max-height: 600px) {
  .button.play-button {
    width: 48px;
    height: 48px;
  }
}
