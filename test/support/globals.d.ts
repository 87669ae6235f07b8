/** Provided by TimeZoneEnvironment. */
declare function setTimeZone(name: string): void;
