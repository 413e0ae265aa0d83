-- A used code stays until it expires, so that its client can repeat a request whose response was
-- lost. Ending the session that the code created deletes the code.
ALTER TABLE sign_in_codes
  ADD COLUMN client_hash text,
  ADD COLUMN token_hash text REFERENCES sessions ON DELETE CASCADE;
CREATE INDEX ON sign_in_codes (token_hash);
