import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { MealFormValues } from '../../domain/meals/meal-form-values';
import { listHeadCountPresets, type HeadCount } from '../../domain/meals/supply-needs';
import { mealMessages } from '../../i18n/meal-messages';
import { useMessages } from '../application';
import { Segmented } from '../components';
import { useHeadCounts } from './use-head-counts';

/** Sets `persons`, `vegetarian_count` and `vegan_count`. Renders nothing with fewer than two presets. */
export function HeadCountPresets({ control }: { control: Control<MealFormValues> }): ReactNode {
  const messages = useMessages(mealMessages);
  const headCounts = useHeadCounts().data;
  const fields = [
    useController({ control, name: 'persons' }).field,
    useController({ control, name: 'vegetarian_count' }).field,
    useController({ control, name: 'vegan_count' }).field,
  ];
  const presets = headCounts ? listHeadCountPresets(headCounts) : [];
  if (presets.length < 2) return null;
  return (
    <Segmented<HeadCount>
      label={messages.planFor}
      options={presets.map(({ group, headCount }) => ({
        value: headCount,
        label: `${messages.presets[group]}\n${headCount.persons}`,
      }))}
      value={
        presets.find(({ headCount }) => fields.every(({ name, value }) => headCount[name] === value))
          ?.headCount
      }
      onChange={(headCount) => fields.forEach(({ name, onChange }) => onChange(headCount[name]))}
    />
  );
}
