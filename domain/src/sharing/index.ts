export * from './extractShareTargets';
export * from './publicSettings';
export * from './shareUrl';
