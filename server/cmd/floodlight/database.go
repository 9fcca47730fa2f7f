package main

import (
	"context"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"floodlight/internal/config"
	"floodlight/internal/database"
	"floodlight/internal/pubsub"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(*cobra.Command, []string) error {
			settings, err := env.ParseAs[config.Database]()
			if err != nil {
				return err
			}
			return database.Migrate(settings.DatabaseURL)
		},
	}
}

// runWithDatabase adapts an operator command that needs only DATABASE_URL. It wakes no instance:
// they find its changes when they next poll.
func runWithDatabase(run func(ctx context.Context, db *database.DB, command *cobra.Command, arguments []string) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		settings, err := env.ParseAs[config.Database]()
		if err != nil {
			return err
		}
		db, err := database.Open(command.Context(), settings.DatabaseURL, clockwork.NewRealClock(), pubsub.NewLocalBus())
		if err != nil {
			return err
		}
		defer db.Close()
		return run(command.Context(), db, command, arguments)
	}
}
