import { api, artCoverPath, artOf, ratingStats, venuePagePath, type HoursDay } from '@food/core';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { comingWeek } from '../../domain/hours';
import { markup, type Markup, type WebPage } from '../../domain/pages';
import { shownAddress } from '../../domain/venues/shown-address';
import { open } from '../../http/endpoint';
import { found } from '../../http/refusal';
import type { Db } from '../../platform/db/database';
import { cities, venues } from '../../platform/db/schema';
import type { Context } from '../../platform/services';
import type { Visit } from './guide-page';
import {
  counted,
  CREDIT,
  cuisineWords,
  directions,
  joinFacts,
  marks,
  picture,
  PLACE_STYLE,
} from './parts';

const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const PRICES = ['Cheap', 'Moderate', 'Pricey', 'Very pricey'];

type Venue = typeof venues.$inferSelect &
  Record<'city' | 'country' | 'timeZone' | 'shownAddress', string>;

/** A merged venue's link leads to the one that took it over. */
async function visibleVenue(db: Db, id: string): Promise<Venue | undefined> {
  const current = sql`(select coalesce(asked.merged_into, asked.id) from venues asked where asked.id = ${id})`;
  const { name: city, country, timeZone } = cities;
  const [venue] = await db
    .select({ ...getTableColumns(venues), city, country, timeZone, shownAddress })
    .from(venues)
    .innerJoin(cities, eq(cities.id, venues.cityId))
    .where(and(eq(venues.id, current), eq(venues.status, 'visible')));
  return venue;
}

export const publicVenue = open(api.publicVenue, async ({ db }, { params }) => {
  const venue = found(await visibleVenue(db, params.id), 'place');
  return { ...venue, ...ratingStats(venue.starCounts), address: venue.shownAddress };
});

function fact(name: string, value: Markup | string | null | undefined): Markup | null {
  return value ? markup`<dt>${name}</dt><dd>${value}</dd>` : null;
}

function dayLine({ weekday, shifts }: HoursDay): Markup | null {
  const times = shifts.map(({ from, to, sure }) => `${from}–${to}${sure ? '' : ' (unconfirmed)'}`);
  return fact(DAYS[weekday] ?? '', times.join(', ') || 'Closed');
}

function websiteLink(website: string | null): Markup | null {
  const url = website && URL.canParse(website) ? new URL(website) : null;
  if (!url || !/^https?:$/.test(url.protocol)) return null;
  return markup`<a href="${url.href}" rel="nofollow noopener">${url.hostname}</a>`;
}

/** The place's facts and its average. Nothing on it was written or photographed by a diner. */
export async function venuePage(
  { db, now }: Context,
  id: string,
  { origin, system }: Visit,
): Promise<WebPage | undefined> {
  const venue = await visibleVenue(db, id);
  if (!venue) return undefined;
  const { name, city, phone, priceBand, closedDown } = venue;
  const { avgRating, ratingCount } = ratingStats(venue.starCounts);
  const rating =
    avgRating === null
      ? 'No ratings yet'
      : `${avgRating.toFixed(1)} out of 5 from ${counted(ratingCount, 'rating')}`;
  const week = closedDown ? null : comingWeek(venue, now);
  const inApp = `/venues/${venue.id}`;

  const body = markup`<header><p class="caption">A place on Food Discovery</p>
<h1 dir="auto">${name}</h1><p>${joinFacts(cuisineWords(venue), city)}</p></header>
<main><div class="card"><div class="row">${picture(artOf(venue))}
<div class="grow"><h2>${rating}</h2><p class="caption" dir="auto">${[venue.shownAddress, city].filter(Boolean).join(', ')}</p>${marks(venue)}</div>
${directions(system, venue)}</div></div>
${
  (priceBand ?? phone ?? venue.website) !== null &&
  markup`<section class="card"><h2>Good to know</h2><dl>${[
    fact('Price', PRICES[(priceBand ?? 0) - 1]),
    fact('Phone', phone && markup`<a href="tel:${phone.replace(/[^\d+]/g, '')}">${phone}</a>`),
    fact('Website', websiteLink(venue.website)),
  ]}</dl></section>`
}
${week && markup`<section class="card"><h2>Hours, from today</h2><dl>${week.map(dayLine)}</dl></section>`}
<nav class="links" aria-label="More"><a href="${inApp}">I have an account</a></nav>${CREDIT}</main>
<footer><a class="button" href="${inApp}?join=1">See how well it matches your taste</a></footer>`;

  const preview = {
    description: joinFacts(closedDown && 'Closed down', cuisineWords(venue), city, rating),
    url: origin + venuePagePath(venue.id),
    image: origin + artCoverPath(artOf(venue)),
  };
  return { title: name, preview, style: PLACE_STYLE, body };
}
