.log-search {
  display: grid;
  grid-template-columns: 1fr minmax(0, 9rem);
  gap: var(--space-sm);
  padding-block: var(--space-sm);
}

.date-header {
  padding: var(--space-xs) var(--space-md);
  color: var(--text);
}

.log-row {
  display: grid;
  grid-template-columns: 4.75rem 1fr;
  gap: var(--space-xs) var(--space-sm);
  padding-block: var(--space-sm) var(--space-xs);
}

.log-time {
  white-space: nowrap;
}

.entry-subject {
  font-weight: 600;
}

.entry-text {
  white-space: pre-wrap;
}

[data-kind='auto'] > div > :is(.entry-subject, .entry-text) {
  color: var(--secondary-text);
  font-size: var(--font-detail);
}

.entry-footer {
  flex-wrap: wrap;
  gap: var(--space-xs) var(--space-sm);
}

:is(.entry-footer, .entry-text) button {
  min-height: calc(var(--target-standard) - var(--space-md));
  padding: var(--space-gap) var(--space-xs);
  font-size: var(--font-caption);
}

.entry-actions {
  flex-wrap: wrap;
  margin-left: auto;
}

.entry-writer {
  flex: 1 1 auto;
  font-size: var(--font-caption);
}

blockquote {
  grid-column: 1 / -1;
  padding-left: var(--space-sm);
  border-left: var(--space-xs) solid var(--border);
}
