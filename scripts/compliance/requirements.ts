import type { Requirement } from '../../src/domain/compliance/compliance-report';

/** The requirements of the specification. A test titled `acceptance N: …` is evidence for `acceptance-N`. */
export const REQUIREMENTS: readonly Requirement[] = [
  {
    id: 'offline',
    source: 'features',
    title: {
      en: 'Works fully offline, keeps all data on the device and needs no registration',
      de: 'Funktioniert vollständig offline, hält alle Daten auf dem Gerät und braucht keine Registrierung',
    },
  },
  {
    id: 'unofficial-notice',
    source: 'features',
    title: {
      en: 'States that it is unofficial and tied to no relief agency',
      de: 'Weist darauf hin, dass die App inoffiziell und an keine Hilfsorganisation gebunden ist',
    },
  },
  {
    id: 'deployments',
    source: 'screens',
    title: {
      en: 'Deployments: list, empty state, and a form with name, location and start time',
      de: 'Einsätze: Liste, Leerzustand und Formular mit Name, Ort und Beginn',
    },
  },
  {
    id: 'strength-totals',
    source: 'features',
    title: {
      en: 'The dashboard shows strength, vehicles, organizations and mission duration',
      de: 'Die Übersicht zeigt Stärke, Fahrzeuge, Organisationen und Einsatzdauer',
    },
  },
  {
    id: 'tactical-clock',
    source: 'features',
    title: {
      en: 'Tactical clock in local time with English month codes',
      de: 'Taktische Uhrzeit in Ortszeit mit englischen Monatskürzeln',
    },
  },
  {
    id: 'organizations',
    source: 'features',
    title: {
      en: 'Forces are grouped by organization, each with a color',
      de: 'Kräfte sind nach Organisation gruppiert, jede mit eigener Farbe',
    },
  },
  {
    id: 'weather',
    source: 'features',
    title: {
      en: '24-hour weather outlook with cache age; bundled values are marked as typical',
      de: 'Wetter für 24 Stunden mit Datenalter; mitgelieferte Werte sind als typisch gekennzeichnet',
    },
  },
  {
    id: 'check-in',
    source: 'features',
    title: {
      en: 'Check-in records organization, vehicle, plate and strength',
      de: 'Die Anmeldung erfasst Organisation, Fahrzeug, Kennzeichen und Stärke',
    },
  },
  {
    id: 'strength-rule',
    source: 'rules',
    title: {
      en: 'Each strength value is 0 to 999, and the total at least 1',
      de: 'Jeder Stärkewert liegt zwischen 0 und 999, die Summe ist mindestens 1',
    },
  },
  {
    id: 'duplicate-check',
    source: 'rules',
    title: {
      en: 'A present unit with the same plate, or organization and callsign, raises a warning',
      de: 'Eine anwesende Einheit mit gleichem Kennzeichen oder gleicher Organisation und gleichem Funkrufnamen löst eine Warnung aus',
    },
  },
  {
    id: 'unit-status',
    source: 'features',
    title: {
      en: 'A unit is Deployed, Resting or Not operational',
      de: 'Eine Einheit ist im Einsatz, in Ruhe oder nicht einsatzbereit',
    },
    deviation: {
      en: 'Lists and counts show a resting unit as Available, Reserved or Rest period, since only the first can be sent at once. The logbook records the status Resting.',
      de: 'Listen und Zählungen zeigen eine Einheit in Ruhe als „Verfügbar“, „Vorgemerkt“ oder „Ruhezeit“, weil nur die erste sofort einsetzbar ist. Das Tagebuch hält den Status „In Ruhe“ fest.',
    },
  },
  {
    id: 'unit-list',
    source: 'screens',
    title: {
      en: 'The unit list filters by status and organization',
      de: 'Die Einheitenliste filtert nach Status und Organisation',
    },
  },
  {
    id: 'deployment-warning',
    source: 'rules',
    title: {
      en: 'Deployment-time warning after 240 minutes, configurable from 30 to 1440',
      de: 'Einsatzzeitwarnung nach 240 Minuten, einstellbar von 30 bis 1440',
    },
  },
  {
    id: 'batch-checkout',
    source: 'features',
    title: { en: 'Batch checkout with a preview', de: 'Sammelabmeldung mit Vorschau' },
  },
  {
    id: 'tasks',
    source: 'features',
    title: {
      en: 'Tasks have a priority and assigned units',
      de: 'Aufträge haben eine Priorität und zugewiesene Einheiten',
    },
  },
  {
    id: 'task-assignment',
    source: 'rules',
    title: {
      en: 'Assignment deploys a unit, completion restores its status, and a unit has one open task at most',
      de: 'Die Zuweisung setzt eine Einheit in den Einsatz, der Abschluss stellt ihren Status wieder her; höchstens ein offener Auftrag je Einheit',
    },
  },
  {
    id: 'automatic-entries',
    source: 'features',
    title: {
      en: 'Check-ins, checkouts, status changes, task changes and handovers are logged',
      de: 'An- und Abmeldungen, Status- und Auftragsänderungen und Übergaben werden protokolliert',
    },
  },
  {
    id: 'manual-entries',
    source: 'features',
    title: {
      en: 'Manual entries with control fields and their writer',
      de: 'Manuelle Einträge mit Kontrollfeldern und Verfasser',
    },
  },
  {
    id: 'situation-report',
    source: 'rules',
    title: {
      en: 'Situation report timer with a configurable interval, reset by a report',
      de: 'Lagemeldungs-Timer mit einstellbarem Intervall, den eine Meldung zurücksetzt',
    },
  },
  {
    id: 'notifications',
    source: 'rules',
    title: {
      en: 'Report and deployment-time alerts also arrive while the app is locked',
      de: 'Erinnerungen an Lagemeldung und Einsatzzeit kommen auch bei gesperrter App',
    },
    needsDevice: true,
  },
  {
    id: 'immutable-log',
    source: 'rules',
    title: {
      en: 'Updates and deletes of log entries are refused',
      de: 'Ändern und Löschen von Tagebucheinträgen wird verweigert',
    },
  },
  {
    id: 'corrections',
    source: 'features',
    title: {
      en: 'A correction or undo, at any age, is a new entry that references the original',
      de: 'Korrektur und Rücknahme sind jederzeit möglich, als neuer Eintrag mit Verweis auf das Original',
    },
  },
  {
    id: 'hash-chain',
    source: 'rules',
    title: {
      en: 'SHA-256 hash chain over all log entries',
      de: 'SHA-256-Hashkette über alle Tagebucheinträge',
    },
    deviation: {
      en: 'noble computes the hash of each new entry. Word hashes and verification use the native crypto module, because noble is 40 to 210 times slower on the phone’s JavaScript engine. A contract test shows equal results.',
      de: 'noble berechnet den Hash jedes neuen Eintrags. Wort-Hashes und Prüfung nutzen das native Kryptomodul, weil noble auf der JavaScript-Engine des Telefons 40- bis 210-mal langsamer ist. Ein Vertragstest zeigt gleiche Ergebnisse.',
    },
  },
  {
    id: 'tamper-detection',
    source: 'rules',
    title: {
      en: 'Verification on opening and before each export records the exact break point',
      de: 'Die Prüfung beim Öffnen und vor jedem Export hält die genaue Bruchstelle fest',
    },
  },
  {
    id: 'sealed-archive',
    source: 'rules',
    title: {
      en: 'An archived deployment refuses every write except anonymisation',
      de: 'Ein archivierter Einsatz verweigert jede Änderung außer der Anonymisierung',
    },
  },
  {
    id: 'logbook-pdf',
    source: 'features',
    title: {
      en: 'Logbook PDF with header data, strength overview, writers and signature line, also from the archive',
      de: 'Einsatztagebuch als PDF mit Kopfdaten, Stärkeübersicht, Verfassern und Unterschriftszeile, auch aus dem Archiv',
    },
    needsDevice: true,
  },
  {
    id: 'force-report-pdf',
    source: 'features',
    title: {
      en: 'Force verification PDF with header data, strength overview and signature line',
      de: 'Kräftenachweis als PDF mit Kopfdaten, Stärkeübersicht und Unterschriftszeile',
    },
    needsDevice: true,
  },
  {
    id: 'integrity-page',
    source: 'features',
    title: {
      en: 'Integrity pages with master hash, each entry’s hash, counts, writers and verification result',
      de: 'Integritätsseiten mit Master-Hash, Hash jedes Eintrags, Anzahlen, Verfassern und Prüfergebnis',
    },
  },
  {
    id: 'share-sheet',
    source: 'features',
    title: {
      en: 'Exports go to the system share sheet',
      de: 'Exporte gehen an den Teilen-Dialog des Systems',
    },
    needsDevice: true,
  },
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
  {
    id: 'acceptance-1',
    source: 'acceptance',
    title: { en: 'Duplicate warning', de: 'Warnung bei Doppelanmeldung' },
  },
  { id: 'acceptance-2', source: 'acceptance', title: { en: 'Strength totals', de: 'Gesamtstärke' } },
  {
    id: 'acceptance-3',
    source: 'acceptance',
    title: { en: 'Task assignment and completion', de: 'Auftrag zuweisen und abschließen' },
  },
  {
    id: 'acceptance-4',
    source: 'acceptance',
    title: { en: 'Deployment-time warning', de: 'Einsatzzeitwarnung' },
  },
  { id: 'acceptance-5', source: 'acceptance', title: { en: 'Corrections', de: 'Korrekturen' } },
  {
    id: 'acceptance-6',
    source: 'acceptance',
    title: { en: 'Tamper detection', de: 'Manipulationserkennung' },
  },
  { id: 'acceptance-7', source: 'acceptance', title: { en: 'Sealed archive', de: 'Versiegeltes Archiv' } },
  { id: 'acceptance-8', source: 'acceptance', title: { en: 'Anonymisation', de: 'Anonymisierung' } },
  {
    id: 'acceptance-9',
    source: 'acceptance',
    title: { en: 'Backup password', de: 'Passwort der Sicherung' },
  },
  {
    id: 'acceptance-10',
    source: 'acceptance',
    title: { en: 'LAN server access', de: 'Zugriff auf den LAN-Server' },
  },
  { id: 'acceptance-11', source: 'acceptance', title: { en: 'Shift handover', de: 'Schichtübergabe' } },
  {
    id: 'acceptance-12',
    source: 'acceptance',
    title: { en: 'Offline dashboard', de: 'Übersicht ohne Netz' },
  },
];
