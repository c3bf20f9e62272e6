import { defineMessages } from './define-messages';

export const taskLogMessages = defineMessages({
  en: {
    task: (taskNumber: number) => `Task ${taskNumber}`,
    events: {
      task_created: 'issued',
      task_updated: 'changed',
      task_units_assigned: '– units assigned',
      task_units_released: '– units released',
      task_completed: 'completed',
      task_cancelled: 'cancelled',
    },
    priorities: { high: 'High', medium: 'Medium', low: 'Low' },
    states: { open: 'Open', done: 'Completed', cancelled: 'Cancelled' },
    fields: {
      title: 'Title',
      priority: 'Priority',
      destination: 'Destination',
      requester: 'Requested by',
      description: 'Description',
    },
  },
  de: {
    task: (taskNumber) => `Auftrag ${taskNumber}`,
    events: {
      task_created: 'erteilt',
      task_updated: 'geändert',
      task_units_assigned: '– Einheiten zugeteilt',
      task_units_released: '– Einheiten herausgelöst',
      task_completed: 'erledigt',
      task_cancelled: 'abgebrochen',
    },
    priorities: { high: 'Hoch', medium: 'Mittel', low: 'Niedrig' },
    states: { open: 'Offen', done: 'Erledigt', cancelled: 'Abgebrochen' },
    fields: {
      title: 'Titel',
      priority: 'Priorität',
      destination: 'Einsatzort',
      requester: 'Angefordert von',
      description: 'Beschreibung',
    },
  },
});
