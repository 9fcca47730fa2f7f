// Package demo fills an empty database with a fictional community.
//
// It calls the API of a temporary instance whose clock it sets back, so the data obeys every rule of
// the product. The clubs (Harbour, Northgate, Redcliffe, Millbrook Athletic) and people are invented.
package demo

import (
	"context"
	"errors"
	"fmt"
	"net"
	"time"

	"github.com/jonboulle/clockwork"

	"floodlight/dev/apiclient"
	"floodlight/dev/fakes"
	"floodlight/dev/logins"
	"floodlight/internal/app"
	"floodlight/internal/config"
	"floodlight/internal/database"
)

// SeedEmptyDatabase adds the demo data, unless the database already has users.
func SeedEmptyDatabase(ctx context.Context, settings config.Config) (err error) {
	settings.AudioUDPPort, settings.AudioTCPPort = 0, 0
	settings.UserRequestsPerMinute = 1_000_000
	clock := clockwork.NewFakeClockAt(time.Now())
	instance, err := app.New(ctx, settings, app.Dependencies{Clock: clock, SmsSender: &fakes.SmsSender{}})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return err
	}
	instanceCtx, stopInstance := context.WithCancel(ctx)
	served := make(chan error)
	go func() { served <- instance.Serve(instanceCtx, listener) }()
	defer func() {
		apiclient.CloseIdleConnections()
		stopInstance()
		err = errors.Join(err, <-served)
	}()

	hasUsers, err := database.QueryValue[bool](ctx, instance.DB, `SELECT EXISTS (SELECT FROM users)`)
	if err != nil || hasUsers {
		return err
	}
	return seedCommunity(&community{
		ctx:       ctx,
		db:        instance.DB,
		issuer:    logins.Issuer{DB: instance.DB, Auth: instance.Auth},
		baseURL:   "http://" + listener.Addr().String(),
		clock:     clock,
		startedAt: clock.Now(),
		members:   map[string]*member{},
	})
}

// seedCommunity turns the panic of a failed step into an error, which keeps the steps readable.
func seedCommunity(c *community) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("%v", recovered)
		}
	}()
	seedMembers(c)
	seedFriends(c)
	seedProfiles(c)
	seedForum(c)
	seedFeed(c)
	seedAlbums(c)
	seedMessages(c)
	seedRooms(c)
	seedGames(c)
	seedGiftCodes(c)
	seedReports(c)
	return nil
}
