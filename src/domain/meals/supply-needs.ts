export const FUEL_FIELDS = ['diesel_liters', 'petrol_liters', 'two_stroke_mix_liters'] as const;
/** The unit fields that hold an open need. */
export const NEED_FIELDS = [...FUEL_FIELDS, 'bed_count'] as const;
export type NeedField = (typeof NEED_FIELDS)[number];

/** Vegetarians and vegans are separate groups within `persons`. */
export interface HeadCount {
  persons: number;
  vegetarian_count: number;
  vegan_count: number;
}

/** Sums over the units that are present. */
export type SupplyNeeds = HeadCount & Record<NeedField, number>;

export interface HeadCounts {
  on_site: HeadCount;
  /** Deployed. */
  out: HeadCount;
  expected: HeadCount;
  /** The announced units without a strength, which `expected` lacks. */
  unknownStrengthUnitCount: number;
}

export function addHeadCounts(first: HeadCount, second: HeadCount): HeadCount {
  return {
    persons: first.persons + second.persons,
    vegetarian_count: first.vegetarian_count + second.vegetarian_count,
    vegan_count: first.vegan_count + second.vegan_count,
  };
}

export interface HeadCountPreset {
  group: 'on_site' | 'present' | 'with_expected';
  headCount: HeadCount;
}

/** The distinct, non-empty head counts that a meal plan can start from, in ascending order. */
export function listHeadCountPresets({ on_site, out, expected }: HeadCounts): HeadCountPreset[] {
  const present = addHeadCounts(on_site, out);
  const presets: HeadCountPreset[] = [
    { group: 'on_site', headCount: on_site },
    { group: 'present', headCount: present },
    { group: 'with_expected', headCount: addHeadCounts(present, expected) },
  ];
  return presets.filter(
    ({ headCount }, index) => headCount.persons > (presets[index - 1]?.headCount.persons ?? 0),
  );
}
