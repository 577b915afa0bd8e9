-- Serves the list of a pre-sorted bazaar, like the index on sequence for other bazaars.
CREATE INDEX ON items (bazaar_id, status, code);

-- Counts the items that are not deleted. Every open dashboard and item list reads these counts
-- after each sale. Rows of items are removed only with their bazaar, so DELETE needs no trigger.
CREATE TABLE item_counts (
  bazaar_id  uuid NOT NULL REFERENCES bazaars ON DELETE CASCADE,
  status     item_status NOT NULL,
  item_count integer NOT NULL,
  PRIMARY KEY (bazaar_id, status)
);

CREATE FUNCTION count_inserted_items() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO item_counts (bazaar_id, status, item_count)
  SELECT bazaar_id, status, count(*) FROM new_items WHERE deleted_at IS NULL
  GROUP BY bazaar_id, status
  ON CONFLICT (bazaar_id, status) DO UPDATE SET item_count = item_counts.item_count + excluded.item_count;
  RETURN NULL;
END
$$;

CREATE FUNCTION count_updated_items() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO item_counts (bazaar_id, status, item_count)
  SELECT bazaar_id, status, sum(delta) FROM (
    SELECT bazaar_id, status, 1 AS delta FROM new_items WHERE deleted_at IS NULL
    UNION ALL
    SELECT bazaar_id, status, -1 FROM old_items WHERE deleted_at IS NULL
  ) AS changes
  GROUP BY bazaar_id, status
  ON CONFLICT (bazaar_id, status) DO UPDATE SET item_count = item_counts.item_count + excluded.item_count;
  RETURN NULL;
END
$$;

CREATE TRIGGER count_inserted_items AFTER INSERT ON items
REFERENCING NEW TABLE AS new_items
FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_items();

CREATE TRIGGER count_updated_items AFTER UPDATE ON items
REFERENCING OLD TABLE AS old_items NEW TABLE AS new_items
FOR EACH STATEMENT EXECUTE FUNCTION count_updated_items();

INSERT INTO item_counts (bazaar_id, status, item_count)
SELECT bazaar_id, status, count(*) FROM items WHERE deleted_at IS NULL GROUP BY bazaar_id, status;
