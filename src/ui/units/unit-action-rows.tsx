import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import Merge from 'lucide-react-native/icons/merge';
import Split from 'lucide-react-native/icons/split';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import type { UnitDetail } from '../../core/units/get-unit-detail';
import { getStrengthTotal } from '../../domain/units/strength';
import { formatUnitGroup } from '../../i18n/format-unit-group';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { unitDetailMessages } from '../../i18n/unit-detail-messages';
import { useDeployment, useLanguage, useRouteState } from '../application';
import { ListRow } from '../components';
import { JoinDialog } from './join-dialog';
import { VoidDialog } from './void-dialog';

/** The rare actions on a unit. */
export function UnitActionRows({ detail: { unit, joinableUnits } }: { detail: UnitDetail }): ReactNode {
  const language = useLanguage();
  const messages = unitDetailMessages[language];
  const actionMessages = unitActionMessages[language];
  const { isReadOnly } = useDeployment();
  const [isVoidDialogOpen, setIsVoidDialogOpen] = useRouteState(`void:${unit.id}`, false);
  const [isJoinDialogOpen, setIsJoinDialogOpen] = useRouteState(`join:${unit.id}`, false);
  const isEditable = !isReadOnly && unit.status !== 'checked_out';
  return (
    <>
      {isEditable && (
        <ListRow
          icon={Users}
          title={messages.crewChange}
          subtitle={messages.crewChangeHint}
          onPress={() => router.navigate(`/unit/${unit.id}/crew`)}
        />
      )}
      {isEditable && getStrengthTotal(unit) > 1 && (
        <ListRow
          icon={Split}
          title={messages.split}
          subtitle={messages.splitHint}
          onPress={() => router.navigate(`/unit/${unit.id}/split`)}
        />
      )}
      {isEditable && joinableUnits.length > 0 && (
        <ListRow
          icon={Merge}
          title={messages.join}
          subtitle={formatUnitGroup(joinableUnits, language)}
          onPress={() => setIsJoinDialogOpen(true)}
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
      {isJoinDialogOpen && (
        <JoinDialog unit={unit} joinableUnits={joinableUnits} onClose={() => setIsJoinDialogOpen(false)} />
      )}
      {isVoidDialogOpen && <VoidDialog unit={unit} onClose={() => setIsVoidDialogOpen(false)} />}
    </>
  );
}
