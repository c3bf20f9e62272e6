/* Fits the screen without scrolling. No text is smaller than 1rem, which is 16 px up to 1920×1080. */

:root {
  font-size: max(100%, 100vmin / 67.5);
}

body {
  --font-caption: 1rem;
  --target-standard: 2.75rem;
}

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
.board {
  flex: 1 1 0;
  min-height: 0;
}

h1,
.notice {
  font-size: var(--font-title);
}

.clocks {
  flex-basis: auto;
  order: 0;
  padding: 0 var(--space-xl);
}

.figure {
  font-size: 2rem;
}

.figure-bar {
  display: flex;
  gap: var(--space-gap);
  padding-block: var(--space-gap);
}

.figures .caption {
  letter-spacing: 0;
  text-transform: none;
}

.figure-bar .tile {
  padding: 0 var(--space-sm);
}

.board {
  display: grid;
  grid-template-columns: repeat(var(--column-count), 1fr);
  column-gap: var(--space-xs);
  overflow: hidden;
  font-size: 1rem;
}

.board-row {
  flex-wrap: nowrap;
  height: 1.375em;
  padding: 0 0.25em;
  overflow: hidden;
  white-space: pre;
}

.organization {
  margin-left: -0.25em;
}

.row-name {
  display: flex;
  flex: initial;
  overflow: hidden;
}

.name-stem {
  overflow: hidden;
  text-overflow: ellipsis;
}

/* Content that does not fit wraps after the empty `::before` item, to a line that `overflow` clips. */
.optional-text {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  height: 1.25em;
  overflow: hidden;
}

.optional-text::before {
  height: 100%;
  content: '';
}

.name-prefix {
  flex-shrink: 1000000;
}

.row-detail {
  flex: 1 1 0;
}

.row-detail > * {
  padding-inline: 0.25em;
}

.row-value {
  flex: none;
}
