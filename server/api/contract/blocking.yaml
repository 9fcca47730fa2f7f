paths:
  /blocks:
    get:
      operationId: listBlockedUsers
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The users whom the caller has blocked, latest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockedUserPage' }
        default: { $ref: '#/components/responses/Error' }
  /blocks/{userId}:
    put:
      operationId: blockUser
      description: |
        Hides the two users from each other, and ends their friendship and games. The blocked user is
        not told.
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '204': { description: The user is blocked. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockUser
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '204': { description: The caller's block is lifted. A block by the other user stays. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    BlockedUser:
      type: object
      additionalProperties: false
      required: [user, createdAt]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        createdAt: { type: string, format: date-time }
    BlockedUserPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/BlockedUser' } }
        nextCursor: { type: string }
    UserEvent:
      oneOf: [{ $ref: '#/components/schemas/BlockChangedEvent' }]
    BlockChangedEvent:
      description: The user blocked or unblocked somebody. Only the blocker's devices receive it.
      type: object
      additionalProperties: false
      required: [type, userId, isBlocked]
      properties:
        type: { type: string, enum: [block.changed] }
        userId: { $ref: '#/components/schemas/ID' }
        isBlocked: { type: boolean }
