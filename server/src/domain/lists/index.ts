export { addEntries, type NewEntry } from './add-entries';
export { arrange, isFiltered, measuredFrom, type Placed } from './arrange';
export { citiesOf } from './cities';
export { entriesOf, liveEntriesOn, type Entry } from './entries';
export { createList, ownList, publicIdOf, storedList, type List } from './lists';
