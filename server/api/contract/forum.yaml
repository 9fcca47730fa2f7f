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
components:
  schemas:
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
