package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/testserver"
)

func TestCategoriesListShowsCreatedRenamedAndReorderedCategory(t *testing.T) {
	t.Setenv("DATABASE_URL", testserver.CreateDatabase(t))
	var output strings.Builder

	for _, arguments := range [][]string{
		{"create", "Youth team", "--description", "Under-18s"},
		{"rename", "youth team", "Academy", "--icon", "kits"},
		{"reorder", "Academy"},
		{"list"},
	} {
		output.Reset()
		command := newCategoriesCommand()
		command.SetArgs(arguments)
		command.SetOut(&output)
		require.NoError(t, command.ExecuteContext(t.Context()))
	}

	assert.Regexp(t, `DESCRIPTION\n1 +Academy +kits +0 +Under-18s\n2 +Match day`, output.String())
}
