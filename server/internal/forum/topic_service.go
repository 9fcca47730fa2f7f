package forum

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
	"floodlight/internal/database"
	"floodlight/internal/feed"
	"floodlight/internal/media"
	"floodlight/internal/pagination"
	"floodlight/internal/users"
)

// ListTopics returns a page of a category's topics, the most recently active first.
func (s *Service) ListTopics(ctx context.Context, viewerID, categoryID uuid.UUID, request pagination.Request) (api.TopicSummaryPage, error) {
	page, err := listTopics(ctx, s.db, viewerID, categoryID, request)
	if err == nil && len(page.Items) == 0 {
		err = checkCategoryExists(ctx, s.db, categoryID)
	}
	return api.TopicSummaryPage(page), err
}

// CreateTopic opens a topic. A replay returns the stored one.
func (s *Service) CreateTopic(ctx context.Context, authorID uuid.UUID, request api.CreateTopicRequest) (api.Topic, error) {
	return users.RunAsUserForResult(ctx, s.db, authorID, func(tx *database.Tx) (api.Topic, error) {
		storedAuthorID, err := database.FindValue[uuid.UUID](ctx, tx, `SELECT author_id FROM topics WHERE id = $1`, request.ID)
		if err != nil {
			return api.Topic{}, err
		}
		isStored, err := isReplay(storedAuthorID, authorID, request.ID)
		if err == nil && !isStored {
			err = openTopic(ctx, tx, authorID, request)
		}
		if err != nil {
			return api.Topic{}, err
		}
		return getTopic(ctx, tx, authorID, request.ID)
	})
}

func openTopic(ctx context.Context, tx *database.Tx, authorID uuid.UUID, request api.CreateTopicRequest) error {
	if err := checkCategoryExists(ctx, tx, request.CategoryID); err != nil {
		return err
	}
	if err := insertTopic(ctx, tx, authorID, request); err != nil {
		return err
	}
	if err := addToTopicCount(ctx, tx, request.CategoryID, 1); err != nil {
		return err
	}
	if len(request.ImageIds) > 0 {
		if err := setTopicImages(ctx, tx, authorID, request.ID, request.ImageIds); err != nil {
			return err
		}
	}
	if request.Poll != nil {
		if err := createPoll(ctx, tx, authorID, request.ID, *request.Poll); err != nil {
			return err
		}
	}
	feed.RecordTopicOpened(tx, authorID, request.ID)
	creditNewPost(tx, topicPosts, authorID, request.ID)
	return nil
}

// UpdateTopic edits the author's topic. A request that changes nothing does not mark it as edited.
func (s *Service) UpdateTopic(ctx context.Context, authorID, topicID uuid.UUID, request api.UpdateTopicRequest) (api.Topic, error) {
	return users.RunAsUserForResult(ctx, s.db, authorID, func(tx *database.Tx) (api.Topic, error) {
		if err := checkAuthor(ctx, tx, topicPosts, authorID, topicID); err != nil {
			return api.Topic{}, err
		}
		if _, err := lockTopic(ctx, tx, authorID, topicID); err != nil {
			return api.Topic{}, err
		}
		current, err := getTopic(ctx, tx, authorID, topicID)
		if err != nil {
			return api.Topic{}, err
		}
		if err := editTopic(ctx, tx, current, request); err != nil {
			return api.Topic{}, err
		}
		return getTopic(ctx, tx, authorID, topicID)
	})
}

func editTopic(ctx context.Context, tx *database.Tx, topic api.Topic, request api.UpdateTopicRequest) error {
	hasPollChanged, err := editPoll(ctx, tx, topic, request)
	if err != nil {
		return err
	}
	haveImagesChanged := !slices.EqualFunc(topic.Images, request.ImageIds, func(image api.Image, id uuid.UUID) bool { return image.ID == id })
	if haveImagesChanged {
		if err := setTopicImages(ctx, tx, topic.Author.ID, topic.ID, request.ImageIds); err != nil {
			return err
		}
	}
	if !hasPollChanged && !haveImagesChanged && topic.Title == request.Title && topic.Body == request.Body {
		return nil
	}
	return updateTopic(ctx, tx, topic.ID, request)
}

func setTopicImages(ctx context.Context, tx *database.Tx, authorID, topicID uuid.UUID, imageIDs []uuid.UUID) error {
	return media.SetImages(ctx, tx, authorID, media.Content{Type: media.ContentTopic, ID: topicID}, imageIDs)
}

// DeleteTopic removes the author's topic, unless it has replies. A repeat succeeds.
func (s *Service) DeleteTopic(ctx context.Context, authorID, topicID uuid.UUID) error {
	return users.RunAsUser(ctx, s.db, authorID, func(tx *database.Tx) error {
		if err := checkAuthor(ctx, tx, topicPosts, authorID, topicID); err != nil {
			return err
		}
		replyCount, err := database.QueryValue[int](ctx, tx, `SELECT reply_count FROM topics WHERE id = $1 FOR NO KEY UPDATE`, topicID)
		if err != nil {
			return err
		}
		if replyCount > 0 {
			return apierror.Conflict(api.ErrorCodeTopicHasReplies, "a topic with replies cannot be deleted")
		}
		return RemoveTopic(ctx, tx, topicID)
	})
}
