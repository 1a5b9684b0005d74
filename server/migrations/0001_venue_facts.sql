CREATE TABLE "venue_fills" (
	"venue_id" uuid NOT NULL,
	"fact" text NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "venue_fills_venue_id_fact_pk" PRIMARY KEY("venue_id","fact")
);
--> statement-breakpoint
CREATE TABLE "venue_prices" (
	"venue_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"band" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "venue_prices_venue_id_author_id_pk" PRIMARY KEY("venue_id","author_id")
);
--> statement-breakpoint
CREATE TABLE "venue_suggestions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"changes" jsonb NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "dishes" ADD COLUMN "created_by" uuid;--> statement-breakpoint
ALTER TABLE "dishes" ADD COLUMN "status" text DEFAULT 'visible' NOT NULL;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "other_names" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "pin_rough" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "near_address" text;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "cuisines_guessed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "cuisine_guess" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "foods" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "hours" text;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "website" text;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "wheelchair" text;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "outdoor_seating" boolean;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "price_band" integer;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "closed_down" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "fact_sources" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "venues" ADD COLUMN "merged_into" uuid;--> statement-breakpoint
ALTER TABLE "venue_fills" ADD CONSTRAINT "venue_fills_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_fills" ADD CONSTRAINT "venue_fills_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_prices" ADD CONSTRAINT "venue_prices_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_prices" ADD CONSTRAINT "venue_prices_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_suggestions" ADD CONSTRAINT "venue_suggestions_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_suggestions" ADD CONSTRAINT "venue_suggestions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "venue_fills_author_id_created_at_index" ON "venue_fills" USING btree ("author_id","created_at");--> statement-breakpoint
CREATE INDEX "venue_prices_author_id_index" ON "venue_prices" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "venue_suggestions_queue" ON "venue_suggestions" USING btree ("created_at","id") WHERE "venue_suggestions"."status" = 'open';--> statement-breakpoint
CREATE INDEX "venue_suggestions_venue_id_index" ON "venue_suggestions" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "venue_suggestions_author_id_created_at_index" ON "venue_suggestions" USING btree ("author_id","created_at");--> statement-breakpoint
ALTER TABLE "dishes" ADD CONSTRAINT "dishes_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venues" ADD CONSTRAINT "venues_merged_into_venues_id_fk" FOREIGN KEY ("merged_into") REFERENCES "public"."venues"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "dishes_created_by_created_at_index" ON "dishes" USING btree ("created_by","created_at") WHERE "dishes"."created_by" is not null;--> statement-breakpoint
CREATE INDEX "dishes_hidden" ON "dishes" USING btree ("id") WHERE "dishes"."status" = 'hidden';--> statement-breakpoint
CREATE INDEX "venues_merged_into_index" ON "venues" USING btree ("merged_into") WHERE "venues"."merged_into" is not null;