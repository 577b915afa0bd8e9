CREATE TYPE sale_status AS ENUM ('completed', 'voided');
CREATE TYPE conflict_reason AS ENUM (
  'bazaar_settled', 'bazaar_closed', 'item_unavailable', 'item_already_sold'
);

-- A device uses one register id in all bazaars. The defaults describe a register whose first sale
-- arrived before its first heartbeat.
CREATE TABLE registers (
  bazaar_id            uuid NOT NULL REFERENCES bazaars ON DELETE CASCADE,
  id                   uuid NOT NULL,
  -- Reported by heartbeats.
  device_name          text NOT NULL DEFAULT '',
  sequence             bigint,
  sale_count           integer NOT NULL DEFAULT 0,
  is_selling           boolean NOT NULL DEFAULT true,
  float_cents          integer,
  counted_cents        integer,
  last_heartbeat_at    timestamptz NOT NULL DEFAULT now(),
  -- Maintained by the statements that insert and void a sale, so that reading them is O(1).
  received_sale_count  integer NOT NULL DEFAULT 0,
  completed_sale_count integer NOT NULL DEFAULT 0,
  revenue_cents        bigint NOT NULL DEFAULT 0,
  is_sync_complete     boolean NOT NULL
    GENERATED ALWAYS AS (NOT is_selling AND received_sale_count >= sale_count) STORED,
  created_at           timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (bazaar_id, id)
);

CREATE TABLE sales (
  id                    uuid PRIMARY KEY,
  bazaar_id             uuid NOT NULL,
  register_id           uuid NOT NULL,
  cashier_id            uuid NOT NULL REFERENCES users,
  created_at            timestamptz NOT NULL,
  total_cents           integer NOT NULL CHECK (total_cents > 0),
  tendered_cents        integer NOT NULL CHECK (tendered_cents >= total_cents),
  status                sale_status NOT NULL DEFAULT 'completed',
  -- Not null exactly while the conflict is unresolved.
  conflict_reason       conflict_reason CHECK (conflict_reason IS NULL OR status = 'completed'),
  -- Recorded in a settled bazaar, and therefore in no final settlement's figures.
  is_after_finalization boolean NOT NULL DEFAULT false,
  replaces_sale_id      uuid REFERENCES sales,
  replaced_by_sale_id   uuid REFERENCES sales,
  voided_at             timestamptz CHECK ((voided_at IS NOT NULL) = (status = 'voided')),
  -- total_cents minus the total_cents of the replacement.
  voided_cents          integer NOT NULL DEFAULT 0,
  -- The bazaar version at the upload, which orders sales by arrival. A replacement inherits it.
  arrival_version       bigint NOT NULL,
  version               bigint NOT NULL,
  FOREIGN KEY (bazaar_id, register_id) REFERENCES registers
);
CREATE INDEX sales_bazaar_index ON sales (bazaar_id, created_at, id);
CREATE INDEX sales_register_index ON sales (register_id, bazaar_id, created_at, id);
CREATE INDEX sales_conflict_index ON sales (bazaar_id, arrival_version)
  WHERE conflict_reason IS NOT NULL;
CREATE INDEX sales_voided_index ON sales (bazaar_id, voided_at) WHERE status = 'voided';

CREATE TABLE sale_lines (
  sale_id     uuid NOT NULL REFERENCES sales,
  line_index  integer NOT NULL,
  id          uuid NOT NULL,
  -- Copied from the sale, so that a bazaar's lines are summed without a join.
  bazaar_id   uuid NOT NULL,
  vendor_id   uuid NOT NULL REFERENCES vendors,
  -- Null for a manual line.
  item_id     uuid REFERENCES items,
  price_cents integer NOT NULL CHECK (price_cents > 0),
  PRIMARY KEY (sale_id, line_index)
);
CREATE INDEX sale_lines_bazaar_index ON sale_lines (bazaar_id);
CREATE INDEX sale_lines_vendor_index ON sale_lines (vendor_id);
CREATE INDEX sale_lines_item_index ON sale_lines (item_id) WHERE item_id IS NOT NULL;

ALTER TABLE items ADD FOREIGN KEY (sale_id) REFERENCES sales;
