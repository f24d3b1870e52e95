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
CREATE INDEX "purchases_tester" ON "purchases" USING btree ("tester_hash") WHERE "purchases"."tester_hash" is not null;