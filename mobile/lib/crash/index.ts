import Bugsnag, { type Event } from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { useSession } from '@/stores/session';

interface FailedCall {
  method: string;
  /** The route's pattern, never its parameters or query. */
  path: string;
  status: number;
  code: string;
}

const FAILED_CALL = 'FailedCall';

/** Leaves the kind of error, its stack, the app and phone model, and the user id. */
function strip(event: Event): void {
  event.setUser(useSession.getState().me?.id);
  event.device.id = undefined;
  event.breadcrumbs = [];
  for (const error of event.errors) {
    // A message can quote whatever the code was handling, such as a caption.
    if (error.errorClass !== FAILED_CALL) error.errorMessage = '';
    error.stacktrace = error.stacktrace.filter((frame) => frame.lineNumber !== undefined);
  }
  // Bugsnag files a thrown value that is no Error as metadata, and has no call that lists sections.
  for (const section of Object.keys(Reflect.get(event, '_metadata') as object)) {
    event.clearMetadata(section);
  }
}

/** Does nothing in a build without a key. */
export function startCrashReports(): void {
  const apiKey: unknown = Constants.expoConfig?.extra?.bugsnagApiKey;
  if (typeof apiKey !== 'string' || apiKey === '' || Bugsnag.isStarted()) return;
  // Bugsnag watches the network through NetInfo, which would otherwise probe a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    logger: null,
    onError: strip,
  });
}

export function reportCrash(error: unknown): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : new Error());
}

export function reportFailedCall({ method, path, status, code }: FailedCall): void {
  if (!Bugsnag.isStarted()) return;
  const summary = `${method} ${path}: ${status} ${code}`;
  Bugsnag.notify({ name: FAILED_CALL, message: summary }, (event) => {
    event.groupingHash = summary;
  });
}
