export type { Api } from './api';
export { ApiError, hasErrorCode, isNetworkError, type ApiErrorCode } from './apiError';
export type { AppEventOf, AppSocket, SocketStatus } from './appSocket';
export { createClient, type Client } from './client';
export { createTokenStore, type TokenStore } from './tokenStore';
