import { defineMessages } from './define-messages';

export const checkInLogMessages = defineMessages({
  en: {
    subject: (unitLabel: string) => `Check-in: ${unitLabel}`,
    strength: (strength: string) => `strength ${strength}`,
    station: (stationName: string) => `entered at station ${stationName}`,
    duplicateConfirmed: (unitLabel: string) => `confirmed despite the match with ${unitLabel}`,
  },
  de: {
    subject: (unitLabel) => `Anmeldung: ${unitLabel}`,
    strength: (strength) => `Stärke ${strength}`,
    station: (stationName) => `erfasst an Station ${stationName}`,
    duplicateConfirmed: (unitLabel) => `trotz Übereinstimmung mit ${unitLabel} bestätigt`,
  },
});
