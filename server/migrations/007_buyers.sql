-- The ids that devices attach to store purchases. A merge moves them to the account.
CREATE TABLE buyers (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES owners ON DELETE CASCADE,
  used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON buyers (owner_id);

-- The start of a device's latest transaction. The sweep of unused owners reads it.
ALTER TABLE owners ADD COLUMN used_at timestamptz NOT NULL DEFAULT now();

ALTER TABLE purchases
  -- The hash of Play's order id or Apple's transaction id. Null for earlier purchases.
  ADD COLUMN order_hash text,
  ADD COLUMN refunded_share double precision NOT NULL DEFAULT 0
    CHECK (refunded_share BETWEEN 0 AND 1);
UPDATE purchases SET refunded_share = 1 WHERE is_refunded;
ALTER TABLE purchases DROP COLUMN is_refunded;
CREATE INDEX ON purchases (order_hash);
