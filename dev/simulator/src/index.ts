export { MemoryFileSystem } from './system/memoryFileSystem';
export { MemoryKeyValueStore } from './system/memoryKeyValueStore';
export { nodeEncoding } from './system/nodeEncoding';
export { VirtualClock } from './system/virtualClock';
