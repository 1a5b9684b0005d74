import { api, pathOf } from '@food/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import * as Network from 'expo-network';
import { startSession } from '@/lib/session/account';
import { apiUrl } from '@/lib/api/address';
import { queryClient } from '@/lib/api/cache';
import { http } from '@/lib/api/client';
import { startDataLayer } from '@/lib/session/lifecycle';
import { closeUnsent } from '@/lib/outbox/store';
import { readJson } from '@/lib/storage/json';
import { useConnection } from '@/stores/connection';
import { endSession, useSession } from '@/stores/session';
import { hideToast } from '@/stores/toast';

const TASTE = { spicy: 3, sweet: 3, savory: 3, sour: 3, richness: 3, adventurous: 3 };

export function account(changes = {}) {
  const handle = changes.handle ?? 'ana';
  return {
    id: `id-of-${handle}`,
    handle,
    displayName: 'Ana Costa',
    avatarPath: null,
    tier: 'bronze',
    sample: false,
    email: `${handle}@example.com`,
    bio: '',
    role: 'diner',
    points: 0,
    pointsToday: 0,
    timeZone: 'Europe/Lisbon',
    hasPassword: true,
    homeCity: null,
    taste: { ...TASTE, cuisines: ['thai'], dietary: [] },
    ...changes,
  };
}

let stopDataLayer;

export async function signInAs(changes = {}) {
  const user = account(changes);
  useSession.setState({ restored: true });
  stopDataLayer ??= startDataLayer();
  await act(() => startSession({ token: `token-of-${user.handle}`, user }));
  return user;
}

export function setConnected(connected) {
  act(() => Network.setConnected(connected));
}

export function TestApi({ children }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

class Reply {
  constructor(status, data, headers = {}) {
    Object.assign(this, { status, data, headers });
  }
}

/** For a handler to return. */
export function refusal(status, error = {}, headers = {}) {
  return new Reply(status, { error: { code: 'refused', message: 'Refused.', ...error } }, headers);
}

/** For a handler to return: the connection breaks. */
export const NO_ANSWER = Symbol('no answer');

function paramsOf(route, path) {
  const found = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
  return found && { ...found.groups };
}

/** Answers the app's HTTP client from handlers. A route without one answers 404. */
export function fakeServer() {
  const handlers = new Map([[api.getMe, () => useSession.getState().me]]);
  const seen = [];
  http.defaults.adapter = async (config) => {
    const path = config.url.slice(apiUrl('').length);
    const routes = [...handlers.keys(), ...Object.values(api)].filter(
      (route) => route.method === config.method.toUpperCase() && paramsOf(route, path),
    );
    const route = routes.find((other) => pathOf(other) === path) ?? routes[0];
    const request = {
      params: route && paramsOf(route, path),
      query: config.params ?? {},
      body: route?.file ? config.data : config.data && JSON.parse(config.data),
      headers: config.headers.toJSON(),
    };
    seen.push([route, request]);
    const handler = handlers.get(route) ?? refusal(404, { message: `No handler for ${path}.` });
    const answer = await (typeof handler === 'function' ? handler(request) : handler);
    if (answer === NO_ANSWER) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return { config, ...(answer instanceof Reply ? answer : new Reply(200, answer)) };
  };
  return {
    /** Takes the answer, or a function from the request to it. */
    on: (route, handler) => void handlers.set(route, handler),
    refuse: (route, status, error) => void handlers.set(route, refusal(status, error)),
    requests: (route) => seen.filter(([other]) => other === route).map(([, request]) => request),
  };
}

beforeEach(() => void fakeServer());

afterEach(async () => {
  endSession();
  stopDataLayer?.();
  stopDataLayer = undefined;
  closeUnsent();
  queryClient.clear();
  hideToast();
  Network.setConnected(true);
  useConnection.setState({ network: true, server: true });
  await readJson('any key, to wait for the last save');
  await AsyncStorage.clear();
  globalThis.keychain?.clear();
});
