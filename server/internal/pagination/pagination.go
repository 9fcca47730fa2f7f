// Package pagination pages lists that are sorted by time, with keyset cursors.
package pagination

import (
	"context"
	"encoding/base64"
	"encoding/binary"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"floodlight/internal/apierror"
	"floodlight/internal/database"
)

const defaultLimit = 20

// ArgumentCount is the number of arguments that precede those of a paged query.
const ArgumentCount = 3

// MaxBadgeCount bounds the count behind a badge, which shows "99+".
const MaxBadgeCount = 100

var (
	earliestTime = time.Unix(0, 0)
	latestTime   = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)
)

// position holds the sort values of a row: its time, and an identity column that breaks ties.
type position struct {
	time time.Time
	key  int64
}

// Request holds a client's cursor and limit parameters.
type Request struct {
	Cursor *string
	Limit  *int
}

// GetLimit returns the requested page size or the default. The contract bounds it.
func (r Request) GetLimit() int {
	if r.Limit == nil {
		return defaultLimit
	}
	return *r.Limit
}

// Page converts to any of the contract's page types: api.NotificationPage(page).
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// QueryNewestFirst returns one page. The query's last two columns are its sort values, and its own
// arguments start at $4:
//
//	SELECT …, created_at, position FROM comments
//	WHERE (created_at, position) < ($1, $2) AND feed_item_id = $4
//	ORDER BY created_at DESC, position DESC LIMIT $3
func QueryNewestFirst[T any](ctx context.Context, q database.Querier, request Request, sql string, arguments ...any) (Page[T], error) {
	return queryPage[T](ctx, q, request, position{time: latestTime}, sql, arguments)
}

// QueryOldestFirst is QueryNewestFirst for a query that compares with > and sorts ascending.
func QueryOldestFirst[T any](ctx context.Context, q database.Querier, request Request, sql string, arguments ...any) (Page[T], error) {
	return queryPage[T](ctx, q, request, position{time: earliestTime}, sql, arguments)
}

func queryPage[T any](ctx context.Context, q database.Querier, request Request, start position, sql string, arguments []any) (Page[T], error) {
	if request.Cursor != nil {
		var err error
		if start, err = decodeCursor(*request.Cursor); err != nil {
			return Page[T]{}, err
		}
	}
	// One row more than the limit shows whether another page follows.
	limit := request.GetLimit()
	rows, err := q.Query(ctx, sql, append([]any{start.time, start.key, limit + 1}, arguments...)...)
	if err != nil {
		return Page[T]{}, err
	}
	sorted, positions := &sortedRow{CollectableRow: rows}, make([]position, 0, limit+1)
	items, err := pgx.AppendRows(make([]T, 0, limit+1), rows, func(pgx.CollectableRow) (T, error) {
		item, err := pgx.RowToStructByNameLax[T](sorted)
		positions = append(positions, sorted.position)
		return item, err
	})
	if err != nil || len(items) <= limit {
		return Page[T]{Items: items}, err
	}
	return Page[T]{Items: items[:limit], NextCursor: new(encodeCursor(positions[limit-1]))}, nil
}

// sortedRow scans the last two columns into position and exposes only the others.
type sortedRow struct {
	pgx.CollectableRow
	position position
}

func (r *sortedRow) FieldDescriptions() []pgconn.FieldDescription {
	fields := r.CollectableRow.FieldDescriptions()
	return fields[:len(fields)-2]
}

func (r *sortedRow) Scan(destinations ...any) error {
	return r.CollectableRow.Scan(append(destinations, &r.position.time, &r.position.key)...)
}

func encodeCursor(p position) string {
	encoded := binary.BigEndian.AppendUint64(nil, uint64(p.time.UnixMicro()))
	encoded = binary.BigEndian.AppendUint64(encoded, uint64(p.key))
	return base64.RawURLEncoding.EncodeToString(encoded)
}

func decodeCursor(cursor string) (position, error) {
	invalid := apierror.InvalidField("cursor", "is not the nextCursor of a page")
	decoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || len(decoded) != 16 {
		return position{}, invalid
	}
	microseconds := binary.BigEndian.Uint64(decoded)
	if microseconds > uint64(latestTime.UnixMicro()) {
		return position{}, invalid
	}
	return position{
		time: time.UnixMicro(int64(microseconds)),
		key:  int64(binary.BigEndian.Uint64(decoded[8:])),
	}, nil
}
