package friends

import (
	"context"
	"time"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/pagination"
)

// pairCondition selects the row of the users $1 and $2.
const pairCondition = `user_a = least($1::uuid, $2::uuid) AND user_b = greatest($1::uuid, $2::uuid)`

const deletedColumns = `id, user_a, user_b, status = 'accepted' AS was_accepted, updated_at`

type deletedFriendship struct {
	ID, UserA, UserB uuid.UUID
	WasAccepted      bool
	UpdatedAt        time.Time
}

func insertRequest(ctx context.Context, tx *database.Tx, requesterID, recipientID uuid.UUID) (uuid.UUID, error) {
	return database.QueryValue[uuid.UUID](ctx, tx, `
		INSERT INTO friendships (user_a, user_b, status, requested_by, updated_at)
		VALUES (least($1::uuid, $2::uuid), greatest($1::uuid, $2::uuid), 'pending', $1, $3) RETURNING id`,
		requesterID, recipientID, tx.Now)
}

func markAccepted(ctx context.Context, tx *database.Tx, firstID, secondID uuid.UUID) (uuid.UUID, error) {
	return database.QueryValue[uuid.UUID](ctx, tx,
		`UPDATE friendships SET status = 'accepted', updated_at = $3 WHERE `+pairCondition+` RETURNING id`,
		firstID, secondID, tx.Now)
}

func deletePair(ctx context.Context, tx *database.Tx, firstID, secondID uuid.UUID) ([]deletedFriendship, error) {
	return database.QueryRows[deletedFriendship](ctx, tx,
		`DELETE FROM friendships WHERE `+pairCondition+` RETURNING `+deletedColumns, firstID, secondID)
}

func deleteUserPairs(ctx context.Context, tx *database.Tx, userID uuid.UUID) ([]deletedFriendship, error) {
	return database.QueryRows[deletedFriendship](ctx, tx,
		`DELETE FROM friendships WHERE user_a = $1 OR user_b = $1 RETURNING `+deletedColumns, userID)
}

func listFriendships(ctx context.Context, q database.Querier, viewerID uuid.UUID, userIDs []uuid.UUID) ([]api.Friendship, error) {
	return database.QueryRows[api.Friendship](ctx, q, `
		SELECT other_id AS user_id, CASE
			WHEN status IS NULL THEN 'none'
			WHEN status = 'accepted' THEN 'friends'
			WHEN requested_by = $1 THEN 'requestSent'
			ELSE 'requestReceived'
		END AS state
		FROM unnest($2::uuid[]) WITH ORDINALITY AS listed (other_id, list_index)
		LEFT JOIN friendships ON user_a = least($1, other_id) AND user_b = greatest($1, other_id)
		ORDER BY list_index`,
		viewerID, userIDs)
}

func countFriends(ctx context.Context, q database.Querier, userID uuid.UUID) (int, error) {
	return database.QueryValue[int](ctx, q, `SELECT count(*) FROM friend_pairs WHERE user_id = $1`, userID)
}

func listFriends(ctx context.Context, q database.Querier, viewerID, userID uuid.UUID, request pagination.Request) (api.FriendPage, error) {
	type friendRow struct{ Friend api.UserSummary }
	rows, err := pagination.QueryNewestFirst[friendRow](ctx, q, request, `
		SELECT (SELECT summary FROM user_summaries WHERE id = friend_id) AS friend, accepted_at, position
		FROM friend_pairs
		WHERE user_id = $5 AND (accepted_at, position) < ($1, $2)
			AND friend_id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $4)
		ORDER BY accepted_at DESC, position DESC LIMIT $3`,
		viewerID, userID)
	page := api.FriendPage{Items: make([]api.UserSummary, len(rows.Items)), NextCursor: rows.NextCursor}
	for index, row := range rows.Items {
		page.Items[index] = row.Friend
	}
	return page, err
}

func listRequests(ctx context.Context, q database.Querier, userID uuid.UUID, direction api.FriendRequestDirection, request pagination.Request) (pagination.Page[api.FriendRequest], error) {
	return pagination.QueryNewestFirst[api.FriendRequest](ctx, q, request, `
		WITH own_friends AS MATERIALIZED (SELECT friend_id AS id FROM friend_pairs WHERE user_id = $4)
		SELECT (SELECT summary FROM user_summaries WHERE id = other_id) AS user,
			`+mutualFriendCount+` AS mutual_friend_count,
			updated_at AS created_at, updated_at, position
		FROM friendship_sides
		WHERE user_id = $4 AND status = 'pending' AND (requested_by = $4) = $5 AND (updated_at, position) < ($1, $2)
			AND other_id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $4)
		ORDER BY updated_at DESC, position DESC LIMIT $3`,
		userID, direction == api.FriendRequestDirectionSent)
}

func countReceivedRequests(ctx context.Context, q database.Querier, userID uuid.UUID) (int, error) {
	return database.QueryValue[int](ctx, q, `
		SELECT count(*) FROM friendship_sides
		WHERE user_id = $1 AND status = 'pending' AND requested_by <> $1
			AND other_id NOT IN (SELECT hidden_id FROM blocked_pairs WHERE viewer_id = $1)`,
		userID)
}
