export * from './loans';
export * from './records';
export * from './shelves';
export * from './store';
export * from './StoreProvider';
export * from './today';
export * from './useLongWork';
