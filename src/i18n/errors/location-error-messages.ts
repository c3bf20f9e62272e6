import type { LOCATION_ERROR_STATUSES } from '../../domain/errors/location-errors';
import type { ErrorCatalog } from './error-catalog';

export const locationErrorMessages: ErrorCatalog<keyof typeof LOCATION_ERROR_STATUSES> = {
  en: {
    location_permission_denied:
      'Location access is off. Allow it in the phone’s settings, or type the location.',
    location_unavailable: 'No position was found. Try again outdoors or type the location.',
    address_not_found: 'No address was found. The lookup needs a network; type the address instead.',
    coordinates_invalid: 'Enter coordinates such as 50.3356, 6.9475 or 32U LA 539 779.',
    coordinates_out_of_range: 'Latitude goes up to 90°, longitude up to 180°, minutes and seconds up to 59.',
    grid_zone_missing: 'The grid zone is missing. Put it in front, for example 32U LA 539 779.',
    grid_digits_unequal: 'Easting and northing need the same number of digits, at most five each.',
    grid_square_invalid: 'This grid square does not lie in this grid zone. Check the letters.',
  },
  'en-US': {
    coordinates_invalid: 'Enter coordinates such as 39.7285, -121.8375 or 10S EJ 996 982.',
    grid_zone_missing: 'The grid zone is missing. Put it in front, for example 10S EJ 996 982.',
  },
  de: {
    location_permission_denied:
      'Der Standortzugriff ist aus. Bitte in den Einstellungen des Telefons erlauben oder den Ort eintippen.',
    location_unavailable: 'Keine Position gefunden. Bitte im Freien erneut versuchen oder den Ort eintippen.',
    address_not_found: 'Keine Adresse gefunden. Die Suche braucht Netz; bitte die Adresse eintippen.',
    coordinates_invalid: 'Bitte Koordinaten wie 50,3356 6,9475 oder 32U LA 539 779 eingeben.',
    coordinates_out_of_range: 'Die Breite geht bis 90°, die Länge bis 180°, Minuten und Sekunden bis 59.',
    grid_zone_missing: 'Das Zonenfeld fehlt. Bitte voranstellen, zum Beispiel 32U LA 539 779.',
    grid_digits_unequal: 'Ost- und Nordwert brauchen gleich viele Ziffern, höchstens je fünf.',
    grid_square_invalid: 'Dieses Gitterquadrat liegt nicht in diesem Zonenfeld. Bitte die Buchstaben prüfen.',
  },
};
