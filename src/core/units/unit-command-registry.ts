import { checkOutUnits, voidUnit } from './checkout-commands';
import { splitUnit } from './split-unit';
import { changeUnitStatus, setRestPeriod } from './status-commands';
import { undoChange } from './undo-change';
import { updateUnit } from './update-unit';

export const UNIT_COMMANDS = {
  changeUnitStatus,
  setRestPeriod,
  checkOutUnits,
  voidUnit,
  updateUnit,
  splitUnit,
  undoChange,
};
