import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { LanPage, LanPageName, LanPages } from '../src/domain/lan/lan-pages';
import { commonMessages } from '../src/i18n/common-messages';
import { buildThemeStylesheet } from '../src/web/shared/theme-stylesheet';

/** The oldest browsers with `<dialog>`. */
const BROWSER_TARGETS = ['chrome90', 'firefox98', 'safari15.4'];

async function bundlePage(pageName: LanPageName): Promise<{ script: string; style: string }> {
  const { outputFiles } = await build({
    entryPoints: [`src/web/${pageName}/main.tsx`, `src/web/${pageName}/${pageName}.css`],
    outdir: pageName,
    write: false,
    bundle: true,
    minify: true,
    charset: 'utf8',
    target: BROWSER_TARGETS,
    jsx: 'automatic',
    tsconfigRaw: {},
    loader: { '.woff2': 'dataurl' },
  });
  const getText = (extension: string): string =>
    outputFiles.find(({ path }) => path.endsWith(extension))?.text ?? '';
  return { script: getText('.js'), style: buildThemeStylesheet() + getText('.css') };
}

function toHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

async function buildPage(pageName: LanPageName): Promise<LanPage> {
  const { script, style } = await bundlePage(pageName);
  const html = [
    '<!doctype html>',
    '<html lang="en"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">',
    `<title>${commonMessages.en.appName}: ${pageName}</title>`,
    '<link rel="icon" href="data:,">',
    `<style>${style}</style></head>`,
    '<body><noscript>This page needs JavaScript. <span lang="de">Diese Seite benötigt JavaScript.</span></noscript>',
    `<div id="page"></div><script>${script}</script></body></html>\n`,
  ].join('\n');
  const contentSecurityPolicy = [
    "default-src 'none'",
    `script-src ${toHashSource(script)}`,
    `style-src ${toHashSource(style)}`,
    "connect-src 'self'",
    'font-src data:',
    'img-src data:',
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
  return { gzipBase64: gzipSync(html, { level: 9 }).toString('base64'), contentSecurityPolicy };
}

export async function buildLanPages(): Promise<LanPages> {
  return {
    dashboard: await buildPage('dashboard'),
    terminal: await buildPage('terminal'),
    desk: await buildPage('desk'),
  };
}
