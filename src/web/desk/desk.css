@import '../station/station.css';
@import './drafts/drafts.css';
@import './log/log.css';
@import './laptop.css' (min-width: 1000px);

/* A fine pointer allows smaller targets than touch input. */
@media (pointer: fine) {
  body {
    --target-standard: 2.25rem;
    --font-body: 1rem;
  }
}

@media not (any-pointer: fine) {
  kbd,
  .key-hint {
    display: none;
  }
}

kbd {
  font: inherit;
  font-size: var(--font-caption);
  font-weight: 400;
  padding: 0 var(--space-xs);
  border: 1px solid;
  border-radius: var(--border-radius);
  white-space: nowrap;
  flex: none;
}

summary {
  cursor: pointer;
}

.side-list > summary {
  margin-bottom: var(--space-gap);
}

.side-list .tile {
  padding-block: var(--space-sm);
}

.task-summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: var(--space-sm);
}

.task-details {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm) var(--space-lg);
  padding-top: var(--space-sm);
}
