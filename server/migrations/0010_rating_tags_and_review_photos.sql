ALTER TABLE "media_uses" ADD COLUMN "review_id" uuid;--> statement-breakpoint
ALTER TABLE "media_uses" ADD COLUMN "pictured_dish_id" uuid;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "stars" smallint;--> statement-breakpoint
ALTER TABLE "ratings" ADD COLUMN "taste_tags" smallint[];--> statement-breakpoint
ALTER TABLE "reviews" ADD COLUMN "photo_paths" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "media_uses" ADD CONSTRAINT "media_uses_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_uses" ADD CONSTRAINT "media_uses_pictured_dish_id_dishes_id_fk" FOREIGN KEY ("pictured_dish_id") REFERENCES "public"."dishes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "media_uses_review_id_index" ON "media_uses" USING btree ("review_id") WHERE "media_uses"."review_id" is not null;--> statement-breakpoint
CREATE INDEX "media_uses_pictured_dish_id_index" ON "media_uses" USING btree ("pictured_dish_id") WHERE "media_uses"."pictured_dish_id" is not null;--> statement-breakpoint
CREATE INDEX "reviews_venue_pictured" ON "reviews" USING btree ("venue_id","created_at","id") WHERE "reviews"."photo_paths" <> '{}';--> statement-breakpoint
CREATE INDEX "reviews_dish_pictured" ON "reviews" USING btree ("dish_id","created_at","id") WHERE "reviews"."photo_paths" <> '{}';--> statement-breakpoint
UPDATE "ratings" SET "taste_tags" = "reviews"."taste_tags" FROM "reviews"
WHERE "reviews"."taste_tags" IS NOT NULL AND "reviews"."author_id" = "ratings"."author_id"
  AND "reviews"."venue_id" = "ratings"."venue_id" AND "reviews"."dish_id" = "ratings"."dish_id";
