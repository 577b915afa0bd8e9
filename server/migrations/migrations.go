// Package migrations embeds the schema migrations. They run forward only: a downgrade restores a
// backup.
package migrations

import "embed"

// Files holds every migration, named as golang-migrate expects.
//
//go:embed *.sql
var Files embed.FS
