package apitest

import (
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// RaceForLock makes up to 4 requests overlap: it holds the bazaar lock until all of them wait for
// it in PostgreSQL. The responses are in the order of requests.
func (s *Server) RaceForLock(bazaarID uuid.UUID, requests ...func() Response) []Response {
	s.t.Helper()
	ctx := s.t.Context()
	connection := s.ConnectSQL()
	defer connection.Close(ctx)
	tx, err := connection.Begin(ctx)
	require.NoError(s.t, err)
	_, err = tx.Exec(ctx, "SELECT FROM bazaars WHERE id = $1 FOR NO KEY UPDATE", bazaarID)
	require.NoError(s.t, err)

	responses := make([]Response, len(requests))
	var group sync.WaitGroup
	for index, sendRequest := range requests {
		group.Go(func() { responses[index] = sendRequest() })
	}
	s.WaitUntil(func() bool {
		var waiterCount int
		err := tx.QueryRow(ctx, `
			SELECT count(*) FROM pg_locks WHERE NOT granted AND pid IN (
				SELECT pid FROM pg_locks JOIN pg_database ON oid = database WHERE datname = current_database()
			)`).Scan(&waiterCount)
		require.NoError(s.t, err)
		return waiterCount == len(requests)
	})
	require.NoError(s.t, tx.Rollback(ctx))
	group.Wait()
	return responses
}
