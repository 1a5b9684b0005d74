import { hash } from 'node:crypto';
import { nameKey, type Position } from '@food/core';
import Pbf from 'pbf';
import { remembered } from '../collections';
import type { Town } from '../gazetteer';
import type { CityAt } from './venue-entries';

/** A house number, or with an empty `number` a point on the street itself. */
export interface StreetPoint extends Position {
  street: string;
  number: string;
}

/** One street name in one district. */
export interface Street {
  id: string;
  city: Town;
  points: StreetPoint[];
}

/** Streets of one name are told apart by districts of about 5 km. */
const DISTRICTS_PER_DEGREE = 20;
/** Addresses within about 100 m share one look-up of their city. */
const BLOCKS_PER_DEGREE = 1000;

function districtOf(cityId: string, { lat, lon }: Position): string {
  return `${cityId} ${Math.floor(lat * DISTRICTS_PER_DEGREE)} ${Math.floor(lon * DISTRICTS_PER_DEGREE)}`;
}

/** The id follows from the street itself, so importing again finds the same row. */
function idIn(district: string, key: string): string {
  return hash('sha256', `${district} ${key}`).slice(0, 32);
}

export function streetId(street: Position & { cityId: string; name: string }): string {
  return idIn(districtOf(street.cityId, street), nameKey(street.name));
}

interface District {
  city: Town;
  /** By folded name, where the street's latest point lies in the log. */
  latest: Map<string, number>;
}

/**
 * Sorts an extract's house numbers and named roads into streets. A city has millions, so they are
 * kept as bytes, in a log where each point says where its street's previous one lies.
 */
export class StreetCollector {
  size = 0;
  private readonly log = new Pbf();
  private readonly districts = new Map<string, District>();
  private readonly blocks = new Map<number, Town>();
  private readonly spellings: string[] = [];
  private readonly names = new Map<string, { index: number; key: string }>();

  constructor(private readonly cityAt: CityAt) {}

  add(street: string, number: string, position: Position): void {
    const { lat, lon } = position;
    const block =
      Math.floor(lat * BLOCKS_PER_DEGREE) * 400 * BLOCKS_PER_DEGREE +
      Math.floor(lon * BLOCKS_PER_DEGREE);
    const city = remembered(this.blocks, block, () => this.cityAt(position));
    const district = districtOf(city.id, position);
    const { latest } = remembered(this.districts, district, (): District => ({
      city,
      latest: new Map(),
    }));
    const { index, key } = remembered(this.names, street, () => ({
      index: this.spellings.push(street) - 1,
      key: nameKey(street),
    }));
    const previous = latest.get(key) ?? -1;
    if (previous < 0) this.size += 1;
    const { log } = this;
    latest.set(key, log.pos);
    log.writeSVarint(previous);
    log.writeVarint(index);
    log.writeString(number);
    log.writeDouble(lat);
    log.writeDouble(lon);
  }

  *[Symbol.iterator](): Generator<Street> {
    const log = new Pbf(this.log.buf);
    for (const [district, { city, latest }] of this.districts) {
      for (const [key, last] of latest) {
        const points: StreetPoint[] = [];
        for (let at = last; at >= 0;) {
          log.pos = at;
          at = log.readSVarint();
          const street = this.spellings[log.readVarint()] ?? '';
          points.push({
            street,
            number: log.readString(),
            lat: log.readDouble(),
            lon: log.readDouble(),
          });
        }
        yield { id: idIn(district, key), city, points: points.reverse() };
      }
    }
  }
}
