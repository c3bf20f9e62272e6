import type { ForceValues } from '../domain/entities/unit';
import { MAX_SHORT_TEXT_LENGTH } from '../domain/input/field-schemas';
import { normalizeSingleLine } from '../domain/input/text';
import type { Language } from '../domain/language';
import { getTitleRequirement, type TaskFormValues } from '../domain/tasks/task-form';
import type { RequiredKind, Requirement } from '../domain/tasks/task-requests';
import { defineMessages, formatCount } from './define-messages';
import { formatResourceCount } from './format-resource-count';

const messages = defineMessages({
  en: {
    units: (resourceCount: number) => formatCount(resourceCount, 'unit', 'units'),
    title: (resources: string, destination: string) => `${resources} for ${destination}`,
  },
  de: {
    units: (resourceCount) => formatCount(resourceCount, 'Einheit', 'Einheiten'),
    title: (resources, destination) => `${resources} für ${destination}`,
  },
});

/** Without a category, `resourceCount` is a number of units. */
export function formatResources(
  resourceCount: number,
  { required_category, required_vehicle_type }: RequiredKind,
  language: Language,
): string {
  if (!required_category) return messages[language].units(resourceCount);
  return required_vehicle_type
    ? `${resourceCount} × ${required_vehicle_type}`
    : formatResourceCount(required_category, resourceCount, language);
}

/** The title that a form suggests, such as `2 Pumps for North dike`. Empty without a count and a category. */
export function formatTaskTitle(
  task: Requirement & { destination?: string | null },
  language: Language,
): string {
  if (!task.required_count && !task.required_category) return '';
  const resources = formatResources(task.required_count || 1, task, language);
  const destination = task.destination?.trim();
  const title = destination ? messages[language].title(resources, destination) : resources;
  return normalizeSingleLine(title).slice(0, MAX_SHORT_TEXT_LENGTH);
}

/** `formatTaskTitle` for a form with chosen `units`. */
export function suggestTaskTitle(
  values: Pick<TaskFormValues, keyof Requirement | 'destination'>,
  units: readonly ForceValues[],
  language: Language,
): string {
  return formatTaskTitle({ ...values, ...getTitleRequirement(values, units) }, language);
}
