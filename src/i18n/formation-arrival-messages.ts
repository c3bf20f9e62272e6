import { defineMessages, formatCount } from './define-messages';

export const formationArrivalMessages = defineMessages({
  en: {
    title: 'Check in together',
    checkInFormation: (formationName: string) => `Check in ${formationName}`,
    checkInSeveral: 'Check in several units',
    unitCount: (count: number) => `${count} units in one step`,
    unitsWithoutFormation: (count: number) => `${count} without a formation`,
    selectedCount: (count: number, totalCount: number) => `${count} of ${totalCount} are here`,
    selectionHint: 'Those without a tick stay expected.',
    suggested: 'Suggested',
    strengthMissing: 'Strength missing',
    organizationMissing: 'Organization missing',
    editStrength: (unitName: string) => `Change the strength of ${unitName}`,
    completeUnits: (count: number) => `Complete ${formatCount(count, 'unit', 'units')}`,
    completionHint: 'Each unit that lacks a value gets this one. It is not a sum.',
    confirmSuggestions: (count: number) =>
      count === 1 ? 'The suggested strength is correct' : `The ${count} suggested strengths are correct`,
    checkInUnits: (count: number) => `Check in ${formatCount(count, 'unit', 'units')}`,
    checkedIn: (count: number) => `${formatCount(count, 'unit', 'units')} checked in`,
  },
  de: {
    title: 'Gemeinsam anmelden',
    checkInFormation: (formationName) => `${formationName} anmelden`,
    checkInSeveral: 'Mehrere Einheiten anmelden',
    unitCount: (count) => `${count} Einheiten in einem Schritt`,
    unitsWithoutFormation: (count) => `${count} ohne Verband`,
    selectedCount: (count, totalCount) => `${count} von ${totalCount} sind da`,
    selectionHint: 'Ohne Haken: weiter erwartet.',
    suggested: 'Vorschlag',
    strengthMissing: 'Stärke fehlt',
    organizationMissing: 'Organisation fehlt',
    editStrength: (unitName) => `Stärke von ${unitName} ändern`,
    completeUnits: (count) => `${formatCount(count, 'Einheit', 'Einheiten')} ergänzen`,
    completionHint: 'Gilt für jede einzelne Einheit, der die Angabe fehlt, nicht als Summe.',
    confirmSuggestions: (count) =>
      count === 1 ? 'Die vorgeschlagene Stärke stimmt' : `Die ${count} vorgeschlagenen Stärken stimmen`,
    checkInUnits: (count) => `${formatCount(count, 'Einheit', 'Einheiten')} anmelden`,
    checkedIn: (count) => `${formatCount(count, 'Einheit', 'Einheiten')} angemeldet`,
  },
});
