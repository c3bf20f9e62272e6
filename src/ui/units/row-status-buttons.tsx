import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PRESENT_STATUSES, type PresentStatus, type Unit } from '../../domain/entities/unit';
import { statusMessages } from '../../i18n/status-messages';
import { CONTROL_BORDER, MAX_FONT_SCALES, SPACING } from '../../theme/scales';
import { useMessages } from '../application';
import { layoutStyles, Surface, Text } from '../components';
import { getUnitTitle } from '../identity/get-unit-title';

interface RowStatusButtonsProps {
  unit: Unit;
  onSelect: (status: PresentStatus) => void;
}

const styles = StyleSheet.create({
  title: { flex: 3, minWidth: 44, justifyContent: 'center', paddingLeft: SPACING.sm },
  button: { ...CONTROL_BORDER, flexGrow: 1, flexBasis: 84, justifyContent: 'center' },
});

/** Takes the position of a row's content, so that no other row moves: the unit's title and its two other statuses. */
export function RowStatusButtons({ unit, onSelect }: RowStatusButtonsProps): ReactNode {
  const labels = useMessages(statusMessages);
  return (
    <>
      <Surface kind="neutral" style={styles.title}>
        <Text variant="tag" numberOfLines={3}>
          {getUnitTitle(unit)}
        </Text>
      </Surface>
      {PRESENT_STATUSES.filter((status) => status !== unit.status).map((status) => (
        <Surface key={status} kind="control" onPress={() => onSelect(status)} style={styles.button}>
          <Text
            variant="tag"
            maxFontSizeMultiplier={MAX_FONT_SCALES.fixedWidth}
            style={layoutStyles.centeredText}
          >
            {labels[status]}
          </Text>
        </Surface>
      ))}
    </>
  );
}
