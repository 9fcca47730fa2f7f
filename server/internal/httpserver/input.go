package httpserver

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"reflect"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"github.com/google/uuid"

	"floodlight/internal/api"
	"floodlight/internal/apierror"
)

var (
	limitValidator   = newLimitValidator()
	newlineConverter = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// enum is implemented by every generated enum type.
type enum interface{ Valid() bool }

func newLimitValidator() *validator.Validate {
	result := validator.New()
	result.RegisterTagNameFunc(getFieldName)
	return result
}

// checkRequest is the strict middleware that applies CheckInput to every request object.
func checkRequest(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(ctx context.Context, w http.ResponseWriter, r *http.Request, request any) (any, error) {
		editable := reflect.New(reflect.TypeOf(request))
		editable.Elem().Set(reflect.ValueOf(request))
		if err := CheckInput(editable.Interface()); err != nil {
			return nil, err
		}
		return next(ctx, w, r, editable.Elem().Interface())
	}
}

// CheckInput normalizes the text in the generated struct that input points to. It refuses text that
// PostgreSQL cannot store, unknown enum values, missing ids and values outside the validate tags.
func CheckInput(input any) error {
	if err := normalizeValue(reflect.ValueOf(input), reflect.StructField{}); err != nil {
		return err
	}
	err := limitValidator.Struct(input)
	if violations, ok := errors.AsType[validator.ValidationErrors](err); ok {
		first := violations[0]
		return apierror.InvalidField(first.Field(), fmt.Sprintf("violates the limit %s=%s", first.Tag(), first.Param()))
	}
	return err
}

func normalizeValue(value reflect.Value, field reflect.StructField) error {
	switch value.Kind() {
	case reflect.Pointer:
		return normalizeValue(value.Elem(), field)
	case reflect.Struct:
		return normalizeStruct(value)
	case reflect.Slice:
		return normalizeSlice(value, field)
	case reflect.String:
		return normalizeString(value, field)
	case reflect.Array:
		if id, ok := reflect.TypeAssert[uuid.UUID](value); ok && id == uuid.Nil {
			return apierror.InvalidField(getFieldName(field), "must be a UUID")
		}
	}
	return nil
}

func normalizeStruct(value reflect.Value) error {
	for field, fieldValue := range value.Fields() {
		if !field.IsExported() {
			continue
		}
		if err := normalizeValue(fieldValue, field); err != nil {
			return err
		}
	}
	return nil
}

func normalizeSlice(value reflect.Value, field reflect.StructField) error {
	// pgx would send a nil slice as NULL.
	if value.IsNil() {
		value.Set(reflect.MakeSlice(value.Type(), 0, 0))
	}
	for index := range value.Len() {
		if err := normalizeValue(value.Index(index), field); err != nil {
			return err
		}
	}
	return nil
}

func normalizeString(value reflect.Value, field reflect.StructField) error {
	text := value.String()
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return apierror.InvalidField(getFieldName(field), "must be UTF-8 without U+0000")
	}
	if member, ok := reflect.TypeAssert[enum](value); ok && !member.Valid() {
		return apierror.InvalidField(getFieldName(field), "is not one of the allowed values")
	}
	switch {
	case field.Tag.Get("normalize") == "none":
	case !strings.ContainsFunc(text, isVisible):
		value.SetString("")
	case field.Tag.Get("normalize") == "singleLine":
		value.SetString(strings.Join(strings.Fields(text), " "))
	default:
		value.SetString(strings.TrimSpace(newlineConverter.Replace(text)))
	}
	return nil
}

func isVisible(character rune) bool {
	return !unicode.In(character, unicode.White_Space, unicode.Cc, unicode.Cf, unicode.Other_Default_Ignorable_Code_Point)
}

func getFieldName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}
