CREATE TABLE "dictionary_base_versions" (
	"version" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dictionary_core_entries" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"senses" jsonb NOT NULL,
	"published_senses" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dictionary_entries" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"headword" text NOT NULL,
	"source" text NOT NULL,
	"priority" real,
	"senses" json NOT NULL
);
--> statement-breakpoint
CREATE INDEX "dictionary_entries_priority_index" ON "dictionary_entries" USING btree ("priority" DESC NULLS FIRST,"key");