import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, View, type ViewStyle } from 'react-native';
import type { UnitListItem } from '../../core/units/read-unit-list-page';
import type { PresentStatus, Unit } from '../../domain/entities/unit';
import { joinTextParts } from '../../domain/join-text-parts';
import { formatUnitSummary } from '../../domain/units/unit-labels';
import { MAX_FONT_SCALES, SPACING, TARGET_SIZES } from '../../theme/scales';
import {
  CheckMark,
  layoutStyles,
  memoizeControl,
  OrganizationPlate,
  StrengthFigure,
  Surface,
  Text,
} from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { RowStatusKeys } from './row-status-keys';
import { UnitLocationText } from './unit-location-text';
import { UnitStateCell } from './unit-state-badge';

interface UnitRowProps extends UnitListItem {
  onPress?: (unit: Unit) => void;
  /** A further control, in its own cell at the end. */
  action?: ReactNode;
  isSelected?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  isDisabled?: boolean;
  /** One line in columns, for the full width of a tablet. */
  hasColumns?: boolean;
  /** With `onChangeStatus`, makes the state cell a key. */
  onToggleStatusKeys?: (unit: Unit) => void;
  onChangeStatus?: (unit: Unit, status: PresentStatus) => void;
  hasStatusKeys?: boolean;
}

const STATE_CELL_WIDTHS = { stacked: 102, singleLine: 240 };

const styles = StyleSheet.create({
  // Three lines of text fit, so a destination does not change the height.
  row: { flexDirection: 'row', gap: SPACING.gap, minHeight: 61 },
  singleLineRow: { minHeight: TARGET_SIZES.standard },
  surface: { flex: 1, minWidth: 0, flexDirection: 'row' },
  content: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  lastWord: { flexShrink: 0 },
  summary: { lineHeight: 18 },
  strengthColumn: { width: 96 },
  actionCell: { justifyContent: 'center' },
});

/** A long title is truncated before its last word, which tells the callsigns of one station apart. */
function renderTitle(unit: Unit, style?: ViewStyle): ReactNode {
  const [start, lastWord] = getUnitTitle(unit).split(/(?= \S{1,12}$)/);
  return (
    <View style={[layoutStyles.row, style]}>
      <Text variant="label" numberOfLines={1}>
        {start}
      </Text>
      <Text variant="label" style={styles.lastWord}>
        {lastWord}
      </Text>
    </View>
  );
}

function renderColumns(item: UnitListItem, summary: string): ReactNode {
  return (
    <>
      {renderTitle(item.unit, layoutStyles.fill)}
      <View style={styles.strengthColumn}>
        <StrengthFigure strength={item.unit} variant="label" />
      </View>
      <Text variant="detail" color="secondaryInk" numberOfLines={1} style={layoutStyles.fill}>
        {summary}
      </Text>
      <View style={layoutStyles.fill}>
        <UnitLocationText item={item} />
      </View>
    </>
  );
}

function renderLines(item: UnitListItem, summary: string): ReactNode {
  return (
    <View style={layoutStyles.fill}>
      {renderTitle(item.unit)}
      <Text variant="detail" color="secondaryInk" numberOfLines={1} style={styles.summary}>
        <StrengthFigure strength={item.unit} variant="tag" />
        {summary && ` · ${summary}`}
      </Text>
      <UnitLocationText item={item} />
    </View>
  );
}

export const UnitRow = memoizeControl(function UnitRow(props: UnitRowProps): ReactNode {
  const {
    unit,
    onPress,
    action,
    isSelected,
    isChecked,
    hasColumns = false,
    onToggleStatusKeys,
    hasStatusKeys,
  } = props;
  const isCheckbox = isChecked !== undefined;
  const summary = joinTextParts([isCheckbox && unit.org_abbreviation, formatUnitSummary(unit)]);
  const fontScale = Math.min(Math.max(Dimensions.get('window').fontScale, 1), MAX_FONT_SCALES.fixedWidth);
  const stateCell = (
    <UnitStateCell
      unit={unit}
      width={fontScale * STATE_CELL_WIDTHS[hasColumns ? 'singleLine' : 'stacked']}
      isSingleLine={hasColumns}
      onPress={onToggleStatusKeys && (() => onToggleStatusKeys(unit))}
      isExpanded={hasStatusKeys}
    />
  );
  const content = (
    <>
      {isCheckbox ? (
        <CheckMark isChecked={isChecked} />
      ) : (
        <OrganizationPlate abbreviation={unit.org_abbreviation} color={unit.org_color} />
      )}
      {(hasColumns ? renderColumns : renderLines)(props, summary)}
    </>
  );
  return (
    <View testID="unit-row" style={[styles.row, hasColumns && styles.singleLineRow]}>
      {hasStatusKeys ? (
        <RowStatusKeys unit={unit} onSelect={(status) => props.onChangeStatus?.(unit, status)} />
      ) : (
        <Surface
          {...(isCheckbox && { role: 'checkbox', 'aria-checked': isChecked })}
          {...(isSelected && { 'aria-current': true, accessibilityState: { selected: true } })}
          kind={isSelected ? 'selected' : 'neutral'}
          isLarge
          isDisabled={props.isDisabled}
          onPress={onPress && (() => onPress(unit))}
          style={onToggleStatusKeys ? styles.content : styles.surface}
        >
          {onToggleStatusKeys ? content : <View style={styles.content}>{content}</View>}
          {!onToggleStatusKeys && stateCell}
        </Surface>
      )}
      {onToggleStatusKeys && stateCell}
      {!!action && (
        <Surface kind="neutral" style={styles.actionCell}>
          {action}
        </Surface>
      )}
    </View>
  );
});
