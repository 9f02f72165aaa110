export * from './calendar';
export * from './errors';
export * from './format';
export * from './input';
export * from './instants';
export * from './pagination';
export * from './protocol';
export * from './schemas';
