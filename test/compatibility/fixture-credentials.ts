export const FIXTURE_PIN = '112112';
export const FIXTURE_PASSWORD = 'Prüfdatei-Version-1';
