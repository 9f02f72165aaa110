export * from './periods';
export * from './rollups';
export * from './schemas';
export * from './series';
export * from './usage';
export * from './volume';
