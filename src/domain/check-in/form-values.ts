import type { UnitFields, Vehicle } from '../entities/unit';
import type { Timestamp } from '../time/timestamp';
import type { TimestampInput } from '../time/timestamp-input';
import { formatStrengthInput } from './parse-strength';

export const OPTIONAL_TEXT_FIELDS = [
  'home_station',
  'formation',
  'parking_area',
  'unit_type',
  'request_number',
  'contact_name',
  'contact_phone',
  'notes',
] as const;

export const OPTIONAL_COUNT_FIELDS = [
  'vegetarian_count',
  'vegan_count',
  'bed_count',
  'diesel_liters',
  'petrol_liters',
  'two_stroke_mix_liters',
] as const;

export const OPTIONAL_FIELDS = [...OPTIONAL_TEXT_FIELDS, ...OPTIONAL_COUNT_FIELDS];
export type OptionalField = (typeof OPTIONAL_FIELDS)[number];

/** Without `is_trailer`, the preset that `type` names decides. */
export type VehicleFormValues = Pick<Vehicle, 'type' | 'plate'> & { is_trailer?: boolean };

export interface UnitFormFields extends Record<OptionalField, string> {
  org: string;
  callsign: string;
  /** At least one row; a blank row is no vehicle. */
  vehicles: VehicleFormValues[];
  strength: string;
  /** A prefilled time stays a `Timestamp` until it is edited, so that saving does not change it. */
  available_until: Timestamp | TimestampInput;
}

/** The fields that the units of a convoy share. */
export type Convoy = Pick<UnitFormFields, 'org' | 'home_station' | 'formation'>;

/** The check-in form as typed. JSON-serializable, so it can be stored as a draft. */
export interface CheckInFormValues extends UnitFormFields {
  /** The last automatically filled values. A field that differs from them was set by the user. */
  defaults: { org: string; strength: string; home_station?: string };
  /** The values that "Save and next" copied from the previous unit. */
  inherited: Partial<Convoy> | null;
  /** The values that the last selected suggestion set. */
  suggested: Partial<UnitFormFields> | null;
}

type SourceField =
  OptionalField | 'org_name' | 'callsign' | 'leaders' | 'subleaders' | 'crew' | 'available_until';

/** A unit, an announced unit, a suggestion or a scanned sheet. */
export type FormSource = { [Field in SourceField]?: UnitFields[Field] | null } & {
  vehicles?: readonly VehicleFormValues[];
};

/** The empty form, or one prefilled from `source`. */
export function createFormValues(source: FormSource = {}): CheckInFormValues {
  const { leaders, subleaders, crew, vehicles = [] } = source;
  const optionalValues = Object.fromEntries(
    OPTIONAL_FIELDS.map((field) => [field, String(source[field] ?? '')]),
  ) as Record<OptionalField, string>;
  return {
    ...optionalValues,
    org: source.org_name ?? '',
    callsign: source.callsign ?? '',
    vehicles: vehicles.length > 0 ? vehicles.map((vehicle) => ({ ...vehicle })) : [{ type: '', plate: '' }],
    strength:
      leaders || subleaders || crew
        ? formatStrengthInput({ leaders: leaders ?? 0, subleaders: subleaders ?? 0, crew: crew ?? 0 })
        : '',
    available_until: source.available_until ?? null,
    defaults: { org: '', strength: '' },
    inherited: null,
    suggested: null,
  };
}

/** The form after "Save and next". */
export function createNextConvoyValues({
  org = '',
  home_station = '',
  formation = '',
}: Partial<Convoy>): CheckInFormValues {
  return {
    ...createFormValues({ org_name: org, home_station, formation }),
    defaults: { org, strength: '', home_station },
    inherited: { org, home_station, formation },
  };
}

/** Whether all fields of `values` are empty, except those of `Convoy`. */
export function hasOnlyConvoyValues(values: CheckInFormValues): boolean {
  const unitSpecificFields = OPTIONAL_FIELDS.filter(
    (field) => field !== 'home_station' && field !== 'formation',
  );
  return (
    (['callsign', 'strength', 'available_until', ...unitSpecificFields] as const).every(
      (field) => !values[field],
    ) && values.vehicles.every(({ type, plate }) => !type && !plate)
  );
}
