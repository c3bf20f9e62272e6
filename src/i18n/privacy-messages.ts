import type { TextDocument } from '../domain/documents/text-document';
import { defineMessages } from './define-messages';

export const privacyDocument = defineMessages<TextDocument>({
  en: {
    title: 'Privacy',
    sections: [
      {
        heading: 'In short',
        paragraphs: [
          'All data stays on this device until you share it. The app has no account, no analytics and no crash reporting, and its makers receive nothing. The organization that uses the app is responsible for the data that it records.',
        ],
      },
      {
        heading: 'What is recorded',
        paragraphs: [
          'Names and roles of the writers; names of the people at gate and desk; names and phone numbers of unit contacts; notes on units; senders and recipients of messages; and whatever is typed into free text. Callsigns and plates can also point to a person.',
          'From a scanned registration sheet the app keeps the unit, its vehicles, one contact and the head counts. The list of people is discarded, and no camera image is saved.',
        ],
      },
      {
        heading: 'Storage on this device',
        paragraphs: [
          'The database, drafts included, is encrypted with AES-256. Its key lies in the device’s keystore, encrypted with your PIN. Biometric unlock, if turned on, keeps a second copy of the key there. Without the PIN or that copy, only a backup can bring the data back.',
          'On Android the database is excluded from system backups. On iOS a device backup can contain the encrypted file, but not a key that another device can use.',
        ],
      },
      {
        heading: 'Sharing over the local network',
        paragraphs: [
          'The server is off until you start it under “Stations”. It then runs whenever the app is unlocked or in kiosk mode, until you stop it. Whoever has the wall board’s QR code sees the deployment, strengths, callsigns, vehicles with their plates, statuses and destinations. The gate’s code also records arrivals and departures and shows announced units and units from earlier stays. Only the desk’s code gives access to the logbook, with its writers, and to the tasks.',
          'What gate and desk send and receive is encrypted with a key in their QR code. The wall board’s data, the access codes, the station PIN and the pages themselves are not, so use a password-protected hotspot or Wi-Fi. A station’s browser stores its operator’s name and the entries that wait for delivery unencrypted; a gate also stores the list of units, without contacts and notes, and a desk its unfinished entries.',
          'A station that you choose under “Live backup” keeps a copy of the whole deployment, with all names, in its browser. The copy is encrypted with the backup password; the deployment’s name, the number of entries and the time are not. The station deletes it when you end the live backup or anonymise the deployment. If it does not connect again, use “Delete copy” there.',
        ],
      },
      {
        heading: 'What else can leave the device',
        paragraphs: [
          'PDF, XLSX, CSV and JSON exports are not encrypted, and neither are entries, situation reports and written orders sent with “Share as text”. They can contain names. Backups and transfers are encrypted with their password. You choose where each file goes. The app deletes its own copies at the next start and on anonymisation.',
          'The position is read only when you ask for it. The address lookup sends the coordinates to the operating system’s provider, and runs only from its own button. Weather values are bundled or typed in. Notifications contain no names.',
        ],
      },
      {
        heading: 'Rights of recorded persons',
        paragraphs: [
          'Access and portability (Articles 15 and 20 GDPR): “Personal data” under “More” searches all deployments for a name. You review each entry that it finds, then export the result as PDF or JSON, with other known people hidden.',
          'Rectification (Article 16): use “Edit unit”, or “Correct” on the logbook entry. The original entry stays visible as evidence.',
          'Erasure (Article 17): under “More”, choose “Archive deployment” and then “Anonymise”, on every device that holds the deployment. Remove a writer under “Writers and handover”. Earlier backups and exports must be deleted wherever they were sent, also files that a station has saved.',
          'Requests, objections and questions about the legal basis and the retention period go to the organization that ran the deployment. Anyone can complain to a data protection authority.',
        ],
      },
    ],
  },
  de: {
    title: 'Datenschutz',
    sections: [
      {
        heading: 'Kurz gesagt',
        paragraphs: [
          'Alle Daten bleiben auf diesem Gerät, bis sie geteilt werden. Die App hat kein Konto, keine Nutzungsanalyse und keine Absturzberichte; ihre Entwickler erhalten nichts. Verantwortlich für die erfassten Daten ist die Organisation, die die App einsetzt.',
        ],
      },
      {
        heading: 'Was erfasst wird',
        paragraphs: [
          'Namen und Funktionen der Verfasser, Namen der Personen an Einfahrt und Schreibplatz, Namen und Telefonnummern der Ansprechpersonen, Bemerkungen zu Einheiten, Absender und Empfänger von Meldungen sowie alles, was in Freitexte geschrieben wird. Auch Funkrufnamen und Kennzeichen können auf eine Person hinweisen.',
          'Aus einem gescannten Erfassungsbogen übernimmt die App die Einheit, ihre Fahrzeuge, eine Ansprechperson und die Personenzahlen. Die Personenliste wird verworfen, Kamerabilder werden nicht gespeichert.',
        ],
      },
      {
        heading: 'Speicherung auf diesem Gerät',
        paragraphs: [
          'Die Datenbank ist samt Entwürfen mit AES-256 verschlüsselt. Ihr Schlüssel liegt, mit der PIN verschlüsselt, im Schlüsselspeicher des Geräts. Bei eingeschalteter Biometrie liegt dort eine zweite Kopie. Ohne PIN oder diese Kopie bringt nur eine Sicherung die Daten zurück.',
          'Unter Android ist die Datenbank von Systemsicherungen ausgenommen. Unter iOS kann eine Gerätesicherung die verschlüsselte Datei enthalten, aber keinen Schlüssel, den ein anderes Gerät nutzen kann.',
        ],
      },
      {
        heading: 'Freigabe im lokalen Netz',
        paragraphs: [
          'Der Server ist aus, bis er unter „Stationen“ gestartet wird. Danach läuft er bei entsperrter App oder im Kioskmodus, bis er gestoppt wird. Wer den QR-Code der Lagetafel hat, sieht Einsatz, Stärken, Funkrufnamen, Fahrzeuge mit Kennzeichen, Status und Ziele. Der Code der Einfahrt erfasst außerdem Zu- und Abgänge und zeigt angekündigte und früher erfasste Einheiten. Nur der Code des Schreibplatzes öffnet das Einsatztagebuch mit seinen Verfassern und die Aufträge.',
          'Was Einfahrt und Schreibplatz senden und empfangen, ist mit einem Schlüssel aus ihrem QR-Code verschlüsselt. Die Daten der Lagetafel, die Zugangscodes, die Stations-PIN und die Seiten selbst sind es nicht; daher nur einen Hotspot oder ein WLAN mit Passwort nutzen. Der Browser einer Station speichert den Namen der bedienenden Person und noch nicht zugestellte Eingaben unverschlüsselt, an der Einfahrt auch die Liste der Einheiten ohne Ansprechpersonen und Bemerkungen, am Schreibplatz auch begonnene Einträge.',
          'Eine unter „Live-Sicherung“ gewählte Station hält in ihrem Browser eine Kopie des ganzen Einsatzes mit allen Namen. Die Kopie ist mit dem Passwort der Sicherung verschlüsselt; Einsatzname, Zahl der Einträge und Zeitpunkt sind es nicht. Die Station löscht sie, wenn die Live-Sicherung beendet oder der Einsatz anonymisiert wird. Verbindet sie sich nicht mehr, dort „Kopie löschen“ wählen.',
        ],
      },
      {
        heading: 'Was das Gerät sonst verlassen kann',
        paragraphs: [
          'PDF-, XLSX-, CSV- und JSON-Exporte sowie mit „Als Text teilen“ gesendete Einträge, Lagemeldungen und Einsatzaufträge sind unverschlüsselt und können Namen enthalten. Sicherungen und Übergabedateien sind mit ihrem Passwort verschlüsselt. Wohin eine Datei geht, wird beim Teilen gewählt. Eigene Kopien löscht die App beim nächsten Start und beim Anonymisieren.',
          'Die Position wird nur auf Anforderung gelesen. Die Adresssuche sendet die Koordinaten an den Anbieter des Betriebssystems und läuft nur über ihre eigene Schaltfläche. Wetterwerte sind mitgeliefert oder von Hand eingegeben. Mitteilungen enthalten keine Namen.',
        ],
      },
      {
        heading: 'Rechte erfasster Personen',
        paragraphs: [
          'Auskunft und Übertragbarkeit (Art. 15 und 20 DSGVO): „Personenauskunft“ unter „Mehr“ durchsucht alle Einsätze nach einem Namen. Jeder gefundene Eintrag wird geprüft und das Ergebnis dann als PDF oder JSON exportiert; andere bekannte Personen werden verborgen.',
          'Berichtigung (Art. 16): „Einheit bearbeiten“ wählen oder beim Tagebucheintrag „Korrigieren“. Der ursprüngliche Eintrag bleibt als Nachweis sichtbar.',
          'Löschung (Art. 17): unter „Mehr“ erst „Einsatz archivieren“, dann „Anonymisieren“ wählen, auf jedem Gerät mit diesem Einsatz. Ein Profil lässt sich unter „Profile und Schichtübergabe“ entfernen. Frühere Sicherungen und Exporte müssen dort gelöscht werden, wohin sie gesendet wurden, ebenso Dateien, die eine Station gespeichert hat.',
          'Anträge, Widersprüche und Fragen zu Rechtsgrundlage und Aufbewahrungsfrist gehen an die Organisation, die den Einsatz geführt hat. Jede Person kann sich bei einer Datenschutzaufsichtsbehörde beschweren.',
        ],
      },
    ],
  },
});
