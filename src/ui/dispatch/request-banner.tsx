import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import type { Task } from '../../domain/entities/task';
import { dispatchMessages } from '../../i18n/dispatch-messages';
import { formatTaskLabel } from '../../i18n/format-task-label';
import { useLanguage } from '../application';
import { Banner } from '../components';
import { usePendingTasks } from './use-pending-tasks';

interface RequestBannerProps {
  isMatch: (task: Task) => boolean;
  title: string;
  /** Preselected on the assignment screen. */
  unitIds: readonly string[];
  onOpen: (href: string) => void;
}

/** Links to the most urgent request that `isMatch` accepts. Renders nothing if there is none. */
export function RequestBanner({ isMatch, title, unitIds, onOpen }: RequestBannerProps): ReactNode {
  const language = useLanguage();
  const messages = dispatchMessages[language];
  const request = usePendingTasks()?.find(({ task, missingCount }) => missingCount > 0 && isMatch(task));
  return (
    request && (
      <Banner
        tone="warning"
        icon={ClipboardList}
        title={title}
        message={formatTaskLabel(request.task, language)}
        action={{
          label: messages.assign,
          onPress: () => onOpen(`/task/${request.task.id}/assign?unitIds=${unitIds.join()}`),
        }}
      />
    )
  );
}
