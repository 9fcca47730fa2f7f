package main

import "github.com/spf13/cobra"

func newCategoriesCommand() *cobra.Command {
	return &cobra.Command{Use: "categories"}
}
