import { nameKey, type Position } from '@food/core';
import { remembered } from '../collections';
import type { Town } from '../gazetteer';
import type { CityAt } from './venue-entries';

/** A house number, or with an empty `number` a point on the street itself. */
export interface StreetPoint extends Position {
  street: string;
  number: string;
}

/** The points of one street name in one district, as two plain lists, since a city has millions. */
export class Street {
  private readonly texts: string[] = [];
  private readonly degrees: number[] = [];

  constructor(readonly city: Town) {}

  add(street: string, number: string, { lat, lon }: Position): void {
    this.texts.push(street, number);
    this.degrees.push(lat, lon);
  }

  points(): StreetPoint[] {
    const { texts, degrees } = this;
    const points: StreetPoint[] = [];
    for (let at = 0; at < texts.length; at += 2) {
      const [lat, lon] = [degrees[at] ?? 0, degrees[at + 1] ?? 0];
      points.push({ street: texts[at] ?? '', number: texts[at + 1] ?? '', lat, lon });
    }
    return points;
  }
}

/** Streets of one name are told apart by districts of about 5 km. */
const DISTRICTS_PER_DEGREE = 20;
/** Addresses within about 100 m share one look-up of their city. */
const BLOCKS_PER_DEGREE = 1000;

function cellOf({ lat, lon }: Position, perDegree: number): string {
  return `${Math.floor(lat * perDegree)} ${Math.floor(lon * perDegree)}`;
}

/** Sorts an extract's house numbers and named roads into streets. */
export class StreetCollector {
  /** By city, district and folded name. */
  readonly streets = new Map<string, Street>();
  private readonly blocks = new Map<string, Town>();
  private readonly names = new Map<string, { name: string; key: string }>();

  constructor(private readonly cityAt: CityAt) {}

  add(street: string, number: string, position: Position): void {
    const city = remembered(this.blocks, cellOf(position, BLOCKS_PER_DEGREE), () =>
      this.cityAt(position),
    );
    const { name, key } = remembered(this.names, street, () => ({
      name: street,
      key: nameKey(street),
    }));
    const place = `${city.id} ${cellOf(position, DISTRICTS_PER_DEGREE)} ${key}`;
    remembered(this.streets, place, () => new Street(city)).add(name, number, position);
  }
}
