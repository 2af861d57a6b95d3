export * from './basics';
export * from './controls';
export * from './feedback';
export * from './fields';
export * from './layout';
export * from './overlays';
