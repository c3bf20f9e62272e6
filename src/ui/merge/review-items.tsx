import type { ReactNode } from 'react';
import { joinTextParts } from '../../domain/join-text-parts';
import type { Language } from '../../domain/language';
import type { MergeEntrySummary, MergeReview, UnitPair } from '../../domain/merge/merge-review';
import { formatDateTime } from '../../domain/time/format-time';
import { formatStrength } from '../../domain/units/strength';
import { formatUnitSummary } from '../../domain/units/unit-labels';
import { mergeMessages } from '../../i18n/merge-messages';
import { ListRow, SectionHeader, Text } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { ConflictRow } from './conflict-row';

/** A row of the review's virtual list. */
interface ReviewItem {
  key: string;
  renderRow: () => ReactNode;
}

function buildSection<Item>(
  name: string,
  title: string | null,
  items: readonly Item[],
  renderItem: (item: Item) => ReactNode,
): ReviewItem[] {
  const rows = items.map((item, index) => ({ key: `${name} ${index}`, renderRow: () => renderItem(item) }));
  return title && rows.length > 0
    ? [{ key: name, renderRow: () => <SectionHeader title={title} /> }, ...rows]
    : rows;
}

function renderEntry({ seq, subject, text, occurred_at }: MergeEntrySummary, language: Language): ReactNode {
  const time = formatDateTime(occurred_at, language);
  return (
    <ListRow testID={`extra-entry-${seq}`} title={subject || time} subtitle={subject && time}>
      {!!text && (
        <Text variant="detail" numberOfLines={3}>
          {text}
        </Text>
      )}
    </ListRow>
  );
}

export function listReviewItems(
  review: MergeReview,
  language: Language,
  onPressPair: (pair: UnitPair) => void,
): ReviewItem[] {
  const { sections, answers, departed } = mergeMessages[language];
  const describePair = ({ choices, deviceUnit }: UnitPair): string =>
    choices === undefined ? formatUnitSummary(deviceUnit) : answers[choices ? 'same' : 'different'];
  return [
    ...buildSection('conflicts', null, review.conflicts, (conflict) => <ConflictRow conflict={conflict} />),
    ...buildSection('pairs', review.entries.length > 0 ? sections.pairs : null, review.pairs, (pair) => (
      <ListRow
        title={getUnitTitle(pair.deviceUnit)}
        subtitle={describePair(pair)}
        onPress={() => onPressPair(pair)}
      />
    )),
    ...buildSection('addedUnits', sections.addedUnits, review.addedUnits, (unit) => (
      <ListRow
        title={getUnitTitle(unit)}
        subtitle={joinTextParts([
          unit.org_abbreviation,
          formatStrength(unit),
          unit.checked_out_at && departed,
        ])}
      />
    )),
    ...buildSection('entries', sections.entries, review.entries, (entry) => renderEntry(entry, language)),
  ];
}
