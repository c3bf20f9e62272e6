import { readdirSync } from 'node:fs';
import path from 'node:path';
import { announceUnits, createTask, saveMealPlan } from './commands';

export const ROUTE_PATTERNS = readdirSync('src/app', { recursive: true })
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
  .map((filePath) => `/${filePath.replaceAll(path.sep, '/').replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, '')}`);

/** A handler for `seedDeployment`. Returns a function that fills in the parameter of a route pattern. */
export async function seedRouteParameters({ context, deploymentId, writer, checkInTestUnit }) {
  const unit = await checkInTestUnit({
    callsign: 'Florian 1',
    vehicles: [{ type: 'LF 20', plate: 'ABC123' }],
  });
  const task = await createTask(context, deploymentId, { title: 'Fill sandbags', unit_ids: [unit.id] });
  const dishes = [{ dish_id: 'pea_stew', serving_count: 1 }];
  const plan = await saveMealPlan(context, deploymentId, { persons: 9, dishes });
  const [announcedUnitId] = await announceUnits(context, deploymentId, [{ callsign: 'Heros 22/51' }]);
  const routesByPattern = {
    '/announced/[id]': `/announced/${announcedUnitId}`,
    '/entry/[seq]': '/entry/2',
    '/export/[kind]': '/export/force_report_pdf',
    '/facts/[seq]': '/facts/2',
    '/meal-plan/[id]': `/meal-plan/${plan.id}`,
    '/profile/[id]': `/profile/${writer.id}`,
    '/task/[id]': `/task/${task.id}`,
    '/unit/[id]': `/unit/${unit.id}`,
  };
  return (pattern) =>
    pattern.replace(/^.*\]/, (prefix) => {
      if (!routesByPattern[prefix]) throw new Error(`routesByPattern has no value for ${prefix}`);
      return routesByPattern[prefix];
    });
}
