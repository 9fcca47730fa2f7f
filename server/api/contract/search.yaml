paths:
  /search/posts:
    get:
      operationId: searchPosts
      description: Finds the posts that contain every word of the query, ignoring case, diacritics and punctuation. The last word can be incomplete.
      parameters:
        - $ref: '#/components/parameters/SearchQuery'
        - {
            name: postType,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/PostType' },
          }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Matches, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostSearchPage' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PostType: { type: string, enum: [topic, reply] }
    PostSearchResult:
      type: object
      additionalProperties: false
      required: [topicId, topicTitle, sequence, author, excerpt, replyCount, createdAt]
      properties:
        topicId: { $ref: '#/components/schemas/ID' }
        topicTitle: { type: string }
        sequence: { type: integer, description: 0 for the opening post. }
        author: { $ref: '#/components/schemas/UserSummary' }
        excerpt: { type: string, description: The part of the body around the first match. }
        replyCount: { type: integer, description: The replies of the topic. }
        createdAt: { type: string, format: date-time }
    PostSearchPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PostSearchResult' } }
        nextCursor: { type: string }
