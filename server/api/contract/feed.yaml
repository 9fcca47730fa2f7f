paths:
  /feed:
    get:
      operationId: listFeed
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The user's photo posts, and their friends' photo posts and forum activity, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedItemPage' }
        default: { $ref: '#/components/responses/Error' }
  /users/{userId}/timeline:
    get:
      operationId: listTimeline
      parameters:
        - $ref: '#/components/parameters/UserID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One user's photo posts and forum activity, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedItemPage' }
        default: { $ref: '#/components/responses/Error' }
  /posts:
    post:
      operationId: createPhotoPost
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreatePhotoPostRequest' }
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedItem' }
        default: { $ref: '#/components/responses/Error' }
  /posts/{feedItemId}:
    get:
      operationId: getPhotoPost
      parameters:
        - $ref: '#/components/parameters/FeedItemID'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FeedItem' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePhotoPost
      parameters:
        - $ref: '#/components/parameters/FeedItemID'
      responses:
        '204': { description: The post is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /posts/{feedItemId}/like:
    put:
      operationId: addLike
      parameters:
        - $ref: '#/components/parameters/FeedItemID'
      responses:
        '200':
          description: The resulting state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LikeState' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removeLike
      parameters:
        - $ref: '#/components/parameters/FeedItemID'
      responses:
        '200':
          description: The resulting state.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LikeState' }
        default: { $ref: '#/components/responses/Error' }
  /posts/{feedItemId}/comments:
    get:
      operationId: listComments
      parameters:
        - $ref: '#/components/parameters/FeedItemID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Comments, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createComment
      parameters:
        - $ref: '#/components/parameters/FeedItemID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateCommentRequest' }
      responses:
        '200':
          description: The comment and the post's comment count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedComment' }
        default: { $ref: '#/components/responses/Error' }
  /posts/{feedItemId}/comments/{commentId}:
    delete:
      operationId: deleteComment
      parameters:
        - $ref: '#/components/parameters/FeedItemID'
        - $ref: '#/components/parameters/CommentID'
      responses:
        '200':
          description: The post's comment count without the comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentCount' }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    FeedItemID:
      { name: feedItemId, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
    CommentID:
      { name: commentId, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
  schemas:
    FeedItemType: { type: string, enum: [photo, forumActivity] }
    FeedItem:
      description: A photo post, or forum activity, which has no caption, images, likes or comments.
      type: object
      additionalProperties: false
      required: [id, type, author, caption, images, likeCount, commentCount, isLiked, createdAt]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        type: { $ref: '#/components/schemas/FeedItemType' }
        author: { $ref: '#/components/schemas/UserSummary' }
        caption: { type: string }
        images: { type: array, items: { $ref: '#/components/schemas/Image' } }
        likeCount: { type: integer }
        commentCount: { type: integer }
        isLiked: { type: boolean }
        forumActivity: { $ref: '#/components/schemas/ForumActivity' }
        createdAt: { type: string, format: date-time }
    ForumActivity:
      description: The author's latest post in one topic on one UTC day.
      type: object
      additionalProperties: false
      required: [topicId, topicTitle, excerpt]
      properties:
        topicId: { $ref: '#/components/schemas/ID' }
        topicTitle: { type: string }
        replySequence: { type: integer, description: Absent if the author opened the topic. }
        excerpt: { type: string, description: The start of the reply or topic. }
    FeedItemPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FeedItem' } }
        nextCursor: { type: string }
    CreatePhotoPostRequest:
      type: object
      required: [id, caption, imageIds]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        caption:
          type: string
          maxLength: 1000
          x-oapi-codegen-extra-tags: { validate: 'max=1000' }
        imageIds:
          type: array
          minItems: 1
          maxItems: 4
          items: { $ref: '#/components/schemas/ID' }
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=4' }
    LikeState:
      type: object
      additionalProperties: false
      required: [isLiked, likeCount]
      properties:
        isLiked: { type: boolean }
        likeCount: { type: integer }
    Comment:
      type: object
      additionalProperties: false
      required: [id, author, text, createdAt]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        author: { $ref: '#/components/schemas/UserSummary' }
        text: { type: string }
        createdAt: { type: string, format: date-time }
    CommentPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        nextCursor: { type: string }
    CreateCommentRequest:
      type: object
      required: [id, text]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        text:
          type: string
          minLength: 1
          maxLength: 500
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=500' }
    CreatedComment:
      type: object
      additionalProperties: false
      required: [comment, commentCount]
      properties:
        comment: { $ref: '#/components/schemas/Comment' }
        commentCount: { type: integer }
    CommentCount:
      type: object
      additionalProperties: false
      required: [commentCount]
      properties:
        commentCount: { type: integer }
