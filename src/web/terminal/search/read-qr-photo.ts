import { decodeQRBatch } from 'qr/decode.js';

/** Enough for the codes on a whole A4 page, and below Safari's limit for a canvas. */
const MAX_EDGE_LENGTH = 3000;
const DECODER_OPTIONS = { effort: Infinity, timeLimit: 3000 };

/** The texts of all QR codes in the image, one a line. Rejects if `file` is no image. */
export async function readQrPhoto(file: Blob): Promise<string> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_EDGE_LENGTH / Math.max(image.width, image.height));
  const [width, height] = [Math.ceil(image.width * scale), Math.ceil(image.height * scale)];
  const context = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!context) throw new Error(`No 2D context for width=${width}, height=${height}`);
  context.drawImage(image, 0, 0, width, height);
  const results = await decodeQRBatch([context.getImageData(0, 0, width, height)], {
    ...DECODER_OPTIONS,
    maxSize: { width, height },
  });
  return results
    .flat()
    .filter((result) => typeof result === 'string')
    .join('\n');
}
