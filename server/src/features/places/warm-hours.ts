import { setImmediate } from 'node:timers/promises';
import { addHours } from 'date-fns/addHours';
import { eq, isNotNull } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { comingWeek } from '../../domain/hours';
import { cities, venues } from '../../platform/db/schema';
import type { Services } from '../../platform/services';

const FIRST_MS = 2000;
const EVERY_MS = 60 * 60_000;

/** Reading one text of hours takes a millisecond, and a city has thousands: no request should wait for them. */
export function keepHoursRead(app: FastifyInstance, services: Services): void {
  let timer: NodeJS.Timeout | undefined;
  const readAll = async (): Promise<void> => {
    const all = await services.db
      .selectDistinct({ hours: venues.hours, country: cities.country })
      .from(venues)
      .innerJoin(cities, eq(cities.id, venues.cityId))
      .where(isNotNull(venues.hours));
    for (const each of all) {
      if (!timer) return;
      comingWeek({ ...each, timeZone: 'UTC' }, addHours(services.clock(), 1));
      await setImmediate();
    }
  };
  const readAfter = (delay: number): void => {
    timer = setTimeout(() => {
      readAfter(EVERY_MS);
      readAll().catch(services.logFault);
    }, delay).unref();
  };
  app.addHook('onListen', (done) => {
    readAfter(FIRST_MS);
    done();
  });
  app.addHook('preClose', (done) => {
    clearTimeout(timer);
    timer = undefined;
    done();
  });
}
