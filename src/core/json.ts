/** For saved text that may be missing or damaged. */
export function jsonOrUndefined(text: string | null | undefined): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
