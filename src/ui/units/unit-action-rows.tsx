import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import Split from 'lucide-react-native/icons/split';
import type { ReactNode } from 'react';
import type { Unit } from '../../domain/entities/unit';
import { getStrengthTotal } from '../../domain/units/strength';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { useDeployment, useMessages, useRouteState } from '../application';
import { ListRow } from '../components';
import { VoidDialog } from './void-dialog';

/** The rare actions on a unit. */
export function UnitActionRows({ unit }: { unit: Unit }): ReactNode {
  const messages = useMessages(unitDetailMessages);
  const actionMessages = useMessages(unitActionMessages);
  const { isReadOnly } = useDeployment();
  const [isVoidDialogOpen, setIsVoidDialogOpen] = useRouteState(`void:${unit.id}`, false);
  const canSplit = !isReadOnly && unit.status !== 'checked_out' && getStrengthTotal(unit) > 1;
  return (
    <>
      {canSplit && (
        <ListRow
          icon={Split}
          title={messages.split}
          subtitle={messages.splitHint}
          onPress={() => router.navigate(`/unit/${unit.id}/split`)}
        />
      )}
      <ListRow
        icon={FileText}
        title={messages.proofOfAttendance}
        subtitle={messages.proofOfAttendanceHint}
        onPress={() => router.navigate(`/exports?unitId=${unit.id}`)}
      />
      {!isReadOnly && (
        <ListRow
          icon={Ban}
          title={actionMessages.void}
          subtitle={actionMessages.voidHint}
          onPress={() => setIsVoidDialogOpen(true)}
        />
      )}
      {isVoidDialogOpen && <VoidDialog unit={unit} onClose={() => setIsVoidDialogOpen(false)} />}
    </>
  );
}
