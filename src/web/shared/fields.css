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
select,
textarea {
  width: 100%;
  min-height: var(--target-standard);
  padding: var(--space-sm) var(--space-md);
  border: var(--border-width) solid var(--border);
  border-radius: var(--border-radius);
  background: var(--field);
  color: var(--text);
  font: inherit;
  resize: none;
}

:is(input, select, textarea):focus-visible {
  outline-offset: -3px;
}

::placeholder {
  color: var(--secondary-text);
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
