import { unescape } from 'node:querystring';

export const LINK = /https?:\/\/\S+/i;

const MAPS_LINK = /^https?:\/\/(maps\.|goo\.gl\/maps|[^/]+\/maps\b)/i;
const DEGREES = String.raw`(-?\d{1,3}\.\d+)`;
/** The place's own position. The one after `@` is only where the map was looking. */
const POSITIONS = [
  new RegExp(`!3d${DEGREES}!4d${DEGREES}`),
  new RegExp(String.raw`(?:/search/|[?&](?:q|query|coordinate)=)${DEGREES},\s?${DEGREES}`),
];

interface LinkFacts {
  name?: string;
  lat?: string;
  lon?: string;
  identity?: string;
}

/** Both forms of a link hold the same number, one of them in hexadecimal. */
function identityIn(link: string): string | undefined {
  const number = /(?:[?&]cid=|0x[\da-f]{1,16}:)(0x[\da-f]{1,16}|\d{1,20})/i.exec(link)?.[1];
  return number && BigInt(number).toString();
}

/** What the text of a link to a map says by itself; null for any other link. Nothing is fetched. */
export function readLink(address: string): LinkFacts | null {
  if (!MAPS_LINK.test(address)) return null;
  const decoded = (part: string): string => unescape(part.replaceAll('+', ' '));
  const link = decoded(address);
  const [, lat, lon] = POSITIONS.map((form) => form.exec(link)).find(Boolean) ?? [];
  const written =
    /\/place\/([^/?#]+)/.exec(address)?.[1] ?? /[?&]q(?:uery)?=([^&#]+)/.exec(address)?.[1];
  const name = decoded(written ?? '');
  const isName = /\p{L}/u.test(name) && !/^(data=|place_id:)/.test(name);
  return { name: isName ? name : undefined, lat, lon, identity: identityIn(link) };
}
