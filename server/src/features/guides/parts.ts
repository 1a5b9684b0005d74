import {
  artPath,
  artTint,
  mapsAddress,
  type ArtName,
  type Destination,
  type PhoneSystem,
} from '@food/core';
import { markup, type Markup } from '../../domain/pages';
import type { GuidePlace } from './guide';

export const PLACE_STYLE = `
ol{display:grid;gap:12px;padding:0;list-style:none}
.rank{min-width:14px;color:var(--brand);font:700 1rem Heading,system-ui,sans-serif;white-space:nowrap}
.picture{flex:none;width:56px;height:56px;border-radius:16px;object-fit:cover}
.art{padding:10px}
.round{flex:none;display:grid;place-items:center;width:44px;height:44px;border-radius:50%;background:var(--field);color:var(--ink)}
.avatar{width:36px;height:36px;background:var(--peach);color:var(--ember-deep);font-weight:600;object-fit:cover}
h2 a{color:inherit;font:inherit;text-decoration:none}
li .grow{position:relative}
h2 a::after{content:"";position:absolute;inset:-8px 0}
.note{white-space:pre-line}
.closed{color:var(--danger);font-weight:600}
.credit{text-align:center}
dl{display:grid;grid-template-columns:auto 1fr;gap:8px 16px}
dt{color:var(--ink-muted)}
dd a{display:inline-block;padding:12px 0;margin:-12px 0}`;

export const CREDIT = markup`<p class="caption credit">Place data © OpenStreetMap contributors and GeoNames</p>`;

const ARROW = markup`<svg width="20" height="20" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="2" stroke-linejoin="round" aria-hidden="true"><path d="M3 11l19-9-9 19-2-8z"/></svg>`;

export const joinFacts = (...facts: (string | false | null | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

export const counted = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const photoAddress = (path: string, size: 'thumb' | 'card'): string =>
  `/v1/media/${path}?size=${size}`;

export function cuisineWords({
  cuisines,
  cuisinesGuessed,
  kind,
}: Pick<GuidePlace, 'cuisines' | 'cuisinesGuessed' | 'kind'>): string {
  const names = cuisines
    .slice(0, 2)
    .map((slug) => slug.replaceAll('_', ' ').replace(/\b\w/g, (letter) => letter.toUpperCase()))
    .join(', ');
  if (names === '') return kind === 'cafe' ? 'Café' : 'Restaurant';
  return cuisinesGuessed ? `Probably ${names}` : names;
}

export function picture(art: ArtName, photoPath: string | null = null): Markup {
  return photoPath
    ? markup`<img class="picture" src="${photoAddress(photoPath, 'thumb')}" alt="" loading="lazy">`
    : markup`<img class="picture art" style="background:var(--${artTint(art)})" src="${artPath(art)}" alt="" loading="lazy">`;
}

/** A desktop has no maps app; there the address on the page is what to copy. */
export function directions(system: PhoneSystem | null, place: Destination): Markup | null {
  return (
    system &&
    markup`<a class="round" href="${mapsAddress(system, place)}" aria-label="Directions to ${place.name}">${ARROW}</a>`
  );
}

export function marks({ closedDown, sample }: Pick<GuidePlace, 'closedDown' | 'sample'>): Markup {
  return markup`${closedDown && markup`<p class="caption closed">Closed down</p>`}${
    sample && markup`<p class="caption">A made-up sample place</p>`
  }`;
}
