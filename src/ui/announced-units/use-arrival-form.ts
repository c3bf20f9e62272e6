import { useWatch } from 'react-hook-form';
import {
  extendOverrides,
  listArrivalRows,
  type ArrivalCandidate,
  type ArrivalFormValues,
  type ArrivalRow,
} from '../../domain/announced-units/arrival-form';
import { resolveTimestampInput } from '../../domain/time/timestamp-input';
import { formationArrivalMessages } from '../../i18n/formation-arrival-messages';
import { goBack, useAppForm, useDeployment, useMessages, type AppForm } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { useChangeToast } from '../units/use-change-toast';

interface ArrivalForm {
  form: AppForm<ArrivalFormValues>;
  values: ArrivalFormValues;
  rows: ArrivalRow[];
}

/** Preselects all `candidates` unless `formationKey` is empty: units without a formation arrive separately. */
export function useArrivalForm(formationKey: string, candidates: readonly ArrivalCandidate[]): ArrivalForm {
  const executeCommand = useCommandExecutor();
  const messages = useMessages(formationArrivalMessages);
  const showChangeToast = useChangeToast();
  const deploymentId = useDeployment().deployment.id;
  const form = useAppForm<ArrivalFormValues>({
    defaultValues: {
      selectedIds: formationKey ? candidates.map(({ unit }) => unit.id) : [],
      overrides: {},
      confirmedIds: [],
      occurred_at: null,
    },
    draftKey: { deploymentId, key: `formation-arrival:${formationKey}` },
    async onSubmit(values) {
      const rows = listArrivalRows(candidates, values).filter(({ isSelected }) => isSelected);
      const { seqs } = await executeCommand('checkInAnnouncedUnits', {
        announced_unit_ids: rows.map(({ unit }) => unit.id),
        overrides: extendOverrides({}, rows, ({ org, strength }) => ({ org, strength })),
        occurred_at: resolveTimestampInput(values.occurred_at),
      });
      showChangeToast(messages.checkedIn(seqs.length), { seqs });
    },
    onSuccess: goBack,
  });
  const values = useWatch({ control: form.control }) as ArrivalFormValues;
  return { form, values, rows: listArrivalRows(candidates, values) };
}
