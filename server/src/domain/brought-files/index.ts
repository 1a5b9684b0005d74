export { hasHeader, readTable, type Table } from './csv';
export { textOf, unreadable } from './text';
