import { getUnitFieldLabels, UNIT_FIELD_DEFINITIONS } from '../domain/check-in/unit-field-definitions';
import { defineMessages } from './define-messages';

/** The labels that the app and the terminal page share. */
export const checkInFormMessages = defineMessages({
  en: {
    fields: {
      ...getUnitFieldLabels('en'),
      org: UNIT_FIELD_DEFINITIONS.org_name.label.en,
      vehicle: 'Vehicle',
      vehicles: 'Vehicles',
      plate: 'Plate',
      strength: 'Strength',
      occurred_at: 'Arrival',
      expected_at: 'Expected',
    },
    strengthReadings: 'Choose leaders/sub-leaders/crew',
    trailer: 'Trailer',
    addVehicle: 'Add vehicle',
    removeVehicle: (vehicleNumber: number) => `Remove vehicle ${vehicleNumber}`,
    moreDetails: 'More details',
    checkIn: 'Check in',
    saveAndNext: 'Save and next',
    suggestionSources: { announced: 'Announced', earlier: 'Here before' },
  },
  de: {
    fields: {
      ...getUnitFieldLabels('de'),
      org: UNIT_FIELD_DEFINITIONS.org_name.label.de,
      vehicle: 'Fahrzeug',
      vehicles: 'Fahrzeuge',
      plate: 'Kennzeichen',
      strength: 'Stärke',
      occurred_at: 'Ankunft',
      expected_at: 'Erwartet',
    },
    strengthReadings: 'Führer/Unterführer/Mannschaft wählen',
    trailer: 'Anhänger',
    addVehicle: 'Weiteres Fahrzeug',
    removeVehicle: (vehicleNumber) => `Fahrzeug ${vehicleNumber} entfernen`,
    moreDetails: 'Weitere Angaben',
    checkIn: 'Anmelden',
    saveAndNext: 'Speichern und nächste',
    suggestionSources: { announced: 'Angekündigt', earlier: 'Früher erfasst' },
  },
  'en-US': { fields: getUnitFieldLabels('en-US') },
  'de-US': { fields: getUnitFieldLabels('de-US') },
});
