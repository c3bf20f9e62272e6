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
  buttons: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm, columnGap: 0 },
  // A button whose label exceeds half of the row wraps to its own row, so that no word breaks.
  button: {
    minWidth: '49.4%',
    maxWidth: '100%',
    justifyContent: 'flex-start',
    paddingHorizontal: SPACING.sm,
  },
  categoryButton: {
    flexDirection: 'column',
    alignItems: 'stretch',
    justifyContent: 'center',
    gap: 0,
    paddingVertical: 0,
  },
  categoryName: { fontSize: FONT_SIZES.detail },
});

const CategoryButton = memo(function CategoryButton({
  category,
}: {
  category: CategoryAvailability;
}): ReactNode {
  const language = useLanguage();
  const createLinkHandler = useLinkHandlerFactory();
  const { isReadOnly } = useDeployment();
  const { categoryId, resourceCount, presentResourceCount } = category;
  return (
    <Surface
      kind={resourceCount > 0 ? 'control' : 'neutral'}
      testID={`category-${categoryId}`}
      onPress={createLinkHandler(`/${isReadOnly ? 'units' : 'dispatch'}?category=${categoryId}`)}
      style={[controlStyles.button, styles.button, styles.categoryButton]}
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

/** A category with a `resourceCount` of 0 keeps its button, so that the positions are stable. */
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
      <Row gap="xs" align="stretch" justify="space-between" isWrapping style={styles.buttons}>
        {categories.map((category) => (
          <CategoryButton key={category.categoryId} category={category} />
        ))}
        {openRequestForm && (
          <Surface kind="control" onPress={openRequestForm} style={[controlStyles.button, styles.button]}>
            <Icon icon={Plus} />
            <Text variant="label">{messages.newRequest}</Text>
          </Surface>
        )}
      </Row>
    </Surface>
  );
}
