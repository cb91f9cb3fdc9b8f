CREATE TABLE "credentials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text,
	"access_token" text,
	"access_token_expires_at" timestamp with time zone,
	"refresh_token" text,
	"refresh_token_expires_at" timestamp with time zone,
	"id_token" text,
	"scope" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" uuid NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"language" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"image" text,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL,
	"sealed_token" "bytea" NOT NULL,
	CONSTRAINT "push_tokens_fingerprint_unique" UNIQUE("fingerprint")
);
--> statement-breakpoint
CREATE TABLE "sent_alerts" (
	"user_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"month" date NOT NULL,
	"rule_id" uuid NOT NULL,
	CONSTRAINT "sent_alerts_user_id_business_id_month_rule_id_pk" PRIMARY KEY("user_id","business_id","month","rule_id")
);
--> statement-breakpoint
CREATE TABLE "bank_lines" (
	"user_id" uuid NOT NULL,
	"entry_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"link_id" uuid NOT NULL,
	"line_id" text NOT NULL,
	"day" text NOT NULL,
	"sealed_line" "bytea" NOT NULL,
	CONSTRAINT "bank_lines_user_id_entry_id_pk" PRIMARY KEY("user_id","entry_id")
);
--> statement-breakpoint
CREATE TABLE "bank_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"item_id" text NOT NULL,
	"sealed_details" "bytea" NOT NULL,
	"cursor" text,
	"login" text NOT NULL,
	"needs_history" boolean NOT NULL,
	"version" integer NOT NULL,
	"created_at" bigint NOT NULL,
	"last_synced_at" bigint,
	CONSTRAINT "bank_links_itemId_unique" UNIQUE("item_id")
);
--> statement-breakpoint
CREATE TABLE "bank_trials" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"started_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_links" (
	"slug_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	CONSTRAINT "card_links_business" UNIQUE("user_id","business_id")
);
--> statement-breakpoint
CREATE TABLE "payment_accounts" (
	"account" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"business_id" uuid NOT NULL,
	"location_id" text,
	"location_key" uuid,
	"last_invoice_number" integer DEFAULT 0 NOT NULL,
	"swept_at" bigint NOT NULL,
	CONSTRAINT "payment_accounts_business" UNIQUE("user_id","business_id")
);
--> statement-breakpoint
CREATE TABLE "processor_readings" (
	"account" text NOT NULL,
	"processor_id" text NOT NULL,
	"begun" integer DEFAULT 1 NOT NULL,
	"saved" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "processor_readings_account_processor_id_pk" PRIMARY KEY("account","processor_id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"expires_at" bigint,
	"will_renew" boolean NOT NULL,
	"has_billing_issue" boolean NOT NULL,
	"is_sandbox" boolean NOT NULL,
	"checked_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pushes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"previous_id" uuid,
	"received_at" timestamp with time zone DEFAULT now() NOT NULL,
	"answer" jsonb NOT NULL,
	CONSTRAINT "pushes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"business_id" uuid NOT NULL,
	"day" text,
	"payment_id" uuid,
	"is_deleted" boolean NOT NULL,
	"is_waiting" boolean NOT NULL,
	"was_moved" boolean DEFAULT false NOT NULL,
	"sealed" "bytea",
	CONSTRAINT "records_user_id_id_table_name_pk" PRIMARY KEY("user_id","id","table_name")
);
--> statement-breakpoint
CREATE TABLE "revision_counters" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"epoch" bigint DEFAULT 0 NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "webhook_events" (
	"source" text NOT NULL,
	"id" text NOT NULL,
	"sealed_event" "bytea",
	"received_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "webhook_events_source_id_pk" PRIMARY KEY("source","id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "job_runners" (
	"id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "keys_in_use" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sent_alerts" ADD CONSTRAINT "sent_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_lines" ADD CONSTRAINT "bank_lines_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_links" ADD CONSTRAINT "bank_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_trials" ADD CONSTRAINT "bank_trials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_links" ADD CONSTRAINT "card_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_accounts" ADD CONSTRAINT "payment_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "processor_readings" ADD CONSTRAINT "processor_readings_account_payment_accounts_account_fk" FOREIGN KEY ("account") REFERENCES "public"."payment_accounts"("account") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pushes" ADD CONSTRAINT "pushes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revision_counters" ADD CONSTRAINT "revision_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "credentials_user_id_index" ON "credentials" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "verifications_identifier_index" ON "verifications" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "bank_lines_link_id_line_id_index" ON "bank_lines" USING btree ("link_id","line_id");--> statement-breakpoint
CREATE INDEX "bank_lines_business_id_day_index" ON "bank_lines" USING btree ("business_id","day");--> statement-breakpoint
CREATE INDEX "bank_links_user_id_index" ON "bank_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "records_user_id_revision_index" ON "records" USING btree ("user_id","revision") WHERE "records"."revision" > 0;--> statement-breakpoint
CREATE INDEX "records_business_id_table_name_day_index" ON "records" USING btree ("business_id","table_name","day");--> statement-breakpoint
CREATE INDEX "records_business_id_table_name_index" ON "records" USING btree ("business_id","table_name") WHERE "records"."is_waiting";--> statement-breakpoint
CREATE INDEX "records_payment_id_index" ON "records" USING btree ("payment_id") WHERE "records"."payment_id" is not null;--> statement-breakpoint
CREATE INDEX "webhook_events_age" ON "webhook_events" USING btree ("received_at");