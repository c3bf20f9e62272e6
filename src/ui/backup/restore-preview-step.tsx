import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { RestorePreview } from '../../core/backup/preview-restore';
import type { RestoreState } from '../../core/backup/restore-controller';
import { changesDeployment } from '../../domain/backup/restore-plan';
import { formatDateTime } from '../../domain/time/format-time';
import { commonMessages } from '../../i18n/common-messages';
import { restoreMessages } from '../../i18n/restore-messages';
import { shellMessages } from '../../i18n/shell-messages';
import {
  openDashboard,
  useActiveWriter,
  useApplication,
  useCoreContext,
  useLanguage,
  useRouteState,
} from '../application';
import { Banner, Button, Screen, Text, Tile } from '../components';
import { DeploymentPlanTile } from './deployment-plan-tile';
import { MergeStep } from './merge-step';
import { RestoreError } from './restore-error';

interface RestorePreviewStepProps {
  preview: RestorePreview;
  state: RestoreState;
}

/** Shows what the restore will do, and afterwards what it did. */
export function RestorePreviewStep({
  preview: { manifest, plans },
  state: { isRestored, error },
}: RestorePreviewStepProps): ReactNode {
  const { restore } = useApplication();
  const context = useCoreContext();
  const writer = useActiveWriter();
  const language = useLanguage();
  const messages = restoreMessages[language];
  const [reviewedId, setReviewedId] = useRouteState<string | null>('reviewed-deployment', null);
  const divergence = plans.find(({ deploymentId }) => deploymentId === reviewedId)?.divergence;

  function finishRestore(): void {
    restore.discardFile();
    openDashboard();
    // The file does not say who is on duty now.
    if (!writer) router.navigate('/profiles');
  }

  if (reviewedId !== null && divergence)
    return (
      <MergeStep
        deploymentId={reviewedId}
        extraEntries={divergence.extraEntries}
        error={error}
        onBack={() => setReviewedId(null)}
      />
    );

  const footer = isRestored ? (
    <>
      <Banner
        icon={Check}
        title={plans.some(changesDeployment) ? messages.applied[manifest.kind] : messages.nothingChanged}
      />
      <Button
        variant="primary"
        label={writer ? commonMessages[language].done : shellMessages[language].chooseWriter}
        onPress={finishRestore}
      />
    </>
  ) : (
    <>
      <RestoreError error={error} />
      <Button
        variant="primary"
        label={messages.apply[manifest.kind]}
        onPress={() => void restore.applyRestore(context)}
      />
    </>
  );
  return (
    <Screen title={shellMessages[language].links.restore} footer={footer}>
      <Tile caption={messages.fileHeadings[manifest.kind]} isCompact>
        <Text variant="title">{formatDateTime(manifest.created_at, language)}</Text>
      </Tile>
      {plans.map((plan) => (
        <DeploymentPlanTile
          key={plan.deploymentId}
          plan={plan}
          isRestored={isRestored}
          onReviewExtraEntries={() => setReviewedId(plan.deploymentId)}
        />
      ))}
      {!isRestored && <Banner message={messages.deviceDataHint} />}
    </Screen>
  );
}
