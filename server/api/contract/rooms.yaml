# Live audio rooms. A client enters a room in three steps:
#
#   1. `joinRoom` (also the host, after `createRoom` or `startRoom`).
#   2. `subscribe` to the channel { kind: room, id }, which answers with `room.snapshot` or `room.left`.
#   3. `room.offer` with direction `receive`.
#
# After a dropout it repeats steps 2 and 3 only, and keeps its role and raised hand. A participant
# whose socket has not been subscribed for 40 s leaves the room. Commands answer 204, and their
# effect arrives as `room.changed`. Every command is safe to repeat.
paths:
  /rooms:
    get:
      operationId: listRooms
      description: |
        Live rooms, the largest first, or scheduled rooms, the earliest first. A live room whose
        size changes between requests can appear on two pages. A scheduled room that is 2 hours
        overdue is listed for its host only.
      parameters:
        - name: state
          in: query
          required: true
          schema: { $ref: '#/components/schemas/RoomListState' }
        - { name: categoryId, in: query, schema: { $ref: '#/components/schemas/ID' } }
        - name: topicId
          in: query
          description: Only the rooms of this topic.
          schema: { $ref: '#/components/schemas/ID' }
        - name: hostedByFriends
          in: query
          description: If true, only rooms that a friend of the user hosts.
          schema: { type: boolean }
        - name: withReminder
          in: query
          description: If true, only rooms for which the user has a reminder.
          schema: { type: boolean }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of rooms.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoomPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createRoom
      description: |
        Opens a live room, or schedules one. The host then calls `joinRoom` like everyone else.
        Errors: `scheduleTooSoon`, `scheduleTooLate`, `topicHasLiveRoom`, `tooManyRooms` (20 live or
        scheduled rooms per host), `notFound` (category or topic).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateRoomRequest' }
      responses:
        '201':
          description: The room.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Room' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}:
    parameters: [{ $ref: '#/components/parameters/RoomID' }]
    get:
      operationId: getRoom
      description: A deleted room, and the room of a blocked user, are `notFound`.
      responses:
        '200':
          description: The room, scheduled, live or ended.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Room' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRoom
      description: 'Host only. Deletes a scheduled room. Errors: `roomAlreadyStarted`.'
      responses:
        '204': { description: 'The room is deleted, and users with a reminder are notified.' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/start:
    parameters: [{ $ref: '#/components/parameters/RoomID' }]
    post:
      operationId: startRoom
      description: 'Host only. Errors: `roomEnded`, `topicHasLiveRoom`.'
      responses:
        '200':
          description: The live room. Users with a reminder are notified.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Room' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/end:
    parameters: [{ $ref: '#/components/parameters/RoomID' }]
    post:
      operationId: endRoom
      description: 'Host only, from inside or outside the room. Errors: `roomNotStarted`.'
      responses:
        '204': { description: The room has ended. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/reminder:
    parameters: [{ $ref: '#/components/parameters/RoomID' }]
    put:
      operationId: setRoomReminder
      description: 'Errors: `roomAlreadyStarted`.'
      responses:
        '204': { description: The user is notified when the room starts or is deleted. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRoomReminder
      responses:
        '204': { description: The user has no reminder. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/me:
    parameters: [{ $ref: '#/components/parameters/RoomID' }]
    put:
      operationId: joinRoom
      description: |
        Enters the room with this session. The user leaves any other room, and another session of
        theirs receives `room.left` with `replaced`. A returning host is host again, and a returning
        co-host is co-host again if a speaker slot is free. A participant who is still inside keeps
        role and hand. Errors: `roomFull`, `roomEnded`, `roomNotStarted`, `removedFromRoom`, `notFound`.
      responses:
        '200':
          description: The user is in the room.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoomAdmission' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: leaveRoom
      description: It has no effect if another session of the user has joined since.
      responses:
        '204': { description: This session is not in the room. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/me/hand:
    parameters: [{ $ref: '#/components/parameters/RoomID' }]
    put:
      operationId: raiseHand
      description: Listeners only. Repeating it replaces the subject and keeps the queue index.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RaiseHandRequest' }
      responses:
        '204': { description: The hand is raised. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: lowerHand
      responses:
        '204': { description: The hand is lowered. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/me/invitation:
    parameters: [{ $ref: '#/components/parameters/RoomID' }]
    put:
      operationId: acceptRoomInvitation
      description: 'Takes the `invitedRole`. Errors: `noInvitation`, `speakerLimitReached`.'
      responses:
        '204': { description: The user has the role and a closed microphone. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: declineRoomInvitation
      responses:
        '204': { description: The user has no invitation. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/me/speaker-slot:
    parameters: [{ $ref: '#/components/parameters/RoomID' }]
    delete:
      operationId: releaseSpeakerSlot
      description: |
        A speaker or co-host steps down, by choice or after denying the microphone permission.
        The host cannot.
      responses:
        '204': { description: The user is a listener. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/me/microphone:
    parameters: [{ $ref: '#/components/parameters/RoomID' }]
    put:
      operationId: openMicrophone
      description: |
        Unmutes. Send `room.offer` with direction `send` after this has succeeded.
        Errors: `mutedByHost`, `forbidden` (a listener).
      responses:
        '204': { description: The relay accepts the user's audio. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: closeMicrophone
      responses:
        '204': { description: The relay closes the user's send connection. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/participants/{userId}:
    parameters:
      - $ref: '#/components/parameters/RoomID'
      - $ref: '#/components/parameters/UserID'
    delete:
      operationId: removeRoomParticipant
      description: Host and co-hosts. It also works on a user who has already left.
      responses:
        '204': { description: The user is out of the room and cannot rejoin. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/participants/{userId}/role:
    parameters:
      - $ref: '#/components/parameters/RoomID'
      - $ref: '#/components/parameters/UserID'
    put:
      operationId: setRoomParticipantRole
      description: |
        Host and co-hosts: promote, accept a raised hand, make co-host or demote. A listener whose
        hand is not raised gets an `invitedRole` instead, and `listener` withdraws that invitation.
        Errors: `speakerLimitReached`, `participantLeft`, `forbidden` (the target is the host).
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SetRoomRoleRequest' }
      responses:
        '204': { description: The participant has the role or the invitation. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/participants/{userId}/mute:
    parameters:
      - $ref: '#/components/parameters/RoomID'
      - $ref: '#/components/parameters/UserID'
    put:
      operationId: muteRoomParticipant
      description: Host and co-hosts. The mute survives leaving, rejoining and promotion.
      responses:
        '204': { description: The participant's microphone is closed and cannot be opened. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: clearRoomParticipantMute
      description: Host only. The microphone stays closed until the participant opens it.
      responses:
        '204': { description: The participant can unmute. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/participants/{userId}/hand:
    parameters:
      - $ref: '#/components/parameters/RoomID'
      - $ref: '#/components/parameters/UserID'
    delete:
      operationId: dismissRaisedHand
      description: Host and co-hosts.
      responses:
        '204': { description: The hand is lowered. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/hands:
    parameters: [{ $ref: '#/components/parameters/RoomID' }]
    get:
      operationId: listRaisedHands
      description: |
        Host and co-hosts. The subjects are not in the channel, which is the same for everyone:
        fetch them again when a `room.changed` holds `handQueue`.
      responses:
        '200':
          description: The raised hands in queue order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RaisedHandList' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/call-ins:
    parameters: [{ $ref: '#/components/parameters/RoomID' }]
    put:
      operationId: enableCallIns
      description: Host and co-hosts. Users who have not been speakers move to the front of the queue.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EnableCallInsRequest' }
      responses:
        '204': { description: Timed call-ins are on. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: disableCallIns
      description: Host and co-hosts. The current caller keeps their remaining time.
      responses:
        '204': { description: Timed call-ins are off. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/call-ins/next:
    parameters: [{ $ref: '#/components/parameters/RoomID' }]
    post:
      operationId: startNextCallIn
      description: |
        Host and co-hosts. The current caller becomes a listener, and the first in the queue becomes
        a speaker with `speakingUntil`. Errors: `callInsOff`, `handQueueEmpty`, `speakerLimitReached`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CallInCommand' }
      responses:
        '204': { description: The next caller is a speaker. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/call-ins/extension:
    parameters: [{ $ref: '#/components/parameters/RoomID' }]
    post:
      operationId: extendCallIn
      description: 'Host and co-hosts. Errors: `noCaller`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CallInCommand' }
      responses:
        '204': { description: The current caller has 30 s more. }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/chat:
    parameters: [{ $ref: '#/components/parameters/RoomID' }]
    get:
      operationId: listRoomChatMessages
      description: Participants only. Fetch it after each `room.snapshot`, and merge by id.
      responses:
        '200':
          description: The last 50 messages, the oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoomChatMessageList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: sendRoomChatMessage
      description: Participants only. More than 5 messages in 10 s are `rateLimited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SendRoomChatMessageRequest' }
      responses:
        '201':
          description: The message. The sender also receives it in `room.chat`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoomChatMessage' }
        default: { $ref: '#/components/responses/Error' }
  /rooms/{roomId}/chat/{messageId}:
    parameters:
      - $ref: '#/components/parameters/RoomID'
      - { name: messageId, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
    delete:
      operationId: deleteRoomChatMessage
      description: The author, the host and co-hosts. A co-host cannot delete the host's message.
      responses:
        '204': { description: The message is deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    RoomID: { name: roomId, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
  schemas:
    ErrorCode:
      enum:
        - scheduleTooSoon
        - scheduleTooLate
        - tooManyRooms
        - topicHasLiveRoom
        - roomNotStarted
        - roomAlreadyStarted
        - roomEnded
        - roomFull
        - removedFromRoom
        - notInRoom
        - participantLeft
        - speakerLimitReached
        - noInvitation
        - mutedByHost
        - callInsOff
        - handQueueEmpty
        - noCaller
    RoomState: { type: string, enum: [scheduled, live, ended, deleted] }
    RoomListState: { type: string, enum: [live, scheduled] }
    RoomRole: { type: string, enum: [host, cohost, speaker, listener] }
    AssignableRoomRole: { type: string, enum: [cohost, speaker, listener] }
    CallInSeconds: { type: integer, enum: [60, 90, 120] }
    RoomReactionKind:
      type: string
      description: 'In order: ⚽ 🔥 👏 😂 😱 💙.'
      enum: [football, fire, applause, laughter, shock, heart]
    Room:
      type: object
      additionalProperties: false
      required:
        - id
        - title
        - host
        - categoryId
        - categoryName
        - state
        - speakers
        - speakerCount
        - listenerCount
        - hasReminder
        - reminderCount
      properties:
        id: { $ref: '#/components/schemas/ID' }
        title: { type: string }
        host: { $ref: '#/components/schemas/UserSummary' }
        categoryId: { $ref: '#/components/schemas/ID' }
        categoryName: { type: string }
        topic: { $ref: '#/components/schemas/RoomTopic' }
        state: { $ref: '#/components/schemas/RoomState' }
        scheduledAt: { type: string, format: date-time }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        speakers:
          type: array
          description: The first three speakers that the user can see.
          items: { $ref: '#/components/schemas/UserSummary' }
        speakerCount: { type: integer, description: The host and co-hosts included. }
        listenerCount: { type: integer }
        hasReminder: { type: boolean }
        reminderCount: { type: integer }
    RoomTopic:
      description: The topic that a room belongs to. Absent if the user cannot see that topic.
      type: object
      additionalProperties: false
      required: [id, title]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        title: { type: string }
    RoomPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Room' } }
        nextCursor: { type: string }
    RoomAdmission:
      type: object
      additionalProperties: false
      required: [room, blockedUserIds]
      properties:
        room: { $ref: '#/components/schemas/Room' }
        blockedUserIds:
          type: array
          description: |
            The users that this user blocked. The app hides them from the listener list, unless the
            user is host or co-host. The server already withholds their chat and reactions.
          items: { $ref: '#/components/schemas/ID' }
    CreateRoomRequest:
      type: object
      required: [id, title, categoryId]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        title:
          type: string
          minLength: 1
          maxLength: 80
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=80', normalize: singleLine }
        categoryId: { $ref: '#/components/schemas/ID' }
        topicId: { $ref: '#/components/schemas/ID' }
        scheduledAt:
          type: string
          format: date-time
          description: From 10 minutes to a year ahead. Without it, the room starts now.
    RaiseHandRequest:
      type: object
      properties:
        subject:
          type: string
          description: One line, which only the host and co-hosts see.
          maxLength: 80
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=80', normalize: singleLine }
    RaisedHand:
      type: object
      additionalProperties: false
      required: [userId, subject, hasSpoken]
      properties:
        userId: { $ref: '#/components/schemas/ID' }
        subject: { type: string, description: 'Empty if none was given, or if a block hides it.' }
        hasSpoken: { type: boolean, description: Whether the user has been a speaker in this room. }
    RaisedHandList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RaisedHand' } }
    SetRoomRoleRequest:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/AssignableRoomRole' }
    EnableCallInsRequest:
      type: object
      required: [seconds]
      properties:
        seconds: { $ref: '#/components/schemas/CallInSeconds' }
    CallInCommand:
      type: object
      required: [requestId]
      properties:
        requestId:
          description: New for each tap. A request that repeats it has no further effect.
          allOf: [{ $ref: '#/components/schemas/ID' }]
    SendRoomChatMessageRequest:
      type: object
      required: [id, text]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        text:
          type: string
          minLength: 1
          maxLength: 300
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=300' }
    RoomChatMessage:
      type: object
      additionalProperties: false
      required: [id, sequence, author, text, createdAt]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        sequence: { type: integer, format: int64, description: 'Ascends within a room, with gaps.' }
        author: { $ref: '#/components/schemas/UserSummary' }
        text: { type: string }
        createdAt: { type: string, format: date-time }
    RoomChatMessageList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RoomChatMessage' } }
    RoomParticipant:
      type: object
      additionalProperties: false
      required: [user, role, handRaised, mutedByHost, isMicrophoneOn]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        role: { $ref: '#/components/schemas/RoomRole' }
        speakerSlot:
          type: integer
          minimum: 0
          maximum: 9
          description: Absent for a listener. Slot 0 is the host's, also while the host is away.
        handRaised: { type: boolean }
        mutedByHost: { type: boolean }
        isMicrophoneOn:
          type: boolean
          description: When the user's own value turns false, the app stops capturing.
        invitedRole:
          description: A pending invitation to become `speaker` or `cohost`.
          allOf: [{ $ref: '#/components/schemas/RoomRole' }]
        speakingUntil:
          type: string
          format: date-time
          description: The end of a timed call-in.
    RoomStatus:
      type: object
      additionalProperties: false
      properties:
        endsAt:
          type: string
          format: date-time
          description: Set while no host or co-host is inside. The room ends at this time.
        callInSeconds:
          description: Set while timed call-ins are on.
          allOf: [{ $ref: '#/components/schemas/CallInSeconds' }]
    RoomReaction:
      type: object
      additionalProperties: false
      required: [userId, kind]
      properties:
        userId: { $ref: '#/components/schemas/ID' }
        kind: { $ref: '#/components/schemas/RoomReactionKind' }
    RoomLeaveReason:
      type: string
      description: |
        - `left`: the user left, or has not joined.
        - `timedOut`: the socket was away for too long. `joinRoom` enters again.
        - `replaced`: the user joined this or another room, on any device.
        - `removed`: a host removed the user.
        - `ended`: the room ended.
        - `unavailable`: the room is no longer visible to the user.
      enum: [left, timedOut, replaced, removed, ended, unavailable]
    AudioDirection:
      type: string
      description: |
        - `receive`: ten `recvonly` audio transceivers with `max-bundle`, one per speaker slot. It
          lasts for the whole stay, and never carries the user's own voice.
        - `send`: one `sendonly` audio transceiver, from unmute to mute.
      enum: [receive, send]
    ClientMessage:
      oneOf:
        - $ref: '#/components/schemas/RoomOfferMessage'
        - $ref: '#/components/schemas/RoomReactMessage'
    ServerMessage:
      oneOf:
        - $ref: '#/components/schemas/RoomSnapshotMessage'
        - $ref: '#/components/schemas/RoomChangedMessage'
        - $ref: '#/components/schemas/RoomLeftMessage'
        - $ref: '#/components/schemas/RoomActiveSpeakersMessage'
        - $ref: '#/components/schemas/RoomReactionsMessage'
        - $ref: '#/components/schemas/RoomChatUpdateMessage'
        - $ref: '#/components/schemas/RoomAnswerMessage'
        - $ref: '#/components/schemas/RoomOfferFailedMessage'
    RoomOfferMessage:
      description: |
        Opens an audio connection, which replaces the user's earlier one of that direction. Send it
        right after `setLocalDescription`: the relay is ICE-lite and needs no candidate of the client,
        and the client needs no ICE server. Make a new connection and offer when one fails, or when
        neither `room.answer` nor `room.offerFailed` arrives within 5 s.
      type: object
      required: [type, roomId, offerId, direction, sdp]
      properties:
        type: { type: string, enum: [room.offer] }
        roomId: { $ref: '#/components/schemas/ID' }
        offerId: { $ref: '#/components/schemas/ID' }
        direction: { $ref: '#/components/schemas/AudioDirection' }
        sdp:
          type: string
          maxLength: 40000
          x-oapi-codegen-extra-tags: { validate: 'max=40000', normalize: none }
    RoomReactMessage:
      description: Reactions beyond 2 a second, after a burst of 8, are dropped silently.
      type: object
      required: [type, roomId, kind]
      properties:
        type: { type: string, enum: [room.react] }
        roomId: { $ref: '#/components/schemas/ID' }
        kind: { $ref: '#/components/schemas/RoomReactionKind' }
    RoomSnapshotMessage:
      description: The answer to each `subscribe`. It replaces the client's state of the room.
      type: object
      additionalProperties: false
      required: [type, roomId, version, status, participants, handQueue, activeSpeakerIds]
      properties:
        type: { type: string, enum: [room.snapshot] }
        roomId: { $ref: '#/components/schemas/ID' }
        version: { type: integer, format: int64 }
        status: { $ref: '#/components/schemas/RoomStatus' }
        participants:
          type: array
          description: In order of arrival.
          items: { $ref: '#/components/schemas/RoomParticipant' }
        handQueue:
          type: array
          description: The users with a raised hand, the next one first.
          items: { $ref: '#/components/schemas/ID' }
        activeSpeakerIds: { type: array, items: { $ref: '#/components/schemas/ID' } }
    RoomChangedMessage:
      description: |
        The changes since `previousVersion`, at most every 100 ms. If that is not the client's
        version, it subscribes again for a new snapshot.
      type: object
      additionalProperties: false
      required: [type, roomId, previousVersion, version, status, participants, leftUserIds]
      properties:
        type: { type: string, enum: [room.changed] }
        roomId: { $ref: '#/components/schemas/ID' }
        previousVersion: { type: integer, format: int64 }
        version: { type: integer, format: int64 }
        status: { $ref: '#/components/schemas/RoomStatus' }
        participants:
          type: array
          description: Each replaces the participant with its `user.id`, or is appended.
          items: { $ref: '#/components/schemas/RoomParticipant' }
        leftUserIds: { type: array, items: { $ref: '#/components/schemas/ID' } }
        handQueue:
          type: array
          description: The whole queue, present only if its order or a subject may have changed.
          items: { $ref: '#/components/schemas/ID' }
    RoomLeftMessage:
      description: This session is not in the room. Nothing follows, and the client unsubscribes.
      type: object
      additionalProperties: false
      required: [type, roomId, reason]
      properties:
        type: { type: string, enum: [room.left] }
        roomId: { $ref: '#/components/schemas/ID' }
        reason: { $ref: '#/components/schemas/RoomLeaveReason' }
    RoomActiveSpeakersMessage:
      description: The users who are talking, sent when that set changes.
      type: object
      additionalProperties: false
      required: [type, roomId, userIds]
      properties:
        type: { type: string, enum: [room.activeSpeakers] }
        roomId: { $ref: '#/components/schemas/ID' }
        userIds: { type: array, items: { $ref: '#/components/schemas/ID' } }
    RoomReactionsMessage:
      description: Up to 20 reactions of the last 250 ms, the user's own included.
      type: object
      additionalProperties: false
      required: [type, roomId, reactions]
      properties:
        type: { type: string, enum: [room.reactions] }
        roomId: { $ref: '#/components/schemas/ID' }
        reactions: { type: array, items: { $ref: '#/components/schemas/RoomReaction' } }
    RoomChatUpdateMessage:
      description: New and deleted chat messages.
      type: object
      additionalProperties: false
      required: [type, roomId, messages, deletedMessageIds]
      properties:
        type: { type: string, enum: [room.chat] }
        roomId: { $ref: '#/components/schemas/ID' }
        messages: { type: array, items: { $ref: '#/components/schemas/RoomChatMessage' } }
        deletedMessageIds: { type: array, items: { $ref: '#/components/schemas/ID' } }
    RoomAnswerMessage:
      description: The relay's answer, with all its candidates. Apply it unchanged.
      type: object
      additionalProperties: false
      required: [type, roomId, offerId, sdp]
      properties:
        type: { type: string, enum: [room.answer] }
        roomId: { $ref: '#/components/schemas/ID' }
        offerId: { $ref: '#/components/schemas/ID' }
        sdp: { type: string }
    RoomOfferFailedMessage:
      description: |
        `unavailable` and `rateLimited` are temporary: offer again after a second. `forbidden` means
        that the user may not use that direction, and `notInRoom` that the socket is not subscribed.
      type: object
      additionalProperties: false
      required: [type, roomId, offerId, error]
      properties:
        type: { type: string, enum: [room.offerFailed] }
        roomId: { $ref: '#/components/schemas/ID' }
        offerId: { $ref: '#/components/schemas/ID' }
        error: { $ref: '#/components/schemas/Error' }
