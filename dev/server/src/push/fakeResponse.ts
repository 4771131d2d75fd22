export interface FakeResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}
