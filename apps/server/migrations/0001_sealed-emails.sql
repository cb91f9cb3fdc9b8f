CREATE TABLE "secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "sealed_email" "bytea";--> statement-breakpoint
-- The server seals the existing addresses when it starts, since only it has the keys.
ALTER TABLE "users" ADD CONSTRAINT "users_email_is_sealed" CHECK ("users"."sealed_email" is not null) NOT VALID;