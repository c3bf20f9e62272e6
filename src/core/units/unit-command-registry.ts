import { correctFacts } from '../history/correct-facts';
import { correctStatusStarts } from '../history/correct-status-starts';
import { redateEntries } from '../history/redate-entries';
import { revertEntries } from '../history/revert-entries';
import { changeCrew } from './change-crew';
import { checkOutUnits, voidUnit } from './checkout-commands';
import { joinUnits } from './join-units';
import { splitUnit } from './split-unit';
import { changeUnitStatus, setRestPeriod } from './status-commands';
import { updateUnit } from './update-unit';

export const UNIT_COMMANDS = {
  changeUnitStatus,
  setRestPeriod,
  changeCrew,
  checkOutUnits,
  voidUnit,
  updateUnit,
  splitUnit,
  joinUnits,
  correctFacts,
  correctStatusStarts,
  redateEntries,
  revertEntries,
};
