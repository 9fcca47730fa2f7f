package demo

import (
	"time"

	"floodlight/internal/api"
)

var demoTopics = []demoTopic{
	{
		category: "Match day", author: "eva_l", age: 3 * day,
		title: "Under-18s beat Millbrook 4-2, and the left winger is ridiculous",
		body:  "Two goals, one assist and a nutmeg that made their coach laugh. Remember the name: Tayo Bankole.",
		replies: []demoReply{
			{80, "raj_n", "Lovely. Now let's all agree to tell nobody.", 1, noQuote},
		},
	},
	{
		category: "Match day", author: "zoe_h", age: 2 * day,
		title: "First derby in the North Stand: what do I need to know?",
		body:  "Moved over from the family end after six years. Be gentle.",
		replies: []demoReply{
			{10, "tom_v", "Tie your shoes properly.", 2, noQuote},
			{45, "kai_b", "Nobody sits in their actual seat. Nobody sits.", 0, noQuote},
		},
	},
	{
		category: "Match day", author: "bo_c", age: 26 * time.Hour,
		title: "Lost: blue and white bobble hat, block C",
		body:  "Knitted by my nan and unbeaten in eleven games. We all need it back.",
	},
	{
		category: "Transfers", author: "uma_r", age: 4 * day,
		title: "Done deal: Mensah signs until 2030",
		body:  "No release clause, according to the local paper. Best bit of business we will do all year.",
		replies: []demoReply{
			{5, "ana_s", "Framing the announcement photo. He looks like he's being held hostage but I don't care.", 0, noQuote},
		},
	},
	{
		category: "Kits and history", author: "tom_v", age: 6 * day, upvotes: 4,
		title:  "The 1994 away shirt",
		body:   "Found my dad's in the loft, still with the sponsor peeling off. Everyone hated it at the time and now it goes for more than a season ticket. Best thing we have ever worn?",
		photos: []string{"shirts.jpg"},
		replies: []demoReply{
			{35, "eva_l", "Looked like a bus seat then, looks like a bus seat now. I would sell a kidney for one.", 3, noQuote},
			{190, "dan_c", "We never won a game in it. Not one. Look it up.", 0, noQuote},
			{230, "tom_v", "Millbrook away, 1-0, off the keeper's backside. I was there and I will not be erased.", 2, quotesPrevious},
			{8330, "uma_r", "Club shop says a remake is coming in the summer. Start saving.", 0, noQuote},
		},
	},
	{
		category: "Kits and history", author: "layla_m", age: 4 * day,
		title: "Where does the lighthouse song come from?",
		body:  "I have been singing it for three seasons and only just realised I have no idea what it is about.",
		replies: []demoReply{
			{50, "dan_c", "Dockers' song from the 1920s. The second verse has been quietly retired, for reasons.", 2, noQuote},
			{75, "layla_m", "Well now I need to hear the second verse.", 0, quotesPrevious},
		},
	},
	{
		category: "Away days", author: "noor_h", age: 3 * day, upvotes: 2,
		title: "Coach for the cup tie at Redcliffe",
		body:  "Leaving the Anchor at 9 sharp, back around midnight. £22 each if we fill it, 14 seats left.\n\nPickup point: https://maps.example.org/anchor-car-park\n\nSharp means sharp, Kai.",
		replies: []demoReply{
			{12, "kai_b", "That was ONE time and I had the flag.", 3, quotesTopic},
			{95, "joe_p", "Two for me please. Is the away end still uncovered?", 0, noQuote},
			{110, "noor_h", "It is. Bring a coat, then bring another coat.", 1, quotesPrevious},
			{4190, "zoe_h", "One seat if there's any left 🙏", 0, noQuote},
		},
	},
	{
		category: "Away days", author: "ilker_9", age: 5 * day, upvotes: 3,
		title:  "İzmir derbisi: a trip report",
		body:   "Went home for the derby and took two friends from the North Stand. Flares at breakfast, a 0-0, and nobody sat down for four hours. They are still not speaking above a whisper.",
		photos: []string{"crowd.jpg"},
		replies: []demoReply{
			{140, "bo_c", "Best goalless draw of my life. My ears came back on Tuesday.", 1, noQuote},
		},
	},
	{
		category: "Tactics", author: "raj_n", age: 30 * time.Hour, upvotes: 3,
		title:  "Is the back three here to stay?",
		body:   "Five games, two conceded. The wing-backs are basically wingers and Okoro finally has someone to cover when he goes wandering. The catch is the space behind Lindqvist, which Northgate found twice before half-time.",
		photos: []string{"tactics.jpg"},
		replies: []demoReply{
			{25, "ana_s", "It only works because Mensah does the running of two people. The day he gets his fifth booking we find out.", 3, noQuote},
			{60, "leo_b", "He is on four, by the way. Sleep well everyone.", 0, quotesPrevious},
			{400, "max_featherstonhaugh", "I maintain that it is a back five with better marketing.", 0, noQuote},
			{1775, "maya_o", "Keep it for the away games. At home against a low block it's one defender too many.", 1, noQuote},
		},
	},
	{
		category: "Tactics", author: "ana_s", age: 9 * time.Hour,
		title: "That second-half press deserves its own thread",
		body:  "We won the ball in their third nine times after the break. Once in the first half. Whatever was said in that dressing room, bottle it.",
		replies: []demoReply{
			{45, "raj_n", "Little Ferreira stopped chasing the centre-back and just sat on their six. That was the whole trick.", 2, noQuote},
			{355, "tom_v", "And their keeper kicks like he's wearing wellies, which helped.", 0, noQuote},
		},
	},
	{
		category: "Transfers", author: "joe_p", age: 2 * day,
		title: "Lindqvist to Millbrook: anything in it?",
		body:  "My barber's cousin saw him at their training ground. I realise how that sounds.",
		replies: []demoReply{
			{8, "sam_r", "Your barber's cousin also had us signing a World Cup winner in August.", 3, noQuote},
			{15, "joe_p", "He said \"in talks\". He never said with us.", 0, quotesPrevious},
			{600, "eva_l", "He has two years left and just bought a house here. Relax.", 0, noQuote},
		},
	},
	{
		category: "Transfers", author: "maya_o", age: 5 * time.Hour, upvotes: 2,
		title: "Where do we need to spend in January?",
		body:  "Three weeks of the window left and apparently there is money for two. Pick as many as you like, the board won't listen anyway.",
		poll: &demoPoll{
			mode:    api.PollModeMulti,
			options: []string{"Left-back", "Back-up keeper", "Holding midfielder", "A proper number nine"},
			votes:   [][]int{{0, 1}, {0}, {0, 2}, {0, 1}, {1, 3}, {0, 2}, {0}},
		},
		replies: []demoReply{
			{20, "leo_b", "A left-back who is actually left-footed. I am a man of simple dreams.", 2, noQuote},
			{130, "noor_h", "Keeper. One injury and it's a 17-year-old or the kit man.", 0, noQuote},
			{296, "kai_b", "To be fair the kit man was decent in the charity game.", 0, quotesPrevious},
		},
	},
	{
		category: "Match day", author: "sam_r", age: 17 * time.Hour, upvotes: 2,
		title: "Player ratings from the derby",
		body:  "Adeyemi 9, Mensah 9, Ferreira 8, Okoro 7 (10 for the goal, 4 for the penalty). Everyone else gets an 8 because I am still in a good mood.",
		poll: &demoPoll{
			mode: api.PollModeSingle, duration: 12 * time.Hour,
			options: []string{"Adeyemi", "Mensah", "Okoro"},
			votes:   [][]int{{0}, {1}, {0}, {0}, {1}},
		},
		replies: []demoReply{
			{30, "zoe_h", "Harsh on the keeper. That save at 1-1 is the game.", 0, noQuote},
			{955, "dan_c", "Referee: 3. And two of those are for the final whistle.", 0, noQuote},
		},
	},
	{
		category: "Match day", author: "ines_d", age: 2 * time.Hour, upvotes: 5,
		title: "Who starts up front on Saturday?",
		body:  "Three fit strikers for the first time since August. Pick one and make your case.",
		poll: &demoPoll{
			mode: api.PollModeSingle, duration: 2*day + 3*time.Hour,
			options: []string{"The academy kid", "The captain", "False nine"},
			votes:   [][]int{{0}, {1}, {0}, {0}, {2}, {1}, {0}, {0}, {1}, {0}, {2}, {1}, {0}},
		},
		replies: []demoReply{
			{40, "sam_r", "You cannot drop the captain for a cup tie.", 2, noQuote},
			{70, "leo_b", "You can when the kid has five in four.", 4, quotesPrevious},
			{95, "maya_o", "Play them both and let Redcliffe worry about it.", 1, noQuote},
			{114, "uma_r", "Whoever voted false nine, show yourself. I only want to talk.", 0, noQuote},
		},
	},
}
