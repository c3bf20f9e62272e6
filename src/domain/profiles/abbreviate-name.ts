const MAX_NAME_LENGTH = 8;

/** The longest form of a name that fits the header: `Kim Lee`, `Alex E.` or `MML`. */
export function abbreviateName(name: string): string {
  const words = name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  if (name.length <= MAX_NAME_LENGTH || words.length < 2) return name;
  const initials = words.map(([initial]) => initial);
  const shortName = `${words[0]} ${initials.at(-1)}.`;
  return shortName.length <= MAX_NAME_LENGTH ? shortName : initials.join('');
}
