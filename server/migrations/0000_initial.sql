CREATE TABLE "illustrations" (
	"pill_id" text NOT NULL,
	"image_key" text NOT NULL,
	"svg" text NOT NULL,
	CONSTRAINT "illustrations_pkey" PRIMARY KEY("pill_id","image_key")
);
--> statement-breakpoint
CREATE TABLE "seeds" (
	"version" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "seeds_version_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"content_hash" text NOT NULL,
	"pills" json NOT NULL,
	"templates" json NOT NULL,
	"blocked_terms" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "set_revisions" (
	"pill_id" text NOT NULL,
	"set_index" integer NOT NULL,
	"revision" integer NOT NULL,
	"content" json NOT NULL,
	CONSTRAINT "set_revisions_pkey" PRIMARY KEY("pill_id","set_index","revision")
);
--> statement-breakpoint
CREATE TABLE "language_service_usage" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"date" date NOT NULL,
	"call_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "attempts_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"pill_id" text NOT NULL,
	"set_index" integer NOT NULL,
	"set_revision" integer NOT NULL,
	"answers" jsonb NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"submitted_at" timestamp with time zone NOT NULL,
	"card" jsonb,
	"generation_deadline" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "audio_clips" (
	"text_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"data" "bytea" NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "audio_clips_pkey" PRIMARY KEY("text_hash","user_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"failure_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chapters" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"pill_id" text NOT NULL,
	"order" integer NOT NULL,
	"completed_at" timestamp with time zone NOT NULL,
	"attempt_ids" jsonb NOT NULL,
	"traits" jsonb NOT NULL,
	"title" text NOT NULL,
	"image_key" text NOT NULL,
	"body" text,
	"word_count" integer,
	"audio_url" text,
	"source" text,
	"generated_at" timestamp with time zone,
	"revision" integer DEFAULT 1 NOT NULL,
	"generation_deadline" timestamp with time zone,
	CONSTRAINT "chapters_user_pill_unique" UNIQUE("user_id","pill_id"),
	CONSTRAINT "chapters_user_order_unique" UNIQUE("user_id","order")
);
--> statement-breakpoint
CREATE TABLE "reading_states" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"chapter_id" uuid,
	"revision" integer NOT NULL,
	"position" integer NOT NULL,
	"page" integer NOT NULL,
	"page_count" integer NOT NULL,
	"read_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "capsules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"week_start" date NOT NULL,
	"quota_index" integer,
	"template_id" text NOT NULL,
	"content" jsonb NOT NULL,
	"done" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"pill_id" text,
	"expires_at" timestamp with time zone,
	"state" text NOT NULL,
	"product_id" text NOT NULL,
	"store" text NOT NULL,
	"environment" text DEFAULT 'production' NOT NULL,
	"store_token" text NOT NULL,
	"transaction_id" text,
	"observed_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "entitlements_purchase_unique" UNIQUE("store","store_token","environment")
);
--> statement-breakpoint
CREATE TABLE "guides" (
	"attempt_id" uuid PRIMARY KEY NOT NULL,
	"content" jsonb,
	"generation_deadline" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "purchase_revocations" (
	"store" text NOT NULL,
	"store_token" text NOT NULL,
	"transaction_id" text,
	"state" text NOT NULL,
	CONSTRAINT "purchase_revocations_unique" UNIQUE NULLS NOT DISTINCT("store","store_token","transaction_id")
);
--> statement-breakpoint
CREATE TABLE "store_notifications" (
	"store" text NOT NULL,
	"notification_id" text NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "store_notifications_store_notification_id_pk" PRIMARY KEY("store","notification_id")
);
--> statement-breakpoint
CREATE TABLE "rainbow_days" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"date" date NOT NULL,
	"opened_slots" text[] NOT NULL,
	"free_slot" text,
	"template_id" text NOT NULL,
	"content" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"content_kind" text NOT NULL,
	"content_id" uuid NOT NULL,
	"content" jsonb NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reports_pkey" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"ai_consent" boolean DEFAULT true NOT NULL,
	"consent_confirmed_at" timestamp with time zone,
	"consent_provider" text,
	"reminder_time" text,
	"timezone" text NOT NULL,
	"timezone_change_date" date,
	"timezone_effective_at" timestamp with time zone,
	"delete_requested_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "language_service_usage" ADD CONSTRAINT "language_service_usage_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attempts" ADD CONSTRAINT "attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audio_clips" ADD CONSTRAINT "audio_clips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chapters" ADD CONSTRAINT "chapters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reading_states" ADD CONSTRAINT "reading_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "capsules" ADD CONSTRAINT "capsules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guides" ADD CONSTRAINT "guides_attempt_id_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."attempts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rainbow_days" ADD CONSTRAINT "rainbow_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attempts_history_index" ON "attempts" USING btree ("user_id","pill_id","submitted_at","sequence_number");--> statement-breakpoint
CREATE INDEX "attempts_set_results_index" ON "attempts" USING btree ("user_id","pill_id","set_index","submitted_at","sequence_number") WHERE "attempts"."card" is not null;--> statement-breakpoint
CREATE INDEX "attempts_unfinished_index" ON "attempts" USING btree ("user_id") WHERE "attempts"."card" is null;--> statement-breakpoint
CREATE INDEX "audio_clips_user_index" ON "audio_clips" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "capsules_date_index" ON "capsules" USING btree ("user_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "capsules_quota_index" ON "capsules" USING btree ("user_id","week_start","quota_index") WHERE "capsules"."quota_index" is not null;--> statement-breakpoint
CREATE INDEX "entitlements_user_index" ON "entitlements" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "rainbow_days_date_index" ON "rainbow_days" USING btree ("user_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_index" ON "users" USING btree ("email") WHERE "users"."delete_requested_at" is null;--> statement-breakpoint
CREATE INDEX "users_deletion_index" ON "users" USING btree ("delete_requested_at") WHERE "users"."delete_requested_at" is not null;