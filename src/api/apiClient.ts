export interface ApiRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  /** Sent as JSON, except that a Uint8Array is sent as application/octet-stream. */
  body?: unknown;
  /** Defaults to "json". */
  responseType?: 'json' | 'bytes';
  timeoutMs?: number;
  token?: string;
  studioId?: string;
}

export interface ApiClient {
  /** Resolves with the response body, or rejects with an ApiError. */
  send<T>(request: ApiRequest): Promise<T>;
}

export interface ApiFailure {
  /** The HTTP status, or 0 if no response arrived (code "unreachable" or "timeout"). */
  status: number;
  code: string;
}

export class ApiError extends Error implements ApiFailure {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`API request failed with status ${status} and code "${code}"`);
  }
}
