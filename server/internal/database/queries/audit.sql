-- name: InsertAuditEvent :exec
INSERT INTO audit_events (bazaar_id, user_id, action, details)
VALUES (@bazaar_id, @user_id, @action, @details);

-- name: ListAuditEvents :many
SELECT sqlc.embed(audit_events),
       coalesce(actors.display_name, '')::text AS actor_name,
       coalesce(members.display_name, memberships.invited_email, '')::text AS member_name
FROM audit_events
LEFT JOIN users actors ON actors.id = audit_events.user_id
LEFT JOIN memberships ON memberships.id = (audit_events.details ->> 'membershipId')::uuid
LEFT JOIN users members ON members.id = memberships.user_id
WHERE audit_events.bazaar_id = @bazaar_id
  AND (sqlc.narg(before_sequence)::bigint IS NULL OR audit_events.sequence < sqlc.narg(before_sequence))
ORDER BY audit_events.sequence DESC
LIMIT @row_limit::integer;
