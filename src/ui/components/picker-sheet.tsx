import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import {
  foldText,
  matchesSearchTerms,
  normalizeSingleLine,
  splitSearchTerms,
  toSearchText,
} from '../../domain/input/text';
import { commonMessages } from '../../i18n/common-messages';
import { useMessages } from '../application';
import { Dialog } from './dialog';
import { ListRow } from './list-row';
import { EmptyState } from './query-view';
import { SearchField } from './search-field';
import { Tile } from './tile';
import { ItemList } from './virtual-list';

interface PickerOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Further text that the search matches. */
  keywords?: string;
  leading?: ReactNode;
}

interface PickerSheetProps<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  /** Offers the search text as a new value when no option has that label. */
  onCreate?: (text: string) => void;
  /** Also called after `onSelect` and `onCreate`. */
  onClose: () => void;
}

function filterOptions<Value>(
  options: readonly PickerOption<Value>[],
  searchText: string,
): PickerOption<Value>[] {
  const terms = splitSearchTerms(searchText);
  return options.filter(({ label, description, keywords }) => {
    const optionText = toSearchText([label, label.replaceAll(' ', ''), description, keywords].join(' '));
    return matchesSearchTerms(optionText, terms);
  });
}

export function PickerSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onCreate,
  onClose,
}: PickerSheetProps<Value>): ReactNode {
  const messages = useMessages(commonMessages);
  const [searchText, setSearchText] = useState('');
  const newLabel = normalizeSingleLine(searchText);
  const isNewLabel = newLabel !== '' && !options.some(({ label }) => foldText(label) === foldText(newLabel));
  return (
    <Dialog title={title} onClose={onClose} isScrollable={false}>
      <Tile>
        <SearchField label={messages.search} value={searchText} onChange={setSearchText} />
      </Tile>
      {onCreate && isNewLabel && (
        <ListRow
          icon={Plus}
          title={messages.acceptText(newLabel)}
          trailing={null}
          onPress={() => {
            onCreate(newLabel);
            onClose();
          }}
        />
      )}
      <ItemList
        items={filterOptions(options, searchText)}
        getKey={(option) => String(options.indexOf(option))}
        empty={!onCreate && <EmptyState title={messages.noMatches} />}
        renderItem={({ value, label, description, leading }) => (
          <ListRow
            title={label}
            subtitle={description}
            leading={leading}
            trailing={null}
            isSelected={selectedValue !== undefined && value === selectedValue}
            onPress={() => {
              onSelect(value);
              onClose();
            }}
          />
        )}
      />
    </Dialog>
  );
}
