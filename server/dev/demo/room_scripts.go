package demo

import "time"

// roomScript describes a live demo room. Its audience is a range of audienceNames: a co-host, then
// those with a raised hand, then listeners.
type roomScript struct {
	title, categoryName string
	age                 time.Duration
	// isInTopic attaches the room to the most recently active topic of its category.
	isInTopic        bool
	hostUsername     string
	speakerUsernames []string
	audienceNames    []string
	handSubjects     []string
	chatLines        []string
}

var roomScripts = []roomScript{
	{
		title: "Half-time: what changes?", categoryName: "Match day", age: 47 * time.Minute, isInTopic: true,
		hostUsername: "leo_b", speakerUsernames: []string{"tom_v", "noor_h", "kai_b", "ana_s"},
		audienceNames: []string{
			"Priya Shah", "Callum Reid", "Amara Diallo", "Jonas Weber", "Mei Tanaka", "Owen Pryce",
			"Sofia Rossi", "Tariq Aziz", "Freya Holm", "Diego Mora", "Nia Clarke", "Piotr Zielak",
			"Hana Novak", "Femi Adeyemi", "Chloe Marsh", "Yusuf Demir", "Greta Lind", "Marco Bellini",
			"Aisha Khan", "Rory Quinn", "Lena Vogel", "Theo Baptiste",
		},
		handSubjects: []string{"Go to a back three", "That was never a penalty", ""},
		chatLines: []string{
			"Their left back is on a yellow. Run at him.",
			"We need fresh legs in midfield",
			"Best half of the season and still level 😩",
			"The away end has not stopped singing",
			"Keep the shape, the goal will come",
			"Northgate look tired to me",
		},
	},
	{
		title: "Deadline day: rumours, ranked from solid to silly", categoryName: "Transfers", age: 19 * time.Minute,
		hostUsername: "raj_n", speakerUsernames: []string{"eva_l"},
		audienceNames: []string{
			"Isla Grant", "Mateo Cruz", "Sana Malik", "Ben Ashby", "Ingrid Dahl", "Kofi Mensah",
			"Lucia Vega", "Arjun Mehta", "Niamh Doyle", "Emil Strand",
		},
		handSubjects: []string{"The Redcliffe winger"},
		chatLines: []string{
			"My cousin saw him at the airport, so it is done",
			"A loan with an option is the sensible move",
			"We need a keeper more than another winger",
		},
	},
	{
		title: "Why our corners finally work", categoryName: "Tactics", age: 8 * time.Minute,
		hostUsername:  "uma_r",
		audienceNames: []string{"Oscar Finch", "Zara Noble", "Hugo Martel", "Tess Whitlow", "Idris Bello"},
		chatLines:     []string{"Watch the block at the near post", "Inswingers from both sides changed everything"},
	},
}

// scheduledRoomScript describes a scheduled demo room.
type scheduledRoomScript struct {
	title, categoryName string
	lead                time.Duration
	hostUsername        string
	remindedUsernames   []string
}

var scheduledRoomScripts = []scheduledRoomScript{
	{"Full-time phone-in", "Match day", 2 * time.Hour, "sam_r", []string{"maya_o", "leo_b", "tom_v", "zoe_h"}},
	{"Millbrook away: coaches, tickets and pubs", "Away days", day, "maya_o", []string{"joe_p", "bo_c", "dan_c"}},
	{"The best and worst Harbour shirts ever", "Kits and history", 3 * day, "zoe_h", []string{"ana_s"}},
}
