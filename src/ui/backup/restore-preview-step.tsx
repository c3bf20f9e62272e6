import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { RestorePreview } from '../../core/backup/preview-restore';
import type { RestoreState } from '../../core/backup/restore-controller';
import { selectRestoredDeployment } from '../../core/backup/select-restored-deployment';
import { changesDeployment, type DeploymentPlan } from '../../domain/backup/restore-plan';
import { formatDateTime } from '../../domain/time/format-time';
import { commonMessages } from '../../i18n/common-messages';
import { mergeMessages } from '../../i18n/merge-messages';
import { restoreMessages } from '../../i18n/restore-messages';
import { shellMessages } from '../../i18n/shell-messages';
import {
  openDashboard,
  useActiveWriter,
  useApplication,
  useCommand,
  useCoreContext,
  useLanguage,
} from '../application';
import { Banner, Button, Screen, Text, Tile } from '../components';
import { MergeResultTile } from '../merge/merge-result-tile';
import { DeploymentPlanTile } from './deployment-plan-tile';
import { RestoreError } from './restore-error';

interface RestorePreviewStepProps {
  preview: RestorePreview;
  state: RestoreState;
}

/** Renders `plans` before the restore, and their results once `isRestored` is true. */
export function RestorePreviewStep({
  preview: { manifest, plans },
  state: { isRestored, mergeResults, error },
}: RestorePreviewStepProps): ReactNode {
  const { restore } = useApplication();
  const context = useCoreContext();
  const writer = useActiveWriter();
  const language = useLanguage();
  const messages = restoreMessages[language];
  const nextDivergedPlan = plans.find(
    ({ outcome, deploymentId }) => outcome === 'diverged' && !mergeResults[deploymentId],
  );
  const finishCommand = useCommand(async () => {
    await selectRestoredDeployment(context, plans);
    restore.discardFile();
    openDashboard();
    // A backup does not store the active writer.
    if (!writer) router.navigate('/profiles');
  });
  const applyRestore = (): void => void restore.applyRestore(context);

  function renderReviewButton({ deploymentId }: DeploymentPlan, variant?: 'primary'): ReactNode {
    return (
      <Button
        variant={variant}
        label={mergeMessages[language].review}
        onPress={() => void restore.reviewMerge(context, deploymentId)}
      />
    );
  }

  function renderPlan(plan: DeploymentPlan): ReactNode {
    const { deploymentId, name, outcome } = plan;
    const result = mergeResults[deploymentId];
    if (result) return <MergeResultTile key={deploymentId} name={name ?? messages.unnamed} result={result} />;
    return (
      <DeploymentPlanTile key={deploymentId} plan={plan} isRestored={isRestored}>
        {outcome === 'diverged' && (isRestored || plan !== nextDivergedPlan) && renderReviewButton(plan)}
      </DeploymentPlanTile>
    );
  }

  const footer = isRestored ? (
    <>
      {Object.keys(mergeResults).length === 0 && (
        <Banner
          icon={Check}
          title={plans.some(changesDeployment) ? messages.applied[manifest.kind] : messages.nothingChanged}
        />
      )}
      <Button
        variant="primary"
        label={writer ? commonMessages[language].done : shellMessages[language].chooseWriter}
        onPress={finishCommand.run}
      />
    </>
  ) : (
    <>
      <RestoreError error={error} />
      {nextDivergedPlan ? (
        renderReviewButton(nextDivergedPlan, 'primary')
      ) : (
        <Button variant="primary" label={messages.apply[manifest.kind]} onPress={applyRestore} />
      )}
    </>
  );
  return (
    <Screen title={shellMessages[language].links.restore} footer={footer}>
      <Tile caption={messages.fileHeadings[manifest.kind]} isCompact>
        <Text variant="title">{formatDateTime(manifest.created_at, language)}</Text>
      </Tile>
      {plans.map(renderPlan)}
      {!isRestored && <Banner message={messages.deviceDataHint} />}
      {!isRestored && nextDivergedPlan && plans.some(changesDeployment) && (
        <Button label={messages.restoreWithoutMerge} onPress={applyRestore} />
      )}
    </Screen>
  );
}
