/* Rules in a layer yield to the components' own rules, whatever the order of the imports. */
@layer typography {
  .text-display {
    font: var(--font-display);
    letter-spacing: var(--tracking-display);
    text-transform: uppercase;
  }

  .text-title {
    font: var(--font-title);
    letter-spacing: var(--tracking-title);
    text-transform: uppercase;
  }

  .text-heading {
    font: var(--font-heading);
    letter-spacing: var(--tracking-heading);
    text-transform: uppercase;
  }

  .text-label {
    font: var(--font-label);
    letter-spacing: var(--tracking-label);
    text-transform: uppercase;
  }

  .text-body {
    font: var(--font-body);
  }

  .text-body-strong {
    font: var(--font-body-strong);
  }

  .text-caption {
    font: var(--font-caption);
    letter-spacing: 0;
  }

  .text-caption-strong {
    font: var(--font-caption-strong);
  }

  .text-footnote {
    font: var(--font-footnote);
  }

  .text-number-display {
    font: var(--font-number-display);
    letter-spacing: var(--tracking-number-display);
  }

  .text-number-large {
    font: var(--font-number-large);
    letter-spacing: var(--tracking-number-large);
  }

  .text-number {
    font: var(--font-number);
    letter-spacing: var(--tracking-number);
  }

  .text-number-small {
    font: var(--font-number-small);
  }
}
