export const ORGANISATION_PARAMETER = 'org';

// Enough to tell one person's organisations apart, and an SMS is paid for by length.
const ID_CHARACTERS = 8;

/** The app's address for an alert. It opens in the right organisation for a person with several. */
export function linkTo({ path, orgId }: { path: string; orgId: string }): string {
  const joint = path.includes('?') ? '&' : '?';
  return `${path}${joint}${ORGANISATION_PARAMETER}=${orgId.slice(0, ID_CHARACTERS)}`;
}
