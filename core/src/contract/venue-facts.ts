import * as z from 'zod';
import { OPEN_STATES } from '../hours';
import { FACT_SOURCES, VENUE_FACTS, WHEELCHAIR_ACCESS } from '../venue-facts';

const weekday = z.number().describe('From 0 for Monday');

/** What every venue card says about going there. */
export const goingOut = {
  open: z.enum(OPEN_STATES),
  openChange: z
    .object({
      at: z.string(),
      time: z.string().describe("On the venue's clocks"),
      weekday,
      inDays: z.number().describe("0 for the venue's today"),
    })
    .nullable()
    .describe('When it next closes or opens, if that is known and within a week'),
  cuisinesGuessed: z.boolean(),
  priceBand: z.number().nullable().describe('1 to 4'),
  closedDown: z.boolean(),
  country: z.string(),
};

const hoursDay = z.object({
  weekday,
  shifts: z.array(z.object({ from: z.string(), to: z.string(), sure: z.boolean() })),
});
export type HoursDay = z.output<typeof hoursDay>;

/** What only the venue's own page says. */
export const venueFacts = {
  hours: z.string().nullable().describe("In OpenStreetMap's syntax"),
  week: z
    .array(hoursDay)
    .nullable()
    .describe('Seven days from today; null if the hours are unknown'),
  phone: z.string().nullable(),
  website: z.string().nullable(),
  wheelchair: z.enum(WHEELCHAIR_ACCESS).nullable(),
  outdoorSeating: z.boolean().nullable(),
  nearAddress: z.string().nullable().describe('The closest known address, where it has none'),
  pinRough: z.boolean(),
  factSources: z.partialRecord(z.enum(VENUE_FACTS), z.enum(FACT_SOURCES)),
  myPriceBand: z.number().nullable().describe('What the viewer said that it costs'),
  mayEdit: z.boolean().describe('As its owner, a moderator, or for a while its creator'),
};
