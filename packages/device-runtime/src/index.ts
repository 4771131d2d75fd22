export * from './hardware/system';
export type { Hardware } from './hardware/hardware';
export type * from './hardware/io';
export type * from './script/types';
export { WallClock } from './device/wallClock';
export { formatSignedMessage } from './device/firmwareUpdater';
export { NetworkSettings } from './device/storage/networkSettings';
export { compileScript } from './script/compileScript';
export { startScript } from './script/startScript';
