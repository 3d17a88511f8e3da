.icon {
  display: block;
  flex: none;
}

.icon svg {
  display: block;
  width: 100%;
  height: 100%;
}

.icon-filled svg {
  fill: currentColor;
}
