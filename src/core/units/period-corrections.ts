import { RANKS } from '../../domain/check-in/parse-strength';
import type { Unit } from '../../domain/entities/unit';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import type { EntityChange, PeriodCorrection } from '../../domain/log/log-entry';
import { formatDateTime } from '../../domain/time/format-time';
import { joinSplitParts, toForceValues, type CorrectionScope } from '../../domain/units/join-split-parts';
import type { UnitValues } from '../../domain/units/status-transitions';
import { getStrengthTotal } from '../../domain/units/strength';
import {
  applyPeriodCorrection,
  CORRECTION_EVENT_TYPE,
  hasStrengthValues,
  replayUnitChanges,
  type SplitRecord,
  type UnitChange,
  type UnitHistory,
} from '../../domain/units/unit-history';
import { getUnitLabel } from '../../domain/units/unit-labels';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import type { DatabaseReader } from '../database/schema';
import { describeUnitEdit } from './describe-unit-edit';
import { listUnitChanges } from './unit-history-queries';

// A split only moves persons and vehicles, so the period before it is the sum of its two parts. One corrected part
// therefore corrects the check-in, while opposite corrections of both parts correct only the split.

export interface DescribedCorrection {
  unitId: string;
  correction: PeriodCorrection;
  /** Its line in the log entry. */
  text: string;
}

type HistoryLoader = (unitId: string) => Promise<UnitHistory>;

/** Loads each history once, and that of `unit` as if `change` were already logged. */
function createHistoryLoader(reader: DatabaseReader, unit: Unit, change: UnitChange): HistoryLoader {
  const historyByUnitId = new Map<string, UnitHistory>();
  return async (unitId) => {
    const history =
      historyByUnitId.get(unitId) ??
      replayUnitChanges(
        (await listUnitChanges(reader, unit.deployment_id, unitId)).concat(unitId === unit.id ? change : []),
      );
    historyByUnitId.set(unitId, history);
    return history;
  };
}

/** Recalculates the period before `split`, and recurses while the recalculated period starts with a split too. */
async function recalculateBeforeSplit(
  loadHistory: HistoryLoader,
  split: SplitRecord | undefined,
  correctionScope: CorrectionScope,
  language: Language,
): Promise<DescribedCorrection[]> {
  if (!split) return [];
  const { unit, strengthPeriods } = await loadHistory(split.parentId);
  const child = await loadHistory(split.childId);
  const period_index = strengthPeriods.findIndex((period) => period.split?.childId === split.childId) - 1;
  const [period, parentPart] = [strengthPeriods[period_index], strengthPeriods[period_index + 1]];
  if (!period || !parentPart) return [];

  const childParts = child.unit.voided_at ? [] : child.strengthPeriods.slice(0, 1);
  const field_values = joinSplitParts(period, [parentPart, ...childParts], correctionScope);
  if (!hasStrengthValues(field_values)) return [];
  const previousUnit = { ...unit, ...toForceValues(period) };
  const start = formatDateTime(period_index === 0 ? unit.checked_in_at : period.start, language);
  const text = joinTextParts([
    unitLogMessages[language].beforeSplit(getUnitLabel(unit)),
    ...describeUnitEdit(previousUnit, { ...previousUnit, ...field_values }, language),
    unitLogMessages[language].retroactiveFrom(start),
  ]);
  const correction = { period_index, field_values };
  applyPeriodCorrection(strengthPeriods, correction);
  return [
    { unitId: split.parentId, correction, text },
    ...(await recalculateBeforeSplit(loadHistory, period.split, correctionScope, language)),
  ];
}

/** The earlier periods, of `unit` or of the units that it was split from, that correcting it to `values` changes. */
export async function listPeriodCorrections(
  reader: DatabaseReader,
  unit: Unit,
  values: UnitValues,
  language: Language,
): Promise<DescribedCorrection[]> {
  if (!hasStrengthValues(values)) return [];
  const change = { eventType: CORRECTION_EVENT_TYPE, fieldValues: values };
  const loadHistory = createHistoryLoader(reader, unit, change);
  const split = (await loadHistory(unit.id)).strengthPeriods.at(-1)?.split;
  const correctionScope = {
    includesStrength: RANKS.some((rank) => rank in values),
    includesVehicles: 'vehicles' in values,
  };
  return recalculateBeforeSplit(loadHistory, split, correctionScope, language);
}

/**
 * The periods that voiding `unit` with `values` changes. If a correction has already returned its persons or vehicles
 * to the parent, the period before the split counts them twice until then.
 */
export async function listVoidCorrections(
  reader: DatabaseReader,
  unit: Unit,
  values: UnitValues,
  language: Language,
): Promise<DescribedCorrection[]> {
  if (!unit.split_from_unit_id) return [];
  const loadHistory = createHistoryLoader(reader, unit, { eventType: 'unit_voided', fieldValues: values });
  const { strengthPeriods } = await loadHistory(unit.split_from_unit_id);
  const parentPart = strengthPeriods.find(({ split }) => split?.childId === unit.id);
  if (!parentPart?.split) return [];
  const { remainder } = parentPart.split;
  const correctionScope = {
    includesStrength: getStrengthTotal(parentPart.strength) > getStrengthTotal(remainder),
    includesVehicles: parentPart.vehicles.length > remainder.vehicles.length,
  };
  return recalculateBeforeSplit(loadHistory, parentPart.split, correctionScope, language);
}

/** Adds each correction to its unit's change. A unit that has none gets one with empty `field_values`. */
export function attachPeriodCorrections(
  changes: readonly EntityChange[],
  corrections: readonly DescribedCorrection[],
): EntityChange[] {
  const changeById = new Map(changes.map((change) => [change.entity_id, change]));
  for (const { unitId, correction } of corrections) {
    const change = changeById.get(unitId) ?? { entity_type: 'unit', entity_id: unitId, field_values: {} };
    changeById.set(unitId, {
      ...change,
      corrected_periods: [...(change.corrected_periods ?? []), correction],
    });
  }
  return [...changeById.values()];
}
