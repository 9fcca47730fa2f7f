# Messages of the WebSocket at /realtime. Features extend the three unions and ChannelKind.
components:
  schemas:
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
    UserEvent:
      description: An event of the durable user stream, with its content as of delivery.
    ChannelKind: { type: string, enum: [room, topic] }
    Channel:
      type: object
      additionalProperties: false
      required: [kind, id]
      properties:
        kind: { $ref: '#/components/schemas/ChannelKind' }
        id: { $ref: '#/components/schemas/ID' }
    AuthenticateMessage:
      description: The first message. The server closes with 4401 if the token is not valid.
      type: object
      required: [type, token]
      properties:
        type: { type: string, enum: [authenticate] }
        token: { type: string }
        lastEventId:
          type: integer
          format: int64
          description: The stream resumes after this event. Without it, only new events are sent.
    PingMessage:
      description: The heartbeat. The server closes a socket that is silent for 60 s.
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ping] }
    SubscribeMessage:
      type: object
      required: [type, channel]
      properties:
        type: { type: string, enum: [subscribe] }
        channel: { $ref: '#/components/schemas/Channel' }
    UnsubscribeMessage:
      type: object
      required: [type, channel]
      properties:
        type: { type: string, enum: [unsubscribe] }
        channel: { $ref: '#/components/schemas/Channel' }
    ReadyMessage:
      type: object
      additionalProperties: false
      required: [type, lastEventId, isReloadRequired, serverTime]
      properties:
        type: { type: string, enum: [ready] }
        lastEventId: { type: integer, format: int64, description: Events follow after this id. }
        isReloadRequired: { type: boolean, description: Events were missed and cannot be sent. }
        serverTime: { type: string, format: date-time }
    PongMessage:
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type: { type: string, enum: [pong] }
    EventMessage:
      description: Ids ascend, and skip events whose content the user can no longer see.
      type: object
      additionalProperties: false
      required: [type, id, event]
      properties:
        type: { type: string, enum: [event] }
        id: { type: integer, format: int64 }
        event:
          allOf: [{ $ref: '#/components/schemas/UserEvent' }]
          x-go-type: json.RawMessage
    FailureMessage:
      description: A client message was refused. The socket stays open.
      type: object
      additionalProperties: false
      required: [type, messageType, error]
      properties:
        type: { type: string, enum: [failure] }
        messageType: { type: string, description: The `type` of the refused message. }
        channel: { $ref: '#/components/schemas/Channel' }
        error: { $ref: '#/components/schemas/Error' }
