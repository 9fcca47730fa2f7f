// Package feed holds photo posts with their likes and comments, and forum activity, and lists both as
// a user's feed or timeline.
package feed
