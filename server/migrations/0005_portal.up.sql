-- The public sign-up link holds this token, so that the bazaar's id stays within its team.
ALTER TABLE bazaars ADD COLUMN sign_up_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();

-- A sign-up takes no vendor number until it is confirmed.
CREATE TABLE vendor_sign_ups (
  id           uuid PRIMARY KEY,
  bazaar_id    uuid NOT NULL REFERENCES bazaars ON DELETE CASCADE,
  token_hash   bytea NOT NULL UNIQUE,
  name         text NOT NULL,
  email        text NOT NULL,
  phone        text NOT NULL,
  is_confirmed boolean NOT NULL DEFAULT false,
  expires_at   timestamptz NOT NULL
);

CREATE TYPE vendor_mailing_kind AS ENUM ('links', 'results');

CREATE TABLE vendor_mailings (
  id              uuid PRIMARY KEY,
  bazaar_id       uuid NOT NULL REFERENCES bazaars ON DELETE CASCADE,
  kind            vendor_mailing_kind NOT NULL,
  recipient_count integer NOT NULL DEFAULT 0,
  skipped_count   integer NOT NULL DEFAULT 0
);
