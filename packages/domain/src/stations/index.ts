export * from './readings';
export * from './schemas';
export * from './status';
