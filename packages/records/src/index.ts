export * from './book';
export * from './limits';
export * from './loan';
export * from './settings';
export * from './shelf';
export * from './student';
export * from './text';
