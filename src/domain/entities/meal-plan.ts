import type { Timestamp } from '../time/timestamp';

export interface MealItem {
  name: string;
  per_person_g: number;
  total_g: number;
  display_unit: 'kg' | 'l' | 'piece';
  piece_weight_g: number | null;
}

export interface MealPlanFields {
  title: string;
  persons: number;
  vegetarian_count: number;
  vegan_count: number;
  meals: number;
  items: MealItem[];
  saved_at: Timestamp;
  /** Set on a withdrawn plan. */
  voided_at: Timestamp | null;
}

export interface MealPlan extends MealPlanFields {
  id: string;
  deployment_id: string;
}

/** The inputs of a plan that its fields do not hold. Only its log entry records them, and they have no free text. */
export interface MealPlanMenu {
  reserve_percent: number;
  dishes: { dish_id: string; serving_count: number }[];
  /** By ingredient id. */
  edits: Record<
    string,
    {
      field: 'portion' | 'total';
      quantity: number;
      portion_count: number;
      dish_ids?: string[];
      calculated_portion_g?: number;
    }
  >;
  /** The number of custom items, which are the last of the plan's `items`. */
  extra_item_count: number;
  has_default_title: boolean;
}

/** `menu` is missing for a plan without dishes, and for one that was saved before menus were logged. */
export type MealPlanWithMenu = Omit<MealPlanFields, 'saved_at' | 'voided_at'> & { menu?: MealPlanMenu };
