export { DEFAULT_ACCESS_POINT, type SimulatedBoardOptions } from './board/boardOptions';
export { type SimulatedBoard, startSimulatedBoard } from './board/simulatedBoard';
export { MemoryKeyValueStore } from './system/memoryKeyValueStore';
export { VirtualClock } from './system/virtualClock';
export { TEST_SIGNING_KEY } from './system/nodeCryptography';
export {
  createSimulatedImage,
  SIMULATED_FIRMWARE_VERSION,
  type SimulatedFirmware,
} from './system/simulatedImage';
export { ScriptSimulation, startSimulation } from './scriptSimulation';
export { nodeHttpClient } from './system/nodeHttpClient';
export { evaluateExpression, getFirstError, getOutput } from './testing/scriptResults';
export { simulateScript } from './simulateScript';
export { wireI2cPeripherals, wirePeripherals } from './testing/peripheralBench';
