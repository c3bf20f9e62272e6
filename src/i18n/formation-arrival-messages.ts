import { defineMessages, formatCount } from './define-messages';

export const formationArrivalMessages = defineMessages({
  en: {
    title: 'Check in together',
    checkInFormation: (formationName: string) => `Check in ${formationName}`,
    checkInSeveral: 'Check in several units',
    unitCount: (unitCount: number) => `${unitCount} units in one step`,
    unitsWithoutFormation: (unitCount: number) => `${unitCount} without a formation`,
    selectedCount: (selectedCount: number, totalCount: number) =>
      `${selectedCount} of ${totalCount} are here`,
    selectionHint: 'Those without a tick stay expected.',
    suggested: 'Suggested',
    strengthMissing: 'Strength missing',
    organizationMissing: 'Organization missing',
    editStrength: (unitName: string) => `Change the strength of ${unitName}`,
    completeUnits: (unitCount: number) => `Complete ${formatCount(unitCount, 'unit', 'units')}`,
    completionHint: 'Each unit that lacks a value gets this one. It is not a sum.',
    confirmSuggestions: (unitCount: number) =>
      unitCount === 1
        ? 'The suggested strength is correct'
        : `The ${unitCount} suggested strengths are correct`,
    checkInUnits: (unitCount: number) => `Check in ${formatCount(unitCount, 'unit', 'units')}`,
    checkedIn: (unitCount: number) => `${formatCount(unitCount, 'unit', 'units')} checked in`,
  },
  de: {
    title: 'Gemeinsam anmelden',
    checkInFormation: (formationName) => `${formationName} anmelden`,
    checkInSeveral: 'Mehrere Einheiten anmelden',
    unitCount: (unitCount) => `${unitCount} Einheiten in einem Schritt`,
    unitsWithoutFormation: (unitCount) => `${unitCount} ohne Verband`,
    selectedCount: (selectedCount, totalCount) => `${selectedCount} von ${totalCount} sind da`,
    selectionHint: 'Ohne Haken: weiter erwartet.',
    suggested: 'Vorschlag',
    strengthMissing: 'Stärke fehlt',
    organizationMissing: 'Organisation fehlt',
    editStrength: (unitName) => `Stärke von ${unitName} ändern`,
    completeUnits: (unitCount) => `${formatCount(unitCount, 'Einheit', 'Einheiten')} ergänzen`,
    completionHint: 'Gilt für jede einzelne Einheit, der die Angabe fehlt, nicht als Summe.',
    confirmSuggestions: (unitCount) =>
      unitCount === 1
        ? 'Die vorgeschlagene Stärke stimmt'
        : `Die ${unitCount} vorgeschlagenen Stärken stimmen`,
    checkInUnits: (unitCount) => `${formatCount(unitCount, 'Einheit', 'Einheiten')} anmelden`,
    checkedIn: (unitCount) => `${formatCount(unitCount, 'Einheit', 'Einheiten')} angemeldet`,
  },
});
