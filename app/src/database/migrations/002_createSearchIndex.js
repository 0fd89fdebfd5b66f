export default [
  'CREATE TABLE search_entries (id INTEGER PRIMARY KEY, case_id TEXT NOT NULL UNIQUE, sort_key TEXT NOT NULL)',
  // The rowid is search_entries.id. The app supplies finished tokens; unlike unicode61, the ascii tokenizer leaves Indian scripts whole.
  `CREATE VIRTUAL TABLE search_tokens USING fts5 (
    caseNumber, caseType, petitioner, respondent, court, fir, advocate, other,
    content = '', contentless_delete = 1, detail = column, prefix = '2 3 4', tokenize = "ascii tokenchars '%_'"
  )`,
];
