import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { MealPlan, MealPlanWithMenu } from '../../domain/entities/meal-plan';
import { PRESENT_STATUSES, type PresentStatus } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import { listSurvivingChanges } from '../../domain/history/logged-change';
import type { Language } from '../../domain/language';
import {
  NEED_FIELDS,
  type HeadCount,
  type NeedField,
  type SupplyNeeds,
} from '../../domain/meals/supply-needs';
import { GALLON_ROUNDING_LITERS, isInGallons } from '../../domain/region/fuel-units';
import { LITERS_PER_GALLON } from '../../domain/region/us-units';
import { toMealPlan } from '../database/row-mappers';
import type { DatabaseReader, DatabaseSchema } from '../database/schema';
import { readEntityChanges } from '../history/read-entity-changes';

/** 0 for an announced unit without a strength. */
export const PERSON_COUNT = sql`coalesce(leaders + subleaders + crew, 0)`;
// A unit's diet counts can exceed its strength after people have left it.
const VEGAN_COUNT = sql`min(coalesce(vegan_count, 0), ${PERSON_COUNT})`;
/** A `HeadCount` of `units` or `announced_units`. */
export const HEAD_COUNT_COLUMNS = [
  sql<number>`total(${PERSON_COUNT})`.as('persons'),
  sql<number>`total(min(vegetarian_count, ${PERSON_COUNT} - ${VEGAN_COUNT}))`.as('vegetarian_count'),
  sql<number>`total(${VEGAN_COUNT})`.as('vegan_count'),
];

export function selectHeadCount(
  reader: DatabaseReader,
  deploymentId: string,
  statuses: readonly PresentStatus[],
): SelectQueryBuilder<DatabaseSchema, 'units', HeadCount> {
  return reader
    .selectFrom('units')
    .select(HEAD_COUNT_COLUMNS)
    .where('deployment_id', '=', deploymentId)
    .where('status', 'in', statuses);
}

/** Fuel is in liters. For the US it sums whole gallons, so that the total equals the sum of the values shown. */
export function sumNeed(field: NeedField, language?: Language): RawBuilder<number> {
  if (!language || !isInGallons(field, language)) return sql`total(${sql.ref(field)})`;
  const gallons = sql`CAST((${sql.ref(field)} + ${GALLON_ROUNDING_LITERS}) / ${LITERS_PER_GALLON} AS INTEGER)`;
  return sql`round(total(${gallons}) * ${LITERS_PER_GALLON})`;
}

export function getSupplyNeeds(
  reader: DatabaseReader,
  deploymentId: string,
  language?: Language,
): Promise<SupplyNeeds> {
  return selectHeadCount(reader, deploymentId, PRESENT_STATUSES)
    .select(NEED_FIELDS.map((field) => sumNeed(field, language).as(field)))
    .executeTakeFirstOrThrow();
}

/** Newest first, without the withdrawn ones. */
export async function listMealPlans(reader: DatabaseReader, deploymentId: string): Promise<MealPlan[]> {
  const rows = await reader
    .selectFrom('meal_plans')
    .selectAll()
    .where('deployment_id', '=', deploymentId)
    .where('voided_at', 'is', null)
    .orderBy(sql`unixepoch(saved_at)`, 'desc')
    .orderBy(sql`rowid`, 'desc')
    .execute();
  return rows.map(toMealPlan);
}

/** The menu comes from the last log entry that saved the plan. A withdrawn plan is `not_found`. */
export async function getSavedMealPlan(
  reader: DatabaseReader,
  deploymentId: string,
  planId: string,
): Promise<MealPlanWithMenu> {
  const row = await reader
    .selectFrom('meal_plans')
    .selectAll()
    .where('id', '=', planId)
    .where('deployment_id', '=', deploymentId)
    .where('voided_at', 'is', null)
    .executeTakeFirst();
  if (!row)
    throw new AppError('not_found', `No meal plan with id=${planId} in deployment_id=${deploymentId}`);
  const changes = (await readEntityChanges(reader, deploymentId, [planId])).get(planId) ?? [];
  const change = listSurvivingChanges(changes).findLast(({ event }) => event.type === 'meal_plan_saved');
  return { ...toMealPlan(row), menu: change?.menu };
}
