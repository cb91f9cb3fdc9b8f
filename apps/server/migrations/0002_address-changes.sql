CREATE TABLE "address_changes" (
	"undo_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"old_alias" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "address_changes" ADD CONSTRAINT "address_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "address_changes_user_id_index" ON "address_changes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "address_changes_old_alias_index" ON "address_changes" USING btree ("old_alias");