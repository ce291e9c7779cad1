CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  estate_id uuid NOT NULL REFERENCES estates,
  title text NOT NULL CHECK (btrim(title) <> ''),
  -- Lists carry the body so that notices open offline; the limit keeps a page within the phone's cache.
  body_markdown text NOT NULL CHECK (char_length(body_markdown) <= 50000),
  pinned boolean NOT NULL DEFAULT false,
  posted_at timestamptz NOT NULL DEFAULT now() CHECK (isfinite(posted_at)),
  expires_at timestamptz CHECK (isfinite(expires_at))
);
CREATE INDEX notices_estate_index ON notices (estate_id, pinned DESC, posted_at DESC, id DESC);

CREATE TABLE notice_reads (
  notice_id uuid NOT NULL REFERENCES notices ON DELETE CASCADE,
  resident_id uuid NOT NULL REFERENCES residents ON DELETE CASCADE,
  read_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (resident_id, notice_id)
);
CREATE INDEX notice_reads_notice_id_index ON notice_reads (notice_id);
