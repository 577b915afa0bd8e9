package portal

import (
	"errors"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"tagtill/server/internal/apperror"
)

const (
	// maxFormBytes holds the ids of 999 items.
	maxFormBytes = 64 << 10
	// maxImportFormBytes holds a file of 5 MiB in Base64.
	maxImportFormBytes = 8 << 20
)

// parseForm reads the posted form into the page, which thus keeps what was typed.
func (r *request) parseForm(maxBytes int64) error {
	r.Body = http.MaxBytesReader(r.writer, r.Body, maxBytes)
	err := r.ParseForm()
	if err == nil {
		err = r.ParseMultipartForm(maxBytes)
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.TooLarge("form must have at most %d bytes", maxBytes)
	}
	if err != nil && !errors.Is(err, http.ErrNotMultipart) {
		return apperror.New(http.StatusBadRequest, apperror.CodeMalformedRequest, "request body is not a form")
	}
	for name, values := range r.PostForm {
		for _, value := range values {
			r.page.Values.Add(name, strings.ToValidUTF8(value, "\uFFFD"))
		}
	}
	return nil
}

// deriveRecordID returns the id of the record that a form creates. A double submission gets the same
// id. A form that was restored with the back button and then changed gets another.
func (r *request) deriveRecordID(contents ...string) uuid.UUID {
	formID, err := uuid.Parse(r.page.Values.Get("formId"))
	if err != nil {
		return uuid.New()
	}
	return uuid.NewSHA1(formID, []byte(strings.Join(contents, "\x00")))
}

// refuseForm shows a refusal on the form that renderForm renders. It returns any other err.
func (r *request) refuseForm(err error, renderForm pageHandler) error {
	appError, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal {
		return err
	}
	r.page.setError(appError)
	return renderForm(r)
}
