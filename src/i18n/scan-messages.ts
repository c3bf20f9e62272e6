import { defineMessages } from './define-messages';

export const scanMessages = defineMessages({
  en: {
    title: 'Scan registration sheet',
    instruction: 'Point the camera at the QR code of the unit’s Erfassungsbogen.',
    cameraUnavailable: 'No camera access',
    cameraUnavailableHint: 'Allow the camera in the device settings, or paste the link below.',
    openSettings: 'Open settings',
    linkField: 'Link or handheld scanner',
    linkPlaceholder: 'Paste or scan here',
    readLink: 'Read',
    enterByHand: 'Enter by hand',
    progress: (receivedCount: number, partCount: number) =>
      `${receivedCount} of ${partCount}\u00a0parts read`,
    exerciseTitle: 'Exercise sheet',
    exerciseWarning: 'This deployment is real. Check the unit’s details.',
    templateTitle: 'Template',
    templateWarning: 'This is the standing roster. Ask who has actually arrived.',
    updateTitle: 'Unit is already checked in',
    sheetDate: (dateTime: string) => `Sheet as of ${dateTime}`,
  },
  'en-US': {
    instruction: 'Point the camera at the QR code of the unit’s registration sheet.',
  },
  de: {
    title: 'Erfassungsbogen scannen',
    instruction: 'Kamera auf den QR-Code des Erfassungsbogens richten.',
    cameraUnavailable: 'Kein Zugriff auf die Kamera',
    cameraUnavailableHint: 'Kamera in den Geräteeinstellungen erlauben oder unten den Link einfügen.',
    openSettings: 'Einstellungen öffnen',
    linkField: 'Link oder Handscanner',
    linkPlaceholder: 'Hier einfügen oder scannen',
    readLink: 'Lesen',
    enterByHand: 'Von Hand erfassen',
    progress: (receivedCount, partCount) => `${receivedCount} von ${partCount}\u00a0Teilen gelesen`,
    exerciseTitle: 'Übungsbogen',
    exerciseWarning: 'Dies ist ein echter Einsatz. Bitte die Angaben prüfen.',
    templateTitle: 'Vorlage',
    templateWarning: 'Das ist die Stammbesetzung. Bitte fragen, wer tatsächlich da ist.',
    updateTitle: 'Einheit ist bereits angemeldet',
    sheetDate: (dateTime) => `Bogen vom ${dateTime}`,
  },
});
