CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"answer" text NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_figures" (
	"id" uuid PRIMARY KEY NOT NULL,
	"follower_count" integer DEFAULT 0 NOT NULL,
	"following_count" integer DEFAULT 0 NOT NULL,
	"post_count" integer DEFAULT 0 NOT NULL,
	"review_count" integer DEFAULT 0 NOT NULL,
	"recommendation_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text,
	"password_hash" text,
	"handle" text NOT NULL,
	"display_name" text NOT NULL,
	"bio" text DEFAULT '' NOT NULL,
	"avatar_path" text,
	"role" text DEFAULT 'diner' NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"time_zone" text NOT NULL,
	"home_city_id" text,
	"taste" smallint[],
	"cuisines" text[] DEFAULT '{}' NOT NULL,
	"dietary" text[] DEFAULT '{}' NOT NULL,
	"taste_updated_at" timestamp (3) with time zone,
	"notification_switches" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"accepted_terms" text[] DEFAULT '{}' NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"suspended_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "cities" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"region" text,
	"country" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"time_zone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"wrong_tries" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "social_attempts" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"app_challenge" text NOT NULL,
	"pkce_verifier" text NOT NULL,
	"nonce" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"code_hash" text,
	"subject" text,
	"suggested_name" text,
	"revocable_token" text,
	CONSTRAINT "social_attempts_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "social_identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	"revocable_token" text,
	CONSTRAINT "social_identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "venue_changes" (
	"transaction_id" bigint DEFAULT pg_current_xact_id()::text::bigint NOT NULL,
	"venue_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"path" text PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"purpose" text NOT NULL,
	"look" jsonb,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "media_uses" (
	"path" text NOT NULL,
	"post_id" uuid,
	"venue_id" uuid,
	"dish_id" uuid,
	"avatar_of" uuid,
	"claim_id" uuid
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"size" integer NOT NULL,
	"received" integer DEFAULT 0 NOT NULL,
	"parts_begun" integer DEFAULT 0 NOT NULL,
	"parts" integer[] DEFAULT '{}' NOT NULL,
	"media_path" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "report_cases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"target_type" text NOT NULL,
	"post_id" uuid,
	"review_id" uuid,
	"comment_id" uuid,
	"venue_id" uuid,
	"profile_id" uuid,
	"status" text DEFAULT 'open' NOT NULL,
	"urgent" boolean DEFAULT false NOT NULL,
	"dismissed_content" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"case_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reports_caseId_reporterId_unique" UNIQUE("case_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"actor_id" uuid,
	"venue_id" uuid,
	"post_id" uuid,
	"comment_id" uuid,
	"review_id" uuid,
	"offer_id" uuid,
	"detail" text,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"proof_path" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"min_match" smallint NOT NULL,
	"status" text NOT NULL,
	"announce_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "venue_views" (
	"venue_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"day" date NOT NULL,
	"match_at_view" smallint,
	CONSTRAINT "venue_views_venue_id_day_user_id_pk" PRIMARY KEY("venue_id","day","user_id")
);
--> statement-breakpoint
CREATE TABLE "dishes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"photo_path" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"star_counts" integer[] DEFAULT '{0,0,0,0,0}' NOT NULL,
	"review_count" integer DEFAULT 0 NOT NULL,
	"tag_count" integer DEFAULT 0 NOT NULL,
	"tag_sums" integer[] DEFAULT '{0,0,0,0,0,0}' NOT NULL,
	"tag_squares" integer[] DEFAULT '{0,0,0,0,0,0}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"name_key" text NOT NULL,
	"kind" text NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"address" text DEFAULT '' NOT NULL,
	"city_id" text NOT NULL,
	"geo_source_id" text,
	"imported" jsonb,
	"cuisines" text[] DEFAULT '{}' NOT NULL,
	"dietary" text[] DEFAULT '{}' NOT NULL,
	"dietary_source" text DEFAULT 'diner' NOT NULL,
	"photo_paths" text[] DEFAULT '{}' NOT NULL,
	"owner_id" uuid,
	"created_by" uuid,
	"status" text DEFAULT 'visible' NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"star_counts" integer[] DEFAULT '{0,0,0,0,0}' NOT NULL,
	"review_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"text" text NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "likes" (
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "likes_author_id_post_id_pk" PRIMARY KEY("author_id","post_id")
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"dish_id" uuid,
	"caption" text NOT NULL,
	"photo_paths" text[] NOT NULL,
	"photo_looks" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"edited" boolean DEFAULT false NOT NULL,
	"like_count" integer DEFAULT 0 NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ended_follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ended_follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id")
);
--> statement-breakpoint
CREATE TABLE "recommendations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"note" text NOT NULL,
	"position" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recommendations_authorId_venueId_unique" UNIQUE("author_id","venue_id")
);
--> statement-breakpoint
CREATE TABLE "removed_recommendations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"note" text NOT NULL,
	"position" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "removed_recommendations_authorId_venueId_unique" UNIQUE("author_id","venue_id")
);
--> statement-breakpoint
CREATE TABLE "point_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"points" integer NOT NULL,
	"capped" boolean NOT NULL,
	"day" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"dish_id" uuid,
	"stars" smallint NOT NULL,
	"taste_code" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_authorId_venueId_dishId_unique" UNIQUE NULLS NOT DISTINCT("author_id","venue_id","dish_id")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"dish_id" uuid,
	"stars" smallint NOT NULL,
	"taste_code" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	"text" text NOT NULL,
	"words" text DEFAULT '' NOT NULL,
	"taste_tags" smallint[],
	"rated_first" boolean DEFAULT false NOT NULL,
	"owner_reply" text,
	"replied_at" timestamp (3) with time zone,
	"status" text DEFAULT 'visible' NOT NULL,
	"edited_at" timestamp (3) with time zone,
	CONSTRAINT "reviews_authorId_venueId_dishId_unique" UNIQUE NULLS NOT DISTINCT("author_id","venue_id","dish_id")
);
--> statement-breakpoint
CREATE TABLE "search_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"dish_id" uuid,
	"terms" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_people" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"handle" text NOT NULL,
	"terms" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text PRIMARY KEY NOT NULL,
	"spellings" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "house_numbers" (
	"street_id" uuid NOT NULL,
	"key" text NOT NULL,
	"number" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	CONSTRAINT "house_numbers_street_id_key_pk" PRIMARY KEY("street_id","key")
);
--> statement-breakpoint
CREATE TABLE "street_tiles" (
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"gzipped" "bytea" NOT NULL,
	"squares" smallint[] NOT NULL,
	CONSTRAINT "street_tiles_x_y_pk" PRIMARY KEY("x","y")
);
--> statement-breakpoint
CREATE TABLE "streets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"city_id" text NOT NULL,
	"name" text NOT NULL,
	"terms" "tsvector" NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL
);
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_figures" ADD CONSTRAINT "user_figures_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_home_city_id_cities_id_fk" FOREIGN KEY ("home_city_id") REFERENCES "public"."cities"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "social_identities" ADD CONSTRAINT "social_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_uses" ADD CONSTRAINT "media_uses_path_media_path_fk" FOREIGN KEY ("path") REFERENCES "public"."media"("path") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_uses" ADD CONSTRAINT "media_uses_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_uses" ADD CONSTRAINT "media_uses_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_uses" ADD CONSTRAINT "media_uses_dish_id_dishes_id_fk" FOREIGN KEY ("dish_id") REFERENCES "public"."dishes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_uses" ADD CONSTRAINT "media_uses_avatar_of_users_id_fk" FOREIGN KEY ("avatar_of") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_uses" ADD CONSTRAINT "media_uses_claim_id_claims_id_fk" FOREIGN KEY ("claim_id") REFERENCES "public"."claims"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_cases" ADD CONSTRAINT "report_cases_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_cases" ADD CONSTRAINT "report_cases_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_cases" ADD CONSTRAINT "report_cases_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_cases" ADD CONSTRAINT "report_cases_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_cases" ADD CONSTRAINT "report_cases_profile_id_users_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_case_id_report_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."report_cases"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_comment_id_comments_id_fk" FOREIGN KEY ("comment_id") REFERENCES "public"."comments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_views" ADD CONSTRAINT "venue_views_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_views" ADD CONSTRAINT "venue_views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dishes" ADD CONSTRAINT "dishes_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venues" ADD CONSTRAINT "venues_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venues" ADD CONSTRAINT "venues_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venues" ADD CONSTRAINT "venues_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likes" ADD CONSTRAINT "likes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_dish_id_dishes_id_fk" FOREIGN KEY ("dish_id") REFERENCES "public"."dishes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ended_follows" ADD CONSTRAINT "ended_follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ended_follows" ADD CONSTRAINT "ended_follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recommendations" ADD CONSTRAINT "recommendations_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_recommendations" ADD CONSTRAINT "removed_recommendations_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_recommendations" ADD CONSTRAINT "removed_recommendations_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "point_events" ADD CONSTRAINT "point_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_dish_id_dishes_id_fk" FOREIGN KEY ("dish_id") REFERENCES "public"."dishes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_dish_id_dishes_id_fk" FOREIGN KEY ("dish_id") REFERENCES "public"."dishes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_dish_id_dishes_id_fk" FOREIGN KEY ("dish_id") REFERENCES "public"."dishes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_people" ADD CONSTRAINT "search_people_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "house_numbers" ADD CONSTRAINT "house_numbers_street_id_streets_id_fk" FOREIGN KEY ("street_id") REFERENCES "public"."streets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streets" ADD CONSTRAINT "streets_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_handle" ON "users" USING btree (lower("handle"));--> statement-breakpoint
CREATE INDEX "users_withdrawn" ON "users" USING btree ("id") WHERE "users"."deletion_requested_at" is not null or "users"."suspended_at" is not null;--> statement-breakpoint
CREATE INDEX "social_identities_user_id_index" ON "social_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "venue_changes_transaction_id_index" ON "venue_changes" USING btree ("transaction_id");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_uses_path_index" ON "media_uses" USING btree ("path");--> statement-breakpoint
CREATE INDEX "media_uses_post_id_index" ON "media_uses" USING btree ("post_id") WHERE "media_uses"."post_id" is not null;--> statement-breakpoint
CREATE INDEX "media_uses_venue_id_index" ON "media_uses" USING btree ("venue_id") WHERE "media_uses"."venue_id" is not null;--> statement-breakpoint
CREATE INDEX "media_uses_dish_id_index" ON "media_uses" USING btree ("dish_id") WHERE "media_uses"."dish_id" is not null;--> statement-breakpoint
CREATE INDEX "media_uses_avatar_of_index" ON "media_uses" USING btree ("avatar_of") WHERE "media_uses"."avatar_of" is not null;--> statement-breakpoint
CREATE INDEX "media_uses_claim_id_index" ON "media_uses" USING btree ("claim_id") WHERE "media_uses"."claim_id" is not null;--> statement-breakpoint
CREATE INDEX "uploads_owner_id_index" ON "uploads" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "report_cases_queue" ON "report_cases" USING btree ((not "urgent"),"created_at","id") WHERE "report_cases"."status" = 'open';--> statement-breakpoint
CREATE INDEX "report_cases_post_id_index" ON "report_cases" USING btree ("post_id") WHERE "report_cases"."post_id" is not null;--> statement-breakpoint
CREATE INDEX "report_cases_review_id_index" ON "report_cases" USING btree ("review_id") WHERE "report_cases"."review_id" is not null;--> statement-breakpoint
CREATE INDEX "report_cases_comment_id_index" ON "report_cases" USING btree ("comment_id") WHERE "report_cases"."comment_id" is not null;--> statement-breakpoint
CREATE INDEX "report_cases_venue_id_index" ON "report_cases" USING btree ("venue_id") WHERE "report_cases"."venue_id" is not null;--> statement-breakpoint
CREATE INDEX "report_cases_profile_id_index" ON "report_cases" USING btree ("profile_id") WHERE "report_cases"."profile_id" is not null;--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_actor_id_user_id_index" ON "notifications" USING btree ("actor_id","user_id");--> statement-breakpoint
CREATE INDEX "notifications_venue_id_index" ON "notifications" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "notifications_post_id_index" ON "notifications" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "notifications_comment_id_index" ON "notifications" USING btree ("comment_id");--> statement-breakpoint
CREATE INDEX "notifications_review_id_index" ON "notifications" USING btree ("review_id");--> statement-breakpoint
CREATE INDEX "notifications_offer_id_user_id_index" ON "notifications" USING btree ("offer_id","user_id") WHERE "notifications"."offer_id" is not null;--> statement-breakpoint
CREATE INDEX "claims_user_id_created_at_id_index" ON "claims" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "claims_venue_id_index" ON "claims" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "claims_waiting" ON "claims" USING btree ("created_at","id") WHERE "claims"."status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "claims_one_pending" ON "claims" USING btree ("venue_id","user_id") WHERE "claims"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "offers_venue_id_ends_at_index" ON "offers" USING btree ("venue_id","ends_at");--> statement-breakpoint
CREATE INDEX "offers_announce_at_index" ON "offers" USING btree ("announce_at") WHERE "offers"."announce_at" is not null;--> statement-breakpoint
CREATE INDEX "venue_views_user_id_index" ON "venue_views" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "dishes_venue_id_name_key_index" ON "dishes" USING btree ("venue_id","name_key");--> statement-breakpoint
CREATE INDEX "venues_name_key_index" ON "venues" USING btree ("name_key");--> statement-breakpoint
CREATE INDEX "venues_most_reviewed" ON "venues" USING btree ("city_id","review_count" DESC NULLS LAST,"id");--> statement-breakpoint
CREATE INDEX "venues_owner_id_index" ON "venues" USING btree ("owner_id") WHERE "venues"."owner_id" is not null;--> statement-breakpoint
CREATE INDEX "venues_hidden" ON "venues" USING btree ("id") WHERE "venues"."status" = 'hidden';--> statement-breakpoint
CREATE INDEX "comments_post_id_created_at_id_index" ON "comments" USING btree ("post_id","created_at","id");--> statement-breakpoint
CREATE INDEX "comments_author_id_index" ON "comments" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "likes_post_id_index" ON "likes" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "posts_author_id_created_at_id_index" ON "posts" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_created_at_id_author_id_index" ON "posts" USING btree ("created_at","id","author_id");--> statement-breakpoint
CREATE INDEX "posts_author_id_venue_id_index" ON "posts" USING btree ("author_id","venue_id");--> statement-breakpoint
CREATE INDEX "posts_venue_id_created_at_index" ON "posts" USING btree ("venue_id","created_at");--> statement-breakpoint
CREATE INDEX "posts_dish_id_created_at_index" ON "posts" USING btree ("dish_id","created_at");--> statement-breakpoint
CREATE INDEX "ended_follows_followee_id_index" ON "ended_follows" USING btree ("followee_id");--> statement-breakpoint
CREATE INDEX "follows_followee_id_created_at_follower_id_index" ON "follows" USING btree ("followee_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "follows_follower_id_created_at_followee_id_index" ON "follows" USING btree ("follower_id","created_at","followee_id");--> statement-breakpoint
CREATE INDEX "follows_created_at_index" ON "follows" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "recommendations_author_id_position_index" ON "recommendations" USING btree ("author_id","position");--> statement-breakpoint
CREATE INDEX "recommendations_venue_id_index" ON "recommendations" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "point_events_user_id_created_at_id_index" ON "point_events" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "point_events_user_id_day_index" ON "point_events" USING btree ("user_id","day");--> statement-breakpoint
CREATE INDEX "point_events_ref_id_index" ON "point_events" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "ratings_of_author" ON "ratings" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "ratings_of_target" ON "ratings" USING btree ("venue_id","dish_id","taste_code","stars","author_id");--> statement-breakpoint
CREATE INDEX "ratings_dish_id_index" ON "ratings" USING btree ("dish_id");--> statement-breakpoint
CREATE INDEX "reviews_of_author" ON "reviews" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_by_time" ON "reviews" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "reviews_hidden" ON "reviews" USING btree ("venue_id","author_id") WHERE "reviews"."status" = 'hidden';--> statement-breakpoint
CREATE INDEX "reviews_venue_newest" ON "reviews" USING btree ("venue_id","created_at","id") WHERE "reviews"."venue_id" is not null;--> statement-breakpoint
CREATE INDEX "reviews_venue_highest" ON "reviews" USING btree ("venue_id","stars","created_at","id") WHERE "reviews"."venue_id" is not null;--> statement-breakpoint
CREATE INDEX "reviews_venue_lowest" ON "reviews" USING btree ("venue_id",(-"stars"),"created_at","id") WHERE "reviews"."venue_id" is not null;--> statement-breakpoint
CREATE INDEX "reviews_venue_similar" ON "reviews" USING btree ("venue_id","taste_code","created_at","id","author_id","status") WHERE "reviews"."venue_id" is not null;--> statement-breakpoint
CREATE INDEX "reviews_dish_newest" ON "reviews" USING btree ("dish_id","created_at","id") WHERE "reviews"."dish_id" is not null;--> statement-breakpoint
CREATE INDEX "reviews_dish_highest" ON "reviews" USING btree ("dish_id","stars","created_at","id") WHERE "reviews"."dish_id" is not null;--> statement-breakpoint
CREATE INDEX "reviews_dish_lowest" ON "reviews" USING btree ("dish_id",(-"stars"),"created_at","id") WHERE "reviews"."dish_id" is not null;--> statement-breakpoint
CREATE INDEX "reviews_dish_similar" ON "reviews" USING btree ("dish_id","taste_code","created_at","id","author_id","status") WHERE "reviews"."dish_id" is not null;--> statement-breakpoint
CREATE INDEX "search_entries_terms_index" ON "search_entries" USING gin ("terms") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "search_entries_venue_id_index" ON "search_entries" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "search_entries_dish_id_index" ON "search_entries" USING btree ("dish_id");--> statement-breakpoint
CREATE INDEX "search_people_terms_index" ON "search_people" USING gin ("terms") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "search_people_in_order" ON "search_people" USING btree ("handle" collate "C");--> statement-breakpoint
CREATE INDEX "search_words_spellings_index" ON "search_words" USING gin ("spellings") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "house_numbers_lat_lon_index" ON "house_numbers" USING btree ("lat","lon");--> statement-breakpoint
CREATE INDEX "streets_terms_index" ON "streets" USING gin ("terms") WITH (fastupdate=false);