package auth

import (
	"fmt"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
)

// NormalizePhone returns the E.164 form of an international number as a person types or pastes it.
func NormalizePhone(input string) (string, error) {
	cleaned := strings.Map(normalizeCharacter, input)
	if rest, hasDialPrefix := strings.CutPrefix(cleaned, "00"); hasDialPrefix {
		cleaned = "+" + rest
	}
	number, err := phonenumbers.Parse(cleaned, phonenumbers.UNKNOWN_REGION)
	if err != nil || !phonenumbers.IsValidNumber(number) {
		return "", apierror.BadRequest(api.ErrorCodePhoneInvalid, "phone must be a valid number with its country code, such as +447400123456")
	}
	return phonenumbers.Format(number, phonenumbers.E164), nil
}

func normalizeCode(input string) (string, error) {
	code := strings.Map(normalizeCharacter, input)
	if len(code) != codeLength || strings.Trim(code, "0123456789") != "" {
		return "", apierror.BadRequest(api.ErrorCodeCodeMalformed, fmt.Sprintf("code must have %d digits", codeLength))
	}
	return code, nil
}

// normalizeCharacter converts a digit of any script to ASCII and drops separators and invisible
// formatting characters.
func normalizeCharacter(character rune) rune {
	switch {
	case unicode.IsDigit(character):
		return '0' + getDigitValue(character)
	case unicode.In(character, unicode.White_Space, unicode.Cf, unicode.P):
		return -1
	default:
		return character
	}
}

// getDigitValue relies on Unicode encoding every set of decimal digits as a run from 0 to 9.
func getDigitValue(digit rune) rune {
	first := digit
	for unicode.IsDigit(first - 1) {
		first--
	}
	return (digit - first) % 10
}
