export * from './media';
export * from './orders';
export * from './schemas';
