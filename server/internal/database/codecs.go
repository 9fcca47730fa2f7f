package database

import (
	"context"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
)

// registerCodecs makes a connection scan times in UTC, convert UUIDs without a string in between, and
// decode json columns with encoding/json/v2, which takes half the time of the first version.
func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	types := connection.TypeMap()
	pgxuuid.Register(types)
	types.RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC}})
	types.RegisterType(&pgtype.Type{Name: "json", OID: pgtype.JSONOID, Codec: &pgtype.JSONCodec{
		Marshal:   func(value any) ([]byte, error) { return json.Marshal(value) },
		Unmarshal: func(data []byte, value any) error { return json.Unmarshal(data, value) },
	}})
	return nil
}
