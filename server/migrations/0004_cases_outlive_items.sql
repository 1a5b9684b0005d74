ALTER TABLE "report_cases" ADD COLUMN "target_id" uuid;--> statement-breakpoint
ALTER TABLE "report_cases" ADD COLUMN "author_id" uuid;--> statement-breakpoint
ALTER TABLE "report_cases" ADD COLUMN "dish_id" uuid;--> statement-breakpoint
ALTER TABLE "report_cases" ADD COLUMN "wordings" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "report_cases" ADD COLUMN "held" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "report_cases" ADD COLUMN "author_edited" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "report_cases" ADD COLUMN "decided_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "counts" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "dismissed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "subject" text;--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "quote" text;--> statement-breakpoint
ALTER TABLE "reviews" ADD COLUMN "reply_status" text DEFAULT 'visible' NOT NULL;--> statement-breakpoint
ALTER TABLE "report_cases" ADD CONSTRAINT "report_cases_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "report_cases_target_id_index" ON "report_cases" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "report_cases_author_id_venue_id_index" ON "report_cases" USING btree ("author_id","venue_id");--> statement-breakpoint
UPDATE report_cases SET target_id = coalesce(post_id, review_id, comment_id, venue_id, profile_id),
  decided_at = CASE WHEN status <> 'open' THEN now() END;--> statement-breakpoint
ALTER TABLE "report_cases" ALTER COLUMN "target_id" SET NOT NULL;--> statement-breakpoint
UPDATE report_cases SET wordings = jsonb_build_array(jsonb_build_object('name', venues.name, 'text', venues.address, 'stars', null))
  FROM venues WHERE venues.id = venue_id;--> statement-breakpoint
UPDATE report_cases SET author_id = posts.author_id, venue_id = posts.venue_id, dish_id = posts.dish_id,
  wordings = jsonb_build_array(jsonb_build_object('name', null, 'text', posts.caption, 'stars', null))
  FROM posts WHERE posts.id = post_id;--> statement-breakpoint
UPDATE report_cases SET author_id = reviews.author_id, venue_id = reviews.venue_id, dish_id = reviews.dish_id,
  wordings = jsonb_build_array(jsonb_build_object('name', null, 'text', reviews.text, 'stars', reviews.stars))
  FROM reviews WHERE reviews.id = review_id;--> statement-breakpoint
UPDATE report_cases SET author_id = comments.author_id,
  wordings = jsonb_build_array(jsonb_build_object('name', null, 'text', comments.text, 'stars', null))
  FROM comments WHERE comments.id = comment_id;--> statement-breakpoint
UPDATE report_cases SET author_id = users.id,
  wordings = jsonb_build_array(jsonb_build_object('name', users.display_name, 'text', users.bio, 'stars', null))
  FROM users WHERE users.id = profile_id;
