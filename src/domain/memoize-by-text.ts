export const MAX_MEMOIZED_TEXT_COUNT = 20_000;

/** Caches the results of a pure function. Callers share them and must not mutate them. A full cache is cleared. */
export function memoizeByText<Result extends NonNullable<unknown>>(
  computeResult: (text: string) => Result,
): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text) => {
    let result = resultsByText.get(text);
    if (result === undefined) {
      if (resultsByText.size === MAX_MEMOIZED_TEXT_COUNT) resultsByText.clear();
      resultsByText.set(text, (result = computeResult(text)));
    }
    return result;
  };
}
