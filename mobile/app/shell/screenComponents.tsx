import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ErrorState, Loading, Screen } from '@/components/shared';
import { loadUploader } from '@/lib/api/upload';
import type { LoadScreen, RouteEntry, ScreenName } from '@/lib/navigation';
import { isTab } from '@/lib/navigation/links';
import { screens } from '../routes';

type Module = Awaited<ReturnType<LoadScreen>>;

const loaded = new Map<LoadScreen, Module>();

async function fetchModule(load: LoadScreen): Promise<Module> {
  const module = await load();
  loaded.set(load, module);
  return module;
}

/** Unlike React.lazy, this can try again after a failure, and does not hold a ready screen back. */
function Deferred({ load, tab }: { load: LoadScreen; tab: boolean }): ReactElement {
  const [module, setModule] = useState(() => loaded.get(load));
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!module && !failed) fetchModule(load).then(setModule, () => setFailed(true));
  }, [load, module, failed]);
  if (module) return <module.default />;
  return (
    <Screen tab={tab}>
      {failed ? <ErrorState onRetry={() => setFailed(false)} /> : <Loading />}
    </Screen>
  );
}

interface RegisteredScreen {
  name: ScreenName;
  open: boolean;
  component: ComponentType;
}

function register([name, { screen, load, open = false }]: [
  ScreenName,
  RouteEntry,
]): RegisteredScreen {
  const component = load ? (): ReactElement => <Deferred load={load} tab={isTab(name)} /> : screen;
  return { name, open, component };
}

export const screenComponents = screens.map(register);

/** Fetches the remaining screens one by one, so that they open at once, and offline too. */
export async function preloadScreens(): Promise<void> {
  for (const [, { load }] of screens) {
    // A screen that fails here reports it when it is opened.
    if (load && !loaded.has(load)) await fetchModule(load).catch(() => undefined);
  }
  await loadUploader().catch(() => undefined);
}
