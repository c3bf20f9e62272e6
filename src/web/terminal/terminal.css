@import '../station/station.css';
@import './form/form.css';

.ignores-taps > :not([role='search']) {
  pointer-events: none;
}

/* The last command and its Undo stay visible in a long list of results. */
.main-panel > .stack > .banner {
  position: sticky;
  top: 0;
  z-index: 1;
}

.search-row button {
  flex: none;
}

.search-result {
  display: grid;
  grid-template-columns: 1fr 7.5rem;
  align-items: center;
  gap: var(--space-sm);
  padding-block: var(--space-sm);
}

.search-result button {
  min-height: var(--target-large);
  font-size: var(--font-heading);
}

.record-comparison > * {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 0 var(--space-sm);
  padding: var(--space-gap) var(--space-xs);
  white-space: pre-line;
}

.record-comparison dt {
  grid-column: span 2;
}

.arrival-row {
  display: grid;
  grid-template-columns: 1fr 7.5rem;
  align-items: start;
  gap: var(--space-sm);
}

.arrival-row > button {
  justify-content: flex-start;
  margin-top: calc(1.3 * var(--font-caption) + var(--space-gap));
  text-align: left;
}
