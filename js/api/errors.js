const OFFLINE_ERROR = {
  status: null,
  code: 'offline',
  message: "Can't reach Fovea. Check your connection and try again.",
};
const TIMEOUT_ERROR = {
  status: null,
  code: 'timeout',
  message: 'That took too long. Check your connection and try again.',
};

const GATEWAY_STATUSES = [502, 503, 504];
const FALLBACK_ERRORS = {
  403: {code: 'forbidden', message: "You don't have permission to do that."},
  404: {code: 'not_found', message: 'This is no longer available.'},
  413: {code: 'too_large', message: 'That is too large to send.'},
  429: {code: 'throttled', message: 'Too many tries. Wait a moment, then try again.'},
};
const UNKNOWN_ERROR = {code: 'server_error', message: 'Something went wrong on our side. Please try again.'};

export function createOfflineError() {
  return {...OFFLINE_ERROR, fields: {}};
}

/** Converts an axios error to `{status, code, message, fields}`. `status` is null when the API did not respond. */
export function normalizeError({response, code}) {
  if (!response) {
    return ['ECONNABORTED', 'ETIMEDOUT'].includes(code) ? {...TIMEOUT_ERROR, fields: {}} : createOfflineError();
  }
  const {status, data} = response;
  if (typeof data?.code === 'string' && typeof data.message === 'string') {
    return {...data, status, fields: data.fields ?? {}};
  }
  // A body in any other format comes from a proxy in front of the API.
  if (GATEWAY_STATUSES.includes(status)) {
    return createOfflineError();
  }
  return {...(FALLBACK_ERRORS[status] ?? UNKNOWN_ERROR), status, fields: {}};
}

export function isConnectionError(error) {
  return error?.status === null;
}
