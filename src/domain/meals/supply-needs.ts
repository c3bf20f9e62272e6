/** Sums over the units that are present. */
export interface SupplyNeeds {
  persons: number;
  vegetarian_count: number;
  vegan_count: number;
  bed_count: number;
  diesel_liters: number;
  petrol_liters: number;
  two_stroke_mix_liters: number;
}

export const FUEL_FIELDS = ['diesel_liters', 'petrol_liters', 'two_stroke_mix_liters'] as const;
