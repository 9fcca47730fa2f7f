paths:
  /media:
    post:
      operationId: uploadImage
      x-access: incompleteProfile
      description: |
        Stores a JPEG, PNG or WebP image of up to 10 MB. An upload that is not attached to content
        within 24 hours is deleted.
      parameters:
        - name: id
          in: query
          description: The client-generated id of the image. Without it the server generates one.
          schema: { $ref: '#/components/schemas/ID' }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored image.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Image' }
        default: { $ref: '#/components/responses/Error' }
  /media/{fileName}:
    get:
      operationId: getImageFile
      description: A private image needs the token of a user who may see it; others need no token.
      security: [{}, { bearerAuth: [] }]
      x-access: incompleteProfile
      parameters:
        - { name: fileName, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ErrorCode:
      enum:
        [imageTooLarge, imageTooManyPixels, imageFormatUnsupported, imageCorrupt, imageUnavailable]
    Image:
      type: object
      additionalProperties: false
      required: [id, url, thumbnailUrl, width, height, isPrivate]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        url: { type: string, description: Relative to the server address. }
        thumbnailUrl: { type: string, description: Relative to the server address. }
        width: { type: integer }
        height: { type: integer }
        isPrivate: { type: boolean, description: Whether both URLs need the bearer token. }
