paths:
  /users/{userId}/trophies:
    get:
      operationId: listTrophies
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '200':
          description: The user's trophies, latest first, then those that activity can still earn.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrophyList' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Trophy:
      type: object
      additionalProperties: false
      required: [code, name, description]
      properties:
        code: { type: string }
        name: { type: string }
        description: { type: string }
        awardedAt: { type: string, format: date-time, description: Absent while it is locked. }
    TrophyList:
      type: object
      additionalProperties: false
      required: [owner, items]
      properties:
        owner: { $ref: '#/components/schemas/UserSummary' }
        items: { type: array, items: { $ref: '#/components/schemas/Trophy' } }
