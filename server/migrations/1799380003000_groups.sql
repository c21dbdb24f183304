-- Up Migration

ALTER TABLE accounts
  ADD COLUMN rules_accepted_at timestamptz,
  -- Raises for a name that PostgreSQL lacks, which would fail every query of the member's groups.
  ADD CONSTRAINT accounts_time_zone_check
    CHECK (timestamptz 'epoch' AT TIME ZONE time_zone IS NOT NULL);

CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('badge', 'daily-any', 'silent')),
  badge_key text CHECK ((kind = 'badge') = (badge_key IS NOT NULL)),
  -- The groups of a series have the same rules. The next one opens when all are full.
  series text NOT NULL GENERATED ALWAYS AS (coalesce(badge_key, kind)) STORED,
  sequence_number integer NOT NULL DEFAULT 1,
  standard text NOT NULL CHECK (standard IN ('own-target', 'any-practice', 'meditation-goal')),
  amount_per_member integer NOT NULL,
  member_count integer NOT NULL DEFAULT 0 CHECK (member_count BETWEEN 0 AND 30),
  together_day_count integer NOT NULL DEFAULT 0,
  opened_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (series, sequence_number)
);
CREATE INDEX groups_with_room ON groups (series, sequence_number) WHERE member_count < 30;

INSERT INTO groups (kind, standard, amount_per_member)
VALUES ('daily-any', 'any-practice', 21), ('silent', 'own-target', 21);

CREATE TABLE memberships (
  group_id uuid NOT NULL REFERENCES groups,
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  is_muted boolean NOT NULL DEFAULT false,
  -- Every date below is on the member's own calendar.
  joined_on date NOT NULL,
  -- The latest of joined_on and the dates with practice.
  last_active_on date NOT NULL,
  streak_day_count integer NOT NULL DEFAULT 0,
  streak_ends_on date,
  last_announced_on date,
  PRIMARY KEY (group_id, uid)
);
CREATE INDEX ON memberships (uid);

-- A trigger, so that the cascade from a deleted account is counted too.
CREATE FUNCTION update_member_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change record;
BEGIN
  -- In the order of group_id, so that concurrent deletions cannot deadlock.
  FOR change IN
    SELECT group_id, count(*) AS row_count FROM changed_rows GROUP BY group_id ORDER BY group_id
  LOOP
    UPDATE groups
    SET member_count = member_count + change.row_count * CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    WHERE id = change.group_id;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_members AFTER INSERT ON memberships
  REFERENCING NEW TABLE AS changed_rows EXECUTE FUNCTION update_member_counts();
CREATE TRIGGER count_deleted_members AFTER DELETE ON memberships
  REFERENCING OLD TABLE AS changed_rows EXECUTE FUNCTION update_member_counts();

CREATE TABLE daily_progress (
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  date date NOT NULL,
  bow_count integer NOT NULL CHECK (bow_count >= 0),
  meditation_min integer NOT NULL CHECK (meditation_min >= 0),
  target_met boolean NOT NULL,
  PRIMARY KEY (uid, date)
);

CREATE TABLE together_days (
  group_id uuid NOT NULL REFERENCES groups,
  date date NOT NULL,
  PRIMARY KEY (group_id, date)
);

CREATE TABLE badge_holders (
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  badge_key text NOT NULL,
  -- Set once the badge is shared. Text, because timestamptz would drop the UTC offset.
  earned_at text,
  PRIMARY KEY (uid, badge_key)
);
CREATE INDEX ON badge_holders (badge_key);

CREATE TABLE notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  group_id uuid NOT NULL REFERENCES groups,
  -- Not a reference to memberships: leaving and rejoining must not allow a second note.
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  date date NOT NULL,
  text text NOT NULL,
  is_hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  UNIQUE (group_id, date, uid)
);
CREATE INDEX ON notes (uid);

CREATE TABLE blocks (
  uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  blocked_uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE CHECK (blocked_uid <> uid),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (uid, blocked_uid)
);
CREATE INDEX ON blocks (blocked_uid);

CREATE TABLE reports (
  id integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  reporter_uid uuid REFERENCES accounts ON DELETE SET NULL,
  target_uid uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- As it was when reported: the member can change it before a moderator looks.
  target_nickname text,
  note_id uuid REFERENCES notes ON DELETE CASCADE,
  reason text NOT NULL,
  created_at timestamptz NOT NULL,
  -- The moderator's action. NULL while the report is open.
  resolution text,
  resolved_at timestamptz
);
CREATE UNIQUE INDEX open_reports ON reports (coalesce(note_id, target_uid), reporter_uid)
  WHERE resolution IS NULL;
CREATE INDEX ON reports (reporter_uid);
CREATE INDEX ON reports (target_uid);
CREATE INDEX ON reports (note_id);

-- @socket.io/postgres-adapter passes events too large for NOTIFY through this table.
CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea NOT NULL
);

-- Down Migration

DROP TABLE socket_io_attachments, reports, blocks, notes, badge_holders, together_days,
  daily_progress, memberships, groups;
DROP FUNCTION update_member_counts;
ALTER TABLE accounts DROP COLUMN rules_accepted_at, DROP CONSTRAINT accounts_time_zone_check;
