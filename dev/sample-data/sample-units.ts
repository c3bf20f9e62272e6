import type { CheckInInput } from '../../src/domain/check-in/check-in-schema';
import { parseStrength } from '../../src/domain/check-in/parse-strength';
import { HOUR_MS, toTimestamp } from '../../src/domain/time/timestamp';
import { CONTACT_NAMES, SAMPLE_CONTACT_NAME, TOWN_NAMES, type TaskKind } from './sample-texts';
import type { Simulation } from './simulation';

type UnitTemplate = [
  taskKind: TaskKind,
  org: string,
  callsignPrefix: string,
  typeCode: number,
  strength: string,
  ...vehicleTypes: string[],
];

const UNIT_TEMPLATES: readonly UnitTemplate[] = [
  ['sandbagging', 'FW', 'Florian', 44, '0/1/8', 'LF 20'],
  ['lighting', 'THW', 'Heros', 51, '0/2/7', 'GKW', 'Anh NEA'],
  ['medical', 'DRK', 'Rotkreuz', 83, '0/1/1', 'RTW'],
  ['reconnaissance', 'FW', 'Florian', 11, '1/1/2', 'ELW 1'],
  ['evacuation', 'DLRG', 'Pelikan', 58, '0/1/4', 'GW-W', 'MZB'],
  ['sandbagging', 'FW', 'Florian', 46, '0/1/8', 'HLF 20'],
  ['pumping', 'THW', 'Heros', 43, '0/3/9', 'MLW IV', 'LKW Lbw', 'Anh SwPu'],
  ['medical', 'JUH', 'Akkon', 96, '0/1/5', 'GW-San'],
  ['supply', 'FW', 'Florian', 74, '0/1/5', 'GW-L2'],
  ['supply', 'MHD', 'Johannes', 64, '0/1/5', 'GW-V', 'FKH'],
  ['sandbagging', 'FW', 'Florian', 10, '1/3/18', 'ELW 1', 'LF 10', 'LF 20 KatS'],
  ['medical', 'ASB', 'Sama', 85, '0/0/2', 'KTW-B'],
  ['sandbagging', 'FW', 'Florian', 48, '0/1/5', 'TSF-W'],
  ['pumping', 'FW', 'Florian', 65, '0/1/2', 'WLF', 'AB-HFS'],
  ['sandbagging', 'FW', 'Florian', 19, '0/2/18'],
];

const UNITS_PER_FORMATION = 6;
const UNITS_PER_TOWN = 4;

function getTemplate(unitIndex: number): UnitTemplate {
  return UNIT_TEMPLATES[unitIndex % UNIT_TEMPLATES.length] as UnitTemplate;
}

export function getTaskKind(unitIndex: number): TaskKind {
  return getTemplate(unitIndex)[0];
}

/** Each `unitIndex` gives another callsign and other plates. */
export function buildCheckInInput({ random, texts, endMs }: Simulation, unitIndex: number): CheckInInput {
  const [taskKind, org, callsignPrefix, typeCode, strength, ...vehicleTypes] = getTemplate(unitIndex);
  const unitTypes: Partial<Record<TaskKind, string>> = texts.unitTypes;
  const townIndex = Math.floor(unitIndex / UNITS_PER_TOWN);
  const town = TOWN_NAMES[townIndex % TOWN_NAMES.length] as string;
  const [firstVehicle, ...additionalVehicles] = vehicleTypes.map((type, vehicleIndex) => ({
    type,
    plate:
      org === 'THW'
        ? `THW-${80_000 + 3 * unitIndex + vehicleIndex}`
        : `${town.slice(0, 3).toUpperCase()}-${org.charAt(0)}${'WKS'.charAt(vehicleIndex)} ${101 + unitIndex}`,
  }));
  const formationIndex = Math.floor(unitIndex / UNITS_PER_FORMATION);
  const hasContact = unitIndex === 0 || random.generateBoolean(0.85);
  return {
    org,
    ...parseStrength(strength),
    callsign: `${callsignPrefix} ${town} ${Math.floor(townIndex / TOWN_NAMES.length) + 1}/${typeCode}`,
    vehicle: firstVehicle?.type,
    plate: firstVehicle?.plate,
    additional_vehicles: additionalVehicles,
    unit_type: unitTypes[taskKind],
    available_until:
      unitIndex % 8 === 1
        ? toTimestamp((Math.floor(endMs / HOUR_MS) + 20 + 24 * (townIndex % 3)) * HOUR_MS)
        : null,
    home_station: town,
    formation: formationIndex % 2 === 1 ? texts.formation((formationIndex + 1) / 2) : null,
    parking_area: `${random.pickItem(['A', 'B', 'C', 'D'])}${random.generateInteger(1, 12)}`,
    ...(hasContact && {
      contact_name: unitIndex === 0 ? SAMPLE_CONTACT_NAME : random.pickItem(CONTACT_NAMES),
      contact_phone: `0171 39200${random.generateInteger(10, 99)}`,
    }),
    notes: random.generateBoolean(0.15) ? random.pickItem(texts.notes) : null,
    diesel_liters: taskKind === 'pumping' ? 120 : null,
    bed_count: unitIndex % 20 === 4 ? 2 : null,
    vegetarian_count: random.generateBoolean(0.4) ? 1 : null,
  };
}
