package api_test

import (
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floodlight/internal/api"
)

// input is a query parameter or a property of a request body.
type input struct {
	name       string
	schema     *openapi3.Schema
	extensions map[string]any
	isRequired bool
}

func TestValidateTagsAgreeWithSchemaLimits(t *testing.T) {
	for _, input := range listInputs(t) {
		expected := buildRules(input.schema)
		if len(expected) > 0 && !input.isRequired {
			expected = slices.Insert(expected, 0, "omitnil")
		}
		tags, _ := input.extensions["x-oapi-codegen-extra-tags"].(map[string]any)
		actual, _ := tags["validate"].(string)

		assert.Equal(t, strings.Join(expected, ","), actual, "validate tag of %s", input.name)
	}
}

func TestEveryInputHasAnUpperBound(t *testing.T) {
	for _, input := range listInputs(t) {
		assert.True(t, isBounded(input.schema), "%s needs maxLength, maxItems or minimum and maximum", input.name)
	}
}

func isBounded(schema *openapi3.Schema) bool {
	switch {
	case len(schema.Enum) > 0:
		return true
	case schema.Type.Is("string"):
		return schema.MaxLength != nil || schema.Format != ""
	case schema.Type.Is("integer"):
		return schema.Min != nil && schema.Max != nil
	case schema.Type.Is("array"):
		return schema.MaxItems != nil && isBounded(schema.Items.Value)
	}
	return true
}

func buildRules(schema *openapi3.Schema) []string {
	var rules []string
	if minimum := max(schema.MinLength, schema.MinItems); minimum > 0 {
		rules = append(rules, fmt.Sprintf("min=%d", minimum))
	}
	if schema.Min != nil {
		rules = append(rules, fmt.Sprintf("min=%d", int64(*schema.Min)))
	}
	for _, maximum := range []*uint64{schema.MaxLength, schema.MaxItems} {
		if maximum != nil {
			rules = append(rules, fmt.Sprintf("max=%d", *maximum))
		}
	}
	if schema.Max != nil {
		rules = append(rules, fmt.Sprintf("max=%d", int64(*schema.Max)))
	}
	if schema.UniqueItems {
		rules = append(rules, "unique")
	}
	if schema.Items != nil {
		if itemRules := buildRules(schema.Items.Value); len(itemRules) > 0 || schema.Items.Value.Type.Is("object") {
			rules = append(append(rules, "dive"), itemRules...)
		}
	}
	return rules
}

func listInputs(t *testing.T) []input {
	contract, err := api.GetSpec()
	require.NoError(t, err)
	var inputs []input
	for _, pathItem := range contract.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			for _, reference := range operation.Parameters {
				if parameter := reference.Value; parameter.In == openapi3.ParameterInQuery {
					name := operation.OperationID + "?" + parameter.Name
					inputs = append(inputs, input{name, parameter.Schema.Value, parameter.Extensions, parameter.Required})
				}
			}
			if body := operation.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
				inputs = append(inputs, listProperties(operation.OperationID, body.Value.Content["application/json"].Schema.Value)...)
			}
		}
	}
	return inputs
}

func listProperties(parentName string, parent *openapi3.Schema) []input {
	if parent.Items != nil {
		return listProperties(parentName+"[]", parent.Items.Value)
	}
	var inputs []input
	for _, part := range parent.AllOf {
		inputs = append(inputs, listProperties(parentName, part.Value)...)
	}
	for propertyName, property := range parent.Properties {
		name := parentName + "." + propertyName
		inputs = append(inputs, input{name, property.Value, property.Value.Extensions, slices.Contains(parent.Required, propertyName)})
		inputs = append(inputs, listProperties(name, property.Value)...)
	}
	return inputs
}
