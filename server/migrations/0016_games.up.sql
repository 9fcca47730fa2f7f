-- A challenge is a game in the state 'waiting'. Arrays are indexed by seat; the first player is the
-- challenger, or the one who waited in the queue.
CREATE TABLE games (
  id uuid PRIMARY KEY,
  position bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL CHECK (type IN ('backgammon', 'penaltyShootout', 'fourInARow')),
  first_player_id uuid NOT NULL REFERENCES users,
  second_player_id uuid NOT NULL REFERENCES users CHECK (second_player_id <> first_player_id),
  rematch_of_id uuid REFERENCES games,
  state text NOT NULL CHECK (state IN ('waiting', 'active', 'finished', 'abandoned')),
  -- Increases with every change.
  version integer NOT NULL,
  -- The version at which the current turn began. Both players act in one turn of a shoot-out.
  turn_version integer NOT NULL,
  -- The Game struct of the type's rule package. NULL until the game starts.
  board jsonb,
  -- The end of the challenge, the turn or the forced pass. NULL once the game has ended.
  deadline timestamptz CHECK ((deadline IS NULL) = (state IN ('finished', 'abandoned'))),
  timeout_counts integer[] NOT NULL,
  has_had_turn boolean[] NOT NULL,
  winner_id uuid REFERENCES users,
  end_reason text,
  created_at timestamptz NOT NULL,
  ended_at timestamptz
);
CREATE INDEX games_deadline_index ON games (deadline) WHERE deadline IS NOT NULL;
CREATE INDEX games_first_player_index ON games (first_player_id, ended_at);
CREATE INDEX games_second_player_index ON games (second_player_id, ended_at);
CREATE INDEX games_winner_index ON games (winner_id) WHERE winner_id IS NOT NULL;
CREATE INDEX games_rematch_index ON games (rematch_of_id) WHERE rematch_of_id IS NOT NULL;

-- Each user's latest request to join the queue. It outlives the wait, so that a repeat of the request
-- cannot queue the user again.
CREATE TABLE game_queue_entries (
  user_id uuid PRIMARY KEY REFERENCES users,
  request_id uuid NOT NULL,
  type text NOT NULL,
  joined_at timestamptz NOT NULL,
  -- NULL once the user has been paired or has left.
  expires_at timestamptz,
  game_id uuid REFERENCES games
);
CREATE INDEX game_queue_waiting_index ON game_queue_entries (type, expires_at) WHERE expires_at IS NOT NULL;
