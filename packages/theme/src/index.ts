export * from './colors';
export * from './css';
export * from './dimensions';
export * from './logo';
