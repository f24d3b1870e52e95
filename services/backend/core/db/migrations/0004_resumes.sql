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
CREATE INDEX "resumes_page" ON "resumes" USING btree ("user_id","position");