import {
  venuePercent,
  type Cuisine,
  type DietaryFlag,
  type Position,
  type Tags,
  type VenueKind,
} from '@food/core';
import { marksOfName } from '../name-index/marks';
import { Area } from './areas';
import { BOUND_BYTES, writeBounds } from './bounds';
import { Cell, cellOf } from './cells';
import { DishTable, type TastedDish } from './dish-table';
import { metersTo, pointOf, surelyBeyond, type Point } from './sphere';
import { CAFE, HIDDEN, TASTED, traitsOf, type Palate, type Traits } from './traits';

/** All that a venue's rank depends on. */
export interface RankedVenue {
  id: string;
  name: string;
  cityId: string;
  cityCentre: Position | null;
  pin: Position | null;
  kind: VenueKind;
  hidden: boolean;
  cuisines: Cuisine[];
  dietary: DietaryFlag[];
  /** Those with enough tags, in the order of their ids. */
  dishes: TastedDish[];
}

const LOW_CUISINES = 0;
const HIGH_CUISINES = 1;
const FLAGS = 2;
const FIRST_DISH = 3;
const DISH_COUNT = 4;
const MARKS = 5;
const WORDS = 6;
const AXES = 3;

const GROWTH = 1.25;
const LEAST_GROWTH = 16;

function roomFor(count: number): number {
  return Math.ceil(count * GROWTH) + LEAST_GROWTH;
}

function filled<Table extends Int32Array | Uint8Array | Float64Array>(
  larger: Table,
  old: Table,
): Table {
  larger.set(old);
  return larger;
}

/** Every venue in typed arrays. A venue has a slot, which is its row in each of them. */
export class VenueIndex {
  readonly areas = new Map<string, Area>();
  dishes = new DishTable(0);
  meanDistances = new Uint8Array(0);
  private words = new Int32Array(0);
  private points = new Float64Array(0);
  private readonly slots = new Map<string, number>();
  private readonly ids: string[] = [];
  private readonly areaBySlot: (Area | undefined)[] = [];
  private readonly freeSlots: number[] = [];

  venueIds(): Iterable<string> {
    return this.slots.keys();
  }

  slotOf(venueId: string): number | undefined {
    return this.slots.get(venueId);
  }

  idAt(slot: number): string {
    return this.ids[slot] ?? '';
  }

  areaAt(slot: number): Area | undefined {
    return this.areaBySlot[slot];
  }

  /** The bits of its dietary flags, with `CAFE`, `TASTED` and `HIDDEN`. */
  flags(slot: number): number {
    return this.words[slot * WORDS + FLAGS] ?? 0;
  }

  firstDish(slot: number): number {
    return this.words[slot * WORDS + FIRST_DISH] ?? 0;
  }

  dishCount(slot: number): number {
    return this.words[slot * WORDS + DISH_COUNT] ?? 0;
  }

  marks(slot: number): number {
    return this.words[slot * WORDS + MARKS] ?? 0;
  }

  meters(slot: number, from: Point): number {
    return metersTo(from, this.points, slot * AXES);
  }

  surelyBeyond(slot: number, from: Point, meters: number): boolean {
    return surelyBeyond(from, this.points, slot * AXES, meters);
  }

  servesLiked(slot: number, palate: Traits): boolean {
    const low = (this.words[slot * WORDS + LOW_CUISINES] ?? 0) & palate.lowCuisines;
    const high = (this.words[slot * WORDS + HIGH_CUISINES] ?? 0) & palate.highCuisines;
    return (low | high) !== 0;
  }

  /** The bits of the diner's dietary needs that the venue lacks. */
  lacking(slot: number, palate: Palate): number {
    return palate.dietary & ~this.flags(slot);
  }

  percent(slot: number, palate: Palate, lacks = this.lacking(slot, palate) !== 0): number {
    const first = this.firstDish(slot);
    const count = this.dishCount(slot);
    let sum = 0;
    for (let row = first; row < first + count; row += 1) {
      sum += this.dishes.percent(row, palate.values);
    }
    return venuePercent(sum, count, this.servesLiked(slot, palate), lacks);
  }

