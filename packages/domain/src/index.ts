export * from './accounts';
export * from './common';
export * from './dispatch';
export * from './events';
export * from './gates';
export * from './stations';
