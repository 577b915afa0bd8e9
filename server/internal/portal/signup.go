package portal

import (
	"tagtill/server/internal/apperror"
	"tagtill/server/internal/catalog"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/vendorportal"
)

type admissionView struct {
	*Page
	Terms []term
	// RefusalReason is "full", "ended", or "" while the bazaar takes vendors.
	RefusalReason string
}

type signUpView struct {
	admissionView
	IsSent bool
}

type confirmationView struct {
	admissionView
	SignUp    dbgen.VendorSignUp
	HasVendor bool
}

func newAdmissionView(page *Page, admission vendorportal.Admission) admissionView {
	view := admissionView{Page: page, Terms: page.listTerms(dbgen.Vendor{})}
	if apperror.GetCode(admission.Refusal) == apperror.CodeVendorLimitReached {
		view.RefusalReason = "full"
	} else if admission.Refusal != nil {
		view.RefusalReason = "ended"
	}
	return view
}

func (h *handler) loadAdmission(r *request) (vendorportal.Admission, error) {
	admission, err := h.VendorPortal.GetAdmission(r.Context(), r.getToken())
	if err != nil {
		return admission, err
	}
	return admission, r.page.setBazaar(admission.Bazaar, vendorportal.SignUpPath+"/"+r.getToken())
}

func (h *handler) showSignUp(r *request) error {
	admission, err := h.loadAdmission(r)
	if err != nil {
		return err
	}
	return r.renderPage("sign-up", signUpView{newAdmissionView(r.page, admission), r.URL.Query().Has("sent")})
}

func (h *handler) submitSignUp(r *request) error {
	admission, err := h.loadAdmission(r)
	if err != nil {
		return err
	}
	if err := r.parseForm(maxFormBytes); err != nil {
		return err
	}
	values := r.page.Values
	fields := catalog.VendorFields{Name: values.Get("name"), Email: values.Get("email"), Phone: values.Get("phone")}
	signUp := vendorportal.SignUp{ID: r.deriveRecordID(fields.Name, fields.Email, fields.Phone), Fields: fields, ClientIP: getClientIP(r.Request)}
	if err := h.VendorPortal.RequestSignUp(r.Context(), admission, signUp); err != nil {
		return r.refuseForm(err, h.showSignUp)
	}
	r.redirectTo(r.page.HomePath + "?sent")
	return nil
}

func (h *handler) showConfirmation(r *request) error {
	confirmation, err := h.VendorPortal.GetConfirmation(r.Context(), r.getToken())
	if err != nil {
		return err
	}
	if err := r.page.setBazaar(confirmation.Bazaar, vendorportal.ConfirmationPath+"/"+r.getToken()); err != nil {
		return err
	}
	return r.renderPage("confirmation", confirmationView{newAdmissionView(r.page, confirmation.Admission), confirmation.SignUp, confirmation.HasVendor()})
}

func (h *handler) submitConfirmation(r *request) error {
	linkToken, err := h.VendorPortal.ConfirmSignUp(r.Context(), r.getToken())
	if err != nil {
		return r.refuseForm(err, h.showConfirmation)
	}
	r.redirectTo(h.pathPrefix + vendorportal.RootPath + "/" + linkToken + "?notice=confirmed")
	return nil
}
