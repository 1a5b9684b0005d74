import * as z from 'zod';
import { TIERS } from '../points';

/** The answer of a write that has nothing to tell. */
export const done = z.object({});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const problem = z.object({
  error: z.object({
    code: z.string(),
    message: z.string().describe('Fit to show'),
    fields: z.record(z.string(), z.string()).optional().describe('A message for each bad field'),
    venueId: z.string().optional().describe('With `already_listed`'),
    suggestedName: z.string().optional().describe('With `handle_needed`, if the provider gave one'),
  }),
});
export type Problem = z.output<typeof problem>['error'];

/** The first message for each top-level field, for a form and for the server's 422 alike. */
export function fieldMessages(error: z.ZodError): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const issue of error.issues) fields[String(issue.path[0] ?? 'body')] ??= issue.message;
  return fields;
}

/** What a write credited; `null` where it earns nothing, as an edit does. */
export const earned = z.object({ points: z.number(), capped: z.boolean() }).nullable();

export const person = z.object({
  id: z.string(),
  handle: z.string(),
  displayName: z.string(),
  avatarPath: z.string().nullable(),
  tier: z.enum(TIERS),
  sample: z.boolean().describe('A made-up member of the sample community'),
});
export type Person = z.output<typeof person>;
