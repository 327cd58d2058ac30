ALTER TABLE "ideas" ADD COLUMN "specialist_note" text;--> statement-breakpoint
ALTER TABLE "ideas" ADD CONSTRAINT "ideas_specialist_note_not_blank" CHECK (btrim(specialist_note) <> '');