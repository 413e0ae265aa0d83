-- A blocked owner starts no AI job.
ALTER TABLE owners ADD COLUMN blocked_at timestamptz;

-- AI edits are paused while this table has its one row.
CREATE TABLE ai_pause (
  is_paused boolean PRIMARY KEY DEFAULT true CHECK (is_paused),
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Credits that support returned belong to no job or purchase, and have a note instead.
ALTER TABLE credit_ledger
  ADD COLUMN note text,
  DROP CONSTRAINT credit_ledger_check,
  ADD CONSTRAINT credit_ledger_check CHECK (num_nonnulls(job_id, purchase_id, note) = 1);

-- For the daily limits, and for the sweep of cancels that had no upload.
DROP INDEX ai_jobs_owner_id_idx;
CREATE INDEX ai_jobs_owner_idx ON ai_jobs (owner_id, created_at);
CREATE INDEX ai_jobs_uploaded_idx ON ai_jobs (created_at) WHERE edit_id IS NOT NULL;
CREATE INDEX ai_jobs_without_upload_idx ON ai_jobs (created_at) WHERE edit_id IS NULL;
