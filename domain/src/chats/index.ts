export * from './block';
export * from './channel';
export * from './chatPref';
