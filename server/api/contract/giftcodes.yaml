paths:
  /gift-code-redemptions:
    post:
      operationId: redeemGiftCode
      description: A user who entered 10 different unknown codes within an hour gets `giftCodeLocked`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GiftCodeRedemptionRequest' }
      responses:
        '201':
          description: The reward.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GiftReward' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        - giftCodeUnknown
        - giftCodeExpired
        - giftCodeUsedUp
        - giftCodeAlreadyRedeemed
        - giftCodeTrophyOwned
        - giftCodeLocked
    GiftCodeRedemptionRequest:
      type: object
      required: [id, code]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        code:
          type: string
          description: Case, spaces and hyphens are ignored.
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=64' }
    GiftRewardType: { type: string, enum: [points, trophy] }
    GiftReward:
      description: Has the property that `type` names.
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/GiftRewardType' }
        points: { type: integer }
        trophy: { $ref: '#/components/schemas/Trophy' }
