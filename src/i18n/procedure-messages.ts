import type { TextDocument } from '../domain/documents/text-document';
import type { Settings } from '../domain/settings/settings';
import { defineMessages } from './define-messages';

export const procedureDocument = defineMessages<(settings: Settings, version: string) => TextDocument>({
  en: (settings, version) => ({
    title: 'Procedure documentation',
    sections: [
      {
        heading: 'Purpose and scope',
        paragraphs: [
          `This document describes how version ${version} of the app records, protects and exports the logbook and the force verification report of a staging area. The app is unofficial and tied to no relief agency. It works offline, and one device holds a deployment at a time. Gates, desks and wall boards are browser pages that this device serves on the local network.`,
          `On this device the app locks after ${settings.idle_min}\u00a0min without input, a situation report is due every ${settings.report_interval_min}\u00a0min, and a unit is overdue for relief after ${settings.deploy_warn_min}\u00a0min deployed.`,
        ],
      },
      {
        heading: 'Recording',
        paragraphs: [
          'Every announcement, check-in, checkout, request, reservation, change of status, strength or task, handover, situation report and meal plan creates a logbook entry. The entry and the change are saved together or not at all. Manual entries add sender, recipient, means of transmission and a control mark.',
          'Each entry has a running number, its writer, the time of recording and the time of the event. The time of recording comes from the device’s clock and cannot be edited. A backdated entry shows both times. The running number alone gives the order.',
          'The writer is the profile that was selected at the time. All profiles share the app’s PIN, so the app does not prove who held the device; the signature on the printout does. An entry from a gate or desk names the station and the person who typed their name there; the app does not verify that name. Without a connection the entry waits at the station. It is recorded once, on delivery, with the time at which it was typed as its event time. A refused entry stays at the station with the reason.',
        ],
      },
      {
        heading: 'Corrections',
        paragraphs: [
          'Entries cannot be changed or deleted. A correction is a new entry that refers to the original. An edit of a unit is logged with the old and the new value.',
          'Until the deployment is archived, every recorded time, status and strength of a unit can be corrected, and every change to a unit or task undone, at any age. Each correction or undo is a further entry with its own writer and time. The force verification report uses the corrected values; the logbook shows both. A correction that contradicts another entry is refused and names that entry.',
          'Times that a wrong clock put into the future are pointed out, and must be corrected before archiving.',
        ],
      },
      {
        heading: 'Integrity',
        paragraphs: [
          'Each entry has a SHA-256 hash over its own data and the hash of the entry before. The hash of the last entry therefore stands for the whole logbook. The device’s keystore keeps a copy of it, which exposes removed entries and an older database file.',
          'After the first unlock and before every export the app recomputes all hashes and compares units, tasks and meal plans with the logbook. The first difference is recorded in the activity log with its entry number and shown in the app and in the exports. Work can continue.',
          'The logbook is tamper-evident, not tamper-proof: whoever controls both the key and the keystore can rewrite the copy on the device. Only a hash kept elsewhere exposes that, so PDFs of a deployment, situation reports and handovers state the latest hash. An auditor can verify an exported logbook.json without the app and compare its master hash with those.',
        ],
      },
      {
        heading: 'Access protection',
        paragraphs: [
          'The database is encrypted with SQLCipher (AES-256) under a random key. The key is stored in the keystore, encrypted under a PIN of at least six digits. After five wrong PINs the app waits 30 seconds. It also locks after more than 30 seconds in the background.',
          'The network server is off by default, requires a token and stops when the app locks. Five wrong tokens or station PINs in a minute block that address for a minute. In kiosk mode the server keeps running after the idle time, while the device shows only the dashboard until the PIN is entered.',
          'Each kind of page has its own token. The wall board only reads. A gate records arrivals, departures to a task, returns and checkouts. A desk also reads and writes the logbook and records requests. What gate and desk send and receive is encrypted with AES-256-GCM under a key from their QR code. Tokens, the station PIN, the pages and the wall board’s data are not encrypted.',
        ],
      },
      {
        heading: 'Archiving and anonymisation',
        paragraphs: [
          'Archiving checks out the remaining units, closes open tasks and seals the deployment. The hash of its last entry is the master hash. A later addition goes into a successor deployment that cites this hash.',
          'Anonymisation is the only change to an archive. It deletes the personal fields, which are stored apart from the entries, and replaces the selected names and contact details in free text with “[anonymised]”. Each word was hashed when it was written, so a word can be hidden but not exchanged, and the master hash stays the same. The app deletes nothing on its own; the organization decides how long to keep a deployment.',
        ],
      },
      {
        heading: 'Backup and transfer',
        paragraphs: [
          'A backup is encrypted with AES-256-GCM under a key that scrypt derives from its password. A restore adds missing entries and never discards an entry that verifies. A transfer moves a running deployment to another device, which continues the chain; the sender’s copy becomes read-only.',
          'With a live backup, a chosen station continuously receives a copy that is encrypted in the same way, and can save it as a backup file without the device. If two devices have both continued a deployment, a merge appends the other device’s entries with a note of their origin. It shows conflicts before it writes, and lists them in an open entry.',
          'The activity log records detected tampering, anonymisations, backups, restores, exports and server starts. It is not part of the hash chain.',
        ],
      },
    ],
  }),
  de: (settings, version) => ({
    title: 'Verfahrensdokumentation',
    sections: [
      {
        heading: 'Zweck und Geltungsbereich',
        paragraphs: [
          `Dieses Dokument beschreibt, wie Version ${version} der App Einsatztagebuch und Kräftenachweis eines Bereitstellungsraums erfasst, schützt und ausgibt. Die App ist inoffiziell und an keine Hilfsorganisation gebunden. Sie arbeitet offline; ein Einsatz wird jeweils auf einem Gerät geführt. Einfahrt, Schreibplatz und Lagetafel sind Browserseiten, die dieses Gerät im lokalen Netz bereitstellt.`,
          `Auf diesem Gerät sperrt die App nach ${settings.idle_min}\u00a0min ohne Eingabe, eine Lagemeldung ist alle ${settings.report_interval_min}\u00a0min fällig, und die Ablösung einer Einheit ist nach ${settings.deploy_warn_min}\u00a0min im Einsatz überfällig.`,
        ],
      },
      {
        heading: 'Erfassung',
        paragraphs: [
          'Jede Ankündigung, An- und Abmeldung, Anforderung und Vormerkung, jede Änderung von Status, Stärke oder Auftrag, jede Schichtübergabe, Lagemeldung und Verpflegungsplanung erzeugt einen Tagebucheintrag. Eintrag und Änderung werden gemeinsam oder gar nicht gespeichert. Manuelle Einträge enthalten zusätzlich Absender, Empfänger, Übermittlungsweg und Kontrollvermerk.',
          'Jeder Eintrag hat eine laufende Nummer, einen Verfasser, die Erfassungszeit und die Ereigniszeit. Die Erfassungszeit stammt von der Geräteuhr und lässt sich nicht bearbeiten. Ein Nachtrag zeigt beide Zeiten. Allein die laufende Nummer bestimmt die Reihenfolge.',
          'Verfasser ist das jeweils gewählte Profil. Alle Profile teilen sich die PIN der App; wer das Gerät bedient hat, belegt daher nicht die App, sondern die Unterschrift auf dem Ausdruck. Einträge von Einfahrt oder Schreibplatz nennen die Station und die Person, die dort ihren Namen eingegeben hat; die App prüft diesen Namen nicht. Ohne Verbindung wartet die Eingabe an der Station. Sie wird bei der Zustellung genau einmal erfasst, mit dem Zeitpunkt der Eingabe als Ereigniszeit. Eine abgelehnte Eingabe bleibt mit dem Grund an der Station.',
        ],
      },
      {
        heading: 'Korrekturen',
        paragraphs: [
          'Einträge lassen sich weder ändern noch löschen. Eine Korrektur ist ein neuer Eintrag mit Verweis auf das Original. Die Bearbeitung einer Einheit wird mit altem und neuem Wert protokolliert.',
          'Bis zum Archivieren lässt sich jede erfasste Zeit, jeder Status und jede Stärke einer Einheit korrigieren und jede Änderung an Einheit oder Auftrag zurücknehmen, gleich wie alt sie ist. Jede Korrektur und Rücknahme ist ein weiterer Eintrag mit eigenem Verfasser und eigener Zeit. Der Kräftenachweis rechnet mit den korrigierten Werten; das Tagebuch zeigt beide. Eine Korrektur, die einem anderen Eintrag widerspricht, wird mit Verweis auf diesen abgelehnt.',
          'Auf Zeiten, die durch eine falsche Uhr in der Zukunft liegen, weist die App hin; sie müssen vor dem Archivieren korrigiert werden.',
        ],
      },
      {
        heading: 'Integrität',
        paragraphs: [
          'Jeder Eintrag hat einen SHA-256-Hash über seine Daten und den Hash des vorigen Eintrags. Der Hash des letzten Eintrags steht damit für das ganze Tagebuch. Eine Kopie davon im Schlüsselspeicher des Geräts deckt entfernte Einträge und eine ältere Datenbankdatei auf.',
          'Nach dem ersten Entsperren und vor jedem Export berechnet die App alle Hashes neu und vergleicht Einheiten, Aufträge und Verpflegungspläne mit dem Tagebuch. Die erste Abweichung wird mit ihrer laufenden Nummer im Aktivitätsprotokoll vermerkt und in der App und den Exporten angezeigt. Die Arbeit kann weitergehen.',
          'Das Tagebuch macht Manipulationen erkennbar, verhindert sie aber nicht: Wer Schlüssel und Schlüsselspeicher beherrscht, kann die Kopie auf dem Gerät neu schreiben. Das deckt nur ein anderswo verwahrter Hash auf; deshalb nennen die PDFs eines Einsatzes, Lagemeldungen und Schichtübergaben den jeweils letzten Hash. Eine exportierte logbook.json lässt sich ohne die App prüfen und ihr Master-Hash damit vergleichen.',
        ],
      },
      {
        heading: 'Zugriffsschutz',
        paragraphs: [
          'Die Datenbank ist mit SQLCipher (AES-256) unter einem Zufallsschlüssel verschlüsselt. Der Schlüssel liegt im Schlüsselspeicher, verschlüsselt mit einer mindestens sechsstelligen PIN. Nach fünf falschen PINs wartet die App 30 Sekunden. Sie sperrt auch nach mehr als 30 Sekunden im Hintergrund.',
          'Der Server ist standardmäßig aus, verlangt ein Token und stoppt beim Sperren. Fünf falsche Token oder Stations-PINs in einer Minute sperren die Adresse für eine Minute. Im Kioskmodus läuft der Server nach der Leerlaufzeit weiter; das Gerät zeigt dann bis zur PIN-Eingabe nur die Übersicht.',
          'Jede Art von Seite hat ihr eigenes Token. Die Lagetafel liest nur. Die Einfahrt erfasst Anmeldung, Abmarsch, Rückkehr und Abmeldung. Der Schreibplatz liest und schreibt außerdem das Tagebuch und nimmt Anforderungen auf. Was Einfahrt und Schreibplatz senden und empfangen, ist mit AES-256-GCM unter einem Schlüssel aus ihrem QR-Code verschlüsselt. Token, Stations-PIN, die Seiten und die Daten der Lagetafel sind unverschlüsselt.',
        ],
      },
      {
        heading: 'Archivierung und Anonymisierung',
        paragraphs: [
          'Das Archivieren meldet die verbliebenen Einheiten ab, schließt offene Aufträge und versiegelt den Einsatz. Der Hash seines letzten Eintrags ist der Master-Hash. Spätere Ergänzungen kommen in einen Folgeeinsatz, der diesen Hash nennt.',
          'Die Anonymisierung ist die einzige Änderung an einem Archiv. Sie löscht die getrennt gespeicherten personenbezogenen Felder und ersetzt die gewählten Namen und Kontaktdaten in Freitexten durch „[anonymised]“. Jedes Wort wurde beim Schreiben einzeln gehasht; es lässt sich daher verbergen, aber nicht austauschen, und der Master-Hash bleibt gleich. Die App löscht nichts von selbst; die Aufbewahrungsdauer bestimmt die Organisation.',
        ],
      },
      {
        heading: 'Sicherung und Geräteübergabe',
        paragraphs: [
          'Eine Sicherung ist mit AES-256-GCM verschlüsselt; den Schlüssel leitet scrypt aus ihrem Passwort ab. Eine Wiederherstellung ergänzt fehlende Einträge und verwirft nie einen Eintrag, der die Prüfung besteht. Bei einer Geräteübergabe setzt das andere Gerät die Hashkette fort; die Kopie des Absenders wird schreibgeschützt.',
          'Bei der Live-Sicherung erhält eine gewählte Station laufend eine ebenso verschlüsselte Kopie und kann sie ohne das Gerät als Sicherungsdatei speichern. Haben zwei Geräte denselben Einsatz weitergeführt, hängt das Zusammenführen die Einträge des anderen Geräts mit einem Herkunftsvermerk an. Widersprüche zeigt es vor dem Schreiben und führt sie in einem offenen Eintrag auf.',
          'Das Aktivitätsprotokoll vermerkt erkannte Manipulationen, Anonymisierungen, Sicherungen, Wiederherstellungen, Exporte und Serverstarts. Es ist nicht Teil der Hashkette.',
        ],
      },
    ],
  }),
});
