export * from './accounts.ts';
export * from './cities.ts';
export * from './genres.ts';
export * from './health.ts';
export * from './api.schemas.ts';
