import * as z from 'zod';
import { createDecimalSchema } from '../decimal';
import {
  createIntegerSchema,
  optionalShortTextSchema,
  requiredShortTextSchema,
} from '../input/field-schemas';
import { createIssueOptions } from '../input/parse-input';
import { DISHES } from './dishes';
import { MEASURES, TOTAL_MEASURES } from './meal-quantities';

export const MAX_PERSON_COUNT = 99_999;
export const MAX_SERVING_COUNT = 99;
export const DEFAULT_RESERVE_PERCENT = 10;
export const DISPLAY_UNITS = ['kg', 'l', 'piece'] as const;
/** A plan without a logged menu is edited as `extra_items`, and has up to 70 of them. */
export const MAX_EXTRA_ITEM_COUNT = 100;

const dishIdSchema = z.enum(DISHES.map(({ id }) => id));
export const quantitySchema = createDecimalSchema(0, 1_000_000);

/** The inputs of the portion calculation. Vegetarians and vegans are separate groups within `persons`. */
export const menuSchema = z
  .object({
    persons: createIntegerSchema(1, MAX_PERSON_COUNT),
    vegetarian_count: createIntegerSchema(0, MAX_PERSON_COUNT).default(0),
    vegan_count: createIntegerSchema(0, MAX_PERSON_COUNT).default(0),
    reserve_percent: createIntegerSchema(0, 100).default(DEFAULT_RESERVE_PERCENT),
    dishes: z
      .array(
        z.object({
          dish_id: dishIdSchema,
          /** Servings per person, or days for a daily drink. */
          serving_count: createIntegerSchema(1, MAX_SERVING_COUNT),
        }),
      )
      .max(DISHES.length),
  })
  .refine((menu) => menu.vegetarian_count + menu.vegan_count <= menu.persons, {
    path: ['vegan_count'],
    ...createIssueOptions('diet_count_too_high'),
  });

const portionEditSchema = z.object({
  /** `portion` is in grams per portion, `total` in the ingredient's display unit. */
  field: z.enum(['portion', 'total']),
  quantity: quantitySchema,
  /** The measure of `quantity`, if it differs from the stored one. A stored edit is metric and has none. */
  measure: z.enum(MEASURES).optional(),
  /** The portions that a typed total was meant for, so that it follows a later change of the head count. */
  portion_count: z.number().positive(),
  /** The dishes that the edit scales. This and `calculated_portion_g` default to the current menu. */
  dish_ids: z.array(dishIdSchema).optional(),
  /** The mean portion that the edit replaced. */
  calculated_portion_g: z.number().positive().optional(),
});

export const mealPlanSchema = menuSchema.safeExtend({
  /** Defaults to the names of the dishes. */
  title: optionalShortTextSchema,
  /** By ingredient id. */
  edits: z.record(z.string(), portionEditSchema).default({}),
  extra_items: z
    .array(
      z.object({
        name: requiredShortTextSchema,
        quantity: quantitySchema,
        display_unit: z.enum(TOTAL_MEASURES),
        piece_weight_g: z.number().positive().nullable().default(null),
      }),
    )
    .max(MAX_EXTRA_ITEM_COUNT)
    .default([]),
});

export type Menu = z.output<typeof menuSchema>;
export type TypedPortionEdit = z.output<typeof portionEditSchema>;
export type PortionEdit = Omit<TypedPortionEdit, 'measure'>;
export type PortionEditInput = z.input<typeof portionEditSchema>;
export type MealPlanInput = z.input<typeof mealPlanSchema>;
