/** The value of a native call, or null if it rejects or is still pending after `timeoutMs`. */
export function resolveWithin<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | null> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(null), timeoutMs);
    void promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timeout));
  });
}
