import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { writtenOrderMessages } from '../../i18n/written-order-messages';
import { useMessages } from '../application';
import { ListRow } from '../components';

export function WrittenOrderRow({ taskId }: { taskId: string }): ReactNode {
  const { title } = useMessages(writtenOrderMessages);
  return <ListRow icon={FileText} title={title} onPress={() => router.navigate(`/task/${taskId}/order`)} />;
}
