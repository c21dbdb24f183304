-- Up Migration

CREATE TABLE backup_sessions (
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  date date NOT NULL,
  -- Text, because timetz would rewrite the UTC offset that the phone sent.
  time text NOT NULL,
  duration integer NOT NULL CHECK (duration >= 0),
  -- NULL for a meditation.
  count smallint CHECK (count >= 0),
  target smallint NOT NULL CHECK (target >= 1),
  PRIMARY KEY (uid, id)
);

-- Down Migration

DROP TABLE backup_sessions;
