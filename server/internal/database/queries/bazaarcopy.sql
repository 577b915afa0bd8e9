-- name: CopyMemberships :exec
INSERT INTO memberships (bazaar_id, user_id, invited_email, role, status)
SELECT @target_id, source.user_id, source.invited_email, source.role, source.status
FROM memberships AS source
WHERE source.bazaar_id = @source_id AND source.status = 'active' AND source.user_id <> @creator_id::uuid;

-- With carries_items, item numbering continues and deleted vendors keep their numbers, so that no
-- printed code is issued again. A prepayment applies to one bazaar, so its fee is due again.
-- name: CopyVendors :execrows
INSERT INTO vendors (
  bazaar_id, version, source_vendor_id, number, name, phone, email, payout_note, iban, is_placeholder, deleted_at,
  commission_basis_points, participation_fee_status, last_item_no, last_inherited_item_no, portal_token
)
SELECT @target_id, @version, source.id, source.number, source.name, source.phone, source.email, source.payout_note,
  source.iban, source.is_placeholder, source.deleted_at, source.commission_basis_points,
  coalesce(nullif(source.participation_fee_status, 'prepaid'), 'due'),
  CASE WHEN @carries_items::boolean THEN source.last_item_no ELSE 0 END,
  CASE WHEN @carries_items::boolean THEN source.last_item_no ELSE 0 END,
  CASE WHEN @carries_items::boolean THEN source.portal_token END
FROM vendors AS source
WHERE source.bazaar_id = @source_id
  AND ((source.deleted_at IS NULL AND NOT source.is_placeholder) OR (@carries_items::boolean AND source.last_item_no > 0));

-- An item with a pickup status has left the bazaar. OFFSET 0 keeps the subquery from becoming a
-- join, for which PostgreSQL would assume that the new bazaar has one vendor.
-- name: CopyUnsoldItems :execrows
INSERT INTO items (bazaar_id, vendor_id, version, is_carried, item_no, code, description, size, price_cents, status)
SELECT vendors.bazaar_id, vendors.id, vendors.version, true,
  source.item_no, source.code, source.description, source.size, source.price_cents, source.status
FROM vendors, LATERAL (
  SELECT * FROM items WHERE items.vendor_id = vendors.source_vendor_id OFFSET 0
) AS source
WHERE vendors.bazaar_id = @target_id
  AND source.status IN ('registered', 'labeled') AND source.pickup_status IS NULL AND source.deleted_at IS NULL
ORDER BY source.sequence;

-- name: SetNextBazaar :one
UPDATE bazaars SET next_bazaar_id = @next_bazaar_id::uuid WHERE id = @id RETURNING *;
