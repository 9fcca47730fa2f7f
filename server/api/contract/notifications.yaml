paths:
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
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Error' }
  /notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      responses:
        '200':
          description: The number of unread notifications, up to 100.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCount' }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    put:
      operationId: markAllNotificationsRead
      responses:
        '204': { description: Every notification is read. }
        default: { $ref: '#/components/responses/Error' }
  /notifications/{notificationId}/read:
    put:
      operationId: markNotificationRead
      parameters:
        - {
            name: notificationId,
            in: path,
            required: true,
            schema: { $ref: '#/components/schemas/ID' },
          }
      responses:
        '204': { description: The notification is read. }
        default: { $ref: '#/components/responses/Error' }
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      responses:
        '200':
          description: The user's settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateNotificationSettings
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSettings' }
      responses:
        '204': { description: The settings are stored. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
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
          items: { $ref: '#/components/schemas/NotificationCategory' }
          x-oapi-codegen-extra-tags: { validate: 'max=7' }
    Notification:
      description: Repeats for one target are grouped until read; the fields describe the latest.
      type: object
      additionalProperties: false
      required: [id, type, title, body, count, targetRoute, read, createdAt]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        type: { $ref: '#/components/schemas/NotificationType' }
        actor: { $ref: '#/components/schemas/UserSummary' }
        title: { type: string }
        body: { type: string }
        count: { type: integer }
        targetRoute:
          { type: string, example: /topics/0b0e7c1e-6f0a-4d53-9a55-3f1f5a1c2d10?reply=12 }
        read: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string }
    UnreadCount:
      type: object
      additionalProperties: false
      required: [count]
      properties:
        count: { type: integer }
    UserEvent:
      oneOf:
        - $ref: '#/components/schemas/NotificationReceivedEvent'
        - $ref: '#/components/schemas/NotificationChangedEvent'
    NotificationReceivedEvent:
      description: A notification was created, or a repeat was added to it.
      type: object
      additionalProperties: false
      required: [type, notification, isMuted]
      properties:
        type: { type: string, enum: [notification.received] }
        notification: { $ref: '#/components/schemas/Notification' }
        isMuted: { type: boolean }
    NotificationChangedEvent:
      description: A notification was read, edited or deleted. It raises no alert.
      type: object
      additionalProperties: false
      required: [type, notificationId]
      properties:
        type: { type: string, enum: [notification.changed] }
        notificationId: { $ref: '#/components/schemas/ID' }
        notification:
          description: Absent if the notification was deleted.
          allOf: [{ $ref: '#/components/schemas/Notification' }]
