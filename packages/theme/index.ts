export * from './statuses';
export * from './tokens';
