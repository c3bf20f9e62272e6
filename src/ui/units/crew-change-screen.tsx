import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { formatStrengthInput } from '../../domain/check-in/parse-strength';
import { parseStrengthField } from '../../domain/check-in/strength-input';
import type { Unit } from '../../domain/entities/unit';
import { resolveTimestampInput, type TimestampInput } from '../../domain/time/timestamp-input';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { unitLogMessages } from '../../i18n/unit-log-messages';
import { goBack, useAppForm, useDeployment, useLanguage, useMessages } from '../application';
import { StrengthField } from '../check-in/strength-field';
import { useCommandExecutor } from '../commands/use-command-executor';
import {
  DraftNotice,
  FormTextField,
  QueryScreen,
  Screen,
  SubmitButton,
  Tile,
  useFieldBinding,
} from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { ReadOnlyScreen } from '../shell/read-only-screen';
import { CollapsibleTimeField } from '../time/collapsible-time-field';
import { useUnitDetail } from './unit-queries';
import { UnitRow } from './unit-row';
import { useChangeToast } from './use-change-toast';

interface CrewFormValues extends Record<'strength' | 'contact_name' | 'contact_phone', string> {
  occurred_at: TimestampInput;
}

function CrewChangeForm({ unit }: { unit: Unit }): ReactNode {
  const language = useLanguage();
  const messages = unitDetailMessages[language];
  const { fields } = unitLogMessages[language];
  const executeCommand = useCommandExecutor();
  const showChangeToast = useChangeToast();
  const form = useAppForm<CrewFormValues>({
    defaultValues: {
      strength: formatStrengthInput(unit),
      contact_name: unit.contact_name ?? '',
      contact_phone: unit.contact_phone ?? '',
      occurred_at: null,
    },
    draftKey: { deploymentId: unit.deployment_id, key: `crew-change:${unit.id}` },
    isEdit: true,
    async onSubmit({ strength, occurred_at, ...contact }) {
      const receipt = await executeCommand('changeCrew', {
        ...contact,
        unit_id: unit.id,
        strength: parseStrengthField(strength),
        occurred_at: resolveTimestampInput(occurred_at),
      });
      showChangeToast(`${getUnitTitle(unit)}: ${messages.crewChange}`, receipt);
    },
    onSuccess: goBack,
  });
  const { control } = form;
  const strengthBinding = useFieldBinding<CrewFormValues, string>(control, 'strength', '');
  return (
    <Screen title={messages.crewChange} footer={<SubmitButton form={form} label={messages.saveCrewChange} />}>
      <DraftNotice form={form} />
      <UnitRow unit={unit} />
      <Tile>
        <StrengthField {...strengthBinding} />
      </Tile>
      <Tile>
        <FormTextField
          control={control}
          name="contact_name"
          label={fields.contact_name}
          autoCapitalize="words"
          selectTextOnFocus
        />
        <FormTextField
          control={control}
          name="contact_phone"
          label={fields.contact_phone}
          inputMode="tel"
          selectTextOnFocus
        />
      </Tile>
      <CollapsibleTimeField control={control} name="occurred_at" label={unitActionMessages[language].time} />
    </Screen>
  );
}

export function CrewChangeScreen(): ReactNode {
  const title = useMessages(unitDetailMessages).crewChange;
  const query = useUnitDetail(useLocalSearchParams<{ id: string }>().id);
  if (useDeployment().isReadOnly) return <ReadOnlyScreen title={title} />;
  return (
    <QueryScreen title={title} query={query}>
      {({ unit }) => <CrewChangeForm unit={unit} />}
    </QueryScreen>
  );
}
