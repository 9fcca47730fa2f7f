# A conversation is addressed by its other member, the peer. A block in either direction gives 404.
paths:
  /conversations:
    get:
      operationId: listConversations
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Conversations, by latest message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationPage' }
        default: { $ref: '#/components/responses/Error' }
  /conversations/unread-count:
    get:
      operationId: getUnreadMessageCount
      responses:
        '200':
          description: The number of unread messages in all conversations, up to 100.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadCount' }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{userId}:
    get:
      operationId: getThread
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '200':
          description: The peer, and the conversation if a message has been sent.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{userId}/messages:
    get:
      operationId: listMessages
      parameters:
        - $ref: '#/components/parameters/UserID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Messages, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendMessage
      description: Refused with `recipientUnavailable` after a block or the recipient's deletion.
      parameters:
        - $ref: '#/components/parameters/UserID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SendMessageRequest' }
      responses:
        '201':
          description: The stored message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Error' }
  /conversations/{userId}/read:
    put:
      operationId: markConversationRead
      description: Advances the read position, which never moves back.
      parameters:
        - $ref: '#/components/parameters/UserID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MarkConversationReadRequest' }
      responses:
        '204': { description: The messages up to the position are read. }
        default: { $ref: '#/components/responses/Error' }
  /messages/{messageId}:
    patch:
      operationId: editMessage
      parameters:
        - $ref: '#/components/parameters/MessageID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EditMessageRequest' }
      responses:
        '200':
          description: The edited message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteMessage
      parameters:
        - $ref: '#/components/parameters/MessageID'
      responses:
        '200':
          description: The message without its text and image.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    MessageID:
      { name: messageId, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
  schemas:
    ErrorCode:
      enum: [messageEmpty, recipientUnavailable]
    Message:
      description: A deleted message keeps its position, with empty text and no image.
      type: object
      additionalProperties: false
      required: [id, conversationId, senderId, sequenceNumber, text, createdAt]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        conversationId: { $ref: '#/components/schemas/ID' }
        senderId: { $ref: '#/components/schemas/ID' }
        sequenceNumber: { type: integer }
        text: { type: string }
        image: { $ref: '#/components/schemas/Image' }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
        deletedAt: { type: string, format: date-time }
    MessagePage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string }
    Conversation:
      description: A conversation as one of its two members sees it.
      type: object
      additionalProperties: false
      required: [id, memberIds, peer, lastMessageAt, unreadCount, peerReadSequenceNumber]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        memberIds:
          { type: array, minItems: 2, maxItems: 2, items: { $ref: '#/components/schemas/ID' } }
        peer: { $ref: '#/components/schemas/UserSummary' }
        lastMessage: { $ref: '#/components/schemas/Message' }
        lastMessageAt: { type: string, format: date-time }
        unreadCount: { type: integer }
        peerReadSequenceNumber: { type: integer }
    ConversationPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Conversation' } }
        nextCursor: { type: string }
    Thread:
      type: object
      additionalProperties: false
      required: [peer]
      properties:
        peer: { $ref: '#/components/schemas/UserSummary' }
        conversation: { $ref: '#/components/schemas/Conversation' }
    SendMessageRequest:
      description: A message needs text, an image or both.
      type: object
      required: [id, text]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        text:
          type: string
          maxLength: 2000
          x-oapi-codegen-extra-tags: { validate: 'max=2000' }
        imageId: { $ref: '#/components/schemas/ID' }
    EditMessageRequest:
      type: object
      required: [text]
      properties:
        text:
          type: string
          description: May be empty only if the message has an image.
          maxLength: 2000
          x-oapi-codegen-extra-tags: { validate: 'max=2000' }
    MarkConversationReadRequest:
      type: object
      required: [sequenceNumber]
      properties:
        sequenceNumber:
          type: integer
          minimum: 1
          maximum: 2147483647
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=2147483647' }
    UserEvent:
      oneOf:
        - $ref: '#/components/schemas/MessageChangedEvent'
        - $ref: '#/components/schemas/ConversationChangedEvent'
    MessageChangedEvent:
      description: A message was sent, edited or deleted. Both members receive it.
      type: object
      additionalProperties: false
      required: [type, message, conversation]
      properties:
        type: { type: string, enum: [message.changed] }
        message: { $ref: '#/components/schemas/Message' }
        conversation: { $ref: '#/components/schemas/Conversation' }
    ConversationChangedEvent:
      description: A read position moved, or the peer's account and messages were deleted.
      type: object
      additionalProperties: false
      required: [type, conversation]
      properties:
        type: { type: string, enum: [conversation.changed] }
        conversation: { $ref: '#/components/schemas/Conversation' }
    ClientMessage:
      oneOf: [{ $ref: '#/components/schemas/TypingMessage' }]
    ServerMessage:
      oneOf: [{ $ref: '#/components/schemas/TypingMessage' }]
    TypingMessage:
      description: From a client, the user is typing to the peer. From the server, the peer is typing.
      type: object
      additionalProperties: false
      required: [type, peerId]
      properties:
        type: { type: string, enum: [conversation.typing] }
        peerId: { $ref: '#/components/schemas/ID' }
