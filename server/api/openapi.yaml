openapi: 3.0.3
info:
  title: Floodlight API
  version: 0.1.0
  description: |
    HTTP operations and WebSocket messages of the Floodlight server.

    `openapi.yaml` is the merge of the files in `contract/`: mappings are merged and lists are
    concatenated. Edit those files and run `npm run generate`.

    - Every operation needs the bearer token of a user with a completed profile, unless it declares
      `security: []` or an `x-access` of `incompleteProfile` or `moderator`.
    - Strings are trimmed and CRLF becomes LF before validation. Lengths count Unicode code points.
    - A creating request carries a client-generated UUID. Repeating it returns the first result.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      security: []
      responses:
        '204':
          description: The server and its database are ready.
        default:
          $ref: '#/components/responses/Error'
    head:
      operationId: headHealth
      security: []
      responses:
        '204':
          description: The server and its database are ready.
        default:
          description: The database is unreachable.
  /operator:
    get:
      operationId: getOperator
      security: []
      responses:
        '200':
          description: The operator of this deployment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Operator'
        default:
          $ref: '#/components/responses/Error'
  /auth/request-code:
    post:
      operationId: requestCode
      security: []
      description: Sends a 6-digit code by SMS, at most once in 60 s and 5 times an hour.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RequestCodeRequest'
      responses:
        '200':
          description: The code was sent.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CodeDelivery'
        default:
          $ref: '#/components/responses/Error'
  /auth/verify:
    post:
      operationId: verifyCode
      security: []
      description: Checks the newest code, then signs in or deletes the account, by `purpose`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
      responses:
        '200':
          description: The user is signed in.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        '204':
          description: The account is deleted.
        default:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      x-access: incompleteProfile
      responses:
        '204':
          description: The token is revoked and its sockets are closed.
        default:
          $ref: '#/components/responses/Error'
  /media:
    post:
      operationId: uploadImage
      x-access: incompleteProfile
      description: |
        Stores a JPEG, PNG or WebP image of up to 10 MB. An upload that is not attached to content
        within 24 hours is deleted.
      parameters:
        - name: id
          in: query
          description: The client-generated id of the image. Without it the server generates one.
          schema: {$ref: '#/components/schemas/ID'}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '201':
          description: The stored image.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Image'
        default:
          $ref: '#/components/responses/Error'
  /media/{fileName}:
    get:
      operationId: getImageFile
      description: A private image needs the token of a user who may see it; others need no token.
      security: [{}, {bearerAuth: []}]
      x-access: incompleteProfile
      parameters:
        - {name: fileName, in: path, required: true, schema: {type: string}}
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Notifications, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
        default:
          $ref: '#/components/responses/Error'
  /notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      responses:
        '200':
          description: The number of unread notifications.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
        default:
          $ref: '#/components/responses/Error'
  /notifications/read:
    put:
      operationId: markAllNotificationsRead
      responses:
        '204':
          description: Every notification is read.
        default:
          $ref: '#/components/responses/Error'
  /notifications/{notificationId}/read:
    put:
      operationId: markNotificationRead
      parameters:
        - {name: notificationId, in: path, required: true, schema: {$ref: '#/components/schemas/ID'}}
      responses:
        '204':
          description: The notification is read.
        default:
          $ref: '#/components/responses/Error'
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      responses:
        '200':
          description: The user's settings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: updateNotificationSettings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationSettings'
      responses:
        '204':
          description: The settings are stored.
        default:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: getAccount
      x-access: incompleteProfile
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          $ref: '#/components/responses/Error'
  /me/setup:
    put:
      operationId: completeProfileSetup
      x-access: incompleteProfile
      description: Sets the username, which cannot change afterwards.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileSetupRequest'
      responses:
        '200':
          description: The user with a completed profile.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          $ref: '#/components/responses/Error'
  /username-availability:
    get:
      operationId: getUsernameAvailability
      x-access: incompleteProfile
      parameters:
        - name: username
          in: query
          required: true
          schema: {type: string, minLength: 1, maxLength: 64}
          x-oapi-codegen-extra-tags: {validate: 'min=1,max=64'}
      responses:
        '200':
          description: Whether the normalized username is free.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UsernameAvailability'
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/UserList'
        default:
          $ref: '#/components/responses/Error'
