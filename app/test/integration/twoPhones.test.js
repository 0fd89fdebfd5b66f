import { getCase } from '../../src/database/cases';
import { listMutations } from '../../src/database/outbox';
import { getUser } from '../../src/database/user';
import { updateUser } from '../../src/services/account';
import { saveAdjournment } from '../../src/services/adjournments';
import {
  acknowledgeDateChange,
  addCaseByCnr,
  addManualCase,
  correctCnr,
  deleteCase,
  linkCnr,
  previewCase,
  refreshCase,
} from '../../src/services/cases';
import { saveClient } from '../../src/services/clients';
import { saveNote } from '../../src/services/notes';
import { fetchServerCases, openPhone, putCourtRecord, readPhoneCases, signUp, syncBothPhones, syncPhone } from './phones';

const CNR = 'KAMS019004482022';
const UNKNOWN_CNR = 'KAMS019999992022';
const HEARING_DATE = '2024-03-04';
const DAY_MS = 24 * 60 * 60 * 1000;
const COURT_RECORD = {
  cino: CNR,
  type_name: 'O.S.',
  reg_no: '448',
  reg_year: '2022',
  pet_name: 'Lakshmi Devi',
  res_name: 'Suresh Kumar',
  pend_disp: 'P',
  date_next_list: HEARING_DATE,
};

let session;
let firstPhone;
let secondPhone;

beforeEach(async () => {
  await putCourtRecord(CNR, { record: COURT_RECORD, failure: null });
  session = await signUp();
  firstPhone = await openPhone(session);
  secondPhone = await openPhone(session);
});

afterEach(() => jest.restoreAllMocks());

const addSyncedCase = async () => {
  const caseId = await addCaseByCnr(firstPhone, { cnr: CNR });
  await syncBothPhones([firstPhone, secondPhone]);
  return caseId;
};

describe('a case', () => {
  it('that both phones added offline becomes one case with the records of both', async () => {
    const firstId = await addCaseByCnr(firstPhone, { cnr: CNR });
    const secondId = await addCaseByCnr(secondPhone, { cnr: CNR });
    await saveNote(firstPhone, { caseId: firstId, hearingDate: HEARING_DATE, text: 'Cross PW2' });
    await saveClient(secondPhone, { caseId: secondId, name: 'Geeta', mobile: '9000000001' });

    await syncBothPhones([firstPhone, secondPhone]);

    expect(await readPhoneCases(secondPhone)).toMatchObject([{ id: firstId, notes: [{ text: 'Cross PW2' }], clients: [{ name: 'Geeta' }] }]);
  });

  it('that is deleted and added again offline is a new case', async () => {
    await deleteCase(firstPhone, { caseId: await addSyncedCase() });
    const caseId = await addCaseByCnr(firstPhone, { cnr: CNR });

    await syncPhone(firstPhone);

    expect(await fetchServerCases(session)).toMatchObject([{ id: caseId }]);
  });

  it('is deleted on the server when its create lost the response', async () => {
    const caseId = await addCaseByCnr(firstPhone, { cnr: CNR });
    await syncPhone(firstPhone, { requestIndex: 0, isDelivered: true });

    await deleteCase(firstPhone, { caseId });
    await syncPhone(firstPhone);

    expect(await fetchServerCases(session)).toEqual([]);
  });

  it('keeps its previewed record when eCourts is down at the create', async () => {
    const caseId = await addCaseByCnr(firstPhone, { cnr: CNR, preview: await previewCase(firstPhone, { cnr: CNR }) });
    await putCourtRecord(CNR, { failure: 'unavailable' });

    await syncPhone(firstPhone);

    expect(await getCase(firstPhone.database, { caseId })).toMatchObject({ respondent: 'Suresh Kumar', effectiveNextHearing: HEARING_DATE });
  });

  it('keeps its note when its unknown CNR is corrected', async () => {
    const caseId = await addCaseByCnr(firstPhone, { cnr: UNKNOWN_CNR });
    await saveNote(firstPhone, { caseId, hearingDate: HEARING_DATE, text: 'Cross PW2' });
    await syncPhone(firstPhone);

    await correctCnr(firstPhone, { caseId, cnr: CNR });
    await syncPhone(firstPhone);

    expect(await fetchServerCases(session)).toMatchObject([{ cnr: CNR, notes: [{ text: 'Cross PW2' }] }]);
    expect(await listMutations(firstPhone.database)).toEqual([]);
  });

  it('keeps its note and label when a CNR is linked', async () => {
    const caseId = await addManualCase(firstPhone, { petitioner: 'Lakshmi', label: 'Partition' });
    await saveNote(firstPhone, { caseId, hearingDate: HEARING_DATE, text: 'Cross PW2' });

    await linkCnr(firstPhone, { caseId, cnr: CNR });
    await syncPhone(firstPhone);

    expect(await readPhoneCases(firstPhone)).toMatchObject([{ respondent: 'Suresh Kumar', label: 'Partition', notes: [{ text: 'Cross PW2' }] }]);
  });
});

