export * from './intervals';
export * from './scheduling';
export * from './schemas';
export * from './status';
