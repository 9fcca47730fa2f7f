package crosscutting_test

import (
	"cmp"
	"crypto/rand"
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"floodlight/internal/testserver"
)

// operation is one method and path of the contract.
type operation struct {
	id, method, path string
	parameters       []*openapi3.Parameter
	// body is nil unless the operation takes JSON.
	body *openapi3.Schema
}

// arguments holds a value for some of an operation's parameters, by name.
type arguments map[string]string

func listOperations() []operation {
	var operations []operation
	for path, pathItem := range testserver.GetContract().Paths.Map() {
		for method, declared := range pathItem.Operations() {
			// The embedded contract capitalizes operation ids.
			listed := operation{id: strings.ToLower(declared.OperationID[:1]) + declared.OperationID[1:], method: method, path: path}
			for _, parameter := range slices.Concat(pathItem.Parameters, declared.Parameters) {
				listed.parameters = append(listed.parameters, parameter.Value)
			}
			if body := declared.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
				listed.body = body.Value.Content["application/json"].Schema.Value
			}
			operations = append(operations, listed)
		}
	}
	slices.SortFunc(operations, func(first, second operation) int { return cmp.Compare(first.id, second.id) })
	return operations
}

func (o operation) formatURL(values arguments) string {
	path, query := o.path, url.Values{}
	for name, value := range values {
		if placeholder := "{" + name + "}"; strings.Contains(o.path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(value), 1)
		} else {
			query.Set(name, value)
		}
	}
	return path + "?" + query.Encode()
}

func (a arguments) withValue(name, value string) arguments {
	changed := maps.Clone(a)
	changed[name] = value
	return changed
}

// listValidValues returns the values that the contract or the fixture has for a parameter.
func (f *fixture) listValidValues(o operation, parameter *openapi3.Parameter) []string {
	schema := parameter.Schema.Value
	if schema.Type.Is(openapi3.TypeBoolean) {
		return []string{"true"}
	}
	prefix, _, _ := strings.Cut(o.path, "/{"+parameter.Name+"}")
	qualifiedName := prefix[strings.LastIndex(prefix, "/")+1:] + "/" + parameter.Name
	values := slices.Concat(f.values[qualifiedName], f.values[parameter.Name])
	for _, value := range schema.Enum {
		values = append(values, fmt.Sprint(value))
	}
	if parameter.Required && len(values) == 0 {
		panic(fmt.Sprintf("the fixture has no value for parameter %s of %s", parameter.Name, o.id))
	}
	return values
}

// buildArguments returns the first valid value of each required parameter.
func (f *fixture) buildArguments(o operation) arguments {
	sample := arguments{}
	for _, parameter := range o.parameters {
		if parameter.Required {
			sample[parameter.Name] = f.listValidValues(o, parameter)[0]
		}
	}
	return sample
}

// listArgumentCombinations returns every combination of valid values, with and without the optional ones.
func (f *fixture) listArgumentCombinations(o operation) []arguments {
	combinations := []arguments{{}}
	for _, parameter := range o.parameters {
		var extended []arguments
		for _, combination := range combinations {
			if !parameter.Required {
				extended = append(extended, combination)
			}
			for _, value := range f.listValidValues(o, parameter) {
				extended = append(extended, combination.withValue(parameter.Name, value))
			}
		}
		combinations = extended
	}
	return combinations
}

// buildValue returns a valid JSON value for a field. An object has its required properties.
func (f *fixture) buildValue(name string, schema *openapi3.Schema) any {
	switch {
	case len(schema.AllOf) > 0:
		return f.buildValue(name, schema.AllOf[0].Value)
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeObject):
		return f.buildObject(schema)
	case schema.Type.Is(openapi3.TypeArray):
		items := make([]any, schema.MinItems)
		for index := range items {
			items[index] = f.buildValue(name, schema.Items.Value)
		}
		return items
	case schema.Type.Is(openapi3.TypeInteger):
		return 1
	case schema.Type.Is(openapi3.TypeBoolean):
		return false
	case f.values[name] != nil:
		return f.values[name][0]
	case schema.Format == "uuid":
		return uuid.New()
	case schema.Format == "date-time":
		return f.Clock.Now().Add(time.Hour)
	default:
		return rand.Text()[:8]
	}
}

func (f *fixture) buildObject(schema *openapi3.Schema) map[string]any {
	object := map[string]any{}
	for _, name := range schema.Required {
		object[name] = f.buildValue(name, schema.Properties[name].Value)
	}
	return object
}

// buildBody returns nil for an operation without a JSON body.
func (f *fixture) buildBody(o operation) any {
	if o.body == nil {
		return nil
	}
	return f.buildObject(o.body)
}

// sendSample sends a valid request that addresses the first of the fixture's values.
func (f *fixture) sendSample(caller *testserver.Client, o operation) testserver.Response {
	return caller.Send(o.method, o.formatURL(f.buildArguments(o)), f.buildBody(o))
}
