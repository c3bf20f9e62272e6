/** @jsxImportSource preact */
import { Download, Upload } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { toAppError, type ErrorDescriptor } from '../../domain/errors/app-error';
import { formatTacticalTime } from '../../domain/time/format-time';
import { MINUTE_MS } from '../../domain/time/timestamp';
import { terminalMessages } from '../../i18n/terminal-messages';
import { useMessages } from '../shared/preferences';
import { encodeQueueFile } from './queue/queue-file';
import type { TerminalProps } from './terminal-services';
import { FieldError } from './text-field';

function downloadJson(fileName: string, json: string): void {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  // Safari reads the blob only after the user has confirmed the download.
  setTimeout(() => URL.revokeObjectURL(href), 5 * MINUTE_MS);
}

/** Browser storage belongs to one address, so a file carries the queue to a new one. */
export function QueueFileTile({
  services: { client, clock, pollNow },
  state: { entries },
}: TerminalProps): ComponentChildren {
  const messages = useMessages(terminalMessages);
  const inputRef = useRef<HTMLInputElement>(null);
  const [result, setResult] = useState<{ entryCount?: number; error?: ErrorDescriptor }>({});

  function saveFile(): void {
    const tacticalTime = formatTacticalTime(clock.toServerTimestamp(clock.getNowMs()));
    downloadJson(`${messages.fileStem}-${tacticalTime}.json`, encodeQueueFile(entries));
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
