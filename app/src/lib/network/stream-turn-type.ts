export interface TurnTaker {
  /** Keeps the connection open until the signal aborts, when another tab takes over. */
  hold(until: AbortSignal): void;
  /** Receives the messages that the connected tab passes on. */
  hear(news: string): void;
}

export interface Turn {
  passOn(news: string): void;
  leave(): void;
}
