/** A section as the user edited it. */
export interface SectionEdit {
  text: string;
  /** The generated lines that `text` started from. Null for a line that `detachRewrittenLines` has detached. */
  base_lines: (string | null)[];
}

interface RefreshedEdit {
  edit: SectionEdit;
  /** The current form of each line that the user rewrote and whose figures have changed since. */
  outdatedLines: string[];
}

/** -1 unless `line` occurs whole: "Beds: 1" does not occur in "Beds: 12". */
function findLineIndex(text: string, line: string): number {
  const index = text.indexOf(line);
  return index >= 0 && !/^(?:[\p{L}\d/]|[.,:]\d)/u.test(text.slice(index + line.length)) ? index : -1;
}

/**
 * A three-way merge: each generated line that is still intact takes its current form, and the user's text stays. An
 * empty line is absent from the text, and is appended when it gets a value.
 */
export function refreshSectionEdit(
  edit: SectionEdit | null | undefined,
  currentLines: readonly string[],
): RefreshedEdit {
  if (!edit)
    return {
      edit: { text: currentLines.filter(Boolean).join('\n'), base_lines: [...currentLines] },
      outdatedLines: [],
    };
  let { text } = edit;
  const outdatedLines: string[] = [];
  const baseLines = currentLines.map((currentLine, lineIndex) => {
    const baseLine = edit.base_lines[lineIndex];
    if (baseLine === null || baseLine === currentLine) return baseLine;
    if (!baseLine) {
      text = [text, currentLine].filter(Boolean).join('\n');
      return currentLine;
    }
    const index = findLineIndex(text, baseLine);
    if (index < 0) {
      outdatedLines.push(currentLine || baseLine.replace(/:[^]*/, ': –'));
      return baseLine;
    }
    const textBefore = currentLine ? text.slice(0, index) : text.slice(0, index).replace(/\n$/, '');
    text = textBefore + currentLine + text.slice(index + baseLine.length);
    return currentLine;
  });
  return { edit: { text, base_lines: baseLines }, outdatedLines };
}

/** Detaches the rewritten lines from the data, so that they are never reported as outdated again. */
export function detachRewrittenLines({ text, base_lines }: SectionEdit): SectionEdit {
  return {
    text,
    base_lines: base_lines.map((line) => (line !== null && findLineIndex(text, line) >= 0 ? line : null)),
  };
}
