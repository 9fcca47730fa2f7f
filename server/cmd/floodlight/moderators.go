package main

import "github.com/spf13/cobra"

func newModeratorsCommand() *cobra.Command {
	return &cobra.Command{Use: "moderators"}
}