  /** Adds a venue or replaces what was known of it, touching no other. */
  put(venue: RankedVenue): void {
    const slot = this.slots.get(venue.id) ?? this.newSlot(venue.id);
    const { lowCuisines, highCuisines, dietary } = traitsOf(venue);
    const flags =
      dietary |
      (venue.kind === 'cafe' ? CAFE : 0) |
      (venue.dishes.length > 0 ? TASTED : 0) |
      (venue.hidden ? HIDDEN : 0);
    this.leaveCells(slot);
    const first = this.dishRows(slot, venue.dishes.length);
    venue.dishes.forEach((dish, offset) => {
      this.dishes.write(first + offset, dish);
    });
    this.words.set([lowCuisines, highCuisines, flags, first, venue.dishes.length], slot * WORDS);
    this.words[slot * WORDS + MARKS] = marksOfName(venue.name);
    this.points.set(pointOf(venue.pin), slot * AXES);
    writeBounds(venue.dishes, this.meanDistances, slot);
    this.settle(slot, venue);
    venue.dishes.forEach((dish, place) => this.cellFor(slot, dish).add(slot, place, dish));
  }

  remove(venueId: string): void {
    const slot = this.slots.get(venueId);
    if (slot === undefined) return;
    this.leaveCells(slot);
    this.leaveArea(slot);
    this.words.fill(0, slot * WORDS, (slot + 1) * WORDS);
    this.slots.delete(venueId);
    this.freeSlots.push(slot);
  }

  private newSlot(venueId: string): number {
    const slot = this.freeSlots.pop() ?? this.ids.length;
    if (slot * WORDS === this.words.length) {
      const size = roomFor(slot);
      this.words = filled(new Int32Array(size * WORDS), this.words);
      this.points = filled(new Float64Array(size * AXES), this.points);
      this.meanDistances = filled(new Uint8Array(size * BOUND_BYTES), this.meanDistances);
    }
    this.ids[slot] = venueId;
    this.slots.set(venueId, slot);
    return slot;
  }

  /** A menu that outgrows its rows moves to the end; the gaps close when the table is full. */
  private dishRows(slot: number, count: number): number {
    if (count <= this.dishCount(slot)) return this.firstDish(slot);
    if (this.dishes.length + count > this.dishes.capacity) {
      const inUse = this.ids.reduce((total, _, each) => total + this.dishCount(each), 0);
      const packed = new DishTable(roomFor(inUse + count));
      this.ids.forEach((_, each) => {
        const first = packed.adopt(this.dishes, this.firstDish(each), this.dishCount(each));
        this.words[each * WORDS + FIRST_DISH] = first;
      });
      this.dishes = packed;
    }
    return this.dishes.claim(count);
  }

  private settle(slot: number, { cityId, cityCentre, pin, hidden }: RankedVenue): void {
    const area = this.areas.get(cityId) ?? new Area(cityId);
    this.areas.set(cityId, area);
    if (this.areaBySlot[slot] !== area) {
      this.leaveArea(slot);
      area.slots.push(slot);
      this.areaBySlot[slot] = area;
    }
    if (hidden) area.hidden.add(slot);
    else area.hidden.delete(slot);
    area.centre = cityCentre;
    const place = pin ?? cityCentre;
    if (place) area.cover(place);
  }

  private cellFor(slot: number, dish: Tags): Cell {
    const cells = this.areaBySlot[slot]?.cells;
    const cell = cells?.get(cellOf(dish)) ?? new Cell();
    cells?.set(cellOf(dish), cell);
    return cell;
  }

  private leaveCells(slot: number): void {
    for (let place = 0; place < this.dishCount(slot); place += 1) {
      this.cellFor(slot, this.dishes.tags(this.firstDish(slot) + place)).removeVenue(slot);
    }
  }

  private leaveArea(slot: number): void {
    const area = this.areaBySlot[slot];
    area?.slots.splice(area.slots.lastIndexOf(slot), 1);
    area?.hidden.delete(slot);
    this.areaBySlot[slot] = undefined;
  }
}
