export * from './colors';
export * from './covers';
export * from './measures';
export * from './type';
