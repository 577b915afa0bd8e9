package authz_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/internal/apitest"
)

var refusalsByCaller = map[caller]int{
	anonymous: http.StatusUnauthorized,
	nonMember: http.StatusNotFound,
	helper:    http.StatusForbidden,
	cashier:   http.StatusForbidden,
}

func TestOperationCasesCoverTheContract(t *testing.T) {
	expected := slices.Sorted(maps.Keys(loadRoutesByOperationID(t)))

	actual := []string{"streamEvents"}
	for _, testCase := range operationCases {
		actual = append(actual, testCase.operationID)
	}
	slices.Sort(actual)

	assert.Equal(t, expected, slices.Compact(actual))
}

func TestEveryOperationAdmitsExactlyItsCallers(t *testing.T) {
	t.Parallel()
	sharedServer := apitest.NewServer(t)
	routes := loadRoutesByOperationID(t)

	for _, testCase := range operationCases {
		t.Run(testCase.operationID, func(t *testing.T) {
			server := sharedServer.NewSubtestInstance(t)
			scenario := newScenario(server, server.CreateUser("Olga"))
			for _, kind := range everyone {
				actual := scenario.callOperation(kind, routes[testCase.operationID], testCase)

				if slices.Contains(testCase.allowedCallers, kind) {
					assert.Less(t, actual.Status, http.StatusMultipleChoices, "%s: %.200s", kind, actual.Body)
				} else {
					assert.Equal(t, refusalsByCaller[kind], actual.Status, "%s: %.200s", kind, actual.Body)
				}
			}
		})
	}
}

func TestNoResponseToACashierHoldsAPayoutOrAContactDetail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateUser("Olga")
	routes := loadRoutesByOperationID(t)

	for _, testCase := range operationCases {
		actual := string(newScenario(server, owner).callOperation(cashier, routes[testCase.operationID], testCase).Body)

		assert.NotContains(t, actual, "payoutCents", testCase.operationID)
		for _, contactDetail := range vendorContacts {
			assert.NotContains(t, actual, contactDetail, testCase.operationID)
		}
	}
}
