import {
  artCoverPath,
  guidePagePath,
  isolated,
  venuePagePath,
  type Person,
  type PhoneSystem,
} from '@food/core';
import { markup, type Markup, type WebPage } from '../../domain/pages';
import type { Db } from '../../platform/db/database';
import { guideAt, headOf, placesOf, type GuidePlace } from './guide';
import {
  counted,
  CREDIT,
  cuisineWords,
  directions,
  joinFacts,
  marks,
  photoAddress,
  picture,
  PLACE_STYLE,
} from './parts';

const PLACES_ON_A_PAGE = 100;
const NAMES_IN_A_PREVIEW = 3;

export interface Visit {
  origin: string;
  system: PhoneSystem | null;
}

function avatar({ avatarPath, displayName }: Person): Markup {
  if (avatarPath)
    return markup`<img class="round avatar" src="${photoAddress(avatarPath, 'thumb')}" alt="">`;
  const [initial = ''] = displayName.toUpperCase();
  return markup`<span class="round avatar" aria-hidden="true">${initial}</span>`;
}

function card(place: GuidePlace, title: string, system: PhoneSystem | null): Markup {
  const city = (place.shownAddress === '' || !title.includes(place.city)) && place.city;
  return markup`<li class="card"><div class="row"><span class="rank">${place.rank}</span>${picture(place.art, place.photoPath)}
<div class="grow"><h2><a href="${venuePagePath(place.id)}"><bdi>${place.name}</bdi></a></h2>
<p class="caption">${joinFacts(cuisineWords(place), isolated(place.shownAddress), city)}</p>${marks(place)}</div>
${directions(system, place)}</div>${place.note && markup`<p class="note" dir="auto">“${place.note}”</p>`}</li>
`;
}

/** Undefined where the link does not stand. A page number past the end shows the last page. */
export async function guidePage(
  db: Db,
  token: string,
  asked: number,
  { origin, system }: Visit,
): Promise<WebPage | undefined> {
  const guide = await guideAt(db, token, null);
  if (!guide) return undefined;
  const { title, author, count } = await headOf(db, guide);
  const last = Math.max(1, Math.ceil(count / PLACES_ON_A_PAGE));
  const page = Math.min(asked, last);
  const places = await placesOf(db, guide, (page - 1) * PLACES_ON_A_PAGE, PLACES_ON_A_PAGE);
  const picks = counted(count, 'pick');
  const names = places.slice(0, NAMES_IN_A_PREVIEW).map(({ name }) => isolated(name));
  const photoPath = places.find((place) => place.photoPath)?.photoPath;
  const inApp = `/guides/${token}`;

  const body = markup`<header><p class="caption">A guide on Food Discovery${author.sample && ', by a made-up sample member'}</p>
<h1 dir="auto">${title}</h1>
<p class="row">${avatar(author)}<span class="grow">${picks} by <b><bdi>${author.displayName}</bdi></b></span></p></header>
<main>${
    places.length > 0
      ? markup`<ol>${places.map((place) => card(place, title, system))}</ol>`
      : markup`<p class="card">No places are on this list yet. Look again later.</p>`
  }
<nav class="links" aria-label="More">${[
    page > 1 && markup`<a href="?page=${page - 1}">Previous</a>`,
    page < last &&
      markup`<a href="?page=${page + 1}">Next ${Math.min(PLACES_ON_A_PAGE, count - page * PLACES_ON_A_PAGE)}</a>`,
  ]}<a href="${inApp}">I have an account</a><a href="${inApp}?report=1">Report this page</a></nav>${CREDIT}</main>
<footer><a class="button" href="${inApp}?join=1">See how well they match your taste</a></footer>`;

  const preview = {
    description: joinFacts(`${picks} by ${isolated(author.displayName)}`, names.join(', ')),
    url: origin + guidePagePath(token),
    image:
      origin +
      (photoPath ? photoAddress(photoPath, 'card') : artCoverPath(places[0]?.art ?? 'restaurant')),
  };
  return { title, preview, style: PLACE_STYLE, body };
}
