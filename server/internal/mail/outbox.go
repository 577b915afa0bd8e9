// Package mail writes plain-text mail to an outbox table and delivers it over SMTP.
package mail

import (
	"context"
	"time"

	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
	"tagtill/server/internal/ratelimit"
	"tagtill/server/internal/tasks"
)

var (
	// SenderLimit is keyed by the id of the user who causes the mail.
	SenderLimit = ratelimit.Limit{Name: "mails per user", MaxCount: 200, Window: 24 * time.Hour}
	// RecipientLimit is keyed by the recipient's normalized address.
	RecipientLimit = ratelimit.Limit{Name: "mails per recipient", MaxCount: 5, Window: time.Hour}
)

// Message is one mail to one recipient.
type Message struct {
	Recipient string
	ReplyTo   string
	Subject   string
	Body      string
	// IsBulk marks a part of a mailing, which is sent after the mail that a user is waiting for.
	IsBulk bool
}

// Outbox stores mail until it is sent.
type Outbox struct {
	queue *tasks.Queue
}

// NewOutbox returns an Outbox that requests delivery through queue.
func NewOutbox(queue *tasks.Queue) *Outbox {
	return &Outbox{queue: queue}
}

// AddMessages stores messages in the transaction that causes them, so they are sent if and only if
// it commits. The caller applies SenderLimit and RecipientLimit.
func (o *Outbox) AddMessages(ctx context.Context, tx *database.Tx, messages ...Message) error {
	rows := make([]dbgen.InsertOutboxMailsParams, len(messages))
	for index, message := range messages {
		rows[index] = dbgen.InsertOutboxMailsParams(message)
	}
	if _, err := tx.InsertOutboxMails(ctx, rows); err != nil {
		return err
	}
	tx.AfterCommit(o.queue.EnqueueMailDelivery)
	return nil
}
