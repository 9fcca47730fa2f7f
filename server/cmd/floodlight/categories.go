package main

import (
	"context"
	"fmt"
	"text/tabwriter"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/forum"
)

func newCategoriesCommand() *cobra.Command {
	command := &cobra.Command{Use: "categories", Short: "Manage the forum's categories"}
	command.AddCommand(
		&cobra.Command{
			Use:   "list",
			Short: "List the categories in order",
			Args:  cobra.NoArgs,
			RunE:  runWithDatabase(printCategories),
		},
		addCategoryFlags(&cobra.Command{
			Use:   "create NAME",
			Short: "Add a category at the end of the list",
			Args:  cobra.ExactArgs(1),
			RunE: changeCategories(func(tx *database.Tx, command *cobra.Command, arguments []string) error {
				return forum.CreateCategory(command.Context(), tx, getCategoryFields(command, arguments[0]))
			}),
		}),
		addCategoryFlags(&cobra.Command{
			Use:   "rename NAME NEW_NAME",
			Short: "Change a category's name, and optionally its description and icon",
			Args:  cobra.ExactArgs(2),
			RunE: changeCategories(func(tx *database.Tx, command *cobra.Command, arguments []string) error {
				return forum.RenameCategory(command.Context(), tx, arguments[0], getCategoryFields(command, arguments[1]))
			}),
		}),
		&cobra.Command{
			Use:   "reorder NAME...",
			Short: "Move the named categories to the top, in that order",
			Args:  cobra.MinimumNArgs(1),
			RunE: changeCategories(func(tx *database.Tx, command *cobra.Command, arguments []string) error {
				return forum.ReorderCategories(command.Context(), tx, arguments)
			}),
		},
	)
	return command
}

// changeCategories runs change in a transaction and prints the resulting list.
func changeCategories(change func(tx *database.Tx, command *cobra.Command, arguments []string) error) func(*cobra.Command, []string) error {
	return runWithDatabase(func(ctx context.Context, db *database.DB, command *cobra.Command, arguments []string) error {
		err := database.RunTransaction(ctx, db, func(tx *database.Tx) error { return change(tx, command, arguments) })
		if err != nil {
			return err
		}
		return printCategories(ctx, db, command, arguments)
	})
}

func printCategories(ctx context.Context, db *database.DB, command *cobra.Command, _ []string) error {
	categories, err := forum.ListCategories(ctx, db, uuid.Nil)
	if err != nil {
		return err
	}
	table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "ORDER\tNAME\tICON\tTOPICS\tDESCRIPTION")
	for _, category := range categories {
		fmt.Fprintf(table, "%d\t%s\t%s\t%d\t%s\n", category.Order, category.Name, category.Icon, category.TopicCount, category.Description)
	}
	return table.Flush()
}

func addCategoryFlags(command *cobra.Command) *cobra.Command {
	command.Flags().String("description", "", "one line of up to 80 characters")
	command.Flags().String("icon", "", "general, matchDay, transfers, tactics, awayDays or kits")
	return command
}

func getCategoryFields(command *cobra.Command, name string) forum.CategoryFields {
	fields := forum.CategoryFields{Name: name}
	if flag := command.Flag("description"); flag.Changed {
		fields.Description = new(flag.Value.String())
	}
	if flag := command.Flag("icon"); flag.Changed {
		fields.Icon = new(api.CategoryIcon(flag.Value.String()))
	}
	return fields
}
