openapi: 3.0.3
info:
  title: Floodlight API
  version: 0.1.0
  description: |
    HTTP operations and WebSocket messages of the Floodlight server.

    `openapi.yaml` is the merge of the files in `contract/`: mappings are merged and lists are
    concatenated. Edit those files and run `npm run generate`.

    - Every operation needs the bearer token of a user with a completed profile, unless it declares
      `security: []` or an `x-access` of `incompleteProfile` or `moderator`.
    - Strings are trimmed and CRLF becomes LF before validation. Lengths count Unicode code points.
    - A creating request carries a client-generated UUID. Repeating it returns the first result.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      security: []
      responses:
        '204': { description: The server and its database are ready. }
        default: { $ref: '#/components/responses/Error' }
    head:
      operationId: headHealth
      security: []
      responses:
        '204': { description: The server and its database are ready. }
        default: { description: The database is unreachable. }
  /operator:
    get:
      operationId: getOperator
      security: []
      responses:
        '200':
          description: The operator of this deployment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Operator' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200 }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' }
    Limit:
      name: limit
      in: query
      description: The page size, 20 by default.
      schema: { type: integer, minimum: 1, maximum: 100 }
      x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=100' }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    ID: { type: string, format: uuid }
    Operator:
      type: object
      additionalProperties: false
      required: [contactEmail]
      properties:
        contactEmail: { type: string }
    ErrorCode:
      type: string
      enum:
        - invalidRequest
        - requestTooLarge
        - unauthenticated
        - forbidden
        - notFound
        - idConflict
        - rateLimited
        - unavailable
        - internal
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: A technical description that is not shown to users. }
        field: { type: string, description: The invalid field or parameter. }
        retryAfterSeconds: { type: integer, description: Set with status 429. }
        attemptsLeft: { type: integer, description: Set with `codeIncorrect`. }
        suspendedUntil: { type: string, format: date-time, description: Set with `suspended`. }
        permanent: { type: boolean, description: Set with `suspended`. }
        availableAt: { type: string, format: date-time, description: Set with `phoneOnHold`. }
