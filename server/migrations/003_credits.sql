-- A row outlives its owner, so that a store transaction credits once, ever.
CREATE TABLE purchases (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  store text NOT NULL CHECK (store IN ('app_store', 'play_store')),
  transaction_hash text NOT NULL,
  owner_id uuid REFERENCES owners ON DELETE SET NULL,
  -- Null until the purchase is credited: a store's refund can arrive before the receipt.
  credited_at timestamptz,
  pack_id text,
  credit_count integer NOT NULL DEFAULT 0,
  is_sandbox boolean NOT NULL DEFAULT false,
  is_refunded boolean NOT NULL DEFAULT false,
  -- The store's timestamp of the latest refund or reversal, which can arrive out of order.
  refund_changed_at timestamptz,
  UNIQUE (store, transaction_hash)
);
CREATE INDEX ON purchases (owner_id);
CREATE INDEX ON purchases (credited_at) WHERE is_sandbox;

CREATE TABLE credit_ledger (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
  delta integer NOT NULL CHECK (delta <> 0),
  reason text NOT NULL CHECK (reason IN ('purchase', 'spend', 'refund')),
  job_id uuid REFERENCES ai_jobs ON DELETE CASCADE,
  purchase_id bigint REFERENCES purchases,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (num_nonnulls(job_id, purchase_id) = 1),
  UNIQUE (job_id, reason),
  UNIQUE (purchase_id, reason)
);
CREATE INDEX ON credit_ledger (owner_id, id) INCLUDE (delta);
