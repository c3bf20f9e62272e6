import { createContext, useState, type ComponentProps, type ReactNode } from 'react';
import { useApplication, useRequiredContext } from '../application/application-context';
import { UnitRow } from './unit-row';

type StatusKeysState = [openUnitId: string | null, setOpenUnitId: (unitId: string | null) => void];

const StatusKeysContext = createContext<StatusKeysState | null>(null);

/** Holds which row shows its status keys, so that a change does not render the list. */
export function StatusKeysProvider({ children }: { children: ReactNode }): ReactNode {
  return <StatusKeysContext value={useState<string | null>(null)}>{children}</StatusKeysContext>;
}

/** A `UnitRow` whose state cell opens the status keys, if it has `onChangeStatus`. */
export function StatusKeysRow({
  onPress,
  onChangeStatus,
  ...rowProps
}: ComponentProps<typeof UnitRow>): ReactNode {
  const { repeatedTaps } = useApplication();
  const [openUnitId, setOpenUnitId] = useRequiredContext(StatusKeysContext, 'StatusKeysContext');
  const hasStatusKeys = rowProps.unit.id === openUnitId;
  return (
    <UnitRow
      {...rowProps}
      onPress={(unit) => {
        setOpenUnitId(null);
        onPress?.(unit);
      }}
      {...(onChangeStatus && {
        hasStatusKeys,
        onToggleStatusKeys: ({ id }) => setOpenUnitId(hasStatusKeys ? null : id),
        onChangeStatus(unit, status) {
          repeatedTaps.blockRepeatedTap();
          setOpenUnitId(null);
          onChangeStatus(unit, status);
        },
      })}
    />
  );
}
