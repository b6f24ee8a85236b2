/** Undefined for a stored value that is missing, damaged or of the wrong shape. */
export function parseStored<T>(
  text: string | null | undefined,
  isWhole: (value: T) => boolean,
): T | undefined {
  try {
    const value = JSON.parse(text ?? '') as T;
    return isWhole(value) ? value : undefined;
  } catch {
    return undefined;
  }
}
