export { FAULTY_REPLIES, startScriptedModel, type ScriptedModel } from './assistant/scriptedModel';
export {
  listSimulatedImages,
  releaseSimulatedBuild,
  writeSimulatedFirmware,
} from './firmware/simulatedFirmware';
export { startFakeFcm } from './push/fakeFcm';
export { seedDevices } from './seed/seedDevices';
export { startSampleBoards } from './seed/startSampleBoards';
export { startDevServer, type DevServer } from './startDevServer';
