// The parts of zod that the app uses. Taken from zod itself, all of it would be in the web build.
export { array, boolean, enum, int, looseObject, object, record, string, unknown } from 'zod';
export type { output } from 'zod';
