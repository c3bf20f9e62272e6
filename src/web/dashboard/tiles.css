.clocks {
  display: flex;
  flex-basis: 100%;
  order: 1;
  gap: var(--space-xl);
  padding-bottom: var(--space-sm);
}

.clocks .figure {
  font-size: var(--font-title);
}

.notice {
  position: sticky;
  top: 0;
  z-index: 1;
}

.panels {
  --summary-width: 100vw;
  display: grid;
  gap: var(--space-gap);
}

/* Shrinks so that a five-digit strength stays on one line. */
.total-strength {
  font-size: min(4.75rem, (var(--summary-width) - 2rem) * 1.8 / var(--character-count));
  line-height: 1.2;
}

.counts {
  display: flex;
  gap: var(--space-gap);
}

.counts > * {
  flex: auto;
  min-width: min-content;
  display: grid;
  align-content: space-between;
  overflow-wrap: normal;
}

.list-tile {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
}

.categories {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs) var(--space-xl);
}

.categories .figure {
  font-size: var(--font-title);
}

.organizations ul {
  display: grid;
  grid-auto-rows: 2.5rem;
}

.organizations .plate {
  height: 2.125rem;
}

.strength-bar {
  min-width: var(--space-xs);
  height: var(--space-sm);
  margin-top: var(--space-gap);
  background: var(--plate);
}

[data-theme='dark'] .strength-bar {
  border: var(--border-width) solid var(--border);
}

[data-theme='night'] .strength-bar {
  background: var(--border);
}

.status-filter {
  display: grid;
  grid-template-columns: repeat(3, auto);
  gap: var(--space-gap);
}

.status-filter button {
  flex-direction: column;
  align-items: flex-start;
  justify-content: space-between;
  gap: var(--space-gap);
  padding: var(--space-md);
  border: 0;
  border-radius: 0;
  overflow-wrap: normal;
  text-align: left;
}

/* At night a selected key has the same outline, so an abnormal count is filled. */
[data-theme='night'] .status-filter :is(.alarm, .warning) .row {
  padding: 0 var(--space-xs);
  background: var(--alarm);
  color: var(--on-alarm);
}

.pager {
  display: flex;
  align-items: center;
  gap: var(--space-gap);
  padding-left: var(--space-md);
  background: var(--tile);
}

.units {
  display: grid;
  grid-auto-rows: 3.75rem;
  grid-template-columns: repeat(auto-fill, minmax(min(23rem, 100%), 1fr));
  gap: var(--space-gap);
}

.unit {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: 0 var(--space-md);
  overflow: hidden;
  background: var(--tile);
}

.unit-name {
  display: flex;
  overflow: hidden;
  white-space: pre;
}

.unit .strength {
  color: var(--ink);
  font-size: var(--font-body);
}
