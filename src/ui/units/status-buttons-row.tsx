import { createContext, useState, type ComponentProps, type ReactNode } from 'react';
import { useApplication, useRequiredContext } from '../application/application-context';
import { UnitRow } from './unit-row';

type StatusButtonsState = [openUnitId: string | null, setOpenUnitId: (unitId: string | null) => void];

const StatusButtonsContext = createContext<StatusButtonsState | null>(null);

/** Holds which row shows its status buttons, so that a change does not render the list. */
export function StatusButtonsProvider({ children }: { children: ReactNode }): ReactNode {
  return <StatusButtonsContext value={useState<string | null>(null)}>{children}</StatusButtonsContext>;
}

/** A `UnitRow` whose state cell opens the status buttons, if it has `onChangeStatus`. */
export function StatusButtonsRow({
  onPress,
  onChangeStatus,
  ...rowProps
}: ComponentProps<typeof UnitRow>): ReactNode {
  const { repeatedTaps } = useApplication();
  const [openUnitId, setOpenUnitId] = useRequiredContext(StatusButtonsContext, 'StatusButtonsContext');
  const hasStatusButtons = rowProps.unit.id === openUnitId;
  return (
    <UnitRow
      {...rowProps}
      onPress={(unit) => {
        setOpenUnitId(null);
        onPress?.(unit);
      }}
      {...(onChangeStatus && {
        hasStatusButtons,
        onToggleStatusButtons: ({ id }) => setOpenUnitId(hasStatusButtons ? null : id),
        onChangeStatus(unit, status) {
          repeatedTaps.blockRepeatedTap();
          setOpenUnitId(null);
          onChangeStatus(unit, status);
        },
      })}
    />
  );
}
