import { isValidCnr, normalizeCnr } from './cnr';

it.each([
  'kazz010004482022',
  ' KAZZ01-000448-2022\n',
  'KAZZ 0100 0448 2022',
  '\u200eKAZZ01\u2013000448\u200b2022\ufeff',
  'CNR Number: KAZZ010004482022 (Note the CNR number)',
  'Acknowledgements: cnr kazz01-000448-2022, next date 11-01-2027',
  'CNR KAZZ01 000448 2022',
])('normalises %j', (text) => {
  expect(normalizeCnr(text)).toBe('KAZZ010004482022');
});

it('does not truncate a CNR that is too long', () => {
  expect(normalizeCnr('KAZZ0100044820221')).toBe('KAZZ0100044820221');
});

it.each([
  ['KA1Z0A0004482022', true],
  ['KAZZ01000448202', false],
  ['KAZZ01000448202/', false],
])('validates %s as %s', (cnr, expected) => {
  expect(isValidCnr(cnr)).toBe(expected);
});
