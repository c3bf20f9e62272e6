import { defineMessages } from './define-messages';

export const identityMessages = defineMessages({
  en: {
    title: 'Same unit?',
    sameUnit: 'Same unit',
    anotherUnit: 'Another unit',
    differs: 'differs',
    choiceTitle: 'Which is correct?',
    keepBoth: 'Keep both',
    chooseAll: (recordLabel: string) => `All from: ${recordLabel}`,
    choiceRequired: 'Choose one.',
    apply: 'Apply',
  },
  de: {
    title: 'Dieselbe Einheit?',
    sameUnit: 'Dieselbe Einheit',
    anotherUnit: 'Andere Einheit',
    differs: 'weicht ab',
    choiceTitle: 'Was ist richtig?',
    keepBoth: 'Beides behalten',
    chooseAll: (recordLabel) => `Alles von: ${recordLabel}`,
    choiceRequired: 'Bitte auswählen.',
    apply: 'Übernehmen',
  },
});
