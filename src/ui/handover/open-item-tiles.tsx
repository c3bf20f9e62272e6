import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListTodo from 'lucide-react-native/icons/list-todo';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { findHandoverNote } from '../../core/handover/find-handover-note';
import { getOpenItems } from '../../core/handover/get-open-items';
import { getAnnouncedUnitName } from '../../domain/announced-units/announced-details';
import { entryMessages } from '../../i18n/entry-messages';
import { summarizeEntry } from '../../i18n/format-entry-version';
import { formatDayAndTime } from '../../i18n/format-relative-time';
import { handoverMessages } from '../../i18n/handover-messages';
import { openItemMessages } from '../../i18n/open-item-messages';
import { useCoreQuery, useDeployment, useLanguage, useMessages, useNow } from '../application';
import { QueryView, Text, Tile } from '../components';
import { BriefingList } from './briefing-list';

export function OpenItemTiles(): ReactNode {
  const { id } = useDeployment().deployment;
  const language = useLanguage();
  const now = useNow();
  return (
    <QueryView
      query={useCoreQuery(['open-items', id], ['log_entries'], (reader) => getOpenItems(reader, id))}
    >
      {({ openEntryCount, oldestOpenEntries, announcedCount, nextAnnouncedUnits }) => (
        <>
          <BriefingList
            icon={ListTodo}
            caption={openItemMessages[language].openCount(openEntryCount)}
            totalCount={openEntryCount}
            items={oldestOpenEntries.map((entry) => ({
              id: entry.id,
              title: summarizeEntry(entry),
              tag: entryMessages[language].entryNumber(entry.seq),
            }))}
            testID="open-entries"
            onPress={() => router.navigate('/open-entries')}
          />
          <BriefingList
            icon={CalendarClock}
            caption={handoverMessages[language].announcedUnits(announcedCount)}
            totalCount={announcedCount}
            items={nextAnnouncedUnits.map((unit) => ({
              id: unit.id,
              title: getAnnouncedUnitName(unit),
              tag: unit.expected_at && formatDayAndTime(unit.expected_at, now, language),
            }))}
            testID="announced-units"
            onPress={() => router.navigate('/announced')}
          />
        </>
      )}
    </QueryView>
  );
}

export function HandoverNoteTile(): ReactNode {
  const { id } = useDeployment().deployment;
  const { noteCaption } = useMessages(handoverMessages);
  const { data: note } = useCoreQuery(['handover-note', id], ['log_entries'], (reader) =>
    findHandoverNote(reader, id),
  );
  if (!note) return null;
  return (
    <Tile icon={StickyNote} caption={noteCaption} isCompact testID="handover-note">
      <Text selectable>{note}</Text>
    </Tile>
  );
}
