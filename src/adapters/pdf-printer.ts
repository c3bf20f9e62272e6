import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { PdfPrinter } from '../core/ports/pdf-printer';
import { deleteIfExists } from './file-store';

export const pdfPrinter: PdfPrinter = {
  async printHtml(html, layout) {
    // Without `textZoom`, Android's WebView applies the system font scale.
    const file = new File((await printToFileAsync({ html, ...layout, textZoom: 100 })).uri);
    try {
      return await file.bytes();
    } finally {
      deleteIfExists(file);
    }
  },
};
