import { AxiosError } from 'axios';
import { buildUser } from './factories';

export const buildCasePage = (overrides) => ({ cases: [], removedCaseIds: [], cursor: 'cursor-1', hasMore: false, ...overrides });

export const NETWORK_FAILURE = { status: null };

/**
 * Returns an axios adapter with scripted responses; it holds no server logic. `setResponse('PUT /me', response)` takes
 * `{status?, data?, headers?}` or a function of the request that returns one. `requests` records `{route, body, params, token}`.
 */
export const createFakeApi = (user = buildUser()) => {
  const requests = [];
  const responses = new Map([
    ['GET /cases', { data: buildCasePage() }],
    ['GET /me', { data: user }],
  ]);

  const adapter = async (config) => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      params: config.params,
      token: config.headers.Authorization?.replace('Bearer ', ''),
    };
    requests.push(request);
    const scripted = responses.get(request.route) ?? NETWORK_FAILURE;
    const { status = 200, data, headers = {} } = typeof scripted === 'function' ? await scripted(request) : scripted;
    if (status === null) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { status, data, headers, config };
    if (status >= 400) throw new AxiosError(`status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  };

  return {
    adapter,
    requests,
    setResponse: (route, response) => responses.set(route, response),
    listWrites: () => requests.filter(({ route }) => !route.startsWith('GET')),
  };
};
