import { defineMessages } from './define-messages';

export const checkInLogMessages = defineMessages({
  en: {
    subject: (unitLabel: string) => `Check-in: ${unitLabel}`,
    strength: (strength: string) => `strength ${strength}`,
    announced: 'was announced',
    station: (stationName: string) => `entered at station ${stationName}`,
    enteredAgain: (time: string) => `Entered at the gate, ${time}:`,
    duplicateConfirmed: (unitLabel: string) => `confirmed despite the match with ${unitLabel}`,
  },
  de: {
    subject: (unitLabel) => `Anmeldung: ${unitLabel}`,
    strength: (strength) => `Stärke ${strength}`,
    announced: 'war angekündigt',
    station: (stationName) => `erfasst an Station ${stationName}`,
    enteredAgain: (time) => `An der Einfahrt erfasst, ${time}:`,
    duplicateConfirmed: (unitLabel) => `trotz Übereinstimmung mit ${unitLabel} bestätigt`,
  },
});
