import { create } from 'zustand';

interface Connection {
  /** The phone has a network. */
  network: boolean;
  /** The last call got an answer. */
  server: boolean;
}

export const useConnection = create<Connection>(() => ({ network: true, server: true }));

export function isOnline({ network, server } = useConnection.getState()): boolean {
  return network && server;
}

export function useOnline(): boolean {
  return useConnection(isOnline);
}
