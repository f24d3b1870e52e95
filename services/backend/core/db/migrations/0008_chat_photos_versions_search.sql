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
CREATE INDEX "messages_not_indexed" ON "messages" USING btree ("conversation_id") WHERE not "messages"."indexed";