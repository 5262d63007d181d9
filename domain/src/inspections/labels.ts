/** What an area's label holds: a link, so that a phone's ordinary camera can open it too. */
export function labelLink(serverUrl: string, areaId: string): string {
  return `${serverUrl}/scan/${areaId}`;
}

/** The host is ignored: labels outlive a change of address, and the link is never followed. */
export function areaIdIn(scanned: string): string | null {
  return /^https?:\/\/\S+\/scan\/([\w-]{1,80})$/.exec(scanned.trim())?.[1] ?? null;
}
