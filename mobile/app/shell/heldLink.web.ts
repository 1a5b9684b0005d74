import { useArrival } from '@/stores/arrival';

// The address bar holds the link: nothing changes it until the signed-in navigator reads it.

useArrival.setState({ link: window.location.href });

export function holdLinks(): () => void {
  return () => undefined;
}

export function forgetLink(): void {
  window.history.replaceState(null, '', '/');
  useArrival.setState({ link: '' });
}

export function linkSource(): { prefixes: string[] } {
  return { prefixes: [] };
}
