export * from './shareUrl';
