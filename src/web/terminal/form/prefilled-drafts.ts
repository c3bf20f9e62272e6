import { applyDefaults } from '../../../domain/check-in/form-updates';
import { createFormValues } from '../../../domain/check-in/form-values';
import { getGateUnitLabel } from '../../../domain/gate/gate-actions';
import type { GateUnit } from '../../../domain/gate/gate-roster';
import type { Organization } from '../../../domain/organizations/organization';
import type { EebReport } from '../../../domain/scanning/eeb-report';
import { toScannedUnit } from '../../../domain/scanning/scanned-unit';
import { createDraft, type FormDraft } from './form-draft';

/** For an expected or a departed unit. */
export function createUnitDraft(unit: GateUnit, organizations: readonly Organization[]): FormDraft {
  const isExpected = unit.state === 'expected';
  const values = createFormValues(isExpected ? unit : { ...unit, parking_area: null });
  return {
    ...createDraft(applyDefaults(values, organizations)),
    [isExpected ? 'announcement' : 'previousUnit']: { id: unit.id, name: getGateUnitLabel(unit) },
  };
}

export function createSheetDraft(report: EebReport): FormDraft {
  return {
    ...createDraft(createFormValues(toScannedUnit(report))),
    sheet: { isExercise: report.is_exercise, isTemplate: report.is_template },
  };
}
