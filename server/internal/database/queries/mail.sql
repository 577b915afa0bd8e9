-- name: InsertOutboxMails :copyfrom
INSERT INTO outbox_mails (recipient, reply_to, subject, body, is_bulk)
VALUES (@recipient, @reply_to, @subject, @body, @is_bulk);

-- name: HasDueOutboxMail :one
SELECT EXISTS (SELECT FROM outbox_mails WHERE next_attempt_at <= now());

-- Scheduling the next attempt (in 2, 4, 8, 16, 32, then 64 minutes) also hides the mail from other
-- workers while it is being sent.
-- name: ClaimDueOutboxMail :one
UPDATE outbox_mails
SET attempt_count = attempt_count + 1,
    next_attempt_at = now() + make_interval(mins => 2 << least(attempt_count, 5))
WHERE id = (
  SELECT id FROM outbox_mails WHERE next_attempt_at <= now()
  ORDER BY is_bulk, next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED
)
RETURNING *;

-- name: DeleteOutboxMail :exec
DELETE FROM outbox_mails WHERE id = @id;
