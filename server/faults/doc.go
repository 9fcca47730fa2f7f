// Package faults holds the tests that kill, stop and restart real processes: the production binary,
// Redis and PostgreSQL. Others make the media store, a gateway or a client fail. Each test starts the
// processes that it stops.
package faults
