package catalog

import (
	"time"

	"tagtill/server/internal/apperror"
	"tagtill/server/internal/authz"
	"tagtill/server/internal/database/dbgen"
)

// GetItemEntryDeadline returns the time until which vendors can enter their own items.
func GetItemEntryDeadline(bazaar dbgen.Bazaar) time.Time {
	if bazaar.ItemEntryEndsAt != nil {
		return *bazaar.ItemEntryEndsAt
	}
	return bazaar.StartsAt
}

// CheckItemEntry returns the reason why actor cannot add items now, or nil.
func CheckItemEntry(bazaar dbgen.Bazaar, actor authz.Actor) error {
	if err := checkNotSettled(bazaar); err != nil {
		return err
	}
	if bazaar.Status == dbgen.BazaarStatusClosed {
		return apperror.Conflict(apperror.CodeBazaarClosed, "items cannot change while bazaar %s is closed", bazaar.ID)
	}
	if deadline := GetItemEntryDeadline(bazaar); actor.IsVendor() && !time.Now().Before(deadline) {
		return apperror.Conflict(apperror.CodeItemEntryEnded, "item entry ended at %s", deadline.Format(time.RFC3339))
	}
	return nil
}

// CheckItemChange returns the reason why actor cannot change or delete items now, or nil.
func CheckItemChange(bazaar dbgen.Bazaar, actor authz.Actor) error {
	if err := CheckItemEntry(bazaar, actor); err != nil {
		return err
	}
	if actor.IsVendor() && bazaar.Status != dbgen.BazaarStatusSetup {
		return apperror.Conflict(apperror.CodeBazaarNotInSetup, "a vendor cannot change items while bazaar %s is open", bazaar.ID)
	}
	return nil
}

func checkNotSettled(bazaar dbgen.Bazaar) error {
	if bazaar.Status == dbgen.BazaarStatusSettled {
		return apperror.Conflict(apperror.CodeBazaarSettled, "bazaar %s is settled", bazaar.ID)
	}
	return nil
}

// checkItemLimit refuses one more item for a vendor who has activeCount items that are not withdrawn.
func checkItemLimit(bazaar dbgen.Bazaar, vendorNumber, activeCount int) error {
	if limit := bazaar.MaxItemsPerVendor; limit != nil && activeCount >= *limit {
		return apperror.Conflict(apperror.CodeItemLimitReached,
			"vendor %d would exceed maxItemsPerVendor of %d", vendorNumber, *limit)
	}
	return nil
}

func checkNotSold(item dbgen.Item) error {
	if item.Status == dbgen.ItemStatusSold {
		return apperror.Conflict(apperror.CodeItemSold, "item %s is sold", item.Code)
	}
	return nil
}
