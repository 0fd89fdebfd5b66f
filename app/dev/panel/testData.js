export const TEST_LOGINS = ['meera.rao@example.com', 'arjun.nair@example.com'];
export const TEST_CNRS = ['KAMY010012342024', 'KAMY020056782023', 'KAMY030009102025'];
