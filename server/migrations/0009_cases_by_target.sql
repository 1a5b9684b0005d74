ALTER TABLE "report_cases" DROP CONSTRAINT "report_cases_post_id_posts_id_fk";
--> statement-breakpoint
ALTER TABLE "report_cases" DROP CONSTRAINT "report_cases_review_id_reviews_id_fk";
--> statement-breakpoint
ALTER TABLE "report_cases" DROP CONSTRAINT "report_cases_comment_id_comments_id_fk";
--> statement-breakpoint
ALTER TABLE "report_cases" DROP CONSTRAINT "report_cases_profile_id_users_id_fk";
--> statement-breakpoint
DROP INDEX "report_cases_post_id_index";--> statement-breakpoint
DROP INDEX "report_cases_review_id_index";--> statement-breakpoint
DROP INDEX "report_cases_comment_id_index";--> statement-breakpoint
DROP INDEX "report_cases_profile_id_index";--> statement-breakpoint
CREATE INDEX "comments_hidden" ON "comments" USING btree ("author_id") WHERE "comments"."status" = 'hidden';--> statement-breakpoint
ALTER TABLE "report_cases" DROP COLUMN "post_id";--> statement-breakpoint
ALTER TABLE "report_cases" DROP COLUMN "review_id";--> statement-breakpoint
ALTER TABLE "report_cases" DROP COLUMN "comment_id";--> statement-breakpoint
ALTER TABLE "report_cases" DROP COLUMN "profile_id";--> statement-breakpoint
-- A block now takes two diners' comments off each other's posts.
UPDATE posts SET comment_count = comment_count - gone.count FROM (
  SELECT post_id, count(*) FROM comments JOIN posts host ON host.id = post_id
  WHERE comments.status = 'visible'
    AND comments.author_id NOT IN (SELECT id FROM users WHERE deletion_requested_at IS NOT NULL OR suspended_at IS NOT NULL)
    AND EXISTS (SELECT FROM blocks
      WHERE (blocker_id, blocked_id) IN ((host.author_id, comments.author_id), (comments.author_id, host.author_id)))
  GROUP BY post_id) gone
WHERE posts.id = gone.post_id;
