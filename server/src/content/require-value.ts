/** Narrows a lookup whose result the seed schemas guarantee. */
export function requireValue<Value>(
  value: Value | undefined,
  description: string,
): Value {
  if (value === undefined) {
    throw new Error(`Missing ${description}`);
  }
  return value;
}
