-- Up Migration

CREATE TABLE usage_days (
  date date PRIMARY KEY,
  phone_count integer NOT NULL
);

-- Down Migration

DROP TABLE usage_days;
