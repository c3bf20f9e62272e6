import { useLocalSearchParams } from 'expo-router';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { getWrittenOrder } from '../../core/tasks/get-written-order';
import { formatWrittenOrder } from '../../i18n/format-written-order';
import { writtenOrderMessages } from '../../i18n/written-order-messages';
import { createWrittenOrderJob } from '../../reports/orders/written-order-pdf';
import { useCoreQuery, useDeployment, useLanguage } from '../application';
import { Button, QueryView, Screen, ShareTextButton, Text, Tile } from '../components';
import { useStartExport } from './use-start-export';

/** A screen rather than a dialog, because iOS does not dismiss a dialog that presents the share sheet. */
export function WrittenOrderScreen(): ReactNode {
  const { id: taskId } = useLocalSearchParams<{ id: string }>();
  const language = useLanguage();
  const messages = writtenOrderMessages[language];
  const deploymentId = useDeployment().deployment.id;
  const startExport = useStartExport();
  const query = useCoreQuery(
    ['written-order', deploymentId, taskId, language],
    ['tasks', 'units', 'deployments'],
    async (reader) => formatWrittenOrder(await getWrittenOrder(reader, deploymentId, taskId), language),
  );
  const footer = query.data !== undefined && (
    <>
      <ShareTextButton text={query.data} />
      <Button
        variant="primary"
        icon={Printer}
        label={messages.sharePdf}
        onPress={() => startExport(createWrittenOrderJob(deploymentId, taskId, language))}
      />
    </>
  );
  return (
    <Screen title={messages.title} footer={footer}>
      <QueryView query={query}>
        {(text) => (
          <Tile>
            <Text selectable>{text}</Text>
          </Tile>
        )}
      </QueryView>
    </Screen>
  );
}
