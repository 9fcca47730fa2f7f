paths:
  /users/{userId}/albums:
    get:
      operationId: listAlbums
      parameters:
        - $ref: '#/components/parameters/UserID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The user's albums, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlbumPage' }
        default: { $ref: '#/components/responses/Error' }
  /albums:
    post:
      operationId: createAlbum
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateAlbumRequest' }
      responses:
        '200':
          description: The album.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Album' }
        default: { $ref: '#/components/responses/Error' }
  /albums/{albumId}:
    get:
      operationId: getAlbum
      parameters:
        - $ref: '#/components/parameters/AlbumID'
      responses:
        '200':
          description: The album.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Album' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: renameAlbum
      parameters:
        - $ref: '#/components/parameters/AlbumID'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RenameAlbumRequest' }
      responses:
        '204': { description: The title is stored. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAlbum
      parameters:
        - $ref: '#/components/parameters/AlbumID'
      responses:
        '204': { description: The album and its photos are deleted. }
        default: { $ref: '#/components/responses/Error' }
  /albums/{albumId}/photos/{photoId}:
    put:
      operationId: addAlbumPhoto
      description: Adds the uploaded image `photoId`. An album with 100 photos answers `albumFull`.
      parameters:
        - $ref: '#/components/parameters/AlbumID'
        - $ref: '#/components/parameters/PhotoID'
      responses:
        '204': { description: The photo is in the album. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAlbumPhoto
      parameters:
        - $ref: '#/components/parameters/AlbumID'
        - $ref: '#/components/parameters/PhotoID'
      responses:
        '204': { description: The photo is deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    AlbumID:
      { name: albumId, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
    PhotoID:
      { name: photoId, in: path, required: true, schema: { $ref: '#/components/schemas/ID' } }
  schemas:
    ErrorCode:
      enum: [albumFull]
    Album:
      type: object
      additionalProperties: false
      required: [id, owner, title, photos, createdAt]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        owner: { $ref: '#/components/schemas/UserSummary' }
        title: { type: string }
        photos:
          description: In the order of addition.
          type: array
          items: { $ref: '#/components/schemas/Image' }
        createdAt: { type: string, format: date-time }
    AlbumSummary:
      type: object
      additionalProperties: false
      required: [id, title, photoCount]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        title: { type: string }
        photoCount: { type: integer }
        cover: { $ref: '#/components/schemas/Image' }
    AlbumPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AlbumSummary' } }
        nextCursor: { type: string }
    CreateAlbumRequest:
      type: object
      required: [id, title]
      properties:
        id: { $ref: '#/components/schemas/ID' }
        title:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=60', normalize: singleLine }
    RenameAlbumRequest:
      type: object
      required: [title]
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags: { validate: 'min=1,max=60', normalize: singleLine }
