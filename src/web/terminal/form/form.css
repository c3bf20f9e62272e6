/* Keeps a focused field and its label clear of the sticky footer. */
:root {
  scroll-padding: var(--space-xxl) 0 10rem;
}

.suggestion {
  flex-direction: column;
  align-items: flex-start;
  gap: 0;
}

/* Level with the input beside it, below that input's label. */
.vehicle-row > button,
.entered-strength {
  height: var(--target-standard);
  margin-top: calc(1.3 * var(--font-caption) + var(--space-gap));
}

.vehicle-row > button {
  flex: none;
}

.entered-strength {
  display: grid;
  place-items: center;
  min-width: max-content;
}

.stepper {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-gap);
  text-align: center;
}

.stepper p {
  grid-column: span 2;
}

.stepper button {
  min-width: 0;
}

/* Six buttons of 56 px fit a 360 px screen only by extending into the tile's padding. */
@media (max-width: 389px) {
  .columns.steppers {
    gap: var(--space-xs);
    margin-inline: calc(-1 * var(--space-sm));
  }
}

summary {
  min-height: var(--target-standard);
  padding: 0 var(--space-md);
  background: var(--tile);
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

[open] summary svg {
  transform: rotate(180deg);
}

.optional-fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(10rem, 30%), 1fr));
  gap: var(--space-sm);
}

.optional-fields :has(textarea) {
  grid-column: 1 / -1;
}

.form-footer {
  position: sticky;
  bottom: 0;
  border-top: var(--border-width) solid var(--border);
}

/* With the keyboard open, a sticky footer would cover most of the remaining height. */
@media (max-height: 440px) {
  :root {
    scroll-padding-bottom: 0;
  }

  .form-footer {
    position: static;
  }
}
