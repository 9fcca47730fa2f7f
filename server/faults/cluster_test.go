package faults_test

import (
	"context"
	"crypto/rand"
	"log"
	"maps"
	"os"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"floodlight/dev/fakes"
	"floodlight/dev/logins"
	"floodlight/dev/process"
	"floodlight/internal/api"
	"floodlight/internal/auth"
	"floodlight/internal/database"
	"floodlight/internal/media/mediatest"
	"floodlight/internal/pubsub"
	"floodlight/internal/testserver"
)

var binaryPath string

// cluster is the storage and gateways that the instances of one test share.
type cluster struct {
	t         *testing.T
	db        *database.DB
	redis     *redisServer
	bucket    *mediatest.Bucket
	sms       *fakes.SmsSender
	push      *fakes.PushSender
	issuer    logins.Issuer
	variables map[string]string
}

// instance is one process of the production binary.
type instance struct {
	*process.Server
	*cluster
	variables map[string]string
}

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "floodlight-faults")
	if err == nil {
		binaryPath, err = process.BuildBinary(context.Background(), outputDirectory)
	}
	if err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(outputDirectory)
	m.Run()
}

func createCluster(t *testing.T) *cluster {
	return createClusterOn(t, testserver.CreateDatabase(t))
}

func createClusterOn(t *testing.T, databaseURL string) *cluster {
	c := &cluster{t: t, redis: startRedis(t), bucket: mediatest.StartBucket(t), sms: &fakes.SmsSender{}, push: &fakes.PushSender{}}
	var err error
	c.db, err = database.Open(t.Context(), databaseURL, clockwork.NewRealClock(), pubsub.NewLocalBus())
	require.NoError(t, err)
	t.Cleanup(c.db.Close)
	secret := rand.Text() + rand.Text()
	c.issuer = logins.Issuer{DB: c.db, Auth: auth.NewService(c.db, auth.Options{Secret: secret})}
	gateway := process.StartGateway(c.sms, c.push)
	t.Cleanup(gateway.Close)
	c.variables = map[string]string{
		"DATABASE_URL":             databaseURL,
		"REDIS_URL":                c.redis.getURL(),
		"TOKEN_SECRET":             secret,
		"SMS_GATEWAY_URL":          gateway.URL + "/sms",
		"PUSH_GATEWAY_URL":         gateway.URL + "/push",
		"S3_ENDPOINT":              c.bucket.Settings.Endpoint.String(),
		"S3_BUCKET":                c.bucket.Settings.Bucket,
		"S3_ACCESS_KEY":            c.bucket.Settings.AccessKey,
		"S3_SECRET_KEY":            c.bucket.Settings.SecretKey,
		"AUDIO_UDP_PORT":           "0",
		"AUDIO_TCP_PORT":           "0",
		"USER_REQUESTS_PER_MINUTE": "1000000",
	}
	return c
}

func (c *cluster) startInstance() *instance {
	address, err := process.FindFreeAddress()
	require.NoError(c.t, err)
	started := &instance{cluster: c, variables: maps.Clone(c.variables)}
	started.variables["HTTP_ADDRESS"] = address
	started.start()
	return started
}

// start runs a new process on the instance's address.
func (i *instance) start() {
	server, err := process.StartServer(i.t.Context(), binaryPath, i.variables, i.t.Output())
	require.NoError(i.t, err)
	i.Server = server
	// The exit status of a killed process is always an error.
	i.t.Cleanup(func() { _ = server.Stop(os.Kill) })
}

func (i *instance) kill() {
	require.ErrorContains(i.t, i.Stop(os.Kill), "killed")
}

func (i *instance) createUser() *testserver.Client {
	session, err := i.issuer.CreateUser(i.t.Context(), logins.Profile{})
	require.NoError(i.t, err)
	return testserver.NewClient(i.t, i.URL, session)
}

// moveUser returns the same session, with its requests and sockets going to this instance.
func (i *instance) moveUser(user *testserver.Client) *testserver.Client {
	return testserver.NewClient(i.t, i.URL, api.Session{Token: user.API.Token, User: user.Account})
}

func (c *cluster) executeSQL(sql string, arguments ...any) {
	_, err := c.db.Exec(c.t.Context(), sql, arguments...)
	require.NoError(c.t, err)
}

// waitForSQL waits until a query returns true.
func (c *cluster) waitForSQL(sql string, arguments ...any) {
	testserver.WaitUntil(c.t, sql, func() bool {
		isTrue, err := database.QueryValue[bool](c.t.Context(), c.db, sql, arguments...)
		return err == nil && isTrue
	})
}

// waitForSubscribers waits until count instances receive wake-ups.
func (c *cluster) waitForSubscribers(count int64) {
	client, err := pubsub.OpenRedis(c.redis.getURL())
	require.NoError(c.t, err)
	defer client.Close()
	const channel = "floodlight:bus"
	testserver.WaitUntil(c.t, "the instances subscribe", func() bool {
		return client.PubSubNumSub(c.t.Context(), channel).Val()[channel] == count
	})
}
