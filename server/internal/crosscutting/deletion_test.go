package crosscutting_test

import (
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/testserver"
)

// findTablesWithPersonalData returns the tables that hold the author's number, name or personal text.
func (f *fixture) findTablesWithPersonalData() []string {
	terms := []string{strings.TrimPrefix(f.author.Phone, "+44"), authorSurname, personalSuffix}
	var tables []string
	for table, rows := range f.dumpTables() {
		if slices.ContainsFunc(terms, func(term string) bool { return strings.Contains(strings.ToLower(rows), term) }) {
			tables = append(tables, table)
		}
	}
	return tables
}

func (f *fixture) listMediaFiles(t *testing.T) []string {
	entries, err := os.ReadDir(f.Config.MediaDirectory)
	require.NoError(t, err)
	var names []string
	for _, entry := range entries {
		names = append(names, entry.Name())
	}
	return names
}

func TestPersonalDataOutlivesTheAccountOnlyInOpenReports(t *testing.T) {
	f := startFixture(t)
	require.Subset(t, f.findTablesWithPersonalData(), []string{"users", "messages", "albums", "rooms", "notification_occurrences"})

	f.DeleteAccount(f.author)
	assert.Equal(t, []string{"reports"}, f.findTablesWithPersonalData())

	f.moderator.DecideReport(f.reportID, api.ReportDecisionRequest{}).RequireSuccess()
	assert.Empty(t, f.findTablesWithPersonalData())
	f.AssertConsistency()
}

func TestOnlyTheFilesOfTopicsAndPhotoPostsOutliveTheAccount(t *testing.T) {
	f := startFixture(t)
	f.author.UploadImage()
	expected := testserver.QueryValue[[]string](f.Server, `
		SELECT array_agg(replace(file_url, '/media/', ''))
		FROM images JOIN image_attachments ON image_id = images.id, unnest(ARRAY[url, thumbnail_url]) AS file_url
		WHERE content_type IN ('topic', 'feedItem')`)
	require.Greater(t, len(f.listMediaFiles(t)), len(expected))

	f.DeleteAccount(f.author)

	testserver.WaitUntil(t, "the other files are deleted", func() bool { return len(f.listMediaFiles(t)) <= len(expected) })
	assert.ElementsMatch(t, expected, f.listMediaFiles(t))
}
