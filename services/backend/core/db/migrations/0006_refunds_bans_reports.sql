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
ON CONFLICT ("file_id") DO UPDATE SET "owners" = "shared_files"."owners" + 1;
