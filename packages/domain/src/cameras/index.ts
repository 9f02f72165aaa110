export * from './ptz';
export * from './schemas';
