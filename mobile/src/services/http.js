import { create, isCancel } from 'axios';

const TIMEOUT_MS = 15_000;

/** The server's `{ error, message, ... }` with its `status`, which is 0 when nothing answered. */
function toApiError({ response, code }) {
  // A reply that was cut short comes with its success status, and is no answer either.
  if (!(response?.status >= 400)) {
    const error = code === 'ETIMEDOUT' ? 'timeout' : 'offline';
    return Object.assign(new Error(), { status: 0, error });
  }
  const body = typeof response.data?.error === 'string' ? response.data : { error: 'unexpected' };
  return Object.assign(new Error(), body, {
    status: response.status,
    retryAfterSeconds: Number(response.headers['retry-after']) || undefined,
  });
}

// A Wi-Fi sign-in page answers anything with 200, which is neither a write's receipt nor data to keep.
function refuseCaptivePortal(response) {
  if (response.headers['content-type']?.startsWith('text/html')) throw toApiError({});
  return response;
}

/**
 * A call may give its own `token`. `onRefusal(error, token)` is told which was sent, since the
 * session may have changed.
 */
export function createHttp({ baseURL, getToken, onRefusal, timeout = TIMEOUT_MS }) {
  const http = create({
    baseURL,
    timeout,
    transitional: { clarifyTimeoutError: true },
    // There are no cookies, and to look for one holds each request until the screen has been drawn.
    withXSRFToken: false,
  });

  http.interceptors.request.use(
    (request) => {
      request.token ??= getToken();
      if (request.token) request.headers.Authorization = `Bearer ${request.token}`;
      return request;
    },
    null,
    { synchronous: true },
  );
  http.interceptors.response.use(refuseCaptivePortal, (failure) => {
    if (isCancel(failure)) throw failure;
    const error = toApiError(failure);
    onRefusal?.(error, failure.config?.token);
    throw error;
  });
  return http;
}
