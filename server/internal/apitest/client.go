package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"tagtill/server/api"
	"tagtill/server/internal/authz"
)

// JSON is a request body that is written by hand. A generated type from package api works too.
type JSON = map[string]any

// Without keep-alive no unused connection stays open, for which a shutdown would wait 5 seconds.
var httpClient = &http.Client{Timeout: Timeout, Transport: &http.Transport{DisableKeepAlives: true}}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

// Client calls the API as one user, and fails the test if a response breaks the contract.
type Client struct {
	User  api.User
	Token string
	// Actor is the same user, for calling a use case directly.
	Actor authz.Actor
	// Header is sent with every request.
	Header http.Header

	server *Server
}

// NewClient returns a client that sends token, or an anonymous one for "".
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, Header: http.Header{}, server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.server.t.Helper()
	return c.SendRequest(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response {
	c.server.t.Helper()
	return c.SendRequest(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response {
	c.server.t.Helper()
	return c.SendRequest(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	c.server.t.Helper()
	return c.SendRequest(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	c.server.t.Helper()
	return c.SendRequest(http.MethodDelete, path, nil)
}

// SendRequest sends a []byte body as a file, a string as literal JSON text, and any other value
// but nil encoded as JSON.
func (c *Client) SendRequest(method, path string, body any) Response {
	t := c.server.t
	t.Helper()
	content, contentType := encodeBody(t, body)
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, bytes.NewReader(content))
	require.NoError(t, err)
	request.Header = c.Header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	httpResponse, err := httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, t: t}
	response.Body, err = io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	validateResponse(t, request, response)
	return response
}

func encodeBody(t testing.TB, body any) (content []byte, contentType string) {
	switch value := body.(type) {
	case nil:
		return nil, ""
	case []byte:
		return value, "application/octet-stream"
	case string:
		return []byte(value), "application/json"
	default:
		content, err := json.Marshal(value)
		require.NoError(t, err)
		return content, "application/json"
	}
}

// validateResponse skips a route outside the contract, such as a web page.
func validateResponse(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	router, err := loadContractRouter()
	require.NoError(t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		return
	}
	contentType := response.Header.Get("Content-Type")
	err = openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   contentType == "application/pdf" || contentType == "text/csv",
		},
	})
	require.NoError(t, err, "%s %s breaks the contract", request.Method, request.URL.Path)
}
