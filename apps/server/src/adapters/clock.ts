export interface Clock {
  /** Returns epoch milliseconds, like `Date.now`. */
  now(): number;
}

export const systemClock: Clock = Date;
