import UserSearch from 'lucide-react-native/icons/user-search';
import { useMemo, type ReactNode } from 'react';
import { countRecords, type PersonalDataSearchResult } from '../../domain/personal-data/personal-data';
import { formatDateTime } from '../../domain/time/format-time';
import { formatNameAndRole } from '../../i18n/format-entry';
import { formatRecordContent, formatRoles, personalDataMessages } from '../../i18n/personal-data-messages';
import { useLanguage } from '../application';
import { Banner, Chip, EmptyState, ItemList, KeyValue, ListRow, Row, Text, Tile } from '../components';

interface SearchResultListProps {
  result: PersonalDataSearchResult;
  onSelectName: (name: string) => void;
}

export function SearchResultList({ result, onSelectName }: SearchResultListProps): ReactNode {
  const language = useLanguage();
  const messages = personalDataMessages[language];
  const { deployments, matchingNames, profiles } = result;
  const items = useMemo(
    () => deployments.flatMap((deployment) => deployment.records.map((record) => ({ deployment, record }))),
    [deployments],
  );
  if (items.length === 0 && profiles.length === 0)
    return <EmptyState icon={UserSearch} title={messages.noResultTitle} message={messages.noResult} />;

  const header = (
    <>
      {matchingNames.length > 1 && (
        <>
          <Banner tone="warning" message={messages.severalPeople} />
          <Tile>
            <Row isWrapping>
              {matchingNames.map((name) => (
                <Chip key={name} label={name} onPress={() => onSelectName(name)} />
              ))}
            </Row>
          </Tile>
        </>
      )}
      <Tile caption={messages.result}>
        <Text variant="heading">{messages.summary(countRecords(result), deployments.length)}</Text>
        {profiles.map((profile) => (
          <KeyValue key={profile.id} label={messages.profile} value={formatNameAndRole(profile)} />
        ))}
        <Text variant="detail" color="secondaryInk">
          {messages.redactionNote}
        </Text>
      </Tile>
    </>
  );
  return (
    <ItemList
      items={items}
      getKey={({ deployment, record }) => `${deployment.id}:${record.seq}`}
      header={header}
      empty={null}
      renderItem={({ deployment, record }) => (
        <ListRow
          title={formatRoles(record, language)}
          subtitle={`${deployment.name} · ${messages.seq} ${record.seq} · ${formatDateTime(record.occurred_at, language)}`}
        >
          <Text numberOfLines={8}>
            {[record.subject, formatRecordContent(record, language)].filter(Boolean).join('\n')}
          </Text>
        </ListRow>
      )}
    />
  );
}
