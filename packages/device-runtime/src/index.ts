export * from './hardware/system';
