package main

import "github.com/spf13/cobra"

func newGiftCodesCommand() *cobra.Command {
	return &cobra.Command{Use: "gift-codes"}
}
