export * from './contactDetails';
export * from './fieldShard';
export * from './profileCallables';
export * from './profileField';
export * from './profileValues';
