CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    google_subject text NOT NULL UNIQUE
);

CREATE TABLE spent_nonces (
    nonce text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

-- json rather than jsonb: the relay never looks inside, and jsonb refuses some text that a name can hold.
CREATE TABLE broadcasts (
    id text PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    game_id text NOT NULL,
    status text NOT NULL DEFAULT 'live' CHECK (status IN ('live', 'stopped', 'ended')),
    details json NOT NULL,
    details_mark text NOT NULL DEFAULT '',
    -- The last entry, and the coach's fingerprint of the journal up to it.
    seq integer NOT NULL DEFAULT 0,
    journal_mark text NOT NULL DEFAULT '',
    journal_bytes integer NOT NULL DEFAULT 0,
    -- Counts restarts of the journal.
    epoch integer NOT NULL DEFAULT 1,
    -- Counts the sockets that have opened the broadcast. Only the latest may write.
    turn integer NOT NULL DEFAULT 0,
    -- Counts every change that spectators can see.
    revision integer NOT NULL DEFAULT 1,
    last_entry_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (owner_id, game_id)
);

CREATE TABLE entries (
    broadcast_id text NOT NULL REFERENCES broadcasts ON DELETE CASCADE,
    seq integer NOT NULL,
    event json NOT NULL,
    PRIMARY KEY (broadcast_id, seq)
);

-- Who is connected to each API process. A row that its process stops renewing no longer counts.
CREATE TABLE attendance (
    broadcast_id text NOT NULL REFERENCES broadcasts ON DELETE CASCADE,
    process_id uuid NOT NULL,
    viewers integer NOT NULL,
    coaches integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (broadcast_id, process_id)
);

CREATE TABLE cheers (
    broadcast_id text NOT NULL REFERENCES broadcasts ON DELETE CASCADE,
    cheer text NOT NULL,
    total integer NOT NULL,
    PRIMARY KEY (broadcast_id, cheer)
);

-- The doorbell: tells every API process which broadcast to read again. It rings on commit, whoever made the change.
CREATE FUNCTION ring_doorbell() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('broadcast_changed', OLD.id || ' ' || (OLD.revision + 1));
    RETURN NULL;
END
$$;

CREATE TRIGGER doorbell AFTER UPDATE OF revision OR DELETE ON broadcasts FOR EACH ROW EXECUTE FUNCTION ring_doorbell();
