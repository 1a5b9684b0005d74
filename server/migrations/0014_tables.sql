CREATE TABLE "dining_tables" (
	"id" uuid PRIMARY KEY NOT NULL,
	"host_id" uuid NOT NULL,
	"name" text NOT NULL,
	"at" timestamp (3) with time zone,
	"city_id" text,
	"lat" double precision,
	"lon" double precision,
	"invite_code" text NOT NULL,
	"venue_id" uuid,
	"chosen_at" timestamp (3) with time zone,
	"meal_offered" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "dining_tables_inviteCode_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "table_guests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"table_id" uuid NOT NULL,
	"host_id" uuid NOT NULL,
	"name" text NOT NULL,
	"taste" smallint[] NOT NULL,
	"cuisines" text[] NOT NULL,
	"dietary" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "table_seats" (
	"table_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"state" text NOT NULL,
	"turn" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "table_seats_table_id_user_id_pk" PRIMARY KEY("table_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "table_votes" (
	"table_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "table_votes_table_id_author_id_venue_id_pk" PRIMARY KEY("table_id","author_id","venue_id")
);
--> statement-breakpoint
ALTER TABLE "notifications" ADD COLUMN "table_id" uuid;--> statement-breakpoint
ALTER TABLE "dining_tables" ADD CONSTRAINT "dining_tables_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dining_tables" ADD CONSTRAINT "dining_tables_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dining_tables" ADD CONSTRAINT "dining_tables_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_guests" ADD CONSTRAINT "table_guests_table_id_dining_tables_id_fk" FOREIGN KEY ("table_id") REFERENCES "public"."dining_tables"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_guests" ADD CONSTRAINT "table_guests_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_seats" ADD CONSTRAINT "table_seats_table_id_dining_tables_id_fk" FOREIGN KEY ("table_id") REFERENCES "public"."dining_tables"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_seats" ADD CONSTRAINT "table_seats_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_votes" ADD CONSTRAINT "table_votes_table_id_dining_tables_id_fk" FOREIGN KEY ("table_id") REFERENCES "public"."dining_tables"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_votes" ADD CONSTRAINT "table_votes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_votes" ADD CONSTRAINT "table_votes_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "dining_tables_host_id_index" ON "dining_tables" USING btree ("host_id");--> statement-breakpoint
CREATE INDEX "dining_tables_venue_id_index" ON "dining_tables" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "dining_tables_ends_at_index" ON "dining_tables" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "table_guests_table_id_index" ON "table_guests" USING btree ("table_id");--> statement-breakpoint
CREATE INDEX "table_guests_host_id_index" ON "table_guests" USING btree ("host_id");--> statement-breakpoint
CREATE INDEX "table_seats_user_id_index" ON "table_seats" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "table_votes_author_id_index" ON "table_votes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "table_votes_venue_id_index" ON "table_votes" USING btree ("venue_id");--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_table_id_dining_tables_id_fk" FOREIGN KEY ("table_id") REFERENCES "public"."dining_tables"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "notifications_table_id_index" ON "notifications" USING btree ("table_id") WHERE "notifications"."table_id" is not null;