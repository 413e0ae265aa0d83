-- A result is requested, then downloaded (the server finished sending it), then confirmed (the app
-- stored it). Only the confirmation makes the charge final.
ALTER TABLE ai_jobs
  -- Null for an edit without variants, and for a job from before they existed.
  ADD COLUMN variant_id text,
  ADD COLUMN result_requested_at timestamptz,
  ADD COLUMN confirmed_at timestamptz,
  -- Set when an unconfirmed result expired after the owner had reached the refund limit.
  ADD COLUMN refund_denied_at timestamptz;

UPDATE ai_jobs SET result_requested_at = downloaded_at, confirmed_at = downloaded_at
WHERE downloaded_at IS NOT NULL;

DROP INDEX ai_jobs_created_at_idx;
CREATE INDEX ai_jobs_unconfirmed_idx ON ai_jobs (created_at)
  WHERE status = 'succeeded' AND confirmed_at IS NULL AND refund_denied_at IS NULL;

CREATE OR REPLACE VIEW expired_ai_jobs AS
  SELECT id, 'timeout' AS error
  FROM ai_jobs
  WHERE status IN ('queued', 'running') AND deadline_at <= now()
  UNION ALL
  SELECT id, 'result_expired' AS error
  FROM ai_jobs
  WHERE status = 'succeeded'
    AND confirmed_at IS NULL
    AND refund_denied_at IS NULL
    AND NOT EXISTS (SELECT FROM ai_job_images WHERE job_id = ai_jobs.id AND kind = 'result');
