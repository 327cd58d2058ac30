export * from './fields';
export * from './material-item';
export * from './phase-order';
export * from './records';
export * from './requests';
