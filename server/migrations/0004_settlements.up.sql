CREATE TYPE settlement_status AS ENUM ('draft', 'final', 'paid');

-- One row per bazaar that has settlements. It caches the comparison of the drafts with the
-- bazaar's data at checked_version, which reads every item and sale line.
CREATE TABLE settlement_runs (
  bazaar_id       uuid PRIMARY KEY REFERENCES bazaars ON DELETE CASCADE,
  checked_version bigint NOT NULL,
  is_outdated     boolean NOT NULL
);

-- Regenerating and finalizing update every row. A fillfactor below 50 keeps these updates within
-- their pages, so the indexes gain no dead entries.
CREATE TABLE settlements (
  id                       uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  bazaar_id                uuid NOT NULL REFERENCES settlement_runs ON DELETE CASCADE,
  vendor_id                uuid NOT NULL UNIQUE REFERENCES vendors,
  -- Copied from the vendor, whose number never changes, so that a page is one index range.
  vendor_number            integer NOT NULL,
  -- The figures, which are immutable once status is not 'draft'.
  gross_cents              bigint NOT NULL,
  commission_basis_points  integer NOT NULL,
  commission_cents         bigint NOT NULL,
  label_fee_item_count     integer NOT NULL,
  label_fees_cents         bigint NOT NULL,
  participation_fee_status participation_fee_status NOT NULL,
  participation_fee_cents  integer NOT NULL,
  fees_cents               bigint NOT NULL
    GENERATED ALWAYS AS (label_fees_cents + participation_fee_cents) STORED,
  waived_cents             bigint NOT NULL,
  rounding_cents           integer NOT NULL,
  payout_cents             bigint NOT NULL CHECK (payout_cents >= 0),
  -- The payout as it would be computed now.
  current_payout_cents     bigint NOT NULL,
  paid_cents               bigint NOT NULL DEFAULT 0,
  outstanding_cents        bigint NOT NULL
    GENERATED ALWAYS AS (current_payout_cents - paid_cents) STORED,
  status                   settlement_status NOT NULL,
  generated_at             timestamptz NOT NULL DEFAULT now(),
  paid_at                  timestamptz CHECK ((paid_at IS NOT NULL) = (status = 'paid'))
) WITH (fillfactor = 45);
CREATE UNIQUE INDEX settlements_bazaar_index ON settlements (bazaar_id, vendor_number);

CREATE INDEX vendors_placeholder_index ON vendors (bazaar_id, number) WHERE is_placeholder;
