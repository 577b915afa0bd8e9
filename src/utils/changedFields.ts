/** Returns the fields that differ from `initial`, so that a save keeps other users' changes. */
export function getChangedFields<Fields extends object>(
  initial: Fields,
  current: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(current).filter(([name, value]) => value !== initial[name as keyof Fields]),
  ) as Partial<Fields>;
}
