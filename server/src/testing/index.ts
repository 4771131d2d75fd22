export { findFreePort } from './findFreePort';
export { createTestDatabase } from './testDatabase';
export { startPeerServer, startTestServer, type TestServer } from './testServer';
export { connectAppSocket, connectBoard } from './testSockets';
export type { TestUser } from './testUser';
