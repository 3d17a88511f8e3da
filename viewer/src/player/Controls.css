.button.play-button {
  grid-area: play;
  width: 56px;
  height: 56px;
}

.play-button .feather-play {
  margin-left: 2px;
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
