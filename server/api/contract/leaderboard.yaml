paths:
  /leaderboard:
    get:
      operationId: getLeaderboard
      description: |
        Ranks the users that the viewer can see by popularity: upvotes received + likes received +
        3 × friends. Equal scores share a rank, and a score of 0 has none.
      parameters:
        - name: period
          in: query
          required: true
          schema: { $ref: '#/components/schemas/LeaderboardPeriod' }
      responses:
        '200':
          description: The top 100 and the signed-in user's standing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Leaderboard' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    LeaderboardPeriod: { type: string, enum: [week, allTime] }
    Leaderboard:
      type: object
      additionalProperties: false
      required: [entries, own, friendWeight, weekEndsAt]
      properties:
        entries: { type: array, items: { $ref: '#/components/schemas/LeaderboardEntry' } }
        own: { $ref: '#/components/schemas/LeaderboardStanding' }
        friendWeight: { type: integer, description: What one friend adds to a score. }
        weekEndsAt: { type: string, format: date-time }
    LeaderboardEntry:
      type: object
      additionalProperties: false
      required: [rank, user, score]
      properties:
        rank: { type: integer }
        user: { $ref: '#/components/schemas/UserSummary' }
        score: { type: integer }
    LeaderboardStanding:
      type: object
      additionalProperties: false
      required: [score, upvoteCount, likeCount, friendCount]
      properties:
        rank: { type: integer }
        score: { type: integer }
        upvoteCount: { type: integer }
        likeCount: { type: integer }
        friendCount: { type: integer }
