// Package crosscutting holds the tests that cover every operation of the contract or every table, so a new
// feature is included without a test of its own: blocks, access, bad input and account deletion.
package crosscutting
