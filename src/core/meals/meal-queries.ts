import { sql } from 'kysely';
import type { MealPlan } from '../../domain/entities/meal-plan';
import { PRESENT_STATUSES } from '../../domain/entities/unit';
import type { SupplyNeeds } from '../../domain/meals/supply-needs';
import { toMealPlan } from '../database/row-mappers';
import type { DatabaseReader } from '../database/schema';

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
