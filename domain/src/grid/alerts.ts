/**
 * What a grid officer's alerts about a hazard are filed under. It is not the hazard's own id, so
 * that an officer opening one never counts as somebody at the enterprise having seen it.
 */
export function gridSubjectId(hazardId: string): string {
  return `grid-${hazardId}`.slice(0, 80);
}
