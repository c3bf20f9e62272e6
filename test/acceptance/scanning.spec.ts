import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { encode } from 'uqr';
import { vectors } from '../fixtures/eeb-vectors.json';
import { expect, test } from '../support/app-fixture';
import { encodeQrText, encodeTestRecord } from '../support/eeb-encoder';
import { createTapCounter } from '../support/tap-counter';

const VIDEO_PATH = path.resolve('.cache/fake-camera.y4m');
const FRAME_SIZE = 720;
const LINK_LABEL = 'Link or handheld scanner';
const getQrTexts = (id) => vectors.find((vector) => vector.id === id).qr_texts;

/** One YUV 4:2:0 frame that shows `text` as a QR code. */
function writeQrVideo(text) {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const moduleSize = Math.floor(FRAME_SIZE / size);
  const lumaPlane = Buffer.alloc(FRAME_SIZE ** 2).map((_, index) =>
    data[Math.floor(index / FRAME_SIZE / moduleSize)]?.[Math.floor((index % FRAME_SIZE) / moduleSize)]
      ? 16
      : 235,
  );
  const header = Buffer.from(`YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  mkdirSync(path.dirname(VIDEO_PATH), { recursive: true });
  writeFileSync(VIDEO_PATH, Buffer.concat([header, lumaPlane, Buffer.alloc(FRAME_SIZE ** 2 / 2, 128)]));
}

test.use({
  launchOptions: [
    ({ launchOptions }, provideOptions) => {
      const cameraArguments = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
      ];
      return provideOptions({ ...launchOptions, args: [...(launchOptions.args ?? []), ...cameraArguments] });
    },
    { scope: 'worker' },
  ],
});

test('a sheet scanned with the camera is checked in with 3 taps', async ({ app, page, context }) => {
  const counter = createTapCounter(page);
  writeQrVideo(getQrTexts('v5-thw')[0]);
  await context.grantPermissions(['camera']);
  await app.seedDeployment();
  await app.openUnlocked('/dashboard');
  await counter.tapButton('Check in');
  await counter.tapButton('Scan');
  await expect(page.getByLabel('Callsign')).toHaveValue('Heros Musterstadt 22/51');
  await expect(page.getByTestId('entered-strength')).toBeInViewport({ ratio: 1 });
  await counter.tapButton('Check in');

  await expect(page.getByText('checked in, 0/2/7/9')).toBeVisible();
  expect(counter.tapCount).toBeLessThanOrEqual(3);
  expect(await app.executeRawSql('SELECT * FROM units')).toMatchObject([
    { org_abbreviation: 'THW', contact_name: 'Mara Test', vegetarian_count: 2, diesel_liters: 300 },
  ]);
  expect(await app.executeRawSql('SELECT key FROM drafts')).toEqual([]);
});

test('links and keyboard scans: a newer schema, a second sheet, an exercise and several parts', async ({
  app,
  page,
}) => {
  const pasteLink = (text) => page.getByLabel(LINK_LABEL).fill(text);
  const pasteSheet = (fields) => pasteLink(encodeQrText(encodeTestRecord(fields)));
  await app.seedDeployment();
  await app.openUnlocked('/scan');
  await pasteSheet({ version: 14 });
  await expect(page.getByText('This sheet has the newer format 14')).toBeVisible();

  await expect(page.getByLabel(LINK_LABEL)).toBeFocused();
  await page.keyboard.type(`${getQrTexts('v5-counts-only')[0]}\n`);
  await expect(page.getByTestId('entered-strength')).toHaveText('1/2/6/9');
  await page.getByRole('button', { name: 'Scan' }).click();
  await pasteLink(getQrTexts('v6-exercise')[0]);
  await expect(page.getByText('Exercise sheet')).toBeVisible();
  await page.getByRole('button', { name: 'Scan' }).click();
  await expect.poll(() => app.executeRawSql('SELECT key FROM drafts')).toEqual([]);

  const parts = getQrTexts('segments-unordered-duplicate');
  for (const part of parts.slice(0, -1)) await pasteLink(part);
  await expect(page.getByText('6 of 7 parts read')).toBeVisible();
  await pasteLink(parts.at(-1));
  await expect(page.getByTestId('entered-strength')).toHaveText('1/8/31/40');
  await page.getByRole('button', { name: /^More details/ }).click();
  await page.getByRole('textbox', { name: 'Formation' }).fill('Convoy North');
  await page.getByRole('button', { name: 'Save and next' }).click();

  await pasteSheet({ version: 11 });
  await expect(page.getByTestId('entered-strength')).toHaveText('0/1/8/9');
  await page.getByRole('button', { name: 'Save and next' }).click();
  await pasteSheet({ version: 11, strength: [0, 1, 5] });
  await expect(page.getByRole('dialog')).toContainText('Strength (differs)0/1/8/90/1/5/6');
  await page.getByRole('button', { name: 'Same unit' }).click();
  await expect(page.getByRole('button', { name: 'Apply' })).toBeDisabled();
  await page.getByRole('radio', { name: /^0\/1\/5\/6/ }).click();
  await page.getByRole('radio', { name: /^9, #2/ }).click();
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByText('#2 LF 20 (XX-FW 112) updated')).toBeVisible();

  await pasteSheet({ version: 11, plate: 'XX-FW 113' });
  await page.getByRole('button', { name: 'Check in', exact: true }).click();
  await expect(page.getByText('#3 LF 20 (XX-FW 113) checked in')).toBeVisible();
  expect(
    await app.executeRawSql('SELECT crew, bed_count, formation FROM units ORDER BY unit_number'),
  ).toMatchObject([
    { crew: 31, formation: 'Convoy North' },
    { crew: 5, bed_count: 9, formation: 'Convoy North' },
    { crew: 8, formation: 'Convoy North' },
  ]);
});
