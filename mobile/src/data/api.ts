import {
  CHECKPOINT_HEADER,
  SCHEMA_HEADER,
  SCHEMA_VERSION,
  SERVER_TIME_HEADER,
  STATUS_OF,
  type ErrorBody,
  type ErrorCode,
} from '@symptom-diary/core/api';
import type { FieldMessages } from '@symptom-diary/core/records';
import axios, { type AxiosAdapter, type AxiosResponse } from 'axios';

const TIME_OUT_MS = 15_000;

const ACCOUNT_CODES: ApiError['code'][] = [
  'unauthorized',
  'session_expired',
  'session_revoked',
  'account_deleted',
  'deletion_pending',
];

export class ApiError extends Error {
  override name = 'ApiError';
  /** `no_answer` unless the answer was provably our server's. The request may still have arrived. */
  readonly code: ErrorCode | 'no_answer';
  readonly fields?: FieldMessages;

  constructor(body: Omit<ErrorBody, 'code'> & { code: ApiError['code'] }) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields;
  }

  /** About the account and not the request: the session has ended, or a deletion is under way. */
  get concernsAccount(): boolean {
    return ACCOUNT_CODES.includes(this.code);
  }
}

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  token?: string;
  query?: Record<string, string | number | undefined>;
  body?: object;
  checkpoint?: string;
  /** For a request that the server holds: how long it may, and the signal that gives it up. */
  held?: { forMs: number; signal: AbortSignal };
}

export interface ApiAnswer<T> {
  data: T;
  status: number;
  serverTime: number;
  checkpoint?: string;
}

export type Api = <T>(request: ApiRequest) => Promise<ApiAnswer<T>>;

function noAnswer(message: string): ApiError {
  return new ApiError({ code: 'no_answer', message });
}

function isSafeAddress(address: string): boolean {
  return /^(https:\/\/[^/]|http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$))/i.test(address);
}

/** A gateway can send any status with any body. Ours has our header, and an error has its code's own status. */
function interpret<T>({ status, headers, data }: AxiosResponse): ApiAnswer<T> {
  const serverTime = Number(headers[SERVER_TIME_HEADER]);
  if (serverTime && STATUS_OF[data?.code as ErrorCode] === status) throw new ApiError(data);
  if (serverTime && status < 300 && (status === 204 || (data && typeof data === 'object')))
    return { data: data as T, status, serverTime, checkpoint: headers[CHECKPOINT_HEADER] };
  throw noAnswer(
    status >= 500
      ? 'The server is not working at the moment.'
      : 'Something other than the diary’s server answered. The Wi-Fi may want you to log in.',
  );
}

export function createApi(address: string, adapter?: AxiosAdapter): Api {
  return async <T>({ method, path, token, query, body, checkpoint, held }: ApiRequest) => {
    if (!isSafeAddress(address)) {
      throw noAnswer(
        `The server’s address must begin with https://, and this app was built with “${address}”.`,
      );
    }
    // A timer of our own, because a phone's time-out counts only idle time.
    const deadline = new AbortController();
    const giveUp = (): void => deadline.abort();
    const timer = setTimeout(giveUp, TIME_OUT_MS + (held?.forMs ?? 0));
    held?.signal.addEventListener('abort', giveUp);
    const response = await axios
      .request({
        ...(adapter && { adapter }),
        baseURL: address,
        url: path,
        method,
        params: query,
        data: body,
        headers: {
          [SCHEMA_HEADER]: SCHEMA_VERSION,
          ...(checkpoint && { [CHECKPOINT_HEADER]: checkpoint }),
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
      .finally(() => {
        clearTimeout(timer);
        held?.signal.removeEventListener('abort', giveUp);
      });
    return interpret<T>(response);
  };
}
