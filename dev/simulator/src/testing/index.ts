export { forEachPowerCut } from './powerCuts';
export { createTransferRequests, startTestBench } from './testBench';
