/** One organisation's messages that could be sent now. */
export interface Backlog {
  orgId: string;
  count: number;
  /** How many of them are urgent. Those go first within the organisation. */
  urgent: number;
}

/**
 * Shares a gateway's capacity among organisations. Each place goes to the one that has waited
 * longest, and every other place is kept for those with something urgent.
 */
export function takeTurns(): (backlogs: Backlog[], places: number) => Map<string, number> {
  const lastTurn = new Map<string, number>();
  let turn = 0;
  const servedAt = ({ orgId }: Backlog): number => lastTurn.get(orgId) ?? 0;

  return (backlogs, places) => {
    const shares = new Map<string, number>();
    const shareOf = ({ orgId }: Backlog): number => shares.get(orgId) ?? 0;
    for (let place = 0; place < places; place++) {
      const waiting = backlogs
        .filter((backlog) => shareOf(backlog) < backlog.count)
        .sort((a, b) => servedAt(a) - servedAt(b) || b.urgent - a.urgent);
      const urgent = turn % 2 === 0 && waiting.find((backlog) => shareOf(backlog) < backlog.urgent);
      const next = urgent || waiting[0];
      if (!next) break;
      shares.set(next.orgId, shareOf(next) + 1);
      lastTurn.set(next.orgId, ++turn);
    }
    return shares;
  };
}
