import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactNode } from 'react';
import { joinTextParts } from '../../domain/join-text-parts';
import type { NameSpelling } from '../../domain/personal-data/personal-data';
import { anonymisationMessages } from '../../i18n/anonymisation-messages';
import { personalDataMessages } from '../../i18n/personal-data-messages';
import { useMessages } from '../application';
import { EmptyState, ItemList, ListRow, SectionHeader, Text, Tile } from '../components';

interface SpellingListProps {
  spellings: readonly NameSpelling[];
  selectedKeys: readonly string[];
  onChange: (selectedKeys: string[]) => void;
}

export function SpellingList({ spellings, selectedKeys, onChange }: SpellingListProps): ReactNode {
  const messages = useMessages(personalDataMessages);
  const { step, occurrences } = useMessages(anonymisationMessages);
  if (spellings.length === 0)
    return <EmptyState icon={UserSearch} title={messages.noResultTitle} message={messages.noResult} />;
  const firstPartialMatch = spellings.find(({ isFullMatch }) => !isFullMatch);
  return (
    <ItemList
      items={spellings}
      getKey={({ key }) => key}
      empty={null}
      header={
        <Tile isCompact caption={step(1, 2)}>
          <Text variant="heading">{messages.spellingsTitle}</Text>
        </Tile>
      }
      renderItem={({ key, text, entryCount, phoneNumbers, example }) => (
        <>
          {key === firstPartialMatch?.key && <SectionHeader title={messages.partialMatches} />}
          <ListRow
            title={text}
            subtitle={joinTextParts([
              entryCount > 0 ? occurrences(entryCount) : messages.profile,
              phoneNumbers[0],
              example,
            ])}
            isChecked={selectedKeys.includes(key)}
            onPress={() =>
              onChange(
                selectedKeys.includes(key)
                  ? selectedKeys.filter((otherKey) => otherKey !== key)
                  : [...selectedKeys, key],
              )
            }
          />
        </>
      )}
    />
  );
}
