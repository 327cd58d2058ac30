CREATE TYPE "public"."guide_difficulty" AS ENUM('easy', 'medium', 'hard');--> statement-breakpoint
CREATE TABLE "guide_material_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"guide_key" text NOT NULL,
	"price_book_key" text NOT NULL,
	"surface" "surface",
	"room_type" "room_type",
	CONSTRAINT "guide_material_rules_unique" UNIQUE NULLS NOT DISTINCT("guide_key","price_book_key","surface","room_type")
);
--> statement-breakpoint
CREATE TABLE "guide_steps" (
	"guide_key" text NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"text" text NOT NULL,
	"picture_key" text,
	CONSTRAINT "guide_steps_guide_key_position_pk" PRIMARY KEY("guide_key","position"),
	CONSTRAINT "guide_steps_text_not_blank" CHECK (NOT array_to_json(ARRAY[title, text])::jsonb @? '$[*] ? (@ == null || @ like_regex "^[[:space:]]*$")')
);
--> statement-breakpoint
CREATE TABLE "guides" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"picture_key" text NOT NULL,
	"room_type" "room_type" NOT NULL,
	"additional_room_types" "room_type"[] DEFAULT '{}' NOT NULL,
	"difficulty" "guide_difficulty" NOT NULL,
	"duration_hours" numeric(12, 3) NOT NULL,
	"duration_note" text NOT NULL,
	"introduction" text NOT NULL,
	"tools" text[] NOT NULL,
	"materials" text[] NOT NULL,
	"tips" text[] NOT NULL,
	"safety_topics" "safety_topic"[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "guides_key_unique" UNIQUE("key"),
	CONSTRAINT "guides_text_not_blank" CHECK (NOT array_to_json(ARRAY[key, title, duration_note, introduction])::jsonb @? '$[*] ? (@ == null || @ like_regex "^[[:space:]]*$")'),
	CONSTRAINT "guides_list_items_not_blank" CHECK (NOT array_to_json(tools || materials || tips)::jsonb @? '$[*] ? (@ == null || @ like_regex "^[[:space:]]*$")'),
	CONSTRAINT "guides_lists_not_empty" CHECK (least(cardinality(tools), cardinality(materials), cardinality(tips)) > 0),
	CONSTRAINT "guides_duration_range" CHECK (duration_hours > 0 AND duration_hours <= 1000),
	CONSTRAINT "guides_room_types_not_null" CHECK (array_position(additional_room_types, NULL) IS NULL),
	CONSTRAINT "guides_safety_topics_not_null" CHECK (array_position(safety_topics, NULL) IS NULL)
);
--> statement-breakpoint
CREATE TABLE "idea_guides" (
	"idea_key" text NOT NULL,
	"guide_key" text NOT NULL,
	CONSTRAINT "idea_guides_idea_key_guide_key_pk" PRIMARY KEY("idea_key","guide_key")
);
--> statement-breakpoint
CREATE TABLE "idea_tags" (
	"idea_key" text NOT NULL,
	"tag_name" text NOT NULL,
	CONSTRAINT "idea_tags_idea_key_tag_name_pk" PRIMARY KEY("idea_key","tag_name")
);
--> statement-breakpoint
CREATE TABLE "ideas" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"position" integer NOT NULL,
	"title" text NOT NULL,
	"picture_key" text NOT NULL,
	"room_type" "room_type" NOT NULL,
	"year" integer NOT NULL,
	"body" text NOT NULL,
	"benefits" text NOT NULL,
	"caveats" text NOT NULL,
	"labour_note" text NOT NULL,
	"cost_min_eur" numeric(12, 2) NOT NULL,
	"cost_max_eur" numeric(12, 2) NOT NULL,
	"cost_note" text NOT NULL,
	"wish_text" text NOT NULL,
	"safety_topics" "safety_topic"[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "ideas_key_unique" UNIQUE("key"),
	CONSTRAINT "ideas_text_not_blank" CHECK (NOT array_to_json(ARRAY[key, title, body, benefits, caveats, labour_note, cost_note])::jsonb @? '$[*] ? (@ == null || @ like_regex "^[[:space:]]*$")'),
	CONSTRAINT "ideas_cost_range" CHECK (cost_min_eur BETWEEN 0 AND cost_max_eur AND cost_max_eur <> 'NaN'),
	CONSTRAINT "ideas_year_range" CHECK (year BETWEEN 2000 AND 2100),
	CONSTRAINT "ideas_wish_length" CHECK (char_length(btrim(wish_text)) BETWEEN 10 AND 500),
	CONSTRAINT "ideas_safety_topics_not_null" CHECK (array_position(safety_topics, NULL) IS NULL)
);
--> statement-breakpoint
CREATE TABLE "picture_renditions" (
	"picture_key" text NOT NULL,
	"size" text NOT NULL,
	"source_hash" text NOT NULL,
	"contents" "bytea" NOT NULL,
	CONSTRAINT "picture_renditions_picture_key_size_pk" PRIMARY KEY("picture_key","size")
);
--> statement-breakpoint
CREATE TABLE "pictures" (
	"key" text PRIMARY KEY NOT NULL,
	"contents" "bytea" NOT NULL,
	"content_hash" text GENERATED ALWAYS AS (md5(contents)) STORED NOT NULL,
	CONSTRAINT "pictures_is_jpeg_png_or_webp" CHECK (encode(substring(contents FOR 12), 'hex') ~ '^(ffd8ff|89504e47|52494646.{8}57454250)'),
	CONSTRAINT "pictures_size_limit" CHECK (octet_length(contents) <= 12582912)
);
--> statement-breakpoint
CREATE TABLE "tags" (
	"name" text PRIMARY KEY NOT NULL,
	CONSTRAINT "tags_name_format" CHECK (name = btrim(name) AND char_length(name) BETWEEN 1 AND 30)
);
--> statement-breakpoint
ALTER TABLE "guide_material_rules" ADD CONSTRAINT "guide_material_rules_guide_key_guides_key_fk" FOREIGN KEY ("guide_key") REFERENCES "public"."guides"("key") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "guide_material_rules" ADD CONSTRAINT "guide_material_rules_price_book_key_price_book_key_fk" FOREIGN KEY ("price_book_key") REFERENCES "public"."price_book"("key") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "guide_steps" ADD CONSTRAINT "guide_steps_guide_key_guides_key_fk" FOREIGN KEY ("guide_key") REFERENCES "public"."guides"("key") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "guide_steps" ADD CONSTRAINT "guide_steps_picture_key_pictures_key_fk" FOREIGN KEY ("picture_key") REFERENCES "public"."pictures"("key") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "guides" ADD CONSTRAINT "guides_picture_key_pictures_key_fk" FOREIGN KEY ("picture_key") REFERENCES "public"."pictures"("key") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "idea_guides" ADD CONSTRAINT "idea_guides_idea_key_ideas_key_fk" FOREIGN KEY ("idea_key") REFERENCES "public"."ideas"("key") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "idea_guides" ADD CONSTRAINT "idea_guides_guide_key_guides_key_fk" FOREIGN KEY ("guide_key") REFERENCES "public"."guides"("key") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "idea_tags" ADD CONSTRAINT "idea_tags_idea_key_ideas_key_fk" FOREIGN KEY ("idea_key") REFERENCES "public"."ideas"("key") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "idea_tags" ADD CONSTRAINT "idea_tags_tag_name_tags_name_fk" FOREIGN KEY ("tag_name") REFERENCES "public"."tags"("name") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "ideas" ADD CONSTRAINT "ideas_picture_key_pictures_key_fk" FOREIGN KEY ("picture_key") REFERENCES "public"."pictures"("key") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "picture_renditions" ADD CONSTRAINT "picture_renditions_picture_key_pictures_key_fk" FOREIGN KEY ("picture_key") REFERENCES "public"."pictures"("key") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
CREATE INDEX "pictures_content_hash_index" ON "pictures" USING btree ("content_hash");