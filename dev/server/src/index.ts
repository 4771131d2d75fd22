export { FAULTY_REPLIES, startScriptedModel, type ScriptedModel } from './assistant/scriptedModel';
export {
  listSimulatedImages,
  releaseSimulatedBuild,
  writeSimulatedFirmware,
} from './firmware/simulatedFirmware';
export { startFakeApns } from './push/fakeApns';
export { createFcmError, startFakeFcm } from './push/fakeFcm';
export { seedDevices } from './seed/seedDevices';
export { startSampleBoards } from './seed/startSampleBoards';
export { TEST_LOGIN } from './seed/testAccount';
export { startDevServer, type DevServer } from './startDevServer';
