export * from './commands';
export * from './schemas';
