export * from './hardware/system';
export type { Hardware } from './hardware/hardware';
export type * from './hardware/io';
export type * from './script/types';
