import { EMPTY_CASE } from '../src/database/applyMutation';

const TIMESTAMP = '2024-01-01T00:00:00Z';

export const buildUser = (overrides) => ({
  id: 'user-1',
  email: 'meera@example.com',
  name: 'Meera Rao',
  digestTime: '07:00',
  calendarSync: false,
  autoSmsEnabled: false,
  autoSmsRequested: false,
  createdAt: TIMESTAMP,
  capabilities: { courtSource: true, sms: true, whatsapp: true, passkeys: true },
  ...overrides,
});

/** Returns a whole case as the server sends it. */
export const buildCase = (overrides) => ({
  ...EMPTY_CASE,
  id: 'case-1',
  ownerId: 'user-1',
  ownerName: 'Meera Rao',
  role: 'owner',
  cnr: 'KAZZ010004482022',
  caseType: 'O.S.',
  caseNumber: '448',
  year: 2022,
  court: 'Principal Civil Judge',
  establishment: 'Civil Court, Devagiri',
  state: 'Karnataka',
  district: 'Devagiri',
  petitioner: 'Lakshmi Devi',
  respondent: 'Suresh Kumar',
  status: 'pending',
  stage: 'Evidence',
  filingDate: '2022-06-14',
  nextHearing: '2027-01-11',
  effectiveNextHearing: '2027-01-11',
  syncState: 'synced',
  lastSyncedAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
  createdAt: TIMESTAMP,
  ...overrides,
});

export const buildHearing = (overrides) => ({
  id: 'hearing-1',
  date: '2026-11-24',
  judge: 'Principal Civil Judge',
  business: 'PW1 examined.',
  isBusinessFetched: true,
  purpose: 'Evidence',
  nextDate: '2027-01-11',
  ...overrides,
});

export const buildNote = (overrides) => ({
  id: 'note-1',
  hearingDate: '2026-11-24',
  text: 'Bring the sale deed',
  conflictText: '',
  updatedAt: TIMESTAMP,
  ...overrides,
});

export const buildAdjournment = (overrides) => ({
  hearingDate: '2027-01-11',
  nextDate: '2027-02-15',
  purpose: '',
  kind: 'heard',
  replacedCourtDate: '2027-01-11',
  isResolved: false,
  updatedAt: TIMESTAMP,
  ...overrides,
});

export const buildClient = (overrides) => ({
  id: 'client-1',
  name: 'Lakshmi Devi',
  mobile: '9000000001',
  email: null,
  notes: '',
  botOptIn: false,
  updatedAt: TIMESTAMP,
  ...overrides,
});

export const buildJudgment = (overrides) => ({
  id: 'judgment-1',
  kind: 'interim',
  date: '2026-11-24',
  title: 'Order on I.A. 2',
  sourceRef: 'interim:2026-11-24:1',
  fileKey: null,
  ...overrides,
});

export const buildAttachment = (overrides) => ({
  id: 'attachment-1',
  name: 'Plaint.pdf',
  mime: 'application/pdf',
  sizeBytes: 655360,
  storageKey: 'key-1',
  thumbnailKey: null,
  uploadState: 'done',
  createdAt: TIMESTAMP,
  ...overrides,
});
