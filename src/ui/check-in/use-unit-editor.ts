import { useId } from 'react';
import { get, useFormState, useWatch, type FieldError, type UseFormReturn } from 'react-hook-form';
import { listRecentUnits } from '../../core/check-in/list-recent-units';
import type { CheckInFormValues } from '../../domain/check-in/form-values';
import type { Unit } from '../../domain/entities/unit';
import { pickChangedValues } from '../../domain/log/logged-fields';
import type { Organization } from '../../domain/organizations/organization';
import { useCoreQuery } from '../application';
import { useOrganizations } from '../organizations/use-organizations';

/** Connects a form to the value transitions in `domain/check-in`. */
export interface UnitEditor {
  values: CheckInFormValues;
  organizations: readonly Organization[];
  recentUnits: readonly Unit[];
  isLoadingRecentUnits: boolean;
  updateValues: (getChanges: (values: CheckInFormValues) => Partial<CheckInFormValues>) => void;
  getError: (path: string) => string | undefined;
}

export function useUnitEditor<Values extends CheckInFormValues>(
  extendedForm: UseFormReturn<Values>,
): UnitEditor {
  // react-hook-form's types are invariant in `Values`; only the fields of `CheckInFormValues` are used here.
  const form = extendedForm as unknown as UseFormReturn<CheckInFormValues>;
  const { errors } = useFormState({ control: form.control });
  // Read once per mount, so that a check-in at a terminal does not reorder the chips of an open form.
  const recentQuery = useCoreQuery(['recent-units', useId()], [], listRecentUnits);
  return {
    values: useWatch({ control: form.control }) as CheckInFormValues,
    organizations: useOrganizations(),
    recentUnits: recentQuery.data ?? [],
    isLoadingRecentUnits: !recentQuery.data && !recentQuery.error,
    updateValues(getChanges) {
      const values = form.getValues();
      for (const [name, value] of Object.entries(pickChangedValues(values, getChanges(values)))) {
        const fieldName = name as keyof CheckInFormValues;
        if (form.getFieldState(fieldName).invalid) form.clearErrors(fieldName);
        form.setValue(fieldName, value);
      }
    },
    getError: (path) => (get(errors, path) as FieldError | undefined)?.message,
  };
}
