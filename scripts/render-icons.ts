// Renders the PNG files in assets/images from `APP_LOGO`. Run `npx tsx scripts/render-icons.ts` after changing it.
import { chromium } from 'playwright-core';
import { findChromium } from '../dev/host/chromium';
import { APP_LOGO } from '../src/theme/app-logo';
import { THEMES } from '../src/theme/themes';

interface IconSpecification {
  fileName: string;
  size: number;
  /** The logo's fraction of the image width. Android masks everything outside the central circle. */
  logoScale: number;
  backgroundColor?: string;
  isMonochrome?: boolean;
}

const { bar, onBar, warning } = THEMES.light.colors;

const ICONS: IconSpecification[] = [
  { fileName: 'icon.png', size: 1024, logoScale: 0.58, backgroundColor: bar },
  { fileName: 'adaptive-icon.png', size: 1024, logoScale: 0.4 },
  { fileName: 'monochrome-icon.png', size: 1024, logoScale: 0.4, isMonochrome: true },
  { fileName: 'splash-icon.png', size: 1024, logoScale: 0.6 },
  { fileName: 'notification-icon.png', size: 96, logoScale: 0.84, isMonochrome: true },
];

function renderIconPage({
  logoScale,
  backgroundColor = 'transparent',
  isMonochrome,
}: IconSpecification): string {
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${backgroundColor}">
    <svg viewBox="${APP_LOGO.viewBox}" style="width: ${logoScale * 100}vw">
      <path d="${APP_LOGO.formationPath}" fill="${isMonochrome ? 'white' : onBar}" />
      <path d="${APP_LOGO.departurePath}" fill="${isMonochrome ? 'white' : warning}" />
    </svg>
  </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(renderIconPage(icon));
    await page.screenshot({ path: `assets/images/${icon.fileName}`, omitBackground: !icon.backgroundColor });
  }
  await browser.close();
}

void renderIcons();
