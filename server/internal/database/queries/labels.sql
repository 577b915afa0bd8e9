-- total_count also counts the rows past row_limit.
-- name: ListLabelItems :many
SELECT items.id, items.code, items.description, items.size, items.price_cents, count(*) OVER () AS total_count
FROM vendors JOIN items ON items.vendor_id = vendors.id
WHERE vendors.bazaar_id = @bazaar_id AND vendors.deleted_at IS NULL
  AND vendors.number >= @first_vendor_number AND vendors.number <= @last_vendor_number
  AND items.deleted_at IS NULL
  AND (items.status = 'registered' OR (items.status = 'labeled' AND NOT @only_unlabeled::boolean))
ORDER BY items.code
LIMIT @row_limit::integer;

-- An item that changed after rendered_version may differ from its label, and so stays registered.
-- name: MarkItemsLabeled :execrows
UPDATE items SET status = 'labeled', version = @version, updated_at = now()
WHERE id = ANY(@ids::uuid[]) AND status = 'registered' AND version <= @rendered_version;
