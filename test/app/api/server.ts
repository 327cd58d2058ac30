import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { jest } from '@jest/globals';
import { HTTP_STATUS_BY_ERROR_CODE } from '@renolark/contract';
import { onlineManager } from '@tanstack/react-query';
import axios, { AxiosError } from 'axios';

const ROUTES_DIRECTORY = join(__dirname, 'routes');
const handlersByRoute = new Map();

/**
 * The contract's routes over records in memory, with no business rules: a test sets `records`, or replaces
 * a route. Each file in routes/ exports `registerRoutes(api)`.
 */
export const api = {
  records: {},
  requests: [],
  /** `route` is like "GET /makeovers/:id". `handler` receives `{ params, query, body, headers }`. */
  setRoute(route, handler) {
    handlersByRoute.set(route, handler);
  },
  /** Throws the error that makes a handler answer with the contract's error `code`. */
  throwError(code) {
    const response = { status: HTTP_STATUS_BY_ERROR_CODE[code], data: { code, message: code } };
    throw new AxiosError(code, undefined, undefined, undefined, response);
  },
  failRoute: (route, code) => api.setRoute(route, () => api.throwError(code)),
  getRequests: (route) => api.requests.filter((request) => request.route === route),
  reset() {
    api.records = {};
    api.requests = [];
    handlersByRoute.clear();
    for (const fileName of readdirSync(ROUTES_DIRECTORY))
      jest.requireActual(join(ROUTES_DIRECTORY, fileName)).registerRoutes(api);
  },
};

axios.defaults.adapter = async ({ method, url, params: query = {}, data, headers }) => {
  if (!onlineManager.isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  for (const [route, handler] of handlersByRoute) {
    const match = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(
      `${method.toUpperCase()} ${url}`,
    );
    if (!match) continue;
    const request = {
      route,
      params: { ...match.groups },
      query,
      headers,
      body: typeof data === 'string' ? JSON.parse(data) : data,
    };
    api.requests.push(request);
    return { status: 200, headers: {}, data: JSON.stringify(await handler(request)) };
  }
  return api.throwError('not_found');
};
