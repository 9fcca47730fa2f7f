paths:
  /categories:
    get:
      operationId: listCategories
      responses:
        '200':
          description: Every category, in the operator's order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CategoryList' }
        default: { $ref: '#/components/responses/Error' }
  /categories/{categoryId}/topics:
    get:
      operationId: listTopics
      parameters:
        - $ref: '#/components/parameters/CategoryID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Topics, the most recently active first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TopicSummaryPage' }
        default: { $ref: '#/components/responses/Error' }
  /topics:
    post:
      operationId: createTopic
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateTopicRequest' }
      responses:
        '201':
          description: The topic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Topic' }
        default: { $ref: '#/components/responses/Error' }
  /topics/{topicId}:
    get:
      operationId: getTopic
      parameters:
        - $ref: '#/components/parameters/TopicID'
      responses:
        '200':
          description: The topic with its opening post and poll.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Topic' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateTopic
      parameters:
        - $ref: '#/components/parameters/TopicID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateTopicRequest' }
      responses:
        '200':
          description: The edited topic.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Topic' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTopic
      description: The author can delete a topic while it has no replies.
      parameters:
        - $ref: '#/components/parameters/TopicID'
      responses:
        '204': { description: The topic is removed. }
        default: { $ref: '#/components/responses/Error' }
  /topics/{topicId}/upvote:
    put:
      operationId: upvoteTopic
      parameters:
        - $ref: '#/components/parameters/TopicID'
      responses:
        '200':
          description: The new state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UpvoteState' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: withdrawTopicUpvote
      parameters:
        - $ref: '#/components/parameters/TopicID'
      responses:
        '200':
          description: The new state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UpvoteState' }
        default: { $ref: '#/components/responses/Error' }
  /topics/{topicId}/vote:
    put:
      operationId: voteInPoll
      description: Sets or replaces the user's vote.
      parameters:
        - $ref: '#/components/parameters/TopicID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PollVoteRequest' }
      responses:
        '200':
          description: The poll with the vote counted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Poll' }
        default: { $ref: '#/components/responses/Error' }
  /topics/{topicId}/mute:
    put:
      operationId: muteTopic
      parameters:
        - $ref: '#/components/parameters/TopicID'
      responses:
        '204': { description: The topic causes no notifications for the user. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unmuteTopic
      parameters:
        - $ref: '#/components/parameters/TopicID'
      responses:
        '204': { description: The topic causes notifications again. }
        default: { $ref: '#/components/responses/Error' }
  /topics/{topicId}/read-position:
    put:
      operationId: markTopicRead
      description: The position never moves backwards.
      parameters:
        - $ref: '#/components/parameters/TopicID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TopicReadPosition' }
      responses:
        '204': { description: The position is stored. }
        default: { $ref: '#/components/responses/Error' }
  /topics/{topicId}/highlights:
    get:
      operationId: getTopicHighlights
      parameters:
        - $ref: '#/components/parameters/TopicID'
      responses:
        '200':
          description: The highlights of the replies that the user can see.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TopicHighlights' }
        default: { $ref: '#/components/responses/Error' }
  /topics/{topicId}/replies:
    get:
      operationId: listReplies
      description: Without `after` and `before`, returns the first page.
      parameters:
        - $ref: '#/components/parameters/TopicID'
        - name: after
          in: query
          description: Returns the replies that follow this sequence number.
          schema: { type: integer, minimum: 0, maximum: 1000000000 }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=1000000000' }
        - name: before
          in: query
          description: Returns the replies that precede this sequence number.
          schema: { type: integer, minimum: 1, maximum: 1000000000 }
          x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=1000000000' }
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Replies, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReplyPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createReply
      parameters:
        - $ref: '#/components/parameters/TopicID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateReplyRequest' }
      responses:
        '201':
          description: The reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reply' }
        default: { $ref: '#/components/responses/Error' }
  /topics/{topicId}/new-reply-count:
    get:
      operationId: countNewReplies
      parameters:
        - $ref: '#/components/parameters/TopicID'
        - name: after
          in: query
          required: true
          description: Counts the replies that follow this sequence number.
          schema: { type: integer, minimum: 0, maximum: 1000000000 }
          x-oapi-codegen-extra-tags: { validate: 'min=0,max=1000000000' }
      responses:
        '200':
          description: The number of other users' replies that the user can see, up to 100.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewReplyCount' }
        default: { $ref: '#/components/responses/Error' }
  /replies/{replyId}:
    put:
      operationId: updateReply
      parameters:
        - $ref: '#/components/parameters/ReplyID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateReplyRequest' }
      responses:
        '200':
          description: The edited reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reply' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteReply
      parameters:
        - $ref: '#/components/parameters/ReplyID'
      responses:
        '204': { description: The reply is removed. }
        default: { $ref: '#/components/responses/Error' }
  /replies/{replyId}/upvote:
    put:
      operationId: upvoteReply
      parameters:
        - $ref: '#/components/parameters/ReplyID'
      responses:
        '200':
          description: The new state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UpvoteState' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: withdrawReplyUpvote
      parameters:
        - $ref: '#/components/parameters/ReplyID'
      responses:
        '200':
          description: The new state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UpvoteState' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    CategoryID:
      { name: categoryId, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
    TopicID:
      { name: topicId, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
    ReplyID:
      { name: replyId, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
  schemas:
    ErrorCode:
      enum:
        [
          topicHasReplies,
          quoteUnavailable,
          pollClosed,
          pollLocked,
          pollChanged,
          pollClosingTimePassed,
        ]
    CategoryIcon:
      type: string
      enum: [general, matchDay, transfers, tactics, awayDays, kits]
    Category:
      type: object
      additionalProperties: false
      required: [id, name, description, icon, order, topicCount]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        name: { type: string }
        description: { type: string }
        icon: { $ref: '#/components/schemas/CategoryIcon' }
        order: { type: integer }
        topicCount: { type: integer }
        latestTopic: { $ref: '#/components/schemas/LatestTopic' }
    LatestTopic:
      description: The most recently active topic of a category that the user can see.
      type: object
      additionalProperties: false
      required: [title, lastReplyAt]
      properties:
        title: { type: string }
        lastReplyAt: { type: string, format: date-time }
    CategoryList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Category' } }
    TopicSummary:
      type: object
      additionalProperties: false
      required:
        [
          id,
          title,
          lastPoster,
          isLastPostReply,
          replyCount,
          newReplyCount,
          lastReplyAt,
          hasPoll,
          hasImages,
          hasLiveRoom,
        ]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        title: { type: string }
        lastPoster: { $ref: '#/components/schemas/UserSummary' }
        isLastPostReply:
          type: boolean
          description: False without replies, or if a block hides the last one. `lastPoster` is then the author.
        replyCount: { type: integer }
        newReplyCount: { type: integer, description: 0 for a topic that the user has never opened. }
        lastReplyAt:
          { type: string, format: date-time, description: The creation time without replies. }
        hasPoll: { type: boolean }
        hasImages: { type: boolean }
        hasLiveRoom: { type: boolean }
    TopicSummaryPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TopicSummary' } }
        nextCursor: { type: string }
    Topic:
      type: object
      additionalProperties: false
      required:
        [
          id,
          categoryId,
          categoryName,
          author,
          title,
          body,
          images,
          upvotes,
          isUpvoted,
          replyCount,
          lastSequence,
          isMuted,
          lastReplyAt,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        categoryId: { $ref: '#/components/schemas/ID' }
        categoryName: { type: string }
        author: { $ref: '#/components/schemas/UserSummary' }
        title: { type: string }
        body: { type: string }
        images: { type: array, items: { $ref: '#/components/schemas/Image' } }
        poll: { $ref: '#/components/schemas/Poll' }
        upvotes: { type: integer }
        isUpvoted: { type: boolean }
        replyCount: { type: integer }
        lastSequence: { type: integer, description: The sequence number of the newest reply. }
        lastReadSequence:
          { type: integer, description: Absent if the user has never opened the topic. }
        isMuted: { type: boolean }
        lastReplyAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    CreateTopicRequest:
      type: object
      required: [id, categoryId, title, body, imageIds]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        categoryId: { $ref: '#/components/schemas/ID' }
        title:
          type: string
          minLength: 5
          maxLength: 120
          x-oapi-codegen-extra-tags: { validate: 'min=5,max=120', normalize: singleLine }
        body:
          type: string
          maxLength: 10000
          x-oapi-codegen-extra-tags: { validate: 'max=10000' }
        imageIds:
          type: array
          maxItems: 6
          uniqueItems: true
          items: { $ref: '#/components/schemas/ID' }
          x-oapi-codegen-extra-tags: { validate: 'max=6,unique' }
        poll: { $ref: '#/components/schemas/PollDefinition' }
    UpdateTopicRequest:
      description: Without `poll` and `removesPoll`, the poll stays as it is. Once a poll has a vote, only its closing time can change.
      type: object
      required: [title, body, imageIds]
      properties:
        title:
          type: string
          minLength: 5
          maxLength: 120
          x-oapi-codegen-extra-tags: { validate: 'min=5,max=120', normalize: singleLine }
        body:
          type: string
          maxLength: 10000
          x-oapi-codegen-extra-tags: { validate: 'max=10000' }
        imageIds:
          type: array
          maxItems: 6
          uniqueItems: true
          items: { $ref: '#/components/schemas/ID' }
          x-oapi-codegen-extra-tags: { validate: 'max=6,unique' }
        poll: { $ref: '#/components/schemas/PollDefinition' }
        removesPoll: { type: boolean }
    TopicReadPosition:
      type: object
      required: [sequence]
      properties:
        sequence:
          type: integer
          minimum: 0
          maximum: 1000000000
          x-oapi-codegen-extra-tags: { validate: 'min=0,max=1000000000' }
    PollMode: { type: string, enum: [single, multi] }
    PollDefinition:
      type: object
      required: [mode, options]
      properties:
        mode: { $ref: '#/components/schemas/PollMode' }
        options:
          type: array
          minItems: 2
          maxItems: 10
          uniqueItems: true
          items: { type: string, minLength: 1, maxLength: 80 }
          x-oapi-codegen-extra-tags:
            { validate: 'min=2,max=10,unique,dive,min=1,max=80', normalize: singleLine }
        closesAt: { type: string, format: date-time }
    Poll:
      type: object
      additionalProperties: false
      required: [id, mode, options, voterCount, ownOptionIds]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        mode: { $ref: '#/components/schemas/PollMode' }
        options: { type: array, items: { $ref: '#/components/schemas/PollOption' } }
        voterCount: { type: integer }
        ownOptionIds:
          { type: array, description: The user's vote., items: { $ref: '#/components/schemas/ID' } }
        closesAt: { type: string, format: date-time }
    PollOption:
      type: object
      additionalProperties: false
      required: [id, text, voteCount]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        text: { type: string }
        voteCount: { type: integer }
    PollVoteRequest:
      type: object
      required: [optionIds]
      properties:
        optionIds:
          type: array
          minItems: 1
          maxItems: 10
          uniqueItems: true
          items: { $ref: '#/components/schemas/ID' }
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=10,unique' }
    Reply:
      type: object
      additionalProperties: false
      required: [id, topicId, sequence, author, body, upvotes, isUpvoted, createdAt]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        topicId: { $ref: '#/components/schemas/ID' }
        sequence: { type: integer, description: Counts from 1 within the topic. }
        author: { $ref: '#/components/schemas/UserSummary' }
        body: { type: string }
        quote: { $ref: '#/components/schemas/Quote' }
        upvotes: { type: integer }
        isUpvoted: { type: boolean }
        editedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    Quote:
      type: object
      additionalProperties: false
      properties:
        source:
          description: Absent if the quoted post is removed or hidden by a block.
          allOf: [{ $ref: '#/components/schemas/QuoteSource' }]
    QuoteSource:
      type: object
      additionalProperties: false
      required: [sequence, author, excerpt]
      properties:
        sequence: { type: integer, description: 0 for the opening post. }
        author: { $ref: '#/components/schemas/UserSummary' }
        excerpt: { type: string, description: The start of the current text. }
    ReplyPage:
      description: The visible replies of a range of sequence numbers.
      type: object
      additionalProperties: false
      required: [items, startSequence, endSequence, lastSequence]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reply' } }
        startSequence:
          { type: integer, description: The `before` of the previous page; 1 on the first page. }
        endSequence: { type: integer, description: The `after` of the next page. }
        lastSequence: { type: integer, description: Equals `endSequence` on the last page. }
    CreateReplyRequest:
      type: object
      required: [id, body]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        body:
          type: string
          minLength: 1
          maxLength: 10000
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=10000' }
        quotedReplyId: { $ref: '#/components/schemas/ID' }
        quotesTopic:
          { type: boolean, description: Quotes the opening post. Excludes `quotedReplyId`. }
    UpdateReplyRequest:
      type: object
      required: [body]
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 10000
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=10000' }
    NewReplyCount:
      type: object
      additionalProperties: false
      required: [count]
      properties:
        count: { type: integer }
    UpvoteState:
      type: object
      additionalProperties: false
      required: [upvotes, isUpvoted]
      properties:
        upvotes: { type: integer }
        isUpvoted: { type: boolean }
    TopicHighlights:
      type: object
      additionalProperties: false
      required: [startsAt, intervalSeconds, replyCounts, entries]
      properties:
        startsAt: { type: string, format: date-time, description: The start of the first interval. }
        intervalSeconds: { type: integer }
        replyCounts:
          description: The number of replies in each interval of the period in which the topic was busy.
          type: array
          items: { type: integer }
        entries:
          description: The top reply of each peak in time order or, without peaks, the most upvoted replies.
          type: array
          items: { $ref: '#/components/schemas/HighlightEntry' }
    HighlightEntry:
      type: object
      additionalProperties: false
      required: [reply]
      properties:
        reply: { $ref: '#/components/schemas/Reply' }
        peak: { $ref: '#/components/schemas/ReplyPeak' }
    ReplyPeak:
      description: A run of busy intervals. The indexes refer to `replyCounts`.
      type: object
      additionalProperties: false
      required: [firstIndex, lastIndex, busiestIndex, replyCount]
      properties:
        firstIndex: { type: integer }
        lastIndex: { type: integer }
        busiestIndex: { type: integer }
        replyCount: { type: integer }
    ServerMessage:
      oneOf: [{ $ref: '#/components/schemas/TopicChangedMessage' }]
    TopicChangedMessage:
      description: Replies were added or removed. Sent on the topic channel, at most twice a second.
      type: object
      additionalProperties: false
      required: [type, topicId]
      properties:
        type: { type: string, enum: [topic.changed] }
        topicId: { $ref: '#/components/schemas/ID' }
