package config_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tagtill/server/internal/config"
)

var requiredVariables = []string{
	"DATABASE_URL=postgres://db.example.org/tagtill",
	"REDIS_URL=redis://redis.example.org",
	"JWT_SECRET=" + strings.Repeat("s", 32),
	"PUBLIC_URL=https://tagtill.example.org/",
	"SMTP_HOST=smtp.example.org",
	"MAIL_FROM=Tagtill <tagtill@example.org>",
	"SUPPORT_EMAIL=support@example.org",
}

func loadWithVariables(variables ...string) (config.Config, error) {
	return config.Load(slices.Concat(requiredVariables, variables))
}

func TestMailIsEncryptedByDefault(t *testing.T) {
	actual, err := loadWithVariables()

	require.NoError(t, err)
	assert.Equal(t, config.TLSModeStartTLS, actual.SMTP.TLS)
}

func TestTrailingSlashOfPublicURLIsTrimmed(t *testing.T) {
	actual, err := loadWithVariables()

	require.NoError(t, err)
	assert.Equal(t, "https://tagtill.example.org", actual.PublicURL)
}

func TestTrustedProxiesTakeAddressesAndRanges(t *testing.T) {
	actual, err := loadWithVariables("TRUSTED_PROXIES=192.0.2.1, 2001:db8::/32")

	require.NoError(t, err)
	assert.Equal(t, []config.IPRange{"192.0.2.1/32", "2001:db8::/32"}, actual.TrustedProxies)
}

func TestErrorNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load([]string{"LOG_LEVEL=info"})

	for _, variable := range requiredVariables {
		name, _, _ := strings.Cut(variable, "=")
		assert.ErrorContains(t, err, name)
	}
}

func TestErrorNamesAnInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"JWT_SECRET":      strings.Repeat("s", 31),
		"PUBLIC_URL":      "tagtill.example.org",
		"SMTP_TLS":        "ssl",
		"MAIL_FROM":       "Tagtill",
		"SUPPORT_EMAIL":   "support",
		"TRUSTED_PROXIES": "proxy.example.org",
	} {
		_, err := loadWithVariables(name + "=" + value)

		assert.ErrorContains(t, err, name)
	}
}
