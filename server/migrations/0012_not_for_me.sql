CREATE TABLE "declined_moves" (
	"user_id" uuid NOT NULL,
	"dimension" text NOT NULL,
	"direction" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "declined_moves_user_id_dimension_direction_pk" PRIMARY KEY("user_id","dimension","direction")
);
--> statement-breakpoint
CREATE TABLE "unwanted_venues" (
	"author_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "unwanted_venues_author_id_venue_id_pk" PRIMARY KEY("author_id","venue_id")
);
--> statement-breakpoint
ALTER TABLE "ratings" ADD COLUMN "kept_at_stars" smallint;--> statement-breakpoint
ALTER TABLE "declined_moves" ADD CONSTRAINT "declined_moves_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unwanted_venues" ADD CONSTRAINT "unwanted_venues_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unwanted_venues" ADD CONSTRAINT "unwanted_venues_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "unwanted_venues_venue_id_index" ON "unwanted_venues" USING btree ("venue_id");