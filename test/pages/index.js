export * from './jobs';
export * from './operator';
export * from './start';
