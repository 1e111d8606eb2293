export * from './Button';
export * from './EmptyView';
export * from './Icon';
export * from './layout';
export * from './PlayerToken';
export * from './Segmented';
export * from './TeamSwitch';
export * from './text';
