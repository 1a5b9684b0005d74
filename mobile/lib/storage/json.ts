import AsyncStorage from '@react-native-async-storage/async-storage';

let lastSave: Promise<unknown> = Promise.resolve();

/** Saves land in the order in which they were asked for. `null` removes the value. */
export function saveJson(key: string, value: object | null): Promise<void> {
  const save = lastSave.then(() =>
    value === null
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, JSON.stringify(value)),
  );
  lastSave = save.catch(() => undefined);
  return save;
}

export async function readJson<Value>(key: string): Promise<Value | null> {
  await lastSave;
  const text = await AsyncStorage.getItem(key);
  return text === null ? null : (JSON.parse(text) as Value);
}
