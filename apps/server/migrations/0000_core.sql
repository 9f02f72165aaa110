CREATE TABLE "districts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"fee_rates" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "login_attempts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"window_start_at" timestamp with time zone NOT NULL,
	"attempt_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"user_id" uuid NOT NULL,
	"district_id" uuid NOT NULL,
	CONSTRAINT "memberships_user_id_district_id_pk" PRIMARY KEY("user_id","district_id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"password_hash" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "dispatch_plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"district_id" uuid NOT NULL,
	"gate_id" uuid NOT NULL,
	"target_pct" integer NOT NULL,
	"start_at" timestamp with time zone NOT NULL,
	"end_at" timestamp with time zone NOT NULL,
	"end_action" text NOT NULL,
	"note" text,
	"issued_by" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"start_outcome" text,
	"end_outcome" text,
	"travel_error" text,
	"overridden_at" timestamp with time zone,
	"overridden_by" uuid,
	"cancelled_at" timestamp with time zone,
	"next_action_at" timestamp with time zone GENERATED ALWAYS AS (CASE WHEN cancelled_at IS NOT NULL THEN NULL WHEN start_outcome IS NULL THEN start_at WHEN end_action = 'close' AND end_outcome IS NULL THEN end_at END) STORED,
	CONSTRAINT "dispatch_plans_interval_order" CHECK (start_at < end_at),
	CONSTRAINT "dispatch_plans_target_range" CHECK (target_pct BETWEEN 0 AND 100)
);
--> statement-breakpoint
CREATE TABLE "plan_history" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "plan_history_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"plan_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"user_id" uuid,
	"change" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "conditions" (
	"source_id" uuid NOT NULL,
	"key" text NOT NULL,
	"district_id" uuid NOT NULL,
	"station_id" uuid NOT NULL,
	"gate_id" uuid,
	"camera_id" uuid,
	"type" text NOT NULL,
	"message" text NOT NULL,
	"began_at" timestamp with time zone NOT NULL,
	"report_at" timestamp with time zone,
	CONSTRAINT "conditions_source_id_key_pk" PRIMARY KEY("source_id","key")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"district_id" uuid NOT NULL,
	"station_id" uuid,
	"gate_id" uuid,
	"plan_id" uuid,
	"camera_id" uuid,
	"type" text NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"message" text NOT NULL,
	"is_condition" boolean DEFAULT false NOT NULL,
	"caused_by" uuid,
	"acknowledged_by" uuid,
	"acknowledged_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "gate_commands" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "gate_commands_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"district_id" uuid NOT NULL,
	"gate_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"plan_id" uuid,
	"plan_phase" text,
	"action" text NOT NULL,
	"target_pct" integer,
	"pause_schedule" boolean DEFAULT false NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"ack_at" timestamp with time zone,
	"error" text,
	CONSTRAINT "gate_commands_target_range" CHECK (target_pct BETWEEN 0 AND 100)
);
--> statement-breakpoint
CREATE TABLE "gates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"district_id" uuid NOT NULL,
	"station_id" uuid NOT NULL,
	"name" text NOT NULL,
	"opening_pct" double precision,
	"state" text DEFAULT 'idle' NOT NULL,
	"reported_at" timestamp with time zone,
	"fault_message" text,
	"schedule_paused" boolean DEFAULT false NOT NULL,
	"last_command_id" uuid,
	"travel_deadline_at" timestamp with time zone,
	"travel_error" text,
	"archived_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "device_keys" (
	"station_id" uuid PRIMARY KEY NOT NULL,
	"key_hash" text NOT NULL,
	"polled_at" timestamp with time zone,
	CONSTRAINT "device_keys_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "readings" (
	"station_id" uuid NOT NULL,
	"at" timestamp with time zone NOT NULL,
	"flow_m3s" double precision,
	"level_m" double precision,
	CONSTRAINT "readings_station_id_at_pk" PRIMARY KEY("station_id","at")
);
--> statement-breakpoint
CREATE TABLE "server_uptime" (
	"is_singleton" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"heartbeat_at" timestamp with time zone NOT NULL,
	"resumed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "stations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"district_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"kind" text NOT NULL,
	"level_max" double precision,
	"flow_max" double precision,
	"billable" boolean DEFAULT true NOT NULL,
	"flow_m3s" double precision,
	"flow_at" timestamp with time zone,
	"level_m" double precision,
	"level_at" timestamp with time zone,
	"last_contact_at" timestamp with time zone,
	"next_evaluation_at" timestamp with time zone,
	"condition_keys" text DEFAULT '' NOT NULL,
	"archived_at" timestamp with time zone
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_district_id_districts_id_fk" FOREIGN KEY ("district_id") REFERENCES "public"."districts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatch_plans" ADD CONSTRAINT "dispatch_plans_district_id_districts_id_fk" FOREIGN KEY ("district_id") REFERENCES "public"."districts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatch_plans" ADD CONSTRAINT "dispatch_plans_gate_id_gates_id_fk" FOREIGN KEY ("gate_id") REFERENCES "public"."gates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatch_plans" ADD CONSTRAINT "dispatch_plans_issued_by_users_id_fk" FOREIGN KEY ("issued_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dispatch_plans" ADD CONSTRAINT "dispatch_plans_overridden_by_users_id_fk" FOREIGN KEY ("overridden_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_history" ADD CONSTRAINT "plan_history_plan_id_dispatch_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."dispatch_plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_history" ADD CONSTRAINT "plan_history_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conditions" ADD CONSTRAINT "conditions_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_district_id_districts_id_fk" FOREIGN KEY ("district_id") REFERENCES "public"."districts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_caused_by_users_id_fk" FOREIGN KEY ("caused_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_acknowledged_by_users_id_fk" FOREIGN KEY ("acknowledged_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_commands" ADD CONSTRAINT "gate_commands_district_id_districts_id_fk" FOREIGN KEY ("district_id") REFERENCES "public"."districts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_commands" ADD CONSTRAINT "gate_commands_gate_id_gates_id_fk" FOREIGN KEY ("gate_id") REFERENCES "public"."gates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gate_commands" ADD CONSTRAINT "gate_commands_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gates" ADD CONSTRAINT "gates_district_id_districts_id_fk" FOREIGN KEY ("district_id") REFERENCES "public"."districts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "gates" ADD CONSTRAINT "gates_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_keys" ADD CONSTRAINT "device_keys_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stations" ADD CONSTRAINT "stations_district_id_districts_id_fk" FOREIGN KEY ("district_id") REFERENCES "public"."districts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "memberships_district_index" ON "memberships" USING btree ("district_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "dispatch_plans_district_index" ON "dispatch_plans" USING btree ("district_id","start_at","id","end_at");--> statement-breakpoint
CREATE INDEX "dispatch_plans_gate_index" ON "dispatch_plans" USING btree ("gate_id","start_at","id","end_at");--> statement-breakpoint
CREATE INDEX "dispatch_plans_due_index" ON "dispatch_plans" USING btree ("next_action_at","gate_id") WHERE next_action_at IS NOT NULL;--> statement-breakpoint
CREATE INDEX "plan_history_plan_index" ON "plan_history" USING btree ("plan_id","id");--> statement-breakpoint
CREATE INDEX "conditions_station_index" ON "conditions" USING btree ("station_id");--> statement-breakpoint
CREATE INDEX "events_district_index" ON "events" USING btree ("district_id","at","sequence");--> statement-breakpoint
CREATE INDEX "events_district_type_index" ON "events" USING btree ("district_id","type","at","sequence");--> statement-breakpoint
CREATE INDEX "events_station_index" ON "events" USING btree ("station_id","at","sequence");--> statement-breakpoint
CREATE INDEX "events_station_type_index" ON "events" USING btree ("station_id","type","at","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "gate_commands_one_pending_per_gate" ON "gate_commands" USING btree ("gate_id") WHERE status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "gate_commands_one_per_plan_action" ON "gate_commands" USING btree ("plan_id","plan_phase");--> statement-breakpoint
CREATE INDEX "gate_commands_gate_index" ON "gate_commands" USING btree ("gate_id","sequence");--> statement-breakpoint
CREATE INDEX "gate_commands_district_index" ON "gate_commands" USING btree ("district_id","sequence");--> statement-breakpoint
CREATE INDEX "gates_district_index" ON "gates" USING btree ("district_id");--> statement-breakpoint
CREATE INDEX "gates_station_index" ON "gates" USING btree ("station_id");--> statement-breakpoint
CREATE INDEX "stations_district_index" ON "stations" USING btree ("district_id");