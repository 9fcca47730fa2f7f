package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalizePhoneAcceptsTypedForms(t *testing.T) {
	for input, expected := range map[string]string{
		"+447400123456":               "+447400123456",
		"\u202d+44 7400 123456\u202c": "+447400123456",
		"+44\u00a07400\u202f123456":   "+447400123456",
		"+44 (0) 7400-123.456":        "+447400123456",
		"＋４４ ７４００ １２３４５６":             "+447400123456",
		"+४४ ७४०० १२३४५६":             "+447400123456",
		"tel:+44-7400-123456":         "+447400123456",
		"+90 0501 234 56 78":          "+905012345678",
		"0090 501 234 56 78":          "+905012345678",
		"٠٠٩٠ ٥٠١ ٢٣٤ ٥٦ ٧٨":          "+905012345678",
	} {
		actual, err := NormalizePhone(input)

		require.NoError(t, err, input)
		assert.Equal(t, expected, actual, input)
	}
}

func TestNormalizePhoneRefusesIncompleteNumbers(t *testing.T) {
	for _, input := range []string{"07400 123456", "+44 7400 12345", "+44 7400 1234567", "+", "hello"} {
		_, err := NormalizePhone(input)

		assert.ErrorContains(t, err, "phoneInvalid", input)
	}
}

func TestNormalizeCodeAcceptsTypedForms(t *testing.T) {
	for _, input := range []string{"123456", "123 456", "123-456", "١٢٣٤٥٦", "۱۲۳۴۵۶", "१२३४५६", "１２３４５６", "𝟙𝟚𝟛𝟜𝟝𝟞", "\u200e123456\n"} {
		actual, err := normalizeCode(input)

		require.NoError(t, err, input)
		assert.Equal(t, "123456", actual, input)
	}
}

func TestNormalizeCodeRefusesOtherText(t *testing.T) {
	for _, input := range []string{"12345", "1234567", "12a456"} {
		_, err := normalizeCode(input)

		assert.ErrorContains(t, err, "codeMalformed", input)
	}
}
