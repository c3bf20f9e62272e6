import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { MergeReview } from '../../domain/merge/merge-review';
import { mergeMessages } from '../../i18n/merge-messages';
import { shellMessages } from '../../i18n/shell-messages';
import { transferMessages } from '../../i18n/transfer-messages';
import { useLanguage } from '../application';
import { Badge, Banner, Row, Text, Tile } from '../components';

export function MergeResultTile({ name, result }: { name: string; result: MergeReview }): ReactNode {
  const language = useLanguage();
  const messages = mergeMessages[language];
  const { entries, conflicts } = result;
  return (
    <>
      <Tile testID="merge-result">
        <Text variant="heading">{name}</Text>
        <Row>
          <Badge label={messages.merged(entries.length)} icon={Check} tone="selected" />
        </Row>
      </Tile>
      {conflicts.length > 0 && (
        <Banner
          tone="warning"
          title={messages.conflictCount(conflicts.length)}
          message={messages.conflictsListed}
        />
      )}
      <Banner
        title={messages.otherCopyTitle}
        message={messages.otherCopyHint(
          shellMessages[language].links.transfer,
          transferMessages[language].makeReadOnly,
        )}
      />
    </>
  );
}
