/** What a label is stuck on. */
export interface Labelled {
  kind: 'area' | 'equipment';
  id: string;
}

/** The app's screen for a scanned label. */
function scanPath({ kind, id }: Labelled): `/scan/${string}` {
  return kind === 'area' ? `/scan/${id}` : `/scan/equipment/${id}`;
}

/**
 * What a label holds: a link, so that a phone's ordinary camera can open it too. Where the
 * server has no address that phones can reach, it is a link into the app.
 */
export function labelLink(serverUrl: string | null, labelled: Labelled): string {
  return (serverUrl ?? 'workplace-safety:/') + scanPath(labelled);
}

const LABEL = /^(?:https?:\/\/\S+\/|workplace-safety:\/\/)scan\/(equipment\/)?([\w-]{1,80})$/;

/** The host is ignored: labels outlive a change of address, and the link is never followed. */
export function labelIn(scanned: string): Labelled | null {
  const [, equipment, id] = LABEL.exec(scanned.trim()) ?? [];
  return id ? { kind: equipment ? 'equipment' : 'area', id } : null;
}
