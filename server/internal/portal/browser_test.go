package portal_test

import (
	"bytes"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/PuerkitoBio/goquery"
	"github.com/stretchr/testify/require"

	"tagtill/server/internal/apitest"
)

var httpClient = &http.Client{Timeout: 2 * apitest.Timeout, Transport: &http.Transport{DisableKeepAlives: true}}

// page is a response after all redirects, as a browser without JavaScript sees it.
type page struct {
	t        *testing.T
	status   int
	header   http.Header
	url      *url.URL
	body     []byte
	document *goquery.Document
	// requestHeader is sent with the requests that start from this page.
	requestHeader http.Header
}

// fields holds typed values by input name. The value of "file" is the content of an upload.
type fields = map[string]string

func openPage(t *testing.T, link string) page {
	t.Helper()
	return page{t: t, url: &url.URL{}, requestHeader: http.Header{}}.navigateTo(link)
}

func (p page) navigateTo(reference string) page {
	p.t.Helper()
	return p.sendRequest(http.MethodGet, reference, "", nil)
}

func (p page) followLink(text string) page {
	p.t.Helper()
	reference, isFound := p.document.Find(`a:contains("` + text + `")`).Attr("href")
	require.True(p.t, isFound, "no link contains %q", text)
	return p.navigateTo(reference)
}

func (p page) submitForm(buttonText string, typedValues fields) page {
	p.t.Helper()
	form := p.document.Find(`form:has(button:contains("` + buttonText + `"))`)
	require.Equal(p.t, 1, form.Length(), "forms with a button %q", buttonText)
	values := url.Values{}
	for _, input := range form.Find("input:not([type=checkbox], [type=radio], [type=file]), input[checked]").EachIter() {
		values.Add(input.AttrOr("name", ""), input.AttrOr("value", "on"))
	}
	for _, list := range form.Find("select").EachIter() {
		values.Set(list.AttrOr("name", ""), list.Find("option").AttrOr("value", ""))
	}
	for name, value := range typedValues {
		values.Set(name, value)
	}
	contentType, body := "application/x-www-form-urlencoded", []byte(values.Encode())
	if form.Is("[enctype]") {
		contentType, body = encodeMultipartForm(p.t, values)
	}
	return p.sendRequest(http.MethodPost, form.AttrOr("action", ""), contentType, body)
}

func encodeMultipartForm(t *testing.T, values url.Values) (contentType string, body []byte) {
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for name := range values {
		createPart := writer.CreateFormField
		if name == "file" {
			createPart = func(name string) (io.Writer, error) { return writer.CreateFormFile(name, "items.csv") }
		}
		part, err := createPart(name)
		require.NoError(t, err)
		_, err = io.WriteString(part, values.Get(name))
		require.NoError(t, err)
	}
	require.NoError(t, writer.Close())
	return writer.FormDataContentType(), buffer.Bytes()
}

func (p page) sendRequest(method, reference, contentType string, body []byte) page {
	p.t.Helper()
	target, err := p.url.Parse(reference)
	require.NoError(p.t, err)
	request, err := http.NewRequestWithContext(p.t.Context(), method, target.String(), bytes.NewReader(body))
	require.NoError(p.t, err)
	maps.Copy(request.Header, p.requestHeader)
	request.Header.Set("Content-Type", contentType)
	response, err := httpClient.Do(request)
	require.NoError(p.t, err)
	defer response.Body.Close()
	p.status, p.header, p.url = response.StatusCode, response.Header, response.Request.URL
	p.body, err = io.ReadAll(response.Body)
	require.NoError(p.t, err)
	p.document, err = goquery.NewDocumentFromReader(bytes.NewReader(p.body))
	require.NoError(p.t, err)
	return p
}

// readTexts returns the text of each match of selector, with single spaces between its words.
func (p page) readTexts(selector string) []string {
	return p.document.Find(selector).Map(func(_ int, element *goquery.Selection) string {
		return strings.Join(strings.Fields(element.Text()), " ")
	})
}

func (p page) readText(selector string) string {
	return strings.Join(p.readTexts(selector), " ")
}

func (p page) readValues(inputNames ...string) fields {
	values := fields{}
	for _, name := range inputNames {
		input := p.document.Find("#" + name)
		values[name] = input.AttrOr("value", input.Text())
	}
	return values
}
