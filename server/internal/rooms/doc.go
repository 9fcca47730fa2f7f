// Package rooms implements live audio rooms. docs/audio.md describes the design.
//
// PostgreSQL holds all of a room's state. A [Service] command locks the room, writes the changed
// rows with the room's next version, and publishes a wake-up.
//
// [Live] is the part that runs in memory, with up to two goroutines per room on each instance.
// A channel worker exists where sockets subscribe to the room: it reads the rows with newer versions
// and broadcasts them. An audio worker exists where offers arrive: the one that holds the room's lease
// turns the same rows into permits for the relay, and the others forward offers to it. Both also poll,
// so a lost wake-up only delays them. When Live.Run's context ends, the workers close their
// connections and release their leases, and then the relay closes.
package rooms
