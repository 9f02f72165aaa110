CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE "dispatch_plans" ADD CONSTRAINT "dispatch_plans_no_overlap"
  EXCLUDE USING gist ("gate_id" WITH =, tstzrange("start_at", "end_at") WITH &&)
  WHERE ("cancelled_at" IS NULL);
