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
# Live audio rooms. A client enters a room in three steps:
#
#   1. `joinRoom` (also the host, after `createRoom` or `startRoom`).
#   2. `subscribe` to the channel { kind: room, id }, which answers with `room.snapshot` or `room.left`.
#   3. `room.offer` with direction `receive`.
#
# After a dropout it repeats steps 2 and 3 only, and keeps its role and raised hand. A participant
# whose socket has not been subscribed for 40 s leaves the room. Commands answer 204, and their
# effect arrives as `room.changed`. Every command is safe to repeat.
paths:
  /healthz:
    get:
      operationId: getHealth
      security: []
      responses:
        '204':
          description: The server and its database are ready.
        default:
          $ref: '#/components/responses/Error'
    head:
      operationId: headHealth
      security: []
      responses:
        '204':
          description: The server and its database are ready.
        default:
          description: The database is unreachable.
  /operator:
    get:
      operationId: getOperator
      security: []
      responses:
        '200':
          description: The operator of this deployment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Operator'
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/AlbumPage'
        default:
          $ref: '#/components/responses/Error'
  /albums:
    post:
      operationId: createAlbum
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateAlbumRequest'
      responses:
        '200':
          description: The album.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Album'
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/Album'
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: renameAlbum
      parameters:
        - $ref: '#/components/parameters/AlbumID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RenameAlbumRequest'
      responses:
        '204':
          description: The title is stored.
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteAlbum
      parameters:
        - $ref: '#/components/parameters/AlbumID'
      responses:
        '204':
          description: The album and its photos are deleted.
        default:
          $ref: '#/components/responses/Error'
  /albums/{albumId}/photos/{photoId}:
    put:
      operationId: addAlbumPhoto
      description: Adds the uploaded image `photoId`. An album with 100 photos answers `albumFull`.
      parameters:
        - $ref: '#/components/parameters/AlbumID'
        - $ref: '#/components/parameters/PhotoID'
      responses:
        '204':
          description: The photo is in the album.
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteAlbumPhoto
      parameters:
        - $ref: '#/components/parameters/AlbumID'
        - $ref: '#/components/parameters/PhotoID'
      responses:
        '204':
          description: The photo is deleted.
        default:
          $ref: '#/components/responses/Error'
  /auth/request-code:
    post:
      operationId: requestCode
      security: []
      description: Sends a 6-digit code by SMS, at most once in 60 s and 5 times an hour.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RequestCodeRequest'
      responses:
        '200':
          description: The code was sent.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CodeDelivery'
        default:
          $ref: '#/components/responses/Error'
  /auth/verify:
    post:
      operationId: verifyCode
      security: []
      description: Checks the newest code, then signs in or deletes the account, by `purpose`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
      responses:
        '200':
          description: The user is signed in.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
        '204':
          description: The account is deleted.
        default:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      x-access: incompleteProfile
      responses:
        '204':
          description: The token is revoked and its sockets are closed.
        default:
          $ref: '#/components/responses/Error'
  /blocks:
    get:
      operationId: listBlockedUsers
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The users whom the caller has blocked, latest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockedUserPage'
        default:
          $ref: '#/components/responses/Error'
  /blocks/{userId}:
    put:
      operationId: blockUser
      description: |
        Hides the two users from each other, and ends their friendship and games. The blocked user is
        not told.
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '204':
          description: The user is blocked.
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: unblockUser
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '204':
          description: The caller's block is lifted. A block by the other user stays.
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/FeedItemPage'
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/FeedItemPage'
        default:
          $ref: '#/components/responses/Error'
  /posts:
    post:
      operationId: createPhotoPost
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreatePhotoPostRequest'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedItem'
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/FeedItem'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deletePhotoPost
      parameters:
        - $ref: '#/components/parameters/FeedItemID'
      responses:
        '204':
          description: The post is deleted.
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/LikeState'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removeLike
      parameters:
        - $ref: '#/components/parameters/FeedItemID'
      responses:
        '200':
          description: The resulting state.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LikeState'
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/CommentPage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createComment
      parameters:
        - $ref: '#/components/parameters/FeedItemID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateCommentRequest'
      responses:
        '200':
          description: The comment and the post's comment count.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CreatedComment'
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/CommentCount'
        default:
          $ref: '#/components/responses/Error'
  /categories:
    get:
      operationId: listCategories
      responses:
        '200':
          description: Every category, in the operator's order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CategoryList'
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/TopicSummaryPage'
        default:
          $ref: '#/components/responses/Error'
  /topics:
    post:
      operationId: createTopic
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateTopicRequest'
      responses:
        '201':
          description: The topic.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Topic'
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/Topic'
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: updateTopic
      parameters:
        - $ref: '#/components/parameters/TopicID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateTopicRequest'
      responses:
        '200':
          description: The edited topic.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Topic'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteTopic
      description: The author can delete a topic while it has no replies.
      parameters:
        - $ref: '#/components/parameters/TopicID'
      responses:
        '204':
          description: The topic is removed.
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/UpvoteState'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: withdrawTopicUpvote
      parameters:
        - $ref: '#/components/parameters/TopicID'
      responses:
        '200':
          description: The new state.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UpvoteState'
        default:
          $ref: '#/components/responses/Error'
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
            schema:
              $ref: '#/components/schemas/PollVoteRequest'
      responses:
        '200':
          description: The poll with the vote counted.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Poll'
        default:
          $ref: '#/components/responses/Error'
  /topics/{topicId}/mute:
    put:
      operationId: muteTopic
      parameters:
        - $ref: '#/components/parameters/TopicID'
      responses:
        '204':
          description: The topic causes no notifications for the user.
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: unmuteTopic
      parameters:
        - $ref: '#/components/parameters/TopicID'
      responses:
        '204':
          description: The topic causes notifications again.
        default:
          $ref: '#/components/responses/Error'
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
            schema:
              $ref: '#/components/schemas/TopicReadPosition'
      responses:
        '204':
          description: The position is stored.
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/TopicHighlights'
        default:
          $ref: '#/components/responses/Error'
  /topics/{topicId}/replies:
    get:
      operationId: listReplies
      description: Without `after` and `before`, returns the first page.
      parameters:
        - $ref: '#/components/parameters/TopicID'
        - name: after
          in: query
          description: Returns the replies that follow this sequence number.
          schema: {type: integer, minimum: 0, maximum: 1000000000}
          x-oapi-codegen-extra-tags: {validate: 'omitnil,min=0,max=1000000000'}
        - name: before
          in: query
          description: Returns the replies that precede this sequence number.
          schema: {type: integer, minimum: 1, maximum: 1000000000}
          x-oapi-codegen-extra-tags: {validate: 'omitnil,min=1,max=1000000000'}
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Replies, oldest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReplyPage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createReply
      parameters:
        - $ref: '#/components/parameters/TopicID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReplyRequest'
      responses:
        '201':
          description: The reply.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reply'
        default:
          $ref: '#/components/responses/Error'
  /topics/{topicId}/new-reply-count:
    get:
      operationId: countNewReplies
      parameters:
        - $ref: '#/components/parameters/TopicID'
        - name: after
          in: query
          required: true
          description: Counts the replies that follow this sequence number.
          schema: {type: integer, minimum: 0, maximum: 1000000000}
          x-oapi-codegen-extra-tags: {validate: 'min=0,max=1000000000'}
      responses:
        '200':
          description: The number of other users' replies that the user can see, up to 100.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewReplyCount'
        default:
          $ref: '#/components/responses/Error'
  /replies/{replyId}:
    put:
      operationId: updateReply
      parameters:
        - $ref: '#/components/parameters/ReplyID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateReplyRequest'
      responses:
        '200':
          description: The edited reply.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reply'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteReply
      parameters:
        - $ref: '#/components/parameters/ReplyID'
      responses:
        '204':
          description: The reply is removed.
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/UpvoteState'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: withdrawReplyUpvote
      parameters:
        - $ref: '#/components/parameters/ReplyID'
      responses:
        '200':
          description: The new state.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UpvoteState'
        default:
          $ref: '#/components/responses/Error'
  /friendships:
    get:
      operationId: listFriendships
      parameters:
        - name: userIds
          in: query
          required: true
          schema: {type: array, maxItems: 100, items: {$ref: '#/components/schemas/ID'}}
          x-oapi-codegen-extra-tags: {validate: 'max=100'}
      responses:
        '200':
          description: One friendship for each of `userIds`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendshipList'
        default:
          $ref: '#/components/responses/Error'
  /friend-requests:
    get:
      operationId: listFriendRequests
      parameters:
        - name: direction
          in: query
          required: true
          schema: {$ref: '#/components/schemas/FriendRequestDirection'}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Pending requests, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendRequestPage'
        default:
          $ref: '#/components/responses/Error'
  /friend-requests/count:
    get:
      operationId: getFriendRequestCount
      responses:
        '200':
          description: The number of pending requests that the user has received.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendRequestCount'
        default:
          $ref: '#/components/responses/Error'
  /friend-requests/{userId}:
    put:
      operationId: sendFriendRequest
      description: If the other user has already sent a request, the two become friends.
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '200':
          description: The resulting friendship.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Friendship'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteFriendRequest
      description: Cancels a sent request or declines a received one. It never ends a friendship.
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '200':
          description: The resulting friendship.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Friendship'
        default:
          $ref: '#/components/responses/Error'
  /friends/{userId}:
    put:
      operationId: acceptFriendRequest
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '200':
          description: The resulting friendship.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Friendship'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: removeFriend
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '200':
          description: The resulting friendship.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Friendship'
        default:
          $ref: '#/components/responses/Error'
  /friend-suggestions:
    get:
      operationId: listFriendSuggestions
      responses:
        '200':
          description: Friends of friends, then recently active users.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendSuggestionList'
        default:
          $ref: '#/components/responses/Error'
  /users/{userId}/friends:
    get:
      operationId: listFriends
      parameters:
        - $ref: '#/components/parameters/UserID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The user's friends, latest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendPage'
        default:
          $ref: '#/components/responses/Error'
  /game-lobby:
    get:
      operationId: getGameLobby
      responses:
        '200':
          description: The user's games and queue entry.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GameLobby'
        default:
          $ref: '#/components/responses/Error'
  /game-queue:
    put:
      operationId: joinGameQueue
      description: |
        Pairs the user with whoever has waited longest for the type, or waits for up to 10 minutes.
        It replaces the user's wait for another type.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinGameQueueRequest'
      responses:
        '200':
          description: The wait, or the game that it led to.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GameQueueStatus'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: leaveGameQueue
      responses:
        '204':
          description: The user is not in the queue.
        default:
          $ref: '#/components/responses/Error'
  /games:
    post:
      operationId: createGameChallenge
      description: |
        Challenges a friend, or the opponent of an ended game, for 5 minutes. If the two already have
        a game or challenge of the type, that is the result; the opponent's challenge is accepted.
        Errors: `opponentNotFriend`, `rematchDeclined`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateGameChallengeRequest'
      responses:
        '201':
          description: The game.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Game'
        default:
          $ref: '#/components/responses/Error'
  /games/{gameId}:
    parameters: [{$ref: '#/components/parameters/GameID'}]
    get:
      operationId: getGame
      responses:
        '200':
          description: The game.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Game'
        default:
          $ref: '#/components/responses/Error'
  /games/{gameId}/accept:
    parameters: [{$ref: '#/components/parameters/GameID'}]
    post:
      operationId: acceptGameChallenge
      description: |
        The challenged user only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GameCommand'
      responses:
        '200':
          description: The started game.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Game'
        default:
          $ref: '#/components/responses/Error'
  /games/{gameId}/decline:
    parameters: [{$ref: '#/components/parameters/GameID'}]
    post:
      operationId: declineGameChallenge
      description: |
        The challenged user only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GameCommand'
      responses:
        '200':
          description: The abandoned game.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Game'
        default:
          $ref: '#/components/responses/Error'
  /games/{gameId}/cancel:
    parameters: [{$ref: '#/components/parameters/GameID'}]
    post:
      operationId: cancelGameChallenge
      description: |
        The challenger only.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GameCommand'
      responses:
        '200':
          description: The abandoned game.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Game'
        default:
          $ref: '#/components/responses/Error'
  /games/{gameId}/moves:
    parameters: [{$ref: '#/components/parameters/GameID'}]
    post:
      operationId: playGameMove
      description: |
        Plays the user's whole turn. Errors: `notYourTurn`, `illegalMove`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GameMoveRequest'
      responses:
        '200':
          description: The game after the move.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Game'
        default:
          $ref: '#/components/responses/Error'
  /games/{gameId}/resign:
    parameters: [{$ref: '#/components/parameters/GameID'}]
    post:
      operationId: resignGame
      description: |
        The opponent wins if both players have had a turn. Otherwise the game is abandoned.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GameCommand'
      responses:
        '200':
          description: The ended game.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Game'
        default:
          $ref: '#/components/responses/Error'
  /gift-code-redemptions:
    post:
      operationId: redeemGiftCode
      description: A user who entered 10 different unknown codes within an hour gets `giftCodeLocked`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GiftCodeRedemptionRequest'
      responses:
        '201':
          description: The reward.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GiftReward'
        default:
          $ref: '#/components/responses/Error'
  /leaderboard:
    get:
      operationId: getLeaderboard
      description: |
        Ranks the users that the viewer can see by popularity: upvotes received + likes received +
        3 × friends. Equal scores share a rank, and a score of 0 has none.
      parameters:
        - name: period
          in: query
          required: true
          schema: {$ref: '#/components/schemas/LeaderboardPeriod'}
      responses:
        '200':
          description: The top 100 and the signed-in user's standing.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Leaderboard'
        default:
          $ref: '#/components/responses/Error'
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
          schema: {$ref: '#/components/schemas/ID'}
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '201':
          description: The stored image.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Image'
        default:
          $ref: '#/components/responses/Error'
  /media/{fileName}:
    get:
      operationId: getImageFile
      description: A private image needs the token of a user who may see it; others need no token.
      security: [{}, {bearerAuth: []}]
      x-access: incompleteProfile
      parameters:
        - {name: fileName, in: path, required: true, schema: {type: string}}
      responses:
        '200':
          description: The image.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /conversations:
    get:
      operationId: listConversations
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Conversations, by latest message.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationPage'
        default:
          $ref: '#/components/responses/Error'
  /conversations/unread-count:
    get:
      operationId: getUnreadMessageCount
      responses:
        '200':
          description: The number of unread messages in all conversations, up to 100.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
        default:
          $ref: '#/components/responses/Error'
  /conversations/{userId}:
    get:
      operationId: getThread
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '200':
          description: The peer, and the conversation if a message has been sent.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
        default:
          $ref: '#/components/responses/Error'
  /conversations/{userId}/messages:
    get:
      operationId: listMessages
      parameters:
        - $ref: '#/components/parameters/UserID'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Messages, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: sendMessage
      description: Refused with `recipientUnavailable` after a block or the recipient's deletion.
      parameters:
        - $ref: '#/components/parameters/UserID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendMessageRequest'
      responses:
        '201':
          description: The stored message.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
        default:
          $ref: '#/components/responses/Error'
  /conversations/{userId}/read:
    put:
      operationId: markConversationRead
      description: Advances the read position, which never moves back.
      parameters:
        - $ref: '#/components/parameters/UserID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkConversationReadRequest'
      responses:
        '204':
          description: The messages up to the position are read.
        default:
          $ref: '#/components/responses/Error'
  /messages/{messageId}:
    patch:
      operationId: editMessage
      parameters:
        - $ref: '#/components/parameters/MessageID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EditMessageRequest'
      responses:
        '200':
          description: The edited message.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteMessage
      parameters:
        - $ref: '#/components/parameters/MessageID'
      responses:
        '200':
          description: The message without its text and image.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
        default:
          $ref: '#/components/responses/Error'
  /reports:
    post:
      operationId: createReport
      description: |
        Reports another user's content that the caller can see, and stores a snapshot of it. A second
        report of one target changes nothing while the first is open.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReportRequest'
      responses:
        '204':
          description: The report is stored.
        default:
          $ref: '#/components/responses/Error'
  /moderation/reports:
    get:
      operationId: listModerationQueue
      x-access: moderator
      parameters:
        - name: reason
          in: query
          description: Only targets with at least one open report for this reason.
          schema: {$ref: '#/components/schemas/ReportReason'}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Live rooms first, then the oldest. Reports about the caller are left out.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModerationQueuePage'
        default:
          $ref: '#/components/responses/Error'
  /moderation/reports/{reportId}:
    get:
      operationId: getReportDetail
      x-access: moderator
      description: Answers 409 `reportAlreadyHandled` once the report is decided.
      parameters:
        - $ref: '#/components/parameters/ReportID'
      responses:
        '200':
          description: Everything about the report's target.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportDetail'
        default:
          $ref: '#/components/responses/Error'
  /moderation/reports/{reportId}/decision:
    post:
      operationId: decideReport
      x-access: moderator
      description: |
        Resolves every open report of the target, and erases their snapshots and notes.
        Errors: `reportAlreadyHandled`, and `authorDeleted` for a suspension.
      parameters:
        - $ref: '#/components/parameters/ReportID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportDecisionRequest'
      responses:
        '204':
          description: The decision is carried out.
        default:
          $ref: '#/components/responses/Error'
  /moderation/actions:
    get:
      operationId: listModerationActions
      x-access: moderator
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The audit log, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModerationActionPage'
        default:
          $ref: '#/components/responses/Error'
  /moderation/suspensions:
    get:
      operationId: listSuspensions
      x-access: moderator
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The suspensions in force, latest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SuspensionPage'
        default:
          $ref: '#/components/responses/Error'
  /moderation/suspensions/{userId}:
    delete:
      operationId: liftSuspension
      x-access: moderator
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '204':
          description: The user is not suspended.
        default:
          $ref: '#/components/responses/Error'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Notifications, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
        default:
          $ref: '#/components/responses/Error'
  /notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      responses:
        '200':
          description: The number of unread notifications, up to 100.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
        default:
          $ref: '#/components/responses/Error'
  /notifications/read:
    put:
      operationId: markAllNotificationsRead
      responses:
        '204':
          description: Every notification is read.
        default:
          $ref: '#/components/responses/Error'
  /notifications/{notificationId}/read:
    put:
      operationId: markNotificationRead
      parameters:
        - {name: notificationId, in: path, required: true, schema: {$ref: '#/components/schemas/ID'}}
      responses:
        '204':
          description: The notification is read.
        default:
          $ref: '#/components/responses/Error'
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      responses:
        '200':
          description: The user's settings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
        default:
          $ref: '#/components/responses/Error'
    put:
      operationId: updateNotificationSettings
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationSettings'
      responses:
        '204':
          description: The settings are stored.
        default:
          $ref: '#/components/responses/Error'
  /users/{userId}/profile:
    get:
      operationId: getProfile
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '200':
          description: The user's profile.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
        default:
          $ref: '#/components/responses/Error'
  /users/{userId}/visit:
    put:
      operationId: recordProfileVisit
      description: A visit to one's own profile is not recorded.
      parameters:
        - $ref: '#/components/parameters/UserID'
      responses:
        '204':
          description: The signed-in user is the profile's latest visitor.
        default:
          $ref: '#/components/responses/Error'
  /me/profile:
    put:
      operationId: updateProfile
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileUpdateRequest'
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          $ref: '#/components/responses/Error'
  /me/visits:
    get:
      operationId: listProfileVisits
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One item per visitor of the signed-in user's profile, latest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileVisitPage'
        default:
          $ref: '#/components/responses/Error'
  /me/visits/seen:
    put:
      operationId: markProfileVisitsSeen
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitsSeenRequest'
      responses:
        '204':
          description: The visits up to `seenUntil` are no longer new.
        default:
          $ref: '#/components/responses/Error'
  /me/point-entries:
    get:
      operationId: listPointEntries
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The signed-in user's points ledger, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PointEntryPage'
        default:
          $ref: '#/components/responses/Error'
  /rank-rules:
    get:
      operationId: getRankRules
      responses:
        '200':
          description: The rank tiers and the fixed awards.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RankRules'
        default:
          $ref: '#/components/responses/Error'
  /rooms:
    get:
      operationId: listRooms
      description: |
        Live rooms, the largest first, or scheduled rooms, the earliest first. A live room whose
        size changes between requests can appear on two pages. A scheduled room that is 2 hours
        overdue is listed for its host only.
      parameters:
        - name: state
          in: query
          required: true
          schema: {$ref: '#/components/schemas/RoomListState'}
        - {name: categoryId, in: query, schema: {$ref: '#/components/schemas/ID'}}
        - name: topicId
          in: query
          description: Only the rooms of this topic.
          schema: {$ref: '#/components/schemas/ID'}
        - name: hostedByFriends
          in: query
          description: If true, only rooms that a friend of the user hosts.
          schema: {type: boolean}
        - name: withReminder
          in: query
          description: If true, only rooms for which the user has a reminder.
          schema: {type: boolean}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of rooms.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomPage'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: createRoom
      description: |
        Opens a live room, or schedules one. The host then calls `joinRoom` like everyone else.
        Errors: `scheduleTooSoon`, `scheduleTooLate`, `topicHasLiveRoom`, `tooManyRooms` (20 live or
        scheduled rooms per host), `notFound` (category or topic).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateRoomRequest'
      responses:
        '201':
          description: The room.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Room'
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}:
    parameters: [{$ref: '#/components/parameters/RoomID'}]
    get:
      operationId: getRoom
      description: A deleted room, and the room of a blocked user, are `notFound`.
      responses:
        '200':
          description: The room, scheduled, live or ended.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Room'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteRoom
      description: 'Host only. Deletes a scheduled room. Errors: `roomAlreadyStarted`.'
      responses:
        '204':
          description: 'The room is deleted, and users with a reminder are notified.'
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/start:
    parameters: [{$ref: '#/components/parameters/RoomID'}]
    post:
      operationId: startRoom
      description: 'Host only. Errors: `roomEnded`, `topicHasLiveRoom`.'
      responses:
        '200':
          description: The live room. Users with a reminder are notified.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Room'
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/end:
    parameters: [{$ref: '#/components/parameters/RoomID'}]
    post:
      operationId: endRoom
      description: 'Host only, from inside or outside the room. Errors: `roomNotStarted`.'
      responses:
        '204':
          description: The room has ended.
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/reminder:
    parameters: [{$ref: '#/components/parameters/RoomID'}]
    put:
      operationId: setRoomReminder
      description: 'Errors: `roomAlreadyStarted`.'
      responses:
        '204':
          description: The user is notified when the room starts or is deleted.
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: deleteRoomReminder
      responses:
        '204':
          description: The user has no reminder.
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/me:
    parameters: [{$ref: '#/components/parameters/RoomID'}]
    put:
      operationId: joinRoom
      description: |
        Enters the room with this session. The user leaves any other room, and another session of
        theirs receives `room.left` with `replaced`. A returning host is host again, and a returning
        co-host is co-host again if a speaker slot is free. A participant who is still inside keeps
        role and hand. Errors: `roomFull`, `roomEnded`, `roomNotStarted`, `removedFromRoom`, `notFound`.
      responses:
        '200':
          description: The user is in the room.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomAdmission'
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: leaveRoom
      description: It has no effect if another session of the user has joined since.
      responses:
        '204':
          description: This session is not in the room.
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/me/hand:
    parameters: [{$ref: '#/components/parameters/RoomID'}]
    put:
      operationId: raiseHand
      description: Listeners only. Repeating it replaces the subject and keeps the queue index.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RaiseHandRequest'
      responses:
        '204':
          description: The hand is raised.
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: lowerHand
      responses:
        '204':
          description: The hand is lowered.
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/me/invitation:
    parameters: [{$ref: '#/components/parameters/RoomID'}]
    put:
      operationId: acceptRoomInvitation
      description: 'Takes the `invitedRole`. Errors: `noInvitation`, `speakerLimitReached`.'
      responses:
        '204':
          description: The user has the role and a closed microphone.
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: declineRoomInvitation
      responses:
        '204':
          description: The user has no invitation.
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/me/speaker-slot:
    parameters: [{$ref: '#/components/parameters/RoomID'}]
    delete:
      operationId: releaseSpeakerSlot
      description: |
        A speaker or co-host steps down, by choice or after denying the microphone permission.
        The host cannot.
      responses:
        '204':
          description: The user is a listener.
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/me/microphone:
    parameters: [{$ref: '#/components/parameters/RoomID'}]
    put:
      operationId: openMicrophone
      description: |
        Unmutes. Send `room.offer` with direction `send` after this has succeeded.
        Errors: `mutedByHost`, `forbidden` (a listener).
      responses:
        '204':
          description: The relay accepts the user's audio.
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: closeMicrophone
      responses:
        '204':
          description: The relay closes the user's send connection.
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/participants/{userId}:
    parameters:
      - $ref: '#/components/parameters/RoomID'
      - $ref: '#/components/parameters/UserID'
    delete:
      operationId: removeRoomParticipant
      description: Host and co-hosts. It also works on a user who has already left.
      responses:
        '204':
          description: The user is out of the room and cannot rejoin.
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/participants/{userId}/role:
    parameters:
      - $ref: '#/components/parameters/RoomID'
      - $ref: '#/components/parameters/UserID'
    put:
      operationId: setRoomParticipantRole
      description: |
        Host and co-hosts: promote, accept a raised hand, make co-host or demote. A listener whose
        hand is not raised gets an `invitedRole` instead, and `listener` withdraws that invitation.
        Errors: `speakerLimitReached`, `participantLeft`, `forbidden` (the target is the host).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SetRoomRoleRequest'
      responses:
        '204':
          description: The participant has the role or the invitation.
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/participants/{userId}/mute:
    parameters:
      - $ref: '#/components/parameters/RoomID'
      - $ref: '#/components/parameters/UserID'
    put:
      operationId: muteRoomParticipant
      description: Host and co-hosts. The mute survives leaving, rejoining and promotion.
      responses:
        '204':
          description: The participant's microphone is closed and cannot be opened.
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: clearRoomParticipantMute
      description: Host only. The microphone stays closed until the participant opens it.
      responses:
        '204':
          description: The participant can unmute.
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/participants/{userId}/hand:
    parameters:
      - $ref: '#/components/parameters/RoomID'
      - $ref: '#/components/parameters/UserID'
    delete:
      operationId: dismissRaisedHand
      description: Host and co-hosts.
      responses:
        '204':
          description: The hand is lowered.
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/hands:
    parameters: [{$ref: '#/components/parameters/RoomID'}]
    get:
      operationId: listRaisedHands
      description: |
        Host and co-hosts. The subjects are not in the channel, which is the same for everyone:
        fetch them again when a `room.changed` holds `handQueue`.
      responses:
        '200':
          description: The raised hands in queue order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RaisedHandList'
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/call-ins:
    parameters: [{$ref: '#/components/parameters/RoomID'}]
    put:
      operationId: enableCallIns
      description: Host and co-hosts. Users who have not been speakers move to the front of the queue.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EnableCallInsRequest'
      responses:
        '204':
          description: Timed call-ins are on.
        default:
          $ref: '#/components/responses/Error'
    delete:
      operationId: disableCallIns
      description: Host and co-hosts. The current caller keeps their remaining time.
      responses:
        '204':
          description: Timed call-ins are off.
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/call-ins/next:
    parameters: [{$ref: '#/components/parameters/RoomID'}]
    post:
      operationId: startNextCallIn
      description: |
        Host and co-hosts. The current caller becomes a listener, and the first in the queue becomes
        a speaker with `speakingUntil`. Errors: `callInsOff`, `handQueueEmpty`, `speakerLimitReached`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CallInCommand'
      responses:
        '204':
          description: The next caller is a speaker.
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/call-ins/extension:
    parameters: [{$ref: '#/components/parameters/RoomID'}]
    post:
      operationId: extendCallIn
      description: 'Host and co-hosts. Errors: `noCaller`.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CallInCommand'
      responses:
        '204':
          description: The current caller has 30 s more.
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/chat:
    parameters: [{$ref: '#/components/parameters/RoomID'}]
    get:
      operationId: listRoomChatMessages
      description: Participants only. Fetch it after each `room.snapshot`, and merge by id.
      responses:
        '200':
          description: The last 50 messages, the oldest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomChatMessageList'
        default:
          $ref: '#/components/responses/Error'
    post:
      operationId: sendRoomChatMessage
      description: Participants only. More than 5 messages in 10 s are `rateLimited`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendRoomChatMessageRequest'
      responses:
        '201':
          description: The message. The sender also receives it in `room.chat`.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RoomChatMessage'
        default:
          $ref: '#/components/responses/Error'
  /rooms/{roomId}/chat/{messageId}:
    parameters:
      - $ref: '#/components/parameters/RoomID'
      - {name: messageId, in: path, required: true, schema: {$ref: '#/components/schemas/ID'}}
    delete:
      operationId: deleteRoomChatMessage
      description: The author, the host and co-hosts. A co-host cannot delete the host's message.
      responses:
        '204':
          description: The message is deleted.
        default:
          $ref: '#/components/responses/Error'
  /search/posts:
    get:
      operationId: searchPosts
      description: Finds the posts that contain every word of the query, ignoring case, diacritics and punctuation. The last word can be incomplete.
      parameters:
        - $ref: '#/components/parameters/SearchQuery'
        - {name: postType, in: query, required: true, schema: {$ref: '#/components/schemas/PostType'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: Matches, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostSearchPage'
        default:
          $ref: '#/components/responses/Error'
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
              schema:
                $ref: '#/components/schemas/TrophyList'
        default:
          $ref: '#/components/responses/Error'
  /me:
    get:
      operationId: getAccount
      x-access: incompleteProfile
      responses:
        '200':
          description: The signed-in user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          $ref: '#/components/responses/Error'
  /me/setup:
    put:
      operationId: completeProfileSetup
      x-access: incompleteProfile
      description: Sets the username, which cannot change afterwards.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileSetupRequest'
      responses:
        '200':
          description: The user with a completed profile.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
        default:
          $ref: '#/components/responses/Error'
  /username-availability:
    get:
      operationId: getUsernameAvailability
      x-access: incompleteProfile
      parameters:
        - name: username
          in: query
          required: true
          schema: {type: string, minLength: 1, maxLength: 64}
          x-oapi-codegen-extra-tags: {validate: 'min=1,max=64'}
      responses:
        '200':
          description: Whether the normalized username is free.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UsernameAvailability'
        default:
          $ref: '#/components/responses/Error'
  /users:
    get:
      operationId: searchUsers
      description: Finds other users by username or display name, ignoring case and diacritics.
      parameters:
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The best matches first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserList'
        default:
          $ref: '#/components/responses/Error'
# Messages of the WebSocket at /realtime. Features extend the three unions and ChannelKind.
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        maxLength: 200
      x-oapi-codegen-extra-tags:
        validate: 'omitnil,max=200'
    Limit:
      name: limit
      in: query
      description: The page size, 20 by default.
      schema:
        type: integer
        minimum: 1
        maximum: 100
      x-oapi-codegen-extra-tags:
        validate: 'omitnil,min=1,max=100'
    AlbumID:
      name: albumId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ID'
    PhotoID:
      name: photoId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ID'
    FeedItemID:
      name: feedItemId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ID'
    CommentID:
      name: commentId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ID'
    CategoryID:
      name: categoryId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ID'
    TopicID:
      name: topicId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ID'
    ReplyID:
      name: replyId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ID'
    GameID:
      name: gameId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ID'
    MessageID:
      name: messageId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ID'
    ReportID:
      name: reportId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ID'
    RoomID:
      name: roomId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ID'
    UserID:
      name: userId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ID'
    SearchQuery:
      name: query
      in: query
      required: true
      schema:
        type: string
        minLength: 1
        maxLength: 100
      x-oapi-codegen-extra-tags:
        validate: 'min=1,max=100'
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
  schemas:
    ID:
      type: string
      format: uuid
    Operator:
      type: object
      additionalProperties: false
      required: [contactEmail]
      properties:
        contactEmail:
          type: string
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
        - albumFull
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
        - topicHasReplies
        - quoteUnavailable
        - pollClosed
        - pollLocked
        - pollChanged
        - pollClosingTimePassed
        - friendRequestMissing
        - gameChanged
        - notYourTurn
        - illegalMove
        - opponentNotFriend
        - rematchDeclined
        - giftCodeUnknown
        - giftCodeExpired
        - giftCodeUsedUp
        - giftCodeAlreadyRedeemed
        - giftCodeTrophyOwned
        - giftCodeLocked
        - imageTooLarge
        - imageTooManyPixels
        - imageFormatUnsupported
        - imageCorrupt
        - imageUnavailable
        - messageEmpty
        - recipientUnavailable
        - reportAlreadyHandled
        - authorDeleted
        - scheduleTooSoon
        - scheduleTooLate
        - tooManyRooms
        - topicHasLiveRoom
        - roomNotStarted
        - roomAlreadyStarted
        - roomEnded
        - roomFull
        - removedFromRoom
        - notInRoom
        - participantLeft
        - speakerLimitReached
        - noInvitation
        - mutedByHost
        - callInsOff
        - handQueueEmpty
        - noCaller
        - profileIncomplete
        - profileAlreadyComplete
        - usernameInvalid
        - usernameTaken
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: A technical description that is not shown to users.
        field:
          type: string
          description: The invalid field or parameter.
        retryAfterSeconds:
          type: integer
          description: Set with status 429.
        attemptsLeft:
          type: integer
          description: Set with `codeIncorrect`.
        suspendedUntil:
          type: string
          format: date-time
          description: Set with `suspended`.
        permanent:
          type: boolean
          description: Set with `suspended`.
        availableAt:
          type: string
          format: date-time
          description: Set with `phoneOnHold`.
    Album:
      type: object
      additionalProperties: false
      required: [id, owner, title, photos, createdAt]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        owner:
          $ref: '#/components/schemas/UserSummary'
        title:
          type: string
        photos:
          description: In the order of addition.
          type: array
          items:
            $ref: '#/components/schemas/Image'
        createdAt:
          type: string
          format: date-time
    AlbumSummary:
      type: object
      additionalProperties: false
      required: [id, title, photoCount]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        title:
          type: string
        photoCount:
          type: integer
        cover:
          $ref: '#/components/schemas/Image'
    AlbumPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/AlbumSummary'
        nextCursor:
          type: string
    CreateAlbumRequest:
      type: object
      required: [id, title]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        title:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=60'
            normalize: singleLine
    RenameAlbumRequest:
      type: object
      required: [title]
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 60
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=60'
            normalize: singleLine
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
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=64'
        purpose:
          $ref: '#/components/schemas/CodePurpose'
        requestId:
          $ref: '#/components/schemas/ID'
    CodeDelivery:
      type: object
      additionalProperties: false
      required: [phone, resendAfterSeconds, expiresAt]
      properties:
        phone:
          type: string
          description: The number in E.164 form.
        resendAfterSeconds:
          type: integer
        expiresAt:
          type: string
          format: date-time
    VerifyCodeRequest:
      type: object
      required: [phone, code]
      properties:
        phone:
          type: string
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=64'
        code:
          type: string
          description: Six digits of any script; separators are ignored.
          minLength: 1
          maxLength: 32
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=32'
        purpose:
          $ref: '#/components/schemas/CodePurpose'
        requestId:
          $ref: '#/components/schemas/ID'
    Session:
      type: object
      additionalProperties: false
      required: [token, user]
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/Account'
    BlockedUser:
      type: object
      additionalProperties: false
      required: [user, createdAt]
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        createdAt:
          type: string
          format: date-time
    BlockedUserPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/BlockedUser'
        nextCursor:
          type: string
    UserEvent:
      oneOf: [{$ref: '#/components/schemas/BlockChangedEvent'}, {$ref: '#/components/schemas/FriendshipChangedEvent'}, {$ref: '#/components/schemas/GameChangedEvent'}, {$ref: '#/components/schemas/GameQueueChangedEvent'}, {$ref: '#/components/schemas/MessageChangedEvent'}, {$ref: '#/components/schemas/ConversationChangedEvent'}, {$ref: '#/components/schemas/NotificationReceivedEvent'}, {$ref: '#/components/schemas/NotificationChangedEvent'}, {$ref: '#/components/schemas/AccountChangedEvent'}]
      description: An event of the durable user stream, with its content as of delivery.
    BlockChangedEvent:
      description: The user blocked or unblocked somebody. Only the blocker's devices receive it.
      type: object
      additionalProperties: false
      required: [type, userId, isBlocked]
      properties:
        type:
          type: string
          enum: [block.changed]
        userId:
          $ref: '#/components/schemas/ID'
        isBlocked:
          type: boolean
    FeedItemType:
      type: string
      enum: [photo, forumActivity]
    FeedItem:
      description: A photo post, or forum activity, which has no caption, images, likes or comments.
      type: object
      additionalProperties: false
      required: [id, type, author, caption, images, likeCount, commentCount, isLiked, createdAt]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        type:
          $ref: '#/components/schemas/FeedItemType'
        author:
          $ref: '#/components/schemas/UserSummary'
        caption:
          type: string
        images:
          type: array
          items:
            $ref: '#/components/schemas/Image'
        likeCount:
          type: integer
        commentCount:
          type: integer
        isLiked:
          type: boolean
        forumActivity:
          $ref: '#/components/schemas/ForumActivity'
        createdAt:
          type: string
          format: date-time
    ForumActivity:
      description: The author's latest post in one topic on one UTC day.
      type: object
      additionalProperties: false
      required: [topicId, topicTitle, excerpt]
      properties:
        topicId:
          $ref: '#/components/schemas/ID'
        topicTitle:
          type: string
        replySequence:
          type: integer
          description: Absent if the author opened the topic.
        excerpt:
          type: string
          description: The start of the reply or topic.
    FeedItemPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/FeedItem'
        nextCursor:
          type: string
    CreatePhotoPostRequest:
      type: object
      required: [id, caption, imageIds]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        caption:
          type: string
          maxLength: 1000
          x-oapi-codegen-extra-tags:
            validate: 'max=1000'
        imageIds:
          type: array
          minItems: 1
          maxItems: 4
          items:
            $ref: '#/components/schemas/ID'
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=4'
    LikeState:
      type: object
      additionalProperties: false
      required: [isLiked, likeCount]
      properties:
        isLiked:
          type: boolean
        likeCount:
          type: integer
    Comment:
      type: object
      additionalProperties: false
      required: [id, author, text, createdAt]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        author:
          $ref: '#/components/schemas/UserSummary'
        text:
          type: string
        createdAt:
          type: string
          format: date-time
    CommentPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        nextCursor:
          type: string
    CreateCommentRequest:
      type: object
      required: [id, text]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        text:
          type: string
          minLength: 1
          maxLength: 500
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=500'
    CreatedComment:
      type: object
      additionalProperties: false
      required: [comment, commentCount]
      properties:
        comment:
          $ref: '#/components/schemas/Comment'
        commentCount:
          type: integer
    CommentCount:
      type: object
      additionalProperties: false
      required: [commentCount]
      properties:
        commentCount:
          type: integer
    CategoryIcon:
      type: string
      enum: [general, matchDay, transfers, tactics, awayDays, kits]
    Category:
      type: object
      additionalProperties: false
      required: [id, name, description, icon, order, topicCount]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        name:
          type: string
        description:
          type: string
        icon:
          $ref: '#/components/schemas/CategoryIcon'
        order:
          type: integer
        topicCount:
          type: integer
        latestTopic:
          $ref: '#/components/schemas/LatestTopic'
    LatestTopic:
      description: The most recently active topic of a category that the user can see.
      type: object
      additionalProperties: false
      required: [title, lastReplyAt]
      properties:
        title:
          type: string
        lastReplyAt:
          type: string
          format: date-time
    CategoryList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Category'
    TopicSummary:
      type: object
      additionalProperties: false
      required: [id, title, lastPoster, isLastPostReply, replyCount, newReplyCount, lastReplyAt, hasPoll, hasImages, hasLiveRoom]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        title:
          type: string
        lastPoster:
          $ref: '#/components/schemas/UserSummary'
        isLastPostReply:
          type: boolean
          description: False without replies, or if a block hides the last one. `lastPoster` is then the author.
        replyCount:
          type: integer
        newReplyCount:
          type: integer
          description: 0 for a topic that the user has never opened.
        lastReplyAt:
          type: string
          format: date-time
          description: The creation time without replies.
        hasPoll:
          type: boolean
        hasImages:
          type: boolean
        hasLiveRoom:
          type: boolean
    TopicSummaryPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/TopicSummary'
        nextCursor:
          type: string
    Topic:
      type: object
      additionalProperties: false
      required: [id, categoryId, categoryName, author, title, body, images, upvotes, isUpvoted, replyCount, lastSequence, isMuted, lastReplyAt, createdAt]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        categoryId:
          $ref: '#/components/schemas/ID'
        categoryName:
          type: string
        author:
          $ref: '#/components/schemas/UserSummary'
        title:
          type: string
        body:
          type: string
        images:
          type: array
          items:
            $ref: '#/components/schemas/Image'
        poll:
          $ref: '#/components/schemas/Poll'
        upvotes:
          type: integer
        isUpvoted:
          type: boolean
        replyCount:
          type: integer
        lastSequence:
          type: integer
          description: The sequence number of the newest reply.
        lastReadSequence:
          type: integer
          description: Absent if the user has never opened the topic.
        isMuted:
          type: boolean
        lastReplyAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    CreateTopicRequest:
      type: object
      required: [id, categoryId, title, body, imageIds]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        categoryId:
          $ref: '#/components/schemas/ID'
        title:
          type: string
          minLength: 5
          maxLength: 120
          x-oapi-codegen-extra-tags:
            validate: 'min=5,max=120'
            normalize: singleLine
        body:
          type: string
          maxLength: 10000
          x-oapi-codegen-extra-tags:
            validate: 'max=10000'
        imageIds:
          type: array
          maxItems: 6
          uniqueItems: true
          items:
            $ref: '#/components/schemas/ID'
          x-oapi-codegen-extra-tags:
            validate: 'max=6,unique'
        poll:
          $ref: '#/components/schemas/PollDefinition'
    UpdateTopicRequest:
      description: Without `poll` and `removesPoll`, the poll stays as it is. Once a poll has a vote, only its closing time can change.
      type: object
      required: [title, body, imageIds]
      properties:
        title:
          type: string
          minLength: 5
          maxLength: 120
          x-oapi-codegen-extra-tags:
            validate: 'min=5,max=120'
            normalize: singleLine
        body:
          type: string
          maxLength: 10000
          x-oapi-codegen-extra-tags:
            validate: 'max=10000'
        imageIds:
          type: array
          maxItems: 6
          uniqueItems: true
          items:
            $ref: '#/components/schemas/ID'
          x-oapi-codegen-extra-tags:
            validate: 'max=6,unique'
        poll:
          $ref: '#/components/schemas/PollDefinition'
        removesPoll:
          type: boolean
    TopicReadPosition:
      type: object
      required: [sequence]
      properties:
        sequence:
          type: integer
          minimum: 0
          maximum: 1000000000
          x-oapi-codegen-extra-tags:
            validate: 'min=0,max=1000000000'
    PollMode:
      type: string
      enum: [single, multi]
    PollDefinition:
      type: object
      required: [mode, options]
      properties:
        mode:
          $ref: '#/components/schemas/PollMode'
        options:
          type: array
          minItems: 2
          maxItems: 10
          uniqueItems: true
          items:
            type: string
            minLength: 1
            maxLength: 80
          x-oapi-codegen-extra-tags:
            validate: 'min=2,max=10,unique,dive,min=1,max=80'
            normalize: singleLine
        closesAt:
          type: string
          format: date-time
    Poll:
      type: object
      additionalProperties: false
      required: [id, mode, options, voterCount, ownOptionIds]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        mode:
          $ref: '#/components/schemas/PollMode'
        options:
          type: array
          items:
            $ref: '#/components/schemas/PollOption'
        voterCount:
          type: integer
        ownOptionIds:
          type: array
          description: The user's vote.
          items:
            $ref: '#/components/schemas/ID'
        closesAt:
          type: string
          format: date-time
    PollOption:
      type: object
      additionalProperties: false
      required: [id, text, voteCount]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        text:
          type: string
        voteCount:
          type: integer
    PollVoteRequest:
      type: object
      required: [optionIds]
      properties:
        optionIds:
          type: array
          minItems: 1
          maxItems: 10
          uniqueItems: true
          items:
            $ref: '#/components/schemas/ID'
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=10,unique'
    Reply:
      type: object
      additionalProperties: false
      required: [id, topicId, sequence, author, body, upvotes, isUpvoted, createdAt]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        topicId:
          $ref: '#/components/schemas/ID'
        sequence:
          type: integer
          description: Counts from 1 within the topic.
        author:
          $ref: '#/components/schemas/UserSummary'
        body:
          type: string
        quote:
          $ref: '#/components/schemas/Quote'
        upvotes:
          type: integer
        isUpvoted:
          type: boolean
        editedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    Quote:
      type: object
      additionalProperties: false
      properties:
        source:
          description: Absent if the quoted post is removed or hidden by a block.
          allOf: [{$ref: '#/components/schemas/QuoteSource'}]
    QuoteSource:
      type: object
      additionalProperties: false
      required: [sequence, author, excerpt]
      properties:
        sequence:
          type: integer
          description: 0 for the opening post.
        author:
          $ref: '#/components/schemas/UserSummary'
        excerpt:
          type: string
          description: The start of the current text.
    ReplyPage:
      description: The visible replies of a range of sequence numbers.
      type: object
      additionalProperties: false
      required: [items, startSequence, endSequence, lastSequence]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Reply'
        startSequence:
          type: integer
          description: The `before` of the previous page; 1 on the first page.
        endSequence:
          type: integer
          description: The `after` of the next page.
        lastSequence:
          type: integer
          description: Equals `endSequence` on the last page.
    CreateReplyRequest:
      type: object
      required: [id, body]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        body:
          type: string
          minLength: 1
          maxLength: 10000
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=10000'
        quotedReplyId:
          $ref: '#/components/schemas/ID'
        quotesTopic:
          type: boolean
          description: Quotes the opening post. Excludes `quotedReplyId`.
    UpdateReplyRequest:
      type: object
      required: [body]
      properties:
        body:
          type: string
          minLength: 1
          maxLength: 10000
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=10000'
    NewReplyCount:
      type: object
      additionalProperties: false
      required: [count]
      properties:
        count:
          type: integer
    UpvoteState:
      type: object
      additionalProperties: false
      required: [upvotes, isUpvoted]
      properties:
        upvotes:
          type: integer
        isUpvoted:
          type: boolean
    TopicHighlights:
      type: object
      additionalProperties: false
      required: [startsAt, intervalSeconds, replyCounts, entries]
      properties:
        startsAt:
          type: string
          format: date-time
          description: The start of the first interval.
        intervalSeconds:
          type: integer
        replyCounts:
          description: The number of replies in each interval of the period in which the topic was busy.
          type: array
          items:
            type: integer
        entries:
          description: The top reply of each peak in time order or, without peaks, the most upvoted replies.
          type: array
          items:
            $ref: '#/components/schemas/HighlightEntry'
    HighlightEntry:
      type: object
      additionalProperties: false
      required: [reply]
      properties:
        reply:
          $ref: '#/components/schemas/Reply'
        peak:
          $ref: '#/components/schemas/ReplyPeak'
    ReplyPeak:
      description: A run of busy intervals. The indexes refer to `replyCounts`.
      type: object
      additionalProperties: false
      required: [firstIndex, lastIndex, busiestIndex, replyCount]
      properties:
        firstIndex:
          type: integer
        lastIndex:
          type: integer
        busiestIndex:
          type: integer
        replyCount:
          type: integer
    ServerMessage:
      oneOf: [{$ref: '#/components/schemas/TopicChangedMessage'}, {$ref: '#/components/schemas/TypingMessage'}, {$ref: '#/components/schemas/ReadyMessage'}, {$ref: '#/components/schemas/PongMessage'}, {$ref: '#/components/schemas/EventMessage'}, {$ref: '#/components/schemas/FailureMessage'}, {$ref: '#/components/schemas/RoomSnapshotMessage'}, {$ref: '#/components/schemas/RoomChangedMessage'}, {$ref: '#/components/schemas/RoomLeftMessage'}, {$ref: '#/components/schemas/RoomActiveSpeakersMessage'}, {$ref: '#/components/schemas/RoomReactionsMessage'}, {$ref: '#/components/schemas/RoomChatUpdateMessage'}, {$ref: '#/components/schemas/RoomAnswerMessage'}, {$ref: '#/components/schemas/RoomOfferFailedMessage'}]
    TopicChangedMessage:
      description: Replies were added or removed. Sent on the topic channel, at most twice a second.
      type: object
      additionalProperties: false
      required: [type, topicId]
      properties:
        type:
          type: string
          enum: [topic.changed]
        topicId:
          $ref: '#/components/schemas/ID'
    FriendshipState:
      type: string
      enum: [none, requestSent, requestReceived, friends]
    FriendRequestDirection:
      type: string
      enum: [received, sent]
    Friendship:
      description: How the signed-in user is related to another user.
      type: object
      additionalProperties: false
      required: [userId, state]
      properties:
        userId:
          $ref: '#/components/schemas/ID'
        state:
          $ref: '#/components/schemas/FriendshipState'
    FriendshipList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Friendship'
    FriendPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
        nextCursor:
          type: string
    FriendRequest:
      type: object
      additionalProperties: false
      required: [user, mutualFriendCount, createdAt]
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        mutualFriendCount:
          type: integer
        createdAt:
          type: string
          format: date-time
    FriendRequestPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/FriendRequest'
        nextCursor:
          type: string
    FriendRequestCount:
      type: object
      additionalProperties: false
      required: [count]
      properties:
        count:
          type: integer
    FriendSuggestion:
      type: object
      additionalProperties: false
      required: [user, mutualFriendCount]
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        mutualFriendCount:
          type: integer
    FriendSuggestionList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/FriendSuggestion'
    FriendshipChangedEvent:
      type: object
      additionalProperties: false
      required: [type, friendship]
      properties:
        type:
          type: string
          enum: [friendship.changed]
        friendship:
          $ref: '#/components/schemas/Friendship'
    GameType:
      type: string
      enum: [backgammon, penaltyShootout, fourInARow]
    GameState:
      type: string
      enum: [waiting, active, finished, abandoned]
    GameEndReason:
      type: string
      description: '`forfeited` follows a suspension or an account deletion.'
      enum: [completed, resigned, timedOut, forfeited, declined, cancelled, expired]
    GameOutcome:
      type: string
      enum: [won, lost, drawn, abandoned]
    Game:
      type: object
      additionalProperties: false
      required: [id, type, state, version, viewer, opponent, isChallenger, canAbandon, rules]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        type:
          $ref: '#/components/schemas/GameType'
        state:
          $ref: '#/components/schemas/GameState'
        version:
          type: integer
          description: Increases with every change.
        viewer:
          $ref: '#/components/schemas/GamePlayer'
        opponent:
          $ref: '#/components/schemas/GamePlayer'
        isChallenger:
          type: boolean
        canAbandon:
          type: boolean
          description: Resigning now would leave no winner.
        deadline:
          type: string
          format: date-time
          description: The end of the challenge, the turn or the forced pass.
        rules:
          $ref: '#/components/schemas/GameRules'
        board:
          $ref: '#/components/schemas/GameBoard'
        result:
          $ref: '#/components/schemas/GameResult'
    GamePlayer:
      type: object
      additionalProperties: false
      required: [user, timeoutCount, isToMove]
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        timeoutCount:
          type: integer
        isToMove:
          type: boolean
          description: The turn waits for this player's move.
    GameRules:
      type: object
      additionalProperties: false
      required: [turnSeconds, forfeitTimeoutCount, winPoints]
      properties:
        turnSeconds:
          type: integer
        forfeitTimeoutCount:
          type: integer
        winPoints:
          type: integer
    GameResult:
      type: object
      additionalProperties: false
      required: [outcome, reason, endedAt]
      properties:
        outcome:
          $ref: '#/components/schemas/GameOutcome'
        reason:
          $ref: '#/components/schemas/GameEndReason'
        endedAt:
          type: string
          format: date-time
    GameBoard:
      description: Holds the member that the game's type names. Absent before the start and in the lobby.
      type: object
      additionalProperties: false
      properties:
        backgammon:
          $ref: '#/components/schemas/BackgammonBoard'
        penaltyShootout:
          $ref: '#/components/schemas/ShootoutBoard'
        fourInARow:
          $ref: '#/components/schemas/FourInARowBoard'
    BackgammonSide:
      description: |
        Checker counts in that side's own numbering: index 0 is borne off, 1 to 24 are the points
        (1 to 6 the home board), and 25 is the bar.
      type: array
      minItems: 26
      maxItems: 26
      items:
        type: integer
    BackgammonMove:
      description: '`from` and `to` are indexes of the moving side.'
      type: object
      additionalProperties: false
      required: [from, to, die, isHit]
      properties:
        from:
          type: integer
        to:
          type: integer
        die:
          type: integer
        isHit:
          type: boolean
    BackgammonOption:
      type: object
      additionalProperties: false
      required: [move]
      properties:
        move:
          $ref: '#/components/schemas/BackgammonMove'
        nextStepIndex:
          type: integer
          description: Absent if the move completes the play.
    BackgammonBoard:
      type: object
      additionalProperties: false
      required: [viewerSide, opponentSide, isViewerOnRoll, dice, isForcedPass, lastMoves, steps]
      properties:
        viewerSide:
          $ref: '#/components/schemas/BackgammonSide'
        opponentSide:
          $ref: '#/components/schemas/BackgammonSide'
        isViewerOnRoll:
          type: boolean
        dice:
          description: The dice to play, so four for a double. Empty once the game has ended.
          type: array
          items:
            type: integer
        isForcedPass:
          type: boolean
          description: The roll has no legal move, and the server passes at the deadline.
        lastMoves:
          description: The previous play of the side that is not on roll.
          type: array
          items:
            $ref: '#/components/schemas/BackgammonMove'
        steps:
          description: |
            The viewer's legal plays, or empty if the viewer is not to move. A play takes an option of
            step 0, then one of the step that it names, until an option names none.
          type: array
          items:
            type: array
            items:
              $ref: '#/components/schemas/BackgammonOption'
    ShootoutDirection:
      description: Seen from the penalty spot, for the keeper too.
      type: string
      enum: [left, centre, right]
    ShootoutOutcome:
      type: string
      enum: [goal, save, miss]
    ShootoutKick:
      description: '`shot` or `dive` is absent if that player timed out.'
      type: object
      additionalProperties: false
      required: [isViewerShooter, outcome]
      properties:
        isViewerShooter:
          type: boolean
        shot:
          $ref: '#/components/schemas/ShootoutDirection'
        dive:
          $ref: '#/components/schemas/ShootoutDirection'
        outcome:
          $ref: '#/components/schemas/ShootoutOutcome'
    ShootoutBoard:
      type: object
      additionalProperties: false
      required: [kicks, regulationKickCount, isViewerShooter]
      properties:
        kicks:
          type: array
          items:
            $ref: '#/components/schemas/ShootoutKick'
        regulationKickCount:
          type: integer
          description: 'Per player, before sudden death.'
        isViewerShooter:
          type: boolean
          description: The viewer takes the next kick.
        viewerChoice:
          $ref: '#/components/schemas/ShootoutDirection'
    FourInARowDisc:
      description: Column 0 is the left and row 0 the bottom.
      type: object
      additionalProperties: false
      required: [column, row, isOwn, isWinning]
      properties:
        column:
          type: integer
        row:
          type: integer
        isOwn:
          type: boolean
        isWinning:
          type: boolean
    FourInARowBoard:
      type: object
      additionalProperties: false
      required: [discs, legalDrops]
      properties:
        discs:
          description: In the order of play.
          type: array
          items:
            $ref: '#/components/schemas/FourInARowDisc'
        legalDrops:
          description: The discs that the viewer can play now.
          type: array
          items:
            $ref: '#/components/schemas/FourInARowDisc'
    GameLobby:
      type: object
      additionalProperties: false
      required: [challenges, activeGames, recentResults]
      properties:
        queueEntry:
          $ref: '#/components/schemas/GameQueueEntry'
        challenges:
          type: array
          items:
            $ref: '#/components/schemas/Game'
        activeGames:
          type: array
          items:
            $ref: '#/components/schemas/Game'
        recentResults:
          description: The 20 latest ended games that had started, newest first.
          type: array
          items:
            $ref: '#/components/schemas/Game'
    GameQueueEntry:
      type: object
      additionalProperties: false
      required: [type, joinedAt, expiresAt]
      properties:
        type:
          $ref: '#/components/schemas/GameType'
        joinedAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
    GameQueueStatus:
      description: '`entry` while the user waits, `gameId` once paired, and neither after leaving.'
      type: object
      additionalProperties: false
      properties:
        entry:
          $ref: '#/components/schemas/GameQueueEntry'
        gameId:
          $ref: '#/components/schemas/ID'
    JoinGameQueueRequest:
      type: object
      required: [id, type]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        type:
          $ref: '#/components/schemas/GameType'
    CreateGameChallengeRequest:
      type: object
      required: [id, type, opponentId]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        type:
          $ref: '#/components/schemas/GameType'
        opponentId:
          $ref: '#/components/schemas/ID'
        rematchOfId:
          $ref: '#/components/schemas/ID'
    GameCommand:
      type: object
      required: [version]
      properties:
        version:
          type: integer
          minimum: 1
          maximum: 1000000
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=1000000'
    BackgammonMoveChoice:
      type: object
      required: [from, die]
      properties:
        from:
          type: integer
          minimum: 1
          maximum: 25
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=25'
        die:
          type: integer
          minimum: 1
          maximum: 6
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=6'
    GameMoveRequest:
      description: Backgammon takes `moves`, the shoot-out `direction`, and four in a row `column`.
      type: object
      required: [version]
      properties:
        version:
          type: integer
          minimum: 1
          maximum: 1000000
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=1000000'
        moves:
          type: array
          maxItems: 4
          items:
            $ref: '#/components/schemas/BackgammonMoveChoice'
          x-oapi-codegen-extra-tags:
            validate: 'omitnil,max=4,dive'
        direction:
          $ref: '#/components/schemas/ShootoutDirection'
        column:
          type: integer
          minimum: 0
          maximum: 6
          x-oapi-codegen-extra-tags:
            validate: 'omitnil,min=0,max=6'
    GameChangedEvent:
      description: '`game` is absent if the user can no longer see it.'
      type: object
      additionalProperties: false
      required: [type, gameId]
      properties:
        type:
          type: string
          enum: [game.changed]
        gameId:
          $ref: '#/components/schemas/ID'
        game:
          $ref: '#/components/schemas/Game'
    GameQueueChangedEvent:
      type: object
      additionalProperties: false
      required: [type, status]
      properties:
        type:
          type: string
          enum: [gameQueue.changed]
        status:
          $ref: '#/components/schemas/GameQueueStatus'
    GiftCodeRedemptionRequest:
      type: object
      required: [id, code]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        code:
          type: string
          description: Case, spaces and hyphens are ignored.
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=64'
    GiftRewardType:
      type: string
      enum: [points, trophy]
    GiftReward:
      description: Has the property that `type` names.
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type:
          $ref: '#/components/schemas/GiftRewardType'
        points:
          type: integer
        trophy:
          $ref: '#/components/schemas/Trophy'
    LeaderboardPeriod:
      type: string
      enum: [week, allTime]
    Leaderboard:
      type: object
      additionalProperties: false
      required: [entries, own, friendWeight, weekEndsAt]
      properties:
        entries:
          type: array
          items:
            $ref: '#/components/schemas/LeaderboardEntry'
        own:
          $ref: '#/components/schemas/LeaderboardStanding'
        friendWeight:
          type: integer
          description: What one friend adds to a score.
        weekEndsAt:
          type: string
          format: date-time
    LeaderboardEntry:
      type: object
      additionalProperties: false
      required: [rank, user, score]
      properties:
        rank:
          type: integer
        user:
          $ref: '#/components/schemas/UserSummary'
        score:
          type: integer
    LeaderboardStanding:
      type: object
      additionalProperties: false
      required: [score, upvoteCount, likeCount, friendCount]
      properties:
        rank:
          type: integer
        score:
          type: integer
        upvoteCount:
          type: integer
        likeCount:
          type: integer
        friendCount:
          type: integer
    Image:
      type: object
      additionalProperties: false
      required: [id, url, thumbnailUrl, width, height, isPrivate]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        url:
          type: string
          description: Relative to the server address.
        thumbnailUrl:
          type: string
          description: Relative to the server address.
        width:
          type: integer
        height:
          type: integer
        isPrivate:
          type: boolean
          description: Whether both URLs need the bearer token.
    Message:
      description: A deleted message keeps its position, with empty text and no image.
      type: object
      additionalProperties: false
      required: [id, conversationId, senderId, sequenceNumber, text, createdAt]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        conversationId:
          $ref: '#/components/schemas/ID'
        senderId:
          $ref: '#/components/schemas/ID'
        sequenceNumber:
          type: integer
        text:
          type: string
        image:
          $ref: '#/components/schemas/Image'
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
        deletedAt:
          type: string
          format: date-time
    MessagePage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        nextCursor:
          type: string
    Conversation:
      description: A conversation as one of its two members sees it.
      type: object
      additionalProperties: false
      required: [id, memberIds, peer, lastMessageAt, unreadCount, peerReadSequenceNumber]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        memberIds:
          type: array
          minItems: 2
          maxItems: 2
          items:
            $ref: '#/components/schemas/ID'
        peer:
          $ref: '#/components/schemas/UserSummary'
        lastMessage:
          $ref: '#/components/schemas/Message'
        lastMessageAt:
          type: string
          format: date-time
        unreadCount:
          type: integer
        peerReadSequenceNumber:
          type: integer
    ConversationPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Conversation'
        nextCursor:
          type: string
    Thread:
      type: object
      additionalProperties: false
      required: [peer]
      properties:
        peer:
          $ref: '#/components/schemas/UserSummary'
        conversation:
          $ref: '#/components/schemas/Conversation'
    SendMessageRequest:
      description: A message needs text, an image or both.
      type: object
      required: [id, text]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        text:
          type: string
          maxLength: 2000
          x-oapi-codegen-extra-tags:
            validate: 'max=2000'
        imageId:
          $ref: '#/components/schemas/ID'
    EditMessageRequest:
      type: object
      required: [text]
      properties:
        text:
          type: string
          description: May be empty only if the message has an image.
          maxLength: 2000
          x-oapi-codegen-extra-tags:
            validate: 'max=2000'
    MarkConversationReadRequest:
      type: object
      required: [sequenceNumber]
      properties:
        sequenceNumber:
          type: integer
          minimum: 1
          maximum: 2147483647
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=2147483647'
    MessageChangedEvent:
      description: A message was sent, edited or deleted. Both members receive it.
      type: object
      additionalProperties: false
      required: [type, message, conversation]
      properties:
        type:
          type: string
          enum: [message.changed]
        message:
          $ref: '#/components/schemas/Message'
        conversation:
          $ref: '#/components/schemas/Conversation'
    ConversationChangedEvent:
      description: A read position moved, or the peer's account and messages were deleted.
      type: object
      additionalProperties: false
      required: [type, conversation]
      properties:
        type:
          type: string
          enum: [conversation.changed]
        conversation:
          $ref: '#/components/schemas/Conversation'
    ClientMessage:
      oneOf: [{$ref: '#/components/schemas/TypingMessage'}, {$ref: '#/components/schemas/AuthenticateMessage'}, {$ref: '#/components/schemas/PingMessage'}, {$ref: '#/components/schemas/SubscribeMessage'}, {$ref: '#/components/schemas/UnsubscribeMessage'}, {$ref: '#/components/schemas/RoomOfferMessage'}, {$ref: '#/components/schemas/RoomReactMessage'}]
    TypingMessage:
      description: From a client, the user is typing to the peer. From the server, the peer is typing.
      type: object
      additionalProperties: false
      required: [type, peerId]
      properties:
        type:
          type: string
          enum: [conversation.typing]
        peerId:
          $ref: '#/components/schemas/ID'
    ReportTargetType:
      type: string
      enum: [topic, reply, feedItem, comment, message, user, room, albumPhoto, roomChatMessage]
    ReportReason:
      type: string
      enum: [spam, harassment, hate, sexual, violence, other]
    ReportStatus:
      type: string
      enum: [open, dismissed, actioned]
    ModerationActionType:
      type: string
      enum: [dismiss, remove, suspend, removeAndSuspend, liftSuspension]
    SuspensionLength:
      type: string
      enum: [sevenDays, thirtyDays, permanent]
    CreateReportRequest:
      type: object
      required: [id, targetType, targetId, reason]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        targetType:
          $ref: '#/components/schemas/ReportTargetType'
        targetId:
          $ref: '#/components/schemas/ID'
        reason:
          $ref: '#/components/schemas/ReportReason'
        note:
          type: string
          maxLength: 500
          x-oapi-codegen-extra-tags:
            validate: 'omitnil,max=500'
    ReportedContent:
      description: Any kind of content. For a user, the title is the name and the text is mood and about.
      type: object
      additionalProperties: false
      required: [title, text, images]
      properties:
        title:
          type: string
          description: Empty for content without a title.
        text:
          type: string
        images:
          type: array
          items:
            $ref: '#/components/schemas/Image'
    ReportContext:
      description: What surrounded the content when it was reported. It names nobody.
      type: object
      additionalProperties: false
      required: [location, earlierLines]
      properties:
        location:
          type: string
          description: 'The topic, post, album or room; otherwise empty.'
        earlierLines:
          type: array
          description: Up to three messages, replies or comments before the content, oldest first.
          items:
            $ref: '#/components/schemas/ReportContextLine'
    ReportContextLine:
      type: object
      additionalProperties: false
      required: [isByAuthor, text]
      properties:
        isByAuthor:
          type: boolean
        text:
          type: string
    Report:
      description: One report. The reporter stays anonymous, to moderators too.
      type: object
      additionalProperties: false
      required: [id, reason, status, snapshot, createdAt]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        reason:
          $ref: '#/components/schemas/ReportReason'
        note:
          type: string
        status:
          $ref: '#/components/schemas/ReportStatus'
        snapshot:
          $ref: '#/components/schemas/ReportedContent'
        createdAt:
          type: string
          format: date-time
    ModerationQueueEntry:
      description: One target with open reports. The id, snapshot and time are the first report's.
      type: object
      additionalProperties: false
      required:
        - id
        - targetType
        - targetId
        - author
        - earlierActionCount
        - reportCount
        - reasons
        - isLiveRoom
        - snapshot
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/ID'
        targetType:
          $ref: '#/components/schemas/ReportTargetType'
        targetId:
          $ref: '#/components/schemas/ID'
        author:
          $ref: '#/components/schemas/UserSummary'
        earlierActionCount:
          type: integer
          description: Removals and suspensions of the author.
        reportCount:
          type: integer
        reasons:
          type: array
          description: The most frequent first.
          items:
            $ref: '#/components/schemas/ReportReason'
        isLiveRoom:
          type: boolean
        snapshot:
          $ref: '#/components/schemas/ReportedContent'
        createdAt:
          type: string
          format: date-time
    ModerationQueuePage:
      type: object
      additionalProperties: false
      required: [items, openReportCount]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ModerationQueueEntry'
        nextCursor:
          type: string
        openReportCount:
          type: integer
          description: Regardless of the filter.
    ReportDetail:
      type: object
      additionalProperties: false
      required: [entry, reports, context, earlierActions]
      properties:
        entry:
          $ref: '#/components/schemas/ModerationQueueEntry'
        reports:
          type: array
          description: The first 50 open reports of the target.
          items:
            $ref: '#/components/schemas/Report'
        context:
          $ref: '#/components/schemas/ReportContext'
        current:
          description: The content as it is now. Absent if it was deleted.
          allOf: [{$ref: '#/components/schemas/ReportedContent'}]
        earlierActions:
          type: array
          description: The latest 20 actions against the author, dismissals aside.
          items:
            $ref: '#/components/schemas/ModerationAction'
    ReportDecisionRequest:
      description: A decision that neither removes nor suspends dismisses the reports.
      type: object
      required: [id, removeContent]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        removeContent:
          type: boolean
        suspensionLength:
          $ref: '#/components/schemas/SuspensionLength'
    ModerationAction:
      type: object
      additionalProperties: false
      required: [id, type, moderator, user, createdAt]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        type:
          $ref: '#/components/schemas/ModerationActionType'
        moderator:
          $ref: '#/components/schemas/UserSummary'
        user:
          $ref: '#/components/schemas/UserSummary'
        targetType:
          $ref: '#/components/schemas/ReportTargetType'
        reason:
          $ref: '#/components/schemas/ReportReason'
        suspensionLength:
          $ref: '#/components/schemas/SuspensionLength'
        createdAt:
          type: string
          format: date-time
    ModerationActionPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ModerationAction'
        nextCursor:
          type: string
    Suspension:
      type: object
      additionalProperties: false
      required: [user, createdAt]
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        suspendedUntil:
          type: string
          format: date-time
          description: Absent if permanent.
        createdAt:
          type: string
          format: date-time
    SuspensionPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Suspension'
        nextCursor:
          type: string
    NotificationType:
      type: string
      enum:
        - message
        - topicReply
        - quote
        - roomStarted
        - roomDeleted
        - friendRequest
        - friendAccepted
        - like
        - comment
        - trophy
        - gameChallenge
        - gameStarted
        - contentRemoved
    NotificationCategory:
      type: string
      enum: [messages, forum, rooms, friends, feed, trophies, games]
    NotificationSettings:
      type: object
      additionalProperties: false
      required: [mutedCategories]
      properties:
        mutedCategories:
          type: array
          description: Notifications of these categories are listed, but raise no alert.
          maxItems: 7
          items:
            $ref: '#/components/schemas/NotificationCategory'
          x-oapi-codegen-extra-tags:
            validate: 'max=7'
    Notification:
      description: Repeats for one target are grouped until read; the fields describe the latest.
      type: object
      additionalProperties: false
      required: [id, type, title, body, count, targetRoute, read, createdAt]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        type:
          $ref: '#/components/schemas/NotificationType'
        actor:
          $ref: '#/components/schemas/UserSummary'
        title:
          type: string
        body:
          type: string
        count:
          type: integer
        targetRoute:
          type: string
          example: /topics/0b0e7c1e-6f0a-4d53-9a55-3f1f5a1c2d10?reply=12
        read:
          type: boolean
        createdAt:
          type: string
          format: date-time
    NotificationPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type: string
    UnreadCount:
      type: object
      additionalProperties: false
      required: [count]
      properties:
        count:
          type: integer
    NotificationReceivedEvent:
      description: A notification was created, or a repeat was added to it.
      type: object
      additionalProperties: false
      required: [type, notification, isMuted]
      properties:
        type:
          type: string
          enum: [notification.received]
        notification:
          $ref: '#/components/schemas/Notification'
        isMuted:
          type: boolean
    NotificationChangedEvent:
      description: A notification was read, edited or deleted. It raises no alert.
      type: object
      additionalProperties: false
      required: [type, notificationId]
      properties:
        type:
          type: string
          enum: [notification.changed]
        notificationId:
          $ref: '#/components/schemas/ID'
        notification:
          description: Absent if the notification was deleted.
          allOf: [{$ref: '#/components/schemas/Notification'}]
    Profile:
      type: object
      additionalProperties: false
      required:
        - user
        - mood
        - about
        - role
        - points
        - tierMinPoints
        - trophyCount
        - friendCount
        - topicCount
        - replyCount
        - newVisitorCount
        - isFriend
        - createdAt
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        mood:
          type: string
        about:
          type: string
        role:
          $ref: '#/components/schemas/UserRole'
        points:
          type: integer
        tierMinPoints:
          type: integer
        nextTierMinPoints:
          type: integer
          description: Absent in the highest tier.
        weeklyRank:
          type: integer
          description: Absent with a popularity score of 0 this week.
        trophyCount:
          type: integer
        friendCount:
          type: integer
          description: Without the users hidden from the viewer.
        topicCount:
          type: integer
        replyCount:
          type: integer
        newVisitorCount:
          type: integer
          description: "At most 100, and 0 on another's profile."
        isFriend:
          type: boolean
        createdAt:
          type: string
          format: date-time
    ProfileUpdateRequest:
      description: The avatar stays as it is unless `avatarId` or `removeAvatar` is given.
      type: object
      required: [displayName, mood, about]
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 40
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=40'
            normalize: singleLine
        mood:
          type: string
          maxLength: 40
          x-oapi-codegen-extra-tags:
            validate: 'max=40'
            normalize: singleLine
        about:
          type: string
          maxLength: 500
          x-oapi-codegen-extra-tags:
            validate: 'max=500'
        avatarId:
          $ref: '#/components/schemas/ID'
        removeAvatar:
          type: boolean
          x-go-type-skip-optional-pointer: true
    ProfileVisit:
      type: object
      additionalProperties: false
      required: [visitor, lastVisitedAt, isNew]
      properties:
        visitor:
          $ref: '#/components/schemas/UserSummary'
        lastVisitedAt:
          type: string
          format: date-time
        isNew:
          type: boolean
    ProfileVisitPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ProfileVisit'
        nextCursor:
          type: string
    VisitsSeenRequest:
      type: object
      required: [seenUntil]
      properties:
        seenUntil:
          type: string
          format: date-time
          description: The `lastVisitedAt` of the latest visit that was shown.
    PointReason:
      type: string
      enum: [topic, reply, upvote, gameWin, giftCode]
    PointEntry:
      type: object
      additionalProperties: false
      required: [id, amount, reason, createdAt]
      properties:
        id:
          type: integer
          format: int64
        amount:
          type: integer
          description: Negative for a reversal.
        reason:
          $ref: '#/components/schemas/PointReason'
        topic:
          $ref: '#/components/schemas/PointEntryTopic'
        createdAt:
          type: string
          format: date-time
    PointEntryTopic:
      description: Where the points were earned, while the user can see that topic.
      type: object
      additionalProperties: false
      required: [id, title]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        title:
          type: string
        replySequence:
          type: integer
    PointEntryPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PointEntry'
        nextCursor:
          type: string
    RankRules:
      type: object
      additionalProperties: false
      required: [tiers, awards]
      properties:
        tiers:
          type: array
          items:
            $ref: '#/components/schemas/RankTier'
        awards:
          type: array
          items:
            $ref: '#/components/schemas/PointAward'
    RankTier:
      type: object
      additionalProperties: false
      required: [tier, minPoints]
      properties:
        tier:
          type: integer
          minimum: 1
          maximum: 16
        minPoints:
          type: integer
    PointAward:
      type: object
      additionalProperties: false
      required: [reason, amount]
      properties:
        reason:
          $ref: '#/components/schemas/PointReason'
        amount:
          type: integer
    ChannelKind:
      type: string
      enum: [room, topic]
    Channel:
      type: object
      additionalProperties: false
      required: [kind, id]
      properties:
        kind:
          $ref: '#/components/schemas/ChannelKind'
        id:
          $ref: '#/components/schemas/ID'
    AuthenticateMessage:
      description: The first message. The server closes with 4401 if the token is not valid.
      type: object
      required: [type, token]
      properties:
        type:
          type: string
          enum: [authenticate]
        token:
          type: string
        lastEventId:
          type: integer
          format: int64
          description: The stream resumes after this event. Without it, only new events are sent.
    PingMessage:
      description: The heartbeat. The server closes a socket that is silent for 60 s.
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum: [ping]
    SubscribeMessage:
      type: object
      required: [type, channel]
      properties:
        type:
          type: string
          enum: [subscribe]
        channel:
          $ref: '#/components/schemas/Channel'
    UnsubscribeMessage:
      type: object
      required: [type, channel]
      properties:
        type:
          type: string
          enum: [unsubscribe]
        channel:
          $ref: '#/components/schemas/Channel'
    ReadyMessage:
      type: object
      additionalProperties: false
      required: [type, lastEventId, isReloadRequired, serverTime]
      properties:
        type:
          type: string
          enum: [ready]
        lastEventId:
          type: integer
          format: int64
          description: Events follow after this id.
        isReloadRequired:
          type: boolean
          description: Events were missed and cannot be sent.
        serverTime:
          type: string
          format: date-time
    PongMessage:
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type:
          type: string
          enum: [pong]
    EventMessage:
      description: Ids ascend, and skip events whose content the user can no longer see.
      type: object
      additionalProperties: false
      required: [type, id, event]
      properties:
        type:
          type: string
          enum: [event]
        id:
          type: integer
          format: int64
        event:
          allOf: [{$ref: '#/components/schemas/UserEvent'}]
          x-go-type: json.RawMessage
    FailureMessage:
      description: A client message was refused. The socket stays open.
      type: object
      additionalProperties: false
      required: [type, messageType, error]
      properties:
        type:
          type: string
          enum: [failure]
        messageType:
          type: string
          description: The `type` of the refused message.
        channel:
          $ref: '#/components/schemas/Channel'
        error:
          $ref: '#/components/schemas/Error'
    RoomState:
      type: string
      enum: [scheduled, live, ended, deleted]
    RoomListState:
      type: string
      enum: [live, scheduled]
    RoomRole:
      type: string
      enum: [host, cohost, speaker, listener]
    AssignableRoomRole:
      type: string
      enum: [cohost, speaker, listener]
    CallInSeconds:
      type: integer
      enum: [60, 90, 120]
    RoomReactionKind:
      type: string
      description: "In order: ⚽ \U0001F525 \U0001F44F \U0001F602 \U0001F631 \U0001F499."
      enum: [football, fire, applause, laughter, shock, heart]
    Room:
      type: object
      additionalProperties: false
      required:
        - id
        - title
        - host
        - categoryId
        - categoryName
        - state
        - speakers
        - speakerCount
        - listenerCount
        - hasReminder
        - reminderCount
      properties:
        id:
          $ref: '#/components/schemas/ID'
        title:
          type: string
        host:
          $ref: '#/components/schemas/UserSummary'
        categoryId:
          $ref: '#/components/schemas/ID'
        categoryName:
          type: string
        topic:
          $ref: '#/components/schemas/RoomTopic'
        state:
          $ref: '#/components/schemas/RoomState'
        scheduledAt:
          type: string
          format: date-time
        startedAt:
          type: string
          format: date-time
        endedAt:
          type: string
          format: date-time
        speakers:
          type: array
          description: The first three speakers that the user can see.
          items:
            $ref: '#/components/schemas/UserSummary'
        speakerCount:
          type: integer
          description: The host and co-hosts included.
        listenerCount:
          type: integer
        hasReminder:
          type: boolean
        reminderCount:
          type: integer
    RoomTopic:
      description: The topic that a room belongs to. Absent if the user cannot see that topic.
      type: object
      additionalProperties: false
      required: [id, title]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        title:
          type: string
    RoomPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Room'
        nextCursor:
          type: string
    RoomAdmission:
      type: object
      additionalProperties: false
      required: [room, blockedUserIds]
      properties:
        room:
          $ref: '#/components/schemas/Room'
        blockedUserIds:
          type: array
          description: |
            The users that this user blocked. The app hides them from the listener list, unless the
            user is host or co-host. The server already withholds their chat and reactions.
          items:
            $ref: '#/components/schemas/ID'
    CreateRoomRequest:
      type: object
      required: [id, title, categoryId]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        title:
          type: string
          minLength: 1
          maxLength: 80
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=80'
            normalize: singleLine
        categoryId:
          $ref: '#/components/schemas/ID'
        topicId:
          $ref: '#/components/schemas/ID'
        scheduledAt:
          type: string
          format: date-time
          description: From 10 minutes to a year ahead. Without it, the room starts now.
    RaiseHandRequest:
      type: object
      properties:
        subject:
          type: string
          description: One line, which only the host and co-hosts see.
          maxLength: 80
          x-oapi-codegen-extra-tags:
            validate: 'omitnil,max=80'
            normalize: singleLine
    RaisedHand:
      type: object
      additionalProperties: false
      required: [userId, subject, hasSpoken]
      properties:
        userId:
          $ref: '#/components/schemas/ID'
        subject:
          type: string
          description: 'Empty if none was given, or if a block hides it.'
        hasSpoken:
          type: boolean
          description: Whether the user has been a speaker in this room.
    RaisedHandList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/RaisedHand'
    SetRoomRoleRequest:
      type: object
      required: [role]
      properties:
        role:
          $ref: '#/components/schemas/AssignableRoomRole'
    EnableCallInsRequest:
      type: object
      required: [seconds]
      properties:
        seconds:
          $ref: '#/components/schemas/CallInSeconds'
    CallInCommand:
      type: object
      required: [requestId]
      properties:
        requestId:
          description: New for each tap. A request that repeats it has no further effect.
          allOf: [{$ref: '#/components/schemas/ID'}]
    SendRoomChatMessageRequest:
      type: object
      required: [id, text]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        text:
          type: string
          minLength: 1
          maxLength: 300
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=300'
    RoomChatMessage:
      type: object
      additionalProperties: false
      required: [id, sequence, author, text, createdAt]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        sequence:
          type: integer
          format: int64
          description: 'Ascends within a room, with gaps.'
        author:
          $ref: '#/components/schemas/UserSummary'
        text:
          type: string
        createdAt:
          type: string
          format: date-time
    RoomChatMessageList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/RoomChatMessage'
    RoomParticipant:
      type: object
      additionalProperties: false
      required: [user, role, handRaised, mutedByHost, isMicrophoneOn]
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        role:
          $ref: '#/components/schemas/RoomRole'
        speakerSlot:
          type: integer
          minimum: 0
          maximum: 9
          description: Absent for a listener. Slot 0 is the host's, also while the host is away.
        handRaised:
          type: boolean
        mutedByHost:
          type: boolean
        isMicrophoneOn:
          type: boolean
          description: When the user's own value turns false, the app stops capturing.
        invitedRole:
          description: A pending invitation to become `speaker` or `cohost`.
          allOf: [{$ref: '#/components/schemas/RoomRole'}]
        speakingUntil:
          type: string
          format: date-time
          description: The end of a timed call-in.
    RoomStatus:
      type: object
      additionalProperties: false
      properties:
        endsAt:
          type: string
          format: date-time
          description: Set while no host or co-host is inside. The room ends at this time.
        callInSeconds:
          description: Set while timed call-ins are on.
          allOf: [{$ref: '#/components/schemas/CallInSeconds'}]
    RoomReaction:
      type: object
      additionalProperties: false
      required: [userId, kind]
      properties:
        userId:
          $ref: '#/components/schemas/ID'
        kind:
          $ref: '#/components/schemas/RoomReactionKind'
    RoomLeaveReason:
      type: string
      description: |
        - `left`: the user left, or has not joined.
        - `timedOut`: the socket was away for too long. `joinRoom` enters again.
        - `replaced`: the user joined this or another room, on any device.
        - `removed`: a host removed the user.
        - `ended`: the room ended.
        - `unavailable`: the room is no longer visible to the user.
      enum: [left, timedOut, replaced, removed, ended, unavailable]
    AudioDirection:
      type: string
      description: |
        - `receive`: ten `recvonly` audio transceivers with `max-bundle`, one per speaker slot. It
          lasts for the whole stay, and never carries the user's own voice.
        - `send`: one `sendonly` audio transceiver, from unmute to mute.
      enum: [receive, send]
    RoomOfferMessage:
      description: |
        Opens an audio connection, which replaces the user's earlier one of that direction. Send it
        right after `setLocalDescription`: the relay is ICE-lite and needs no candidate of the client,
        and the client needs no ICE server. Make a new connection and offer when one fails, or when
        neither `room.answer` nor `room.offerFailed` arrives within 5 s.
      type: object
      required: [type, roomId, offerId, direction, sdp]
      properties:
        type:
          type: string
          enum: [room.offer]
        roomId:
          $ref: '#/components/schemas/ID'
        offerId:
          $ref: '#/components/schemas/ID'
        direction:
          $ref: '#/components/schemas/AudioDirection'
        sdp:
          type: string
          maxLength: 40000
          x-oapi-codegen-extra-tags:
            validate: 'max=40000'
            normalize: none
    RoomReactMessage:
      description: Reactions beyond 2 a second, after a burst of 8, are dropped silently.
      type: object
      required: [type, roomId, kind]
      properties:
        type:
          type: string
          enum: [room.react]
        roomId:
          $ref: '#/components/schemas/ID'
        kind:
          $ref: '#/components/schemas/RoomReactionKind'
    RoomSnapshotMessage:
      description: The answer to each `subscribe`. It replaces the client's state of the room.
      type: object
      additionalProperties: false
      required: [type, roomId, version, status, participants, handQueue, activeSpeakerIds]
      properties:
        type:
          type: string
          enum: [room.snapshot]
        roomId:
          $ref: '#/components/schemas/ID'
        version:
          type: integer
          format: int64
        status:
          $ref: '#/components/schemas/RoomStatus'
        participants:
          type: array
          description: In order of arrival.
          items:
            $ref: '#/components/schemas/RoomParticipant'
        handQueue:
          type: array
          description: The users with a raised hand, the next one first.
          items:
            $ref: '#/components/schemas/ID'
        activeSpeakerIds:
          type: array
          items:
            $ref: '#/components/schemas/ID'
    RoomChangedMessage:
      description: |
        The changes since `previousVersion`, at most every 100 ms. If that is not the client's
        version, it subscribes again for a new snapshot.
      type: object
      additionalProperties: false
      required: [type, roomId, previousVersion, version, status, participants, leftUserIds]
      properties:
        type:
          type: string
          enum: [room.changed]
        roomId:
          $ref: '#/components/schemas/ID'
        previousVersion:
          type: integer
          format: int64
        version:
          type: integer
          format: int64
        status:
          $ref: '#/components/schemas/RoomStatus'
        participants:
          type: array
          description: Each replaces the participant with its `user.id`, or is appended.
          items:
            $ref: '#/components/schemas/RoomParticipant'
        leftUserIds:
          type: array
          items:
            $ref: '#/components/schemas/ID'
        handQueue:
          type: array
          description: The whole queue, present only if its order or a subject may have changed.
          items:
            $ref: '#/components/schemas/ID'
    RoomLeftMessage:
      description: This session is not in the room. Nothing follows, and the client unsubscribes.
      type: object
      additionalProperties: false
      required: [type, roomId, reason]
      properties:
        type:
          type: string
          enum: [room.left]
        roomId:
          $ref: '#/components/schemas/ID'
        reason:
          $ref: '#/components/schemas/RoomLeaveReason'
    RoomActiveSpeakersMessage:
      description: The users who are talking, sent when that set changes.
      type: object
      additionalProperties: false
      required: [type, roomId, userIds]
      properties:
        type:
          type: string
          enum: [room.activeSpeakers]
        roomId:
          $ref: '#/components/schemas/ID'
        userIds:
          type: array
          items:
            $ref: '#/components/schemas/ID'
    RoomReactionsMessage:
      description: Up to 20 reactions of the last 250 ms, the user's own included.
      type: object
      additionalProperties: false
      required: [type, roomId, reactions]
      properties:
        type:
          type: string
          enum: [room.reactions]
        roomId:
          $ref: '#/components/schemas/ID'
        reactions:
          type: array
          items:
            $ref: '#/components/schemas/RoomReaction'
    RoomChatUpdateMessage:
      description: New and deleted chat messages.
      type: object
      additionalProperties: false
      required: [type, roomId, messages, deletedMessageIds]
      properties:
        type:
          type: string
          enum: [room.chat]
        roomId:
          $ref: '#/components/schemas/ID'
        messages:
          type: array
          items:
            $ref: '#/components/schemas/RoomChatMessage'
        deletedMessageIds:
          type: array
          items:
            $ref: '#/components/schemas/ID'
    RoomAnswerMessage:
      description: The relay's answer, with all its candidates. Apply it unchanged.
      type: object
      additionalProperties: false
      required: [type, roomId, offerId, sdp]
      properties:
        type:
          type: string
          enum: [room.answer]
        roomId:
          $ref: '#/components/schemas/ID'
        offerId:
          $ref: '#/components/schemas/ID'
        sdp:
          type: string
    RoomOfferFailedMessage:
      description: |
        `unavailable` and `rateLimited` are temporary: offer again after a second. `forbidden` means
        that the user may not use that direction, and `notInRoom` that the socket is not subscribed.
      type: object
      additionalProperties: false
      required: [type, roomId, offerId, error]
      properties:
        type:
          type: string
          enum: [room.offerFailed]
        roomId:
          $ref: '#/components/schemas/ID'
        offerId:
          $ref: '#/components/schemas/ID'
        error:
          $ref: '#/components/schemas/Error'
    PostType:
      type: string
      enum: [topic, reply]
    PostSearchResult:
      type: object
      additionalProperties: false
      required: [topicId, topicTitle, sequence, author, excerpt, replyCount, createdAt]
      properties:
        topicId:
          $ref: '#/components/schemas/ID'
        topicTitle:
          type: string
        sequence:
          type: integer
          description: 0 for the opening post.
        author:
          $ref: '#/components/schemas/UserSummary'
        excerpt:
          type: string
          description: The part of the body around the first match.
        replyCount:
          type: integer
          description: The replies of the topic.
        createdAt:
          type: string
          format: date-time
    PostSearchPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PostSearchResult'
        nextCursor:
          type: string
    Trophy:
      type: object
      additionalProperties: false
      required: [code, name, description]
      properties:
        code:
          type: string
        name:
          type: string
        description:
          type: string
        awardedAt:
          type: string
          format: date-time
          description: Absent while it is locked.
    TrophyList:
      type: object
      additionalProperties: false
      required: [owner, items]
      properties:
        owner:
          $ref: '#/components/schemas/UserSummary'
        items:
          type: array
          items:
            $ref: '#/components/schemas/Trophy'
    UserRole:
      type: string
      enum: [member, moderator]
    UserStatus:
      type: string
      enum: [active, suspended, deleted]
    UserSummary:
      description: A user as others see them. A deleted user has empty names and no avatar.
      type: object
      additionalProperties: false
      required: [id, username, displayName, rankTier, isDeleted]
      properties:
        id:
          $ref: '#/components/schemas/ID'
        username:
          type: string
        displayName:
          type: string
        avatarUrl:
          type: string
          description: Relative to the server address.
        rankTier:
          type: integer
          minimum: 1
          maximum: 16
        isDeleted:
          type: boolean
    UserList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
    Account:
      description: The signed-in user's own record. The names are empty until profile setup.
      type: object
      additionalProperties: false
      required:
        - id
        - phone
        - username
        - displayName
        - about
        - mood
        - points
        - rankTier
        - role
        - status
        - isProfileComplete
        - createdAt
      properties:
        id:
          $ref: '#/components/schemas/ID'
        phone:
          type: string
        username:
          type: string
        displayName:
          type: string
        avatarUrl:
          type: string
          description: Relative to the server address.
        about:
          type: string
        mood:
          type: string
        points:
          type: integer
        rankTier:
          type: integer
          minimum: 1
          maximum: 16
        role:
          $ref: '#/components/schemas/UserRole'
        status:
          $ref: '#/components/schemas/UserStatus'
        isProfileComplete:
          type: boolean
        createdAt:
          type: string
          format: date-time
    ProfileSetupRequest:
      type: object
      required: [username, displayName]
      properties:
        username:
          type: string
          description: 3 to 20 of a-z, 0-9 and _, after lower-casing and removal of a leading @.
          minLength: 1
          maxLength: 64
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=64'
        displayName:
          type: string
          minLength: 1
          maxLength: 40
          x-oapi-codegen-extra-tags:
            validate: 'min=1,max=40'
            normalize: singleLine
        avatarId:
          $ref: '#/components/schemas/ID'
    UsernameAvailability:
      type: object
      additionalProperties: false
      required: [username, isAvailable]
      properties:
        username:
          type: string
        isAvailable:
          type: boolean
    AccountChangedEvent:
      description: The user's points, rank or profile changed.
      type: object
      additionalProperties: false
      required: [type, account]
      properties:
        type:
          type: string
          enum: [account.changed]
        account:
          $ref: '#/components/schemas/Account'
