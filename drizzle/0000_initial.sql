CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"email" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hmac" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "email_codes_email_purpose_pk" PRIMARY KEY("email","purpose")
);
--> statement-breakpoint
CREATE TABLE "call_summaries" (
	"call_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"highlights" text[] DEFAULT '{}' NOT NULL,
	"fixes" jsonb NOT NULL,
	"points_earned" integer NOT NULL,
	"goal_points" integer NOT NULL,
	"learner_speech_sec" integer NOT NULL,
	"level_change" jsonb,
	"due_phrase_ids" uuid[] DEFAULT '{}' NOT NULL,
	"recalled_phrases" text[] DEFAULT '{}' NOT NULL,
	"analysis_attempt_count" integer DEFAULT 0 NOT NULL,
	"analysis_retry_at" timestamp (3) with time zone,
	"is_memory_extracted" boolean DEFAULT false NOT NULL,
	"completed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "board_entries" (
	"call_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"phrase" text NOT NULL,
	"gloss" text NOT NULL,
	"note" text,
	CONSTRAINT "board_entries_call_id_seq_pk" PRIMARY KEY("call_id","seq")
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"origin" text NOT NULL,
	"state" text NOT NULL,
	"tutor_persona_id" text NOT NULL,
	"is_free_call" boolean NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ring_expires_at" timestamp (3) with time zone,
	"connected_at" timestamp (3) with time zone,
	"last_heartbeat_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"duration_sec" integer DEFAULT 0 NOT NULL,
	"connection_epoch" integer DEFAULT 0 NOT NULL,
	"socket_token_hash" text,
	"last_caption_seq" integer DEFAULT 0 NOT NULL,
	"recording_key" uuid,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "caption_lines" (
	"call_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"speaker" text NOT NULL,
	"fr" text NOT NULL,
	"en" text NOT NULL,
	"t_ms" integer NOT NULL,
	"language" text,
	"turn_duration_ms" integer DEFAULT 0 NOT NULL,
	"fix" jsonb,
	"fix_gloss" text,
	"hint" jsonb,
	"shown_hint" jsonb,
	"recording_offset_ms" integer,
	"is_awaiting_playback" boolean DEFAULT false NOT NULL,
	CONSTRAINT "caption_lines_call_id_seq_pk" PRIMARY KEY("call_id","seq")
);
--> statement-breakpoint
CREATE TABLE "free_call_totals" (
	"utc_date" date PRIMARY KEY NOT NULL,
	"total_sec" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recording_parts" (
	"call_id" uuid NOT NULL,
	"offset_ms" integer NOT NULL,
	"duration_ms" integer NOT NULL,
	"media_key" uuid NOT NULL,
	CONSTRAINT "recording_parts_call_id_offset_ms_pk" PRIMARY KEY("call_id","offset_ms")
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"plan" text DEFAULT 'none' NOT NULL,
	"in_trial" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"free_call_used" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "store_subscriptions" (
	"subscription_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"milestones" text[] NOT NULL,
	"milestone_status" text DEFAULT 'pending' NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "goals_user_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"content_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"duration_ms" integer,
	"width_px" integer,
	"height_px" integer,
	"cache_key" text,
	"expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memory_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "memory_items_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"topic_key" text NOT NULL,
	"text" text NOT NULL,
	"event_date" date,
	"is_followed_up" boolean DEFAULT false NOT NULL,
	"source_call_id" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memory_states" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"last_extracted_message_seq" bigint DEFAULT 0 NOT NULL,
	"last_deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "messages_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"sender" text NOT NULL,
	"text" text,
	"translation" text,
	"fix" jsonb,
	"media_kind" text DEFAULT 'none' NOT NULL,
	"media_key" uuid,
	"attachment" jsonb,
	"reply_to_id" uuid,
	"is_awaiting_reply" boolean DEFAULT false NOT NULL,
	"reply_attempt_count" integer DEFAULT 0 NOT NULL,
	"reply_lease_expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_reply_to_unique" UNIQUE("reply_to_id")
);
--> statement-breakpoint
CREATE TABLE "phrases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "phrases_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"phrase" text NOT NULL,
	"normalized_phrase" text NOT NULL,
	"search_text" text NOT NULL,
	"gloss" text,
	"note" text,
	"source" text NOT NULL,
	"said" text,
	"stability_days" double precision DEFAULT 0 NOT NULL,
	"difficulty" double precision DEFAULT 0 NOT NULL,
	"last_reviewed_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone NOT NULL,
	"last_offered_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "practice_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"call_id" uuid,
	"target_phrase" text NOT NULL,
	"audio_key" uuid NOT NULL,
	"score" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_throttles" (
	"service" text PRIMARY KEY NOT NULL,
	"reserved_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tickets" (
	"id" text PRIMARY KEY NOT NULL,
	"push_token" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"push_token" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"auth_token_hash" text,
	CONSTRAINT "push_tokens_user_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"target" jsonb NOT NULL,
	"reason" text NOT NULL,
	"reported_text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "queued_rings" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "queued_rings_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "rings" (
	"call_id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"is_push_pending" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schedule_slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"weekday" integer NOT NULL,
	"local_time" text NOT NULL,
	"enabled" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"last_queued_date" date
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text,
	"display_name" text DEFAULT '' NOT NULL,
	"level" text DEFAULT 'A0' NOT NULL,
	"level_group_started_at" timestamp (3) with time zone NOT NULL,
	"pace" text DEFAULT 'normal' NOT NULL,
	"grammatical_gender" text DEFAULT 'unspecified' NOT NULL,
	"interests" text[] DEFAULT '{}' NOT NULL,
	"waits_for_done" boolean DEFAULT false NOT NULL,
	"tutor_persona_id" text,
	"timezone" text NOT NULL,
	"consent_version" integer NOT NULL,
	"consented_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_summaries" ADD CONSTRAINT "call_summaries_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_summaries" ADD CONSTRAINT "call_summaries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "board_entries" ADD CONSTRAINT "board_entries_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_recording_key_media_key_fk" FOREIGN KEY ("recording_key") REFERENCES "public"."media"("key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "caption_lines" ADD CONSTRAINT "caption_lines_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recording_parts" ADD CONSTRAINT "recording_parts_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recording_parts" ADD CONSTRAINT "recording_parts_media_key_media_key_fk" FOREIGN KEY ("media_key") REFERENCES "public"."media"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_subscriptions" ADD CONSTRAINT "store_subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memory_items" ADD CONSTRAINT "memory_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memory_items" ADD CONSTRAINT "memory_items_source_call_id_calls_id_fk" FOREIGN KEY ("source_call_id") REFERENCES "public"."calls"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memory_states" ADD CONSTRAINT "memory_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_media_key_media_key_fk" FOREIGN KEY ("media_key") REFERENCES "public"."media"("key") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "phrases" ADD CONSTRAINT "phrases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_attempts" ADD CONSTRAINT "practice_attempts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_attempts" ADD CONSTRAINT "practice_attempts_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_attempts" ADD CONSTRAINT "practice_attempts_audio_key_media_key_fk" FOREIGN KEY ("audio_key") REFERENCES "public"."media"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tickets" ADD CONSTRAINT "push_tickets_push_token_push_tokens_push_token_fk" FOREIGN KEY ("push_token") REFERENCES "public"."push_tokens"("push_token") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_auth_token_hash_auth_tokens_token_hash_fk" FOREIGN KEY ("auth_token_hash") REFERENCES "public"."auth_tokens"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queued_rings" ADD CONSTRAINT "queued_rings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rings" ADD CONSTRAINT "rings_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_slots" ADD CONSTRAINT "schedule_slots_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_user_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_tokens_last_used_index" ON "auth_tokens" USING btree ("last_used_at");--> statement-breakpoint
CREATE INDEX "call_summaries_user_speech_index" ON "call_summaries" USING btree ("user_id","learner_speech_sec");--> statement-breakpoint
CREATE INDEX "call_summaries_pending_index" ON "call_summaries" USING btree ("analysis_retry_at") WHERE completed_at IS NULL;--> statement-breakpoint
CREATE INDEX "calls_user_started_index" ON "calls" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "calls_recording_index" ON "calls" USING btree ("recording_key");--> statement-breakpoint
CREATE UNIQUE INDEX "calls_one_open_call_per_user" ON "calls" USING btree ("user_id") WHERE state IN ('ringing', 'active');--> statement-breakpoint
CREATE INDEX "recording_parts_media_index" ON "recording_parts" USING btree ("media_key");--> statement-breakpoint
CREATE INDEX "store_subscriptions_user_index" ON "store_subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "goals_pending_index" ON "goals" USING btree ("updated_at") WHERE milestone_status = 'pending';--> statement-breakpoint
CREATE INDEX "media_user_cache_key_index" ON "media" USING btree ("user_id","cache_key");--> statement-breakpoint
CREATE INDEX "media_expires_at_index" ON "media" USING btree ("expires_at") WHERE expires_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "memory_items_topic_unique" ON "memory_items" USING btree ("user_id","kind","topic_key");--> statement-breakpoint
CREATE INDEX "memory_items_source_call_index" ON "memory_items" USING btree ("source_call_id");--> statement-breakpoint
CREATE INDEX "messages_user_seq_index" ON "messages" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "messages_media_index" ON "messages" USING btree ("media_key");--> statement-breakpoint
CREATE INDEX "messages_awaiting_reply_index" ON "messages" USING btree ("user_id","seq") WHERE is_awaiting_reply;--> statement-breakpoint
CREATE UNIQUE INDEX "phrases_user_phrase_unique" ON "phrases" USING btree ("user_id","normalized_phrase");--> statement-breakpoint
CREATE INDEX "phrases_user_seq_index" ON "phrases" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "phrases_reviewed_queue_index" ON "phrases" USING btree ("user_id",greatest(due_at, last_offered_at),"seq") WHERE last_reviewed_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "phrases_new_queue_index" ON "phrases" USING btree ("user_id",last_offered_at NULLS FIRST,created_at DESC,(source = 'fix') DESC,"seq") WHERE last_reviewed_at IS NULL;--> statement-breakpoint
CREATE INDEX "practice_attempts_user_index" ON "practice_attempts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "practice_attempts_call_index" ON "practice_attempts" USING btree ("call_id");--> statement-breakpoint
CREATE INDEX "practice_attempts_audio_index" ON "practice_attempts" USING btree ("audio_key");--> statement-breakpoint
CREATE INDEX "push_tickets_token_index" ON "push_tickets" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "push_tickets_sent_index" ON "push_tickets" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "push_tokens_auth_token_index" ON "push_tokens" USING btree ("auth_token_hash");--> statement-breakpoint
CREATE INDEX "rate_limits_key_prefix_index" ON "rate_limits" USING btree ("key" varchar_pattern_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "reports_user_target_unique" ON "reports" USING btree ("user_id","target");--> statement-breakpoint
CREATE INDEX "queued_rings_due_index" ON "queued_rings" USING btree ("due_at");--> statement-breakpoint
CREATE UNIQUE INDEX "schedule_slots_user_time_unique" ON "schedule_slots" USING btree ("user_id","weekday","local_time");--> statement-breakpoint
CREATE INDEX "schedule_slots_time_index" ON "schedule_slots" USING btree ("weekday","local_time");--> statement-breakpoint
CREATE INDEX "users_deleted_index" ON "users" USING btree ("deleted_at") WHERE deleted_at IS NOT NULL;