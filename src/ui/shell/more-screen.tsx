import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { DeploymentSelection } from '../../core/deployments/get-selection';
import { shellMessages } from '../../i18n/shell-messages';
import { useApplication, useCommand, useMessages, useOptionalDeployment } from '../application';
import { Button, Pane, SectionHeader, Tile, TileColumns } from '../components';
import { ThemeSelector } from '../settings/theme-selector';
import { LinkRow, type LinkedRoute } from './link-row';

type DeploymentLinks = Record<'operation' | 'entrance' | 'records', LinkedRoute[]>;

function listDeploymentLinks(selection: DeploymentSelection | null): DeploymentLinks {
  if (!selection) return { operation: ['profiles'], entrance: [], records: [] };
  if (selection.isReadOnly) {
    const isArchived = selection.deployment.status === 'archived';
    return {
      operation: ['profiles', 'meals'],
      entrance: ['announced'],
      records: isArchived ? ['exports', 'archive', 'anonymise', 'successor'] : ['exports', 'transfer'],
    };
  }
  return {
    operation: ['situation-report', 'profiles', 'handover', 'meals', 'weather', 'share', 'deployment/edit'],
    entrance: ['scan', 'announced', 'import', 'checkout'],
    records: ['exports', 'transfer', 'archive'],
  };
}

function LinkSection({ title, routes }: { title: string; routes: LinkedRoute[] }): ReactNode {
  return (
    <>
      {routes.length > 0 && <SectionHeader title={title} />}
      {routes.map((route) => (
        <LinkRow key={route} route={route} />
      ))}
    </>
  );
}

export function MoreScreen(): ReactNode {
  const { sections, lockNow } = useMessages(shellMessages);
  const selection = useOptionalDeployment();
  const lockCommand = useCommand(useApplication().lock.lock);
  const links = listDeploymentLinks(selection);
  return (
    <Pane>
      <TileColumns
        first={
          <>
            <Tile>
              <ThemeSelector />
              <Button icon={Lock} label={lockNow} onPress={lockCommand.run} />
            </Tile>
            <LinkRow route="deployments" subtitle={selection?.deployment.name} />
            <LinkSection title={sections.operation} routes={links.operation} />
          </>
        }
        second={
          <>
            <LinkSection title={sections.entrance} routes={links.entrance} />
            <LinkSection title={sections.records} routes={[...links.records, 'personal-data', 'activity']} />
            <LinkSection
              title={sections.device}
              routes={['backup', 'restore', 'organizations', 'settings']}
            />
          </>
        }
      />
    </Pane>
  );
}
