-- A token is the 122 random bits of a UUID, as 32 hexadecimal digits.
-- name: IssuePortalTokens :exec
UPDATE vendors SET portal_token = replace(gen_random_uuid()::text, '-', '')
WHERE id = ANY(@ids::uuid[]) AND portal_token IS NULL AND deleted_at IS NULL;

-- A confirmation link would lead to the vendor's next token, so it ends too.
-- name: RevokePortalToken :exec
WITH revoked AS (
  UPDATE vendors SET portal_token = NULL WHERE portal_token = @token::text RETURNING vendors.bazaar_id, vendors.email
)
DELETE FROM vendor_sign_ups USING revoked
WHERE vendor_sign_ups.bazaar_id = revoked.bazaar_id AND vendor_sign_ups.email = revoked.email;

-- Includes the bazaars whose portal is disabled.
-- name: ListLinkedBazaars :many
SELECT sqlc.embed(bazaars), vendors.id AS vendor_id
FROM vendors JOIN bazaars ON bazaars.id = vendors.bazaar_id
WHERE portal_token = @token::text
ORDER BY bazaars.created_at DESC;

-- name: ListSettlementsByVendorID :many
SELECT * FROM settlements WHERE vendor_id = ANY(@vendor_ids::uuid[]);

-- name: ListVendorsWithEmail :many
SELECT * FROM vendors WHERE bazaar_id = @bazaar_id AND email = @email AND deleted_at IS NULL ORDER BY number;

-- name: ListAllVendors :many
SELECT * FROM vendors WHERE bazaar_id = @bazaar_id AND deleted_at IS NULL;

-- name: GetSignUpBazaar :one
SELECT * FROM bazaars WHERE sign_up_token = @token;

-- name: InsertVendorSignUp :execrows
INSERT INTO vendor_sign_ups (id, bazaar_id, token_hash, name, email, phone, expires_at)
VALUES (@id, @bazaar_id, @token_hash, @name, @email, @phone, @expires_at)
ON CONFLICT (id) DO NOTHING;

-- name: GetVendorSignUp :one
SELECT sqlc.embed(vendor_sign_ups), sqlc.embed(bazaars)
FROM vendor_sign_ups JOIN bazaars ON bazaars.id = vendor_sign_ups.bazaar_id
WHERE token_hash = @token_hash AND expires_at > now();

-- name: ConfirmVendorSignUp :exec
UPDATE vendor_sign_ups SET is_confirmed = true WHERE id = @id;

-- name: DeleteExpiredVendorSignUps :exec
DELETE FROM vendor_sign_ups WHERE expires_at <= now();

-- name: InsertVendorMailing :execrows
INSERT INTO vendor_mailings (id, bazaar_id, kind) VALUES (@id, @bazaar_id, @kind) ON CONFLICT (id) DO NOTHING;

-- name: UpdateVendorMailingCounts :exec
UPDATE vendor_mailings SET recipient_count = @recipient_count, skipped_count = @skipped_count WHERE id = @id;

-- name: GetVendorMailing :one
SELECT * FROM vendor_mailings WHERE id = @id AND bazaar_id = @bazaar_id AND kind = @kind;
