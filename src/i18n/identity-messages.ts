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
    apply: 'Übernehmen',
  },
});
