-- name: UpsertRegister :one
-- Returns no row if the sequence is not above the stored one.
INSERT INTO registers (
  bazaar_id, id, device_name, sequence, sale_count, is_selling, float_cents, counted_cents
) VALUES (
  @bazaar_id, @id, @device_name, @sequence::bigint, @sale_count, @is_selling, @float_cents, @counted_cents
)
ON CONFLICT (bazaar_id, id) DO UPDATE
SET device_name = excluded.device_name, sequence = excluded.sequence,
    sale_count = excluded.sale_count, is_selling = excluded.is_selling,
    float_cents = excluded.float_cents, counted_cents = excluded.counted_cents,
    last_heartbeat_at = now()
WHERE registers.sequence IS NULL OR registers.sequence < excluded.sequence
RETURNING *;

-- name: GetRegister :one
SELECT * FROM registers WHERE bazaar_id = @bazaar_id AND id = @id;

-- name: ListRegisters :many
SELECT * FROM registers
WHERE bazaar_id = @bazaar_id AND (created_at, id) > (@after_created_at::timestamptz, @after_id::uuid)
ORDER BY created_at, id
LIMIT @row_limit::int;

-- name: ListIncompleteRegisters :many
SELECT * FROM registers WHERE bazaar_id = @bazaar_id AND NOT is_sync_complete ORDER BY created_at, id;

-- name: ListVoids :many
SELECT id AS sale_id, register_id, voided_cents, voided_at::timestamptz AS voided_at
FROM sales
WHERE bazaar_id = @bazaar_id AND status = 'voided' AND voided_cents <> 0
ORDER BY version;
