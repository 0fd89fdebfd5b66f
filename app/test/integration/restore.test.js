import { exec } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { promisify } from 'node:util';
import { deleteUser } from '../../src/api/user';
import { getCase } from '../../src/database/cases';
import { listMutations } from '../../src/database/outbox';
import { saveAdjournment } from '../../src/services/adjournments';
import { addCaseByCnr, addManualCase, linkCnr, updateCase } from '../../src/services/cases';
import { saveClient } from '../../src/services/clients';
import { saveNote } from '../../src/services/notes';
import { fetchServerCases, openPhone, putCourtRecord, readPhoneCases, signInAgain, signUp, syncBothPhones, syncPhone } from './phones';

const BACKUP_PATH = `${tmpdir()}/peshi-${process.pid}.dump`;
const CNR = 'KAMS019000772024';
const HEARING_DATE = '2024-03-04';
const COURT_RECORD = {
  cino: CNR,
  type_name: 'O.S.',
  reg_no: '77',
  reg_year: '2024',
  pet_name: 'Lakshmi Devi',
  res_name: 'Suresh Kumar',
  pend_disp: 'P',
};
const EXPECTED_CASE = {
  remarks: 'Fee due',
  notes: [{ text: 'Cross PW2', conflictText: '' }],
  adjournments: [{ nextDate: '2024-04-15' }],
  clients: [{ name: 'Geeta' }],
};

// These are the commands of docs/deployment.md.
const runCommand = (command) => promisify(exec)(command, { cwd: '../api' });

const createBackup = () => runCommand(`pg_dump --format=custom --file=${BACKUP_PATH} "$DATABASE_URL"`);

const restoreBackup = async () => {
  await runCommand('psql --command="DROP SCHEMA public CASCADE; CREATE SCHEMA public" "$DATABASE_URL"');
  await runCommand(`pg_restore --single-transaction --no-owner --dbname="$DATABASE_URL" ${BACKUP_PATH}`);
  await runCommand('.venv/bin/python manage.py rotate_cursor_epoch');
};

const addCourtCase = (phone) => addCaseByCnr(phone, { cnr: CNR });
const addCaseWithoutCnr = (phone) => addManualCase(phone, { petitioner: 'Lakshmi Devi' });

const addRecords = async (phone, caseId) => {
  await updateCase(phone, { caseId, remarks: 'Fee due' });
  await saveNote(phone, { caseId, hearingDate: HEARING_DATE, text: 'Cross PW2' });
  await saveAdjournment(phone, { caseId, hearingDate: HEARING_DATE, nextDate: '2024-04-15' });
  await saveClient(phone, { caseId, name: 'Geeta', mobile: '9000000001' });
  await syncPhone(phone);
  return caseId;
};

beforeAll(() => putCourtRecord(CNR, { record: COURT_RECORD }));

afterAll(() => rm(BACKUP_PATH, { force: true }));

describe('after a restore, the server regains', () => {
  it.each([
    ['a court case', addCourtCase],
    ['a case without a CNR', addCaseWithoutCnr],
  ])('%s that is newer than the backup', async (description, addCase) => {
    const phone = await openPhone(await signUp());
    await createBackup();
    const caseId = await addRecords(phone, await addCase(phone));

    await restoreBackup();
    await syncPhone(phone);

    expect(await fetchServerCases(phone)).toMatchObject([{ ...EXPECTED_CASE, id: caseId, petitioner: 'Lakshmi Devi' }]);
  });

  it('a CNR that was linked after the backup', async () => {
    const phone = await openPhone(await signUp());
    const caseId = await addRecords(phone, await addCaseWithoutCnr(phone));
    await createBackup();
    await linkCnr(phone, { caseId, cnr: CNR });
    await syncPhone(phone);

    await restoreBackup();
    await syncPhone(phone);

    expect(await fetchServerCases(phone)).toMatchObject([{ ...EXPECTED_CASE, cnr: CNR, respondent: 'Suresh Kumar' }]);
  });

  it('an unsent note of a case that is newer than the backup', async () => {
    const phone = await openPhone(await signUp());
    await createBackup();
    const caseId = await addRecords(phone, await addCourtCase(phone));
    await saveNote(phone, { caseId, hearingDate: HEARING_DATE, text: 'Cross PW3' });

    await restoreBackup();
    await syncPhone(phone);

    expect(await fetchServerCases(phone)).toMatchObject([{ notes: [{ text: 'Cross PW3', conflictText: '' }] }]);
    expect(await listMutations(phone.database)).toEqual([]);
  });

  it('the newer records of one phone, although an outdated phone syncs later', async () => {
    const session = await signUp();
    const [phone, outdatedPhone] = [await openPhone(session), await openPhone(session)];
    await createBackup();
    const caseId = await addRecords(phone, await addCourtCase(phone));
    await syncPhone(outdatedPhone);
    const [client] = (await getCase(phone.database, { caseId })).clients;
    await saveClient(phone, { caseId, clientId: client.id, name: 'Geeta Rao', mobile: client.mobile });
    await saveNote(phone, { caseId, hearingDate: HEARING_DATE, text: 'Cross PW3' });
    await syncPhone(phone);

    await restoreBackup();
    await syncBothPhones([phone, outdatedPhone]);

    expect(await fetchServerCases(session)).toMatchObject([{ notes: [{ text: 'Cross PW3' }], clients: [{ name: 'Geeta Rao' }] }]);
    expect(await readPhoneCases(outdatedPhone)).toEqual(await fetchServerCases(session));
  });

  it('the cases of a session that is newer than the backup', async () => {
    const firstSignIn = await openPhone(await signUp());
    await createBackup();
    const phone = await signInAgain(firstSignIn);
    await addRecords(phone, await addCourtCase(phone));

    await restoreBackup();
    await syncPhone(phone);
    const resumedPhone = await signInAgain(phone);
    await syncPhone(resumedPhone);

    expect(phone.sync.getStatus().error.status).toBe(401);
    expect(await fetchServerCases(resumedPhone)).toMatchObject([EXPECTED_CASE]);
  });

  it('the cases of an account that is newer than the backup', async () => {
    await createBackup();
    const phone = await openPhone(await signUp());
    await addRecords(phone, await addCourtCase(phone));

    await restoreBackup();
    const resumedPhone = await signInAgain(phone);
    await syncPhone(resumedPhone);

    expect(await fetchServerCases(resumedPhone)).toMatchObject([EXPECTED_CASE]);
  });
});

it('starts empty when the email of an account that another phone deleted signs up again', async () => {
  const session = await signUp();
  const [phone, otherPhone] = [await openPhone(session), await openPhone(session)];
  await addRecords(phone, await addCourtCase(phone));
  await syncPhone(otherPhone);

  await deleteUser(otherPhone.api);
  const newAccount = await signInAgain(phone);
  await syncPhone(newAccount);

  expect([await readPhoneCases(newAccount), await fetchServerCases(newAccount)]).toEqual([[], []]);
});
