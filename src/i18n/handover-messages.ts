import { defineMessages } from './define-messages';

export const handoverMessages = defineMessages({
  en: {
    logSubject: 'Shift handover',
    logText: (previousWriter: string, nextWriter: string) => `From ${previousWriter} to ${nextWriter}`,
  },
  de: {
    logSubject: 'Schichtübergabe',
    logText: (previousWriter, nextWriter) => `Von ${previousWriter} an ${nextWriter}`,
  },
});
