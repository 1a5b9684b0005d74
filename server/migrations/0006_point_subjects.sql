ALTER TABLE "point_events" ADD COLUMN "venue_id" uuid;--> statement-breakpoint
ALTER TABLE "point_events" ADD COLUMN "dish_id" uuid;--> statement-breakpoint
UPDATE "point_events" SET "venue_id" = item.venue_id, "dish_id" = item.dish_id
FROM (
  SELECT id, venue_id, dish_id FROM posts
  UNION ALL SELECT id, venue_id, dish_id FROM reviews
  UNION ALL SELECT id, venue_id, dish_id FROM ratings
  UNION ALL SELECT id, venue_id, NULL FROM recommendations
  UNION ALL SELECT comments.id, venue_id, dish_id FROM comments JOIN posts ON posts.id = post_id
) item
WHERE item.id = "point_events"."ref_id";
