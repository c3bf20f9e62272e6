import type { Requirement } from '../../src/domain/compliance/compliance-report';
import { OPERATION_REQUIREMENTS } from './operation-requirements';
import { SYSTEM_REQUIREMENTS } from './system-requirements';

/** The requirements of the specification. A test titled `acceptance N: …` is evidence for `acceptance-N`. */
export const REQUIREMENTS: readonly Requirement[] = [
  ...OPERATION_REQUIREMENTS,
  ...SYSTEM_REQUIREMENTS,
  {
    id: 'acceptance-1',
    source: 'acceptance',
    title: { en: 'Duplicate warning', de: 'Warnung bei Doppelanmeldung' },
  },
  { id: 'acceptance-2', source: 'acceptance', title: { en: 'Strength totals', de: 'Gesamtstärke' } },
  {
    id: 'acceptance-3',
    source: 'acceptance',
    title: { en: 'Task assignment and completion', de: 'Auftrag zuweisen und abschließen' },
  },
  {
    id: 'acceptance-4',
    source: 'acceptance',
    title: { en: 'Deployment-time warning', de: 'Einsatzzeitwarnung' },
  },
  { id: 'acceptance-5', source: 'acceptance', title: { en: 'Corrections', de: 'Korrekturen' } },
  {
    id: 'acceptance-6',
    source: 'acceptance',
    title: { en: 'Tamper detection', de: 'Manipulationserkennung' },
  },
  { id: 'acceptance-7', source: 'acceptance', title: { en: 'Sealed archive', de: 'Versiegeltes Archiv' } },
  { id: 'acceptance-8', source: 'acceptance', title: { en: 'Anonymisation', de: 'Anonymisierung' } },
  {
    id: 'acceptance-9',
    source: 'acceptance',
    title: { en: 'Backup password', de: 'Passwort der Sicherung' },
  },
  {
    id: 'acceptance-10',
    source: 'acceptance',
    title: { en: 'LAN server access', de: 'Zugriff auf den LAN-Server' },
  },
  { id: 'acceptance-11', source: 'acceptance', title: { en: 'Shift handover', de: 'Schichtübergabe' } },
  {
    id: 'acceptance-12',
    source: 'acceptance',
    title: { en: 'Offline dashboard', de: 'Übersicht ohne Netz' },
  },
];
