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
CREATE INDEX "personality_results_page" ON "personality_results" USING btree ("user_id","position");