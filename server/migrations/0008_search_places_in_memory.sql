DROP TABLE "search_entries" CASCADE;--> statement-breakpoint
DROP TABLE "search_words" CASCADE;