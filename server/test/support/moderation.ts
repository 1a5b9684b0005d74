import { api } from '@food/core';
import { inArray, sql } from 'drizzle-orm';
import { reportCases, users } from '../../src/platform/db/schema';
import { about } from './profiles';

export async function addModerator(community, given) {
  const moderator = await community.diner(given);
  await community.admin('grant-moderator', moderator.handle);
  return moderator;
}

export function reportOf(targetType, { id }, reason = 'Spam') {
  return { body: { targetType, targetId: id, reason } };
}

export function report(diner, targetType, target, reason) {
  return diner.call(api.createReport, reportOf(targetType, target, reason));
}

/** Resolves to the last of the reports. */
export async function reportByAll(diners, targetType, target) {
  let last;
  for (const diner of diners) last = await report(diner, targetType, target);
  return last;
}

export function ruling({ id }, decision) {
  return { params: { id }, body: { decision } };
}

export function decideReport(moderator, reported, decision) {
  return moderator.call(api.decideReport, ruling(reported, decision));
}

export function block(diner, other) {
  return diner.call(api.block, about(other));
}

/** Makes accounts a week old, so that more of their reports count. */
export async function makeVeterans({ db }, diners) {
  const ids = diners.map(({ id }) => id);
  const createdAt = sql`${users.createdAt} - interval '168 hours'`;
  await db.update(users).set({ createdAt }).where(inArray(users.id, ids));
}

/** Moves every decision into the past. Moving the clock instead would end the sign-ins. */
export async function ageDecisions({ db }, days) {
  const decidedAt = sql`${reportCases.decidedAt} - ${days * 24} * interval '1 hour'`;
  await db.update(reportCases).set({ decidedAt });
}
