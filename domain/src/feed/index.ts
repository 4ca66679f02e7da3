export * from './feedCallables';
export * from './post';
