/** @jsxImportSource preact */
import { Minus, Plus } from 'lucide-preact';
import type { ComponentChildren } from 'preact';
import { readStrength } from '../../../domain/check-in/form-updates';
import { RANKS } from '../../../domain/check-in/parse-strength';
import {
  listStrengthInterpretations,
  readStepperStrength,
  setRankCount,
} from '../../../domain/check-in/strength-input';
import type { Strength } from '../../../domain/entities/unit';
import { checkInFormMessages } from '../../../i18n/check-in-form-messages';
import { checkInMessages } from '../../../i18n/check-in-messages';
import { commonMessages } from '../../../i18n/common-messages';
import { StrengthFigure } from '../../shared/figures';
import { useMessages } from '../../shared/preferences';
import { TextField } from '../../shared/text-field';
import type { DraftEditor } from './use-draft-editor';

export function StrengthField({
  editor: { draft, errors, updateDraft },
}: {
  editor: DraftEditor;
}): ComponentChildren {
  const { fields } = useMessages(checkInFormMessages);
  const { increase, decrease } = useMessages(commonMessages);
  const strength = readStrength(draft.strength);
  const stepRank = (rank: keyof Strength, step: number): void =>
    updateDraft({ strength: setRankCount(draft.strength, rank, strength[rank] + step) });
  return (
    <div className="tile fields">
      <div className="columns">
        <TextField
          label={fields.strength}
          placeholder={useMessages(checkInMessages).strengthPlaceholder}
          value={draft.strength}
          error={errors.strength}
          onChange={(text) => updateDraft({ strength: text })}
        />
        <p className="figure entered-strength" aria-live="polite">
          <StrengthFigure strength={strength} />
        </p>
      </div>
      <div className="chips">
        {listStrengthInterpretations(draft.strength).map((text) => (
          <button key={text} type="button" onClick={() => updateDraft({ strength: text })}>
            {text}
          </button>
        ))}
      </div>
      <div className="columns steppers">
        {RANKS.map((rank) => (
          <div key={rank} className="stepper">
            <p className="label detail">{`${fields[rank]}: ${strength[rank]}`}</p>
            <button
              type="button"
              aria-label={decrease(fields[rank])}
              disabled={strength[rank] === 0}
              onClick={() => stepRank(rank, -1)}
            >
              <Minus />
            </button>
            <button
              type="button"
              aria-label={increase(fields[rank])}
              disabled={!readStepperStrength(draft.strength)}
              onClick={() => stepRank(rank, 1)}
            >
              <Plus />
            </button>
          </div>
        ))}
      </div>
    </div>
  );
}
