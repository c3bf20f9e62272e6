import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { StatusCounts } from '../../core/units/count-units';
import { UNIT_STATUS_FILTERS, type UnitStatusFilter } from '../../domain/units/unit-filter';
import { unitListMessages } from '../../i18n/unit-list-messages';
import { SPACING } from '../../theme/scales';
import { useMessages } from '../application';
import { Chip } from '../components';
import type { UnitFilterControl } from './use-unit-filter';

interface StatusFilterStripProps {
  control: UnitFilterControl;
  statusCounts: StatusCounts | undefined;
}

/** Rendered even with a match count of 0, so that their positions are stable. */
const FIXED_FILTERS: readonly UnitStatusFilter[] = ['present', 'available', 'deployed'];

const MIN_CHIP_WIDTH = 96;

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  chips: { flexGrow: 1, flexDirection: 'row', gap: SPACING.gap },
  chip: {
    minWidth: MIN_CHIP_WIDTH,
    flexGrow: 1,
    flexDirection: 'column-reverse',
    gap: 0,
    paddingHorizontal: SPACING.sm,
  },
});

/** Each status filter that matches a unit, with its count. */
export function StatusFilterStrip({ control, statusCounts }: StatusFilterStripProps): ReactNode {
  const { filter, defaultStatus, setParameters } = control;
  const messages = useMessages(unitListMessages);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const fixedFilters = defaultStatus === 'present' ? FIXED_FILTERS : [defaultStatus];
  const filters = UNIT_STATUS_FILTERS.filter(
    (status) =>
      status === filter.status ||
      fixedFilters.includes(status) ||
      (status !== 'all' && statusCounts?.[status]),
  );
  // A route parameter can select a chip outside the viewport.
  const offset = Math.max(0, filters.indexOf(filter.status) - 1) * MIN_CHIP_WIDTH;
  const scrollX = fixedFilters.includes(filter.status) ? 0 : offset;
  useEffect(() => scrollViewRef.current?.scrollTo({ x: scrollX, animated: false }), [scrollX]);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      contentOffset={{ x: scrollX, y: 0 }}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label={messages.quickFilter} style={styles.chips}>
        {filters.map((status) => (
          <Chip
            key={status}
            role="radio"
            label={messages.statusFilters[status]}
            matchCount={statusCounts?.[status]}
            isSelected={status === filter.status}
            onPress={() => setParameters({ status })}
            style={styles.chip}
          />
        ))}
      </View>
    </ScrollView>
  );
}
