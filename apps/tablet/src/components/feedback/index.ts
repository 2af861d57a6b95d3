export * from './Avatar';
export * from './Badge';
export * from './EmptyState';
export * from './Meter';
export * from './Notice';
export * from './Progress';
export * from './ToastHost';
