export * from './districts';
export * from './permissions';
export * from './users';
