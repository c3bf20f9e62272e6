import { describe, expect, test } from 'vitest';
import { completeTask, createTask } from '../../../test/support/commands';
import { createTestDeployment } from '../../../test/support/test-context';
import { readTaskListPage } from './read-task-list-page';
import { listRecentDestinations } from './recent-destinations';
import { readTaskSearchTexts, searchTasks } from './search-tasks';
import { getTaskDetail } from './task-units';

async function createEnvironment() {
  const environment = await createTestDeployment();
  const { context, deploymentId } = environment;
  return {
    ...environment,
    addTask: (title, input) => createTask(context, deploymentId, { title, ...input }),
    checkInUnit: async (input) => [(await environment.checkInTestUnit(input)).id],
    async readPage(search, offset) {
      const target = [context.database, deploymentId];
      const matchingIds = search ? searchTasks(await readTaskSearchTexts(...target), search) : undefined;
      return readTaskListPage(...target, { state: 'open', matchingIds }, offset);
    },
  };
}

const listTitles = ({ items }) => items.map(({ task }) => task.title);

describe('task list', () => {
  test('requests come first with their missing vehicles, then reservations, then the priorities', async () => {
    const { context, deploymentId, addTask, checkInUnit, readPage } = await createEnvironment();
    await addTask('Running', { priority: 'high', unit_ids: await checkInUnit() });
    await addTask('Reserved', { reserved_unit_ids: await checkInUnit() });
    const checkInEngines = () => checkInUnit({ vehicle: 'LF 20', additional_vehicles: [{ type: 'LF 10' }] });
    await addTask('Met', {
      required_category: 'engine',
      required_count: 2,
      unit_ids: await checkInEngines(),
    });
    const request = await addTask('Request', {
      priority: 'low',
      required_category: 'engine',
      required_count: 5,
      unit_ids: await checkInEngines(),
    });

    const page = await readPage();
    expect(listTitles(page)).toEqual(['Request', 'Reserved', 'Running', 'Met']);
    expect(page.items.map(({ missingCount }) => missingCount)).toEqual([3, 0, 0, 0]);
    expect(await getTaskDetail(context.database, deploymentId, request.id)).toMatchObject({
      missingCount: 3,
    });
  });

  test('the pages hold each task once', async () => {
    const { addTask, checkInUnit, readPage } = await createEnvironment();
    const titles = Array.from({ length: 32 }, (_, index) => `Request ${index}`);
    await addTask('Running', { unit_ids: await checkInUnit() });
    for (const title of titles) await addTask(title);

    const firstPage = await readPage();
    const lastPage = await readPage('', firstPage.nextCursor);
    expect([firstPage, lastPage].flatMap(listTitles)).toEqual([...titles, 'Running']);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('the search reads texts, numbers, categories and callsigns, and counts hidden matches', async () => {
    const { context, deploymentId, addTask, checkInUnit, readPage } = await createEnvironment();
    await addTask('Cellar', {
      destination: 'Nord-Deich',
      unit_ids: await checkInUnit({ callsign: 'Heros 22/51' }),
    });
    await addTask('Mühle 1', {
      required_category: 'pump',
      reserved_unit_ids: await checkInUnit({ callsign: 'Florian 7' }),
    });
    await completeTask(context, deploymentId, (await addTask('Closed', { destination: 'norddeich' })).id);

    for (const search of ['norddeich', 'heros 22/51', '#1', 'Auftrag 1'])
      expect(listTitles(await readPage(search)), search).toEqual(['Cellar']);
    for (const search of ['muehle', 'Pumpe', 'pumps', 'florian'])
      expect(listTitles(await readPage(search)), search).toEqual(['Mühle 1']);
    expect(await readPage('Norddeich')).toMatchObject({ hiddenCount: 1, taskCount: 3 });
    expect(await listRecentDestinations(context.database, deploymentId)).toEqual(['Nord-Deich']);
  });
});
