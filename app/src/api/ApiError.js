const NETWORK_ERROR = { code: 'network_error', detail: 'Could not reach Peshi. Check your connection and try again.' };
const UNEXPECTED_RESPONSE = { code: 'unexpected_response', detail: 'Peshi could not complete this. Try again in a moment.' };

/** A failed request. `detail` is text for the user, and `fields` maps each invalid field to its messages. */
export class ApiError extends Error {
  /**
   * @param {number | null} status null when no response arrived
   * @param {import('./schema').components['schemas']['Error']} [body] absent or HTML when a proxy answered
   */
  constructor(status, body) {
    const fallback = status === null ? NETWORK_ERROR : UNEXPECTED_RESPONSE;
    const code = body?.code ?? fallback.code;
    super(`API request failed with status=${status} code=${code}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.detail = body?.detail ?? fallback.detail;
    this.fields = body?.fields ?? {};
    this.isNetworkError = status === null;
  }
}
