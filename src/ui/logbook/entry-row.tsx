import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClockArrowDown from 'lucide-react-native/icons/clock-arrow-down';
import Cog from 'lucide-react-native/icons/cog';
import FileDiff from 'lucide-react-native/icons/file-diff';
import ListTodo from 'lucide-react-native/icons/list-todo';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinTextParts } from '../../domain/join-text-parts';
import type { LogEntryKind } from '../../domain/log/log-entry';
import type { ListedEntry } from '../../domain/logbook/open-items';
import type { LogEntry } from '../../domain/logbook/readable-entry';
import { formatDateTime, formatTime, isSameDate } from '../../domain/time/format-time';
import { entryMessages } from '../../i18n/entry-messages';
import {
  formatBackdatingNote,
  formatCorrespondents,
  formatWriter,
  listAmendmentNotes,
} from '../../i18n/format-entry';
import { openItemMessages } from '../../i18n/open-item-messages';
import { SPACING } from '../../theme/scales';
import { useLanguage } from '../application';
import {
  Badge,
  Icon,
  layoutStyles,
  memoizeControl,
  Row,
  Surface,
  Text,
  type IconComponent,
} from '../components';

interface EntryRowProps {
  entry: ListedEntry;
  isSelected?: boolean;
  onOpen?: (seq: number) => void;
}

/** Undefined for an unknown kind, which an altered database can hold. */
export const KIND_ICONS: Record<LogEntryKind, IconComponent | undefined> = {
  auto: Cog,
  manual: PenLine,
  correction: FileDiff,
  handover: ArrowLeftRight,
  report: ClipboardList,
};

/** Exceeds what three lines can show, and limits the text layout work of a row. */
const PREVIEW_LENGTH = 300;

const styles = StyleSheet.create({
  row: { gap: SPACING.gap, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  time: { flexShrink: 0 },
  writer: { textAlign: 'right' },
  notes: { paddingTop: SPACING.gap },
});

/** An automatic text often starts with the unit that its subject names; the preview omits that repetition. */
function buildPreviewText({ kind, subject, text }: LogEntry): string {
  const [firstPart = '', ...otherParts] = text.slice(0, PREVIEW_LENGTH).split(/\n| · /);
  return joinTextParts([!(kind === 'auto' && subject.endsWith(firstPart)) && firstPart, ...otherParts]);
}

export const EntryRow = memoizeControl(function EntryRow({
  entry,
  isSelected,
  onOpen,
}: EntryRowProps): ReactNode {
  const language = useLanguage();
  const { occurred_at, item_state } = entry;
  const kindIcon = KIND_ICONS[entry.kind];
  const controlText = joinTextParts([
    formatCorrespondents(entry),
    entry.medium,
    !item_state && entry.control_mark,
  ]);
  const previewText = buildPreviewText(entry);
  const backdatingNote = formatBackdatingNote(entry, language);
  const amendmentNotes = listAmendmentNotes(entry, language);
  return (
    <Surface
      kind={isSelected ? 'selected' : 'neutral'}
      isLarge
      aria-current={isSelected}
      testID={`entry-${entry.seq}`}
      onPress={onOpen && (() => onOpen(entry.seq))}
      style={styles.row}
    >
      <Row>
        <Text variant="label" style={styles.time}>
          {isSameDate(occurred_at, entry.ts)
            ? formatTime(occurred_at)
            : formatDateTime(occurred_at, language)}
        </Text>
        {kindIcon && <Icon icon={kindIcon} size={16} color="secondaryText" />}
        <Text variant="tag" color="secondaryText" style={styles.time}>
          {entryMessages[language].entryNumber(entry.seq)}
        </Text>
        <Text
          variant="tag"
          color="secondaryText"
          numberOfLines={1}
          style={[layoutStyles.fill, styles.writer]}
        >
          {formatWriter(entry, language)}
        </Text>
      </Row>
      {!!entry.subject && (
        <Text variant="strong" numberOfLines={2}>
          {entry.subject}
        </Text>
      )}
      {!!previewText && (
        <Text variant="detail" numberOfLines={entry.kind === 'manual' || entry.kind === 'correction' ? 3 : 2}>
          {previewText}
        </Text>
      )}
      {!!controlText && (
        <Text variant="detail" color="secondaryText" numberOfLines={2}>
          {controlText}
        </Text>
      )}
      {(item_state || backdatingNote || amendmentNotes.length > 0) && (
        <Row gap="xs" isWrapping style={styles.notes}>
          {item_state && (
            <Badge
              icon={item_state === 'open' ? ListTodo : CircleCheck}
              label={openItemMessages[language].states[item_state]}
              tone={item_state === 'open' ? 'selected' : 'neutral'}
            />
          )}
          {backdatingNote && <Badge icon={ClockArrowDown} label={backdatingNote} />}
          {amendmentNotes.map(({ seq, text }) => (
            <Badge key={seq} icon={FileDiff} label={text} tone={seq > entry.seq ? 'warning' : 'neutral'} />
          ))}
        </Row>
      )}
    </Surface>
  );
});
