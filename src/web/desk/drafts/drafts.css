/* Keeps a focused field clear of the sticky footer. */
:root,
.draft-panel {
  scroll-padding: var(--space-xxl) 0 9rem;
}

.toolbar {
  flex-wrap: wrap;
  padding-block: var(--space-sm);
}

.toolbar button {
  flex: auto;
  padding-inline: var(--space-sm);
}

.inactive-draft {
  text-align: left;
}

.draft-form {
  display: flex;
  flex-direction: column;
}

.draft-form textarea {
  min-height: 7rem;
  resize: vertical;
  field-sizing: content;
}

.draft-form .columns {
  position: relative;
}

.checkbox {
  align-self: flex-start;
  min-height: calc(var(--target-standard) - var(--space-md));
  cursor: pointer;
}

.checkbox input {
  width: 1.25rem;
  height: 1.25rem;
  min-height: 0;
  padding: 0;
  appearance: none;
}

/* The browser's own checkbox and resize handle are grey in the night theme. */
.checkbox input:checked {
  background: var(--text);
}

.checkbox input:checked::after {
  content: '';
  display: block;
  width: 0.3rem;
  height: 0.7rem;
  margin-inline: auto;
  border: solid var(--field);
  border-width: 0 2px 2px 0;
  box-sizing: content-box;
  rotate: 45deg;
}

[data-theme='night'] .draft-form textarea {
  resize: none;
}

.checkbox input:focus-visible {
  outline-offset: 2px;
}

.form-footer {
  position: sticky;
  bottom: 0;
  padding-block: var(--space-sm);
  border-top: var(--border-width) solid var(--border);
}

.form-footer .row > :last-child {
  flex: none;
}

.form-footer .primary {
  font-size: var(--font-body);
}

.form-footer .banner {
  min-height: var(--target-standard);
  padding-block: 0;
}

/* With an on-screen keyboard, a sticky footer would cover most of the remaining height. */
@media (max-height: 440px) {
  .form-footer {
    position: static;
  }
}

/* As wide as both fields of its row, for long callsigns. */
[role='listbox'] {
  position: absolute;
  inset: calc(1.3 * var(--font-caption) + var(--target-standard) + var(--space-sm)) 0 auto;
  z-index: 1;
  border: var(--border-width) solid var(--text);
  background: var(--field);
}

[role='option'] {
  display: flex;
  align-items: center;
  min-height: var(--target-standard);
  padding: 0 var(--space-md);
  cursor: pointer;
}
