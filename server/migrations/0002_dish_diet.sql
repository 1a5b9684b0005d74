CREATE TABLE "diet_reports" (
	"rating_id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"dish_id" uuid NOT NULL,
	"diet" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "dishes" ADD COLUMN "dietary" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "dishes" ADD COLUMN "dietary_source" text DEFAULT 'owner' NOT NULL;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "dietary_only" text;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "dietary_by" uuid;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "withheld_dietary" text[];--> statement-breakpoint
ALTER TABLE "diet_reports" ADD CONSTRAINT "diet_reports_rating_id_ratings_id_fk" FOREIGN KEY ("rating_id") REFERENCES "public"."ratings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diet_reports" ADD CONSTRAINT "diet_reports_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diet_reports" ADD CONSTRAINT "diet_reports_dish_id_dishes_id_fk" FOREIGN KEY ("dish_id") REFERENCES "public"."dishes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "diet_reports_dish_id_index" ON "diet_reports" USING btree ("dish_id");--> statement-breakpoint
CREATE INDEX "diet_reports_author_id_index" ON "diet_reports" USING btree ("author_id");--> statement-breakpoint
ALTER TABLE "venues" ADD CONSTRAINT "venues_dietary_by_users_id_fk" FOREIGN KEY ("dietary_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "venues_dietary_by_index" ON "venues" USING btree ("dietary_by") WHERE "venues"."dietary_by" is not null;--> statement-breakpoint
UPDATE "venues" SET "dietary_by" = "created_by" WHERE "dietary_source" = 'diner' AND "dietary" <> '{}';--> statement-breakpoint
UPDATE "venues" SET "withheld_dietary" = "dietary", "dietary" = '{}'
  WHERE "dietary_by" IN (SELECT "id" FROM "users" WHERE "suspended_at" IS NOT NULL);
