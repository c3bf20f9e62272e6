import * as z from 'zod';
import { createIssueOptions } from '../input/parse-input';

const STATION_PIN_LENGTH = { min: 4, max: 12 };

export const stationPinSchema = z
  .string()
  .trim()
  .refine(
    (pin) => new RegExp(`^\\d{${STATION_PIN_LENGTH.min},${STATION_PIN_LENGTH.max}}$`).test(pin),
    createIssueOptions('station_pin_format', STATION_PIN_LENGTH),
  );

/** An IPv4 address; blank gives null. A German decimal keypad has a comma instead of the dot. */
export const serverAddressSchema = z
  .string()
  .overwrite((text) =>
    text
      .replace(/\s/g, '')
      .replace(/^http:\/\/|\/$/gi, '')
      .replaceAll(',', '.')
      .replace(/\b0+(?=\d)/g, ''),
  )
  .refine((address) => address === '' || z.regexes.ipv4.test(address), createIssueOptions('address_invalid'))
  .transform((address) => address || null);
