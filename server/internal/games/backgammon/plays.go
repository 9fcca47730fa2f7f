package backgammon

import "slices"

// Step is a stage of a turn. The paths from the first step to a step without options are exactly
// the legal plays. Move orders that reach the same position share a step.
type Step struct {
	Options []Option
	// playableDiceCount is the number of dice that every play from this step uses.
	playableDiceCount int
}

// Option is a move that begins or continues a legal play.
type Option struct {
	Move Move
	Next *Step
}

// unusedDice counts the unused dice of a roll by value.
type unusedDice [7]int8

type searchState struct {
	position Position
	dice     unusedDice
}

// ListPlayableDice returns the dice of a roll, four times for a double.
func ListPlayableDice(roll [2]int) []int {
	if roll[0] == roll[1] {
		return slices.Repeat(roll[:], 2)
	}
	return roll[:]
}

// FindPlays returns the first step of a turn. It has no options if the player must pass.
func FindPlays(position Position, roll [2]int) *Step {
	var dice unusedDice
	for _, die := range ListPlayableDice(roll) {
		dice[die]++
	}

	first := findStep(searchState{position, dice}, map[searchState]*Step{})
	if first.playableDiceCount == 1 {
		// Either die but not both can be played: the rules require the larger.
		largestDie := first.Options[0].Move.Die
		first.Options = slices.DeleteFunc(first.Options, func(option Option) bool { return option.Move.Die < largestDie })
	}
	return first
}

// findStep keeps the options that use the most dice, ordered by descending die.
func findStep(state searchState, visited map[searchState]*Step) *Step {
	if state.dice == (unusedDice{}) {
		return &Step{}
	}
	if step, isVisited := visited[state]; isVisited {
		return step
	}

	step := &Step{}
	for die, unusedCount := range slices.Backward(state.dice[:]) {
		if unusedCount == 0 {
			continue
		}
		remainingDice := state.dice
		remainingDice[die]--
		for _, move := range state.position.listMoves(die) {
			next := findStep(searchState{state.position.ApplyMove(move), remainingDice}, visited)
			step.addOption(Option{Move: move, Next: next})
		}
	}
	visited[state] = step
	return step
}

func (s *Step) addOption(option Option) {
	switch diceCount := option.Next.playableDiceCount + 1; {
	case diceCount > s.playableDiceCount:
		s.Options, s.playableDiceCount = []Option{option}, diceCount
	case diceCount == s.playableDiceCount:
		s.Options = append(s.Options, option)
	}
}