# Messages of the WebSocket at /realtime. Features extend the three unions and ChannelKind.
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        maxLength: 200
      x-oapi-codegen-extra-tags:
        validate: 'omitnil,max=200'
    Limit:
      name: limit
      in: query
      description: The page size, 20 by default.
      schema:
        type: integer
        minimum: 1
        maximum: 100
      x-oapi-codegen-extra-tags:
        validate: 'omitnil,min=1,max=100'
    UserID:
      name: userId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ID'
    SearchQuery:
      name: query
      in: query
      required: true
      schema:
        type: string
        minLength: 1
        maxLength: 100
      x-oapi-codegen-extra-tags:
        validate: 'min=1,max=100'
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
  schemas:
    ID:
      type: string
      format: uuid
    Operator:
      type: object
      additionalProperties: false
      required: [contactEmail]
      properties:
        contactEmail:
          type: string
    ErrorCode:
      type: string
      enum:
        - invalidRequest
        - requestTooLarge
        - unauthenticated
        - forbidden
        - notFound
        - idConflict
        - rateLimited
        - unavailable
        - internal
        - phoneInvalid
        - phoneOnHold
        - codeMalformed
        - codeIncorrect
        - codeExpired
        - codeLocked
        - codeResendTooSoon
        - codeHourlyLimit
        - smsUnavailable
        - suspended
        - imageTooLarge
        - imageTooManyPixels
        - imageFormatUnsupported
        - imageCorrupt
        - imageUnavailable
        - profileIncomplete
        - profileAlreadyComplete
        - usernameInvalid
        - usernameTaken
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: A technical description that is not shown to users.
        field:
          type: string
          description: The invalid field or parameter.
        retryAfterSeconds:
          type: integer
          description: Set with status 429.
        attemptsLeft:
          type: integer
          description: Set with `codeIncorrect`.
        suspendedUntil:
          type: string
          format: date-time
          description: Set with `suspended`.
        permanent:
          type: boolean
          description: Set with `suspended`.
        availableAt:
          type: string
          format: date-time
          description: Set with `phoneOnHold`.
    CodePurpose:
      type: string
      enum: [signIn, accountDeletion]
    RequestCodeRequest:
      type: object
      required: [phone]
      properties:
        phone:
          type: string
          description: An international number; spacing, punctuation and script are normalized.
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=64'
        purpose:
          allOf: [{$ref: '#/components/schemas/CodePurpose'}]
          x-oapi-codegen-extra-tags:
            validate: 'omitnil,enum'
        requestId:
          $ref: '#/components/schemas/ID'
    CodeDelivery:
      type: object
      additionalProperties: false
      required: [phone, resendAfterSeconds, expiresAt]
      properties:
        phone:
          type: string
          description: The number in E.164 form.
        resendAfterSeconds:
          type: integer
        expiresAt:
          type: string
          format: date-time
    VerifyCodeRequest:
      type: object
      required: [phone, code]
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=64'
        code:
          type: string
          description: Six digits of any script; separators are ignored.
          minLength: 1
          maxLength: 32
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=32'
        purpose:
          allOf: [{$ref: '#/components/schemas/CodePurpose'}]
          x-oapi-codegen-extra-tags:
            validate: 'omitnil,enum'
        requestId:
          $ref: '#/components/schemas/ID'
    Session:
      type: object
      additionalProperties: false
      required: [token, user]
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/Account'
    Image:
      type: object
      additionalProperties: false
      required: [id, url, thumbnailUrl, width, height, isPrivate]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        url:
          type: string
          description: Relative to the server address.
        thumbnailUrl:
          type: string
          description: Relative to the server address.
        width:
          type: integer
        height:
          type: integer
        isPrivate:
          type: boolean
          description: Whether both URLs need the bearer token.
    NotificationType:
      type: string
      enum:
        - message
        - topicReply
        - quote
        - roomStarted
        - roomDeleted
        - friendRequest
        - friendAccepted
        - like
        - comment
        - trophy
        - gameChallenge
        - gameStarted
        - contentRemoved
    NotificationCategory:
      type: string
      enum: [messages, forum, rooms, friends, feed, trophies, games]
    NotificationSettings:
      type: object
      additionalProperties: false
      required: [mutedCategories]
      properties:
        mutedCategories:
          type: array
          description: Notifications of these categories are listed, but raise no alert.
          maxItems: 7
          items:
            $ref: '#/components/schemas/NotificationCategory'
          x-oapi-codegen-extra-tags:
            validate: 'required,max=7,dive,enum'
    Notification:
      description: Repeats for one target are grouped until read; the fields describe the latest.
      type: object
      additionalProperties: false
      required: [id, type, title, body, count, targetRoute, read, createdAt]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        type:
          $ref: '#/components/schemas/NotificationType'
        actor:
          $ref: '#/components/schemas/UserSummary'
        title:
          type: string
        body:
          type: string
        count:
          type: integer
        targetRoute:
          type: string
          example: /topics/0b0e7c1e-6f0a-4d53-9a55-3f1f5a1c2d10?reply=12
        read:
          type: boolean
        createdAt:
          type: string
          format: date-time
    NotificationPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type: string
    UnreadCount:
      type: object
      additionalProperties: false
      required: [count]
      properties:
        count:
          type: integer
    UserEvent:
      oneOf:
        - $ref: '#/components/schemas/NotificationReceivedEvent'
        - $ref: '#/components/schemas/NotificationChangedEvent'
        - {$ref: '#/components/schemas/AccountChangedEvent'}
      description: An event of the durable user stream, with its content as of delivery.
    NotificationReceivedEvent:
      description: A notification was created, or a repeat was added to it.
      type: object
      additionalProperties: false
      required: [type, notification, isMuted]
      properties:
        type:
          type: string
          enum: [notification.received]
        notification:
          $ref: '#/components/schemas/Notification'
        isMuted:
          type: boolean
    NotificationChangedEvent:
      description: A notification was read, edited or deleted. It raises no alert.
      type: object
      additionalProperties: false
      required: [type, notificationId]
      properties:
        type:
          type: string
          enum: [notification.changed]
        notificationId:
          $ref: '#/components/schemas/ID'
        notification:
          description: Absent if the notification was deleted.
          allOf: [{$ref: '#/components/schemas/Notification'}]
    ClientMessage:
      oneOf:
        - $ref: '#/components/schemas/AuthenticateMessage'
        - $ref: '#/components/schemas/PingMessage'
        - $ref: '#/components/schemas/SubscribeMessage'
        - $ref: '#/components/schemas/UnsubscribeMessage'
    ServerMessage:
      oneOf:
        - $ref: '#/components/schemas/ReadyMessage'
        - $ref: '#/components/schemas/PongMessage'
        - $ref: '#/components/schemas/EventMessage'
        - $ref: '#/components/schemas/FailureMessage'
    ChannelKind:
      type: string
      enum: [room, topic]
    Channel:
      type: object
      additionalProperties: false
      required: [kind, id]
      properties:
        kind:
          $ref: '#/components/schemas/ChannelKind'
        id:
          $ref: '#/components/schemas/ID'
    AuthenticateMessage:
      description: The first message. The server closes with 4401 if the token is not valid.
      type: object
      required: [type, token]
      properties:
        type:
          type: string
          enum: [authenticate]
        token:
          type: string
        lastEventId:
          type: integer
          format: int64
          description: The stream resumes after this event. Without it, only new events are sent.
    PingMessage:
      description: The heartbeat. The server closes a socket that is silent for 60 s.
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum: [ping]
    SubscribeMessage:
      type: object
      required: [type, channel]
      properties:
        type:
          type: string
          enum: [subscribe]
        channel:
          $ref: '#/components/schemas/Channel'
    UnsubscribeMessage:
      type: object
      required: [type, channel]
      properties:
        type:
          type: string
          enum: [unsubscribe]
        channel:
          $ref: '#/components/schemas/Channel'
    ReadyMessage:
      type: object
      additionalProperties: false
      required: [type, lastEventId, isReloadRequired, serverTime]
      properties:
        type:
          type: string
          enum: [ready]
        lastEventId:
          type: integer
          format: int64
          description: Events follow after this id.
        isReloadRequired:
          type: boolean
          description: Events were missed and cannot be sent.
        serverTime:
          type: string
          format: date-time
    PongMessage:
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type:
          type: string
          enum: [pong]
    EventMessage:
      description: Ids ascend, and skip events whose content the user can no longer see.
      type: object
      additionalProperties: false
      required: [type, id, event]
      properties:
        type:
          type: string
          enum: [event]
        id:
          type: integer
          format: int64
        event:
          allOf: [{$ref: '#/components/schemas/UserEvent'}]
          x-go-type: any
    FailureMessage:
      description: A client message was refused. The socket stays open.
      type: object
      additionalProperties: false
      required: [type, messageType, error]
      properties:
        type:
          type: string
          enum: [failure]
        messageType:
          type: string
          description: The `type` of the refused message.
        channel:
          $ref: '#/components/schemas/Channel'
        error:
          $ref: '#/components/schemas/Error'
    UserRole:
      type: string
      enum: [member, moderator]
    UserStatus:
      type: string
      enum: [active, suspended, deleted]
    UserSummary:
      description: A user as others see them. A deleted user has empty names and no avatar.
      type: object
      additionalProperties: false
      required: [id, username, displayName, rankTier, isDeleted]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        username:
          type: string
        displayName:
          type: string
        avatarUrl:
          type: string
          description: Relative to the server address.
        rankTier:
          type: integer
          minimum: 1
          maximum: 16
        isDeleted:
          type: boolean
    UserList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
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
        id:
          $ref: '#/components/schemas/ID'
        phone:
          type: string
        username:
          type: string
        displayName:
          type: string
        avatarUrl:
          type: string
          description: Relative to the server address.
        about:
          type: string
        mood:
          type: string
        points:
          type: integer
        rankTier:
          type: integer
          minimum: 1
          maximum: 16
        role:
          $ref: '#/components/schemas/UserRole'
        status:
          $ref: '#/components/schemas/UserStatus'
        isProfileComplete:
          type: boolean
        createdAt:
          type: string
          format: date-time
    ProfileSetupRequest:
      type: object
      required: [username, displayName]
      properties:
        username:
          type: string
          description: 3 to 20 of a-z, 0-9 and _, after lower-casing and removal of a leading @.
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=64'
        displayName:
          type: string
          minLength: 1
          maxLength: 40
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=40'
        avatarId:
          $ref: '#/components/schemas/ID'
    UsernameAvailability:
      type: object
      additionalProperties: false
      required: [username, isAvailable]
      properties:
        username:
          type: string
        isAvailable:
          type: boolean
    AccountChangedEvent:
      description: The user's points, rank or profile changed.
      type: object
      additionalProperties: false
      required: [type, account]
      properties:
        type:
          type: string
          enum: [account.changed]
        account:
          $ref: '#/components/schemas/Account'
