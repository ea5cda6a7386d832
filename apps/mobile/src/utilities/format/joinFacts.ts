/** "Today · Doubles · 1.2 km". Facts that are absent are left out. */
export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(" · ");
}
