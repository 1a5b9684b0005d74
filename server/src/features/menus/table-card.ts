import { byId, tableCardPath } from '@food/core';
import { and, eq, isNotNull } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { renderSVG } from 'uqr';
import { markup, sendGonePage, sendPage, SITE_NAME, type Markup } from '../../domain/pages';
import { publicOrigin } from '../../http/origin';
import { venues } from '../../platform/db/schema';
import { contextOf, type Services } from '../../platform/services';

const CARDS_ON_A_SHEET = 4;

// Two rows of cards fit both A4 and Letter. A screen shows the first alone.
const STYLE = `
.table-card{justify-items:center;align-content:center;gap:12px;padding:24px;text-align:center}
.table-card h2{font-size:1.375rem;line-height:1.25;display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:3;overflow:hidden}
.table-card b{font-size:1rem}
.table-card img{width:56mm;max-width:100%;border-radius:8px}
.table-card+.table-card{display:none}
@page{margin:10mm}
@media print{
  html{background:none}
  body{display:block;max-width:none;min-height:0}
  header{display:none}
  main{display:grid;grid-template-columns:1fr 1fr;gap:0;padding:0}
  .table-card,.table-card+.table-card{display:grid;height:126mm;gap:2mm;padding:6mm;border:1px dashed var(--outline);border-radius:0;box-shadow:none;break-inside:avoid}
}`;

function card(name: string, link: string): Markup {
  const code = Buffer.from(renderSVG(link, { ecc: 'M', border: 4 })).toString('base64');
  return markup`<section class="card table-card">
<h2 dir="auto">${name}</h2>
<b>How was your meal?</b>
<a href="${link}"><img src="data:image/svg+xml;base64,${code}" alt="Log a meal at ${name}"></a>
<p>Scan the code to rate your dishes and say how they tasted.</p>
<p class="caption">${SITE_NAME} · ${new URL(link).host}</p>
</section>`;
}

/** A browser opens it to print, and brings no sign-in. So it tells nothing but the venue's name. */
export function serveTableCards(app: FastifyInstance, services: Services): void {
  app.get(tableCardPath(':id'), { schema: { hide: true } }, async (request, reply) => {
    const id = byId.safeParse(request.params).data?.id;
    if (!id) return sendGonePage(reply);
    const [venue] = await contextOf(services)
      .db.select({ name: venues.name })
      .from(venues)
      .where(and(eq(venues.id, id), eq(venues.status, 'visible'), isNotNull(venues.ownerId)));
    if (!venue) return sendGonePage(reply);
    const link = `${publicOrigin(services.settings, request)}/meal?venueId=${id}`;
    const cards = Array<Markup>(CARDS_ON_A_SHEET).fill(card(venue.name, link));
    return sendPage(reply, {
      title: `Table card for ${venue.name}`,
      style: STYLE,
      body: markup`<header><h1>Table card</h1>
<p>Choose Print in your browser’s menu. A sheet holds ${CARDS_ON_A_SHEET} cards to cut out.</p></header>
<main>${cards}</main>`,
    });
  });
}
