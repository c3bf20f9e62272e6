/** @jsxImportSource preact */
import { Download, Upload } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { toAppError, type ErrorDescriptor } from '../../../domain/errors/app-error';
import { formatTacticalTime } from '../../../domain/time/format-time';
import { stationMessages } from '../../../i18n/station-messages';
import { downloadFile } from '../../shared/download-file';
import { useMessages } from '../../shared/preferences';
import { FieldError } from '../../shared/text-field';
import { useStation } from '../station-context';
import { encodeQueueFile } from './queue-file';

/** Browser storage belongs to one address, so a file carries the queue to a new one. */
export function QueueFileTile(): ComponentChildren {
  const { client, clock, pollNow, state } = useStation();
  const { entries } = state;
  const messages = useMessages(stationMessages);
  const inputRef = useRef<HTMLInputElement>(null);
  const [result, setResult] = useState<{ entryCount?: number; error?: ErrorDescriptor }>({});

  function saveFile(): void {
    const tacticalTime = formatTacticalTime(clock.toServerTimestamp(clock.getNowMs()));
    const content = new Blob([encodeQueueFile(entries)], { type: 'application/json' });
    downloadFile(`${messages.fileStem}-${tacticalTime}.json`, content);
  }

  async function loadFile(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    if (!file) return;
    try {
      setResult({ entryCount: client.importEntries(await file.text()) });
      void pollNow();
    } catch (error) {
      setResult({ error: toAppError(error) });
    }
    input.value = '';
  }

  return (
    <div className="tile fields">
      {entries.length > 0 && <p className="detail">{messages.fileHint}</p>}
      <div className="columns">
        <button disabled={entries.length === 0} onClick={saveFile}>
          <Download />
          {messages.saveFile}
        </button>
        <button onClick={() => inputRef.current?.click()}>
          <Upload />
          {messages.loadFile}
        </button>
      </div>
      <input
        ref={inputRef}
        type="file"
        accept=".json,application/json"
        hidden
        onChange={(event) => void loadFile(event.currentTarget)}
      />
      {result.entryCount !== undefined && <p role="status">{messages.fileLoaded(result.entryCount)}</p>}
      <FieldError error={result.error} />
    </div>
  );
}
