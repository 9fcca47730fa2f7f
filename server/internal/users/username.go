package users

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
)

var usernamePattern = regexp.MustCompile(`^[a-z0-9_]{3,20}$`)

// NormalizeUsername returns the stored form of a username as a person types or pastes it.
func NormalizeUsername(input string) (string, error) {
	username := strings.Map(foldUsernameCharacter, norm.NFKC.String(input))
	username = strings.TrimPrefix(strings.TrimSpace(username), "@")
	if !usernamePattern.MatchString(username) {
		return "", apierror.BadRequest(api.ErrorCodeUsernameInvalid, "username must be 3 to 20 characters from a-z, 0-9 and _")
	}
	return username, nil
}

func foldUsernameCharacter(character rune) rune {
	switch {
	case unicode.Is(unicode.Cf, character):
		return -1
	case character == 'ı': // A Turkish locale lower-cases I to a dotless i.
		return 'i'
	default:
		return unicode.ToLower(character)
	}
}
