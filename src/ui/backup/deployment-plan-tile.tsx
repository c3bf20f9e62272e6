import Check from 'lucide-react-native/icons/check';
import GitFork from 'lucide-react-native/icons/git-fork';
import type { ReactNode } from 'react';
import { changesDeployment, type DeploymentPlan } from '../../domain/backup/restore-plan';
import { chainBreakCauseMessages } from '../../i18n/chain-messages';
import { restoreMessages } from '../../i18n/restore-messages';
import { useMessages } from '../application';
import { Badge, Banner, Column, Row, Text, Tile } from '../components';

interface DeploymentPlanTileProps {
  plan: DeploymentPlan;
  isRestored: boolean;
  /** Shown at the end of the tile. */
  children?: ReactNode;
}

function OutcomeBadge({ plan, isRestored }: Pick<DeploymentPlanTileProps, 'plan' | 'isRestored'>): ReactNode {
  const { outcomes, results } = useMessages(restoreMessages);
  const label = outcomes[plan.outcome];
  if (plan.outcome === 'diverged') return <Badge label={label} icon={GitFork} tone="warning" />;
  if (!changesDeployment(plan)) return <Badge label={label} />;
  return isRestored ? (
    <Badge label={results[plan.outcome]} icon={Check} tone="selected" />
  ) : (
    <Badge label={label} tone="selected" />
  );
}

export function DeploymentPlanTile({ plan, isRestored, children }: DeploymentPlanTileProps): ReactNode {
  const messages = useMessages(restoreMessages);
  const causes = useMessages(chainBreakCauseMessages);
  const { outcome, fileBreak, deviceBreak, firstDifferingSeq } = plan;
  return (
    <Tile testID={`restore-plan-${outcome}`}>
      <Row justify="space-between" isWrapping>
        <Text variant="heading">{plan.name ?? messages.unnamed}</Text>
        <OutcomeBadge plan={plan} isRestored={isRestored} />
      </Row>
      {!(isRestored && changesDeployment(plan)) && (
        <Column gap="xs">
          {firstDifferingSeq !== null && (
            <Text variant="strong">{messages.firstDifference(firstDifferingSeq)}</Text>
          )}
          <Text>{messages.effects[outcome]}</Text>
          <Text variant="detail" color="secondaryText">
            {messages.entryCounts(plan.fileHead.seq, plan.deviceHead.seq)}
          </Text>
        </Column>
      )}
      {fileBreak && outcome !== 'repaired' && (
        <Banner tone="warning" title={messages.fileBreak(fileBreak.seq)} message={causes[fileBreak.cause]} />
      )}
      {deviceBreak && outcome !== 'repaired' && outcome !== 'added' && (
        <Banner tone="warning" title={messages.deviceBreak(deviceBreak.seq)} />
      )}
      {children}
    </Tile>
  );
}
