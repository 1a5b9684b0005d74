import { api } from '@food/core';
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
