import axios from 'axios';

import { SERVER_URL } from '@/device/server-url';

const TIMEOUT_MS = 15_000;

/** The transport. Use `call` from `./client`, which adds the session, types and errors. */
export const http = axios.create({
  baseURL: SERVER_URL,
  timeout: TIMEOUT_MS,
  // Lists repeat their key: shift=day&shift=night.
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
  validateStatus: null,
});
