package jobs

import (
	"context"
	"fmt"
	"time"
)

const pruningBatchSize = 10_000

// HandlePruning deletes, once per interval, the rows of table whose timeColumn is at least retention
// old. Each batch commits, so a run that reaches the task timeout still shrinks the backlog.
func (r *Runner) HandlePruning(table, timeColumn string, retention, interval time.Duration) {
	statement := fmt.Sprintf(`
		DELETE FROM %[1]s
		WHERE %[2]s <= $1 AND ctid = ANY (ARRAY(SELECT ctid FROM %[1]s WHERE %[2]s <= $1 LIMIT %[3]d))`,
		table, timeColumn, pruningBatchSize)
	r.HandlePeriodic("prune:"+table, interval, func(ctx context.Context) error {
		cutoff := r.db.Now().Add(-retention)
		for {
			result, err := r.db.Exec(ctx, statement, cutoff)
			if err != nil || result.RowsAffected() < pruningBatchSize {
				return err
			}
		}
	})
}
