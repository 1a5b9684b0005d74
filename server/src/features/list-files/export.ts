import { BEEN, byShareable, fieldMessages, LIST_FORMATS, RECOMMENDATIONS } from '@food/core';
import { sql, type SQL } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { ownList } from '../../domain/lists';
import { shownAddress } from '../../domain/venues/shown-address';
import type { Reading } from '../../http/endpoint';
import { found, invalid } from '../../http/refusal';
import { authenticate } from '../../http/viewer';
import { rowsOf } from '../../platform/db/database';
import { contextOf, type Services } from '../../platform/services';
import { WRITERS, type ExportedPlace } from './formats';

const exportParams = z.object({ id: z.union([byShareable.shape.id, z.literal(BEEN)]) });
const exportQuery = z.object({
  format: z.enum(['csv', 'kml', 'geojson'], 'Choose csv, kml or geojson.').default('csv'),
});

const NO_FILE_FACTS = sql`null::text as name, '' as address, null::float8 as lat, null::float8 as lon`;

async function sourceOf(reading: Reading, id: string): Promise<{ title: string; rows: SQL }> {
  const authorId = reading.viewer.id;
  if (id === RECOMMENDATIONS) {
    const rows = sql`select venue_id, note, position, ${NO_FILE_FACTS}
      from recommendations where author_id = ${authorId}`;
    return { title: 'Recommendations', rows };
  }
  if (id === BEEN) {
    const rows = sql`select venue_id, '' as note, now() - max(created_at) as position, ${NO_FILE_FACTS}
      from (select venue_id, created_at from ratings where author_id = ${authorId}
        union all select venue_id, created_at from posts where author_id = ${authorId}) visit
      group by venue_id`;
    return { title: 'Been', rows };
  }
  const list = await ownList(reading, id);
  const rows = sql`select venue_id, note, position, name, address, lat, lon
    from list_entries where list_id = ${list.id} and removed_at is null`;
  return { title: list.name, rows };
}

/** An entry without a venue to show goes out as it came in. */
function placesOf({ db }: Reading, rows: SQL): Promise<ExportedPlace[]> {
  return rowsOf<ExportedPlace>(
    db,
    sql`select coalesce(venues.name, entry.name) as name, entry.note, coalesce(cities.name, '') as city,
        case when venues.id is null then entry.address else ${shownAddress} end as address,
        coalesce(venues.lat, entry.lat) as lat, coalesce(venues.lon, entry.lon) as lon
      from (${rows}) entry
      left join venues on venues.id = entry.venue_id and venues.status = 'visible'
      left join cities on cities.id = venues.city_id
      where coalesce(venues.name, entry.name) is not null
      order by entry.position`,
  );
}

export function mountExport(app: FastifyInstance, services: Services): void {
  const schema = {
    summary: 'A list, `been` or `recommendations` as a CSV, KML or GeoJSON file',
    security: [{ bearer: [] }],
    params: exportParams,
    querystring: exportQuery,
  };
  app.get('/v1/me/lists/:id/export', { schema }, async (request, reply) => {
    const context = contextOf(services);
    const reading = {
      ...context,
      viewer: await authenticate(context, request.headers.authorization),
    };
    const { id } = found(exportParams.safeParse(request.params).data, 'list');
    const query = exportQuery.safeParse(request.query);
    if (query.error) throw invalid(fieldMessages(query.error));
    const { format } = query.data;
    const { title, rows } = await sourceOf(reading, id);
    return reply
      .type(`${LIST_FORMATS[format]}; charset=utf-8`)
      .header('cache-control', 'no-store')
      .header('content-disposition', `attachment; filename="places.${format}"`)
      .send(WRITERS[format](title, await placesOf(reading, rows)));
  });
}
