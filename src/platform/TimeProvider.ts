export interface TimeProvider {
  getNowMs(): number;
  /** Returns the current IANA zone. Hermes's `Date` keeps the zone that it started with. */
  getTimeZone(): string;
}
