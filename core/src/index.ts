export * from './contract';
export * from './geo';
export * from './kinds';
export * from './limits';
export * from './match';
export * from './points';
export * from './taste';
export * from './text';
