export * from './birdNames';
export * from './errors';
export * from './fields';
export * from './limits';
export * from './members';
export * from './shares';
export * from './text';
