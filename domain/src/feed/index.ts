export * from './feedCallables';
export * from './feedPermissions';
export * from './feedScope';
export * from './getTextPreview';
export * from './post';
export * from './thread';
