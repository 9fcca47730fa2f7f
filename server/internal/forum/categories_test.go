package forum_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/forum"
	"floodlight/internal/testserver"
)

func listCategoryNames(server *testserver.Server) []string {
	var names []string
	for _, category := range listCategories(server.CreateUser()) {
		names = append(names, category.Name)
	}
	return names
}

func TestCreateCategoryAppendsIt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		return forum.CreateCategory(ctx, tx, forum.CategoryFields{Name: " Youth  team "})
	})

	actual := listCategories(server.CreateUser())[5]
	assert.Equal(t, api.Category{ID: actual.ID, Name: "Youth team", Icon: api.CategoryIconGeneral, Order: 6}, actual)
}

func TestRenameCategoryKeepsItsOtherFields(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	user := server.CreateUser()
	expected := listCategories(user)[0]
	expected.Name = "Matches"

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		return forum.RenameCategory(ctx, tx, "match DAY", forum.CategoryFields{Name: "Matches"})
	})

	assert.Equal(t, expected, listCategories(user)[0])
}

func TestReorderCategoriesMovesTheNamedOnesToTheTop(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error {
		return forum.ReorderCategories(ctx, tx, []string{"Away days", "Tactics"})
	})

	assert.Equal(t, []string{"Away days", "Tactics", "Match day", "Transfers", "Kits and history"}, listCategoryNames(server))
}

func TestRenameCategoryNamesTheCauseOfARefusal(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	cases := []struct {
		currentName string
		fields      forum.CategoryFields
		expected    string
	}{
		{"Cricket", forum.CategoryFields{Name: "Rugby"}, `no category has the name "Cricket"`},
		{"Tactics", forum.CategoryFields{Name: "transfers"}, `another category has the name "transfers"`},
		{"Tactics", forum.CategoryFields{Name: " "}, "name violates the limit min=1"},
		{"Tactics", forum.CategoryFields{Name: "Tactics", Icon: new(api.CategoryIcon("whistle"))}, "icon is not one of the allowed values"},
	}
	for _, testCase := range cases {
		err := database.RunTransaction(t.Context(), server.DB, func(tx *database.Tx) error {
			return forum.RenameCategory(t.Context(), tx, testCase.currentName, testCase.fields)
		})

		require.ErrorContains(t, err, testCase.expected)
	}
}
