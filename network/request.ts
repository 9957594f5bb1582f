import axios, {AxiosResponse} from 'axios';
import {z} from 'zod';

import {isOffline, NO_DISK_CACHE, onLeavingFront} from 'device/connectivity';
import {Failure, FailureKind} from 'types/failure';
import {parseJson} from 'utils/json';
import {onAbort} from 'utils/onAbort';

const TIME_LIMIT_MS = 8000;
// Some ten times the largest reply that the app asks for.
const MAX_REPLY_LENGTH = 2_000_000;

const client = axios.create({headers: NO_DISK_CACHE, responseType: 'text', validateStatus: null});

const LIMITS_BY_REASON = [
  [/minute/i, 'minute_limit'],
  [/hour/i, 'hour_limit'],
  [/daily|day|tomorrow/i, 'day_limit'],
] as const;

const nameRefusal = (status: number, body: unknown): FailureKind => {
  const reason = z.object({reason: z.string()}).safeParse(body).data?.reason ?? '';
  if (status === 429) {
    return LIMITS_BY_REASON.find(([words]) => words.test(reason))?.[1] ?? 'rate_limited';
  }
  return status >= 500 ? 'server' : /no data is available for this location/i.test(reason) ? 'no_river' : 'rejected';
};

/** The limit is the app's own timer: axios's counts only idle time on iOS, and ends as a plain network error on Android. */
const send = async (url: string, params: object, signal: AbortSignal | undefined, timeLimitMs: number): Promise<AxiosResponse<string>> => {
  const controller = new AbortController();
  let cause: FailureKind | undefined;
  const stop = (kind: FailureKind) => {
    cause ??= kind;
    controller.abort();
  };
  const timer = setTimeout(() => stop('timeout'), timeLimitMs);
  const stopWatching = onLeavingFront(() => (cause ??= 'interrupted'));
  onAbort(signal, () => stop('interrupted'));
  try {
    return await client.get<string>(url, {params, signal: controller.signal, onDownloadProgress: ({loaded}) => loaded > MAX_REPLY_LENGTH && stop('garbled')});
  } catch {
    throw new Failure(cause ?? ((await isOffline()) ? 'offline' : 'unreachable'));
  } finally {
    clearTimeout(timer);
    stopWatching();
  }
};

/** Gives the body, still unchecked, or throws a `Failure` that names its kind. */
export const getJson = async (url: string, params: Record<string, string | number>, signal?: AbortSignal, timeLimitMs = TIME_LIMIT_MS): Promise<unknown> => {
  const {status, data} = await send(url, params, signal, timeLimitMs);
  const body = data.length > MAX_REPLY_LENGTH ? undefined : parseJson(data);
  if (status >= 400) {
    throw new Failure(nameRefusal(status, body));
  }
  return body;
};

export const checkReply = <Output>(schema: z.ZodType<Output, z.ZodTypeDef, unknown>, body: unknown): Output => {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new Failure('garbled');
  }
  return result.data;
};
