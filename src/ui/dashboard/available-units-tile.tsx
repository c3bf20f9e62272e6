import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { CategoryCount } from '../../core/dashboard/get-dashboard';
import type { ForceCount } from '../../domain/units/force-summary';
import { getCategoryName } from '../../domain/vehicles/vehicle-presets';
import { dashboardMessages } from '../../i18n/dashboard-messages';
import { useLanguage, useMessages } from '../application';
import { controlStyles, Row, StrengthFigure, Surface, Text, Tile } from '../components';
import { useLinkHandlerFactory } from './dashboard-links';

interface AvailableUnitsTileProps {
  available: ForceCount;
  categories: CategoryCount[];
}

const styles = StyleSheet.create({
  category: { flexGrow: 1, minWidth: '49%', maxWidth: '100%', justifyContent: 'flex-start' },
});

export function AvailableUnitsTile({ available, categories }: AvailableUnitsTileProps): ReactNode {
  const messages = useMessages(dashboardMessages);
  const language = useLanguage();
  const createLinkHandler = useLinkHandlerFactory();
  return (
    <Tile caption={messages.available} testID="available-units">
      {available.unitCount === 0 ? (
        <Text>{messages.noneAvailable}</Text>
      ) : (
        <>
          <Row justify="space-between" isWrapping>
            <Text variant="title">{messages.unitCount(available.unitCount)}</Text>
            <StrengthFigure strength={available.strength} variant="title" />
          </Row>
          <Row gap="xs" isWrapping>
            {categories.map(({ categoryId, unitCount }) => (
              <Surface
                key={categoryId}
                kind="control"
                onPress={createLinkHandler(`/units?category=${categoryId}&status=available`)}
                style={[controlStyles.key, styles.category]}
              >
                <Text variant="title">{unitCount}</Text>
                <Text variant="label">{getCategoryName(categoryId, language, unitCount)}</Text>
              </Surface>
            ))}
          </Row>
        </>
      )}
    </Tile>
  );
}
