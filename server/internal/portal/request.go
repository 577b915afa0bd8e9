package portal

import (
	"bytes"
	"context"
	"errors"
	"mime"
	"net/http"

	"github.com/go-chi/chi/v5"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/database"
	"tagtill/server/internal/vendorportal"
)

var (
	errPageNotFound = apperror.NotFound("no page matches the request path")

	crossOriginProtection = http.NewCrossOriginProtection()
)

// request is one HTTP request with the page that answers it.
type request struct {
	*http.Request
	writer http.ResponseWriter
	page   *Page
	// session is set on a vendor's pages.
	session vendorportal.Session
}

// pageHandler writes a response, or returns an error for the error page.
type pageHandler func(r *request) error

func (h *handler) servePage(handle pageHandler) http.HandlerFunc {
	return func(writer http.ResponseWriter, httpRequest *http.Request) {
		r := &request{Request: httpRequest, writer: writer, page: newPage(h.pathPrefix, httpRequest.Header.Get("Accept-Language"))}
		err := checkOrigin(httpRequest)
		if err == nil {
			err = handle(r)
		}
		if err != nil {
			h.renderError(r, err)
		}
	}
}

func (h *handler) serveVendorPage(handle pageHandler) http.HandlerFunc {
	return h.servePage(func(r *request) (err error) {
		if r.session, err = h.VendorPortal.Authenticate(r.Context(), r.getToken()); err != nil {
			return err
		}
		if err := r.page.setBazaar(r.session.Bazaar, vendorportal.RootPath+"/"+r.getToken()); err != nil {
			return err
		}
		return handle(r)
	})
}

// checkOrigin refuses a form that another site has posted.
func checkOrigin(r *http.Request) error {
	// Under Referrer-Policy no-referrer, our own forms have the origin "null". It decides only where
	// Sec-Fetch-Site is missing (plain HTTP, Safari before 16.4), and the other site would still need the token.
	if r.Header.Get("Origin") == "null" {
		r.Header.Del("Origin")
	}
	if err := crossOriginProtection.Check(r); err != nil {
		return apperror.Forbidden("%v", err)
	}
	return nil
}

type errorView struct {
	*Page
	Reason string
}

func (h *handler) renderError(r *request, err error) {
	view := errorView{Page: r.page, Reason: "failure"}
	appError, isRefusal := errors.AsType[*apperror.Error](err)
	switch {
	case isRefusal && appError.Code == apperror.CodeNotFound && r.page.HomePath == "":
		r.page.status, view.Reason = appError.Status, "unknownLink"
	case isRefusal:
		r.page.status, view.Reason, r.page.FormError = appError.Status, "refusal", r.page.DescribeError(err)
	case database.IsUnavailable(err):
		r.page.status = http.StatusServiceUnavailable
	default:
		r.page.status = http.StatusInternalServerError
	}
	if !isRefusal && !errors.Is(err, context.Canceled) {
		h.Logger.Error("page failed", "route", chi.RouteContext(r.Context()).RoutePattern(), "error", err)
	}
	if err := r.renderPage("error", view); err != nil {
		h.Logger.Error("error page failed", "error", err)
		r.writer.WriteHeader(http.StatusInternalServerError)
	}
}

func (r *request) getToken() string {
	return chi.URLParam(r.Request, "token")
}

func (r *request) renderPage(name string, view any) error {
	var document bytes.Buffer
	if err := templatesByName[name].Execute(&document, view); err != nil {
		return err
	}
	r.writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	r.writer.WriteHeader(r.page.status)
	_, _ = document.WriteTo(r.writer)
	return nil
}

// redirectTo ends a successful POST, so that reloading the next page repeats nothing.
func (r *request) redirectTo(location string) {
	http.Redirect(r.writer, r.Request, location, http.StatusSeeOther)
}

// sendFile sends an attachment. A PDF that opened in the tab would be shared by its URL, token included.
func (r *request) sendFile(contentType, fileName string, content []byte) {
	r.writer.Header().Set("Content-Type", contentType)
	r.writer.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": fileName}))
	_, _ = r.writer.Write(content)
}
