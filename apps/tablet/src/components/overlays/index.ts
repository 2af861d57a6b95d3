export * from './ChoiceSheet';
export * from './ConfirmDialog';
export * from './Dialog';
export * from './MenuSheet';
export * from './OverlayContent';
export * from './PromptDialog';
export * from './Sheet';
export * from './useOverlay';
