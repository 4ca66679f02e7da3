export * from './contactDetails';
export * from './fieldIndex';
export * from './fieldShard';
export * from './profileCallables';
export * from './profileField';
export * from './profileValues';
export * from './valuesForm';
