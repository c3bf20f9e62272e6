// Grayscale only, so that a monochrome copy keeps all information.
const TEXT_COLOR = '#111518';
const SECONDARY_TEXT_COLOR = '#333B42';
const BORDER_COLOR = '#66707A';
const HEADER_COLOR = '#CFD3D6';
const TILE_COLOR = '#EEF0F1';

// System fonts: a phone's print view does not wait for a web font, and falls back by script on its own. Their
// digits are tabular by default; `tabular-nums` would select glyphs that cannot be copied from WebKit's PDF.
const TEXT_FONTS = `'IBM Plex Sans', Roboto, 'Helvetica Neue', Arial, sans-serif`;
const CONDENSED_FONTS = `'IBM Plex Sans Condensed', 'Roboto Condensed', sans-serif-condensed, 'Avenir Next Condensed', ${TEXT_FONTS}`;
const MONOSPACE_FONTS = `Menlo, 'Noto Sans Mono', Consolas, monospace`;

export const STYLESHEET = `
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${TEXT_COLOR}; font: 9.5pt/1.35 ${TEXT_FONTS};
  font-variant-ligatures: no-common-ligatures; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
h1, h2, h3, th, .caption, .figure, .tag { font-family: ${CONDENSED_FONTS}; font-weight: 600; }
h1, h2, h3 { break-after: avoid; }
h1 { margin: 0 0 6pt; font-size: 22pt; line-height: 1.15; }
h1 .tag { margin-left: 8pt; font-size: 13pt; vertical-align: 3pt; }
h2 { margin: 14pt 0 4pt; font-size: 13pt; }
h3 { margin: 10pt 0 3pt; font-size: 11pt; }
p, ul, ol { margin: 0 0 5pt; }
.caption, th { font-size: 7.5pt; letter-spacing: 0.02em; color: ${SECONDARY_TEXT_COLOR}; }
.figure { font-size: 17pt; line-height: 1.2; white-space: nowrap; }
.note { font-size: 8pt; color: ${SECONDARY_TEXT_COLOR}; }
p.note { margin-top: 5pt; break-before: avoid; break-inside: avoid; }
.text { white-space: pre-wrap; }
.hash { font: 8pt/1.5 ${MONOSPACE_FONTS}; white-space: nowrap; }
.hash.large { font-size: 11pt; font-weight: 600; }
.nowrap { white-space: nowrap; }
.tag { padding: 0 0.35em; border: 0.09em solid; white-space: nowrap; }
td .tag { display: inline-block; margin: 2pt 3pt 0 0; font-size: 7.5pt; }
.fields { margin-top: 1pt; }
.fields > span { margin-right: 7pt; }
.indent { margin-left: 10pt; }
.unit-remarks { margin-left: 4%; }
.new-page { break-before: page; }

.emphasized { font-size: 12pt; font-weight: 600; }
.handwriting-space { height: 18pt; }
footer { margin-top: 8pt; break-before: avoid; break-inside: avoid; }

figure { margin: 7pt 0 4pt; break-inside: avoid; }
figcaption { display: flex; gap: 12pt; margin-bottom: 3pt; font-size: 8.5pt; }
figcaption b { margin-right: auto; }
svg { display: block; width: 100%; fill: currentColor; }
.swatch { display: inline-block; width: 14pt; height: 8pt; vertical-align: -1pt; background: currentColor; }

header + table, section + table { margin-top: 5pt; }
table + table { margin-top: 10pt; }
.tiles { display: flex; flex-wrap: wrap; margin: 0 0 0 -0.75pt; break-inside: avoid; }
.tile { flex: 1 1 24.9%; min-width: 0; border: 0.75pt solid #FFFFFF; padding: 4pt 5pt; font-size: 9pt; background: ${TILE_COLOR}; }
.tile.half { flex-basis: 49.8%; }
.tile.full { flex-basis: 100%; }
.tile.fit { flex-basis: auto; }
.notice { margin: 8pt 0; padding: 5pt 8pt; border: 0.75pt solid; break-inside: avoid; }
.notice h2 { margin: 0; }
.notice.alarm { border-width: 2.5pt 2.5pt 2.5pt 14pt; }
.signatures { display: flex; gap: 16pt; padding-top: 44pt; break-inside: avoid; break-before: avoid; }
.signatures div { flex: 1; padding-top: 2pt; border-top: 0.75pt solid ${TEXT_COLOR}; }

table { width: 100%; border-spacing: 0; table-layout: fixed; font-size: 8.5pt; line-height: 1.3; }
th, td { padding: 2.5pt 4pt; text-align: left; vertical-align: top; }
th { background: ${HEADER_COLOR}; color: ${TEXT_COLOR}; vertical-align: bottom; border-bottom: 0.75pt solid ${TEXT_COLOR}; }
td { border-top: 0.5pt solid ${BORDER_COLOR}; }
tbody tr:first-child td { border-top: 0; }
tbody tr:last-child td { border-bottom: 0.5pt solid ${BORDER_COLOR}; }
tr { break-inside: avoid; }
.numeric { text-align: right; }
.numeric + .numeric + :not(.numeric) { padding-left: 10pt; }
tr.group { break-after: avoid; }
tr.group td { background: ${TILE_COLOR}; font-weight: 600; }
tr.detail td { padding-top: 0; border-top: 0; font-size: 8pt; color: ${SECONDARY_TEXT_COLOR}; }
tr.detail, tr.total { break-before: avoid; }
tr.total td { border-top: 1.5pt solid ${TEXT_COLOR}; font-weight: 600; }
tr.alarm td { background: ${TILE_COLOR}; }
tr.alarm td:first-child { border-left: 5pt solid ${TEXT_COLOR}; }
tr.compact td { padding-top: 0; padding-bottom: 0; font-size: 8pt; line-height: 1.5; border-color: ${HEADER_COLOR}; }
tr.blank td { height: 27pt; border: solid ${BORDER_COLOR}; border-width: 0 0.5pt 0.5pt 0; }
tr.blank td:first-child { border-left: 0.5pt solid ${BORDER_COLOR}; }
.grid th, .grid td { padding: 2pt; border-right: 0.5pt solid ${BORDER_COLOR}; }
.grid tr > :first-child { border-left: 0.5pt solid ${BORDER_COLOR}; }
.grid th { font-size: 6.5pt; letter-spacing: 0; }
.grid td, .grid tr.detail td, .grid .note { font-size: 7.5pt; font-family: ${CONDENSED_FONTS}; }
tr.closing { break-before: avoid; }
tbody tr.closing td:first-child { padding: 0; border-width: 0.5pt 0 0; }

.running-header { display: flex; align-items: baseline; padding-top: 1pt; font-size: 8pt; white-space: nowrap; }
.running-header > * { margin-right: 6pt; }
.running-header > :last-child { margin: 0 0 0 auto; }
.running-header bdi { overflow: hidden; text-overflow: ellipsis; }
`;
