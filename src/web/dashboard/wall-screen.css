/* Fits the screen without scrolling, and scales with it. Lists that overflow are paged. */

:root {
  font-size: max(14px, min(1.15vw, 2.05vh));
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
.panels,
.organizations,
.organizations ul,
.units {
  flex: 1 1 0;
  min-height: 0;
}

h1,
.clocks .figure {
  font-size: var(--font-figure);
}

.clocks {
  flex-basis: auto;
  order: 0;
  gap: var(--space-xxl);
  padding: var(--space-sm) var(--space-xl);
}

.notice {
  font-size: var(--font-title);
}

.panels {
  --summary-width: 34vw;
  grid-template: minmax(0, 1fr) / var(--summary-width) 1fr;
}

/* The status filter, which shows the same count, is always in view. */
.summary .banner {
  display: none;
}

.summary {
  overflow-y: auto;
}

.organizations {
  min-height: 8rem;
}

.organizations ul,
.units {
  grid-auto-flow: column;
  grid-auto-columns: 0;
  overflow: hidden;
}

.organizations ul {
  grid-template: repeat(auto-fill, 2.5rem) / 1fr;
}

.status-filter {
  grid-template-columns: repeat(6, auto);
}

.status-filter .figure {
  font-size: var(--font-display);
}

.units {
  grid-template-rows: repeat(auto-fill, minmax(3.4rem, 1fr));
}

.unit-name {
  font-size: var(--font-heading);
}

.pager {
  order: 1;
}
