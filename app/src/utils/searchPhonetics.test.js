import { getPhoneticSpelling, stripFinalVowel } from './searchPhonetics';

const getStem = (word) => stripFinalVowel(getPhoneticSpelling(word));

it.each([
  ['meenakshi', 'minaxi', 'minaksi'],
  ['sreenivasa', 'shriniwas', 'srinivas'],
  ['muhammad', 'md', 'muhamad'],
  ['gowda', 'gouda', 'gud'],
  ['yousuf', 'yusuph', 'iusuf'],
  ['ramaiah', 'ramayya', 'ramai'],
  ['sheikh', 'shaik', 'saik'],
  ['rehman', 'rahman', 'rahman'],
  ['narender', 'narendra', 'narendr'],
  ['shanthamma', 'santama', 'santam'],
  ['qureshi', 'kureshy', 'kuresi'],
  ['pandey', 'pande', 'pande'],
])('spells %s and %s as %s', (word, variant, expectedStem) => {
  expect([getStem(word), getStem(variant)]).toEqual([expectedStem, expectedStem]);
});

it.each([
  ['ramesh', 'rajesh'],
  ['sunil', 'sonal'],
  ['mohan', 'mohini'],
  ['rama', 'ramu'],
])('keeps %s and %s distinct', (word, otherWord) => {
  expect(getStem(word)).not.toBe(getStem(otherWord));
});

it.each(['xiii', '448', 'गीता'])('gives %s no phonetic spelling', (word) => {
  expect(getPhoneticSpelling(word)).toBe('');
});
