// What a board imports. It excludes the checker and the editor support, which would not fit in flash.
export * from './vm/runtimeError';
export * from './vm/values';
