import type { Requirement } from '../../src/domain/compliance/compliance-report';

export const OPERATION_REQUIREMENTS: readonly Requirement[] = [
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
];
