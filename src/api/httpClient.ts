import sumBy from 'lodash/sumBy';
import { STUDIO_HEADER, type ErrorResponse } from '../../domain/api/account';
import { ApiError, type ApiClient, type ApiRequest } from './apiClient';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Codes for error responses without the API's JSON body, such as those of a reverse proxy. */
const FALLBACK_CODES: Record<number, string> = {
  401: 'unauthorized',
  413: 'too_large',
  429: 'rate_limited',
};

function buildUrl(baseUrl: string, { path, query = {} }: ApiRequest): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.append(name, String(value));
  }
  const search = parameters.toString();
  return `${baseUrl.replace(/\/+$/, '')}${path}${search && `?${search}`}`;
}

function buildRequestInit({ method, body, token, studioId }: ApiRequest): RequestInit {
  const headers: Record<string, string> = {};
  if (token) headers.authorization = `Bearer ${token}`;
  if (studioId) headers[STUDIO_HEADER] = studioId;
  if (body === undefined) return { method, headers };
  const isBinary = body instanceof Uint8Array;
  headers['content-type'] = isBinary ? 'application/octet-stream' : 'application/json';
  return {
    method,
    headers,
    body: isBinary ? (body as Uint8Array<ArrayBuffer>) : JSON.stringify(body),
  };
}

async function readError(response: Response): Promise<ApiError> {
  const body = (await response.json().catch(() => null)) as Partial<ErrorResponse> | null;
  const code = body?.code ?? FALLBACK_CODES[response.status];
  return code ? new ApiError(response.status, code) : new ApiError(0, 'unreachable');
}

/**
 * On Android, Expo's `response.arrayBuffer()` resolves with a partial body if the connection drops
 * or the request is aborted. Only the body's stream reports the failure.
 */
async function readBytes({ body }: Response): Promise<Uint8Array> {
  if (!body) return new Uint8Array();
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  for (let result = await reader.read(); !result.done; result = await reader.read())
    chunks.push(result.value);

  const bytes = new Uint8Array(sumBy(chunks, 'length'));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function readResponse(response: Response, { responseType }: ApiRequest): Promise<unknown> {
  if (!response.ok) throw await readError(response);
  if (response.status === 204) return null;
  return responseType === 'bytes' ? readBytes(response) : response.json();
}

export function createHttpClient(baseUrl: string): ApiClient {
  return {
    async send<T>(request: ApiRequest): Promise<T> {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), request.timeoutMs ?? DEFAULT_TIMEOUT_MS);
      try {
        const response = await fetch(buildUrl(baseUrl, request), {
          ...buildRequestInit(request),
          signal: controller.signal,
        });
        return (await readResponse(response, request)) as T;
      } catch (error) {
        if (error instanceof ApiError) throw error;
        // A body that is not JSON comes from a proxy or captive portal, not from the server.
        throw new ApiError(0, controller.signal.aborted ? 'timeout' : 'unreachable');
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
