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
  OrganizationBadge,
  StrengthFigure,
  Surface,
  Text,
} from '../components';
import { getUnitTitle } from '../identity/get-unit-title';
import { RowStatusButtons } from './row-status-buttons';
import { UnitLocationText } from './unit-location-text';
import { UnitStateBadge, UnitStateCell } from './unit-state-badge';

interface UnitRowProps extends UnitListItem {
  onPress?: (unit: Unit) => void;
  /** A further control. It takes the last cell, and the state becomes a badge below the text. */
  action?: ReactNode;
  isSelected?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  isDisabled?: boolean;
  /** One line in columns, for the full width of a tablet. */
  hasColumns?: boolean;
  /** With `onChangeStatus`, makes the state cell a button. */
  onToggleStatusButtons?: (unit: Unit) => void;
  onChangeStatus?: (unit: Unit, status: PresentStatus) => void;
  hasStatusButtons?: boolean;
}

const STATE_CELL_WIDTHS = { stacked: 102, singleLine: 232 };
/** At 360 dp, a callsign of about 24 characters fits. */
const TITLE_FONT_SIZE = 16;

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
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.gap,
  },
  checkboxContent: { paddingLeft: SPACING.sm },
  paddedLines: { paddingVertical: SPACING.sm, gap: SPACING.gap, alignItems: 'flex-start' },
  title: { fontSize: TITLE_FONT_SIZE },
  lastWord: { flexShrink: 0, fontSize: TITLE_FONT_SIZE },
  summary: { lineHeight: 18 },
  wideColumn: { flex: 1.4, minWidth: 0 },
  strengthColumn: { width: 88 },
  actionCell: { justifyContent: 'center' },
});

/** A long title is truncated before its last word, which tells the callsigns of one station apart. */
function renderTitle(unit: Unit, style?: ViewStyle): ReactNode {
  const [start, lastWord] = getUnitTitle(unit).split(/(?= \S{1,12}$)/);
  return (
    <View style={[layoutStyles.row, style]}>
      <Text variant="label" numberOfLines={1} style={styles.title}>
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
      {renderTitle(item.unit, styles.wideColumn)}
      <View style={styles.strengthColumn}>
        <StrengthFigure strength={item.unit} variant="label" />
      </View>
      <Text variant="detail" color="secondaryText" numberOfLines={1} style={styles.wideColumn}>
        {summary}
      </Text>
      <View style={layoutStyles.fill}>
        <UnitLocationText item={item} />
      </View>
    </>
  );
}

function renderLines(item: UnitListItem, summary: string, hasStateBadge: boolean): ReactNode {
  const { unit, task, reservedTask } = item;
  // Without a location, a second line of the title does not change the height.
  const isTitleWrapping = hasStateBadge || !(task || reservedTask || unit.parking_area);
  return (
    <View style={[layoutStyles.fill, hasStateBadge && styles.paddedLines]}>
      {isTitleWrapping ? (
        <Text variant="label" style={styles.title}>
          {getUnitTitle(unit)}
        </Text>
      ) : (
        renderTitle(unit)
      )}
      <Text variant="detail" color="secondaryText" numberOfLines={1} style={styles.summary}>
        <StrengthFigure strength={item.unit} variant="tag" />
        {summary && ` · ${summary}`}
      </Text>
      <UnitLocationText item={item} />
      {hasStateBadge && <UnitStateBadge unit={unit} />}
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
    onToggleStatusButtons,
    hasStatusButtons,
  } = props;
  const isCheckbox = isChecked !== undefined;
  const summary = joinTextParts([isCheckbox && unit.org_abbreviation, formatUnitSummary(unit)]);
  const fontScale = Math.min(Math.max(Dimensions.get('window').fontScale, 1), MAX_FONT_SCALES.fixedWidth);
  const stateCell = !action && (
    <UnitStateCell
      unit={unit}
      width={fontScale * STATE_CELL_WIDTHS[hasColumns ? 'singleLine' : 'stacked']}
      isSingleLine={hasColumns}
      onPress={onToggleStatusButtons && (() => onToggleStatusButtons(unit))}
      isExpanded={hasStatusButtons}
    />
  );
  const content = (
    <>
      {isCheckbox ? (
        <CheckMark isChecked={isChecked} />
      ) : (
        <OrganizationBadge abbreviation={unit.org_abbreviation} color={unit.org_color} />
      )}
      {hasColumns ? renderColumns(props, summary) : renderLines(props, summary, !!action)}
    </>
  );
  return (
    <View testID="unit-row" style={[styles.row, hasColumns && styles.singleLineRow]}>
      {hasStatusButtons ? (
        <RowStatusButtons unit={unit} onSelect={(status) => props.onChangeStatus?.(unit, status)} />
      ) : (
        <Surface
          {...(isCheckbox && { role: 'checkbox', 'aria-checked': isChecked })}
          {...(isSelected && { 'aria-current': true, accessibilityState: { selected: true } })}
          kind={isSelected ? 'selected' : 'neutral'}
          isLarge
          isDisabled={props.isDisabled}
          onPress={onPress && (() => onPress(unit))}
          style={onToggleStatusButtons ? styles.content : styles.surface}
        >
          {onToggleStatusButtons ? (
            content
          ) : (
            <View style={[styles.content, isCheckbox && styles.checkboxContent]}>{content}</View>
          )}
          {!onToggleStatusButtons && stateCell}
        </Surface>
      )}
      {onToggleStatusButtons && stateCell}
      {!!action && (
        <Surface kind="neutral" style={styles.actionCell}>
          {action}
        </Surface>
      )}
    </View>
  );
});
