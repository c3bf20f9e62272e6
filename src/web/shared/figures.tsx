/** @jsxImportSource preact */
import type { ComponentChildren } from 'preact';
import type { Strength } from '../../domain/entities/unit';
import { getStrengthTotal } from '../../domain/units/strength';

/** `1/3/9/13` with the total underlined, as on paper forms. */
export function StrengthFigure({ strength }: { strength: Strength }): ComponentChildren {
  return (
    <span className="strength">
      {`${strength.leaders}/${strength.subleaders}/${strength.crew}/`}
      <u>{getStrengthTotal(strength)}</u>
    </span>
  );
}
