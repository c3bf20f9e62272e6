/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import { useState } from 'preact/hooks';
import { joinTextParts } from '../../../domain/join-text-parts';
import type { LogEntry } from '../../../domain/logbook/readable-entry';
import { formatDateTime } from '../../../domain/time/format-time';
import { deskMessages } from '../../../i18n/desk-messages';
import { entryMessages } from '../../../i18n/entry-messages';
import { formatCorrespondents, formatWriter } from '../../../i18n/format-entry';
import { useMessages, usePreferences } from '../../shared/preferences';

const MAX_PREVIEW_LINE_COUNT = 4;
const MAX_PREVIEW_LENGTH = 500;

export type EntryTexts = Pick<LogEntry, 'subject' | 'text' | 'sender' | 'recipient' | 'medium'>;

export function EntryContent({ entry }: { entry: EntryTexts }): ComponentChildren {
  const messages = useMessages(deskMessages);
  const [isExpanded, setIsExpanded] = useState(false);
  const addressingText = joinTextParts([formatCorrespondents(entry), entry.medium]);
  const preview = entry.text.slice(0, MAX_PREVIEW_LENGTH).split('\n', MAX_PREVIEW_LINE_COUNT).join('\n');
  const isTruncated = !isExpanded && preview !== entry.text;
  return (
    <>
      {addressingText && <p className="label">{addressingText}</p>}
      {entry.subject && <p className="entry-subject">{entry.subject}</p>}
      <p className="entry-text">
        {isTruncated ? `${preview} … ` : entry.text}
        {isTruncated && (
          <button type="button" className="plain link" onClick={() => setIsExpanded(true)}>
            {messages.showFullText}
          </button>
        )}
      </p>
    </>
  );
}

export function QuotedEntry({ entry }: { entry: LogEntry }): ComponentChildren {
  const { language } = usePreferences();
  return (
    <blockquote>
      <p className="detail">
        {joinTextParts([
          entryMessages[language].entryNumber(entry.seq),
          formatDateTime(entry.occurred_at, language),
          formatWriter(entry, language),
        ])}
      </p>
      <EntryContent entry={entry} />
    </blockquote>
  );
}
