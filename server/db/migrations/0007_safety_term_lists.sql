CREATE TYPE "public"."safety_language" AS ENUM('en', 'de');--> statement-breakpoint
CREATE TYPE "public"."safety_list_kind" AS ENUM('object', 'keyword', 'ignored', 'separator', 'leading_negation', 'trailing_negation', 'filler');--> statement-breakpoint
CREATE TYPE "public"."safety_scope" AS ENUM('clause', 'sentence');--> statement-breakpoint
CREATE TABLE "safety_keyword_rules" (
	"key" text PRIMARY KEY NOT NULL,
	"message_key" text NOT NULL,
	"subject_list" text NOT NULL,
	"action_list" text,
	"max_gap" integer,
	"scope" "safety_scope" DEFAULT 'clause' NOT NULL,
	"context_list" text,
	"exception_list" text,
	"is_negatable" boolean DEFAULT true NOT NULL,
	CONSTRAINT "safety_keyword_rules_key_format" CHECK (key ~ '^[a-z][a-z0-9_]*$'),
	CONSTRAINT "safety_keyword_rules_action_has_max_gap" CHECK ((action_list IS NULL) = (max_gap IS NULL)),
	CONSTRAINT "safety_keyword_rules_max_gap_range" CHECK (max_gap BETWEEN 0 AND 20),
	CONSTRAINT "safety_keyword_rules_exception_is_distinct" CHECK (exception_list <> subject_list AND exception_list <> action_list)
);
--> statement-breakpoint
CREATE TABLE "safety_term_lists" (
	"key" text PRIMARY KEY NOT NULL,
	"kind" "safety_list_kind" DEFAULT 'keyword' NOT NULL,
	"description" text NOT NULL,
	CONSTRAINT "safety_term_lists_key_format" CHECK (key ~ '^[a-z][a-z0-9_]*$'),
	CONSTRAINT "safety_term_lists_description_not_blank" CHECK (btrim(description) <> '')
);
--> statement-breakpoint
CREATE TABLE "safety_terms" (
	"list_key" text NOT NULL,
	"language" "safety_language" NOT NULL,
	"term" text NOT NULL,
	CONSTRAINT "safety_terms_list_key_language_term_pk" PRIMARY KEY("list_key","language","term"),
	CONSTRAINT "safety_terms_format" CHECK (term ~ '^([0-9A-Za-zÀ-ÖØ-öø-ÿ]([''-]?[0-9A-Za-zÀ-ÖØ-öø-ÿ])*|[*]?[0-9A-Za-zÀ-ÖØ-öø-ÿ]{3}([''-]?[0-9A-Za-zÀ-ÖØ-öø-ÿ])*[*]?)(/([0-9A-Za-zÀ-ÖØ-öø-ÿ]([''-]?[0-9A-Za-zÀ-ÖØ-öø-ÿ])*|[*]?[0-9A-Za-zÀ-ÖØ-öø-ÿ]{3}([''-]?[0-9A-Za-zÀ-ÖØ-öø-ÿ])*[*]?))*( ([.]{3} ){0,2}([0-9A-Za-zÀ-ÖØ-öø-ÿ]([''-]?[0-9A-Za-zÀ-ÖØ-öø-ÿ])*|[*]?[0-9A-Za-zÀ-ÖØ-öø-ÿ]{3}([''-]?[0-9A-Za-zÀ-ÖØ-öø-ÿ])*[*]?)(/([0-9A-Za-zÀ-ÖØ-öø-ÿ]([''-]?[0-9A-Za-zÀ-ÖØ-öø-ÿ])*|[*]?[0-9A-Za-zÀ-ÖØ-öø-ÿ]{3}([''-]?[0-9A-Za-zÀ-ÖØ-öø-ÿ])*[*]?))*)*$'),
	CONSTRAINT "safety_terms_length" CHECK (char_length(term) <= 300)
);
--> statement-breakpoint
ALTER TABLE "safety_keyword_rules" ADD CONSTRAINT "safety_keyword_rules_message_key_safety_messages_key_fk" FOREIGN KEY ("message_key") REFERENCES "public"."safety_messages"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_keyword_rules" ADD CONSTRAINT "safety_keyword_rules_subject_list_safety_term_lists_key_fk" FOREIGN KEY ("subject_list") REFERENCES "public"."safety_term_lists"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_keyword_rules" ADD CONSTRAINT "safety_keyword_rules_action_list_safety_term_lists_key_fk" FOREIGN KEY ("action_list") REFERENCES "public"."safety_term_lists"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_keyword_rules" ADD CONSTRAINT "safety_keyword_rules_context_list_safety_term_lists_key_fk" FOREIGN KEY ("context_list") REFERENCES "public"."safety_term_lists"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_keyword_rules" ADD CONSTRAINT "safety_keyword_rules_exception_list_safety_term_lists_key_fk" FOREIGN KEY ("exception_list") REFERENCES "public"."safety_term_lists"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_terms" ADD CONSTRAINT "safety_terms_list_key_safety_term_lists_key_fk" FOREIGN KEY ("list_key") REFERENCES "public"."safety_term_lists"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "safety_messages" ADD CONSTRAINT "safety_messages_one_per_topic_and_level" UNIQUE("topic","level");--> statement-breakpoint
ALTER TABLE "safety_messages" ADD CONSTRAINT "safety_messages_text_length" CHECK (char_length(btrim(text)) BETWEEN 20 AND 200);--> statement-breakpoint
ALTER TABLE "safety_messages" ADD CONSTRAINT "safety_messages_emergency_is_gas" CHECK (level <> 'emergency' OR topic = 'gas');--> statement-breakpoint
ALTER TABLE "safety_messages" ADD CONSTRAINT "safety_messages_note_is_asbestos" CHECK (level <> 'note' OR topic = 'asbestos');