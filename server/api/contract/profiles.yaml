paths:
  /users/{userId}/profile:
    get:
      operationId: getProfile
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '200':
          description: The user's profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /users/{userId}/visit:
    put:
      operationId: recordProfileVisit
      description: A visit to one's own profile is not recorded.
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '204': { description: The signed-in user is the profile's latest visitor. }
        default: { $ref: '#/components/responses/Error' }
  /me/profile:
    put:
      operationId: updateProfile
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileUpdateRequest' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
  /me/visits:
    get:
      operationId: listProfileVisits
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One item per visitor of the signed-in user's profile, latest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProfileVisitPage' }
        default: { $ref: '#/components/responses/Error' }
  /me/visits/seen:
    put:
      operationId: markProfileVisitsSeen
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitsSeenRequest' }
      responses:
        '204': { description: The visits up to `seenUntil` are no longer new. }
        default: { $ref: '#/components/responses/Error' }
  /me/point-entries:
    get:
      operationId: listPointEntries
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The signed-in user's points ledger, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PointEntryPage' }
        default: { $ref: '#/components/responses/Error' }
  /rank-rules:
    get:
      operationId: getRankRules
      responses:
        '200':
          description: The rank tiers and the fixed awards.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RankRules' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Profile:
      type: object
      additionalProperties: false
      required:
        - user
        - mood
        - about
        - role
        - points
        - tierMinPoints
        - trophyCount
        - friendCount
        - topicCount
        - replyCount
        - newVisitorCount
        - isFriend
        - createdAt
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        mood: { type: string }
        about: { type: string }
        role: { $ref: '#/components/schemas/UserRole' }
        points: { type: integer }
        tierMinPoints: { type: integer }
        nextTierMinPoints: { type: integer, description: Absent in the highest tier. }
        weeklyRank: { type: integer, description: Absent with a popularity score of 0 this week. }
        trophyCount: { type: integer }
        friendCount: { type: integer, description: Without the users hidden from the viewer. }
        topicCount: { type: integer }
        replyCount: { type: integer }
        newVisitorCount: { type: integer, description: "At most 100, and 0 on another's profile." }
        isFriend: { type: boolean }
        createdAt: { type: string, format: date-time }
    ProfileUpdateRequest:
      description: The avatar stays as it is unless `avatarId` or `removeAvatar` is given.
      type: object
      required: [displayName, mood, about]
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 40
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=40', normalize: singleLine }
        mood:
          type: string
          maxLength: 40
          x-oapi-codegen-extra-tags: { validate: 'max=40', normalize: singleLine }
        about:
          type: string
          maxLength: 500
          x-oapi-codegen-extra-tags: { validate: 'max=500' }
        avatarId: { $ref: '#/components/schemas/ID' }
        removeAvatar: { type: boolean, x-go-type-skip-optional-pointer: true }
    ProfileVisit:
      type: object
      additionalProperties: false
      required: [visitor, lastVisitedAt, isNew]
      properties:
        visitor: { $ref: '#/components/schemas/UserSummary' }
        lastVisitedAt: { type: string, format: date-time }
        isNew: { type: boolean }
    ProfileVisitPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ProfileVisit' } }
        nextCursor: { type: string }
    VisitsSeenRequest:
      type: object
      required: [seenUntil]
      properties:
        seenUntil:
          type: string
          format: date-time
          description: The `lastVisitedAt` of the latest visit that was shown.
    PointReason: { type: string, enum: [topic, reply, upvote, gameWin, giftCode] }
    PointEntry:
      type: object
      additionalProperties: false
      required: [id, amount, reason, createdAt]
      properties:
        id: { type: integer, format: int64 }
        amount: { type: integer, description: Negative for a reversal. }
        reason: { $ref: '#/components/schemas/PointReason' }
        topic: { $ref: '#/components/schemas/PointEntryTopic' }
        createdAt: { type: string, format: date-time }
    PointEntryTopic:
      description: Where the points were earned, while the user can see that topic.
      type: object
      additionalProperties: false
      required: [id, title]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        title: { type: string }
        replySequence: { type: integer }
    PointEntryPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PointEntry' } }
        nextCursor: { type: string }
    RankRules:
      type: object
      additionalProperties: false
      required: [tiers, awards]
      properties:
        tiers: { type: array, items: { $ref: '#/components/schemas/RankTier' } }
        awards: { type: array, items: { $ref: '#/components/schemas/PointAward' } }
    RankTier:
      type: object
      additionalProperties: false
      required: [tier, minPoints]
      properties:
        tier: { type: integer, minimum: 1, maximum: 16 }
        minPoints: { type: integer }
    PointAward:
      type: object
      additionalProperties: false
      required: [reason, amount]
      properties:
        reason: { $ref: '#/components/schemas/PointReason' }
        amount: { type: integer }
