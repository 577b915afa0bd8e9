-- name: GetImport :one
SELECT * FROM imports WHERE bazaar_id = @bazaar_id AND id = @id;

-- name: InsertImport :exec
INSERT INTO imports (bazaar_id, id, request_hash, imported_count) VALUES ($1, $2, $3, $4);

-- name: AnalyzeCatalog :exec
ANALYZE (SKIP_LOCKED) vendors (bazaar_id, number, version, deleted_at),
  items (bazaar_id, vendor_id, sequence, status, version, deleted_at);
