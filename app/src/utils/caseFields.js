export const OWNER_FIELDS = ['label', 'officeFileNumber', 'representedParty', 'remarks'];

const MANUAL_HEADER_FIELDS = [
  'caseType',
  'caseNumber',
  'year',
  'court',
  'establishment',
  'state',
  'district',
  'petitioner',
  'respondent',
  'status',
  'stage',
  'filingDate',
  'fir',
  'advocates',
];

/** The fields that come from the court, as they are before the first fetch. */
export const EMPTY_COURT_RECORD = {
  caseType: '',
  caseNumber: '',
  year: null,
  court: '',
  establishment: '',
  state: '',
  district: '',
  petitioner: '',
  respondent: '',
  additionalPetitioners: [],
  additionalRespondents: [],
  advocates: [],
  acts: [],
  fir: null,
  status: 'pending',
  stage: '',
  disposal: '',
  filingDate: null,
  decisionDate: null,
  lastHearingDate: null,
  nextHearing: null,
  lastBusiness: '',
  hearings: [],
};

/** The owner also edits the header of a case without a CNR. */
export const getEditableFieldNames = ({ cnr }) => (cnr ? OWNER_FIELDS : [...OWNER_FIELDS, ...MANUAL_HEADER_FIELDS]);

/** Returns false while only the CNR of the case is known. */
export const isCaseFetched = ({ cnr, caseNumber, petitioner, lastSyncedAt }) => Boolean(!cnr || caseNumber || petitioner || lastSyncedAt);
