package: api
output: api.gen.go
generate:
  models: true
  chi-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
  # allOf embeds the referenced struct, so that one function can map it for every schema.
  schema-merging-behavior: v1
output-options:
  # A strict handler cannot upgrade a connection to WebSocket.
  exclude-operation-ids: [streamEvents]
  skip-prune: true
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
  type-mapping:
    integer:
      formats:
        int64: { type: int }
