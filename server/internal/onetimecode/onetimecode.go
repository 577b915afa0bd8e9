// Package onetimecode creates the invitation and password reset codes that users type.
package onetimecode

import (
	"crypto/rand"
	"crypto/sha256"
	"regexp"
	"strings"
	"unicode"
)

// alphabet is Crockford's Base32, which leaves out I, L, O and U.
const alphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"

var (
	codePattern        = regexp.MustCompile(`^[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}$`)
	homoglyphsReplacer = strings.NewReplacer("O", "0", "I", "1", "L", "1")
)

// Generate returns a code of 60 random bits, such as "7K3M-Q9XD-42TB".
func Generate() string {
	symbols := make([]byte, 12)
	rand.Read(symbols)
	for index, randomByte := range symbols {
		symbols[index] = alphabet[int(randomByte)%len(alphabet)]
	}
	return string(symbols[:4]) + "-" + string(symbols[4:8]) + "-" + string(symbols[8:])
}

// IsWellFormed reports whether code has the form that Generate returns.
func IsWellFormed(code string) bool {
	return codePattern.MatchString(code)
}

// Hash returns the stored form of a code. It ignores case, separators and look-alike letters.
func Hash(code string) []byte {
	groups := strings.FieldsFunc(strings.ToUpper(code), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	hash := sha256.Sum256([]byte(homoglyphsReplacer.Replace(strings.Join(groups, ""))))
	return hash[:]
}
