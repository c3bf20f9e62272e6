import { defineMessages } from '../../src/i18n/define-messages';

// All persons, places and events are fictional.

/** The first unit's contact, who is also named in an entry's text. */
export const SAMPLE_CONTACT_NAME = 'Mara Test';

export const CONTACT_NAMES = [
  'Jonas Krüger',
  'Ayşe Yıldız',
  'Łukasz Wójcik',
  'Petra Lindner',
  'Tobias Rehm',
  'Nele Janßen',
  'Milan Horvat',
  'Sabine Müller',
];
export const WRITER_NAMES = ['Katrin Vogt', 'Deniz Arslan', 'Henrik Sander'];
export const TOWN_NAMES = [
  'Auenfeld',
  'Birkenrode',
  'Erlstedt',
  'Falkenried',
  'Grünwalde',
  'Hohenmoor',
  'Kranichsee',
  'Lindhorn',
  'Mühlenau',
  'Rothenfurt',
  'Steinwerda',
  'Weidenbrück',
];

export const sampleTexts = defineMessages({
  en: {
    deploymentName: 'Auenfeld flood',
    address: 'Fairground, Am Anger 4, Auenfeld',
    roles: ['Staging area leader', 'Log keeper', 'Deputy leader'],
    stagingArea: 'Staging area',
    commandPosts: ['Incident command', 'Dispatch', 'Sector North', 'Sector South', 'Logistics'],
    media: ['Radio', 'Radio', 'Phone', 'Messenger'],
    controlMark: 'done',
    formation: (formationNumber: number) => `Task force ${formationNumber}`,
    notes: ['Relief needed after 24 hours', 'Carries 500 sandbags', 'Needs a power connection'],
    placeNames: [
      'North levee',
      'Old town bridge',
      'Sewage works',
      'Riverside care home',
      'Station underpass',
      'Substation East',
    ],
    taskTitles: {
      sandbagging: 'Reinforce with sandbags',
      pumping: 'Pump out basements',
      evacuation: 'Support the evacuation',
      lighting: 'Light the work site',
      medical: 'Medical standby',
      reconnaissance: 'Reconnoitre access roads',
      supply: 'Deliver drinking water',
    },
    unitTypes: { pumping: 'Pump group', evacuation: 'Boat team', lighting: 'Rescue group' },
    requestTitle: 'Excavators to raise the levee',
    reportingContact: 'Sector command',
    announcedFormation: 'Night relief',
    defects: ['Flat tyre', 'Engine does not start', 'Crew is changing wet clothes'],
    handoverNote: 'The access from the north is closed. Refuel the pumps first.',
    openMessage: {
      subject: 'Diesel ordered',
      text: 'The delivery time is not confirmed yet. Ask again in an hour.',
      control_mark: 'Open',
    },
    contactMessage: {
      subject: 'Relief requested',
      text: `${SAMPLE_CONTACT_NAME} asks for relief of the crew before the night shift.`,
    },
    correctionText: 'Figure misheard, confirmed on query.',
    buildMessages: (placeName: string, quantity: number) => [
      {
        subject: 'Water level',
        text: `${placeName}: level up ${quantity} cm in the last hour, still rising.`,
      },
      {
        subject: 'Road closed',
        text: `${placeName}: access road flooded. The diversion takes ${quantity} minutes longer.`,
      },
      {
        subject: 'Sandbags',
        text: `${quantity} pallets of filled sandbags are ready for collection. Destination: ${placeName}.`,
      },
      {
        subject: 'Fuel',
        text: `The tanker arrives in ${quantity} minutes. Refuelling by parking area, pumps first.`,
      },
      {
        subject: 'Seepage',
        text: `${placeName}: seepage over a length of ${quantity} m, water runs clear. Adviser is on the way.`,
      },
      { subject: 'Accommodation', text: `${quantity} more camp beds are set up in the sports hall.` },
    ],
  },
  de: {
    deploymentName: 'Hochwasser Auenfeld',
    address: 'Festplatz, Am Anger 4, Auenfeld',
    roles: ['Leitung BR', 'Tagebuchführung', 'Stellv. Leitung BR'],
    stagingArea: 'BR Festplatz',
    commandPosts: ['Einsatzleitung', 'Leitstelle', 'Abschnitt Nord', 'Abschnitt Süd', 'Logistik'],
    media: ['Funk', 'Funk', 'Telefon', 'Melder'],
    controlMark: 'erledigt',
    formation: (formationNumber) => `Kontingent ${formationNumber}`,
    notes: ['Ablösung nach 24 Stunden nötig', 'Führt 500 Sandsäcke mit', 'Benötigt Stromanschluss'],
    placeNames: [
      'Norddeich',
      'Altstadtbrücke',
      'Klärwerk',
      'Pflegeheim Uferweg',
      'Bahnunterführung',
      'Umspannwerk Ost',
    ],
    taskTitles: {
      sandbagging: 'Sandsackverbau',
      pumping: 'Keller auspumpen',
      evacuation: 'Evakuierung unterstützen',
      lighting: 'Einsatzstelle ausleuchten',
      medical: 'Sanitätsdienst stellen',
      reconnaissance: 'Zufahrten erkunden',
      supply: 'Trinkwasser liefern',
    },
    unitTypes: { pumping: 'Pumpengruppe', evacuation: 'Bootstrupp', lighting: 'Bergungsgruppe' },
    requestTitle: 'Bagger zur Deicherhöhung',
    reportingContact: 'Abschnittsleitung',
    announcedFormation: 'Nachtablösung',
    defects: ['Reifenschaden', 'Motor springt nicht an', 'Besatzung wechselt nasse Kleidung'],
    handoverNote: 'Die Zufahrt von Norden ist gesperrt. Pumpen zuerst betanken.',
    openMessage: {
      subject: 'Diesel bestellt',
      text: 'Die Lieferzeit ist noch nicht bestätigt. In einer Stunde nachfragen.',
      control_mark: 'Offen',
    },
    contactMessage: {
      subject: 'Ablösung angefordert',
      text: `${SAMPLE_CONTACT_NAME} bittet um Ablösung der Besatzung vor der Nachtschicht.`,
    },
    correctionText: 'Zahl falsch aufgenommen, auf Rückfrage bestätigt.',
    buildMessages: (placeName, quantity) => [
      {
        subject: 'Pegelmeldung',
        text: `${placeName}: Pegel in der letzten Stunde um ${quantity} cm gestiegen, weiter steigend.`,
      },
      {
        subject: 'Straßensperrung',
        text: `${placeName}: Zufahrt überflutet. Die Umleitung dauert ${quantity} Minuten länger.`,
      },
      {
        subject: 'Sandsäcke',
        text: `${quantity} Paletten gefüllte Sandsäcke stehen zur Abholung bereit. Ziel: ${placeName}.`,
      },
      {
        subject: 'Betriebsstoff',
        text: `Tankwagen trifft in ${quantity} Minuten ein. Betankung nach Stellplätzen, Pumpen zuerst.`,
      },
      {
        subject: 'Sickerstelle',
        text: `${placeName}: Sickerstelle auf ${quantity} m Länge, Wasser klar. Fachberater ist unterwegs.`,
      },
      { subject: 'Unterkunft', text: `In der Sporthalle stehen ${quantity} weitere Feldbetten bereit.` },
    ],
  },
});

export type TaskKind = keyof (typeof sampleTexts)['en']['taskTitles'];
