import type { IdentityQuestions } from '../../core/check-in/list-identity-questions';
import type { AnnouncedUnit, Unit } from '../../domain/entities/unit';
import { combineRecords, type FieldChoices } from '../../domain/identity/combine-records';
import type { UnitMatch } from '../../domain/identity/match-unit';
import type { UnitRecord } from '../../domain/identity/unit-identity';
import type { Language } from '../../domain/language';
import { checkInMessages } from '../../i18n/check-in-messages';
import type { PromptForIdentity } from '../identity/use-identity-dialog';

interface SameUnitAnswer<Known> {
  unit: Known;
  choices: FieldChoices;
}

export interface IdentityAnswers {
  /** Set if the entered unit is already present. */
  present?: SameUnitAnswer<Unit>;
  /** The announced unit, combined with the entered values. */
  announcement?: AnnouncedUnit;
  previousUnitId?: string;
  distinctUnitIds: string[];
}

/** Whether exactly one unit has the verdict `match`. The check-in command links that one by itself. */
function hasSingleMatch(matches: readonly UnitMatch<UnitRecord>[]): boolean {
  return matches.filter(({ verdict }) => verdict === 'match').length === 1;
}

/** Asks about each known unit for which the check-in command cannot decide, until one is the same. */
export async function collectIdentityAnswers(
  { candidate, present, announced, departed }: IdentityQuestions,
  promptForIdentity: PromptForIdentity,
  language: Language,
): Promise<IdentityAnswers> {
  const labels = checkInMessages[language].recordLabels;
  const distinctUnitIds: string[] = [];

  async function findSameUnit<Known extends Unit | AnnouncedUnit>(
    matches: readonly UnitMatch<Known>[],
    getLabel: (unit: Known) => string,
    combinesRecords = true,
  ): Promise<SameUnitAnswer<Known> | undefined> {
    for (const { unit } of matches) {
      const choices = await promptForIdentity({
        known: { label: getLabel(unit), record: unit },
        candidate: { label: labels.entered, record: candidate },
        combinesRecords,
      });
      if (choices) return { unit, choices };
      distinctUnitIds.push(unit.id);
    }
    return undefined;
  }

  const presentAnswer = await findSameUnit(present, (unit) => labels.present(unit.unit_number));
  if (presentAnswer) return { present: presentAnswer, distinctUnitIds };

  const equalsAnnouncement = hasSingleMatch(announced) && announced[0]?.differingFields.length === 0;
  const announcedAnswer = await findSameUnit(equalsAnnouncement ? [] : announced, () => labels.announced);
  const departedAnswer = await findSameUnit(
    hasSingleMatch(departed) ? [] : departed,
    (unit) => labels.departed(unit.unit_number),
    false,
  );
  return {
    announcement: announcedAnswer && combineRecords(announcedAnswer.unit, candidate, announcedAnswer.choices),
    previousUnitId: departedAnswer?.unit.id,
    distinctUnitIds,
  };
}
