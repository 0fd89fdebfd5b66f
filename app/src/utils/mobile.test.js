import { formatMobile, normalizeMobile } from './mobile';

it.each([
  ['+91 90000 00001', '9000000001'],
  ['09000000001', '9000000001'],
  ['91-9000000001', '9000000001'],
  ['\u202a+91 90000 00001\u202c', '9000000001'],
  ['9100000001', '9100000001'],
  ['900000001', null],
  ['+91 90000 001', null],
  ['+44 9000000001', null],
])('normalises %j to %j', (text, expected) => {
  expect(normalizeMobile(text)).toBe(expected);
});

it('formats a mobile in two groups', () => {
  expect(formatMobile('9000000001')).toBe('+91 90000 00001');
});
