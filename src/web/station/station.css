@import '../shared/base.css';
@import '../shared/controls.css';
@import '../shared/fields.css';

.panels {
  display: flex;
  flex-direction: column;
  gap: var(--space-gap);
  max-width: 75rem;
  margin: var(--space-gap) auto 0;
}

.stack:empty,
.chips:empty {
  display: none;
}

.connection-indicator {
  display: flex;
  flex-direction: column;
  align-items: center;
  align-self: stretch;
  justify-content: center;
  padding: 0 var(--space-sm);
  font-size: var(--font-caption);
}

.large {
  min-height: var(--target-large);
  font-size: var(--font-title);
}

.link {
  flex: none;
  text-decoration: underline;
}

.queue-entry {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: start;
  gap: var(--space-md);
}

.entry-time {
  flex: none;
}

.entry-detail {
  white-space: pre-line;
}

dialog {
  width: 32rem;
  max-width: calc(100% - 2 * var(--space-sm));
  margin: auto auto var(--space-sm);
  border: var(--border-width) solid var(--border);
  background: var(--tile);
  color: inherit;
}

dialog::backdrop {
  background: var(--scrim);
}

dialog .bar {
  min-height: var(--target-standard);
}

@media (min-width: 840px) {
  .panels {
    flex-direction: row;
    align-items: flex-start;
    justify-content: center;
  }

  .main-panel,
  .sign-in-form {
    flex: 3;
  }

  .side-panel {
    flex: 2;
  }

  .sign-in-form {
    max-width: 32rem;
  }

  dialog {
    margin: auto;
  }
}
