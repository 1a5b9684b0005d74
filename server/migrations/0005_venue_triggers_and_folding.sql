CREATE TABLE "pending_upgrades" (
	"name" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
INSERT INTO "pending_upgrades" SELECT 'folding' WHERE EXISTS (SELECT FROM "users") OR EXISTS (SELECT FROM "cities");--> statement-breakpoint
CREATE OR REPLACE FUNCTION note_venue_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed uuid[];
BEGIN
  IF TG_TABLE_NAME = 'venues' THEN
    changed := ARRAY[OLD.id, NEW.id];
  ELSIF TG_TABLE_NAME = 'dishes' THEN
    changed := ARRAY[OLD.venue_id, NEW.venue_id];
  ELSE
    changed := ARRAY(SELECT venue_id FROM dishes WHERE id IN (OLD.dish_id, NEW.dish_id));
  END IF;
  INSERT INTO venue_changes (venue_id, created_at)
    SELECT DISTINCT id, now() FROM unnest(changed) AS id WHERE id IS NOT NULL;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER note_venue_change AFTER INSERT OR UPDATE OR DELETE ON "venues" FOR EACH ROW EXECUTE FUNCTION note_venue_change();--> statement-breakpoint
CREATE TRIGGER note_venue_change AFTER INSERT OR UPDATE OR DELETE ON "dishes" FOR EACH ROW EXECUTE FUNCTION note_venue_change();--> statement-breakpoint
CREATE TRIGGER note_venue_change AFTER INSERT OR UPDATE OR DELETE ON "diet_reports" FOR EACH ROW EXECUTE FUNCTION note_venue_change();
