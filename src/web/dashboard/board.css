.clocks {
  display: flex;
  flex-basis: 100%;
  flex-wrap: wrap;
  order: 1;
  column-gap: var(--space-xl);
  padding-bottom: var(--space-sm);
}

.figure {
  font-size: min(var(--font-title), 9vw);
}

.figure svg,
.board-row svg {
  width: 1em;
  height: 1em;
}

.notice {
  position: sticky;
  top: 0;
  z-index: 1;
}

.figures {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: var(--space-gap);
}

.figures > * {
  flex: auto;
  padding-block: var(--space-xs);
}

summary {
  display: flex;
  align-items: center;
  min-height: var(--target-standard);
  padding-right: 8px;
  background: var(--bar);
  color: var(--on-bar);
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

[open] summary > svg {
  transform: rotate(180deg);
}

.board-row {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 0.25em;
  padding: var(--space-sm) 12px;
  border-top: 1px solid var(--background);
  font: 600 1em / 1.25 var(--font-family-condensed);
  font-variant-numeric: tabular-nums;
}

p.board-row:not(.alarm) {
  background: var(--tile);
}

h2.board-row {
  border-top: 0;
  background: var(--bar);
  color: var(--on-bar);
  text-transform: uppercase;
}

/* Only a stripe has the organization's color, so that nothing competes with an alarm. */
.organization {
  flex: none;
  min-width: 3em;
  padding-left: 0.25em;
  border-left: 0.25em solid var(--organization-color);
  color: var(--secondary-text);
}

.row-name {
  flex: 1 1 9em;
}

.row-detail {
  color: var(--secondary-text);
}

:root:not([data-theme='light']) .board h2.board-row {
  border-bottom: var(--border-width) solid var(--border);
}

[data-theme='night'] .organization {
  border-color: var(--border);
}

/* The row is too low for an outline, which would overlap its text. */
[data-theme='night'] p.board-row.alarm {
  --secondary-text: var(--on-alarm);
  background: var(--alarm);
  color: var(--on-alarm);
}
