import { sql } from 'kysely';
import type { MealPlan, MealPlanFields, MealPlanWithMenu } from '../../domain/entities/meal-plan';
import { PRESENT_STATUSES } from '../../domain/entities/unit';
import { AppError } from '../../domain/errors/app-error';
import type { SupplyNeeds } from '../../domain/meals/supply-needs';
import { toMealPlan } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';
import { listEntityEvents } from '../units/entity-events';

export function getSupplyNeeds(reader: DatabaseReader, deploymentId: string): Promise<SupplyNeeds> {
  // A unit's diet counts can exceed its strength after people have left it.
  const personCount = sql`(leaders + subleaders + crew)`;
  const veganCount = sql`min(coalesce(vegan_count, 0), ${personCount})`;
  return reader
    .selectFrom('units')
    .select([
      sql<number>`total(${personCount})`.as('persons'),
      sql<number>`total(min(vegetarian_count, ${personCount} - ${veganCount}))`.as('vegetarian_count'),
      sql<number>`total(${veganCount})`.as('vegan_count'),
      sql<number>`total(bed_count)`.as('bed_count'),
      sql<number>`total(diesel_liters)`.as('diesel_liters'),
      sql<number>`total(petrol_liters)`.as('petrol_liters'),
      sql<number>`total(two_stroke_mix_liters)`.as('two_stroke_mix_liters'),
    ])
    .where('deployment_id', '=', deploymentId)
    .where('status', 'in', PRESENT_STATUSES)
    .executeTakeFirstOrThrow();
}

/** Newest first. */
export async function listMealPlans(reader: DatabaseReader, deploymentId: string): Promise<MealPlan[]> {
  const rows = await reader
    .selectFrom('meal_plans')
    .selectAll()
    .where('deployment_id', '=', deploymentId)
    .orderBy(sql`unixepoch(saved_at)`, 'desc')
    .orderBy(sql`rowid`, 'desc')
    .execute();
  return rows.map(toMealPlan);
}

/** Reads the plan's last log entry, which lists all of its fields. */
export async function getSavedMealPlan(
  reader: DatabaseReader,
  deploymentId: string,
  planId: string,
): Promise<MealPlanWithMenu> {
  const change = (await listEntityEvents(reader, deploymentId, [planId])).at(-1)?.changes[0];
  if (change?.entity_type !== 'meal_plan')
    throw new AppError('not_found', `No meal plan with id=${planId} in deployment_id=${deploymentId}`);
  return { ...(change.field_values as MealPlanFields), menu: change.menu };
}
