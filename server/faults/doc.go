// Package faults holds the tests that kill, stop and restart real processes: the production binary,
// Redis and PostgreSQL. Each test starts the processes that it disturbs.
package faults
