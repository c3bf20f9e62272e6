import type { Requirement } from '../../src/domain/compliance/compliance-report';

export const SYSTEM_REQUIREMENTS: readonly Requirement[] = [
  {
    id: 'app-lock',
    source: 'features',
    title: {
      en: 'PIN lock with a 30-second delay after five failures and return to the last screen',
      de: 'PIN-Sperre mit 30 Sekunden Wartezeit nach fünf Fehlversuchen und Rückkehr zur letzten Ansicht',
    },
  },
  {
    id: 'biometrics',
    source: 'features',
    title: { en: 'Optional biometric unlock', de: 'Optionales Entsperren per Biometrie' },
    needsDevice: true,
  },
  {
    id: 'idle-lock',
    source: 'rules',
    title: {
      en: 'Locks after the idle time, and after 30 seconds in the background',
      de: 'Sperrt nach der Leerlaufzeit und nach 30 Sekunden im Hintergrund',
    },
    needsDevice: true,
  },
  {
    id: 'database-encryption',
    source: 'services',
    title: {
      en: 'The database is encrypted with AES-256 under a random key that the PIN unlocks',
      de: 'Die Datenbank ist mit AES-256 unter einem Zufallsschlüssel verschlüsselt, den die PIN freigibt',
    },
    needsDevice: true,
  },
  {
    id: 'database-unavailable',
    source: 'services',
    title: {
      en: 'A store that fails to open blocks the app and is never reset silently',
      de: 'Eine nicht lesbare Datenbank blockiert die App und wird nie stillschweigend zurückgesetzt',
    },
  },
  {
    id: 'backup',
    source: 'features',
    title: {
      en: 'Password-protected backup with scrypt and AES-256-GCM, as a file or live on a station; a wrong password changes nothing',
      de: 'Passwortgeschützte Sicherung mit scrypt und AES-256-GCM, als Datei oder laufend auf einer Station; ein falsches Passwort ändert nichts',
    },
    needsDevice: true,
    deviation: {
      en: 'scrypt and AES-GCM use the native crypto module instead of noble, which needs about 20 seconds for one key on the phone’s JavaScript engine.',
      de: 'scrypt und AES-GCM nutzen das native Kryptomodul statt noble, das auf der JavaScript-Engine des Telefons rund 20 Sekunden je Schlüssel braucht.',
    },
  },
  {
    id: 'lan-dashboard',
    source: 'features',
    title: {
      en: 'Wall board in the local network on a configurable port, shared through a QR code',
      de: 'Lagetafel im lokalen Netz auf einstellbarem Port, geteilt per QR-Code',
    },
    needsDevice: true,
  },
  {
    id: 'lan-terminal',
    source: 'features',
    title: {
      en: 'Gate and desk pages with encrypted traffic, a queue for outages and an optional station PIN',
      de: 'Einfahrt und Schreibplatz mit verschlüsselter Übertragung, Warteschlange bei Ausfällen und optionaler Stations-PIN',
    },
    needsDevice: true,
  },
  {
    id: 'lan-authentication',
    source: 'rules',
    title: {
      en: 'Each request needs the token; five wrong tokens or PINs in a minute give HTTP 429',
      de: 'Jede Anfrage braucht das Token; fünf falsche Token oder PINs je Minute ergeben HTTP 429',
    },
  },
  {
    id: 'lan-lifecycle',
    source: 'rules',
    title: {
      en: 'The server is off by default and stops when the app locks',
      de: 'Der Server ist standardmäßig aus und stoppt beim Sperren',
    },
    needsDevice: true,
    deviation: {
      en: 'In kiosk mode, which is off by default, the idle timeout shows a read-only dashboard behind the PIN and keeps serving. Otherwise an unattended phone would cut off the stations after five minutes.',
      de: 'Im Kioskmodus, der standardmäßig aus ist, zeigt die App nach der Leerlaufzeit eine schreibgeschützte Übersicht hinter der PIN, und der Server läuft weiter. Sonst wären die Stationen nach fünf Minuten ohne Bedienung abgeschnitten.',
    },
  },
  {
    id: 'privacy-section',
    source: 'features',
    title: {
      en: 'Privacy section on local storage, LAN sharing and the rights of recorded persons',
      de: 'Datenschutzhinweise zu lokaler Speicherung, LAN-Freigabe und Rechten erfasster Personen',
    },
  },
  {
    id: 'anonymisation',
    source: 'rules',
    title: {
      en: 'Anonymisation replaces personal fields, keeps the chain valid and is recorded',
      de: 'Die Anonymisierung ersetzt personenbezogene Felder, erhält die Hashkette und wird protokolliert',
    },
    deviation: {
      en: 'Writers’ names, phone numbers and unit notes are removed too, and names are hidden in all free text, flagged or not. Otherwise an anonymised archive would still identify people.',
      de: 'Auch Namen der Verfasser, Telefonnummern und Bemerkungen zu Einheiten werden entfernt, und Namen werden in allen Freitexten verborgen, markiert oder nicht. Sonst ließe ein anonymisiertes Archiv weiter auf Personen schließen.',
    },
  },
  {
    id: 'personal-data-export',
    source: 'features',
    title: {
      en: 'Case-insensitive personal data search across all deployments, exported as PDF and JSON',
      de: 'Suche nach personenbezogenen Daten über alle Einsätze ohne Beachtung der Großschreibung, als PDF und JSON',
    },
  },
  {
    id: 'handover',
    source: 'features',
    title: {
      en: 'Several writer profiles, with handovers logged automatically',
      de: 'Mehrere Profile; Übergaben werden automatisch protokolliert',
    },
  },
  {
    id: 'procedure-documentation',
    source: 'features',
    title: {
      en: 'Procedure documentation in the app and as PDF',
      de: 'Verfahrensdokumentation in der App und als PDF',
    },
  },
  {
    id: 'compliance-report',
    source: 'features',
    title: {
      en: 'Compliance report for each build with status, source, evidence and a master hash',
      de: 'Konformitätsbericht je Build mit Status, Quelle, Nachweis und Master-Hash',
    },
  },
  {
    id: 'meals',
    source: 'features',
    title: {
      en: 'Meal planning with portions that can be edited before saving',
      de: 'Verpflegungsplanung mit vor dem Speichern änderbaren Portionen',
    },
  },
  {
    id: 'location',
    source: 'features',
    title: {
      en: 'GPS location with address lookup; typed by hand without permission',
      de: 'GPS-Standort mit Adresssuche; ohne Berechtigung von Hand eingegeben',
    },
    needsDevice: true,
    deviation: {
      en: 'The geocoders of Android and iOS use the network. The lookup therefore runs only from a button that says that the coordinates leave the device.',
      de: 'Die Geocoder von Android und iOS nutzen das Netz. Die Suche läuft daher nur über eine Schaltfläche, die sagt, dass die Koordinaten das Gerät verlassen.',
    },
  },
  {
    id: 'themes',
    source: 'features',
    title: { en: 'Light, dark and red night themes', de: 'Helles, dunkles und rotes Nachtdesign' },
  },
  {
    id: 'languages',
    source: 'rules',
    title: {
      en: 'German and English follow the device language, with English as the fallback',
      de: 'Deutsch und Englisch folgen der Gerätesprache, sonst Englisch',
    },
  },
  {
    id: 'settings',
    source: 'screens',
    title: {
      en: 'Settings for theme, lock, report interval and deployment warning',
      de: 'Einstellungen für Design, Sperre, Meldeintervall und Einsatzzeitwarnung',
    },
  },
];
