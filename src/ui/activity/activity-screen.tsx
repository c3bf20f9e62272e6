import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { listActivityRecords } from '../../core/activity/activity-records';
import type { DeploymentOverview } from '../../core/deployments/get-selection';
import { verifyAllChains } from '../../core/hash-chain/verify-chain';
import { activityMessages } from '../../i18n/activity-messages';
import { useCoreContext, useCoreQuery, useLongOperation, useMessages, useToast } from '../application';
import {
  Banner,
  Button,
  EmptyState,
  ProgressDialog,
  QueryView,
  Screen,
  SectionHeader,
  VirtualList,
} from '../components';
import { useDeploymentOverviews } from '../deployments/use-deployment-overviews';
import { ActivityRow } from './activity-row';
import { IntegrityRow } from './integrity-row';

function VerifyButton(): ReactNode {
  const messages = useMessages(activityMessages);
  const context = useCoreContext();
  const showToast = useToast();
  const verifyOperation = useLongOperation(async (progress) => {
    const results = await verifyAllChains(context, progress);
    const brokenCount = [...results.values()].filter(({ chainBreak }) => chainBreak).length;
    showToast(
      brokenCount > 0
        ? { message: messages.someBroken(brokenCount), tone: 'alarm' }
        : { message: messages.allIntact },
    );
  });
  return (
    <>
      <Button variant="primary" icon={ShieldCheck} label={messages.verifyNow} onPress={verifyOperation.run} />
      <ProgressDialog operation={verifyOperation} title={messages.verifying} />
    </>
  );
}

function ActivityList({ overviews }: { overviews: DeploymentOverview[] }): ReactNode {
  const messages = useMessages(activityMessages);
  const records = useCoreQuery(['activity-records'], ['activity_records'], (reader) =>
    listActivityRecords(reader),
  );
  const deploymentNames = new Map(overviews.map(({ deployment }) => [deployment.id, deployment.name]));
  const header = (
    <>
      {overviews.length > 0 && <SectionHeader title={messages.integrity} />}
      {overviews.map((overview) => (
        <IntegrityRow key={overview.deployment.id} {...overview} />
      ))}
      {overviews.some(({ chainBreak }) => chainBreak) && (
        <Banner
          message={messages.breakAdvice}
          action={{ label: messages.restore, onPress: () => router.navigate('/restore') }}
        />
      )}
      <SectionHeader title={messages.records} />
    </>
  );
  return (
    <VirtualList
      query={records}
      header={header}
      getKey={({ id }) => id}
      renderItem={(record) => <ActivityRow record={record} deploymentNames={deploymentNames} />}
      empty={<EmptyState title={messages.noRecords} message={messages.noRecordsHint} />}
    />
  );
}

export function ActivityScreen(): ReactNode {
  const messages = useMessages(activityMessages);
  return (
    <Screen title={messages.title} isScrollable={false} footer={<VerifyButton />}>
      <QueryView query={useDeploymentOverviews()}>
        {(overviews) => <ActivityList overviews={overviews} />}
      </QueryView>
    </Screen>
  );
}
