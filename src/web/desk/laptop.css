/* Form, logbook and lists side by side. Each scrolls by itself, so the form never leaves the screen. */

#page,
main {
  display: flex;
  flex-direction: column;
}

#page {
  height: 100vh;
  height: 100dvh;
}

main,
.panels,
.log-list {
  flex: 1 1 0;
  min-height: 0;
}

.panels {
  align-items: stretch;
  max-width: none;
  margin-inline: 0;
}

.main-panel {
  flex: 1;
  flex-direction: row;
}

.draft-panel,
.log-list,
.side-panel,
.sign-in-form {
  overflow-y: auto;
}

:is(.draft-panel, .log-list, .side-panel) > * {
  flex-shrink: 0;
}

.draft-panel {
  flex: 0 0 clamp(24rem, 33vw, 40rem);
}

.draft-panel > .draft-form {
  flex-grow: 1;
}

.log-panel {
  flex: 1;
}

.side-panel {
  flex: 0 0 clamp(15rem, 23vw, 28rem);
}

/* The operator stays in view below a long list. */
.side-panel > .row {
  position: sticky;
  bottom: 0;
  padding-block: var(--space-sm);
  border-top: var(--border-width) solid var(--border);
}

/* The lists precede the queue, unless it holds a refused command. */
.side-list,
#queue:has(li .banner) {
  order: -1;
}
