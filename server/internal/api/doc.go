// Package api holds the types and the strict server that are generated from api/openapi.yaml.
package api

//go:generate sh -c "go tool -modfile=../../tools.mod yq eval-all '. as ${DOLLAR}file ireduce ({}; . *+ ${DOLLAR}file)' ../../api/contract/*.yaml > ../../api/openapi.yaml"
//go:generate go tool -modfile=../../tools.mod oapi-codegen -config ../../api/oapi-codegen.yaml ../../api/openapi.yaml
