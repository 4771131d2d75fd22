export type { Api } from './api';
export { ApiError, hasErrorCode, isNetworkError, type ApiErrorCode } from './apiError';
export type { AppEventOf, AppSocket, SocketStatus } from './appSocket';
export type { Tokens, TokenStore } from './auth';
export { createClient, type Client } from './client';
