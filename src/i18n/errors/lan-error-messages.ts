import type { LAN_ERROR_STATUSES } from '../../domain/errors/lan-errors';
import type { ErrorCatalog } from './error-catalog';

export const lanErrorMessages: ErrorCatalog<keyof typeof LAN_ERROR_STATUSES> = {
  en: {
    request_malformed: 'The request is not valid HTTP.',
    json_invalid: 'The request body is not a JSON object in UTF-8.',
    address_invalid: 'Enter an address such as 192.168.1.20, without the port.',
    queue_file_invalid: 'This file is not a queue that a station saved.',
    station_pin_format: ({ min, max }) => `Enter ${min} to ${max}\u00a0digits.`,
    token_required: 'Scan the QR code on the leader’s phone to open this page.',
    token_invalid: 'This link is no longer valid. Scan the QR code on the leader’s phone again.',
    station_pin_required: 'Enter the station PIN.',
    station_pin_incorrect: 'Station PIN incorrect',
    link_key_invalid: 'This link is incomplete or out of date. Scan the QR code on the leader’s phone again.',
    terminal_token_required: 'This link only opens the wall board. Scan the QR code for the gate.',
    desk_token_required: 'This link does not open the desk. Scan the QR code for the desk.',
    access_denied: 'This station may not do that. Ask the leader.',
    last_command_required: 'A station can only undo its own last entry. Ask the leader.',
    local_network_denied: 'The app may not use the local network. Allow it in the phone’s settings.',
    method_not_allowed: ({ method }) => `This address only accepts ${method}.`,
    content_length_required: 'Send the body with Content-Length, not with Transfer-Encoding.',
    body_too_large: ({ max_kib }) => `The request is larger than ${max_kib} KiB.`,
    deployment_mismatch: 'This entry belongs to another deployment.',
    rate_limited: ({ retry_after_seconds }) =>
      `Too many failed attempts. Try again in ${retry_after_seconds}\u00a0s.`,
    headers_too_large: ({ max_kib }) => `The request headers are larger than ${max_kib} KiB.`,
    port_unavailable: ({ port }) => `Port ${port} is in use. Choose another one.`,
    too_many_connections: ({ max }) => `The phone serves at most ${max} connections at once. Try again.`,
  },
  de: {
    request_malformed: 'Die Anfrage ist kein gültiges HTTP.',
    json_invalid: 'Der Inhalt der Anfrage ist kein JSON-Objekt in UTF-8.',
    address_invalid: 'Bitte eine Adresse wie 192.168.1.20 eingeben, ohne den Port.',
    queue_file_invalid: 'Diese Datei ist keine gespeicherte Warteschlange einer Station.',
    station_pin_format: ({ min, max }) => `Bitte ${min} bis ${max}\u00a0Ziffern eingeben.`,
    token_required: 'Zum Öffnen dieser Seite den QR-Code auf dem Telefon der Leitung scannen.',
    token_invalid: 'Dieser Link gilt nicht mehr. Bitte den QR-Code auf dem Telefon der Leitung neu scannen.',
    station_pin_required: 'Bitte die Stations-PIN eingeben.',
    station_pin_incorrect: 'Stations-PIN falsch',
    link_key_invalid:
      'Dieser Link ist unvollständig oder veraltet. Bitte den QR-Code auf dem Telefon der Leitung neu scannen.',
    terminal_token_required: 'Dieser Link öffnet nur die Lagetafel. Bitte den QR-Code der Einfahrt scannen.',
    desk_token_required: 'Dieser Link öffnet nicht den Schreibplatz. Bitte dessen QR-Code scannen.',
    access_denied: 'Das darf diese Station nicht. Bitte an die Leitung wenden.',
    last_command_required:
      'Eine Station kann nur ihre eigene letzte Eingabe zurücknehmen. Bitte an die Leitung wenden.',
    local_network_denied:
      'Die App darf das lokale Netzwerk nicht nutzen. Bitte in den Einstellungen des Telefons erlauben.',
    method_not_allowed: ({ method }) => `Diese Adresse nimmt nur ${method} an.`,
    content_length_required: 'Den Inhalt mit Content-Length senden, nicht mit Transfer-Encoding.',
    body_too_large: ({ max_kib }) => `Die Anfrage ist größer als ${max_kib} KiB.`,
    deployment_mismatch: 'Diese Eingabe gehört zu einem anderen Einsatz.',
    rate_limited: ({ retry_after_seconds }) =>
      `Zu viele Fehlversuche. Bitte in ${retry_after_seconds}\u00a0s erneut versuchen.`,
    headers_too_large: ({ max_kib }) => `Die Kopfzeilen der Anfrage sind größer als ${max_kib} KiB.`,
    port_unavailable: ({ port }) => `Port ${port} ist belegt. Bitte einen anderen wählen.`,
    too_many_connections: ({ max }) =>
      `Das Telefon bedient höchstens ${max} Verbindungen gleichzeitig. Bitte erneut versuchen.`,
  },
};
