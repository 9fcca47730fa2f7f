paths:
  /auth/request-code:
    post:
      operationId: requestCode
      security: []
      description: Sends a 6-digit code by SMS, at most once in 60 s and 5 times an hour.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RequestCodeRequest' }
      responses:
        '200':
          description: The code was sent.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CodeDelivery' }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifyCode
      security: []
      description: Checks the newest code, then signs in or deletes the account, by `purpose`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyCodeRequest' }
      responses:
        '200':
          description: The user is signed in.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      x-access: incompleteProfile
      responses:
        '204': { description: The token is revoked and its sockets are closed. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - phoneInvalid
        - phoneOnHold
        - codeMalformed
        - codeIncorrect
        - codeExpired
        - codeLocked
        - codeResendTooSoon
        - codeHourlyLimit
        - smsUnavailable
        - suspended
    CodePurpose:
      type: string
      enum: [signIn, accountDeletion]
    RequestCodeRequest:
      type: object
      required: [phone]
      properties:
        phone:
          type: string
          description: An international number; spacing, punctuation and script are normalized.
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=64' }
        purpose: { $ref: '#/components/schemas/CodePurpose' }
        requestId: { $ref: '#/components/schemas/ID' }
    CodeDelivery:
      type: object
      additionalProperties: false
      required: [phone, resendAfterSeconds, expiresAt]
      properties:
        phone: { type: string, description: The number in E.164 form. }
        resendAfterSeconds: { type: integer }
        expiresAt: { type: string, format: date-time }
    VerifyCodeRequest:
      type: object
      required: [phone, code]
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=64' }
        code:
          type: string
          description: Six digits of any script; separators are ignored.
          minLength: 1
          maxLength: 32
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=32' }
        purpose: { $ref: '#/components/schemas/CodePurpose' }
        requestId: { $ref: '#/components/schemas/ID' }
    Session:
      type: object
      additionalProperties: false
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/Account' }
