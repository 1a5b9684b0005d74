/** Every object in an answer, at any depth. */
export function* objectsIn(value: unknown): Generator<object> {
  if (typeof value !== 'object' || value === null) return;
  if (!Array.isArray(value)) yield value;
  for (const part of Object.values(value)) yield* objectsIn(part);
}

/** Changes every object in an answer. What has not changed stays the same value. */
export function mapObjects(value: unknown, change: (found: object) => unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  let copy = value;
  for (const [key, part] of Object.entries(value)) {
    const changed = mapObjects(part, change);
    if (changed === part) continue;
    if (copy === value) copy = Array.isArray(value) ? value.slice() : { ...value };
    Reflect.set(copy, key, changed);
  }
  return Array.isArray(copy) ? copy : change(copy);
}
