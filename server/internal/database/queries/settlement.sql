-- The formula's inputs are three queries without joins, so no plan depends on fresh statistics.

-- name: ListVendorFeeTerms :many
SELECT id, number, commission_basis_points, participation_fee_status
FROM vendors WHERE bazaar_id = @bazaar_id AND deleted_at IS NULL;

-- name: SumGrossByVendor :many
SELECT vendor_id, sum(price_cents)::bigint AS gross_cents
FROM sale_lines
WHERE sale_lines.bazaar_id = @bazaar_id AND sale_id NOT IN (
  SELECT sales.id FROM sales
  WHERE sales.bazaar_id = @bazaar_id AND (status = 'voided' OR conflict_reason IS NOT NULL)
)
GROUP BY vendor_id;

-- name: CountLabelFeeItemsByVendor :many
SELECT vendor_id, count(*) AS item_count
FROM items
WHERE bazaar_id = @bazaar_id AND status <> 'withdrawn' AND NOT is_carried AND deleted_at IS NULL
GROUP BY vendor_id;

-- name: MarkSettlementsCurrent :exec
INSERT INTO settlement_runs (bazaar_id, checked_version, is_outdated)
VALUES (@bazaar_id, @version, false)
ON CONFLICT (bazaar_id) DO UPDATE SET checked_version = excluded.checked_version, is_outdated = false;

-- name: ClaimDraftCheck :execrows
-- Affects no row if the bazaar has no drafts, or if they were checked at this version or later.
UPDATE settlement_runs SET checked_version = @version
WHERE bazaar_id = @bazaar_id AND checked_version < @version;

-- name: SetDraftsOutdated :exec
UPDATE settlement_runs SET is_outdated = @is_outdated WHERE bazaar_id = @bazaar_id;

-- name: ListOutdatedAutomaticBazaars :many
SELECT bazaars.id
FROM bazaars
LEFT JOIN settlement_runs ON settlement_runs.bazaar_id = bazaars.id
WHERE (sqlc.narg(bazaar_id)::uuid IS NULL OR bazaars.id = sqlc.narg(bazaar_id))
  AND bazaars.status = 'closed' AND bazaars.settlement_mode = 'auto'
  AND (settlement_runs.bazaar_id IS NULL OR is_outdated OR checked_version < bazaars.version)
  AND NOT EXISTS (
    SELECT FROM sales WHERE sales.bazaar_id = bazaars.id AND conflict_reason IS NOT NULL
  );

-- name: UpsertSettlements :exec
-- Leaves existing final and paid settlements unchanged.
INSERT INTO settlements (
  bazaar_id, status, vendor_id, vendor_number, gross_cents, commission_basis_points,
  commission_cents, label_fee_item_count, label_fees_cents, participation_fee_status,
  participation_fee_cents, waived_cents, rounding_cents, payout_cents, current_payout_cents
)
SELECT @bazaar_id, @status, vendor_id, vendor_number, gross_cents, commission_basis_points,
       commission_cents, label_fee_item_count, label_fees_cents, participation_fee_status,
       participation_fee_cents, waived_cents, rounding_cents, payout_cents, payout_cents
FROM json_populate_recordset(NULL::settlements, @vendor_figures::json)
ON CONFLICT (vendor_id) DO UPDATE
SET gross_cents = excluded.gross_cents, commission_basis_points = excluded.commission_basis_points,
    commission_cents = excluded.commission_cents,
    label_fee_item_count = excluded.label_fee_item_count,
    label_fees_cents = excluded.label_fees_cents,
    participation_fee_status = excluded.participation_fee_status,
    participation_fee_cents = excluded.participation_fee_cents, waived_cents = excluded.waived_cents,
    rounding_cents = excluded.rounding_cents, payout_cents = excluded.payout_cents,
    current_payout_cents = excluded.payout_cents, generated_at = now()
WHERE settlements.status = 'draft';

-- name: DeleteDraftsOfDeletedVendors :exec
DELETE FROM settlements
WHERE status = 'draft' AND vendor_id = ANY (ARRAY(
  SELECT vendors.id FROM vendors WHERE vendors.bazaar_id = @bazaar_id AND deleted_at IS NOT NULL
));

-- name: DeleteDraftSettlements :exec
DELETE FROM settlement_runs
WHERE settlement_runs.bazaar_id = @bazaar_id AND NOT EXISTS (
  SELECT FROM settlements WHERE settlements.bazaar_id = @bazaar_id AND status <> 'draft'
);

