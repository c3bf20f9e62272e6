import type { CheckInInput } from '../../src/domain/check-in/check-in-schema';
import { parseStrength } from '../../src/domain/check-in/parse-strength';
import { CONTACT_NAMES, SAMPLE_CONTACT_NAME, TOWN_NAMES } from './sample-texts';
import type { Simulation } from './simulation';

type UnitTemplate = [
  org: string,
  callsignPrefix: string,
  typeCode: number,
  strength: string,
  ...vehicleTypes: string[],
];

const UNIT_TEMPLATES: readonly UnitTemplate[] = [
  ['FW', 'Florian', 44, '0/1/8', 'LF 20'],
  ['THW', 'Heros', 51, '0/2/7', 'GKW', 'Anh NEA'],
  ['DRK', 'Rotkreuz', 83, '0/1/1', 'RTW'],
  ['FW', 'Florian', 11, '1/1/2', 'ELW 1'],
  ['DLRG', 'Pelikan', 58, '0/1/4', 'GW-W', 'MZB'],
  ['FW', 'Florian', 46, '0/1/8', 'HLF 20'],
  ['THW', 'Heros', 43, '0/3/9', 'MLW IV', 'LKW Lbw', 'Anh SwPu'],
  ['JUH', 'Akkon', 96, '0/1/5', 'GW-San'],
  ['FW', 'Florian', 74, '0/1/5', 'GW-L2'],
  ['MHD', 'Johannes', 64, '0/1/5', 'GW-V', 'FKH'],
  ['FW', 'Florian', 10, '1/3/18', 'ELW 1', 'LF 10', 'LF 20 KatS'],
  ['ASB', 'Sama', 85, '0/0/2', 'KTW-B'],
  ['FW', 'Florian', 48, '0/1/5', 'TSF-W'],
];

const UNITS_PER_FORMATION = 6;
const UNITS_PER_TOWN = 4;

/** Each `unitIndex` gives another callsign and other plates. */
export function buildCheckInInput({ random, texts }: Simulation, unitIndex: number): CheckInInput {
  const template = UNIT_TEMPLATES[unitIndex % UNIT_TEMPLATES.length] as UnitTemplate;
  const [org, callsignPrefix, typeCode, strength, ...vehicleTypes] = template;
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
  const hasContact = unitIndex === 0 || random.drawBoolean(0.6);
  return {
    org,
    ...parseStrength(strength),
    callsign: `${callsignPrefix} ${town} ${Math.floor(townIndex / TOWN_NAMES.length) + 1}/${typeCode}`,
    vehicle: firstVehicle?.type,
    plate: firstVehicle?.plate,
    additional_vehicles: additionalVehicles,
    home_station: town,
    formation: formationIndex % 2 === 1 ? texts.formation((formationIndex + 1) / 2) : null,
    parking_area: `${random.pickItem(['A', 'B', 'C', 'D'])}${random.drawInteger(1, 12)}`,
    ...(hasContact && {
      contact_name: unitIndex === 0 ? SAMPLE_CONTACT_NAME : random.pickItem(CONTACT_NAMES),
      contact_phone: `0171 39200${random.drawInteger(10, 99)}`,
    }),
    notes: random.drawBoolean(0.15) ? random.pickItem(texts.notes) : null,
    vegetarian_count: random.drawBoolean(0.4) ? 1 : null,
  };
}
