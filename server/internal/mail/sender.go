package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"strings"
	"sync"
	"time"

	gomail "github.com/wneessen/go-mail"

	"tagtill/server/internal/config"
	"tagtill/server/internal/database"
	"tagtill/server/internal/database/dbgen"
)

const (
	smtpTimeout = 30 * time.Second
	// maxAttemptCount is reached after about two days of refusals. While the SMTP server is
	// unreachable, no attempt is counted.
	maxAttemptCount = 50
)

// Sender delivers the outbox, each mail at least once. Each instance has one.
type Sender struct {
	db       *database.DB
	settings config.SMTP
	logger   *slog.Logger

	deliveryMutex sync.Mutex
	waiterMutex   sync.Mutex
}

// NewSender returns a Sender for the SMTP server in settings.
func NewSender(db *database.DB, settings config.SMTP, logger *slog.Logger) *Sender {
	return &Sender{db: db, settings: settings, logger: logger}
}

// DeliverDueMail sends until no mail is due. A mail that the server refuses is tried again later.
func (s *Sender) DeliverDueMail(ctx context.Context) error {
	// One call delivers and one waits, which covers the mail of any further call. A slow SMTP server
	// thus occupies two workers at most, and cannot block settlement jobs.
	if !s.waiterMutex.TryLock() {
		return nil
	}
	s.deliveryMutex.Lock()
	defer s.deliveryMutex.Unlock()
	s.waiterMutex.Unlock()

	for {
		hasDueMail, err := s.db.HasDueOutboxMail(ctx)
		if err != nil || !hasDueMail {
			return err
		}
		if err := s.runSession(ctx); err != nil {
			return err
		}
	}
}

// runSession sends over one connection. It ends at a refusal, after which the state of the
// connection is unknown.
func (s *Sender) runSession(ctx context.Context) error {
	client, err := gomail.NewClient(s.settings.Host, s.buildClientOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	if err := client.DialWithContext(ctx); err != nil {
		return fmt.Errorf("connect to SMTP_HOST: %w", err)
	}
	defer client.Close()

	for {
		outboxMail, err := s.db.ClaimDueOutboxMail(ctx)
		if database.IsNoRows(err) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := s.sendMail(client, outboxMail); err != nil {
			return s.handleRefusal(ctx, outboxMail, err)
		}
		if err := s.db.DeleteOutboxMail(ctx, outboxMail.ID); err != nil {
			return err
		}
	}
}

func (s *Sender) sendMail(client *gomail.Client, outboxMail dbgen.OutboxMail) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := errors.Join(message.From(s.settings.From), message.To(outboxMail.Recipient)); err != nil {
		return err
	}
	if outboxMail.ReplyTo != "" {
		if err := message.ReplyTo(outboxMail.ReplyTo); err != nil {
			return err
		}
	}
	// A stable Message-ID lets the recipient's mailbox drop a mail that was delivered twice.
	_, senderDomain, _ := strings.Cut(message.GetFrom()[0].Address, "@")
	message.SetMessageIDWithValue(outboxMail.ID.String() + "@" + senderDomain)
	message.Subject(outboxMail.Subject)
	message.SetBodyString(gomail.TypeTextPlain, outboxMail.Body)
	return client.Send(message)
}

func (s *Sender) handleRefusal(ctx context.Context, outboxMail dbgen.OutboxMail, refusal error) error {
	logger := s.logger.With("mailId", outboxMail.ID, "attemptCount", outboxMail.AttemptCount, "error", refusal)
	if outboxMail.AttemptCount < maxAttemptCount {
		logger.Warn("mail was refused and will be retried")
		return nil
	}
	logger.Error("mail was refused and is discarded")
	return s.db.DeleteOutboxMail(ctx, outboxMail.ID)
}

func (s *Sender) buildClientOptions() []gomail.Option {
	options := []gomail.Option{gomail.WithPort(s.settings.Port), gomail.WithTimeout(smtpTimeout)}
	authType := gomail.SMTPAuthAutoDiscover
	switch s.settings.TLS {
	case config.TLSModeStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Without encryption, discovery never selects PLAIN.
		authType = gomail.SMTPAuthPlainNoEnc
	}
	if s.settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(authType), gomail.WithUsername(s.settings.Username), gomail.WithPassword(s.settings.Password))
	}
	return options
}
