import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayAfter, dayIn, firstCrowding, startOfDayIn } from '../src';

test.each([
  ['America/Los_Angeles', '2027-01-19', '2027-01-19T08:00:00.000Z'],
  ['Pacific/Kiritimati', '2027-01-19', '2027-01-18T10:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-19', '2027-01-18T18:15:00.000Z'],
  // The clocks go from 23:59 to 01:00.
  ['America/Havana', '2027-03-14', '2027-03-14T05:00:00.000Z'],
  // Midnight comes twice.
  ['America/Havana', '2027-11-07', '2027-11-07T04:00:00.000Z'],
  ['Atlantic/Azores', '2027-10-31', '2027-10-31T00:00:00.000Z'],
])('in %s, %s starts at %s', (zone, day, instant) => {
  expect(startOfDayIn(zone, day).toISOString()).toBe(instant);
});

test('a day starts where the one before it ends, in any time zone', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(zones, fc.integer({ min: 0, max: 730 }), (zone, count) => {
      const day = dayAfter('2027-01-01', count);
      const start = startOfDayIn(zone, day);
      expect(dayIn(zone, start)).toBe(day);
      expect(dayIn(zone, new Date(start - 1))).toBe(dayAfter(day, -1));
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('crowding is found at the first instant that a count of every instant finds', () => {
  const time = fc.integer({ min: 0, max: 12 });
  const period = fc.tuple(time, time).map(([start, length]) => ({
    startsAt: new Date(start),
    endsAt: new Date(start + length + 1),
  }));
  const runs = ({ startsAt, endsAt }, at) => startsAt <= at && at < endsAt;
  fc.assert(
    fc.property(period, fc.array(period, { maxLength: 5 }), time, (wanted, others, now) => {
      const expected = Array.from({ length: 30 }, (_, step) => new Date(now + step)).find(
        (at) => runs(wanted, at) && others.filter((other) => runs(other, at)).length >= 2,
      );
      expect(firstCrowding(wanted, others, new Date(now))).toEqual(expected ?? null);
    }),
    { seed: 7, numRuns: 500 },
  );
});
