import type { ReactNode } from 'react';
import { assertUnitPresent, getUnits } from '../../core/units/get-unit';
import type { Unit } from '../../domain/entities/unit';
import { useCommand, useCoreContext, useDeployment, useRouteState } from '../application';
import { CheckoutDialog } from './checkout-dialog';
import { RestDialog } from './rest-dialog';
import { StatusDialog } from './status-dialog';

const DIALOGS = { status: StatusDialog, rest: RestDialog, checkout: CheckoutDialog };

type DialogName = keyof typeof DIALOGS;

interface UnitDialogControl {
  /** Render it once; null while no dialog is open. */
  dialog: ReactNode;
  openDialog: (name: DialogName, unitIds: readonly string[]) => void;
}

/**
 * Opens a dialog on the units as they are stored at that moment, leaving out those that have checked out. `ownerName`
 * distinguishes the callers in one route.
 */
export function useUnitDialog(ownerName: string, onDone?: () => void): UnitDialogControl {
  const { database } = useCoreContext();
  const { deployment } = useDeployment();
  const [request, setRequest] = useRouteState<{ name: DialogName; units: Unit[] } | null>(
    `unit-dialog:${ownerName}`,
    null,
  );
  const openCommand = useCommand(async (name: DialogName, unitIds: readonly string[]) => {
    const selectedUnits = await getUnits(database, deployment.id, unitIds);
    const units = selectedUnits.filter(({ status }) => status !== 'checked_out');
    if (units.length === 0) selectedUnits.forEach(assertUnitPresent);
    setRequest({ name, units });
  });

  function finishDialog(): void {
    setRequest(null);
    onDone?.();
  }

  const UnitDialog = request && DIALOGS[request.name];
  return {
    dialog: UnitDialog && (
      <UnitDialog units={request.units} onClose={() => setRequest(null)} onDone={finishDialog} />
    ),
    openDialog: openCommand.run,
  };
}
