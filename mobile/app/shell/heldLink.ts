import * as Linking from 'expo-linking';
import { serverAddress } from '@/lib/api/address';
import { opensAScreen } from '@/lib/navigation/links';
import { useArrival } from '@/stores/arrival';

let held: Promise<string | null> | string | null = Linking.getInitialURL();

function prefixes(): string[] {
  return [Linking.createURL(''), serverAddress()];
}

/** Keeps a link that arrives before sign-in and taste set-up are done. Returns how to stop. */
export function holdLinks(): () => void {
  void Promise.resolve(held).then((link) => useArrival.setState({ link: link ?? '' }));
  const listener = Linking.addEventListener('url', ({ url }) => {
    const prefix = prefixes().find((start) => url.startsWith(start));
    if (!prefix || !opensAScreen(url.slice(prefix.length))) return;
    held = url;
    useArrival.setState({ link: url });
  });
  return () => listener.remove();
}

/** The next account starts at Home. */
export function forgetLink(): void {
  held = null;
  useArrival.setState({ link: '' });
}

export function linkSource(): { prefixes: string[]; getInitialURL?: () => Promise<string | null> } {
  return { prefixes: prefixes(), getInitialURL: async () => held };
}
