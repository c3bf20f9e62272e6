import { defineMessages } from './define-messages';

export const aboutMessages = defineMessages({
  en: {
    title: 'About',
    version: (version: string) => `Version ${version}`,
    summary:
      'Manages a staging area in civil protection and disaster relief. It works offline, keeps its data encrypted on this device and needs no account.',
    unofficialNotice: 'This app is unofficial and not tied to any relief agency.',
    creditsTitle: 'Credits',
    credits: [
      {
        source: 'Deutscher Wetterdienst (DWD)',
        usage: 'Typical weather for Germany, averaged from the 2010 test reference years.',
      },
      {
        source: 'National Renewable Energy Laboratory (NREL)',
        usage: 'Typical weather for the USA, averaged from TMY3 data.',
      },
      { source: 'IBM Plex', usage: 'Typefaces. SIL Open Font License 1.1.' },
      { source: 'Lucide', usage: 'Icons. ISC License.' },
    ],
  },
  de: {
    title: 'Über die App',
    version: (version) => `Version ${version}`,
    summary:
      'Verwaltet einen Bereitstellungsraum im Zivil- und Katastrophenschutz. Die App arbeitet offline, speichert ihre Daten verschlüsselt auf diesem Gerät und braucht kein Konto.',
    unofficialNotice: 'Diese App ist inoffiziell und mit keiner Hilfsorganisation oder Behörde verbunden.',
    creditsTitle: 'Quellen',
    credits: [
      {
        source: 'Deutscher Wetterdienst (DWD)',
        usage: 'Typisches Wetter für Deutschland. Datenbasis: Testreferenzjahre 2010, Einzelwerte gemittelt.',
      },
      {
        source: 'National Renewable Energy Laboratory (NREL)',
        usage: 'Typisches Wetter für die USA, gemittelt aus TMY3-Daten.',
      },
      { source: 'IBM Plex', usage: 'Schriften. SIL Open Font License 1.1.' },
      { source: 'Lucide', usage: 'Symbole. ISC-Lizenz.' },
    ],
  },
});
