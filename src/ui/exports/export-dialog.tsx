import { useSyncExternalStore, type ReactNode } from 'react';
import { commonMessages } from '../../i18n/common-messages';
import { exportKindMessages } from '../../i18n/export-kind-messages';
import { useApplication, useMessages } from '../application';
import { Button, Dialog, ErrorBanner, ProgressDialog } from '../components';
import { useStartExport } from './use-start-export';

/** Mounted once in the unlocked app, so that it reappears after a lock. */
export function ExportDialog(): ReactNode {
  const { subscribe, getState, cancelExport } = useApplication().exports;
  const state = useSyncExternalStore(subscribe, getState);
  const startExport = useStartExport();
  const messages = useMessages(commonMessages);
  const kindLabels = useMessages(exportKindMessages);
  if (state.status === 'idle') return null;

  const title = kindLabels[state.job.kind];
  if (state.status === 'running') {
    return (
      <ProgressDialog
        title={title}
        operation={{ isRunning: true, fraction: state.fraction, cancel: cancelExport }}
      />
    );
  }
  const retryButton = (
    <Button variant="primary" label={messages.retry} onPress={() => startExport(state.job)} />
  );
  return (
    <Dialog title={title} onClose={cancelExport} actions={retryButton}>
      <ErrorBanner error={state.error} />
    </Dialog>
  );
}
