import { beforeEach, expect, test, vi } from 'vitest';
import { secureStore } from '../../src/adapters/secure-store';
import { keystore } from './fakes/expo-secure-store';

vi.mock('expo-secure-store', () => import('./fakes/expo-secure-store'));

const readItems = async () => [
  await secureStore.getItem('key'),
  await secureStore.getBiometricItem('key', 'Unlock'),
];

beforeEach(async () => {
  keystore.reset();
  await secureStore.setItem('key', 'wrapped');
  await secureStore.setBiometricItem('key', 'copy', 'Enable');
});

test('prompts for the biometric item only', async () => {
  expect(await readItems()).toEqual(['wrapped', 'copy']);
  expect(keystore.promptTexts).toEqual(['Unlock']);
  keystore.isPromptCancelled = true;
  await expect(secureStore.getBiometricItem('key', 'Unlock')).rejects.toThrow('canceled');
});

test('deletes the two kinds of item separately', async () => {
  await secureStore.deleteBiometricItem('key');
  expect(await readItems()).toEqual(['wrapped', null]);
  await secureStore.deleteItem('key');
  expect(await readItems()).toEqual([null, null]);
});

test('a new fingerprint invalidates only the biometric item @req:biometrics', async () => {
  keystore.changeEnrolment();
  expect(await readItems()).toEqual(['wrapped', null]);
});

test('no item reaches another device through a system backup', async () => {
  keystore.moveToNewDevice();
  expect(await readItems()).toEqual([null, null]);
});
