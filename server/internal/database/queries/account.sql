-- name: InsertUser :one
INSERT INTO users (email, display_name, password_hash) VALUES (@email, @display_name, @password_hash)
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id AND deleted_at IS NULL;

-- name: GetUserByEmail :one
SELECT * FROM users WHERE email = @email AND deleted_at IS NULL;

-- name: UpdateUserDisplayName :one
UPDATE users SET display_name = @display_name WHERE id = @id AND deleted_at IS NULL RETURNING *;

-- name: UpdateUserPasswordHash :exec
UPDATE users SET password_hash = @password_hash WHERE id = @id AND deleted_at IS NULL;

-- name: AnonymizeUser :exec
UPDATE users SET email = '', display_name = '', password_hash = '', deleted_at = now() WHERE id = @id;

-- Returns no row if the password changed after password_hash was verified.
-- name: InsertSession :one
INSERT INTO sessions (user_id, expires_at)
SELECT users.id, @expires_at FROM users
WHERE users.id = @user_id AND users.password_hash = @password_hash FOR SHARE
RETURNING *;

-- name: GetSessionUserID :one
SELECT user_id FROM sessions WHERE id = @id AND expires_at > now();

-- name: DeleteSession :exec
DELETE FROM sessions WHERE id = @id;

-- name: DeleteUserSessions :exec
DELETE FROM sessions WHERE user_id = @user_id;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= now();

-- name: InsertPasswordReset :exec
INSERT INTO password_resets (user_id, code_hash, expires_at) VALUES (@user_id, @code_hash, @expires_at);

-- name: GetPasswordResetUserID :one
SELECT user_id FROM password_resets JOIN users ON users.id = user_id
WHERE email = @email AND deleted_at IS NULL AND code_hash = @code_hash AND expires_at > now();

-- name: DeleteUserPasswordResets :execrows
DELETE FROM password_resets WHERE user_id = @user_id;

-- name: DeleteExpiredPasswordResets :exec
DELETE FROM password_resets WHERE expires_at <= now();
