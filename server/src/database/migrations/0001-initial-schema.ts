import { sql, type Migration } from 'kysely';

// Timestamps have millisecond precision, so that a JavaScript Date in a cursor identifies a row exactly.
const STATEMENTS = sql`
  create table members (
    id uuid primary key default gen_random_uuid(),
    username text unique,
    nickname text,
    password_hash text,
    status text not null default 'active' check (status in ('active', 'deleted')),
    created_at timestamptz(3) not null default now(),
    constraint members_erased_when_deleted
      check (num_nonnulls(username, nickname, password_hash) = case status when 'active' then 3 else 0 end)
  );

  create table sessions (
    token_hash bytea primary key,
    member_id uuid not null references members,
    expires_at timestamptz(3) not null
  );
  create index sessions_by_member on sessions (member_id);
  create index sessions_by_expiry on sessions (expires_at);

  create table shares (
    id uuid primary key default gen_random_uuid(),
    member_id uuid not null references members,
    birds jsonb not null,
    public_text text not null,
    status text not null default 'pending' check (status in ('pending', 'approved', 'rejected', 'deleted')),
    like_count integer not null default 0 check (like_count >= 0),
    created_at timestamptz(3) not null default now(),
    reviewed_at timestamptz(3),
    constraint shares_erased_when_deleted check (status <> 'deleted' or (birds = '[]' and public_text = '')),
    constraint shares_dated_when_approved check (status <> 'approved' or reviewed_at is not null)
  );
  create index shares_by_member on shares (member_id, created_at, id);
  create index shares_approved on shares (reviewed_at, id) where status = 'approved';
  create index shares_pending on shares (created_at, id) where status = 'pending';

  create table likes (
    member_id uuid not null references members,
    share_id uuid not null references shares on delete cascade,
    created_at timestamptz(3) not null default now(),
    primary key (share_id, member_id)
  );
  create index likes_by_member on likes (member_id);

  create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid references members,
    share_id uuid not null references shares on delete cascade,
    reason text not null check (reason in ('spam', 'abusive', 'wrong_content', 'other')),
    resolved boolean not null default false,
    created_at timestamptz(3) not null default now(),
    unique (share_id, reporter_id)
  );
  create index reports_by_reporter on reports (reporter_id);
  create index reports_open on reports (share_id) where not resolved;

  create table blocks (
    blocker_id uuid not null references members,
    blocked_member_id uuid not null references members check (blocked_member_id <> blocker_id),
    created_at timestamptz(3) not null default now(),
    primary key (blocker_id, blocked_member_id)
  );
  create index blocks_by_blocked_member on blocks (blocked_member_id);

  create table rate_limit_counters (
    subject_hash bytea not null,
    name text not null,
    scope_hash bytea not null,
    attempt_count integer not null,
    expires_at timestamptz(3) not null,
    primary key (subject_hash, name, scope_hash)
  );
  create index rate_limit_counters_by_expiry on rate_limit_counters (expires_at);

  create table moderators (
    id uuid primary key default gen_random_uuid(),
    username text not null unique,
    password_hash text,
    created_at timestamptz(3) not null default now()
  );

  create table moderator_sessions (
    token_hash bytea primary key,
    moderator_id uuid not null references moderators,
    expires_at timestamptz(3) not null
  );

  -- The log holds ids and no text. member_id and share_id are not foreign keys, because entries outlive their subjects.
  create table audit_log (
    id integer primary key generated always as identity,
    moderator_id uuid not null references moderators,
    action text not null check (action in ('approve', 'reject', 'take_down', 'dismiss_reports', 'remove_member')),
    member_id uuid not null,
    share_id uuid,
    created_at timestamptz(3) not null default now()
  );
`;

export const initialSchema: Migration = {
  async up(database) {
    await STATEMENTS.execute(database);
  },
};
