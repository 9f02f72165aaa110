CREATE TABLE "cameras" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"district_id" uuid NOT NULL,
	"station_id" uuid NOT NULL,
	"name" text NOT NULL,
	"stream_url" text NOT NULL,
	"ptz" boolean NOT NULL,
	"encrypted_onvif" text,
	"probed_at" timestamp with time zone,
	"probe_failure_count" integer DEFAULT 0 NOT NULL,
	"ptz_sequence" integer DEFAULT 0 NOT NULL,
	"ptz_requested_at" timestamp with time zone,
	"ptz_stop_at" timestamp with time zone,
	"archived_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "cameras" ADD CONSTRAINT "cameras_district_id_districts_id_fk" FOREIGN KEY ("district_id") REFERENCES "public"."districts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cameras" ADD CONSTRAINT "cameras_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cameras_district_index" ON "cameras" USING btree ("district_id");--> statement-breakpoint
CREATE INDEX "cameras_station_index" ON "cameras" USING btree ("station_id");--> statement-breakpoint
CREATE INDEX "cameras_ptz_stop_index" ON "cameras" USING btree ("ptz_stop_at") WHERE ptz_stop_at IS NOT NULL;