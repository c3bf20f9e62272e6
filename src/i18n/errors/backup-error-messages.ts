import type { BACKUP_ERROR_STATUSES } from '../../domain/errors/backup-errors';
import type { ErrorCatalog } from './error-catalog';

export const backupErrorMessages: ErrorCatalog<keyof typeof BACKUP_ERROR_STATUSES> = {
  en: {
    password_too_short: ({ min }) => `Use at least ${min}\u00a0characters.`,
    password_mismatch: 'The two passwords differ.',
    password_incorrect: 'Password incorrect',
    backup_password_required: 'Set a backup password first.',
    backup_unrecognized: 'This is not a backup of this app. Choose a file that ends in .brm.',
    backup_damaged: 'The file is damaged or incomplete. Copy or send it again.',
    backup_too_new: 'The file comes from a newer version. Update the app to open it.',
    backup_parameters_unsupported: 'The file uses encryption settings that this app does not accept.',
    backup_unreadable: 'The file cannot be read. Choose it again.',
    restore_preview_outdated: 'A deployment has changed in the meantime. Check the preview again.',
  },
  de: {
    password_too_short: ({ min }) => `Bitte mindestens ${min}\u00a0Zeichen verwenden.`,
    password_mismatch: 'Die beiden Passwörter sind verschieden.',
    password_incorrect: 'Passwort falsch',
    backup_password_required: 'Bitte zuerst ein Passwort für Sicherungen festlegen.',
    backup_unrecognized: 'Das ist keine Sicherung dieser App. Bitte eine Datei mit der Endung .brm wählen.',
    backup_damaged: 'Die Datei ist beschädigt oder unvollständig. Bitte erneut kopieren oder senden.',
    backup_too_new: 'Die Datei stammt aus einer neueren Version. Zum Öffnen bitte die App aktualisieren.',
    backup_parameters_unsupported:
      'Die Datei nutzt Verschlüsselungseinstellungen, die diese App nicht annimmt.',
    backup_unreadable: 'Die Datei lässt sich nicht lesen. Bitte erneut auswählen.',
    restore_preview_outdated: 'Ein Einsatz hat sich inzwischen geändert. Bitte die Vorschau erneut prüfen.',
  },
};
