import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CategoryAvailability } from '../../core/dashboard/count-categories';
import type { ForceCount } from '../../domain/units/force-summary';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { getResourceName } from '../../i18n/format-resource-count';
import { FONT_SIZES, SPACING } from '../../theme/scales';
import { useDeployment, useLanguage, useMessages } from '../application';
import { controlStyles, Icon, Row, StrengthFigure, Surface, Text, Tile } from '../components';
import { useLinkHandlerFactory } from './dashboard-links';

interface AvailableUnitsTileProps {
  available: ForceCount;
  categories: CategoryAvailability[];
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  keys: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm, columnGap: 0 },
  // A name that does not fit half of the row takes a row of its own, so that no word breaks.
  key: {
    minWidth: '49.4%',
    maxWidth: '100%',
    justifyContent: 'flex-start',
    paddingHorizontal: SPACING.sm,
  },
  categoryKey: {
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'center',
    gap: 0,
    paddingVertical: 0,
  },
  categoryName: { fontSize: FONT_SIZES.detail },
});

const CategoryKey = memo(function CategoryKey({ category }: { category: CategoryAvailability }): ReactNode {
  const language = useLanguage();
  const createLinkHandler = useLinkHandlerFactory();
  const { isReadOnly } = useDeployment();
  const { categoryId, resourceCount, presentResourceCount } = category;
  return (
    <Surface
      kind={resourceCount > 0 ? 'control' : 'neutral'}
      testID={`category-${categoryId}`}
      onPress={createLinkHandler(`/${isReadOnly ? 'units' : 'dispatch'}?category=${categoryId}`)}
      style={[controlStyles.key, styles.key, styles.categoryKey]}
    >
      <Text variant="title">
        {resourceCount}
        {presentResourceCount > resourceCount && (
          <Text variant="detail" color="secondaryText">
            {` ${dashboardMessages[language].outOf(presentResourceCount)}`}
          </Text>
        )}
      </Text>
      <Text variant="label" style={styles.categoryName}>
        {getResourceName(categoryId, presentResourceCount, language)}
      </Text>
    </Surface>
  );
});

/** A category whose units are all out keeps its key, so that no key moves. */
export function AvailableUnitsTile({ available, categories }: AvailableUnitsTileProps): ReactNode {
  const messages = useMessages(dashboardMessages);
  const createLinkHandler = useLinkHandlerFactory();
  const { isReadOnly } = useDeployment();
  const openRequestForm = isReadOnly ? undefined : createLinkHandler('/request/new');
  return (
    <Surface kind="neutral" testID="available-units">
      <Tile
        caption={messages.available}
        isCompact
        style={styles.header}
        onPress={createLinkHandler('/units?status=available')}
      >
        {available.unitCount === 0 ? (
          <Text>{messages.noneAvailable}</Text>
        ) : (
          <Row justify="space-between" isWrapping>
            <Text variant="heading">{messages.unitCount(available.unitCount)}</Text>
            <StrengthFigure strength={available.strength} />
          </Row>
        )}
      </Tile>
      <Row gap="xs" align="stretch" justify="space-between" isWrapping style={styles.keys}>
        {categories.map((category) => (
          <CategoryKey key={category.categoryId} category={category} />
        ))}
        {openRequestForm && (
          <Surface kind="control" onPress={openRequestForm} style={[controlStyles.key, styles.key]}>
            <Icon icon={Plus} />
            <Text variant="label">{messages.newRequest}</Text>
          </Surface>
        )}
      </Row>
    </Surface>
  );
}
