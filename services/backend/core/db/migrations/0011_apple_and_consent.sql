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
CREATE INDEX "apple_tokens_due" ON "apple_tokens" USING btree ("due_at");