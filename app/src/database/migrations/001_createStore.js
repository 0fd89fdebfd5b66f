export default [
  'CREATE TABLE server_cases (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
  // AUTOINCREMENT never reuses an id, so a late response cannot clear a newer mutation.
  `CREATE TABLE outbox (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    case_id TEXT,
    type TEXT NOT NULL,
    record_key TEXT,
    payload TEXT NOT NULL,
    error TEXT,
    created_at TEXT NOT NULL
  )`,
  'CREATE INDEX outbox_by_case ON outbox (case_id)',
  'CREATE TABLE case_aliases (id TEXT PRIMARY KEY, case_id TEXT NOT NULL)',
  `CREATE TABLE note_drafts (
    case_id TEXT NOT NULL,
    hearing_date TEXT NOT NULL,
    text TEXT NOT NULL,
    base_text TEXT NOT NULL,
    PRIMARY KEY (case_id, hearing_date)
  )`,
  'CREATE TABLE recent_courts (sequence INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE, selection TEXT NOT NULL)',
  'CREATE TABLE sync_state (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  `CREATE TABLE local_files (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    case_id TEXT NOT NULL,
    name TEXT NOT NULL,
    mime TEXT NOT NULL,
    size_bytes INTEGER,
    created_at TEXT NOT NULL,
    upload_state TEXT NOT NULL,
    rejection TEXT
  )`,
  'CREATE TABLE deleted_attachments (id TEXT PRIMARY KEY)',

  // The tables below are derived from server_cases and outbox.
  `CREATE TABLE cases (
    id TEXT PRIMARY KEY,
    role TEXT NOT NULL,
    cnr TEXT,
    status TEXT NOT NULL,
    is_fetched INTEGER NOT NULL,
    effective_next_hearing TEXT,
    conflicting_next_hearing TEXT,
    disposed_at TEXT,
    sort_key TEXT NOT NULL,
    header TEXT NOT NULL
  )`,
  'CREATE INDEX cases_by_list_order ON cases (role, status, is_fetched, effective_next_hearing, conflicting_next_hearing, disposed_at, sort_key, id)',
  'CREATE INDEX cases_by_cnr ON cases (role, cnr, id)',
  'CREATE TABLE case_days (case_id TEXT NOT NULL, date TEXT NOT NULL, PRIMARY KEY (case_id, date)) WITHOUT ROWID',
  'CREATE INDEX case_days_by_date ON case_days (date)',
  'CREATE TABLE judgments (case_id TEXT NOT NULL, data TEXT NOT NULL)',
  'CREATE INDEX judgments_by_case ON judgments (case_id)',
  "CREATE INDEX judgments_by_date ON judgments (data ->> 'date')",
  'CREATE TABLE clients (case_id TEXT NOT NULL, data TEXT NOT NULL)',
  'CREATE INDEX clients_by_case ON clients (case_id)',
  'CREATE TABLE attachments (case_id TEXT NOT NULL, data TEXT NOT NULL)',
  'CREATE INDEX attachments_by_case ON attachments (case_id)',
  'CREATE TABLE search_entries (id INTEGER PRIMARY KEY, case_id TEXT NOT NULL UNIQUE, sort_key TEXT NOT NULL)',
  // The rowid is search_entries.id. The app supplies finished tokens; unlike unicode61, the ascii tokenizer leaves Indian scripts whole.
  `CREATE VIRTUAL TABLE search_tokens USING fts5 (
    caseNumber, caseType, petitioner, respondent, court, fir, advocate, other,
    content = '', contentless_delete = 1, detail = column, prefix = '2 3 4', tokenize = "ascii tokenchars '%_'"
  )`,
];
