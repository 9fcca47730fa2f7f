// Package shootout implements the rules of the penalty shoot-out. Seats are 0 and 1.
package shootout

import "math/rand/v2"

// RegulationKickCount is the number of kicks per player before sudden death.
const RegulationKickCount = 5

// Direction is a part of the goal, seen from the penalty spot. It is empty if none was chosen.
type Direction string

// The directions.
const (
	Left   Direction = "left"
	Centre Direction = "centre"
	Right  Direction = "right"
)

// Outcome is the result of a kick.
type Outcome string

// The outcomes.
const (
	Goal Outcome = "goal"
	Save Outcome = "save"
	Miss Outcome = "miss"
)

// Kick is a completed kick.
type Kick struct {
	Shot Direction `json:"shot"`
	Dive Direction `json:"dive"`
}

// GetOutcome returns a miss if the shooter chose nothing, and a save if both chose the same.
func (k Kick) GetOutcome() Outcome {
	switch k.Shot {
	case "":
		return Miss
	case k.Dive:
		return Save
	default:
		return Goal
	}
}

// Game is a shoot-out in progress. The players shoot alternately.
type Game struct {
	FirstShooterSeat int    `json:"firstShooterSeat"`
	Kicks            []Kick `json:"kicks"`
	// Choices holds each seat's secret choice for the next kick.
	Choices [2]Direction `json:"choices"`
}

// NewGame picks the first shooter at random.
func NewGame(random *rand.Rand) Game {
	return Game{FirstShooterSeat: random.IntN(2)}
}

// GetShooterSeat returns the seat that takes the kick with the given index.
func (g *Game) GetShooterSeat(kickIndex int) int {
	return (g.FirstShooterSeat + kickIndex) % 2
}

// ChooseDirection records the choice of a seat that has none yet. The second choice takes the kick.
func (g *Game) ChooseDirection(seat int, direction Direction) {
	g.Choices[seat] = direction
	if g.Choices[1-seat] != "" {
		g.TakeKick()
	}
}

// TakeKick completes the kick with the choices made so far.
func (g *Game) TakeKick() {
	shooterSeat := g.GetShooterSeat(len(g.Kicks))
	g.Kicks = append(g.Kicks, Kick{Shot: g.Choices[shooterSeat], Dive: g.Choices[1-shooterSeat]})
	g.Choices = [2]Direction{}
}

// GetResult reports whether one seat leads by more than the other can still score.
func (g *Game) GetResult() (winnerSeat *int, isOver bool) {
	var goalCounts, kickCounts [2]int
	for index, kick := range g.Kicks {
		seat := g.GetShooterSeat(index)
		kickCounts[seat]++
		if kick.GetOutcome() == Goal {
			goalCounts[seat]++
		}
	}
	roundCount := max(RegulationKickCount, kickCounts[0], kickCounts[1])
	for seat := range 2 {
		if goalCounts[seat] > goalCounts[1-seat]+roundCount-kickCounts[1-seat] {
			return &seat, true
		}
	}
	return nil, false
}
