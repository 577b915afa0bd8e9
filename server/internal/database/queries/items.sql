-- Queries by id or vendor_id leave the check of bazaar_id to their caller. With outdated statistics,
-- that condition makes PostgreSQL scan all items of the bazaar.

-- name: ListItemsByID :many
SELECT * FROM items WHERE id = ANY(@ids::uuid[]);

-- name: ListNewestItems :many
-- Merges one index range per status, so that a page of a rare status reads no other item.
SELECT items.* FROM unnest(enum_range(NULL::item_status)) AS statuses (value), LATERAL (
  SELECT * FROM items
  WHERE items.bazaar_id = @bazaar_id AND items.status = statuses.value
    AND items.sequence < @before_sequence AND items.deleted_at IS NULL
  ORDER BY items.sequence DESC
  LIMIT @row_limit::integer
) AS items
WHERE coalesce(statuses.value = sqlc.narg(status)::item_status, true)
ORDER BY items.sequence DESC
LIMIT @row_limit::integer;

-- name: ListItemsInCodeOrder :many
SELECT items.* FROM unnest(enum_range(NULL::item_status)) AS statuses (value), LATERAL (
  SELECT * FROM items
  WHERE items.bazaar_id = @bazaar_id AND items.status = statuses.value
    AND items.code > @after_code AND items.deleted_at IS NULL
  ORDER BY items.code
  LIMIT @row_limit::integer
) AS items
WHERE coalesce(statuses.value = sqlc.narg(status)::item_status, true)
ORDER BY items.code
LIMIT @row_limit::integer;

-- name: SearchItems :many
-- Reads the bazaar in table order. Where few items match, that is 3 to 5 times faster than index order.
-- The first pattern is also tested alone, because LIKE ALL unpacks its array for every row.
SELECT * FROM items
WHERE bazaar_id = @bazaar_id AND deleted_at IS NULL
  AND (search_text LIKE (SELECT (build_search_patterns(@search))[1])
    AND search_text LIKE ALL ((SELECT build_search_patterns(@search))::text[])
    OR code = @search_code)
  AND coalesce(status = sqlc.narg(status)::item_status, true)
  AND CASE WHEN @is_code_order::boolean THEN code > @after_code ELSE sequence < @before_sequence END
ORDER BY CASE WHEN @is_code_order::boolean THEN code END, sequence DESC
LIMIT @row_limit::integer;

-- name: SearchVendorItems :many
SELECT * FROM items
WHERE vendor_id = (
    SELECT vendors.id FROM vendors
    WHERE vendors.bazaar_id = @bazaar_id AND vendors.number = @vendor_number AND vendors.deleted_at IS NULL
  )
  AND items.deleted_at IS NULL AND @code::text IN ('', code)
  AND (search_text LIKE ALL ((SELECT build_search_patterns(@search))::text[]) OR code = @search_code)
  AND coalesce(status = sqlc.narg(status)::item_status, true)
  AND CASE WHEN @is_code_order::boolean THEN code > @after_code ELSE sequence < @before_sequence END
ORDER BY CASE WHEN @is_code_order::boolean THEN code END, sequence DESC
LIMIT @row_limit::integer;

-- name: ListIssuedItems :many
SELECT vendor_id, item_no, description, size, price_cents, (deleted_at IS NOT NULL)::boolean AS is_deleted
FROM items WHERE vendor_id = ANY(@vendor_ids::uuid[]);

-- name: CountItemsByStatus :many
SELECT status, item_count FROM item_counts WHERE bazaar_id = @bazaar_id;

-- name: CountVendorItemsByStatus :many
SELECT vendor_id, status, count(*) AS item_count FROM items
WHERE vendor_id = ANY(@vendor_ids::uuid[]) AND deleted_at IS NULL
GROUP BY vendor_id, status;

-- name: InsertItems :copyfrom
INSERT INTO items (id, bazaar_id, vendor_id, item_no, code, description, size, price_cents, version)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: UpdateItem :one
UPDATE items
SET description = @description, size = @size, price_cents = @price_cents, status = @status,
    was_labeled = @was_labeled, pickup_status = @pickup_status, deleted_at = @deleted_at,
    version = @version, updated_at = now()
WHERE id = @id
RETURNING *;

-- An empty string in pickup_statuses clears the item's pickup status.
-- name: UpdatePickupStatuses :exec
UPDATE items
SET pickup_status = nullif((@pickup_statuses::text[])[array_position(@ids::uuid[], id)], '')::pickup_status,
    version = @version, updated_at = now()
WHERE id = ANY(@ids::uuid[]);

-- name: ListChangedItems :many
SELECT id, version, code, description, size, price_cents, status, sold_at, sold_register_id,
       (deleted_at IS NOT NULL)::boolean AS is_deleted
FROM items
WHERE bazaar_id = @bazaar_id AND (version, id) > (@after_version::bigint, @after_id::uuid)
ORDER BY version, id
LIMIT @row_limit::integer;

-- name: CountChangedItems :one
SELECT count(*) FROM items WHERE bazaar_id = @bazaar_id AND version > @since_version;

-- name: ListDeviceNames :many
SELECT id, device_name FROM registers WHERE bazaar_id = @bazaar_id;

-- name: ListCarriedCodes :many
SELECT items.code FROM vendors JOIN items ON items.vendor_id = vendors.id
WHERE vendors.bazaar_id = @bazaar_id AND vendors.source_vendor_id = @source_vendor_id
  AND items.is_carried AND items.deleted_at IS NULL;
