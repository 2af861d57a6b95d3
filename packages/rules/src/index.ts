export * from './fold';
export * from './isbn';
export * from './sortKeys';
