export interface TurnTaker {
  /** Holds the connection until the signal says that the turn is over. */
  hold(until: AbortSignal): void;
  /** Hears what the holder passes on. */
  hear(news: string): void;
}

export interface Turn {
  passOn(news: string): void;
  leave(): void;
}
