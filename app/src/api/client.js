import axios from 'axios';
import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 20000;
/** The timeout of a request for which the server waits on eCourts. */
export const COURT_TIMEOUT_MS = 60000;

/** Returns an axios instance whose requests reject with an ApiError. `token` is omitted before sign-in. */
export const createApiClient = ({ apiUrl, token, onUnauthorized }) => {
  const api = axios.create({
    baseURL: apiUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  api.interceptors.response.use(undefined, (error) => {
    if (!axios.isAxiosError(error) || axios.isCancel(error)) throw error;
    const apiError = new ApiError(error.response?.status || null, error.response?.data);
    if (apiError.status === 401) onUnauthorized?.();
    throw apiError;
  });
  return api;
};

export const getResponseBody = (response) => response.data;
