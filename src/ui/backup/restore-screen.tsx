import { useSyncExternalStore, type ReactNode } from 'react';
import { restoreMessages } from '../../i18n/restore-messages';
import { useApplication, useMessages, useRouteRemoval } from '../application';
import { ProgressDialog } from '../components';
import { MergeReviewStep } from '../merge/merge-review-step';
import { RestoreFileStep } from './restore-file-step';
import { RestorePreviewStep } from './restore-preview-step';

export function RestoreScreen(): ReactNode {
  const { restore } = useApplication();
  const messages = useMessages(restoreMessages);
  const state = useSyncExternalStore(restore.subscribe, restore.getState);
  const { preview, review, operation } = state;
  useRouteRemoval(restore.discardFile);
  return (
    <>
      {!preview && <RestoreFileStep state={state} />}
      {preview && !review && <RestorePreviewStep preview={preview} state={state} />}
      {review && <MergeReviewStep review={review} error={state.error} />}
      {operation && (
        <ProgressDialog
          title={messages.operations[operation.name]}
          operation={{ isRunning: true, fraction: operation.fraction, cancel: restore.cancelOperation }}
        />
      )}
    </>
  );
}
