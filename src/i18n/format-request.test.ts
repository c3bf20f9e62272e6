import { expect, test } from 'vitest';
import { createTaskFormValues, toTaskPatch } from '../domain/tasks/task-form';
import { suggestTaskTitle } from './format-request';

const NOW = new Date('2026-07-15T10:00:00Z');
const buildUnit = (...types) => ({
  leaders: 0,
  subleaders: 1,
  crew: 8,
  vehicles: types.map((type) => ({ type })),
});

test.each([
  [{}, [buildUnit('TSA')], ''],
  [
    { required_category: 'pump', destination: 'Norddeich' },
    [buildUnit('TSA', 'TSA')],
    '2 Pumpen für Norddeich',
  ],
  [{ required_category: 'pump', required_count: 3 }, [buildUnit('TSA')], '3 Pumpen'],
  [{ required_category: 'pump' }, [buildUnit('TSA'), buildUnit('GKW')], '2 Einheiten'],
  [{ required_category: 'personnel' }, [buildUnit()], '9 Personen'],
])('the suggested title for %j counts what is requested or sent', (values, units, expectedTitle) => {
  expect(suggestTaskTitle(createTaskFormValues(values, NOW, 'de'), units, 'de')).toBe(expectedTitle);
});

test('a patch holds the suggested title and the edited fields, also emptied ones', () => {
  const task = {
    due_at: '2026-07-14T06:00:30+02:00',
    planned_end_at: '2026-07-15T18:00:00+02:00',
    required_count: 2,
  };
  const storedValues = createTaskFormValues(task, NOW, 'de');
  const values = { ...storedValues, planned_end_at: null, required_count: 0 };
  expect(toTaskPatch(values, storedValues, 'Pumpen')).toEqual({
    title: 'Pumpen',
    planned_end_at: null,
    required_count: null,
  });
});
