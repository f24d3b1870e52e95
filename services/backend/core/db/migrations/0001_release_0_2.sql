CREATE TABLE "ended_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_usage" (
	"day" date DEFAULT (now() at time zone 'utc')::date NOT NULL,
	"tool" text NOT NULL,
	"model" text NOT NULL,
	"calls" bigint NOT NULL,
	"input_tokens" bigint NOT NULL,
	"output_tokens" bigint NOT NULL,
	"seconds" double precision NOT NULL,
	CONSTRAINT "provider_usage_day_tool_model_pk" PRIMARY KEY("day","tool","model")
);
--> statement-breakpoint
CREATE TABLE "quota_uses" (
	"identity_hash" text NOT NULL,
	"quota" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "text_pieces" (
	"action_id" uuid NOT NULL,
	"start" integer NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "text_pieces_action_id_start_pk" PRIMARY KEY("action_id","start")
);
--> statement-breakpoint
ALTER TABLE "actions" ADD COLUMN "reason" text;--> statement-breakpoint
ALTER TABLE "actions" ADD COLUMN "waiting" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "ledger" ADD COLUMN "failure_reason" text;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "tester_hash" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "identity_hash" text;--> statement-breakpoint
ALTER TABLE "text_pieces" ADD CONSTRAINT "text_pieces_action_id_actions_id_fk" FOREIGN KEY ("action_id") REFERENCES "public"."actions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "quota_uses_latest" ON "quota_uses" USING btree ("identity_hash","quota","expires_at");--> statement-breakpoint
CREATE INDEX "quota_uses_expiry" ON "quota_uses" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "purchases_tester" ON "purchases" USING btree ("tester_hash") WHERE "purchases"."tester_hash" is not null;--> statement-breakpoint
CREATE TABLE "shared_files" (
	"file_id" uuid PRIMARY KEY NOT NULL,
	"owners" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"type" text NOT NULL,
	"extension" text NOT NULL,
	"seconds" real,
	"hash" text NOT NULL,
	"file_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "uploads_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "video_jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"submitted" boolean DEFAULT false NOT NULL,
	"prediction_id" text,
	"failures" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp with time zone DEFAULT now() NOT NULL,
	"held_until" timestamp with time zone,
	"deadline" timestamp with time zone NOT NULL,
	CONSTRAINT "video_jobs_prediction" UNIQUE("prediction_id")
);
--> statement-breakpoint
CREATE TABLE "videos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"prompt" text NOT NULL,
	"style" text NOT NULL,
	"photo_id" uuid,
	"photo_file_id" uuid,
	"file_id" uuid,
	"width" integer,
	"height" integer,
	"seconds" real,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "loose_files" ADD COLUMN "retry_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_id_actions_id_fk" FOREIGN KEY ("id") REFERENCES "public"."actions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "videos" ADD CONSTRAINT "videos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "uploads_expiry" ON "uploads" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "video_jobs_due" ON "video_jobs" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "videos_page" ON "videos" USING btree ("user_id","position");--> statement-breakpoint
ALTER TABLE "images" ADD COLUMN "transparent" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "images" ADD COLUMN "original_id" uuid;--> statement-breakpoint
CREATE TABLE "resume_rewrites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"resume_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"section" text NOT NULL,
	"passages" jsonb NOT NULL,
	"reviewed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "resumes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"content" jsonb NOT NULL,
	"printed_in" text NOT NULL,
	"revision" integer NOT NULL,
	"saved_by" uuid,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "resume_rewrites" ADD CONSTRAINT "resume_rewrites_id_actions_id_fk" FOREIGN KEY ("id") REFERENCES "public"."actions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resume_rewrites" ADD CONSTRAINT "resume_rewrites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resume_rewrites" ADD CONSTRAINT "resume_rewrites_resume_id_resumes_id_fk" FOREIGN KEY ("resume_id") REFERENCES "public"."resumes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resumes" ADD CONSTRAINT "resumes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "resume_rewrites_page" ON "resume_rewrites" USING btree ("resume_id","position");--> statement-breakpoint
CREATE INDEX "resume_rewrites_of_user" ON "resume_rewrites" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "resumes_page" ON "resumes" USING btree ("user_id","position");--> statement-breakpoint
CREATE TABLE "career_interests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"unread_state" text NOT NULL,
	CONSTRAINT "career_interests_one_each" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "interest_readings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"text_hash" text NOT NULL,
	"reading" jsonb NOT NULL,
	CONSTRAINT "interest_readings_once" UNIQUE("user_id","text_hash")
);
--> statement-breakpoint
CREATE TABLE "match_wordings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"basis" text NOT NULL,
	"wording" jsonb NOT NULL,
	CONSTRAINT "match_wordings_once" UNIQUE("user_id","basis")
);
--> statement-breakpoint
CREATE TABLE "roadmaps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"result_id" uuid NOT NULL,
	"code" text NOT NULL,
	"career" text NOT NULL,
	"fit" integer NOT NULL,
	"used_resume" boolean NOT NULL,
	"steps" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "personality_results" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"answers" smallint[] NOT NULL,
	"axes" jsonb NOT NULL,
	"type" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "type_descriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"language" text NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "type_descriptions_once" UNIQUE("type","language")
);
--> statement-breakpoint
ALTER TABLE "career_interests" ADD CONSTRAINT "career_interests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "interest_readings" ADD CONSTRAINT "interest_readings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "match_wordings" ADD CONSTRAINT "match_wordings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roadmaps" ADD CONSTRAINT "roadmaps_id_actions_id_fk" FOREIGN KEY ("id") REFERENCES "public"."actions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roadmaps" ADD CONSTRAINT "roadmaps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "personality_results" ADD CONSTRAINT "personality_results_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "roadmaps_page" ON "roadmaps" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "roadmaps_of_job" ON "roadmaps" USING btree ("user_id","code","position");--> statement-breakpoint
CREATE INDEX "personality_results_page" ON "personality_results" USING btree ("user_id","position");--> statement-breakpoint
CREATE TABLE "bans" (
	"identity_hash" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "play_polls" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"started_at" timestamp with time zone DEFAULT now() NOT NULL,
	"read_until" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "refund_notices" (
	"id_hash" text PRIMARY KEY NOT NULL,
	"key_hash" text NOT NULL,
	"share" integer,
	"quantity" integer,
	"issued_at" timestamp with time zone NOT NULL,
	"applied" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "ledger" DROP CONSTRAINT "ledger_only_spends_take";--> statement-breakpoint
ALTER TABLE "reports" DROP CONSTRAINT "reports_user_id_target_id_pk";--> statement-breakpoint
ALTER TABLE "ledger" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "order_number" text;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "product_id" text;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "quantity" integer;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "created_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "quantity_withheld" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "refunded" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "taken_back" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "file_id" uuid;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "file_type" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "closed_at" timestamp with time zone;--> statement-breakpoint
CREATE INDEX "refund_notices_purchase" ON "refund_notices" USING btree ("key_hash");--> statement-breakpoint
CREATE INDEX "refund_notices_waiting" ON "refund_notices" USING btree ("key_hash") WHERE not "refund_notices"."applied";--> statement-breakpoint
CREATE INDEX "purchases_order" ON "purchases" USING btree ("order_number");--> statement-breakpoint
CREATE INDEX "reports_user" ON "reports" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open" ON "reports" USING btree ("user_id","target_id","reason") WHERE "reports"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "reports_with_file" ON "reports" USING btree ("created_at") WHERE "reports"."file_id" is not null;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_sign_fits_reason" CHECK ("ledger"."reason" = 'grant' or ("ledger"."delta" < 0) = ("ledger"."reason" in ('spend', 'store_refund')));--> statement-breakpoint
-- A report of 0.1.0 becomes the second owner of its image's file, where that is still there.
UPDATE "reports" SET "file_id" = i."file_id", "file_type" = 'image/' || i."format"
FROM "images" i WHERE i."id" = "reports"."target_id" AND i."file_id" IS NOT NULL;--> statement-breakpoint
INSERT INTO "shared_files" SELECT "file_id", 2 FROM "reports" WHERE "file_id" IS NOT NULL
ON CONFLICT ("file_id") DO UPDATE SET "owners" = "shared_files"."owners" + 1;--> statement-breakpoint
CREATE TABLE "writings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"serial" bigserial NOT NULL,
	"saved" boolean DEFAULT false NOT NULL,
	"position" bigint GENERATED ALWAYS AS (serial + saved::int * 100000000000000) STORED NOT NULL,
	"tool" text NOT NULL,
	"input" text NOT NULL,
	"options" jsonb NOT NULL,
	"output" text DEFAULT '' NOT NULL,
	"truncated" boolean DEFAULT false NOT NULL,
	"score" integer,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "writings" ADD CONSTRAINT "writings_id_actions_id_fk" FOREIGN KEY ("id") REFERENCES "public"."actions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "writings" ADD CONSTRAINT "writings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "writings_page" ON "writings" USING btree ("user_id","position");--> statement-breakpoint
CREATE TABLE "question_photos" (
	"message_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"place" integer NOT NULL,
	"file_id" uuid NOT NULL,
	CONSTRAINT "question_photos_message_id_id_pk" PRIMARY KEY("message_id","id")
);
--> statement-breakpoint
CREATE TABLE "search_entries" (
	"message_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"position" bigint NOT NULL,
	"folded" text NOT NULL,
	"trigrams" integer[] NOT NULL
);
--> statement-breakpoint
DROP INDEX "messages_page";--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "folded_title" text;--> statement-breakpoint
ALTER TABLE "conversations" ADD COLUMN "pinned" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "version_group" uuid;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "version_of" uuid;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "hidden_with" uuid DEFAULT '00000000-0000-0000-0000-000000000000' NOT NULL;--> statement-breakpoint
ALTER TABLE "messages" ADD COLUMN "indexed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "question_photos" ADD CONSTRAINT "question_photos_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "search_entries_page" ON "search_entries" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "search_entries_trigrams" ON "search_entries" USING gin ("trigrams") WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "conversations_pinned" ON "conversations" USING btree ("user_id","position") WHERE "conversations"."pinned";--> statement-breakpoint
CREATE INDEX "conversations_renamed" ON "conversations" USING btree ("user_id","position") WHERE "conversations"."folded_title" is not null;--> statement-breakpoint
CREATE INDEX "messages_in_order" ON "messages" USING btree ("conversation_id","hidden_with","position");--> statement-breakpoint
CREATE INDEX "messages_versions" ON "messages" USING btree ("version_group") WHERE "messages"."version_group" is not null;--> statement-breakpoint
CREATE INDEX "messages_not_indexed" ON "messages" USING btree ("conversation_id") WHERE not "messages"."indexed";--> statement-breakpoint
DROP INDEX "search_entries_trigrams";--> statement-breakpoint
ALTER TABLE "search_entries" ALTER COLUMN "trigrams" DROP NOT NULL;--> statement-breakpoint
CREATE INDEX "search_entries_latest" ON "search_entries" USING btree ("user_id","position") WHERE "search_entries"."trigrams" is null;--> statement-breakpoint
CREATE INDEX "search_entries_trigrams" ON "search_entries" USING gin ("trigrams") WITH (gin_pending_list_limit=1024) WHERE "search_entries"."trigrams" is not null;--> statement-breakpoint
CREATE TABLE "replicate_calls" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer NOT NULL,
	"expire" timestamp with time zone
);--> statement-breakpoint
CREATE TABLE "apple_tokens" (
	"id" uuid PRIMARY KEY NOT NULL,
	"identity_hash" text NOT NULL,
	"user_id" uuid,
	"encrypted_token" text NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp with time zone,
	CONSTRAINT "apple_tokens_identityHash_unique" UNIQUE("identity_hash")
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "consented_to" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "apple_tokens" ADD CONSTRAINT "apple_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apple_tokens_user" ON "apple_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "apple_tokens_due" ON "apple_tokens" USING btree ("due_at");--> statement-breakpoint
CREATE TABLE "voice_turns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"transcript" text NOT NULL,
	"reply" jsonb,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "voice_turns" ADD CONSTRAINT "voice_turns_id_actions_id_fk" FOREIGN KEY ("id") REFERENCES "public"."actions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "voice_turns" ADD CONSTRAINT "voice_turns_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "voice_turns_user" ON "voice_turns" USING btree ("user_id","expires_at");
