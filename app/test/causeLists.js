const DEFAULT_ROW = {
  caseNumber: 'O.S./448/2022',
  cnr: 'KAZZ010004482022',
  petitioner: 'Lakshmi Devi',
  respondent: 'Suresh Kumar',
  advocates: ['Meera Rao'],
  purpose: 'Evidence',
};

/** Returns a response of `POST /cause-lists` with one row for each of `rowOverrides`. The default row is the case of `buildCase`. */
export const buildCauseList = (rowOverrides) => ({
  court: 'Principal Civil Judge',
  date: '2027-01-11',
  rows: rowOverrides.map((overrides, index) => ({ ...DEFAULT_ROW, itemNumber: index + 1, ...overrides })),
});

export const buildCourtSelection = (courtNumber = '1') => {
  const establishment = { code: 'KAZZ01', name: 'Civil Court, Devagiri' };
  return {
    state: { code: '29', name: 'Karnataka' },
    district: { code: '5', name: 'Devagiri' },
    complex: { name: 'Fort Road Complex', establishments: [establishment] },
    establishment,
    court: { number: courtNumber, name: 'Principal Civil Judge', judge: 'Smt. Nalini Hegade' },
    kind: 'civil',
  };
};