-- name: UpdateCurrentPayouts :exec
-- payouts maps a vendor id to cents. A deleted vendor has no entry, and is owed nothing.
UPDATE settlements
SET current_payout_cents = coalesce((@payouts::jsonb ->> vendor_id::text)::bigint, 0)
WHERE bazaar_id = @bazaar_id
  AND current_payout_cents <> coalesce((@payouts::jsonb ->> vendor_id::text)::bigint, 0);

-- name: FinalizeSettlements :exec
UPDATE settlements SET status = 'final', current_payout_cents = payout_cents
WHERE bazaar_id = @bazaar_id;

-- name: MarkBazaarSettled :one
UPDATE bazaars SET status = 'settled' WHERE id = @id RETURNING *;

-- name: UpdatePayment :one
UPDATE settlements
SET status = @status, paid_cents = @paid_cents,
    paid_at = CASE WHEN @status::settlement_status = 'paid' THEN now() END
WHERE id = @id
RETURNING *;

-- name: ListAllSettlements :many
SELECT * FROM settlements WHERE bazaar_id = @bazaar_id ORDER BY vendor_number;

-- name: ListSettlements :many
SELECT * FROM settlements
WHERE settlements.bazaar_id = @bazaar_id
  AND vendor_number > @after_vendor_number
  AND (NOT @only_unpaid::boolean OR outstanding_cents > 0)
  AND (NOT @only_paid::boolean OR (outstanding_cents <= 0 AND status = 'paid'))
  AND (@search::text = '' OR vendor_id IN (
    SELECT vendors.id FROM vendors
    WHERE vendors.bazaar_id = @bazaar_id
      AND (number::text = ltrim(@search, '0')
        OR search_text LIKE ALL ((SELECT build_search_patterns(@search))::text[]))
  ))
ORDER BY vendor_number
LIMIT @row_limit::int;

-- name: GetSettlement :one
SELECT * FROM settlements WHERE id = @id;

-- name: ListPayees :many
SELECT id, name, is_placeholder, payout_note, iban FROM vendors WHERE id = ANY (@vendor_ids::uuid[]);

-- name: ListPlaceholderVendors :many
SELECT id, number FROM vendors
WHERE bazaar_id = @bazaar_id AND is_placeholder AND deleted_at IS NULL
ORDER BY number;

-- name: GetSettlementTotals :one
SELECT count(*) AS vendor_count,
       count(*) FILTER (WHERE outstanding_cents <= 0 AND status = 'paid') AS paid_count,
       count(*) FILTER (WHERE outstanding_cents > 0) AS unpaid_count,
       coalesce(sum(gross_cents), 0)::bigint AS gross_cents,
       coalesce(sum(commission_cents), 0)::bigint AS commission_cents,
       coalesce(sum(fees_cents), 0)::bigint AS fees_cents,
       coalesce(sum(waived_cents), 0)::bigint AS waived_cents,
       coalesce(sum(rounding_cents), 0)::bigint AS rounding_cents,
       coalesce(sum(payout_cents), 0)::bigint AS payout_cents,
       coalesce(sum(paid_cents), 0)::bigint AS paid_cents,
       coalesce(sum(outstanding_cents), 0)::bigint AS outstanding_cents,
       coalesce(sum(greatest(outstanding_cents, 0)), 0)::bigint AS unpaid_cents,
       (SELECT coalesce(sum(revenue_cents), 0) FROM registers
        WHERE registers.bazaar_id = @bazaar_id)::bigint AS register_revenue_cents
FROM settlements
WHERE settlements.bazaar_id = @bazaar_id;

-- name: AreDraftsOutdated :one
SELECT EXISTS (SELECT FROM settlement_runs WHERE bazaar_id = @bazaar_id AND is_outdated);

-- name: ListCountedLines :many
SELECT sale_lines.id, sale_lines.vendor_id, sale_lines.item_id, sale_lines.price_cents,
       sales.created_at AS sold_at, sales.is_after_finalization
FROM sale_lines
JOIN sales ON sales.id = sale_lines.sale_id
WHERE sale_lines.vendor_id = ANY (@vendor_ids::uuid[])
  AND sales.status = 'completed' AND sales.conflict_reason IS NULL
ORDER BY sales.created_at, sales.id, sale_lines.line_index;

-- name: ListSettlementItems :many
SELECT id, vendor_id, code, description, size, price_cents, status, pickup_status
FROM items
WHERE vendor_id = ANY (@vendor_ids::uuid[]) AND deleted_at IS NULL
ORDER BY vendor_id, item_no;
