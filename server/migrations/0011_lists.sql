CREATE TABLE "list_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"list_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"venue_id" uuid,
	"name" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"lat" double precision,
	"lon" double precision,
	"import_key" text,
	"note" text DEFAULT '' NOT NULL,
	"position" bigint NOT NULL,
	"source_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "list_entries_listId_venueId_unique" UNIQUE("list_id","venue_id")
);
--> statement-breakpoint
CREATE TABLE "list_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"list_id" uuid,
	"city_id" text,
	"token" text,
	"status" text DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "list_links_token_unique" UNIQUE("token"),
	CONSTRAINT "list_links_authorId_listId_cityId_unique" UNIQUE NULLS NOT DISTINCT("author_id","list_id","city_id")
);
--> statement-breakpoint
CREATE TABLE "lists" (
	"id" uuid PRIMARY KEY NOT NULL,
	"author_id" uuid NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "list_entries" ADD CONSTRAINT "list_entries_list_id_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_entries" ADD CONSTRAINT "list_entries_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_entries" ADD CONSTRAINT "list_entries_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_entries" ADD CONSTRAINT "list_entries_source_id_users_id_fk" FOREIGN KEY ("source_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_links" ADD CONSTRAINT "list_links_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_links" ADD CONSTRAINT "list_links_list_id_lists_id_fk" FOREIGN KEY ("list_id") REFERENCES "public"."lists"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "list_links" ADD CONSTRAINT "list_links_city_id_cities_id_fk" FOREIGN KEY ("city_id") REFERENCES "public"."cities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lists" ADD CONSTRAINT "lists_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "list_entries_list_id_position_index" ON "list_entries" USING btree ("list_id","position");--> statement-breakpoint
CREATE INDEX "list_entries_author_id_venue_id_index" ON "list_entries" USING btree ("author_id","venue_id");--> statement-breakpoint
CREATE INDEX "list_entries_venue_id_index" ON "list_entries" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "list_entries_source_id_index" ON "list_entries" USING btree ("source_id") WHERE "list_entries"."source_id" is not null;--> statement-breakpoint
CREATE INDEX "list_entries_removed_at_index" ON "list_entries" USING btree ("removed_at") WHERE "list_entries"."removed_at" is not null;--> statement-breakpoint
CREATE INDEX "list_links_list_id_index" ON "list_links" USING btree ("list_id");--> statement-breakpoint
CREATE INDEX "lists_author_id_index" ON "lists" USING btree ("author_id");