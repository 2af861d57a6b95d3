export * from './Button';
export * from './CheckMark';
export * from './Chip';
export * from './Line';
export * from './Row';
export * from './Segmented';
export * from './SwitchLine';
export * from './TextLink';
