# Games. Every game is described from the viewer's side, and is `notFound` for anyone but its players
# and while one of them blocks the other.
#
# A command names the `version` that the user saw. It fails with `gameChanged` if that turn is over,
# so a repeat, or a race with the deadline, applies once.
paths:
  /game-lobby:
    get:
      operationId: getGameLobby
      responses:
        '200':
          description: The user's games and queue entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GameLobby' }
        default: { $ref: '#/components/responses/Error' }
  /game-queue:
    put:
      operationId: joinGameQueue
      description: |
        Pairs the user with whoever has waited longest for the type, or waits for up to 10 minutes.
        It replaces the user's wait for another type.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/JoinGameQueueRequest' }
      responses:
        '200':
          description: The wait, or the game that it led to.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GameQueueStatus' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: leaveGameQueue
      responses:
        '204': { description: The user is not in the queue. }
        default: { $ref: '#/components/responses/Error' }
  /games:
    post:
      operationId: createGameChallenge
      description: |
        Challenges a friend, or the opponent of an ended game, for 5 minutes. If the two already have
        a game or challenge of the type, that is the result; the opponent's challenge is accepted.
        Errors: `opponentNotFriend`, `rematchDeclined`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateGameChallengeRequest' }
      responses:
        '201':
          description: The game.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Game' }
        default: { $ref: '#/components/responses/Error' }
  /games/{gameId}:
    parameters: [{ $ref: '#/components/parameters/GameID' }]
    get:
      operationId: getGame
      responses:
        '200':
          description: The game.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Game' }
        default: { $ref: '#/components/responses/Error' }
  /games/{gameId}/accept:
    parameters: [{ $ref: '#/components/parameters/GameID' }]
    post:
      operationId: acceptGameChallenge
      description: |
        The challenged user only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GameCommand' }
      responses:
        '200':
          description: The started game.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Game' }
        default: { $ref: '#/components/responses/Error' }
  /games/{gameId}/decline:
    parameters: [{ $ref: '#/components/parameters/GameID' }]
    post:
      operationId: declineGameChallenge
      description: |
        The challenged user only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GameCommand' }
      responses:
        '200':
          description: The abandoned game.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Game' }
        default: { $ref: '#/components/responses/Error' }
  /games/{gameId}/cancel:
    parameters: [{ $ref: '#/components/parameters/GameID' }]
    post:
      operationId: cancelGameChallenge
      description: |
        The challenger only.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GameCommand' }
      responses:
        '200':
          description: The abandoned game.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Game' }
        default: { $ref: '#/components/responses/Error' }
  /games/{gameId}/moves:
    parameters: [{ $ref: '#/components/parameters/GameID' }]
    post:
      operationId: playGameMove
      description: |
        Plays the user's whole turn. Errors: `notYourTurn`, `illegalMove`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GameMoveRequest' }
      responses:
        '200':
          description: The game after the move.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Game' }
        default: { $ref: '#/components/responses/Error' }
  /games/{gameId}/resign:
    parameters: [{ $ref: '#/components/parameters/GameID' }]
    post:
      operationId: resignGame
      description: |
        The opponent wins if both players have had a turn. Otherwise the game is abandoned.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GameCommand' }
      responses:
        '200':
          description: The ended game.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Game' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    GameID: { name: gameId, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
  schemas:
    ErrorCode:
      enum: [gameChanged, notYourTurn, illegalMove, opponentNotFriend, rematchDeclined]
    GameType: { type: string, enum: [backgammon, penaltyShootout, fourInARow] }
    GameState: { type: string, enum: [waiting, active, finished, abandoned] }
    GameEndReason:
      type: string
      description: '`forfeited` follows a suspension or an account deletion.'
      enum: [completed, resigned, timedOut, forfeited, declined, cancelled, expired]
    GameOutcome: { type: string, enum: [won, lost, drawn, abandoned] }
    Game:
      type: object
      additionalProperties: false
      required: [id, type, state, version, viewer, opponent, isChallenger, canAbandon, rules]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        type: { $ref: '#/components/schemas/GameType' }
        state: { $ref: '#/components/schemas/GameState' }
        version: { type: integer, description: Increases with every change. }
        viewer: { $ref: '#/components/schemas/GamePlayer' }
        opponent: { $ref: '#/components/schemas/GamePlayer' }
        isChallenger: { type: boolean }
        canAbandon: { type: boolean, description: Resigning now would leave no winner. }
        deadline:
          type: string
          format: date-time
          description: The end of the challenge, the turn or the forced pass.
        rules: { $ref: '#/components/schemas/GameRules' }
        board: { $ref: '#/components/schemas/GameBoard' }
        result: { $ref: '#/components/schemas/GameResult' }
    GamePlayer:
      type: object
      additionalProperties: false
      required: [user, timeoutCount, isToMove]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        timeoutCount: { type: integer }
        isToMove: { type: boolean, description: The turn waits for this player's move. }
    GameRules:
      type: object
      additionalProperties: false
      required: [turnSeconds, forfeitTimeoutCount, winPoints]
      properties:
        turnSeconds: { type: integer }
        forfeitTimeoutCount: { type: integer }
        winPoints: { type: integer }
    GameResult:
      type: object
      additionalProperties: false
      required: [outcome, reason, endedAt]
      properties:
        outcome: { $ref: '#/components/schemas/GameOutcome' }
        reason: { $ref: '#/components/schemas/GameEndReason' }
        endedAt: { type: string, format: date-time }
    GameBoard:
      description: Holds the member that the game's type names. Absent before the start and in the lobby.
      type: object
      additionalProperties: false
      properties:
        backgammon: { $ref: '#/components/schemas/BackgammonBoard' }
        penaltyShootout: { $ref: '#/components/schemas/ShootoutBoard' }
        fourInARow: { $ref: '#/components/schemas/FourInARowBoard' }
    BackgammonSide:
      description: |
        Checker counts in that side's own numbering: index 0 is borne off, 1 to 24 are the points
        (1 to 6 the home board), and 25 is the bar.
      type: array
      minItems: 26
      maxItems: 26
      items: { type: integer }
    BackgammonMove:
      description: '`from` and `to` are indexes of the moving side.'
      type: object
      additionalProperties: false
      required: [from, to, die, isHit]
      properties:
        from: { type: integer }
        to: { type: integer }
        die: { type: integer }
        isHit: { type: boolean }
    BackgammonOption:
      type: object
      additionalProperties: false
      required: [move]
      properties:
        move: { $ref: '#/components/schemas/BackgammonMove' }
        nextStepIndex: { type: integer, description: Absent if the move completes the play. }
    BackgammonBoard:
      type: object
      additionalProperties: false
      required: [viewerSide, opponentSide, isViewerOnRoll, dice, isForcedPass, lastMoves, steps]
      properties:
        viewerSide: { $ref: '#/components/schemas/BackgammonSide' }
        opponentSide: { $ref: '#/components/schemas/BackgammonSide' }
        isViewerOnRoll: { type: boolean }
        dice:
          description: The dice to play, so four for a double. Empty once the game has ended.
          type: array
          items: { type: integer }
        isForcedPass:
          type: boolean
          description: The roll has no legal move, and the server passes at the deadline.
        lastMoves:
          description: The previous play of the side that is not on roll.
          type: array
          items: { $ref: '#/components/schemas/BackgammonMove' }
        steps:
          description: |
            The viewer's legal plays, or empty if the viewer is not to move. A play takes an option of
            step 0, then one of the step that it names, until an option names none.
          type: array
          items: { type: array, items: { $ref: '#/components/schemas/BackgammonOption' } }
    ShootoutDirection:
      description: Seen from the penalty spot, for the keeper too.
      type: string
      enum: [left, centre, right]
    ShootoutOutcome: { type: string, enum: [goal, save, miss] }
    ShootoutKick:
      description: '`shot` or `dive` is absent if that player timed out.'
      type: object
      additionalProperties: false
      required: [isViewerShooter, outcome]
      properties:
        isViewerShooter: { type: boolean }
        shot: { $ref: '#/components/schemas/ShootoutDirection' }
        dive: { $ref: '#/components/schemas/ShootoutDirection' }
        outcome: { $ref: '#/components/schemas/ShootoutOutcome' }
    ShootoutBoard:
      type: object
      additionalProperties: false
      required: [kicks, regulationKickCount, isViewerShooter]
      properties:
        kicks: { type: array, items: { $ref: '#/components/schemas/ShootoutKick' } }
        regulationKickCount: { type: integer, description: 'Per player, before sudden death.' }
        isViewerShooter: { type: boolean, description: The viewer takes the next kick. }
        viewerChoice: { $ref: '#/components/schemas/ShootoutDirection' }
    FourInARowDisc:
      description: Column 0 is the left and row 0 the bottom.
      type: object
      additionalProperties: false
      required: [column, row, isOwn, isWinning]
      properties:
        column: { type: integer }
        row: { type: integer }
        isOwn: { type: boolean }
        isWinning: { type: boolean }
    FourInARowBoard:
      type: object
      additionalProperties: false
      required: [discs, legalDrops]
      properties:
        discs:
          description: In the order of play.
          type: array
          items: { $ref: '#/components/schemas/FourInARowDisc' }
        legalDrops:
          description: The discs that the viewer can play now.
          type: array
          items: { $ref: '#/components/schemas/FourInARowDisc' }
    GameLobby:
      type: object
      additionalProperties: false
      required: [challenges, activeGames, recentResults]
      properties:
        queueEntry: { $ref: '#/components/schemas/GameQueueEntry' }
        challenges: { type: array, items: { $ref: '#/components/schemas/Game' } }
        activeGames: { type: array, items: { $ref: '#/components/schemas/Game' } }
        recentResults:
          description: The 20 latest ended games that had started, newest first.
          type: array
          items: { $ref: '#/components/schemas/Game' }
    GameQueueEntry:
      type: object
      additionalProperties: false
      required: [type, joinedAt, expiresAt]
      properties:
        type: { $ref: '#/components/schemas/GameType' }
        joinedAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    GameQueueStatus:
      description: '`entry` while the user waits, `gameId` once paired, and neither after leaving.'
      type: object
      additionalProperties: false
      properties:
        entry: { $ref: '#/components/schemas/GameQueueEntry' }
        gameId: { $ref: '#/components/schemas/ID' }
    JoinGameQueueRequest:
      type: object
      required: [id, type]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        type: { $ref: '#/components/schemas/GameType' }
    CreateGameChallengeRequest:
      type: object
      required: [id, type, opponentId]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        type: { $ref: '#/components/schemas/GameType' }
        opponentId: { $ref: '#/components/schemas/ID' }
        rematchOfId: { $ref: '#/components/schemas/ID' }
    GameCommand:
      type: object
      required: [version]
      properties:
        version:
          type: integer
          minimum: 1
          maximum: 1000000
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=1000000' }
    BackgammonMoveChoice:
      type: object
      required: [from, die]
      properties:
        from:
          type: integer
          minimum: 1
          maximum: 25
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=25' }
        die:
          type: integer
          minimum: 1
          maximum: 6
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=6' }
    GameMoveRequest:
      description: Backgammon takes `moves`, the shoot-out `direction`, and four in a row `column`.
      type: object
      required: [version]
      properties:
        version:
          type: integer
          minimum: 1
          maximum: 1000000
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=1000000' }
        moves:
          type: array
          maxItems: 4
          items: { $ref: '#/components/schemas/BackgammonMoveChoice' }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=4,dive' }
        direction: { $ref: '#/components/schemas/ShootoutDirection' }
        column:
          type: integer
          minimum: 0
          maximum: 6
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=6' }
    UserEvent:
      oneOf:
        - $ref: '#/components/schemas/GameChangedEvent'
        - $ref: '#/components/schemas/GameQueueChangedEvent'
    GameChangedEvent:
      description: '`game` is absent if the user can no longer see it.'
      type: object
      additionalProperties: false
      required: [type, gameId]
      properties:
        type: { type: string, enum: [game.changed] }
        gameId: { $ref: '#/components/schemas/ID' }
        game: { $ref: '#/components/schemas/Game' }
    GameQueueChangedEvent:
      type: object
      additionalProperties: false
      required: [type, status]
      properties:
        type: { type: string, enum: [gameQueue.changed] }
        status: { $ref: '#/components/schemas/GameQueueStatus' }
