import SearchX from 'lucide-react-native/icons/search-x';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { useDeployment, useMessages } from '../application';
import { Button, EmptyState } from '../components';

export function UnitListEmptyState({
  isFiltered,
  onReset,
}: {
  isFiltered: boolean;
  onReset: () => void;
}): ReactNode {
  const messages = useMessages(unitListMessages);
  const { isReadOnly } = useDeployment();
  if (!isFiltered)
    return (
      <EmptyState
        icon={Truck}
        title={messages.emptyTitle}
        message={isReadOnly ? undefined : messages.emptyMessage}
      />
    );
  return (
    <EmptyState
      icon={SearchX}
      title={messages.noMatchTitle}
      action={<Button label={messages.resetFilter} onPress={onReset} />}
    />
  );
}
