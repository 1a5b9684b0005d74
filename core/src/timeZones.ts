const OFFSET = /^(?:GMT|UTC)?([+-])(0?\d|1[0-4])(?::?([0-5]\d))?$/i;

/** What a device calls its zone, as one that `dayIn` takes: a name, `+05:30`, or failing that UTC. */
export function usableTimeZone(reported: string): string {
  const timeZone = reported.trim();
  const [, sign, hours, minutes = '00'] = OFFSET.exec(timeZone) ?? [];
  if (sign && hours) return `${sign}${hours.padStart(2, '0')}:${minutes}`;
  try {
    new Intl.DateTimeFormat('en', { timeZone }).format();
    return timeZone;
  } catch {
    return 'UTC';
  }
}
