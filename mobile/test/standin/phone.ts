import { request as httpRequest } from 'node:http';
import { Blob } from 'node:buffer';
import { File } from 'expo-file-system';

/** React Native's XMLHttpRequest, as far as axios and tus use it, on real sockets. */
class PhoneRequest {
  static open = new Set();
  /** May give the number of body bytes after which the connection breaks. */
  static onSend = () => undefined;

  upload = {};
  headers = {};
  status = 0;
  onloadend = null;

  open(method, url) {
    Object.assign(this, { method, url });
  }
  setRequestHeader(name, value) {
    this.headers[name] = value;
  }
  getResponseHeader(name) {
    return this.received[name.toLowerCase()] ?? null;
  }
  getAllResponseHeaders() {
    return Object.entries(this.received ?? {})
      .map((pair) => pair.join(': '))
      .join('\r\n');
  }
  abort() {
    this.socket?.destroy();
  }

  finish(handler) {
    if (!PhoneRequest.open.delete(this)) return;
    this[handler]?.(new Error('Network request failed'));
    this.onloadend?.();
  }

  async send(body) {
    PhoneRequest.open.add(this);
    if (this.url.startsWith('file:')) {
      const file = new File(this.url);
      this.response = file.exists && new Blob([file.bytesSync()]);
      return this.finish(file.exists ? 'onload' : 'onerror');
    }
    const bytes = Buffer.from(body instanceof Blob ? await body.arrayBuffer() : (body ?? ''));
    const breakAfter = PhoneRequest.onSend(this, bytes);
    if (!PhoneRequest.open.has(this)) return;
    const headers = { ...this.headers, 'content-length': bytes.length };
    this.socket = httpRequest(
      this.url,
      { method: this.method, headers, agent: false },
      (answer) => {
        this.responseText = '';
        answer.on('data', (text) => (this.responseText += text)).setEncoding('utf8');
        answer.on('error', () => this.finish('onerror'));
        answer.on('end', () => {
          Object.assign(this, { status: answer.statusCode, received: answer.headers });
          this.finish('onload');
        });
      },
    ).on('error', () => this.finish('onerror'));
    if (breakAfter === undefined) this.socket.end(bytes);
    else
      this.socket.write(bytes.subarray(0, breakAfter), () => setTimeout(() => this.abort(), 200));
  }
}

globalThis.XMLHttpRequest = PhoneRequest;
globalThis.navigator = { product: 'ReactNative' };

/** Libraries hold none of the app's state, so each start reuses them. */
const LIBRARIES = Object.entries({
  '@food/core': require('@food/core'),
  '@/lib/i18n': require('@/lib/i18n'),
  '@react-navigation/native': require('@react-navigation/native'),
  '@tanstack/react-query': require('@tanstack/react-query'),
  axios: require('axios'),
  'expo-constants': require('expo-constants'),
  'expo-crypto': require('expo-crypto'),
  'expo-file-system': require('expo-file-system'),
  'expo-network': require('expo-network'),
  'react-native': require('react-native'),
  'tus-js-client': require('tus-js-client/lib.es5/browser'),
  zod: require('zod'),
  zustand: require('zustand'),
});

/** A phone whose app can be killed at any step. Only its storage outlives that. */
export function createPhone() {
  const disk = new Map();
  const phone = { app: null, onSave: () => undefined, onSend: () => undefined };
  PhoneRequest.onSend = (request, bytes) => phone.onSend(request, bytes);

  phone.start = async () => {
    const app = {};
    const save = async (change) => {
      if (phone.app === app) phone.onSave();
      if (phone.app === app) change();
    };
    jest.resetModules();
    for (const [name, library] of LIBRARIES) jest.doMock(name, () => library);
    jest.doMock('@bugsnag/expo', () => ({ isStarted: () => false }));
    jest.doMock('@react-native-async-storage/async-storage', () => ({
      getItem: async (key) => disk.get(key) ?? null,
      setItem: (key, value) => save(() => disk.set(key, value)),
      removeItem: (key) => save(() => disk.delete(key)),
    }));
    Object.assign(
      app,
      require('@/lib/session/account'),
      require('@/lib/api/client'),
      require('@/lib/session/lifecycle'),
      require('@/lib/api/upload'),
      require('@/lib/outbox/publish'),
      require('@/lib/outbox/sender'),
      require('@/lib/outbox/store'),
      require('@/lib/storage/photos'),
      require('@/stores/session'),
    );
    app.http.defaults.adapter = 'xhr';
    phone.app = app;
    const restored = new Promise((resolve) => {
      app.useSession.subscribe((session) => session.restored && resolve());
    });
    app.stop = app.startDataLayer();
    await restored;
  };

  phone.kill = () => {
    const { app } = phone;
    phone.app = null;
    app?.stop();
    app?.endSession();
    for (const request of PhoneRequest.open) {
      request.abort();
      request.finish('onerror');
    }
  };
  return phone;
}
