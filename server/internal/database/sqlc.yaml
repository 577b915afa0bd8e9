version: '2'
sql:
  - engine: postgresql
    schema: ../../migrations
    queries: queries
    gen:
      go:
        package: dbgen
        out: dbgen
        sql_package: pgx/v5
        emit_empty_slices: true
        emit_pointers_for_null_types: true
        output_db_file_name: db.gen.go
        output_models_file_name: models.gen.go
        output_copyfrom_file_name: copyfrom.gen.go
        overrides:
          - { db_type: uuid, go_type: github.com/google/uuid.UUID }
          - db_type: uuid
            nullable: true
            go_type: { import: github.com/google/uuid, type: UUID, pointer: true }
          - { db_type: timestamptz, go_type: time.Time }
          - db_type: timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          - { db_type: pg_catalog.timestamptz, go_type: time.Time }
          - db_type: pg_catalog.timestamptz
            nullable: true
            go_type: { import: time, type: Time, pointer: true }
          # sqlc spells an integer type differently for columns, casts and function results.
          - { db_type: integer, go_type: int }
          - { db_type: integer, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: int, go_type: int }
          - { db_type: int, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: int4, go_type: int }
          - { db_type: int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: pg_catalog.int4, go_type: int }
          - { db_type: pg_catalog.int4, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: bigint, go_type: int }
          - { db_type: bigint, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: int8, go_type: int }
          - { db_type: int8, nullable: true, go_type: { type: int, pointer: true } }
          - { db_type: pg_catalog.int8, go_type: int }
          - { db_type: pg_catalog.int8, nullable: true, go_type: { type: int, pointer: true } }
