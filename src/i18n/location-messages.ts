import { defineMessages } from './define-messages';

export const locationMessages = defineMessages({
  en: {
    address: 'Location or address',
    coordinates: 'Coordinates',
    coordinatesExample: '50.3356, 6.9475 or MGRS',
    locate: 'Use GPS position',
    locating: 'Searching for a GPS position. This can take up to 30 seconds.',
    lookUpAddress: 'Look up address (coordinates leave the device)',
  },
  'en-US': {
    coordinatesExample: '39.7285, -121.8375 or USNG',
  },
  de: {
    address: 'Ort oder Adresse',
    coordinates: 'Koordinaten',
    coordinatesExample: '50,3356 6,9475 oder MGRS',
    locate: 'GPS-Position verwenden',
    locating: 'GPS-Position wird gesucht. Das kann bis zu 30 Sekunden dauern.',
    lookUpAddress: 'Adresse suchen (Koordinaten verlassen das Gerät)',
  },
});
