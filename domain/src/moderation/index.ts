export * from './sanction';
