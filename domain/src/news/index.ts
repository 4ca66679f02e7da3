export * from './news';
export * from './newsCallables';
