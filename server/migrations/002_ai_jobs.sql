CREATE TABLE ai_jobs (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES owners,
  -- Null for a job that was cancelled before its upload arrived.
  edit_id text CHECK (edit_id IS NOT NULL OR status = 'cancelled'),
  status text NOT NULL CHECK (status IN ('queued', 'running', 'succeeded', 'failed', 'cancelled')),
  cost integer NOT NULL CHECK (cost >= 0),
  error text CHECK ((error IS NOT NULL) = (status = 'failed')),
  created_at timestamptz NOT NULL DEFAULT now(),
  deadline_at timestamptz NOT NULL,
  downloaded_at timestamptz
);
CREATE INDEX ON ai_jobs (owner_id);
CREATE INDEX ON ai_jobs (deadline_at) WHERE status IN ('queued', 'running');
CREATE INDEX ON ai_jobs (created_at) WHERE status = 'succeeded' AND downloaded_at IS NULL;

-- UNLOGGED keeps photos out of the write-ahead log, and so out of replicas and WAL archives.
-- A crash empties the table; the affected jobs are refunded.
CREATE UNLOGGED TABLE ai_job_images (
  job_id uuid NOT NULL REFERENCES ai_jobs ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('upload', 'result')),
  jpeg bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (job_id, kind)
);
-- EXTERNAL skips compression, which cannot shrink a JPEG.
ALTER TABLE ai_job_images ALTER COLUMN jpeg SET STORAGE EXTERNAL;

-- Jobs that are still charged but can no longer deliver a result, with the error that ends each.
CREATE VIEW expired_ai_jobs AS
  SELECT id, 'timeout' AS error
  FROM ai_jobs
  WHERE status IN ('queued', 'running') AND deadline_at <= now()
  UNION ALL
  SELECT id, 'result_expired' AS error
  FROM ai_jobs
  WHERE status = 'succeeded'
    AND downloaded_at IS NULL
    AND NOT EXISTS (SELECT FROM ai_job_images WHERE job_id = ai_jobs.id AND kind = 'result');

CREATE TABLE ai_job_reports (
  job_id uuid PRIMARY KEY REFERENCES ai_jobs ON DELETE CASCADE,
  reason text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
