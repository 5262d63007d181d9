/** Joins the facts that are known on one line. */
export function factLine(...facts: (string | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