describe('a note', () => {
  it('edited twice around a lost response has no conflict', async () => {
    const note = { caseId: await addSyncedCase(), hearingDate: HEARING_DATE };
    await saveNote(firstPhone, { ...note, text: 'First' });
    await syncPhone(firstPhone, { requestIndex: 0, isDelivered: true });

    await saveNote(firstPhone, { ...note, text: 'Second' });
    await syncPhone(firstPhone);

    expect(await fetchServerCases(session)).toMatchObject([{ notes: [{ text: 'Second', conflictText: '' }] }]);
  });

  it('keeps the text that a pull brought while the editor was open', async () => {
    const note = { caseId: await addSyncedCase(), hearingDate: HEARING_DATE };
    await saveNote(firstPhone, { ...note, text: 'Pulled' });
    await syncBothPhones([firstPhone, secondPhone]);

    await saveNote(secondPhone, { ...note, text: 'Typed', baseText: '' });
    await syncPhone(secondPhone);

    expect(await readPhoneCases(secondPhone)).toMatchObject([{ notes: [{ text: 'Typed', conflictText: 'Pulled' }] }]);
  });
});

describe('a new date from the court', () => {
  const refreshWithDate = async (caseId, nextHearing) => {
    await putCourtRecord(CNR, { nextHearing });
    await refreshCase(firstPhone, { caseId });
    await syncPhone(firstPhone);
  };

  it.each([
    { courtDate: '2024-04-15', expectedSource: 'court' },
    { courtDate: '2024-04-22', expectedSource: 'conflict' },
  ])('of $courtDate gives the source $expectedSource after a date entered offline', async ({ courtDate, expectedSource }) => {
    const caseId = await addSyncedCase();
    await saveAdjournment(firstPhone, { caseId, hearingDate: HEARING_DATE, nextDate: '2024-04-15' });

    await refreshWithDate(caseId, courtDate);

    expect(await getCase(firstPhone.database, { caseId })).toMatchObject({ effectiveNextHearing: '2024-04-15', nextDateSource: expectedSource });
    expect(await readPhoneCases(firstPhone)).toEqual(await fetchServerCases(session));
  });

  it('loses its badge on the server once it is acknowledged', async () => {
    const caseId = await addSyncedCase();
    await refreshWithDate(caseId, '2024-04-22');

    await acknowledgeDateChange(firstPhone, { caseId });
    await syncPhone(firstPhone);

    expect(await fetchServerCases(session)).toMatchObject([{ prevNextHearing: HEARING_DATE, dateChanged: false }]);
  });
});

it('lets the later edit win when the phone of the earlier one is a day ahead', async () => {
  const client = { caseId: await addSyncedCase(), mobile: '9000000001' };
  const startTime = Date.now();
  const mockedNow = jest.spyOn(Date, 'now').mockReturnValue(startTime + DAY_MS);
  await syncPhone(firstPhone);
  mockedNow.mockReturnValue(startTime + DAY_MS - 60000);
  const clientId = await saveClient(firstPhone, { ...client, name: 'A minute ago' });
  mockedNow.mockRestore();
  await saveClient(secondPhone, { ...client, clientId, name: 'Now' });

  await syncBothPhones([secondPhone, firstPhone]);

  expect(await readPhoneCases(firstPhone)).toMatchObject([{ clients: [{ name: 'Now' }] }]);
});

it('keeps the settings that each phone changed offline', async () => {
  await updateUser(firstPhone, { name: 'Meera Rao' });
  await updateUser(secondPhone, { digestTime: '06:30' });

  await syncBothPhones([firstPhone, secondPhone]);

  expect(await getUser(firstPhone.database)).toMatchObject({ name: 'Meera Rao', digestTime: '06:30' });
});
