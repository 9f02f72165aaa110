export * from './location';
export * from './media';
export * from './orders';
export * from './schemas';
export * from './track';
