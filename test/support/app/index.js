export * from './renderApp';
export * from './flows';
export * from './interactions';
export * from './queries';
export * from './records';
export * from './systemEvents';
export * from './timers';
