import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { reportCrash } from '@/lib/crash';
import { announceProblem } from '@/lib/outbox/announce';
import { onProblem, sendQueue, stopSending } from '@/lib/outbox/sender';
import { rereadUnsent } from '@/lib/outbox/store';
import { onSavedElsewhere } from '@/lib/storage/otherTabs';
import { isOnline, useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { followSession, restoreSession } from './account';
import { announceTier } from './announceTier';
import { offerAfterVisits } from './offerAfterVisit';
import { sendSignOuts } from './signOuts';
import { refreshStaleReads } from '@/lib/api/cache';
import { keepCacheSaved } from '@/lib/api/savedCache';

function noteNetwork({ isConnected }: NetworkState): void {
  // Not `isInternetReachable`: the server may be on a local network.
  useConnection.setState({ network: isConnected !== false, server: true });
  sendSignOuts();
}

/** Starts everything that runs beside the screens. Gives the function that stops it. */
export function startDataLayer(): () => void {
  const network = addNetworkStateListener(noteNetwork);
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state !== 'active') return;
    getNetworkStateAsync().then(noteNetwork, reportCrash);
    sendQueue();
  });
  const stops = [
    () => network.remove(),
    () => appState.remove(),
    stopSending,
    onProblem(announceProblem),
    onSavedElsewhere((key) => void rereadUnsent(key).catch(reportCrash)),
    offerAfterVisits(),
    keepCacheSaved(reportCrash),
    useSession.subscribe(followSession),
    useSession.subscribe(announceTier),
    useSession.subscribe((now, before) => {
      if (now.me && (!before.me || now.token !== before.token)) sendQueue();
    }),
    useConnection.subscribe((now, before) => {
      if (!isOnline(now) || isOnline(before)) return;
      void refreshStaleReads();
      if (!before.server) sendSignOuts();
      sendQueue();
    }),
  ];
  getNetworkStateAsync().then(noteNetwork, reportCrash);
  if (!useSession.getState().restored) void restoreSession();
  return () => stops.forEach((stop) => stop());
}
