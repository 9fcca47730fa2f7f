paths:
  /reports:
    post:
      operationId: createReport
      description: |
        Reports another user's content that the caller can see, and stores a snapshot of it. A second
        report of one target changes nothing while the first is open.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateReportRequest' }
      responses:
        '204': { description: The report is stored. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/reports:
    get:
      operationId: listModerationQueue
      x-access: moderator
      parameters:
        - name: reason
          in: query
          description: Only targets with at least one open report for this reason.
          schema: { $ref: '#/components/schemas/ReportReason' }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Live rooms first, then the oldest. Reports about the caller are left out.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationQueuePage' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/reports/{reportId}:
    get:
      operationId: getReportDetail
      x-access: moderator
      description: Answers 409 `reportAlreadyHandled` once the report is decided.
      parameters:
        - $ref: '#/components/parameters/ReportID'
      responses:
        '200':
          description: Everything about the report's target.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportDetail' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/reports/{reportId}/decision:
    post:
      operationId: decideReport
      x-access: moderator
      description: |
        Resolves every open report of the target, and erases their snapshots and notes.
        Errors: `reportAlreadyHandled`, and `authorDeleted` for a suspension.
      parameters:
        - $ref: '#/components/parameters/ReportID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportDecisionRequest' }
      responses:
        '204': { description: The decision is carried out. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/actions:
    get:
      operationId: listModerationActions
      x-access: moderator
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The audit log, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationActionPage' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/suspensions:
    get:
      operationId: listSuspensions
      x-access: moderator
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The suspensions in force, latest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuspensionPage' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/suspensions/{userId}:
    delete:
      operationId: liftSuspension
      x-access: moderator
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '204': { description: The user is not suspended. }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    ReportID:
      { name: reportId, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
  schemas:
    ErrorCode:
      enum: [reportAlreadyHandled, authorDeleted]
    ReportTargetType:
      type: string
      enum: [topic, reply, feedItem, comment, message, user, room, albumPhoto, roomChatMessage]
    ReportReason:
      type: string
      enum: [spam, harassment, hate, sexual, violence, other]
    ReportStatus: { type: string, enum: [open, dismissed, actioned] }
    ModerationActionType:
      type: string
      enum: [dismiss, remove, suspend, removeAndSuspend, liftSuspension]
    SuspensionLength: { type: string, enum: [sevenDays, thirtyDays, permanent] }
    CreateReportRequest:
      type: object
      required: [id, targetType, targetId, reason]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { $ref: '#/components/schemas/ID' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note:
          type: string
          maxLength: 500
          x-oapi-codegen-extra-tags: { validate: 'omitnil,max=500' }
    ReportedContent:
      description: Any kind of content. For a user, the title is the name and the text is mood and about.
      type: object
      additionalProperties: false
      required: [title, text, images]
      properties:
        title: { type: string, description: Empty for content without a title. }
        text: { type: string }
        images: { type: array, items: { $ref: '#/components/schemas/Image' } }
    ReportContext:
      description: What surrounded the content when it was reported. It names nobody.
      type: object
      additionalProperties: false
      required: [location, earlierLines]
      properties:
        location: { type: string, description: 'The topic, post, album or room; otherwise empty.' }
        earlierLines:
          type: array
          description: Up to three messages, replies or comments before the content, oldest first.
          items: { $ref: '#/components/schemas/ReportContextLine' }
    ReportContextLine:
      type: object
      additionalProperties: false
      required: [isByAuthor, text]
      properties:
        isByAuthor: { type: boolean }
        text: { type: string }
    Report:
      description: One report. The reporter stays anonymous, to moderators too.
      type: object
      additionalProperties: false
      required: [id, reason, status, snapshot, createdAt]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string }
        status: { $ref: '#/components/schemas/ReportStatus' }
        snapshot: { $ref: '#/components/schemas/ReportedContent' }
        createdAt: { type: string, format: date-time }
    ModerationQueueEntry:
      description: One target with open reports. The id, snapshot and time are the first report's.
      type: object
      additionalProperties: false
      required:
        - id
        - targetType
        - targetId
        - author
        - earlierActionCount
        - reportCount
        - reasons
        - isLiveRoom
        - snapshot
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/ID' }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { $ref: '#/components/schemas/ID' }
        author: { $ref: '#/components/schemas/UserSummary' }
        earlierActionCount: { type: integer, description: Removals and suspensions of the author. }
        reportCount: { type: integer }
        reasons:
          type: array
          description: The most frequent first.
          items: { $ref: '#/components/schemas/ReportReason' }
        isLiveRoom: { type: boolean }
        snapshot: { $ref: '#/components/schemas/ReportedContent' }
        createdAt: { type: string, format: date-time }
    ModerationQueuePage:
      type: object
      additionalProperties: false
      required: [items, openReportCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModerationQueueEntry' } }
        nextCursor: { type: string }
        openReportCount: { type: integer, description: Regardless of the filter. }
    ReportDetail:
      type: object
      additionalProperties: false
      required: [entry, reports, context, earlierActions]
      properties:
        entry: { $ref: '#/components/schemas/ModerationQueueEntry' }
        reports:
          type: array
          description: The first 50 open reports of the target.
          items: { $ref: '#/components/schemas/Report' }
        context: { $ref: '#/components/schemas/ReportContext' }
        current:
          description: The content as it is now. Absent if it was deleted.
          allOf: [{ $ref: '#/components/schemas/ReportedContent' }]
        earlierActions:
          type: array
          description: The latest 20 actions against the author, dismissals aside.
          items: { $ref: '#/components/schemas/ModerationAction' }
    ReportDecisionRequest:
      description: A decision that neither removes nor suspends dismisses the reports.
      type: object
      required: [id, removeContent]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        removeContent: { type: boolean }
        suspensionLength: { $ref: '#/components/schemas/SuspensionLength' }
    ModerationAction:
      type: object
      additionalProperties: false
      required: [id, type, moderator, user, createdAt]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        type: { $ref: '#/components/schemas/ModerationActionType' }
        moderator: { $ref: '#/components/schemas/UserSummary' }
        user: { $ref: '#/components/schemas/UserSummary' }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        reason: { $ref: '#/components/schemas/ReportReason' }
        suspensionLength: { $ref: '#/components/schemas/SuspensionLength' }
        createdAt: { type: string, format: date-time }
    ModerationActionPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ModerationAction' } }
        nextCursor: { type: string }
    Suspension:
      type: object
      additionalProperties: false
      required: [user, createdAt]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        suspendedUntil: { type: string, format: date-time, description: Absent if permanent. }
        createdAt: { type: string, format: date-time }
    SuspensionPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Suspension' } }
        nextCursor: { type: string }
