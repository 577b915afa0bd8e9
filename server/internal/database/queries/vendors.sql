-- name: GetVendorByID :one
SELECT * FROM vendors WHERE id = @id;

-- name: ListVendorsByID :many
SELECT * FROM vendors WHERE id = ANY(@ids::uuid[]);

-- name: ListVendors :many
SELECT * FROM vendors
WHERE bazaar_id = @bazaar_id AND deleted_at IS NULL AND number > @after_number
  AND (search_text LIKE ALL ((SELECT build_search_patterns(@search))::text[])
    OR number::text LIKE @number_pattern::text)
ORDER BY number
LIMIT @row_limit::integer;

-- name: CountMatchingVendors :one
SELECT count(*) FROM vendors
WHERE bazaar_id = @bazaar_id AND deleted_at IS NULL
  AND (search_text LIKE ALL ((SELECT build_search_patterns(@search))::text[])
    OR number::text LIKE @number_pattern::text);

-- A deleted vendor holds a number that printed codes contain, or that a sale in conflict refers to.
-- name: ListVendorsHoldingNumber :many
SELECT id, number, name, (deleted_at IS NOT NULL)::boolean AS is_deleted FROM vendors
WHERE vendors.bazaar_id = @bazaar_id AND (deleted_at IS NULL OR last_item_no > 0 OR (
  SELECT count(*) > 0 FROM sale_lines JOIN sales ON sales.id = sale_lines.sale_id
  WHERE sale_lines.vendor_id = vendors.id AND sales.status = 'completed'
));

-- name: InsertVendors :copyfrom
INSERT INTO vendors (id, bazaar_id, number, name, phone, email, payout_note, iban, version)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: UpdateVendor :one
UPDATE vendors
SET name = @name, phone = @phone, email = @email, payout_note = @payout_note, iban = @iban,
    commission_basis_points = @commission_basis_points, participation_fee_status = @participation_fee_status,
    is_placeholder = is_placeholder AND @name = '', version = @version
WHERE id = @id
RETURNING *;

-- The version stays, because no client reads last_item_no.
-- name: RaiseLastItemNumbers :exec
UPDATE vendors
SET last_item_no = greatest(last_item_no, (SELECT max(item_no) FROM items WHERE vendor_id = vendors.id))
WHERE id = ANY(@ids::uuid[]);

-- name: HasCompletedSaleLines :one
SELECT EXISTS (
  SELECT FROM sale_lines JOIN sales ON sales.id = sale_lines.sale_id
  WHERE sale_lines.vendor_id = @vendor_id AND sales.status = 'completed'
);

-- name: DeleteVendor :exec
WITH deleted_items AS (
  UPDATE items SET deleted_at = now(), updated_at = now(), version = @version
  WHERE items.vendor_id = @id AND items.deleted_at IS NULL
)
UPDATE vendors SET deleted_at = now(), portal_token = NULL, version = @version WHERE vendors.id = @id;

-- name: ListChangedVendors :many
SELECT id, number, name, (deleted_at IS NOT NULL)::boolean AS is_deleted FROM vendors
WHERE bazaar_id = @bazaar_id AND version > @since_version
ORDER BY version;
