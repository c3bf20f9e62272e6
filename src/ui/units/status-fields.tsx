import type { ReactNode } from 'react';
import { useWatch, type Control, type Path } from 'react-hook-form';
import type { PresentStatus } from '../../domain/entities/unit';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useLanguage } from '../application';
import { FormSegmented, FormTextField } from '../components';
import { listStatusOptions } from './status-options';

export interface StatusValues {
  status: PresentStatus | null;
  status_reason: string;
}

/** The status buttons of a form, and the reason for Not operational. */
export function StatusFields<Values extends StatusValues>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  const language = useLanguage();
  const name = 'status' as Path<Values>;
  const status: unknown = useWatch({ control, name });
  return (
    <>
      <FormSegmented
        control={control}
        name={name}
        label={unitListMessages[language].status}
        isLabelHidden
        isLarge
        options={listStatusOptions(language)}
      />
      {status === 'not_operational' && (
        <FormTextField
          control={control}
          name={'status_reason' as Path<Values>}
          label={unitActionMessages[language].reason}
        />
      )}
    </>
  );
}
