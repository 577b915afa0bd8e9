-- name: InsertCreatorMembership :exec
INSERT INTO memberships (bazaar_id, user_id, invited_email, role, status)
SELECT @bazaar_id, users.id, users.email, 'organizer', 'active' FROM users WHERE users.id = @user_id;

-- name: InsertInvitation :exec
INSERT INTO memberships (id, bazaar_id, invited_email, role, status)
VALUES (@id, @bazaar_id, @invited_email, @role, 'invited');

-- name: GetMembership :one
SELECT sqlc.embed(memberships), users.display_name
FROM memberships LEFT JOIN users ON users.id = memberships.user_id
WHERE memberships.id = @id AND bazaar_id = @bazaar_id AND status <> 'removed';

-- name: ListMemberships :many
SELECT sqlc.embed(memberships), users.display_name
FROM memberships LEFT JOIN users ON users.id = memberships.user_id
WHERE bazaar_id = @bazaar_id AND status <> 'removed'
  AND (sqlc.narg(after_id)::uuid IS NULL
    OR (memberships.created_at, memberships.id) > (sqlc.narg(after_time)::timestamptz, sqlc.narg(after_id)::uuid))
ORDER BY memberships.created_at, memberships.id
LIMIT @row_limit::integer;

-- name: HasMembershipWithEmail :one
SELECT EXISTS (
  SELECT FROM memberships WHERE bazaar_id = @bazaar_id AND invited_email = @email AND status <> 'removed'
);

-- name: CountTeam :one
SELECT count(*) AS member_count, count(*) FILTER (WHERE role = 'organizer') AS organizer_count
FROM memberships WHERE bazaar_id = @bazaar_id AND status = 'active';

-- name: UpdateInvitationCode :one
UPDATE memberships
SET invitation_code_hash = @code_hash, invitation_expires_at = @expires_at::timestamptz,
    invitation_issued_by = @issued_by::uuid
WHERE id = @id
RETURNING *;

-- The hash is cleared too, because now() can be earlier in an acceptance that waits for the bazaar lock.
-- name: ExpireIssuedInvitations :exec
UPDATE memberships SET invitation_code_hash = NULL, invitation_expires_at = least(invitation_expires_at, now())
WHERE bazaar_id = @bazaar_id AND status = 'invited' AND invitation_issued_by = @issued_by::uuid;

-- A used code matches only for the user who used it, so that a repeated request succeeds.
-- name: GetMembershipByCode :one
SELECT * FROM memberships
WHERE invitation_code_hash = @code_hash
  AND (status = 'invited' AND invitation_expires_at > now() OR status = 'active' AND user_id = @user_id::uuid);

-- name: ActivateMembership :exec
UPDATE memberships SET status = 'active', user_id = @user_id::uuid, invitation_expires_at = NULL
WHERE id = @id;

-- name: UpdateMembershipRole :one
UPDATE memberships SET role = @role WHERE id = @id RETURNING *;

-- name: RemoveMembership :exec
UPDATE memberships SET status = 'removed' WHERE id = @id;

-- name: ListMemberBazaarIDs :many
SELECT bazaars.id FROM bazaars JOIN memberships ON memberships.bazaar_id = bazaars.id
WHERE user_id = @user_id::uuid AND memberships.status = 'active'
ORDER BY bazaars.created_at, bazaars.id;

-- name: AnonymizeUserMemberships :exec
UPDATE memberships SET status = 'removed', invited_email = '' WHERE user_id = @user_id::uuid;
