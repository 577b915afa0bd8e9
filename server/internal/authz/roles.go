package authz

import (
	"slices"

	"tagtill/server/internal/apperror"
)

// Role is what an Actor is in one bazaar.
type Role string

const (
	RoleOrganizer Role = "organizer"
	RoleCashier   Role = "cashier"
	RoleHelper    Role = "helper"
	RoleVendor    Role = "vendor"
	RoleSystem    Role = "system"
)

// Permission names a group of use cases.
type Permission string

const (
	ViewBazaar         Permission = "view_bazaar"
	ViewItems          Permission = "view_items"
	ViewCatalog        Permission = "view_catalog"
	ViewSummary        Permission = "view_summary"
	ViewVendorContacts Permission = "view_vendor_contacts"
	EditVendors        Permission = "edit_vendors"
	EditItems          Permission = "edit_items"
	WithdrawItems      Permission = "withdraw_items"
	PrintLabels        Permission = "print_labels"
	RecordPickup       Permission = "record_pickup"
	ExportCatalog      Permission = "export_catalog"
	SharePortalLinks   Permission = "share_portal_links"
	UseRegister        Permission = "use_register"
	ViewSlips          Permission = "view_slips"
	EditBazaar         Permission = "edit_bazaar"
	EditVendorFees     Permission = "edit_vendor_fees"
	ViewAllSales       Permission = "view_all_sales"
	VoidSales          Permission = "void_sales"
	ManageSettlements  Permission = "manage_settlements"
	ViewReports        Permission = "view_reports"
	ManageTeam         Permission = "manage_team"
	ViewAuditLog       Permission = "view_audit_log"
	MailVendors        Permission = "mail_vendors"
)

// rolesByPermission is the role table. RoleSystem holds every permission.
var rolesByPermission = map[Permission][]Role{
	ViewBazaar:         {RoleOrganizer, RoleCashier, RoleHelper, RoleVendor},
	ViewItems:          {RoleOrganizer, RoleCashier, RoleHelper, RoleVendor},
	ViewCatalog:        {RoleOrganizer, RoleCashier, RoleHelper},
	ViewSummary:        {RoleOrganizer, RoleCashier, RoleHelper},
	ViewVendorContacts: {RoleOrganizer, RoleHelper},
	EditVendors:        {RoleOrganizer, RoleHelper},
	EditItems:          {RoleOrganizer, RoleHelper, RoleVendor},
	WithdrawItems:      {RoleOrganizer, RoleHelper},
	PrintLabels:        {RoleOrganizer, RoleHelper, RoleVendor},
	RecordPickup:       {RoleOrganizer, RoleHelper},
	ExportCatalog:      {RoleOrganizer, RoleHelper},
	SharePortalLinks:   {RoleOrganizer, RoleHelper},
	UseRegister:        {RoleOrganizer, RoleCashier},
	ViewSlips:          {RoleOrganizer, RoleVendor},
	EditBazaar:         {RoleOrganizer},
	EditVendorFees:     {RoleOrganizer},
	ViewAllSales:       {RoleOrganizer},
	VoidSales:          {RoleOrganizer},
	ManageSettlements:  {RoleOrganizer},
	ViewReports:        {RoleOrganizer},
	ManageTeam:         {RoleOrganizer},
	ViewAuditLog:       {RoleOrganizer},
	MailVendors:        {RoleOrganizer},
}

// Can reports whether the role holds permission.
func (r Role) Can(permission Permission) bool {
	return r == RoleSystem || slices.Contains(rolesByPermission[permission], r)
}

// Require returns a Forbidden error unless the role holds permission.
func (r Role) Require(permission Permission) error {
	if !r.Can(permission) {
		return apperror.Forbidden("role %s lacks permission %s", r, permission)
	}
	return nil
}
