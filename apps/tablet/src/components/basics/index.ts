export * from './Icon';
export type { IconName } from './icons';
export * from './Logo';
export * from './Stack';
export * from './Tappable';
export * from './Text';
export * from './useSpoken';
