import { defineMessages } from './define-messages';

export const deploymentLogMessages = defineMessages({
  en: {
    created: 'Deployment opened',
    updated: 'Deployment changed',
    yes: 'yes',
    no: 'no',
    fields: {
      name: 'Name',
      incident_number: 'Incident number',
      is_exercise: 'Exercise',
      location_lat: 'Latitude',
      location_lon: 'Longitude',
      address: 'Location',
      started_at: 'Start',
    },
  },
  de: {
    created: 'Einsatz eröffnet',
    updated: 'Einsatz geändert',
    yes: 'ja',
    no: 'nein',
    fields: {
      name: 'Name',
      incident_number: 'Einsatznummer',
      is_exercise: 'Übung',
      location_lat: 'Breite',
      location_lon: 'Länge',
      address: 'Ort',
      started_at: 'Beginn',
    },
  },
});
