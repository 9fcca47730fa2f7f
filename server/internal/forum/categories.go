package forum

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/database"
	"floodlight/internal/httpserver"
)

// CategoryFields are the fields of a category that an operator sets.
type CategoryFields struct {
	Name string `json:"name" validate:"min=1,max=40" normalize:"singleLine"`
	// A nil Description or Icon keeps the current value, or the default.
	Description *string           `json:"description" validate:"omitnil,max=80" normalize:"singleLine"`
	Icon        *api.CategoryIcon `json:"icon"`
}

// ListCategories returns every category in order, with the latest topic that viewerID can see.
func ListCategories(ctx context.Context, q database.Querier, viewerID uuid.UUID) ([]api.Category, error) {
	return database.QueryRows[api.Category](ctx, q, `
		SELECT id, name, description, icon, sort_order AS "order", topic_count, (
			SELECT json_build_object('title', title, 'lastReplyAt', last_reply_at) FROM topics
			WHERE category_id = categories.id AND `+isTopicVisible+`
			ORDER BY last_reply_at DESC, position DESC LIMIT 1
		) AS latest_topic
		FROM categories ORDER BY sort_order, name`, viewerID)
}

// CreateCategory adds a category at the end of the list.
func CreateCategory(ctx context.Context, tx *database.Tx, fields CategoryFields) error {
	if err := httpserver.CheckInput(&fields); err != nil {
		return err
	}
	_, err := tx.Exec(ctx, `
		INSERT INTO categories (name, description, icon, sort_order)
		SELECT $1, coalesce($2, ''), coalesce($3, $4), coalesce(max(sort_order), 0) + 1 FROM categories`,
		fields.Name, fields.Description, fields.Icon, api.CategoryIconGeneral)
	return describeNameConflict(err, fields.Name)
}

// RenameCategory sets the fields of the category that is called currentName.
func RenameCategory(ctx context.Context, tx *database.Tx, currentName string, fields CategoryFields) error {
	if err := httpserver.CheckInput(&fields); err != nil {
		return err
	}
	id, err := getCategoryID(ctx, tx, currentName)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		UPDATE categories SET name = $2, description = coalesce($3, description), icon = coalesce($4, icon) WHERE id = $1`,
		id, fields.Name, fields.Description, fields.Icon)
	return describeNameConflict(err, fields.Name)
}

// ReorderCategories moves the named categories to the top, in that order. The others keep theirs.
func ReorderCategories(ctx context.Context, tx *database.Tx, names []string) error {
	ids := make([]uuid.UUID, len(names))
	for index, name := range names {
		var err error
		if ids[index], err = getCategoryID(ctx, tx, name); err != nil {
			return err
		}
	}
	_, err := tx.Exec(ctx, `
		UPDATE categories SET sort_order = ranked.sort_order FROM (
			SELECT id, row_number() OVER (ORDER BY array_position($1::uuid[], id) NULLS LAST, sort_order) AS sort_order
			FROM categories
		) AS ranked WHERE ranked.id = categories.id`, ids)
	return err
}

func getCategoryID(ctx context.Context, q database.Querier, name string) (uuid.UUID, error) {
	id, err := database.FindValue[uuid.UUID](ctx, q, `SELECT id FROM categories WHERE fold_text(name) = fold_text(trim($1))`, name)
	if err != nil {
		return uuid.Nil, err
	}
	if id == nil {
		return uuid.Nil, fmt.Errorf("no category has the name %q", name)
	}
	return *id, nil
}

func describeNameConflict(err error, name string) error {
	if database.IsUniqueViolation(err, "categories_name_index") {
		return fmt.Errorf("another category has the name %q", name)
	}
	return err
}

func addToTopicCount(ctx context.Context, tx *database.Tx, categoryID uuid.UUID, change int) error {
	_, err := tx.Exec(ctx, `UPDATE categories SET topic_count = topic_count + $2 WHERE id = $1`, categoryID, change)
	return err
}

func checkCategoryExists(ctx context.Context, q database.Querier, categoryID uuid.UUID) error {
	_, err := database.GetValue[uuid.UUID](ctx, q, "category", `SELECT id FROM categories WHERE id = $1`, categoryID)
	return err
}
