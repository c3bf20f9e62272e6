import { resolveAvailableUntil } from '../check-in/form-input';
import { createFormValues, type CheckInFormValues } from '../check-in/form-values';
import type { AnnouncedUnit } from '../entities/unit';
import { parseInput } from '../input/parse-input';
import type { Language } from '../language';
import { createTimestampInput, resolveTimestampInput, type TimestampInput } from '../time/timestamp-input';
import { announcementSchema, type Announcement } from './announcement-schema';

export interface AnnouncementFormValues extends CheckInFormValues {
  expected_at: TimestampInput;
}

export function createAnnouncementFormValues(
  unit: AnnouncedUnit,
  now: Date,
  language: Language,
): AnnouncementFormValues {
  const expected_at =
    unit.expected_at === null ? null : createTimestampInput(unit.expected_at, now, language, 'due');
  return { ...createFormValues(unit), expected_at };
}

/** Throws `invalid_input` with the invalid fields. */
export function parseAnnouncementForm(values: AnnouncementFormValues): Announcement {
  return parseInput(announcementSchema, {
    ...values,
    vegetarian_count: values.vegetarian_count.trim() || null,
    vegan_count: values.vegan_count.trim() || null,
    available_until: resolveAvailableUntil(values),
    expected_at: resolveTimestampInput(values.expected_at, 'expected_at'),
  });
}
