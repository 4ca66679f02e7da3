export * from './attachment';
export * from './mediaCallables';
