-- Up Migration

ALTER TABLE accounts ADD COLUMN backup_row_count integer NOT NULL DEFAULT 0;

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

-- Counting an account's rows for each batch would make a large upload take quadratic time.
CREATE FUNCTION update_backup_row_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE accounts
  SET backup_row_count = backup_row_count + row_count * CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  FROM (SELECT uid, count(*) AS row_count FROM changed_rows GROUP BY uid) AS change
  WHERE accounts.uid = change.uid;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_backup_rows AFTER INSERT ON backup_sessions
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_backup_row_counts();
CREATE TRIGGER count_deleted_backup_rows AFTER DELETE ON backup_sessions
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_backup_row_counts();

-- Down Migration

DROP TABLE backup_sessions;
DROP FUNCTION update_backup_row_counts;
ALTER TABLE accounts DROP COLUMN backup_row_count;
