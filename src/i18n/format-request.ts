import type { TaskFields } from '../domain/entities/task';
import { formatQuantity } from '../domain/format-quantity';
import type { Language } from '../domain/language';
import { getCategoryName } from '../domain/vehicles/vehicle-presets';
import { defineMessages, formatCount } from './define-messages';

const messages = defineMessages({
  en: {
    units: (count: number) => formatCount(count, 'unit', 'units'),
    persons: (count: number) => formatCount(count, 'person', 'persons'),
    title: (resources: string, destination: string) => `${resources} for ${destination}`,
  },
  de: {
    units: (count) => formatCount(count, 'Einheit', 'Einheiten'),
    persons: (count) => formatCount(count, 'Person', 'Personen'),
    title: (resources, destination) => `${resources} für ${destination}`,
  },
});

/** Examples: `2 Pumps`, `20 persons`, `3 units` without a category, and `2 × Logistics` for a name without a plural. */
export function formatResources(count: number, category: string | null, language: Language): string {
  if (!category) return messages[language].units(count);
  if (category === 'personnel') return messages[language].persons(count);
  const name = getCategoryName(category, language, count);
  const hasPlural = getCategoryName(category, language, 1) !== getCategoryName(category, language);
  return formatQuantity(count, hasPlural ? name : `× ${name}`);
}

/** The title that a form suggests, such as `2 Pumps for North dike`. Empty without a count and a category. */
export function formatTaskTitle(
  task: Pick<TaskFields, 'required_count' | 'required_category'> & { destination?: string | null },
  language: Language,
): string {
  if (!task.required_count && !task.required_category) return '';
  const resources = formatResources(task.required_count || 1, task.required_category, language);
  const destination = task.destination?.trim();
  return destination ? messages[language].title(resources, destination) : resources;
}
