import { fetchCourtComplexes, fetchCourts, fetchDistricts, fetchStates } from '../api/causeLists';

/** The steps from a state down to a court. `listOptions(account, selection)` reads the choices of the levels above it. */
export const DIRECTORY_LEVELS = [
  { name: 'state', label: 'State', listOptions: ({ api }) => fetchStates(api) },
  { name: 'district', label: 'District', listOptions: ({ api }, { state }) => fetchDistricts(api, state.code) },
  { name: 'complex', label: 'Court complex', listOptions: ({ api }, { state, district }) => fetchCourtComplexes(api, state.code, district.code) },
  { name: 'establishment', label: 'Establishment', listOptions: (account, { complex }) => complex.establishments },
  { name: 'court', label: 'Court', listOptions: ({ api }, { establishment }) => fetchCourts(api, establishment.code) },
];

/** Returns `selection` with `option` at `level` and the levels below it cleared, except that a complex's only establishment is chosen with it. */
export const selectDirectoryOption = (selection, level, option) => {
  const lowerLevels = DIRECTORY_LEVELS.slice(DIRECTORY_LEVELS.indexOf(level) + 1);
  return {
    ...selection,
    ...Object.fromEntries(lowerLevels.map(({ name }) => [name, null])),
    ...(option.establishments?.length === 1 && { establishment: option.establishments[0] }),
    [level.name]: option,
  };
};
