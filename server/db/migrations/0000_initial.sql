CREATE TYPE "public"."material_category" AS ENUM('paint', 'wall_covering', 'tiles', 'flooring', 'building_supplies', 'outdoor', 'sanitary', 'kitchen', 'furniture', 'lighting', 'decor', 'plants', 'tools');--> statement-breakpoint
CREATE TYPE "public"."room_type" AS ENUM('bathroom', 'kitchen', 'living_room', 'terrace', 'other');--> statement-breakpoint
CREATE TYPE "public"."safety_topic" AS ENUM('electrical', 'load_bearing', 'gas', 'water_main', 'asbestos');--> statement-breakpoint
CREATE TYPE "public"."sales_unit" AS ENUM('piece', 'set', 'pack', 'box', 'bag', 'tin', 'tub', 'roll', 'cartridge', 'board', 'panel', 'kit', 'square_metre', 'metre');--> statement-breakpoint
CREATE TYPE "public"."job_error_code" AS ENUM('timeout', 'refused_content', 'no_room', 'model_error');--> statement-breakpoint
CREATE TYPE "public"."job_kind" AS ENUM('makeover', 'analysis');--> statement-breakpoint
CREATE TYPE "public"."job_status" AS ENUM('queued', 'generating', 'done', 'failed');--> statement-breakpoint
CREATE TYPE "public"."image_quality" AS ENUM('standard', 'high');--> statement-breakpoint
CREATE TYPE "public"."amount_unit" AS ENUM('m²', 'm', 'l', 'kg', 'g', 'pcs');--> statement-breakpoint
CREATE TYPE "public"."surface" AS ENUM('floor', 'ceiling', 'walls', 'feature_wall', 'shower_walls', 'splashback', 'cabinet_fronts', 'worktop');--> statement-breakpoint
CREATE TYPE "public"."takeoff_method" AS ENUM('area', 'edge', 'edge_less_door', 'per_room', 'strips');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('offensive', 'unsafe', 'inaccurate', 'other');--> statement-breakpoint
CREATE TYPE "public"."safety_level" AS ENUM('note', 'warning', 'emergency');--> statement-breakpoint
CREATE TYPE "public"."paid_plan" AS ENUM('basic', 'pro');--> statement-breakpoint
CREATE TYPE "public"."store_provider" AS ENUM('app_store', 'play_store');--> statement-breakpoint
CREATE TYPE "public"."subscription_status" AS ENUM('active', 'past_due', 'cancelled', 'expired');--> statement-breakpoint
CREATE TABLE "otp_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"is_used" boolean NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "job_kind" NOT NULL,
	"status" "job_status" DEFAULT 'queued' NOT NULL,
	"error_code" "job_error_code",
	"source_media_id" uuid NOT NULL,
	"result_media_id" uuid,
	"safety_warnings" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"idempotency_key" text,
	"period_start" timestamp (3) with time zone NOT NULL,
	"attempt" integer DEFAULT 0 NOT NULL,
	"lease_until" timestamp (3) with time zone NOT NULL,
	"deadline_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "jobs_idempotency_key_unique" UNIQUE("user_id","kind","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "makeovers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"project_id" uuid,
	"room_type" "room_type" NOT NULL,
	"wish_text" text NOT NULL,
	"quality" "image_quality" NOT NULL,
	"room_size" jsonb,
	"asbestos_note" text
);
--> statement-breakpoint
CREATE TABLE "material_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"category" "material_category" NOT NULL,
	"search_term" text NOT NULL,
	"unit" "sales_unit" NOT NULL,
	"pack_size" text,
	"unit_price_min_eur" numeric(12, 2),
	"unit_price_max_eur" numeric(12, 2),
	"is_companion" boolean NOT NULL,
	"price_book_key" text,
	"takeoff" jsonb,
	"quantity" numeric(12, 3) DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_book" (
	"key" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"category" "material_category" NOT NULL,
	"search_term" text NOT NULL,
	"surfaces" "surface"[] NOT NULL,
	"method" "takeoff_method" NOT NULL,
	"consumption" numeric(12, 3) NOT NULL,
	"waste_percent" numeric(12, 3) NOT NULL,
	"amount_unit" "amount_unit" NOT NULL,
	"amount_per_pack" numeric(12, 3) NOT NULL,
	"unit" "sales_unit" NOT NULL,
	"pack_size" text,
	"pack_price_min_eur" numeric(12, 2) NOT NULL,
	"pack_price_max_eur" numeric(12, 2) NOT NULL,
	"strip_spacing_m" numeric(12, 3),
	"strip_piece_length_m" numeric(12, 3),
	"strip_trim_allowance_m" numeric(12, 3) DEFAULT 0 NOT NULL,
	"extra_strip_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "price_book_key_format" CHECK (key ~ '^[a-z][a-z0-9_]*$'),
	CONSTRAINT "price_book_text_not_blank" CHECK (btrim(name) <> '' AND btrim(search_term) <> ''),
	CONSTRAINT "price_book_has_surface" CHECK (cardinality(surfaces) > 0),
	CONSTRAINT "price_book_amounts_positive" CHECK (consumption > 0 AND amount_per_pack > 0),
	CONSTRAINT "price_book_waste_range" CHECK (waste_percent BETWEEN 0 AND 100),
	CONSTRAINT "price_book_price_range" CHECK (pack_price_min_eur BETWEEN 0 AND pack_price_max_eur),
	CONSTRAINT "price_book_strip_layout" CHECK (method <> 'strips' OR (coalesce(strip_spacing_m, 0) > 0 AND coalesce(strip_piece_length_m, 0) > 0 AND strip_trim_allowance_m >= 0 AND extra_strip_count >= 0))
);
--> statement-breakpoint
CREATE TABLE "price_book_companions" (
	"material_key" text NOT NULL,
	"companion_key" text NOT NULL,
	"room_type" "room_type",
	"surface" "surface",
	"consumption" numeric(12, 3),
	CONSTRAINT "price_book_companions_material_key_companion_key_pk" PRIMARY KEY("material_key","companion_key"),
	CONSTRAINT "price_book_companions_distinct" CHECK (material_key <> companion_key),
	CONSTRAINT "price_book_companions_consumption_positive" CHECK (consumption > 0)
);
--> statement-breakpoint
CREATE TABLE "retailers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"search_url_template" text NOT NULL,
	"categories" "material_category"[] NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "retailers_name_unique" UNIQUE("name"),
	CONSTRAINT "retailers_name_not_blank" CHECK (btrim(name) <> ''),
	CONSTRAINT "retailers_template_is_https_with_placeholder" CHECK (search_url_template LIKE 'https://%/%{q}%')
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"room_type" "room_type" NOT NULL,
	"budget_eur" numeric(12, 2),
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "seeded_rows" (
	"collection" text NOT NULL,
	"key" text NOT NULL,
	CONSTRAINT "seeded_rows_collection_key_pk" PRIMARY KEY("collection","key")
);
--> statement-breakpoint
CREATE TABLE "job_reports" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"reason" "report_reason" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "safety_messages" (
	"key" text PRIMARY KEY NOT NULL,
	"topic" "safety_topic" NOT NULL,
	"level" "safety_level" NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "safety_rules" (
	"key" text PRIMARY KEY NOT NULL,
	"message_key" text NOT NULL,
	"pattern" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" "paid_plan" NOT NULL,
	"status" "subscription_status" NOT NULL,
	"provider" "store_provider" NOT NULL,
	"provider_ref" text NOT NULL,
	"period_start" timestamp (3) with time zone NOT NULL,
	"period_end" timestamp (3) with time zone NOT NULL,
	"cancel_at_period_end" boolean NOT NULL,
	"state_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "subscriptions_user_id_unique" UNIQUE("user_id"),
	CONSTRAINT "subscriptions_provider_ref_unique" UNIQUE("provider","provider_ref")
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"user_id" uuid NOT NULL,
	"period_start" timestamp (3) with time zone NOT NULL,
	"makeovers_used" integer DEFAULT 0 NOT NULL,
	"analyses_used" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "usage_counters_user_id_period_start_pk" PRIMARY KEY("user_id","period_start")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_source_media_id_media_id_fk" FOREIGN KEY ("source_media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_result_media_id_media_id_fk" FOREIGN KEY ("result_media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "makeovers" ADD CONSTRAINT "makeovers_id_jobs_id_fk" FOREIGN KEY ("id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "makeovers" ADD CONSTRAINT "makeovers_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "material_items" ADD CONSTRAINT "material_items_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_book_companions" ADD CONSTRAINT "price_book_companions_material_key_price_book_key_fk" FOREIGN KEY ("material_key") REFERENCES "public"."price_book"("key") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "price_book_companions" ADD CONSTRAINT "price_book_companions_companion_key_price_book_key_fk" FOREIGN KEY ("companion_key") REFERENCES "public"."price_book"("key") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_reports" ADD CONSTRAINT "job_reports_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_rules" ADD CONSTRAINT "safety_rules_message_key_safety_messages_key_fk" FOREIGN KEY ("message_key") REFERENCES "public"."safety_messages"("key") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_counters" ADD CONSTRAINT "usage_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "jobs_user_id_kind_created_at_id_index" ON "jobs" USING btree ("user_id","kind","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_open_index" ON "jobs" USING btree ("user_id") WHERE status IN ('queued', 'generating');--> statement-breakpoint
CREATE INDEX "jobs_source_media_id_index" ON "jobs" USING btree ("source_media_id");--> statement-breakpoint
CREATE INDEX "jobs_result_media_id_index" ON "jobs" USING btree ("result_media_id");--> statement-breakpoint
CREATE INDEX "makeovers_project_id_index" ON "makeovers" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "material_items_job_id_index" ON "material_items" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "media_user_id_index" ON "media" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "projects_user_id_index" ON "projects" USING btree ("user_id");