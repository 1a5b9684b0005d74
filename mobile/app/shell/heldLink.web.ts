// The address bar holds the link: nothing changes it until the signed-in navigator reads it.

export function holdLinks(): () => void {
  return () => undefined;
}

export function forgetLink(): void {
  window.history.replaceState(null, '', '/');
}

export function linkSource(): { prefixes: string[] } {
  return { prefixes: [] };
}
