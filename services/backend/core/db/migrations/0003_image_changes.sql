ALTER TABLE "images" ADD COLUMN "transparent" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "images" ADD COLUMN "original_id" uuid;