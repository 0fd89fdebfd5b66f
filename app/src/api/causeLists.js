import { COURT_TIMEOUT_MS, getResponseBody } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const fetchDirectory = (api, collection, params) => api.get(`/directory/${collection}`, { params, timeout: COURT_TIMEOUT_MS }).then(getResponseBody);

/** @returns {Promise<Schemas['DirectoryEntry'][]>} */
export const fetchStates = (api) => fetchDirectory(api, 'states');

/** @returns {Promise<Schemas['DirectoryEntry'][]>} */
export const fetchDistricts = (api, stateCode) => fetchDirectory(api, 'districts', { stateCode });

/** @returns {Promise<Schemas['CourtComplex'][]>} */
export const fetchCourtComplexes = (api, stateCode, districtCode) => fetchDirectory(api, 'complexes', { stateCode, districtCode });

/** @returns {Promise<Schemas['Court'][]>} */
export const fetchCourts = (api, establishmentCode) => fetchDirectory(api, 'courts', { establishmentCode });

/** @returns {Promise<Schemas['CauseList']>} */
export const postCauseListLookup = (api, body) => api.post('/cause-lists', body, { timeout: COURT_TIMEOUT_MS }).then(getResponseBody);
