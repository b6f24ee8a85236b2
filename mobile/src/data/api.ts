import { SERVER_TIME_HEADER, type ErrorBody, type ErrorCode } from '@symptom-diary/core/api';
import type { FieldMessages } from '@symptom-diary/core/records';
import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';

const TIME_OUT_MS = 15_000;

export class ApiError extends Error {
  readonly code: ErrorCode | 'no_answer';
  readonly fields?: FieldMessages;

  /** `status` is 0 when no answer of ours came, in which case the request may still have arrived. */
  constructor(
    readonly status: number,
    body: Omit<ErrorBody, 'code'> & { code: ApiError['code'] },
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields;
  }

  get isTemporary(): boolean {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500;
  }

  /** About the account and not the request: the session has ended, or a deletion is under way. */
  get concernsAccount(): boolean {
    return this.status === 401 || this.status === 409;
  }
}

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  token?: string;
  query?: Record<string, string | number | undefined>;
  body?: object;
}

export interface ApiAnswer<T> {
  data: T;
  status: number;
  serverTime: number;
}

export type Api = <T>(request: ApiRequest) => Promise<ApiAnswer<T>>;

function noAnswer(message: string): ApiError {
  return new ApiError(0, { code: 'no_answer', message });
}

function isErrorBody(data: Partial<ErrorBody> | undefined): data is ErrorBody {
  return typeof data?.code === 'string' && typeof data.message === 'string';
}

function isSafeAddress(address: string): boolean {
  return /^(https:\/\/[^/]|http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$))/i.test(address);
}

function interpret<T>({ status, headers, data }: AxiosResponse): ApiAnswer<T> {
  if (status >= 400 && isErrorBody(data)) throw new ApiError(status, data);
  if (status >= 500) throw noAnswer('The server is not working at the moment.');
  const serverTime = Number(headers[SERVER_TIME_HEADER]);
  if (status >= 300 || !serverTime || (status !== 204 && typeof data !== 'object')) {
    throw noAnswer('Something other than the diary’s server answered. The Wi-Fi may want you to log in.');
  }
  return { data: data as T, status, serverTime };
}

export function createApi(address: string, adapter?: AxiosAdapter): Api {
  return async <T>({ method, path, token, query, body }: ApiRequest) => {
    if (!isSafeAddress(address)) {
      throw noAnswer(
        `The server’s address must begin with https://, and this app was built with “${address}”.`,
      );
    }
    // A timer of our own, because a phone's time-out counts only idle time.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIME_OUT_MS);
    const response = await axios
      .request({
        ...(adapter && { adapter }),
        baseURL: address,
        url: path,
        method,
        params: query,
        data: body,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(!body && { 'Content-Type': false }),
        },
        signal: deadline.signal,
        validateStatus: null,
        // There are no cookies, and looking for one holds up each request.
        withXSRFToken: false,
      })
      .catch(() => {
        throw noAnswer(
          deadline.signal.aborted
            ? 'The server did not answer within 15 seconds.'
            : 'The server could not be reached. Check your connection.',
        );
      })
      .finally(() => clearTimeout(timer));
    return interpret<T>(response);
  };
}
