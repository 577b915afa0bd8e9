// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"net/netip"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds every setting. docs/hosting.md describes the variables.
type Config struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	RedisURL    string `env:"REDIS_URL,notEmpty"`
	JWTSecret   string `env:"JWT_SECRET,notEmpty"`
	HTTPAddress string `env:"HTTP_ADDRESS" envDefault:":8080"`
	// PublicURL has no trailing slash.
	PublicURL      string     `env:"PUBLIC_URL,notEmpty"`
	SupportEmail   string     `env:"SUPPORT_EMAIL,notEmpty"`
	CORSOrigins    []string   `env:"CORS_ORIGINS"`
	TrustedProxies []IPRange  `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	SMTP           SMTP

	// BcryptCost and SweepInterval have no variable. Tests lower them.
	BcryptCost    int
	SweepInterval time.Duration
}

// SMTP holds the settings of the outgoing mail server.
type SMTP struct {
	Host     string  `env:"SMTP_HOST,notEmpty"`
	Port     int     `env:"SMTP_PORT" envDefault:"587"`
	TLS      TLSMode `env:"SMTP_TLS" envDefault:"starttls"`
	Username string  `env:"SMTP_USERNAME"`
	Password string  `env:"SMTP_PASSWORD"`
	From     string  `env:"MAIL_FROM,notEmpty"`
}

// TLSMode says how the SMTP connection is encrypted.
type TLSMode string

const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "tls"
	TLSModeNone     TLSMode = "none"
)

// IPRange is a range in CIDR notation.
type IPRange string

// UnmarshalText accepts a CIDR range or a single IP address.
func (r *IPRange) UnmarshalText(text []byte) error {
	value := strings.TrimSpace(string(text))
	if address, err := netip.ParseAddr(value); err == nil {
		value = netip.PrefixFrom(address, address.BitLen()).String()
	}
	if _, err := netip.ParsePrefix(value); err != nil {
		return fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR ranges, received %q", value)
	}
	*r = IPRange(value)
	return nil
}

// Load reads the settings from environment, whose entries have the form of os.Environ.
func Load(environment []string) (Config, error) {
	config := Config{BcryptCost: 11, SweepInterval: 15 * time.Second}
	if err := env.ParseWithOptions(&config, env.Options{Environment: env.ToMap(environment)}); err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	return config, config.validate()
}

func (c Config) validate() error {
	var errs []error
	if len(c.JWTSecret) < minSecretLength {
		errs = append(errs, fmt.Errorf("JWT_SECRET must have at least %d bytes, received %d", minSecretLength, len(c.JWTSecret)))
	}
	if !isHTTPURL(c.PublicURL) {
		errs = append(errs, fmt.Errorf("PUBLIC_URL must be an http or https URL, received %q", c.PublicURL))
	}
	if !slices.Contains([]TLSMode{TLSModeStartTLS, TLSModeImplicit, TLSModeNone}, c.SMTP.TLS) {
		errs = append(errs, fmt.Errorf("SMTP_TLS must be starttls, tls or none, received %q", c.SMTP.TLS))
	}
	if _, err := mail.ParseAddress(c.SMTP.From); err != nil {
		errs = append(errs, fmt.Errorf("MAIL_FROM must be an e-mail address, received %q", c.SMTP.From))
	}
	if _, err := mail.ParseAddress(c.SupportEmail); err != nil {
		errs = append(errs, fmt.Errorf("SUPPORT_EMAIL must be an e-mail address, received %q", c.SupportEmail))
	}
	return errors.Join(errs...)
}

func isHTTPURL(value string) bool {
	parsed, err := url.Parse(value)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}
