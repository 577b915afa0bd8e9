CREATE TYPE participation_fee_status AS ENUM ('due', 'waived', 'prepaid');
CREATE TYPE item_status AS ENUM ('registered', 'labeled', 'sold', 'withdrawn');
CREATE TYPE pickup_status AS ENUM ('returned', 'donated', 'missing');

-- Removes case and accents, so that a search for "mutze" finds "Mütze".
CREATE FUNCTION fold_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN replace(lower(regexp_replace(normalize(input, NFD), '[\u0300-\u036f]', '', 'g')), 'ß', 'ss');

-- Returns one LIKE pattern for each word of search, to match against the result of fold_text.
CREATE FUNCTION build_search_patterns(search text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN string_to_array(
  regexp_replace(regexp_replace(fold_text(search), '[\\%_]', '\\\&', 'g'), '[^ ]+', '%\&%', 'g'), ' '
);

-- Deleted vendors and items stay as tombstones, for the devices' catalogs and for sales that are
-- still offline. In both tables, version is the bazaar's version at the row's last change.
CREATE TABLE vendors (
  id                       uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  bazaar_id                uuid NOT NULL REFERENCES bazaars ON DELETE CASCADE,
  number                   integer NOT NULL CHECK (number BETWEEN 1 AND 9999),
  name                     text NOT NULL,
  search_text              text COLLATE "C" GENERATED ALWAYS AS (fold_text(name)) STORED NOT NULL,
  phone                    text NOT NULL DEFAULT '',
  email                    text NOT NULL DEFAULT '',
  payout_note              text NOT NULL DEFAULT '',
  iban                     text NOT NULL DEFAULT '',
  -- NULL means the bazaar's commission.
  commission_basis_points  integer CHECK (commission_basis_points BETWEEN 0 AND 5000),
  participation_fee_status participation_fee_status NOT NULL DEFAULT 'due',
  is_placeholder           boolean NOT NULL DEFAULT false,
  -- The highest item number issued so far, and the highest one issued by earlier bazaars whose
  -- items were carried over.
  last_item_no             integer NOT NULL DEFAULT 0,
  last_inherited_item_no   integer NOT NULL DEFAULT 0,
  -- The same person in the bazaar that this one was copied from.
  source_vendor_id         uuid,
  -- Shared with the same vendor in each bazaar that their items were carried over to.
  portal_token             text,
  version                  bigint NOT NULL,
  created_at               timestamptz NOT NULL DEFAULT now(),
  deleted_at               timestamptz
);
-- A deleted vendor who had an item keeps the number, because printed codes contain it.
CREATE UNIQUE INDEX vendors_number_key ON vendors (bazaar_id, number)
  WHERE deleted_at IS NULL OR last_item_no > 0;
CREATE INDEX ON vendors (bazaar_id, version);
CREATE UNIQUE INDEX ON vendors (portal_token, bazaar_id) WHERE portal_token IS NOT NULL;

-- Selling an item writes to each of this table's four indexes. PostgreSQL decodes a row from the
-- left, so the columns that counts and searches read over a whole bazaar come first.
CREATE TABLE items (
  id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The vendor's bazaar. A second foreign key would be checked for every imported row.
  bazaar_id        uuid NOT NULL,
  vendor_id        uuid NOT NULL REFERENCES vendors ON DELETE CASCADE,
  status           item_status NOT NULL DEFAULT 'registered',
  deleted_at       timestamptz,
  sequence         bigint GENERATED ALWAYS AS IDENTITY NOT NULL,
  code             text COLLATE "C" NOT NULL,
  search_text      text COLLATE "C" NOT NULL
    GENERATED ALWAYS AS (code || ' ' || fold_text(description || ' ' || size)) STORED,
  item_no          integer NOT NULL CHECK (item_no BETWEEN 1 AND 999),
  description      text NOT NULL CHECK (char_length(description) BETWEEN 1 AND 60),
  size             text NOT NULL DEFAULT '',
  price_cents      integer NOT NULL CHECK (price_cents BETWEEN 10 AND 999999 AND price_cents % 10 = 0),
  -- Whether undoing a withdrawal returns the item to labeled.
  was_labeled      boolean NOT NULL DEFAULT false,
  -- Carried over from an earlier bazaar, which charged the label fee.
  is_carried       boolean NOT NULL DEFAULT false,
  pickup_status    pickup_status,
  -- sold_at and sold_register_id repeat the sale's values, which saves a catalog download one
  -- lookup per sold item.
  sale_id          uuid,
  sold_at          timestamptz,
  sold_register_id uuid,
  version          bigint NOT NULL,
  updated_at       timestamptz NOT NULL DEFAULT now(),
  UNIQUE (vendor_id, item_no)
);
CREATE INDEX ON items (bazaar_id, status, sequence);
CREATE INDEX ON items (bazaar_id, version, id);

-- request_hash tells the retry of an import from another import with the same id.
CREATE TABLE imports (
  bazaar_id      uuid NOT NULL REFERENCES bazaars ON DELETE CASCADE,
  id             uuid NOT NULL,
  request_hash   bytea NOT NULL,
  imported_count integer NOT NULL,
  PRIMARY KEY (bazaar_id, id)
);
