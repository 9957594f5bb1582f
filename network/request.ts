import axios, {AxiosError} from 'axios';
import {z} from 'zod';

import {isOffline} from 'device/connectivity';
import {Failure, FailureKind} from 'types/failure';

const TIMEOUT_MS = 8000;

const client = axios.create({timeout: TIMEOUT_MS, transitional: {clarifyTimeoutError: true}});

const noDataSchema = z.object({reason: z.string().regex(/no data is available for this location/i)});

const nameFailure = async ({code, response}: AxiosError): Promise<FailureKind> => {
  if (!response) {
    return (await isOffline()) ? 'offline' : code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable';
  }
  if (response.status === 429) {
    return 'rate_limited';
  }
  if (response.status >= 500) {
    return 'server';
  }
  if (response.status < 400) {
    return 'garbled';
  }
  return noDataSchema.safeParse(response.data).success ? 'no_river' : 'rejected';
};

/** Gives the body, still unchecked, or throws a `Failure` that names its kind. */
export const getJson = async (url: string, params: Record<string, string | number>, signal?: AbortSignal): Promise<unknown> => {
  try {
    return (await client.get<unknown>(url, {params, signal})).data;
  } catch (error) {
    throw axios.isAxiosError(error) ? new Failure(await nameFailure(error)) : error;
  }
};

export const checkReply = <Output>(schema: z.ZodType<Output, z.ZodTypeDef, unknown>, body: unknown): Output => {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new Failure('garbled');
  }
  return result.data;
};
