/** @jsxImportSource preact */
import { UserRound } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { joinTextParts } from '../../domain/join-text-parts';
import { stationMessages } from '../../i18n/station-messages';
import { LiveBackupTiles } from '../live-backup/live-backup-tiles';
import { PageHeader } from '../shared/page-header';
import { useMessages } from '../shared/preferences';
import { useStoreState } from '../shared/use-store-state';
import type { EntryRenderers } from './queue/queue-item';
import { QueuePanel } from './queue/queue-panel';
import { SignInForm } from './sign-in-form';
import { StationContext, type Station } from './station-context';
import { ConnectionIndicator, StationNotices } from './station-notices';

interface StationShellProps extends EntryRenderers {
  station: Station;
  title: string;
  /** Shown below the queue, whenever `children` are. */
  sidePanel?: ComponentChildren;
  /** Mounted while `deployment` and `operator_name` are set and `pinPrompt` is null. */
  children?: ComponentChildren;
}

/** The layout of the gate and the desk: header, notices, sign-in and queue. */
export function StationShell({
  station,
  title,
  sidePanel,
  children,
  ...renderers
}: StationShellProps): ComponentChildren {
  const messages = useMessages(stationMessages);
  const state = useStoreState(station.client);
  const { deployment, identity, pinPrompt, entries } = state;
  const needsSignIn = pinPrompt !== null || (deployment !== null && !identity.operator_name);
  const isReady = deployment !== null && !needsSignIn;
  return (
    <StationContext.Provider value={{ ...station, state }}>
      <PageHeader pageTitle={title} deployment={deployment ?? undefined}>
        <ConnectionIndicator />
      </PageHeader>
      <main>
        <StationNotices />
        <div className="panels">
          {needsSignIn && <SignInForm />}
          {isReady && <div className="stack main-panel">{children}</div>}
          <div className="stack side-panel">
            {(isReady || entries.length > 0) && <QueuePanel {...renderers} />}
            {isReady && sidePanel}
            <LiveBackupTiles client={station.liveBackup} />
            {isReady && (
              <div className="tile row">
                <UserRound />
                <p className="fill label">{joinTextParts([identity.operator_name, identity.name])}</p>
                <button onClick={() => station.client.setNames({ ...identity, operator_name: null })}>
                  {messages.changeOperator}
                </button>
              </div>
            )}
          </div>
        </div>
      </main>
    </StationContext.Provider>
  );
}
