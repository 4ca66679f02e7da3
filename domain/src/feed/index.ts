export * from './feedCallables';
export * from './feedPermissions';
export * from './getTextPreview';
export * from './post';
