import { defineMessages } from './define-messages';

export const documentMessages = defineMessages({
  en: { exportPdf: 'Export PDF', exportJson: 'Export JSON' },
  de: { exportPdf: 'PDF exportieren', exportJson: 'JSON exportieren' },
});
