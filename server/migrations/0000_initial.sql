CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"live_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"scenario_id" uuid NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL,
	"jpeg" "bytea" NOT NULL,
	CONSTRAINT "photos_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "scenarios" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"record" text NOT NULL,
	"photo_ids" uuid[] NOT NULL,
	"photos_expire_at" timestamp with time zone,
	CONSTRAINT "scenarios_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"issued_at" timestamp with time zone[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scenarios" ADD CONSTRAINT "scenarios_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "scenarios_revision" ON "scenarios" USING btree ("account_id","revision");--> statement-breakpoint
CREATE INDEX "scenarios_photo_ids" ON "scenarios" USING gin ("photo_ids");--> statement-breakpoint
CREATE INDEX "scenarios_photos_expire" ON "scenarios" USING btree ("photos_expire_at") WHERE "scenarios"."photos_expire_at" is not null;--> statement-breakpoint
CREATE INDEX "tokens_account" ON "tokens" USING btree ("account_id");