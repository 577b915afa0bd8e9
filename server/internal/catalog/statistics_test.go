package catalog_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestFailedStatisticsRefreshIsWrittenToTheServerLog(t *testing.T) {
	f := newEmptyFixture(t, nil)
	content := []byte("number,name\n")
	for index := range 1000 {
		content = fmt.Appendf(content, "%d,Vera Vendor\n", index+1)
	}
	f.server.ExecSQL("ALTER TABLE items RENAME TO missing_items")

	f.Post(f.buildPath("vendors", "import?importId="+uuid.NewString()), content).RequireStatus(http.StatusOK)

	assert.Contains(t, f.server.ReadLog(), "analyze vendors and items")
}
