import { byId, byToken, guidePagePath, phoneSystemOf, venuePagePath } from '@food/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { sendGonePage, sendPage } from '../../domain/pages';
import type { Feature } from '../../http/feature';
import { publicOrigin } from '../../http/origin';
import { contextOf, type Services } from '../../platform/services';
import { mountAssociations } from './associations';
import { guidePage, type Visit } from './guide-page';
import { makeGuideLink, previewGuide, withdrawGuideLink } from './links';
import { copyGuide, readGuide } from './reads';
import { publicVenue, venuePage } from './venue-page';

const pageNumber = z.object({ page: z.coerce.number().int().min(1).catch(1) });

function mountPages(app: FastifyInstance, services: Services): void {
  const options = { schema: { hide: true } };
  const visitOf = (request: FastifyRequest): Visit => ({
    origin: publicOrigin(services.settings, request),
    system: phoneSystemOf(request.headers['user-agent'] ?? ''),
  });
  app.get(guidePagePath(':token'), options, async (request, reply) => {
    const token = byToken.safeParse(request.params).data?.token;
    const number = pageNumber.parse(request.query).page;
    const page = token && (await guidePage(services.db, token, number, visitOf(request)));
    return page ? sendPage(reply, page) : sendGonePage(reply);
  });
  app.get(venuePagePath(':id'), options, async (request, reply) => {
    const id = byId.safeParse(request.params).data?.id;
    const page = id && (await venuePage(contextOf(services), id, visitOf(request)));
    return page ? sendPage(reply, page) : sendGonePage(reply);
  });
}

/** Links that open without an account: a guide, which is a shared list, and a venue. */
export const guidesFeature: Feature = {
  endpoints: [previewGuide, makeGuideLink, withdrawGuideLink, readGuide, copyGuide, publicVenue],
  mount: (app, services) => {
    mountPages(app, services);
    mountAssociations(app, services.settings);
  },
};
