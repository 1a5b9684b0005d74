import { api } from '@food/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { CrashBoundary } from '@/components/offline/CrashBoundary';
import { SignOutQuestion } from '@/components/offline/SignOutQuestion';
import { startCrashReports } from '@/lib/crash';
import { announceNotifications } from '@/lib/push/announce';
import { useOnline } from '@/stores/connection';
import { updateMe, useSession } from '@/stores/session';
import { queryClient } from '@/lib/api/cache';
import { startDataLayer } from '@/lib/session/lifecycle';
import { useRead } from '@/lib/api/reads';

const PROBE_EVERY_MS = 5_000;

startCrashReports();

/** Keeps the account fresh. While the server is away, this read also finds out when it is back. */
function AccountWatcher(): null {
  const refreshEveryMs = useOnline() ? undefined : PROBE_EVERY_MS;
  const { data } = useRead(api.getMe, {}, { refreshEveryMs });
  useEffect(() => {
    if (data) updateMe(data);
  }, [data]);
  const accountId = useSession((session) => session.me?.id);
  useEffect(() => (accountId ? announceNotifications() : undefined), [accountId]);
  return null;
}

/** Draws its children once the session, the cache and the unsent items have been read. */
export function ApiProvider({ children }: { children: ReactNode }): ReactElement | null {
  const restored = useSession((session) => session.restored);
  useEffect(startDataLayer, []);
  if (!restored) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <CrashBoundary>
        {children}
        <SignOutQuestion />
      </CrashBoundary>
      <AccountWatcher />
    </QueryClientProvider>
  );
}
