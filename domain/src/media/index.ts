export * from './attachment';
export * from './fileName';
export * from './fileType';
export * from './mediaCallables';
export * from './mediaUrl';
export * from './uploadExpiry';
export * from './validateFile';
export * from './waveform';
