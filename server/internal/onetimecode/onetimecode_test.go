package onetimecode_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"tagtill/server/internal/onetimecode"
)

func TestGeneratedCodeIsWellFormed(t *testing.T) {
	assert.True(t, onetimecode.IsWellFormed(onetimecode.Generate()))
}

func TestGeneratedCodesHaveDifferentHashes(t *testing.T) {
	assert.NotEqual(t, onetimecode.Hash(onetimecode.Generate()), onetimecode.Hash(onetimecode.Generate()))
}

func TestHashIgnoresCaseSeparatorsAndLookAlikeLetters(t *testing.T) {
	expected := onetimecode.Hash("7K30-Q9X1-41TB")

	for _, typedCode := range []string{"7k30q9x141tb", " 7K30 Q9X1 41TB\n", "7K3O–Q9XI–4lTB"} {
		assert.Equal(t, expected, onetimecode.Hash(typedCode), typedCode)
	}
}
