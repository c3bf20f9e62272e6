import { defineMessages } from './define-messages';

export const openItemMessages = defineMessages({
  en: {
    title: 'Open entries',
    openCount: (entryCount: number) => `Open entries: ${entryCount}`,
    states: { open: 'Open', done: 'Done' },
    keepOpen: 'Needs follow-up',
    keepOpenHint: 'Listed as open until it is done',
    resolveNumberedEntry: (seq: number) => `Mark no. ${seq} as done`,
    reopen: 'Reopen',
    resolvedBy: (seq: number) => `Done, see no. ${seq}`,
    entry_resolved: (seq: number) => `No. ${seq} done`,
    entry_reopened: (seq: number) => `No. ${seq} reopened`,
    empty: 'Nothing is open',
    emptyHint: 'An entry with the control mark Open stays here until it is done.',
  },
  de: {
    title: 'Offene Einträge',
    openCount: (entryCount) => `Offene Einträge: ${entryCount}`,
    states: { open: 'Offen', done: 'Erledigt' },
    keepOpen: 'Noch zu erledigen',
    keepOpenHint: 'Bleibt bis dahin als offen gelistet',
    resolveNumberedEntry: (seq) => `Nr. ${seq} als erledigt vermerken`,
    reopen: 'Wieder öffnen',
    resolvedBy: (seq) => `Erledigt, siehe Nr. ${seq}`,
    entry_resolved: (seq) => `Nr. ${seq} erledigt`,
    entry_reopened: (seq) => `Nr. ${seq} wieder geöffnet`,
    empty: 'Nichts ist offen',
    emptyHint: 'Ein Eintrag mit dem Vermerk Offen bleibt hier, bis er erledigt ist.',
  },
});
