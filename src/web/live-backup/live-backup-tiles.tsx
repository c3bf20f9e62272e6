/** @jsxImportSource preact */
import { Download } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { buildBackupFileName } from '../../domain/backup/backup-file';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import { formatDateTime } from '../../domain/time/format-time';
import { liveBackupPageMessages } from '../../i18n/live-backup-page-messages';
import { Banner } from '../shared/banner';
import { Dialog } from '../shared/dialog';
import { downloadFile } from '../shared/download-file';
import { useMessages, usePreferences } from '../shared/preferences';
import { useStoreState } from '../shared/use-store-state';
import type { StoredCopy } from './copy-store';
import type { LiveBackupClient } from './live-backup-client';

interface CopyTileProps {
  client: LiveBackupClient;
  copy: StoredCopy;
  isLive: boolean;
}

function formatCopyState(
  { cursor, head_seq, file }: StoredCopy,
  isLive: boolean,
  language: Language,
): string {
  const messages = liveBackupPageMessages[language];
  if (!isLive)
    return file
      ? messages.savedState(formatDateTime(file.created_at, language), cursor.complete_seq)
      : messages.incomplete;
  return cursor.complete_seq < head_seq
    ? messages.loading(Math.floor((100 * cursor.seq) / head_seq))
    : messages.upToDate(cursor.complete_seq);
}

function CopyTile({ client, copy, isLive }: CopyTileProps): ComponentChildren {
  const { language } = usePreferences();
  const messages = liveBackupPageMessages[language];
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const { file } = copy;
  const title = joinTextParts([messages.title, copy.deployment_name]);

  function reportFailure(action: Promise<unknown>): void {
    setHasFailed(false);
    action.catch(() => setHasFailed(true));
  }

  function saveFile(createdAt: string): void {
    const fileName = buildBackupFileName(createdAt, messages.fileTitle);
    reportFailure(client.readFile(copy).then((blob) => downloadFile(fileName, blob)));
  }

  function deleteCopy(): void {
    setIsConfirming(false);
    reportFailure(client.deleteCopy(copy));
  }

  return (
    <section className="tile fields" aria-label={title}>
      <div>
        <p className="label">{title}</p>
        <p className="detail">{formatCopyState(copy, isLive, language)}</p>
      </div>
      {file && !isLive && <p className="detail">{messages.restoreHint}</p>}
      {hasFailed && <Banner tone="alarm" title={messages.accessFailed} />}
      <div className="columns">
        {file && (
          <button onClick={() => saveFile(file.created_at)}>
            <Download />
            {messages.save}
          </button>
        )}
        <button onClick={() => setIsConfirming(true)}>{messages.delete}</button>
      </div>
      {isConfirming && (
        <Dialog
          title={messages.deleteQuestion}
          confirmLabel={messages.delete}
          closeLabel={messages.keep}
          onConfirm={deleteCopy}
          onClose={() => setIsConfirming(false)}
        >
          <p>{messages.deleteMessage}</p>
        </Dialog>
      )}
    </section>
  );
}

const getFileTimeMs = ({ file }: StoredCopy): number => (file ? Date.parse(file.created_at) : 0);

/** One tile for each copy that this browser holds, newest first. */
export function LiveBackupTiles({ client }: { client: LiveBackupClient }): ComponentChildren {
  const messages = useMessages(liveBackupPageMessages);
  const { copies, liveCopyId, hasStorageFailed } = useStoreState(client);
  return (
    <>
      {hasStorageFailed && liveCopyId && (
        <Banner tone="warning" title={messages.storageFailed}>
          {messages.storageFailedHint}
        </Banner>
      )}
      {[...copies]
        .sort((first, second) => getFileTimeMs(second) - getFileTimeMs(first))
        .map((copy) => (
          <CopyTile
            key={copy.cursor.copy_id}
            client={client}
            copy={copy}
            isLive={copy.cursor.copy_id === liveCopyId && !hasStorageFailed}
          />
        ))}
    </>
  );
}
