import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import type { EntryFilter } from '../../core/logbook/entry-queries';
import { listEntryWriters } from '../../core/logbook/list-entry-writers';
import { MAX_SHORT_TEXT_LENGTH } from '../../domain/input/field-schemas';
import { LOG_ENTRY_KINDS } from '../../domain/log/log-entry';
import { commonMessages } from '../../i18n/common-messages';
import { entryMessages } from '../../i18n/entry-messages';
import { formatWriter } from '../../i18n/format-entry';
import { logbookMessages } from '../../i18n/logbook-messages';
import { useCoreQuery, useDeployment, useLanguage, useMessages, useRouteState } from '../application';
import { ChipGroup, Column, IconButton, layoutStyles, Row, SearchField } from '../components';
import { ToolbarTile } from '../units/search-toolbar';

interface FilterProps {
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

function FilterChips({ filter, onChange }: FilterProps): ReactNode {
  const { id } = useDeployment().deployment;
  const language = useLanguage();
  const { kinds, fields } = entryMessages[language];
  const { data: writers = [] } = useCoreQuery(['entry-writers', id], ['log_entries'], (reader) =>
    listEntryWriters(reader, id),
  );
  const writerFilters = writers.map(({ writer_number, writer_name }) => {
    const isRenamed = writers.filter((writer) => writer.writer_number === writer_number).length > 1;
    return { writerNumber: writer_number, writerName: isRenamed ? writer_name : null };
  });
  return (
    <Column gap="xs">
      <ChipGroup
        label={fields.kind}
        isLabelHidden
        isScrollable
        options={[
          { value: null, label: commonMessages[language].all },
          ...LOG_ENTRY_KINDS.map((kind) => ({ value: kind, label: kinds[kind] })),
        ]}
        value={filter.kind ?? null}
        onChange={(kind) => onChange({ ...filter, kind })}
      />
      <ChipGroup
        label={fields.writer}
        isLabelHidden
        isScrollable
        options={[
          { value: -1, label: logbookMessages[language].allWriters },
          ...writers.map((writer, index) => ({
            value: index,
            label: formatWriter(writer, language),
          })),
        ]}
        value={writerFilters.findIndex(
          ({ writerNumber, writerName }) =>
            writerNumber === filter.writerNumber && (!filter.writerName || writerName === filter.writerName),
        )}
        onChange={(index) =>
          onChange({ ...filter, writerNumber: null, writerName: null, ...writerFilters[index] })
        }
      />
    </Column>
  );
}

export function EntryFilterBar({ filter, onChange }: FilterProps): ReactNode {
  const messages = useMessages(logbookMessages);
  const placeholder = useMessages(commonMessages).search;
  const [isExpanded, setIsExpanded] = useRouteState('filter-chips', false);

  /** Collapsing resets the chips, so that no hidden filter makes entries seem missing. */
  function toggleChips(): void {
    if (isExpanded) onChange({ searchText: filter.searchText });
    setIsExpanded(!isExpanded);
  }

  return (
    <ToolbarTile>
      <Row gap="xs">
        <Column style={layoutStyles.fill}>
          <SearchField
            label={messages.search}
            placeholder={placeholder}
            maxLength={MAX_SHORT_TEXT_LENGTH}
            value={filter.searchText ?? ''}
            onChange={(searchText) => onChange({ ...filter, searchText })}
          />
        </Column>
        <IconButton
          hasBorder
          icon={ListFilter}
          label={messages.filters}
          isSelected={isExpanded}
          onPress={toggleChips}
        />
      </Row>
      {isExpanded && <FilterChips filter={filter} onChange={onChange} />}
    </ToolbarTile>
  );
}
