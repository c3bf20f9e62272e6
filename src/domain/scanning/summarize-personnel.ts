import type { Strength } from '../entities/unit';
import { getStrengthTotal } from '../units/strength';
import type { PersonnelRecord } from './read-record';
import { CONTACT_KIND, ROLE, type PersonRecord } from './record-parts';

/** The only personnel data that the decoder returns: the counts and one contact. */
export interface PersonnelSummary {
  strength: Strength & { total: number };
  listed_person_count: number;
  contact: { name: string; phone: string | null } | null;
  diet: { meat: number; vegetarian: number; vegan: number };
  accommodation: { male: number; female: number; diverse: number };
}

function countPersons(
  persons: readonly PersonRecord[],
  field: 'role' | 'diet' | 'gender',
  code: number,
): number {
  return persons.filter((person) => person[field] === code).length;
}

function getStrength({ manualStrength, persons }: PersonnelRecord): Strength {
  const leaders = countPersons(persons, 'role', ROLE.leader);
  const subleaders = countPersons(persons, 'role', ROLE.subleader);
  return manualStrength ?? { leaders, subleaders, crew: persons.length - leaders - subleaders };
}

function getDiet({ manualDiet, persons }: PersonnelRecord, strengthTotal: number): PersonnelSummary['diet'] {
  const { vegetarian, vegan } = manualDiet ?? {
    vegetarian: countPersons(persons, 'diet', 1),
    vegan: countPersons(persons, 'diet', 2),
  };
  const total = manualDiet ? strengthTotal : persons.length;
  return { meat: Math.max(0, total - vegetarian - vegan), vegetarian, vegan };
}

function findContact(persons: readonly PersonRecord[]): PersonnelSummary['contact'] {
  const rankedPersons = [ROLE.leader, ROLE.subleader].flatMap((rank) =>
    persons.filter(({ role }) => role === rank),
  );
  const person =
    [...rankedPersons, ...persons].find(({ contacts }) => contacts.length > 0) ??
    (persons.length === 1 ? persons : rankedPersons)[0];
  if (!person) return null;
  const phones = person.contacts.filter(({ kind, value }) => kind <= CONTACT_KIND.landline && value);
  return {
    name: person.name,
    phone: (phones.find(({ isOfficial }) => isOfficial) ?? phones[0])?.value ?? null,
  };
}

export function summarizePersonnel(personnel: PersonnelRecord): PersonnelSummary {
  const { persons, manualAccommodation } = personnel;
  const strength = getStrength(personnel);
  const total = getStrengthTotal(strength);
  return {
    strength: { ...strength, total },
    listed_person_count: persons.length,
    contact: findContact(persons),
    diet: getDiet(personnel, total),
    accommodation: manualAccommodation ?? {
      male: countPersons(persons, 'gender', 0),
      female: countPersons(persons, 'gender', 1),
      diverse: countPersons(persons, 'gender', 2),
    },
  };
}
