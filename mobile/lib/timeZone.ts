import { getCalendars } from 'expo-localization';

/** The account's day, and so its cap on points, is counted in this zone. */
export function deviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
