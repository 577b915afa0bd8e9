CREATE TYPE bazaar_type AS ENUM ('children', 'bicycle', 'ski', 'second_hand_shop', 'other');
CREATE TYPE bazaar_status AS ENUM ('setup', 'open', 'closed', 'settled');
CREATE TYPE scan_mode AS ENUM ('camera', 'laser', 'none');
CREATE TYPE settlement_mode AS ENUM ('auto', 'manual');
CREATE TYPE membership_role AS ENUM ('organizer', 'cashier', 'helper');
CREATE TYPE membership_status AS ENUM ('invited', 'active', 'removed');

-- A deleted user keeps the row that their sales refer to, with every text column empty.
CREATE TABLE users (
  id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email         text NOT NULL,
  display_name  text NOT NULL,
  password_hash text NOT NULL,
  created_at    timestamptz NOT NULL DEFAULT now(),
  deleted_at    timestamptz
);
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deleted_at IS NULL;

CREATE TABLE sessions (
  id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id    uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE password_resets (
  user_id    uuid NOT NULL REFERENCES users,
  code_hash  bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, code_hash)
);

CREATE TABLE bazaars (
  id                      uuid PRIMARY KEY,
  name                    text NOT NULL,
  type                    bazaar_type NOT NULL DEFAULT 'children',
  starts_at               timestamptz NOT NULL,
  ends_at                 timestamptz NOT NULL,
  time_zone               text NOT NULL DEFAULT 'UTC',
  locale                  text NOT NULL DEFAULT 'en',
  currency                text NOT NULL DEFAULT 'EUR',
  commission_basis_points integer NOT NULL DEFAULT 1500 CHECK (commission_basis_points BETWEEN 0 AND 5000),
  label_fee_cents         integer NOT NULL DEFAULT 0 CHECK (label_fee_cents >= 0),
  participation_fee_cents integer NOT NULL DEFAULT 0 CHECK (participation_fee_cents >= 0),
  payout_rounding_cents   integer NOT NULL DEFAULT 0 CHECK (payout_rounding_cents IN (0, 10, 50)),
  use_labels              boolean NOT NULL DEFAULT true,
  scan_mode               scan_mode NOT NULL DEFAULT 'camera',
  settlement_mode         settlement_mode NOT NULL DEFAULT 'manual',
  pre_sorted              boolean NOT NULL DEFAULT false,
  allow_price_override    boolean NOT NULL DEFAULT false,
  price_step_cents        integer NOT NULL DEFAULT 10 CHECK (price_step_cents > 0 AND price_step_cents % 10 = 0),
  max_items_per_vendor    integer,
  use_vendor_portal       boolean NOT NULL DEFAULT false,
  allow_vendor_sign_up    boolean NOT NULL DEFAULT false,
  max_vendor_count        integer,
  item_entry_ends_at      timestamptz,
  vendor_notes            text NOT NULL DEFAULT '',
  status                  bazaar_status NOT NULL DEFAULT 'setup',
  closed_at               timestamptz,
  next_bazaar_id          uuid REFERENCES bazaars ON DELETE SET NULL,
  version                 bigint NOT NULL DEFAULT 1,
  created_by              uuid NOT NULL REFERENCES users,
  created_at              timestamptz NOT NULL DEFAULT now(),
  CHECK (ends_at >= starts_at)
);
CREATE INDEX ON bazaars (next_bazaar_id) WHERE next_bazaar_id IS NOT NULL;

-- A removed member keeps the row, because a register may still upload that cashier's sales.
CREATE TABLE memberships (
  id                    uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  bazaar_id             uuid NOT NULL REFERENCES bazaars ON DELETE CASCADE,
  user_id               uuid REFERENCES users,
  invited_email         text NOT NULL,
  role                  membership_role NOT NULL,
  status                membership_status NOT NULL,
  invitation_code_hash  bytea UNIQUE,
  invitation_expires_at timestamptz,
  created_at            timestamptz NOT NULL DEFAULT now(),
  CHECK (status <> 'active' OR user_id IS NOT NULL)
);
CREATE INDEX ON memberships (bazaar_id, user_id);
CREATE UNIQUE INDEX memberships_active_key ON memberships (user_id, bazaar_id) WHERE status = 'active';

-- Returns '' for a non-member. A VOLATILE function takes a new snapshot, so a statement that has
-- waited for the bazaar lock sees a role change that was committed meanwhile.
CREATE FUNCTION get_member_role(member_bazaar_id uuid, member_user_id uuid) RETURNS text
LANGUAGE plpgsql VOLATILE AS $$
BEGIN
  RETURN coalesce((
    SELECT role::text FROM memberships
    WHERE bazaar_id = member_bazaar_id AND user_id = member_user_id AND status = 'active'
  ), '');
END
$$;

CREATE TABLE audit_events (
  id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence   bigint GENERATED ALWAYS AS IDENTITY NOT NULL,
  bazaar_id  uuid NOT NULL REFERENCES bazaars ON DELETE CASCADE,
  user_id    uuid REFERENCES users,
  action     text NOT NULL,
  details    jsonb NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON audit_events (bazaar_id, sequence);

CREATE TABLE support_messages (
  id          uuid PRIMARY KEY,
  user_id     uuid NOT NULL REFERENCES users,
  subject     text NOT NULL,
  body        text NOT NULL,
  app_version text NOT NULL,
  sent_at     timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON support_messages (user_id, sent_at);

-- A body can hold a code or a link, so its row is deleted as soon as the mail is sent.
CREATE TABLE outbox_mails (
  id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  recipient       text NOT NULL,
  reply_to        text NOT NULL,
  subject         text NOT NULL,
  body            text NOT NULL,
  is_bulk         boolean NOT NULL,
  attempt_count   integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT now(),
  created_at      timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON outbox_mails (is_bulk, next_attempt_at);

-- Keys are hashed, because they contain e-mail and IP addresses.
CREATE TABLE rate_limit_counters (
  key_hash   bytea PRIMARY KEY,
  hit_count  integer NOT NULL,
  expires_at timestamptz NOT NULL
);
