package apitest

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// Mail is a received message, with its subject and body decoded.
type Mail struct {
	Header  mail.Header
	Subject string
	Body    string
}

var (
	codePattern = regexp.MustCompile(`(?m)^\w{4}-\w{4}-\w{4}$`)
	linkPattern = regexp.MustCompile(`http://\S+`)
)

// FindCode returns the invitation or reset code in the body, or "".
func (m Mail) FindCode() string {
	return codePattern.FindString(m.Body)
}

// FindLink returns the first URL in the body, or "".
func (m Mail) FindLink() string {
	return linkPattern.FindString(m.Body)
}

// Mailbox is an SMTP server that keeps what it receives.
type Mailbox struct {
	// IsDown makes the server refuse new sessions.
	IsDown atomic.Bool

	port             int
	mutex            sync.Mutex
	mailsByRecipient map[string][]Mail
}

// RefusedRecipient is an address that every Mailbox refuses.
const RefusedRecipient = "refused@example.org"

// WaitForMail starts the jobs, and removes and returns the oldest mail to recipient.
func (s *Server) WaitForMail(recipient string) (oldest Mail) {
	s.t.Helper()
	s.StartJobs()
	s.WaitUntil(func() bool {
		s.Mailbox.mutex.Lock()
		defer s.Mailbox.mutex.Unlock()
		mails := s.Mailbox.mailsByRecipient[recipient]
		if len(mails) > 0 {
			oldest, s.Mailbox.mailsByRecipient[recipient] = mails[0], mails[1:]
		}
		return len(mails) > 0
	})
	return oldest
}

// CountMail starts the jobs, waits for an empty outbox, and counts the unread mail to recipient.
func (s *Server) CountMail(recipient string) int {
	s.t.Helper()
	s.StartJobs()
	connection := s.ConnectSQL()
	defer connection.Close(s.t.Context())
	s.WaitUntil(func() (isEmpty bool) {
		require.NoError(s.t, connection.QueryRow(s.t.Context(), "SELECT count(*) = 0 FROM outbox_mails").Scan(&isEmpty))
		return isEmpty
	})
	s.Mailbox.mutex.Lock()
	defer s.Mailbox.mutex.Unlock()
	return len(s.Mailbox.mailsByRecipient[recipient])
}

func newMailbox(t testing.TB) *Mailbox {
	listener := listenOnLoopback(t)
	mailbox := &Mailbox{port: listener.Addr().(*net.TCPAddr).Port, mailsByRecipient: map[string][]Mail{}}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		if mailbox.IsDown.Load() {
			return nil, &smtp.SMTPError{Code: 421, Message: "service not available"}
		}
		return &smtpSession{mailbox: mailbox}, nil
	}))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return mailbox
}

type smtpSession struct {
	mailbox    *Mailbox
	recipients []string
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *smtpSession) Logout() error                        { return nil }
func (s *smtpSession) Reset()                               { s.recipients = nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RefusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no such user"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *smtpSession) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	received := Mail{Header: message.Header, Subject: subject, Body: strings.ReplaceAll(string(body), "\r\n", "\n")}
	s.mailbox.mutex.Lock()
	defer s.mailbox.mutex.Unlock()
	for _, recipient := range s.recipients {
		s.mailbox.mailsByRecipient[recipient] = append(s.mailbox.mailsByRecipient[recipient], received)
	}
	return nil
}
