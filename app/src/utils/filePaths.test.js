import { getAccountFilePath, sanitizeFileName } from './filePaths';

it.each([
  ['Sale deed 2019.pdf', 'Sale deed 2019.pdf'],
  ['O.S. 448/2022 report.pdf', 'O.S. 448-2022 report.pdf'],
  ['ಕ್ರಯ ಪತ್ರ.pdf', 'ಕ್ರಯ ಪತ್ರ.pdf'],
  ['../../x', 'x'],
  ['..', 'File'],
  ['.pdf', 'File.pdf'],
  ['"a"\r\nb.txt', 'a---b.txt'],
])('sanitizes the file name %j to %j', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

it('truncates a long name without losing its extension or splitting a surrogate pair', () => {
  expect(sanitizeFileName(`a${'😀'.repeat(200)}.docx`)).toBe(`a${'😀'.repeat(39)}.docx`);
});

it('keeps a file inside the directory of its account', () => {
  expect(getAccountFilePath({ storageId: 'user-1' }, 'exports', '../Cases.xlsx')).toBe('accounts/user-1/exports/Cases.xlsx');
});
