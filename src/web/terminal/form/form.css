/* Keeps a focused field and its label clear of the sticky footer. */
:root {
  scroll-padding: var(--space-xxl) 0 10rem;
}

fieldset {
  border: 0;
}

.fields,
.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
}

.field {
  gap: var(--space-gap);
}

.columns {
  display: flex;
  gap: var(--space-sm);
}

.columns > * {
  flex: 1;
}

input,
textarea {
  width: 100%;
  min-height: var(--target-standard);
  padding: var(--space-sm) var(--space-md);
  border: var(--border-width) solid var(--border);
  border-radius: var(--border-radius);
  background: var(--field);
  color: var(--ink);
  font: inherit;
  resize: none;
}

:is(input, textarea):focus-visible {
  outline-offset: -3px;
}

::placeholder {
  color: var(--secondary-ink);
  font-style: italic;
  opacity: 1;
}

[aria-invalid='true'] {
  border: 3px solid var(--alarm);
}

.field-error {
  color: var(--alarm);
  font-size: var(--font-detail);
  font-weight: 600;
}

.chips {
  display: flex;
  gap: var(--space-xs);
  margin: 0 calc(-1 * var(--space-md));
  padding: 0 var(--space-md);
  overflow-x: auto;
  scrollbar-width: thin;
}

.chips button {
  flex: none;
}

.suggestion {
  flex-direction: column;
  align-items: flex-start;
  gap: 0;
}

/* Level with the input beside it, below that input's label. */
.vehicle > button,
.entered-strength {
  height: var(--target-standard);
  margin-top: calc(1.3 * var(--font-caption) + var(--space-gap));
}

.vehicle > button {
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

/* Six keys of 56 px fit a 360 px screen only by extending into the tile's padding. */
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
