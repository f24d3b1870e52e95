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
CREATE INDEX "writings_page" ON "writings" USING btree ("user_id","position");