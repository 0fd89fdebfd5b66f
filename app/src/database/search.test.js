import fc from 'fast-check';
import { createTestAccount, storeCases } from '../../test/account';
import { buildCase, buildClient } from '../../test/factories';
import { deleteCase, updateCase } from '../services/cases';
import { addDays, getToday } from '../utils/dates';
import { findMatchingCaseIds, searchCases } from './search';

/** Returns an account with one case for each entry of `fieldsById`. */
const createAccount = (fieldsById) =>
  createTestAccount({
    cases: Object.entries(fieldsById).map(([id, fields]) =>
      buildCase({ id, cnr: null, caseNumber: '7', year: 2015, petitioner: 'Anil', respondent: 'Bindu', ...fields })
    ),
  });

const searchIds = async ({ database }, query, options) => (await searchCases(database, { query, ...options })).rows.map(({ id }) => id);

describe('case numbers', () => {
  it.each(['448', '448/22', 'os448', 'OS/448/2022', '0448/2022', 'O.S.No.448 of 2022', 'o s 448', '2022 448'])(
    'finds O.S. 448/2022 by %s',
    async (query) => {
      const account = await createAccount({ expected: { caseNumber: '448', year: 2022 }, other: { caseNumber: '449', year: 2022 } });

      expect(await searchIds(account, query)).toEqual(['expected']);
    }
  );

  it('ranks the cited case above a file number, a longer number and a CNR', async () => {
    const account = await createAccount({
      cnr: { cnr: 'KAZZ010044812015' },
      longer: { caseNumber: '4480' },
      file: { officeFileNumber: '448' },
      commercial: { caseType: 'Com.O.S.', caseNumber: '448' },
      original: { caseNumber: '448', status: 'disposed' },
    });

    expect(await searchIds(account, 'os448')).toEqual(['original', 'commercial', 'file', 'longer', 'cnr']);
  });

  it('ranks the cited year above the same digits in another field', async () => {
    const account = await createAccount({ court: { caseNumber: '448', court: 'CCH 22' }, year: { caseNumber: '448', year: 2022 } });

    expect(await searchIds(account, '448/22')).toEqual(['year', 'court']);
  });

  it('does not find a case type inside a name', async () => {
    const account = await createAccount({ other: { caseType: 'C.C.', caseNumber: '448', petitioner: 'Joseph' } });

    expect(await searchIds(account, 'os448')).toEqual([]);
  });
});

describe('all fields', () => {
  it.each([
    ['S.C. 7', { caseType: 'SC' }],
    ['crlmisc7', { caseType: 'Crl.Misc.' }],
    ['Crl.M.P. 7/15', { caseType: 'CRLMP' }],
    ['7/09', { year: 2009 }],
    ['kazz010000122022', { cnr: 'KAZZ010000122022' }],
    ['KAZZ01-000012-2022', { cnr: 'KAZZ010000122022' }],
    ['KAZZ01-00', { cnr: 'KAZZ010000122022' }],
    ['KAZZ01 00', { cnr: 'KAZZ010000122022' }],
    ['KAZZ02-96', { cnr: 'KAZZ029665942009' }],
    ['KAZZ0A-966594-2009', { cnr: 'KAZZ0A9665942009' }],
    ['KAZZ91-966594-2009', { cnr: 'KAZZ919665942009' }],
    ['45/21', { fir: '0045/2021, Market PS' }],
    ['shetty KAVITHA', { petitioner: 'Kavitha Shetty' }],
    ['kavitha v/s bindu', { petitioner: 'Kavitha Shetty' }],
    ['kumar', { petitioner: 'Shivakumar' }],
    ['ravikumar', { petitioner: 'Ravi Kumar' }],
    ['dsouza', { petitioner: "Peter D'Souza" }],
    ['jose', { petitioner: 'José' }],
    ['gb rao', { petitioner: 'G B RAO' }],
    ['rao g', { petitioner: 'K.G.Rao' }],
    ['tarun', { additionalPetitioners: ['Tarun'] }],
    ['tarun', { additionalRespondents: ['Tarun'] }],
    ['maintenance', { label: 'Maintenance matter' }],
    ['f-1065', { officeFileNumber: 'F/1065' }],
    ['defendant', { representedParty: 'Defendant 2' }],
    ['9000012345', { remarks: 'Call 90000 12345' }],
    ['farida', { clients: [buildClient({ name: 'Farida' })] }],
    ['लक्ष्मी', { petitioner: 'विजयलक्ष्मी देवी' }],
    ['ಗೌಡ', { petitioner: 'ರಮೇಶ್ ಗೌಡ' }],
    ['%', { remarks: '50% paid' }],
    ['_', { remarks: 'scan_final' }],
  ])('finds by %s only the case with %j', async (query, fields) => {
    const account = await createAccount({ expected: fields, other: {} });

    expect(await searchIds(account, query)).toEqual(['expected']);
  });

  it.each(['+91 90000 12345', '+919000012345', '919000012345', '09000012345', '090000 12345', '90 00 01 23 45', '+91 900', '2345'])(
    "finds a client's mobile by %s",
    async (query) => {
      const account = await createAccount({ expected: { clients: [buildClient({ mobile: '9000012345' })] }, other: {} });

      expect(await searchIds(account, query)).toEqual(['expected']);
    }
  );

  it.each(['P.C.R. N', 'P.C.R. 7 o', 'Kavitha v', 'Kavitha v/s ', 'Kavitha versu'])(
    'keeps the match while a connector is typed: "%s"',
    async (query) => {
      const account = await createAccount({ expected: { caseType: 'P.C.R.', petitioner: 'Kavitha' }, other: {} });

      expect(await searchIds(account, query)).toEqual(['expected']);
    }
  );

  it('reads a last letter as an initial when a case has that initial', async () => {
    const account = await createAccount({ expected: { petitioner: 'Ramesh N' }, other: { petitioner: 'Ramesh K' } });

    expect(await searchIds(account, 'ramesh n')).toEqual(['expected']);
  });

  it('distinguishes Devanagari words by their vowel signs', async () => {
    const account = await createAccount({ expected: { petitioner: 'रीता' }, other: { petitioner: 'रितु' } });

    expect(await searchIds(account, 'रीता')).toEqual(['expected']);
  });

  it('does not take a masked party for the court XXX', async () => {
    const account = await createAccount({ masked: { petitioner: 'XXXXXXX' }, expected: { court: 'XXX Addl. Judge' } });

    expect(await searchIds(account, 'xxx')).toEqual(['expected']);
  });

  it('matches every case while the query has no word', async () => {
    const account = await createAccount({ first: {}, second: { role: 'advocate' } });

    expect(await searchIds(account, ' "* ')).toEqual(['first', 'second']);
  });

  it('finds a case by its own label, whatever characters it has', async () => {
    const account = await createAccount({});

    await fc.assert(
      fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), async (label) => {
        await storeCases(account, [buildCase({ id: 'expected', label })]);

        expect(await searchIds(account, label)).toEqual(['expected']);
      }),
      { seed: 1 }
    );
  });
});

