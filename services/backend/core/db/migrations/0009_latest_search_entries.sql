DROP INDEX "search_entries_trigrams";--> statement-breakpoint
ALTER TABLE "search_entries" ALTER COLUMN "trigrams" DROP NOT NULL;--> statement-breakpoint
CREATE INDEX "search_entries_latest" ON "search_entries" USING btree ("user_id","position") WHERE "search_entries"."trigrams" is null;--> statement-breakpoint
CREATE INDEX "search_entries_trigrams" ON "search_entries" USING gin ("trigrams") WITH (gin_pending_list_limit=1024) WHERE "search_entries"."trigrams" is not null;