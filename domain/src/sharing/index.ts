export * from './publicSettings';
export * from './shareUrl';
