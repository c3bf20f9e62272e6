import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { DeploymentSelection } from '../../core/deployments/get-selection';
import { joinTextParts } from '../../domain/join-text-parts';
import { formatLocation } from '../../domain/location/location-values';
import { shellMessages } from '../../i18n/shell-messages';
import { useApplication, useCommand, useMessages, useOptionalDeployment } from '../application';
import { Pane, SectionHeader, Tile, TileColumns, TileRow } from '../components';
import { ThemeSelector } from '../settings/theme-selector';
import { LinkRow, LinkTile, type LinkedRoute } from './link-row';
import { MenuTile } from './menu-tile';

/** The links that depend on the deployment, by when they are needed. */
type DeploymentLinks = Record<'daily' | 'setup' | 'deviceChange' | 'afterwards', LinkedRoute[]>;

function listDeploymentLinks(selection: DeploymentSelection | null): DeploymentLinks {
  if (!selection) return { daily: ['profiles', 'backup'], setup: [], deviceChange: [], afterwards: [] };
  if (selection.isReadOnly) {
    const isArchived = selection.deployment.status === 'archived';
    return {
      daily: ['exports', 'profiles', 'announced', 'meals', 'backup'],
      setup: [],
      deviceChange: isArchived ? [] : ['transfer'],
      afterwards: isArchived ? ['archive', 'anonymise', 'successor'] : [],
    };
  }
  return {
    daily: [
      'situation-report',
      'meals',
      'profiles',
      'handover',
      'announced',
      'checkout',
      'scan',
      'share',
      'weather',
      'exports',
      'backup',
    ],
    setup: ['deployment/edit', 'import'],
    deviceChange: ['transfer'],
    afterwards: ['archive'],
  };
}

function LinkSection({ title, routes }: { title: string; routes: LinkedRoute[] }): ReactNode {
  return (
    <>
      <SectionHeader title={title} />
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
  const deployment = selection?.deployment;
  return (
    <Pane>
      <TileColumns
        first={
          <>
            <TileRow>
              {links.daily.map((route) => (
                <LinkTile key={route} route={route} />
              ))}
              <MenuTile icon={Lock} label={lockNow} onPress={lockCommand.run} />
            </TileRow>
            <Tile>
              <ThemeSelector />
            </Tile>
            <LinkRow
              route="deployments"
              subtitle={
                deployment &&
                joinTextParts([deployment.name, deployment.incident_number, formatLocation(deployment)])
              }
            />
          </>
        }
        second={
          <>
            <LinkSection title={sections.setup} routes={[...links.setup, 'organizations', 'settings']} />
            <LinkSection title={sections.deviceChange} routes={[...links.deviceChange, 'restore']} />
            <LinkSection
              title={sections.afterwards}
              routes={[...links.afterwards, 'personal-data', 'activity']}
            />
          </>
        }
      />
    </Pane>
  );
}
