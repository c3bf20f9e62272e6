/* The variables come from theme-stylesheet.ts. Body text uses the system font, to keep the page small. */

@font-face {
  font-family: 'IBM Plex Sans Condensed';
  font-weight: 600;
  src: url('@fontsource/ibm-plex-sans-condensed/files/ibm-plex-sans-condensed-latin-600-normal.woff2');
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
  -webkit-tap-highlight-color: transparent;
}

:root {
  --font-family-condensed: 'IBM Plex Sans Condensed', system-ui, sans-serif;
  color-scheme: dark;
  scrollbar-color: var(--border) var(--background);
  -webkit-text-size-adjust: 100%;
}

:root[data-theme='light'] {
  color-scheme: light;
}

/* A pull-to-refresh would unload the page while the phone is unreachable. */
html,
body {
  overscroll-behavior: none;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    var(--font-body) / 1.3 'IBM Plex Sans',
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

::selection {
  background: var(--text-selection);
  color: inherit;
}

:focus-visible {
  outline: 3px solid currentColor;
  outline-offset: -5px;
}

ul {
  list-style: none;
}

svg {
  flex: none;
  width: 1.3em;
  height: 1.3em;
}

h1,
h2,
button,
summary,
.label,
.caption,
.figure,
.strength,
.badge {
  font-family: var(--font-family-condensed);
  font-weight: 600;
}

h1,
h2 {
  font-size: var(--font-heading);
  line-height: 1.15;
}

.caption {
  color: var(--secondary-text);
  font-size: var(--font-caption);
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.detail {
  color: var(--secondary-text);
  font-size: var(--font-detail);
}

.figure {
  font-size: var(--font-figure);
  line-height: 1.1;
  white-space: nowrap;
}

.strength {
  flex: none;
  white-space: nowrap;
  text-underline-offset: 0.12em;
}

.fill {
  flex: 1;
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-gap);
}

.tile {
  padding: var(--space-md);
  background: var(--tile);
}

.truncated,
.titles > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.bar {
  --secondary-text: var(--on-bar);
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding-left: var(--space-md);
  border-bottom: var(--border-width) solid var(--border);
  background: var(--bar);
  color: var(--on-bar);
}

.titles {
  flex: 1;
}

.preferences {
  display: flex;
}
