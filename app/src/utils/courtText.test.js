import { formatStage, toTitleCase } from './courtText';

it.each([
  ['CCH28 XIV ADDL. CITY CIVIL AND SESSIONS JUDGE', 'CCH28 XIV Addl. City Civil and Sessions Judge'],
  ['PRL. SENIOR CIVIL JUDGE AND ACJM', 'Prl. Senior Civil Judge and ACJM'],
  ['CIVIL JUDGE , MYSURU', 'Civil Judge, Mysuru'],
  ['M/S. NANDI MILLS PVT LTD', 'M/S. Nandi Mills Pvt Ltd'],
  ["THE FARMER'S BANK", "The Farmer's Bank"],
  ["K. R. D'SOUZA S/O RAVI", "K. R. D'Souza S/O Ravi"],
  ['BESCOM by its Manager', 'BESCOM by its Manager'],
  ['ಪುಟ್ಟಮ್ಮ', 'ಪುಟ್ಟಮ್ಮ'],
])('displays the name "%s" as "%s"', (name, expectedText) => {
  expect(toTitleCase(name)).toBe(expectedText);
});

it.each([
  ['EVIDENCE.', 'Evidence'],
  ['evidence', 'Evidence'],
  ['NBW', 'NBW'],
  ['A.D.R.', 'A.D.R.'],
])('displays the stage "%s" as "%s"', (stage, expectedText) => {
  expect(formatStage(stage)).toBe(expectedText);
});
