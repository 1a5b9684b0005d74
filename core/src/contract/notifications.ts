import * as z from 'zod';
import { NOTIFICATION_TYPES, REPORT_TARGETS } from '../kinds';
import { venueRef } from './cards';
import { id, pageQuery } from './fields';
import { route } from './route';
import { done, pageOf, person } from './shapes';

export const MAX_UNREAD_COUNT = 100;

const notificationType = z.enum(NOTIFICATION_TYPES);

export const notification = z.object({
  id: z.string(),
  type: notificationType,
  subject: z.enum(REPORT_TARGETS).describe('The kind of thing that it is about'),
  actor: person.nullable(),
  venue: venueRef.nullable(),
  dishId: z.string().nullable().describe('Of a review'),
  postId: z.string().nullable(),
  commentId: z.string().nullable(),
  tableId: z.string().nullable(),
  text: z
    .string()
    .nullable()
    .describe("The comment, the reply, a table's name, or what a moderator judged"),
  detail: z
    .string()
    .nullable()
    .describe(
      "An offer's title; `approved` or `rejected` for a claim; `hidden`, `held`, `removed`, `restored` or `dish_removed` for moderation; `asked`, `invited`, `admitted`, `joined`, `hosting`, `moved`, `chosen` or `meal` for a table",
    ),
  read: z.boolean(),
  createdAt: z.string(),
});
export type Notification = z.output<typeof notification>;

export const notificationSwitches = z.record(notificationType, z.boolean());
export type NotificationSwitches = z.output<typeof notificationSwitches>;

export const notificationsRoutes = {
  notifications: route({
    method: 'GET',
    path: '/me/notifications',
    summary: 'Your notifications, newest first',
    query: pageQuery,
    response: pageOf(notification),
  }),
  unreadNotifications: route({
    method: 'GET',
    path: '/me/notifications/unread',
    summary: `How many notifications are unread, counting no further than ${MAX_UNREAD_COUNT}`,
    response: z.object({ count: z.number() }),
  }),
  readNotifications: route({
    method: 'POST',
    path: '/me/notifications/read',
    summary: 'Mark a notification and all older ones as read',
    body: z.object({ throughId: id }),
    response: done,
  }),
  notificationSwitches: route({
    method: 'GET',
    path: '/me/notification-switches',
    summary: 'Which notifications you get',
    response: notificationSwitches,
  }),
  switchNotifications: route({
    method: 'PATCH',
    path: '/me/notification-switches',
    summary: 'Switch types of notification on or off',
    body: z.partialRecord(notificationType, z.boolean('Use true or false.')),
    response: notificationSwitches,
  }),
};
