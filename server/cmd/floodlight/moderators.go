package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/users"
)

func newModeratorsCommand() *cobra.Command {
	command := &cobra.Command{Use: "moderators", Short: "Manage the moderation team"}
	command.AddCommand(
		newRoleCommand("grant", "Make a user a moderator", api.UserRoleModerator),
		newRoleCommand("revoke", "Make a moderator a member again", api.UserRoleMember),
		&cobra.Command{Use: "list", Short: "List the moderators' usernames", Args: cobra.NoArgs, RunE: runWithDatabase(listModerators)},
	)
	return command
}

func newRoleCommand(name, description string, role api.UserRole) *cobra.Command {
	return &cobra.Command{
		Use:   name + " <username>",
		Short: description,
		Args:  cobra.ExactArgs(1),
		RunE: runWithDatabase(func(ctx context.Context, db *database.DB, _ *cobra.Command, arguments []string) error {
			return setRole(ctx, db, arguments[0], role)
		}),
	}
}

func setRole(ctx context.Context, db *database.DB, typedUsername string, role api.UserRole) error {
	username, err := users.NormalizeUsername(typedUsername)
	if err != nil {
		return err
	}
	return database.RunTransaction(ctx, db, func(tx *database.Tx) error {
		userID, err := database.FindValue[uuid.UUID](ctx, tx, `SELECT id FROM users WHERE username = $1`, username)
		if err != nil {
			return err
		}
		if userID == nil {
			return fmt.Errorf("no user has the username %q", username)
		}
		return users.SetRole(ctx, tx, *userID, role)
	})
}

func listModerators(ctx context.Context, db *database.DB, command *cobra.Command, _ []string) error {
	usernames, err := database.QueryValues[string](ctx, db, `SELECT username FROM users WHERE role = 'moderator' ORDER BY username`)
	for _, username := range usernames {
		fmt.Fprintln(command.OutOrStdout(), username)
	}
	return err
}
