package rooms

import (
	"context"

	"github.com/google/uuid"

	"floodlight/internal/database"
)

// leaseDuration survives two missed renewals, and leaves clients most of their 30 s after a crash.
const leaseDuration = 3 * pollInterval

// claimLease takes or renews a live room's lease unless another instance holds it, and returns the
// holder. It returns nil if the room is not live.
func claimLease(ctx context.Context, q database.Querier, roomID, instanceID uuid.UUID) (*uuid.UUID, error) {
	return database.FindValue[uuid.UUID](ctx, q, `
		INSERT INTO room_audio_leases AS lease (room_id, instance_id, expires_at)
		SELECT id, $2, now() + $3 FROM rooms WHERE id = $1 AND state = 'live'
		ON CONFLICT (room_id) DO UPDATE SET
			instance_id = CASE WHEN lease.expires_at < now() THEN $2 ELSE lease.instance_id END,
			expires_at = CASE WHEN lease.expires_at < now() OR lease.instance_id = $2
				THEN excluded.expires_at ELSE lease.expires_at END
		RETURNING instance_id`, roomID, instanceID, leaseDuration)
}

func releaseLease(ctx context.Context, q database.Querier, roomID, instanceID uuid.UUID) error {
	_, err := q.Exec(ctx, `DELETE FROM room_audio_leases WHERE room_id = $1 AND instance_id = $2`, roomID, instanceID)
	return err
}
