import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Controller, useFormState, type Control } from 'react-hook-form';
import { applyRegion, getBaseLanguage, getRegion, type BaseLanguage } from '../../domain/language';
import { resolveTimestampInput, type TimestampInput } from '../../domain/time/timestamp-input';
import { exportKindMessages } from '../../i18n/export-kind-messages';
import { exportMessages } from '../../i18n/export-messages';
import { createDeploymentExport } from '../../reports/deployment-exports';
import { useAppForm, useDeployment, useLanguage, useMessages } from '../application';
import { Collapsible, DraftNotice, FormSegmented, Screen, SubmitButton, Text, Tile } from '../components';
import { FormTimestampField } from '../time/timestamp-field';
import type { ExportDefinition } from './export-definitions';
import { UnitFilterFields, type UnitFilter } from './unit-filter-fields';
import { useStartExport } from './use-start-export';

interface ExportFormValues {
  language: BaseLanguage;
  from: TimestampInput;
  until: TimestampInput;
  unitFilter: UnitFilter;
}

const LANGUAGE_OPTIONS = [
  { value: 'de', label: 'Deutsch' },
  { value: 'en', label: 'English' },
] as const;

function TimeRangeFields({
  control,
  isInitiallyOpen,
}: {
  control: Control<ExportFormValues>;
  isInitiallyOpen: boolean;
}): ReactNode {
  const messages = useMessages(exportMessages);
  const { errors } = useFormState({ control });
  return (
    <Collapsible
      title={messages.limitPeriod}
      hasError={Boolean(errors.from ?? errors.until)}
      isInitiallyOpen={isInitiallyOpen}
    >
      {(['from', 'until'] as const).map((name) => (
        <FormTimestampField
          key={name}
          control={control}
          name={name}
          label={messages[name]}
          placeholder={messages[`${name}Placeholder`]}
          offsetMinutes={[]}
        />
      ))}
    </Collapsible>
  );
}

export function ExportForm({
  definition,
  unitId,
}: {
  definition: ExportDefinition;
  unitId?: string;
}): ReactNode {
  const { kind, options } = definition;
  const language = useLanguage();
  const messages = exportMessages[language];
  const { deployment } = useDeployment();
  const startExport = useStartExport();
  const form = useAppForm<ExportFormValues>({
    defaultValues: {
      language: getBaseLanguage(language),
      from: null,
      until: null,
      unitFilter: { org_id: null, home_station: null, unit_id: unitId ?? null },
    },
    draftKey: { deploymentId: deployment.id, key: `export:${kind}:${unitId ?? ''}` },
    async onSubmit({ unitFilter, from, until, language: baseLanguage }) {
      const timeRange = {
        from: resolveTimestampInput(from, 'from'),
        until: resolveTimestampInput(until, 'until'),
      };
      const exportLanguage = applyRegion(baseLanguage, getRegion(language));
      startExport(
        createDeploymentExport(kind, deployment.id, {
          language: exportLanguage,
          ...unitFilter,
          ...timeRange,
        }),
      );
    },
  });
  const { control, isDraftRestored } = form;

  return (
    <Screen
      title={exportKindMessages[language][kind]}
      footer={<SubmitButton form={form} icon={Share} label={messages.submit} />}
    >
      <DraftNotice form={form} />
      <Tile>
        <Text variant="heading">{deployment.name}</Text>
        <Text>{`${messages.descriptions[kind]} ${messages.privacyNotice}`}</Text>
      </Tile>
      {options.includes('unitFilter') && (
        <Controller
          control={control}
          name="unitFilter"
          render={({ field }) => <UnitFilterFields value={field.value} onChange={field.onChange} />}
        />
      )}
      {options.includes('language') && (
        <Tile>
          <FormSegmented
            control={control}
            name="language"
            label={messages.language}
            options={LANGUAGE_OPTIONS}
          />
        </Tile>
      )}
      {options.includes('timeRange') && (
        <TimeRangeFields key={String(isDraftRestored)} control={control} isInitiallyOpen={isDraftRestored} />
      )}
    </Screen>
  );
}
