import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { TaskDetail } from '../../core/tasks/task-units';
import { formatTime } from '../../domain/time/format-time';
import { taskMessages } from '../../i18n/task-messages';
import { useMessages } from '../application';
import { IncrementalList, ListRow, OrganizationBadge, SectionHeader } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { PeriodDuration } from '../units/timeline-row';

export function PastAssignments({ detail: { task, pastAssignments } }: { detail: TaskDetail }): ReactNode {
  const messages = useMessages(taskMessages);
  if (pastAssignments.length === 0) return null;
  return (
    <>
      <SectionHeader title={task.state === 'open' ? messages.formerUnits : messages.pastAssignments} />
      <IncrementalList
        items={pastAssignments}
        renderItem={({ unit, period }) => (
          <ListRow
            key={unit.id + period.start}
            testID="past-assignment"
            title={getUnitTitle(unit)}
            subtitle={`${formatTime(period.start)} – ${formatTime(period.end ?? '')}`}
            leading={<OrganizationBadge abbreviation={unit.org_abbreviation} color={unit.org_color} />}
            trailing={<PeriodDuration period={period} />}
            onPress={() => router.navigate(`/unit/${unit.id}`)}
          />
        )}
      />
    </>
  );
}
