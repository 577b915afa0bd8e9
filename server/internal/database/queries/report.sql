-- Every time zone's offset is a multiple of 15 minutes, so no quarter hour spans two local hours.
-- name: SumRevenueByQuarterHour :many
SELECT date_bin('15 minutes', created_at, 'epoch'::timestamptz)::timestamptz AS starts_at,
       count(*) AS sale_count, sum(total_cents)::bigint AS revenue_cents
FROM sales
WHERE bazaar_id = @bazaar_id AND status = 'completed' AND created_at >= @starts_at AND created_at < @ends_at
GROUP BY 1 ORDER BY 1;

-- name: SumRevenueByCashier :many
SELECT cashier_id, (SELECT display_name FROM users WHERE users.id = cashier_id)::text AS display_name,
       count(*) AS sale_count, sum(total_cents)::bigint AS revenue_cents
FROM sales
WHERE bazaar_id = @bazaar_id AND status = 'completed'
  AND sales.created_at >= @starts_at AND sales.created_at < @ends_at
GROUP BY cashier_id ORDER BY revenue_cents DESC, cashier_id;

-- name: SumRevenueByVendor :many
SELECT vendor_id, count(*) AS line_count, sum(price_cents)::bigint AS revenue_cents
FROM sales JOIN sale_lines ON sale_lines.sale_id = sales.id
WHERE sales.bazaar_id = @bazaar_id AND status = 'completed' AND created_at >= @starts_at AND created_at < @ends_at
GROUP BY vendor_id;

-- name: ListReportVendors :many
SELECT id, number, name, (deleted_at IS NOT NULL)::boolean AS is_deleted FROM vendors WHERE bazaar_id = @bazaar_id;

-- name: CountSellThrough :one
SELECT count(*) AS item_count,
       count(*) FILTER (WHERE sold_at >= @starts_at::timestamptz AND sold_at < @ends_at::timestamptz) AS sold_count
FROM items WHERE bazaar_id = @bazaar_id AND status <> 'withdrawn' AND deleted_at IS NULL;

-- name: GetSummaryCounts :one
SELECT coalesce(sum(item_count), 0)::bigint AS item_count,
       coalesce(sum(item_count) FILTER (WHERE item_counts.status = 'sold'), 0)::bigint AS sold_count,
       coalesce(sum(item_count) FILTER (WHERE item_counts.status = 'registered'), 0)::bigint AS unlabeled_count,
       (SELECT count(*) FROM vendors
        WHERE vendors.bazaar_id = @bazaar_id AND vendors.deleted_at IS NULL) AS vendor_count,
       (SELECT count(*) FROM memberships
        WHERE memberships.bazaar_id = @bazaar_id AND memberships.status <> 'removed') AS member_count,
       (SELECT count(*) FROM sales
        WHERE sales.bazaar_id = @bazaar_id AND conflict_reason IS NOT NULL) AS conflict_count,
       (SELECT coalesce(sum(revenue_cents), 0) FROM registers
        WHERE registers.bazaar_id = @bazaar_id)::bigint AS total_revenue_cents
FROM item_counts WHERE item_counts.bazaar_id = @bazaar_id AND item_counts.status <> 'withdrawn';
