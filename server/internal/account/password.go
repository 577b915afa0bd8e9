package account

import (
	"context"
	"runtime"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"tagtill/server/internal/apperror"
)

// bcrypt ignores every byte after the 72nd.
const maxPasswordBytes = 72

// passwordHasher uses at most half of the processors, so that a flood of sign-ins cannot stall the
// registers.
type passwordHasher struct {
	cost      int
	semaphore *semaphore.Weighted
}

func newPasswordHasher(cost int) *passwordHasher {
	return &passwordHasher{cost: cost, semaphore: semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2)))}
}

func (h *passwordHasher) hashPassword(ctx context.Context, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.Invalid("password", apperror.FieldTooLong, "password must have at most %d bytes", maxPasswordBytes)
	}
	if err := h.semaphore.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer h.semaphore.Release(1)
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.cost)
	return string(hash), err
}

// comparePassword reports whether password matches hash. The empty hash of an unknown user takes as
// long as a real one, so the response time does not reveal which addresses have an account.
func (h *passwordHasher) comparePassword(ctx context.Context, hash, password string) (bool, error) {
	if len(password) > maxPasswordBytes {
		return false, nil
	}
	if hash == "" {
		_, err := h.hashPassword(ctx, password)
		return false, err
	}
	if err := h.semaphore.Acquire(ctx, 1); err != nil {
		return false, err
	}
	defer h.semaphore.Release(1)
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil, nil
}
