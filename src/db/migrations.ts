/** Append only: a released migration never changes. */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE snapshots (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL CHECK (type IN ('maal', 'fitr', 'agricultural', 'business', 'income')),
    currency TEXT NOT NULL CHECK (length(currency) = 3),
    inputs TEXT NOT NULL CHECK (json_valid(inputs)),
    result TEXT NOT NULL CHECK (json_valid(result)),
    date TEXT NOT NULL CHECK (date IS date(date)),
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE records (
    -- Insertion order. It orders the records of one date.
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    category TEXT NOT NULL CHECK (category IN ('zakat', 'infaq', 'sadaqah')),
    zakat_type TEXT CHECK (zakat_type IN ('maal', 'fitr', 'agricultural', 'business', 'income')),
    amount INTEGER NOT NULL CHECK (amount BETWEEN 1 AND 1000000000000000),
    currency TEXT NOT NULL CHECK (length(currency) = 3),
    date TEXT NOT NULL CHECK (date IS date(date)),
    month TEXT GENERATED ALWAYS AS (substr(date, 1, 7)) STORED,
    recipient TEXT COLLATE NOCASE CHECK (length(recipient) <= 100),
    description TEXT NOT NULL CHECK (length(description) <= 1000),
    snapshot_id TEXT REFERENCES snapshots (id) ON DELETE SET NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    CHECK (category = 'zakat' OR (zakat_type IS NULL AND snapshot_id IS NULL))
  ) STRICT;

  CREATE INDEX records_by_date ON records (date);
  CREATE INDEX records_by_category ON records (category, date);
  CREATE INDEX records_by_snapshot ON records (snapshot_id) WHERE snapshot_id IS NOT NULL;
  CREATE INDEX records_for_totals ON records (month, currency, category, date, amount);

  -- When each backed-up record was deleted, for the count of changes since the last backup.
  CREATE TABLE record_deletions (deleted_at TEXT NOT NULL) STRICT;

  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL CHECK (json_valid(value))
  ) STRICT;
  `,
];
