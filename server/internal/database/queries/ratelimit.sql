-- name: IncrementRateLimitCounter :one
INSERT INTO rate_limit_counters AS counter (key_hash, hit_count, expires_at)
VALUES (@key_hash, 1, now() + make_interval(secs => @window_seconds::integer))
ON CONFLICT (key_hash) DO UPDATE SET
  hit_count = CASE WHEN counter.expires_at > now() THEN counter.hit_count + 1 ELSE 1 END,
  expires_at = CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
RETURNING *;

-- name: GetRateLimitCounter :one
SELECT * FROM rate_limit_counters WHERE key_hash = @key_hash AND expires_at > now();

-- name: DeleteExpiredRateLimitCounters :exec
DELETE FROM rate_limit_counters WHERE expires_at <= now();
