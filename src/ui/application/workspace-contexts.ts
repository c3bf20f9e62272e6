import { createContext, use } from 'react';
import type { DeploymentSelection } from '../../core/deployments/get-selection';
import type { WriterProfile } from '../../domain/profiles/writer-profile';
import type { Settings } from '../../domain/settings/settings';
import { useRequiredContext } from './application-context';

// The values that most screens need. They are loaded before any screen renders, so they have no loading state.

export const DeploymentContext = createContext<DeploymentSelection | null>(null);
export const SettingsContext = createContext<Settings | null>(null);
export const ActiveWriterContext = createContext<WriterProfile | null>(null);

/** For routes that the shell renders only with a selected deployment. */
export function useDeployment(): DeploymentSelection {
  return useRequiredContext(DeploymentContext, 'DeploymentContext');
}

export function useOptionalDeployment(): DeploymentSelection | null {
  return use(DeploymentContext);
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useActiveWriter(): WriterProfile | null {
  return use(ActiveWriterContext);
}
