/** The body of a PATCH. An untouched field is left out, so it cannot undo a change made elsewhere. */
export function pickChangedFields<Fields extends object>(
  fields: Fields,
  saved: Partial<Record<keyof Fields, unknown>>
) {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => value !== saved[name as keyof Fields]
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
