import { AppError } from '../errors/app-error';

export const MIN_PIN_LENGTH = 6;
export const MAX_PIN_LENGTH = 16;

export function validatePin(pin: string): void {
  if (/^\d+$/.test(pin) && pin.length >= MIN_PIN_LENGTH && pin.length <= MAX_PIN_LENGTH) return;
  throw new AppError('pin_malformed', `pin must have ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} decimal digits`, {
    parameters: { min: MIN_PIN_LENGTH, max: MAX_PIN_LENGTH },
  });
}