it.each([
  ['petitioner', { petitioner: 'Hassan' }],
  ['respondent', { respondent: 'Hassan' }],
  ['caseNumber', { caseNumber: 'Hassan' }],
  ['caseType', { caseType: 'Hassan' }],
  ['court', { establishment: 'Hassan' }],
  ['fir', { fir: 'Hassan' }],
  ['advocate', { advocates: ['Hassan'] }],
])('restricts a search to the field %s', async (field, fields) => {
  const account = await createAccount({ expected: fields, other: { label: 'Hassan' } });

  expect(await searchIds(account, 'hassan', { field })).toEqual(['expected']);
});

describe('similar spellings', () => {
  it.each([
    ['Lakshmi', 'Laxmi'],
    ['Laxmi', 'Vijayalakshmi'],
    ['Geetha', 'Geeta'],
    ['Pooja', 'Puja'],
    ['Srinivas', 'Shrinivas'],
    ['Mohd', 'Mohammed'],
  ])('ranks %s as typed above %s', async (query, similarName) => {
    const account = await createAccount({ similar: { petitioner: similarName }, typed: { petitioner: query, status: 'disposed' } });

    const result = await searchCases(account.database, { query });

    expect(result).toMatchObject({ rows: [{ id: 'typed' }, { id: 'similar' }], totalCount: 2, hasSimilarMatches: true });
  });

  it('does not match a short spelling inside another name', async () => {
    const account = await createAccount({ typed: { petitioner: 'Rama' }, other: { petitioner: 'Ramesh' } });

    const result = await searchCases(account.database, { query: 'rama' });

    expect(result).toMatchObject({ rows: [{ id: 'typed' }], hasSimilarMatches: false });
  });
});

describe('results', () => {
  it('orders equal matches by upcoming date, then awaiting a date, then disposed', async () => {
    const account = await createAccount({
      disposed: { status: 'disposed' },
      passed: { nextHearing: addDays(getToday(), -5) },
      later: { nextHearing: addDays(getToday(), 20) },
      sooner: { nextHearing: addDays(getToday(), 5) },
    });

    expect(await searchIds(account, 'anil')).toEqual(['sooner', 'later', 'passed', 'disposed']);
  });

  it('counts the matches beyond the limit', async () => {
    const account = await createAccount({ word: {}, prefix: { petitioner: 'Anilkumar' }, infix: { petitioner: 'Sanil' } });

    const result = await searchCases(account.database, { query: 'anil', limit: 2 });

    expect(result).toMatchObject({ rows: [{ id: 'word' }, { id: 'prefix' }], totalCount: 3 });
  });

  it.each([
    ['owner', 'own'],
    ['advocate', 'shared'],
  ])('keeps to the role %s', async (role, expectedId) => {
    const account = await createAccount({ own: {}, shared: { role: 'advocate' } });

    expect(await searchIds(account, 'anil', { role, field: 'petitioner' })).toEqual([expectedId]);
  });

  it('no longer finds a case by text that an edit replaced', async () => {
    const account = await createAccount({ edited: { label: 'Partition' } });

    await updateCase(account, { caseId: 'edited', label: 'Injunction' });

    expect(await searchIds(account, 'partition')).toEqual([]);
  });

  it('does not count a deleted case', async () => {
    const account = await createAccount({ kept: {}, deleted: {} });

    await deleteCase(account, { caseId: 'deleted' });

    expect(await searchCases(account.database, { query: 'anil' })).toMatchObject({ rows: [{ id: 'kept' }], totalCount: 1 });
  });

  it('gives the export the ids of exact and similar matches of both roles', async () => {
    const account = await createAccount({ own: { petitioner: 'Laxmi' }, shared: { respondent: 'Lakshmi', role: 'advocate' }, other: {} });

    expect(await findMatchingCaseIds(account.database, { query: 'laxmi' })).toEqual(['own', 'shared']);
  });
});
