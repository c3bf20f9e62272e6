button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-width: var(--target-standard);
  min-height: var(--target-standard);
  padding: var(--space-xs) var(--space-md);
  border: var(--border-width) solid var(--border);
  border-radius: var(--border-radius);
  background: var(--field);
  color: var(--text);
  font-size: var(--font-body);
  line-height: 1.15;
  cursor: pointer;
  touch-action: manipulation;
}

button:active,
summary:active {
  opacity: 0.65;
}

button:disabled {
  opacity: 0.4;
  cursor: default;
}

button.plain {
  border: 0;
  background: none;
  color: inherit;
}

button[aria-pressed='true'],
.selected {
  --secondary-text: var(--field);
  border-color: var(--text);
  background: var(--text);
  color: var(--field);
}

.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
  font-size: var(--font-heading);
}

.neutral {
  background: var(--tile);
}

.warning {
  --secondary-text: var(--on-warning);
  --badge-border: var(--warning);
  background: var(--warning);
  color: var(--on-warning);
}

.alarm {
  --secondary-text: var(--on-alarm);
  --badge-border: var(--alarm);
  background: var(--alarm);
  color: var(--on-alarm);
}

.banner {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-sm) var(--space-md);
}

.banner-text {
  font-size: 0.9em;
}

.badge {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-gap) calc(var(--space-xs) + var(--space-gap));
  border: var(--border-width) solid var(--badge-border, var(--border));
  border-radius: var(--border-radius);
  font-size: var(--font-caption);
  white-space: nowrap;
}

/* The night theme outlines large areas to limit glare. */

[data-theme='night'] :is(.primary, .warning, .alarm, .selected, [aria-pressed='true']):not(.badge) {
  --secondary-text: var(--text);
  background: var(--field);
  box-shadow: inset 0 0 0 0.2rem var(--text);
  color: var(--text);
}
