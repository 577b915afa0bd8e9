-- name: LockBazaar :one
UPDATE bazaars SET version = version + 1 WHERE id = @bazaar_id
RETURNING sqlc.embed(bazaars), get_member_role(id, @user_id::uuid)::text AS member_role;

-- name: GetBazaarAccess :one
SELECT sqlc.embed(bazaars), get_member_role(id, @user_id::uuid)::text AS member_role
FROM bazaars WHERE id = @bazaar_id;
