import { readPdfPages } from '../../scripts/phone-checks/read-pdf-pages';

export { readPdfPages };

export async function readPdfText(bytes) {
  return (await readPdfPages(bytes)).map(({ text }) => text).join(' ');
}
