CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"profile" jsonb,
	"sync_cursor" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "installations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"token_issued_at" timestamp with time zone NOT NULL,
	"account_id" uuid,
	CONSTRAINT "installations_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"is_used" boolean NOT NULL,
	"attempt_count" integer NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"retained_until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscription_links" (
	"installation_id" uuid PRIMARY KEY NOT NULL,
	"subscription_id" uuid NOT NULL,
	"linked_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"store" text NOT NULL,
	"store_subscription_id" text NOT NULL,
	"entitlement" jsonb NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	"check_failed_at" timestamp with time zone,
	"account_id" uuid
);
--> statement-breakpoint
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
CREATE TABLE "rate_limits" (
	"subject" text NOT NULL,
	"name" text NOT NULL,
	"used_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "rate_limits_subject_name_pk" PRIMARY KEY("subject","name")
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
CREATE TABLE "cards" (
	"account_id" uuid NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	"card" jsonb NOT NULL,
	CONSTRAINT "cards_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
ALTER TABLE "installations" ADD CONSTRAINT "installations_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_links" ADD CONSTRAINT "subscription_links_installation_id_installations_id_fk" FOREIGN KEY ("installation_id") REFERENCES "public"."installations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_links" ADD CONSTRAINT "subscription_links_subscription_id_subscriptions_id_fk" FOREIGN KEY ("subscription_id") REFERENCES "public"."subscriptions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_reads" ADD CONSTRAINT "daily_reads_week_id_daily_read_weeks_id_fk" FOREIGN KEY ("week_id") REFERENCES "public"."daily_read_weeks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "cards_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "installations_account_id_index" ON "installations" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_retained_until_index" ON "sign_in_codes" USING btree ("retained_until");--> statement-breakpoint
CREATE INDEX "subscription_links_subscription_id_index" ON "subscription_links" USING btree ("subscription_id");--> statement-breakpoint
CREATE UNIQUE INDEX "subscriptions_store_store_subscription_id_index" ON "subscriptions" USING btree ("store","store_subscription_id");--> statement-breakpoint
CREATE INDEX "subscriptions_account_id_index" ON "subscriptions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "daily_reads_week_id_index" ON "daily_reads" USING btree ("week_id");--> statement-breakpoint
CREATE INDEX "dictionary_entries_priority_index" ON "dictionary_entries" USING btree ("priority" DESC NULLS FIRST,"key");--> statement-breakpoint
CREATE INDEX "rate_limits_expires_at_index" ON "rate_limits" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "cards_account_id_revision_index" ON "cards" USING btree ("account_id","revision");