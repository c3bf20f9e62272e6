import type { ReactNode } from 'react';
import type { Unit } from '../../domain/entities/unit';
import { unitActionMessages } from '../../i18n/unit-action-messages';
import { useMessages } from '../application';
import { Banner } from '../components';

export function TaskReleaseWarning({ units }: { units: readonly Unit[] }): ReactNode {
  const messages = useMessages(unitActionMessages);
  const assignedCount = units.filter(({ task_id }) => task_id !== null).length;
  return assignedCount > 0 && <Banner tone="warning" message={messages.taskReleaseWarning(assignedCount)} />;
}
