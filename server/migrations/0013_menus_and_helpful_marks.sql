CREATE TABLE "helpful_marks" (
	"review_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "helpful_marks_review_id_author_id_pk" PRIMARY KEY("review_id","author_id")
);
--> statement-breakpoint
ALTER TABLE "dishes" ADD COLUMN "section" text;--> statement-breakpoint
ALTER TABLE "dishes" ADD COLUMN "description" text;--> statement-breakpoint
ALTER TABLE "dishes" ADD COLUMN "price" numeric(12, 3);--> statement-breakpoint
ALTER TABLE "dishes" ADD COLUMN "menu_position" integer;--> statement-breakpoint
ALTER TABLE "dishes" ADD COLUMN "off_menu" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "helpful_marks" ADD CONSTRAINT "helpful_marks_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "helpful_marks" ADD CONSTRAINT "helpful_marks_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "helpful_marks_author_id_index" ON "helpful_marks" USING btree ("author_id");