export function onSavedElsewhere(listener: (key: string) => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => {
    if (key) listener(key);
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
