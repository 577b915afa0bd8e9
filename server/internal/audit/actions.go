package audit

// Action names what happened. The values are those of AuditAction in the OpenAPI file.
type Action string

const (
	BazaarOpened     Action = "bazaar_opened"
	BazaarClosed     Action = "bazaar_closed"
	BazaarReopened   Action = "bazaar_reopened"
	BazaarSettled    Action = "bazaar_settled"
	ItemsCarriedOver Action = "items_carried_over"
	FeeChanged       Action = "fee_changed"
	SaleVoided       Action = "sale_voided"
	RegisterIgnored  Action = "register_ignored"
	PaymentRecorded  Action = "payment_recorded"
	PaymentUndone    Action = "payment_undone"
	RoleChanged      Action = "role_changed"
	MemberRemoved    Action = "member_removed"
)
