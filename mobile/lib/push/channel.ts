import { api, type Notification, type NotificationType } from '@food/core';
import { AppState } from 'react-native';
import { call } from '@/lib/api/client';
import { write } from '@/lib/api/writes';

type PushHandler = (notification: Notification) => void;

/** How notifications reach this phone. A push vendor would be a second implementation. */
export interface PushChannel {
  /** Starts delivery for the signed-in account. Gives the function that ends it. */
  register(): () => void;
  /** Gives the function that removes the handler. */
  onReceive(handler: PushHandler): () => void;
  setEnabled(type: NotificationType, on: boolean): Promise<void>;
}

const POLL_EVERY_MS = 30_000;
const POLL_SIZE = 5;

const handlers = new Set<PushHandler>();

/** Raises what appears in the backend's list while the app runs. */
export const pushChannel: PushChannel = {
  register() {
    // What was there at the start is counted on the bell, and is no news.
    let newestSeen: string | undefined;
    const ending = new AbortController();
    const poll = async (): Promise<void> => {
      if (AppState.currentState === 'background') return;
      const input = { query: { limit: POLL_SIZE } };
      const options = { retry: false, signal: ending.signal };
      const page = await call(api.notifications, input, options).catch(() => null);
      if (!page) return;
      for (const item of [...page.items].reverse()) {
        if (newestSeen === undefined || item.createdAt <= newestSeen || item.read) continue;
        for (const handler of handlers) handler(item);
      }
      newestSeen = page.items[0]?.createdAt ?? newestSeen ?? '';
    };
    void poll();
    const timer = setInterval(() => void poll(), POLL_EVERY_MS);
    return () => {
      clearInterval(timer);
      ending.abort();
    };
  },

  onReceive(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },

  async setEnabled(type, on) {
    await write(
      api.switchNotifications,
      { body: { [type]: on } },
      {
        refresh: 'later',
        optimistic: (_, cache) =>
          cache.update(api.notificationSwitches, (switches) => ({ ...switches, [type]: on })),
      },
    );
  },
};
