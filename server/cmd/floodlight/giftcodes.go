package main

import (
	"context"
	"fmt"
	"io"
	"strconv"
	"strings"
	"text/tabwriter"
	"time"

	"github.com/spf13/cobra"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/giftcodes"
)

func newGiftCodesCommand() *cobra.Command {
	command := &cobra.Command{Use: "gift-codes", Short: "Create, list and revoke gift codes"}
	command.AddCommand(newCreateGiftCodeCommand(), newListGiftCodesCommand(), newRevokeGiftCodeCommand())
	return command
}

func newCreateGiftCodeCommand() *cobra.Command {
	var code, trophyCode string
	var pointAmount, maxUses int
	var validDayCount uint16
	command := &cobra.Command{
		Use:     "create",
		Short:   "Create a code that gives points or a trophy",
		Example: "  floodlight gift-codes create --code DERBY-DAY --points 50 --max-uses 500 --valid-days 7",
		Args:    cobra.NoArgs,
		RunE: runWithDatabase(func(ctx context.Context, db *database.DB, command *cobra.Command, _ []string) error {
			draft := giftcodes.GiftCode{
				Code:        code,
				RewardType:  api.GiftRewardTypePoints,
				RewardValue: strconv.Itoa(pointAmount),
				MaxUses:     maxUses,
				ExpiresAt:   db.Now().AddDate(0, 0, int(validDayCount)),
			}
			if command.Flags().Changed("trophy") {
				draft.RewardType, draft.RewardValue = api.GiftRewardTypeTrophy, trophyCode
			}
			created, err := giftcodes.CreateCode(ctx, db, draft)
			if err != nil {
				return err
			}
			return printGiftCodes(command.OutOrStdout(), db.Now(), created)
		}),
	}
	flags := command.Flags()
	flags.StringVar(&code, "code", "", "6 to 32 letters and digits (default: 12 random ones)")
	flags.IntVar(&pointAmount, "points", 0, "the points that the code gives")
	flags.StringVar(&trophyCode, "trophy", "", "the trophy that the code gives: "+strings.Join(giftcodes.ListTrophyCodes(), ", "))
	flags.IntVar(&maxUses, "max-uses", 1, "how many users can redeem the code")
	flags.Uint16Var(&validDayCount, "valid-days", 30, "the days until the code expires")
	command.MarkFlagsOneRequired("points", "trophy")
	command.MarkFlagsMutuallyExclusive("points", "trophy")
	return command
}

func newListGiftCodesCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list",
		Short: "List every code, newest first",
		Args:  cobra.NoArgs,
		RunE: runWithDatabase(func(ctx context.Context, db *database.DB, command *cobra.Command, _ []string) error {
			codes, err := giftcodes.ListCodes(ctx, db)
			if err != nil {
				return err
			}
			return printGiftCodes(command.OutOrStdout(), db.Now(), codes...)
		}),
	}
}

func newRevokeGiftCodeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "revoke CODE",
		Short: "End a code now; the rewards that it has given stay",
		Args:  cobra.ExactArgs(1),
		RunE: runWithDatabase(func(ctx context.Context, db *database.DB, _ *cobra.Command, arguments []string) error {
			return giftcodes.RevokeCode(ctx, db, arguments[0])
		}),
	}
}

func printGiftCodes(output io.Writer, now time.Time, codes ...giftcodes.GiftCode) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "CODE\tREWARD\tUSES\tEXPIRES\tSTATUS")
	for _, code := range codes {
		fmt.Fprintf(table, "%s\t%s %s\t%d/%d\t%s\t%s\n", code.Code, code.RewardValue, code.RewardType,
			code.UsedCount, code.MaxUses, code.ExpiresAt.Format(time.RFC3339), code.GetStatus(now))
	}
	return table.Flush()
}
