package profiles_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/profiles"
	"floodlight/internal/testserver"
)

func TestVisitorsAreListedOnceLatestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner, returning, other := server.CreateUser(), server.CreateUser(), server.CreateUser()

	for _, visitor := range []*testserver.Client{returning, other, returning} {
		server.Clock.Advance(time.Minute)
		visitProfile(visitor, owner)
	}

	assert.Equal(t, []uuid.UUID{returning.ID, other.ID}, listVisitorIDs(owner))
}

func TestOwnVisitIsNotRecorded(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateUser()

	visitProfile(owner, owner)

	assert.Empty(t, listVisitorIDs(owner))
}

func TestOnlyOwnerSeesNewVisitorCount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner, visitor := server.CreateUser(), server.CreateUser()

	visitProfile(visitor, owner)

	assert.Equal(t, 1, getProfile(owner, owner).NewVisitorCount)
	assert.Zero(t, getProfile(visitor, owner).NewVisitorCount)
}

func TestVisitAfterSeenTimeStaysNew(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateUser()
	visitProfile(server.CreateUser(), owner)
	server.Clock.Advance(time.Second)
	visitProfile(server.CreateUser(), owner)

	owner.Put("/me/visits/seen", api.VisitsSeenRequest{SeenUntil: testserver.StartTime}).RequireSuccess()

	assert.Equal(t, 1, getProfile(owner, owner).NewVisitorCount)
}

func TestBlockHidesEarlierVisitsInBothDirections(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := server.CreateUser(), server.CreateUser()
	visitProfile(blocker, blocked)
	visitProfile(blocked, blocker)

	server.InsertBlock(blocker, blocked)

	for _, user := range []*testserver.Client{blocker, blocked} {
		assert.Empty(t, listVisitorIDs(user))
		assert.Zero(t, getProfile(user, user).NewVisitorCount)
	}
}

func TestBlockedUserCannotVisit(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocker, blocked := server.CreateUser(), server.CreateUser()
	server.InsertBlock(blocker, blocked)

	blocked.Put(getUserPath(blocker)+"/visit", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestDeleteVisitsRemovesBothDirections(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	leaving, other := server.CreateUser(), server.CreateUser()
	visitProfile(leaving, other)
	visitProfile(other, leaving)

	server.RunTransaction(func(ctx context.Context, tx *database.Tx) error { return profiles.DeleteVisits(ctx, tx, leaving.ID) })

	assert.Empty(t, listVisitorIDs(leaving))
	assert.Empty(t, listVisitorIDs(other))
}

func visitProfile(visitor, owner *testserver.Client) {
	visitor.Put(getUserPath(owner)+"/visit", nil).RequireSuccess()
}

func listVisitorIDs(owner *testserver.Client) []uuid.UUID {
	var ids []uuid.UUID
	for _, visit := range testserver.Decode[api.ProfileVisitPage](owner.Get("/me/visits")).Items {
		ids = append(ids, visit.Visitor.ID)
	}
	return ids
}
