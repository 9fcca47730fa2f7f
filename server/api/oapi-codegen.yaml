package: api
output: api.gen.go
generate:
  chi-server: true
  embedded-spec: true
  models: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The WebSocket schemas belong to no operation.
  skip-prune: true
