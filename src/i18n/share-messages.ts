import { defineMessages, formatCount } from './define-messages';

export const shareMessages = defineMessages({
  en: {
    introduction:
      'Shows the dashboard and a check-in terminal in any browser on the same Wi-Fi or hotspot. No internet is needed.',
    networkAdvice: 'The connection is not encrypted. Use a Wi-Fi network with a password.',
    port: 'Port',
    start: 'Start server',
    stop: 'Stop server',
    stopQuestion: 'Dashboards stop updating. Check-ins wait on the terminals until the server runs again.',
    running: 'Server running',
    interrupted: 'Server interrupted',
    stopped: 'Server off',
    off: 'Off',
    entrance: 'Entrance',
    clientCount: (count: number) => `${formatCount(count, 'device', 'devices')} connected`,
    keepAppOpen: 'The screen stays on. Leaving or locking the app pauses the server.',
    sharedDeployment: (name: string) => `The server shares another deployment: “${name}”`,
    shareSelected: 'Switch',
    shareSelectedQuestion:
      'The server then shares the open deployment, and both QR codes change. Waiting check-ins stay with the other deployment.',
    readOnly: 'This deployment is read-only. Terminals cannot check units in.',
    qrCodeFor: 'QR code for',
    pages: { dashboard: 'Dashboard', terminal: 'Terminal', desk: 'Desk' },
    pageHints: {
      dashboard: 'Read-only, without contacts, notes or logbook.',
      terminal: 'Whoever has this code can check units in and out.',
      desk: 'Whoever has this code can read and write the logbook.',
    },
    sendLink: 'Send link',
    address: 'Address of this phone',
    addressUnknown: 'This phone’s address is unknown',
    addressUnknownHint:
      'Join a Wi-Fi network. If it has no internet, switch mobile data off. With this phone’s hotspot, enter the address.',
    enterAddress: 'Enter address',
    addressHelp:
      'If this phone is the hotspot, connect the second device to it and open the Wi-Fi details there. The address is shown as “Router” or “Gateway”. An iPhone usually has 172.20.10.1.',
    addressHint: 'Leave empty to detect it automatically.',
    stationPin: 'Station PIN',
    stationPinDescription: 'The terminal asks for it before the first check-in.',
    stationPinHint: 'At least 4 digits. Do not use the app’s PIN.',
    kiosk: 'Kiosk mode',
    kioskDescription: (idleMinutes: number) =>
      `After ${idleMinutes}\u00a0min without input, show only the dashboard and keep serving. Otherwise the app locks and the server pauses.`,
    rotateTokens: 'New QR codes',
    rotateTokensDescription: 'Makes all earlier links invalid.',
    rotateTokensQuestion:
      'Every dashboard and terminal must scan its code again. Waiting check-ins are kept.',
    terminals: 'Connected terminals',
    terminalCutOff: (stationName: string) => `${stationName}: no connection`,
    cutOffSince: (time: string) => `Check-ins made there since ${time} are still missing here.`,
    cutOffHint: 'Check-ins made there may still be missing here.',
    terminalQueue: (stationName: string, count: number) =>
      `${stationName}: ${formatCount(count, 'check-in', 'check-ins')} waiting`,
    terminalQueueHint: 'They are not counted here yet. Ask the entrance to check them.',
    dismissTerminal: 'No longer in use',
    cutOffNotification: {
      title: 'The entrance is cut off',
      body: 'The server has stopped. Check-ins wait on the terminal until it runs again.',
    },
  },
  de: {
    introduction:
      'Zeigt die Übersicht und ein Anmeldeterminal in jedem Browser im selben WLAN oder Hotspot. Internet ist nicht nötig.',
    networkAdvice: 'Die Verbindung ist nicht verschlüsselt. Ein WLAN mit Passwort verwenden.',
    port: 'Port',
    start: 'Server starten',
    stop: 'Server stoppen',
    stopQuestion:
      'Übersichten werden nicht mehr aktualisiert. Anmeldungen warten im Terminal, bis der Server wieder läuft.',
    running: 'Server läuft',
    interrupted: 'Server unterbrochen',
    stopped: 'Server aus',
    off: 'Aus',
    entrance: 'Einfahrt',
    clientCount: (count) => `${formatCount(count, 'Gerät', 'Geräte')} verbunden`,
    keepAppOpen: 'Der Bildschirm bleibt an. Verlassen oder Sperren der App unterbricht den Server.',
    sharedDeployment: (name) => `Der Server teilt einen anderen Einsatz: „${name}“`,
    shareSelected: 'Wechseln',
    shareSelectedQuestion:
      'Der Server teilt dann den geöffneten Einsatz, und beide QR-Codes ändern sich. Wartende Anmeldungen bleiben beim anderen Einsatz.',
    readOnly: 'Dieser Einsatz ist schreibgeschützt. Terminals können keine Einheiten anmelden.',
    qrCodeFor: 'QR-Code für',
    pages: { dashboard: 'Übersicht', terminal: 'Terminal', desk: 'Schreibplatz' },
    pageHints: {
      dashboard: 'Nur lesen, ohne Ansprechpersonen, Bemerkungen und Tagebuch.',
      terminal: 'Wer diesen Code hat, kann Einheiten an- und abmelden.',
      desk: 'Wer diesen Code hat, kann das Einsatztagebuch lesen und schreiben.',
    },
    sendLink: 'Link senden',
    address: 'Adresse dieses Telefons',
    addressUnknown: 'Adresse dieses Telefons unbekannt',
    addressUnknownHint:
      'Mit einem WLAN verbinden. Hat es kein Internet, mobile Daten ausschalten. Beim Hotspot dieses Telefons die Adresse eingeben.',
    enterAddress: 'Adresse eingeben',
    addressHelp:
      'Ist dieses Telefon der Hotspot, das zweite Gerät damit verbinden und dort die WLAN-Details öffnen. Die Adresse steht unter „Router“ oder „Gateway“. Ein iPhone hat meist 172.20.10.1.',
    addressHint: 'Leer lassen, um sie automatisch zu ermitteln.',
    stationPin: 'Stations-PIN',
    stationPinDescription: 'Das Terminal fragt vor der ersten Anmeldung danach.',
    stationPinHint: 'Mindestens 4 Ziffern. Nicht die PIN der App verwenden.',
    kiosk: 'Kioskmodus',
    kioskDescription: (idleMinutes) =>
      `Nach ${idleMinutes}\u00a0min ohne Eingabe nur die Übersicht zeigen und den Server weiterlaufen lassen. Sonst sperrt sich die App und der Server pausiert.`,
    rotateTokens: 'Neue QR-Codes',
    rotateTokensDescription: 'Macht alle bisherigen Links ungültig.',
    rotateTokensQuestion:
      'Jede Übersicht und jedes Terminal muss den Code neu scannen. Wartende Anmeldungen bleiben erhalten.',
    terminals: 'Verbundene Terminals',
    terminalCutOff: (stationName) => `${stationName}: keine Verbindung`,
    cutOffSince: (time) => `Anmeldungen, die dort seit ${time} erfasst wurden, fehlen hier noch.`,
    cutOffHint: 'Dort erfasste Anmeldungen können hier noch fehlen.',
    terminalQueue: (stationName, count) =>
      `${stationName}: ${formatCount(count, 'Anmeldung wartet', 'Anmeldungen warten')}`,
    terminalQueueHint: 'Sie sind hier noch nicht gezählt. Bitte an der Einfahrt prüfen lassen.',
    dismissTerminal: 'Nicht mehr in Betrieb',
    cutOffNotification: {
      title: 'Keine Verbindung zur Einfahrt',
      body: 'Der Server ist gestoppt. Anmeldungen warten im Terminal, bis er wieder läuft.',
    },
  },
});
