import { randomInt } from 'node:crypto';
import { RESET_CODE_MINUTES } from '@food/core';
import { subMinutes } from 'date-fns/subMinutes';
import { and, gt, lt, type SQL } from 'drizzle-orm';
import { createTransport } from 'nodemailer';
import { conflict, invalid, type Refusal } from '../../http/refusal';
import type { AccountSettings } from '../../platform/account-settings';
import type { emailCodes, passwordResets } from '../../platform/db/schema';
import type { Services } from '../../platform/services';

export type Mail = NonNullable<AccountSettings['mail']>;

const MAX_TRIES = 5;
/** No 0 or O, and no 1, I or L. */
const READABLE = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function readableSecret(length: number): string {
  return Array.from({ length }, () => READABLE.charAt(randomInt(READABLE.length))).join('');
}

export function wrongCode(): Refusal {
  return invalid({ code: 'That code is wrong or has expired. Check it, or ask for a new one.' });
}

export function stillOpen(
  table: typeof emailCodes | typeof passwordResets,
  now: Date,
): SQL | undefined {
  return and(
    lt(table.wrongTries, MAX_TRIES),
    gt(table.createdAt, subMinutes(now, RESET_CODE_MINUTES)),
  );
}

/** The mail server, or a refusal that ends in `advice`. */
export function mailOf({ settings }: Services, advice: string): Mail {
  const { mail } = settings.account;
  if (!mail) throw conflict('no_mail', `This server sends no mail. ${advice}`);
  return mail;
}

export async function sendMail(
  { smtpUrl, from }: Mail,
  address: string,
  subject: string,
  text: string,
): Promise<void> {
  await createTransport(smtpUrl).sendMail({ from, to: { name: '', address }, subject, text });
}

export function mailCode(
  mail: Mail,
  address: string,
  purpose: string,
  code: string,
): Promise<void> {
  const text = [
    `Your code for ${purpose} is ${code}.`,
    `It works for ${RESET_CODE_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
  ];
  return sendMail(mail, address, 'Your Food Discovery code', text.join('\n\n'));
}
