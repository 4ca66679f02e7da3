export * from './directoryEntry';
export * from './directoryIndex';
export * from './directoryShard';
export * from './joinDate';
export * from './member';
export * from './memberCallables';
export * from './profile';
