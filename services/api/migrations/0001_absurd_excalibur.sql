CREATE TABLE "content_version" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"version" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" text PRIMARY KEY NOT NULL,
	"track" text NOT NULL,
	"level" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"cover_file" text NOT NULL,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" text PRIMARY KEY NOT NULL,
	"course_id" text NOT NULL,
	"order" integer NOT NULL,
	"free" boolean NOT NULL,
	"cover_file" text NOT NULL,
	"note" text,
	"target_phrases" text[] NOT NULL,
	"speaking_prompt" text NOT NULL,
	"writing_prompt" text NOT NULL,
	"frames" text[] NOT NULL,
	"title" text NOT NULL,
	"sentences" jsonb NOT NULL,
	"word_count" integer NOT NULL,
	"narration_key" text NOT NULL,
	"narration" jsonb
);
--> statement-breakpoint
CREATE TABLE "daily_read_weeks" (
	"id" text PRIMARY KEY NOT NULL,
	"week_start" date NOT NULL,
	"question" text NOT NULL,
	"cover_file" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_reads" (
	"id" text PRIMARY KEY NOT NULL,
	"week_id" text NOT NULL,
	"day_idx" integer NOT NULL,
	"perspective" text NOT NULL,
	"key_phrases" text[] NOT NULL,
	"title" text NOT NULL,
	"sentences" jsonb NOT NULL,
	"word_count" integer NOT NULL,
	"narration_key" text NOT NULL,
	"narration" jsonb
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "reports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"input" text NOT NULL,
	"output" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_reads" ADD CONSTRAINT "daily_reads_week_id_daily_read_weeks_id_fk" FOREIGN KEY ("week_id") REFERENCES "public"."daily_read_weeks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "daily_reads_week_id_index" ON "daily_reads" USING btree ("week_id");