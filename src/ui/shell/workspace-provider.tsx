import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import type { DatabaseReader } from '../../core/database/schema';
import { getDeploymentSelection, type DeploymentSelection } from '../../core/deployments/get-selection';
import { getActiveWriter } from '../../core/profiles/profile-queries';
import { getSettings } from '../../core/settings/settings';
import { applyRegion, getRegion } from '../../domain/language';
import type { WriterProfile } from '../../domain/profiles/writer-profile';
import type { Settings } from '../../domain/settings/settings';
import { commonMessages } from '../../i18n/common-messages';
import { useCoreQuery, useLockState, useMessages } from '../application';
import { OpenDatabaseContext } from '../application/application-context';
import { LanguageContext, useLanguage } from '../application/use-language';
import { ActiveWriterContext, DeploymentContext, SettingsContext } from '../application/workspace-contexts';
import { ErrorBanner, Screen } from '../components';

interface Workspace {
  selection: DeploymentSelection | null;
  settings: Settings;
  writer: WriterProfile | null;
}

type WorkspaceAccess = 'none' | 'kiosk' | 'unlocked';

const WORKSPACE_TABLES = [
  'deployments',
  'deployment_states',
  'device_values',
  'settings',
  'writer_profiles',
] as const;

const WorkspaceAccessContext = createContext<WorkspaceAccess>('none');

async function loadWorkspace(reader: DatabaseReader): Promise<Workspace> {
  return {
    selection: await getDeploymentSelection(reader),
    settings: await getSettings(reader),
    writer: await getActiveWriter(reader),
  };
}

function WorkspaceLoader({ onChange }: { onChange: (workspace?: Workspace) => void }): ReactNode {
  const messages = useMessages(commonMessages);
  const { data, error, refetch } = useCoreQuery(['workspace'], WORKSPACE_TABLES, loadWorkspace);
  useLayoutEffect(() => {
    onChange(data);
    return () => onChange(undefined);
  }, [data, onChange]);
  if (data || !error) return null;
  return (
    <Screen title={messages.appName} onBack={null}>
      <ErrorBanner error={error} onRetry={refetch} />
    </Screen>
  );
}

/**
 * Provides the open database and the values loaded from it. `children` stay mounted across a lock, because the
 * router discards the history of a navigator that unmounts.
 */
export function WorkspaceProvider({ children }: { children: ReactNode }): ReactNode {
  const lockState = useLockState();
  const [loadedWorkspace, setLoadedWorkspace] = useState<Workspace>();
  const context = 'context' in lockState ? lockState.context : null;
  const workspace = context && loadedWorkspace;
  const deviceLanguage = useLanguage();
  const language = applyRegion(deviceLanguage, workspace?.settings.region ?? getRegion(deviceLanguage));
  const openAccess = lockState.status === 'unlocked' ? 'unlocked' : 'kiosk';
  return (
    <OpenDatabaseContext value={context}>
      {context && <WorkspaceLoader key={context.fileName} onChange={setLoadedWorkspace} />}
      <WorkspaceAccessContext value={workspace ? openAccess : 'none'}>
        <SettingsContext value={workspace?.settings ?? null}>
          <ActiveWriterContext value={workspace?.writer ?? null}>
            <DeploymentContext value={workspace?.selection ?? null}>
              <LanguageContext value={language}>{children}</LanguageContext>
            </DeploymentContext>
          </ActiveWriterContext>
        </SettingsContext>
      </WorkspaceAccessContext>
    </OpenDatabaseContext>
  );
}

/** `none` while the app is locked or the workspace is loading. */
export function useWorkspaceAccess(): WorkspaceAccess {
  return use(WorkspaceAccessContext);
}
