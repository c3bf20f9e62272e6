import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Timer from 'lucide-react-native/icons/timer';
import UserPen from 'lucide-react-native/icons/user-pen';
import type { ReactNode } from 'react';
import { getOpenTasks } from '../../core/handover/get-open-tasks';
import { getChainHead } from '../../core/hash-chain/stored-entries';
import { entryMessages } from '../../i18n/entry-messages';
import { formatNameAndRole } from '../../i18n/format-entry';
import { handoverMessages } from '../../i18n/handover-messages';
import { situationReportMessages } from '../../i18n/situation-report-messages';
import { taskLogMessages } from '../../i18n/task-log-messages';
import {
  openDashboard,
  openTab,
  useActiveWriter,
  useCoreQuery,
  useDeployment,
  useMessages,
} from '../application';
import { BackupOffer } from '../backup/backup-offer';
import { Banner, Button, QueryView, Screen, Text, Tile } from '../components';
import { LeavingUnitsRow } from '../dashboard/leaving-units-row';
import { OverdueUnitsTile } from '../dashboard/overdue-units-tile';
import { StateRow, UnavailableRows } from '../dashboard/state-rows';
import { StrengthTile } from '../dashboard/strength-tile';
import { useDashboard } from '../dashboard/use-dashboard';
import { ReportDueText } from '../situation-reports/report-countdown';
import { BriefingList } from './briefing-list';
import { HandoverNoteTile, OpenItemTiles } from './open-item-tiles';
import { PendingTaskTiles } from './pending-task-tiles';

function OpenTasksTile(): ReactNode {
  const { id } = useDeployment().deployment;
  const messages = useMessages(handoverMessages);
  const { priorities } = useMessages(taskLogMessages);
  return (
    <QueryView query={useCoreQuery(['open-tasks', id], ['tasks'], (reader) => getOpenTasks(reader, id))}>
      {({ openTaskCount, urgentTasks }) => (
        <BriefingList
          icon={ClipboardList}
          caption={messages.openTasks(openTaskCount)}
          totalCount={openTaskCount}
          items={urgentTasks.map(({ id, title, destination, priority }) => ({
            id,
            title,
            detail: destination,
            tag: priorities[priority],
            isUrgent: priority === 'high',
          }))}
          testID="open-tasks"
          onPress={() => openTab('/tasks?list=open')}
        />
      )}
    </QueryView>
  );
}

function ChainHeadTile(): ReactNode {
  const { id } = useDeployment().deployment;
  const messages = useMessages(handoverMessages);
  const { chainHead } = useMessages(entryMessages);
  return (
    <QueryView
      query={useCoreQuery(['chain-head', id], ['log_entries'], (reader) => getChainHead(reader, id))}
    >
      {({ seq, hash }) => (
        <Tile caption={messages.logState} isCompact>
          <Text variant="label" selectable>
            {chainHead(seq, hash)}
          </Text>
          <Text variant="detail" color="secondaryText">
            {messages.logStateHint}
          </Text>
        </Tile>
      )}
    </QueryView>
  );
}

export function HandoverScreen(): ReactNode {
  const messages = useMessages(handoverMessages);
  const reportTitle = useMessages(situationReportMessages).title;
  const writer = useActiveWriter();
  return (
    <Screen
      title={messages.title}
      footer={<Button variant="primary" label={messages.openDashboard} onPress={openDashboard} />}
    >
      {writer && (
        <Tile icon={UserPen} caption={messages.onDuty} isCompact>
          <Text variant="heading">{formatNameAndRole(writer)}</Text>
        </Tile>
      )}
      <HandoverNoteTile />
      <QueryView query={useDashboard()}>
        {({ summary, destinations, requests, reservations, dueReliefs, leavingUnitCount }) => (
          <>
            <OverdueUnitsTile {...dueReliefs} />
            {dueReliefs.unitCount === 0 && <Banner icon={CircleCheck} message={messages.noOverdueUnits} />}
            <Tile
              icon={Timer}
              caption={reportTitle}
              isCompact
              onPress={() => router.navigate('/situation-report')}
            >
              <ReportDueText />
            </Tile>
            <StrengthTile total={summary.total} />
            <PendingTaskTiles requests={requests} reservations={reservations} />
            <OpenTasksTile />
            <OpenItemTiles />
            <LeavingUnitsRow unitCount={leavingUnitCount} />
            <StateRow state="available" summary={summary} />
            <UnavailableRows summary={summary} destinations={destinations} />
            <BackupOffer />
            <ChainHeadTile />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
