import jsQR from 'jsqr';

/** A code that fills the photo is read best at a low resolution, and one on a whole page needs a high one. */
const IMAGE_EDGE_LENGTHS = [1000, 1600, 600, 2600];

/** Null if the file is no image or shows no readable code. */
export async function readQrPhoto(file: Blob): Promise<string | null> {
  const image = await createImageBitmap(file).catch(() => null);
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!image || !context) return null;
  for (const edgeLength of IMAGE_EDGE_LENGTHS) {
    await new Promise((resolve) => setTimeout(resolve));
    const scale = edgeLength / Math.max(image.width, image.height);
    const [width, height] = [Math.ceil(image.width * scale), Math.ceil(image.height * scale)];
    Object.assign(canvas, { width, height });
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    const text = jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data;
    if (text) return text;
  }
  return null;
}
