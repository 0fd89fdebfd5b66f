import fc from 'fast-check';
import { findRecord } from '../../src/database/applyMutation';
import { getCase } from '../../src/database/cases';
import { listMutations } from '../../src/database/outbox';
import { removeAdjournment, saveAdjournment } from '../../src/services/adjournments';
import { addManualCase, deleteCase, updateCase } from '../../src/services/cases';
import { deleteClient, saveClient } from '../../src/services/clients';
import { deleteNote, dismissNoteConflict, saveNote } from '../../src/services/notes';
import { addDays } from '../../src/utils/dates';
import { fetchServerCases, openPhone, readPhoneCases, signUp, syncBothPhones, syncPhone } from './phones';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 20270111);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUN_COUNT ?? 20);
const HEADER = { caseType: 'O.S.', caseNumber: '448', year: 2022, court: 'Civil Judge', petitioner: 'Lakshmi Devi', respondent: 'Suresh Kumar' };

// Every saved note text is unique. It has to survive unless its case is deleted, or a user removed it while their phone showed it.
const forgetTexts = (run, ...shownTexts) => {
  run.expectedTexts = run.expectedTexts.filter(({ text }) => !shownTexts.some((shownText) => shownText?.includes(text)));
};

const listLostTexts = (run, { id, notes }) => run.expectedTexts.filter(({ caseId, text }) => caseId === id && !JSON.stringify(notes).includes(text));

const addCase = async (run, phone) => run.caseIds.push(await addManualCase(phone, HEADER));

const CASE_EDITS = {
  saveNote: ({ run, phone, caseId, hearingDate, note, text }) => {
    forgetTexts(run, note?.text);
    run.expectedTexts.push({ caseId, text });
    return saveNote(phone, { caseId, hearingDate, text });
  },
  deleteNote: ({ run, phone, caseId, hearingDate, note }) => {
    forgetTexts(run, note?.text, note?.conflictText);
    return deleteNote(phone, { caseId, hearingDate });
  },
  dismissNoteConflict: ({ run, phone, caseId, hearingDate, note }) => {
    forgetTexts(run, note?.conflictText);
    return dismissNoteConflict(phone, { caseId, hearingDate });
  },
  deleteCase: ({ run, phone, caseId, courtCase }) => {
    courtCase.notes.forEach((note) => forgetTexts(run, note.text, note.conflictText));
    return deleteCase(phone, { caseId });
  },
  updateCase: ({ phone, caseId, text }) => updateCase(phone, { caseId, label: text }),
  saveClient: ({ phone, caseId, clientId, text }) => saveClient(phone, { caseId, clientId, name: text, mobile: '9000000001' }),
  deleteClient: ({ phone, caseId, clientId }) => clientId && deleteClient(phone, { caseId, clientId }),
  saveAdjournment: ({ phone, caseId, hearingDate, stepIndex }) =>
    saveAdjournment(phone, { caseId, hearingDate, nextDate: addDays('2025-01-01', stepIndex) }),
  removeAdjournment: ({ phone, caseId, hearingDate }) => removeAdjournment(phone, { caseId, hearingDate }),
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...Object.keys(CASE_EDITS)) },
    { weight: 9, arbitrary: fc.constant('saveNote') },
    { weight: 9, arbitrary: fc.constant('sync') },
    { weight: 1, arbitrary: fc.constant('addCase') }
  ),
  phoneIndex: fc.nat(1),
  caseIndex: fc.nat(5),
  clientIndex: fc.nat(1),
  hearingDate: fc.constantFrom('2024-03-04', '2024-06-10'),
  fault: fc.option(fc.record({ requestIndex: fc.nat(3), isDelivered: fc.boolean() }), { freq: 2 }),
});

const runStep = async (run, { action, phoneIndex, caseIndex, clientIndex, hearingDate, fault }, stepIndex) => {
  const phone = run.phones[phoneIndex];
  if (action === 'sync') return syncPhone(phone, fault);
  if (action === 'addCase') return addCase(run, phone);
  const caseId = run.caseIds[caseIndex % run.caseIds.length];
  const courtCase = await getCase(phone.database, { caseId });
  if (!courtCase) return;
  const note = findRecord(courtCase, 'notes', hearingDate);
  const clientId = courtCase.clients[clientIndex]?.id;
  return CASE_EDITS[action]({ run, phone, caseId, courtCase, hearingDate, note, clientId, stepIndex, text: `[step ${stepIndex}]` });
};

it('ends with two phones equal to the server, and no note text lost, after random edits and disconnections', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async (steps) => {
    const session = await signUp();
    const run = { phones: [await openPhone(session), await openPhone(session)], caseIds: [], expectedTexts: [] };
    await addCase(run, run.phones[0]);
    await addCase(run, run.phones[1]);
    await syncBothPhones(run.phones);

    for (const [stepIndex, step] of steps.entries()) await runStep(run, step, stepIndex);
    await syncBothPhones(run.phones);

    const serverCases = await fetchServerCases(session);
    for (const phone of run.phones) expect(await readPhoneCases(phone)).toEqual(serverCases);
    // Only an edit of a case that the other phone deleted may remain. It keeps its text, as a failed mutation.
    const mutations = (await Promise.all(run.phones.map(({ database }) => listMutations(database)))).flat();
    expect(mutations.filter(({ error, courtCase }) => error?.status !== 404 || courtCase)).toEqual([]);
    expect(serverCases.flatMap((serverCase) => listLostTexts(run, serverCase))).toEqual([]);
  });

  // Shrinking a counterexample against a server would outlast the timeout.
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true, includeErrorInReport: true });
});
