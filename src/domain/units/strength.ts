import type { Strength } from '../entities/unit';

export function getStrengthTotal({ leaders, subleaders, crew }: Strength): number {
  return leaders + subleaders + crew;
}

export function sumStrengths(strengths: Iterable<Strength>): Strength {
  const sum = { leaders: 0, subleaders: 0, crew: 0 };
  for (const strength of strengths) {
    sum.leaders += strength.leaders;
    sum.subleaders += strength.subleaders;
    sum.crew += strength.crew;
  }
  return sum;
}

export function subtractStrength(total: Strength, part: Strength): Strength {
  return {
    leaders: total.leaders - part.leaders,
    subleaders: total.subleaders - part.subleaders,
    crew: total.crew - part.crew,
  };
}

/** Example: `1/3/9/13`. */
export function formatStrength(strength: Strength): string {
  return `${strength.leaders}/${strength.subleaders}/${strength.crew}/${getStrengthTotal(strength)}`;
}
