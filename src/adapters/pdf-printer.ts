import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { PdfPrinter } from '../core/ports/pdf-printer';
import { deleteIfExists } from './file-store';
import { insertPageRule } from './insert-page-rule';

export const pdfPrinter: PdfPrinter = {
  async printHtml(html, layout) {
    const { uri } = await printToFileAsync({
      ...layout,
      // Android ignores `margins`. iOS applies them, and WebKit would add a `@page` margin to them.
      html: Platform.OS === 'android' ? insertPageRule(html, layout) : html,
      // Without it, Android's WebView applies the system font scale.
      textZoom: 100,
    });
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      deleteIfExists(file);
    }
  },
};
