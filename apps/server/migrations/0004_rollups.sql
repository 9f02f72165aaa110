CREATE TABLE "hourly_rollups" (
	"station_id" uuid NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"flow_count" integer NOT NULL,
	"level_count" integer NOT NULL,
	"flow_sum" double precision NOT NULL,
	"level_sum" double precision NOT NULL,
	"flow_min" double precision,
	"flow_max" double precision,
	"level_min" double precision,
	"level_max" double precision,
	CONSTRAINT "hourly_rollups_station_id_start_at_pk" PRIMARY KEY("station_id","start_at")
);
--> statement-breakpoint
CREATE TABLE "rollup_rebuilds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"station_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usage_days" (
	"station_id" uuid NOT NULL,
	"date" date NOT NULL,
	"covered_ms" integer NOT NULL,
	"first_flow_at" timestamp with time zone NOT NULL,
	"volume_m3" numeric GENERATED ALWAYS AS (round(exact_volume_m3, 3)) STORED NOT NULL,
	"reverse_volume_m3" numeric NOT NULL,
	"exact_volume_m3" numeric NOT NULL,
	CONSTRAINT "usage_days_station_id_date_pk" PRIMARY KEY("station_id","date")
);
--> statement-breakpoint
ALTER TABLE "rollup_rebuilds" ADD CONSTRAINT "rollup_rebuilds_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;