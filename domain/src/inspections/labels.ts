/**
 * What an area's label holds: a link, so that a phone's ordinary camera can open it too. Where the
 * server has no address that phones can reach, it is a link into the app.
 */
export function labelLink(serverUrl: string | null, areaId: string): string {
  return serverUrl ? `${serverUrl}/scan/${areaId}` : `workplace-safety://scan/${areaId}`;
}

const LABEL = /^(?:https?:\/\/\S+\/|workplace-safety:\/\/)scan\/([\w-]{1,80})$/;

/** The host is ignored: labels outlive a change of address, and the link is never followed. */
export function areaIdIn(scanned: string): string | null {
  return LABEL.exec(scanned.trim())?.[1] ?? null;
}
