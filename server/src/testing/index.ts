export { findFreePort } from './findFreePort';
export { createTestDatabase } from './testDatabase';
export { startPeerServer, startTestServer, type TestServer } from './testServer';
export { connectAppSocket, connectBoard } from './testSockets';
export { createTestUser, type TestUser } from './testUser';
export { ResendingBoard } from './resendingBoard';
export { buildServerBundle, type ServerProcess } from './serverProcess';
export { createTestDeployment, type TestDeployment } from './testDeployment';
export { waitUntil } from './waitUntil';
