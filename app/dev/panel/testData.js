export const TEST_LOGINS = ['meera.rao@example.com', 'arjun.nair@example.com'];
export const SEEDED_CASE = { cnr: 'KAMS020044812022', caseNumber: 'O.S. 448/2022' };
export const TEST_CNRS = ['KAMY010012342024', 'KAMY020056782023', 'KAMY030009102025'];
