paths:
  /friendships:
    get:
      operationId: listFriendships
      parameters:
        - name: userIds
          in: query
          required: true
          schema: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/ID' } }
          x-oapi-codegen-extra-tags: { validate: 'max=100' }
      responses:
        '200':
          description: One friendship for each of `userIds`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendshipList' }
        default: { $ref: '#/components/responses/Error' }
  /friend-requests:
    get:
      operationId: listFriendRequests
      parameters:
        - name: direction
          in: query
          required: true
          schema: { $ref: '#/components/schemas/FriendRequestDirection' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Pending requests, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendRequestPage' }
        default: { $ref: '#/components/responses/Error' }
  /friend-requests/count:
    get:
      operationId: getFriendRequestCount
      responses:
        '200':
          description: The number of pending requests that the user has received.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendRequestCount' }
        default: { $ref: '#/components/responses/Error' }
  /friend-requests/{userId}:
    put:
      operationId: sendFriendRequest
      description: If the other user has already sent a request, the two become friends.
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '200':
          description: The resulting friendship.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Friendship' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteFriendRequest
      description: Cancels a sent request or declines a received one. It never ends a friendship.
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '200':
          description: The resulting friendship.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Friendship' }
        default: { $ref: '#/components/responses/Error' }
  /friends/{userId}:
    put:
      operationId: acceptFriendRequest
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '200':
          description: The resulting friendship.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Friendship' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeFriend
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '200':
          description: The resulting friendship.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Friendship' }
        default: { $ref: '#/components/responses/Error' }
  /friend-suggestions:
    get:
      operationId: listFriendSuggestions
      responses:
        '200':
          description: Friends of friends, then recently active users.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendSuggestionList' }
        default: { $ref: '#/components/responses/Error' }
  /users/{userId}/friends:
    get:
      operationId: listFriends
      parameters:
        - $ref: '#/components/parameters/UserID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The user's friends, latest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendPage' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum: [friendRequestMissing]
    FriendshipState: { type: string, enum: [none, requestSent, requestReceived, friends] }
    FriendRequestDirection: { type: string, enum: [received, sent] }
    Friendship:
      description: How the signed-in user is related to another user.
      type: object
      additionalProperties: false
      required: [userId, state]
      properties:
        userId: { $ref: '#/components/schemas/ID' }
        state: { $ref: '#/components/schemas/FriendshipState' }
    FriendshipList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Friendship' } }
    FriendPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UserSummary' } }
        nextCursor: { type: string }
    FriendRequest:
      type: object
      additionalProperties: false
      required: [user, mutualFriendCount, createdAt]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        mutualFriendCount: { type: integer }
        createdAt: { type: string, format: date-time }
    FriendRequestPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FriendRequest' } }
        nextCursor: { type: string }
    FriendRequestCount:
      type: object
      additionalProperties: false
      required: [count]
      properties:
        count: { type: integer }
    FriendSuggestion:
      type: object
      additionalProperties: false
      required: [user, mutualFriendCount]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        mutualFriendCount: { type: integer }
    FriendSuggestionList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FriendSuggestion' } }
    UserEvent:
      oneOf: [{ $ref: '#/components/schemas/FriendshipChangedEvent' }]
    FriendshipChangedEvent:
      type: object
      additionalProperties: false
      required: [type, friendship]
      properties:
        type: { type: string, enum: [friendship.changed] }
        friendship: { $ref: '#/components/schemas/Friendship' }
