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
}

export interface MealPlan extends MealPlanFields {
  id: string;
  deployment_id: string;
}
