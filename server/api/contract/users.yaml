paths:
  /me:
    get:
      operationId: getAccount
      x-access: incompleteProfile
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
  /me/setup:
    put:
      operationId: completeProfileSetup
      x-access: incompleteProfile
      description: Sets the username, which cannot change afterwards.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileSetupRequest' }
      responses:
        '200':
          description: The user with a completed profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
  /username-availability:
    get:
      operationId: getUsernameAvailability
      x-access: incompleteProfile
      parameters:
        - name: username
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 64 }
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=64' }
      responses:
        '200':
          description: Whether the normalized username is free.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UsernameAvailability' }
        default: { $ref: '#/components/responses/Error' }
  /users:
    get:
      operationId: searchUsers
      description: Finds other users by username or display name, ignoring case and diacritics.
      parameters:
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The best matches first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    UserID: { name: userId, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
    SearchQuery:
      name: query
      in: query
      required: true
      schema: { type: string, minLength: 1, maxLength: 100 }
      x-oapi-codegen-extra-tags: { validate: 'min=1,max=100' }
  schemas:
    ErrorCode:
      enum: [profileIncomplete, profileAlreadyComplete, usernameInvalid, usernameTaken]
    UserRole: { type: string, enum: [member, moderator] }
    UserStatus: { type: string, enum: [active, suspended, deleted] }
    UserSummary:
      description: A user as others see them. A deleted user has empty names and no avatar.
      type: object
      additionalProperties: false
      required: [id, username, displayName, rankTier, isDeleted]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        username: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string, description: Relative to the server address. }
        rankTier: { type: integer, minimum: 1, maximum: 16 }
        isDeleted: { type: boolean }
    UserList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UserSummary' } }
    Account:
      description: The signed-in user's own record. The names are empty until profile setup.
      type: object
      additionalProperties: false
      required:
        - id
        - phone
        - username
        - displayName
        - about
        - mood
        - points
        - rankTier
        - role
        - status
        - isProfileComplete
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/ID' }
        phone: { type: string }
        username: { type: string }
        displayName: { type: string }
        avatarUrl: { type: string, description: Relative to the server address. }
        about: { type: string }
        mood: { type: string }
        points: { type: integer }
        rankTier: { type: integer, minimum: 1, maximum: 16 }
        role: { $ref: '#/components/schemas/UserRole' }
        status: { $ref: '#/components/schemas/UserStatus' }
        isProfileComplete: { type: boolean }
        createdAt: { type: string, format: date-time }
    ProfileSetupRequest:
      type: object
      required: [username, displayName]
      properties:
        username:
          type: string
          description: 3 to 20 of a-z, 0-9 and _, after lower-casing and removal of a leading @.
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=64' }
        displayName:
          type: string
          minLength: 1
          maxLength: 40
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=40', normalize: singleLine }
        avatarId: { $ref: '#/components/schemas/ID' }
    UsernameAvailability:
      type: object
      additionalProperties: false
      required: [username, isAvailable]
      properties:
        username: { type: string }
        isAvailable: { type: boolean }
    UserEvent:
      oneOf: [{ $ref: '#/components/schemas/AccountChangedEvent' }]
    AccountChangedEvent:
      description: The user's points, rank or profile changed.
      type: object
      additionalProperties: false
      required: [type, account]
      properties:
        type: { type: string, enum: [account.changed] }
        account: { $ref: '#/components/schemas/Account' }
