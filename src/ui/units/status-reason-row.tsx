import type { ReactNode } from 'react';
import type { Unit } from '../../domain/entities/unit';
import type { UnitHistory } from '../../domain/units/unit-history';
import { commonMessages } from '../../i18n/common-messages';
import { statusMessages } from '../../i18n/status-messages';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { useLanguage, useRouteState } from '../application';
import { useCommandExecutor } from '../commands/use-command-executor';
import { ListRow, STATUS_ICONS, ValueDialog } from '../components';
import { useChangeToast } from './use-change-toast';

/** Adds, changes or removes the reason of a unit that is not operational. */
export function StatusReasonRow({ unit, history }: { unit: Unit; history: UnitHistory }): ReactNode {
  const language = useLanguage();
  const messages = unitActionMessages[language];
  const executeCommand = useCommandExecutor();
  const showChangeToast = useChangeToast();
  const [isDialogOpen, setIsDialogOpen] = useRouteState(`status-reason:${unit.id}`, false);

  async function saveReason(status_reason: string): Promise<void> {
    const status = 'not_operational';
    const fact = history.facts.findLast(({ value }) => value.status_reason);
    const receipt = await (fact && unit.status_reason && !status_reason.trim()
      ? executeCommand('correctFacts', {
          facts: [{ unit_id: unit.id, seq: fact.seq, attribute: fact.attribute }],
          status,
        })
      : executeCommand('changeUnitStatus', { unit_ids: [unit.id], status, status_reason }));
    showChangeToast(commonMessages[language].saved, receipt);
  }

  return (
    <>
      <ListRow
        icon={STATUS_ICONS.not_operational}
        title={unit.status_reason ? messages.changeReason : messages.addReason}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ValueDialog
          title={statusMessages[language].not_operational}
          label={messages.reason}
          initialValue={unit.status_reason ?? ''}
          onSave={saveReason}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
