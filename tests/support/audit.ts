import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

export function filesIn(dataDir) {
  const media = join(dataDir, 'media');
  if (!existsSync(media)) return [];
  return readdirSync(media, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort();
}

const MONEY_RULES = {
  'a balance differs from its ledger': `select id from users u where subject is not null
    and balance <> (select coalesce(sum(delta), 0) from ledger where user_id = u.id)`,
  'a balance went below zero': `select id from (select id, sum(delta) over (partition by user_id order by position) as balance
    from ledger where user_id is not null) steps where balance < 0`,
  'an action lacks its one spend': `select a.id from actions a join users u on u.id = a.user_id where u.subject is not null
    and (select array_agg(-delta) from ledger where action_id = a.id and reason = 'spend') is distinct from array[cost]`,
  'a spend has no action': `select id from ledger where reason = 'spend' and user_id is not null
    and not exists (select from actions where id = action_id)`,
  'a spend has neither a result nor exactly one refund': `select a.id from actions a join users u on u.id = a.user_id
    where u.subject is not null and (select array_agg(delta) from ledger where action_id = a.id and reason = 'refund')
    is distinct from case when state in ('pending', 'done') or (state = 'stopped' and delivered) then null else array[cost] end`,
  'a charged reply is empty': `select m.id from messages m join actions a on a.id = turn_id where role = 'assistant' and text = ''
    and state <> 'pending' and not exists (select from ledger where action_id = a.id and reason = 'refund')`,
  'an image and its charge disagree': `select id from images join actions using (id) where (state = 'done') <> (file_id is not null)`,
  'purchases and their ledger rows disagree': `select 1 as id where (select coalesce(sum(credits), 0) from purchases)
    <> (select coalesce(sum(delta), 0) from ledger where reason = 'purchase')`,
};

const REST_RULES = {
  'work is still running': `select id from actions where state = 'pending'`,
  'a deleted account is not purged': `select id from users where subject is null`,
  'a deleted chat is not purged': `select id from conversations where user_id is null`,
  'a loose file is not removed': `select file_id as id from loose_files`,
  'a Play purchase is not consumed': `select id from play_consumptions`,
};

async function broken(rules, sql) {
  const faults = [];
  for (const [rule, text] of Object.entries(rules)) faults.push(...(await sql(text)).map(({ id }) => `${rule}: ${id}`));
  return faults;
}

/** What must hold at every moment, checked in plain SQL and with none of the server's code. */
export const auditMoney = (sql) => broken(MONEY_RULES, sql);

/** What must also hold once the server has nothing left to do. */
export async function auditAtRest(sql, dataDir) {
  const owned = await sql('select file_id from images where file_id is not null');
  const wanted = new Set(owned.flatMap(({ file_id }) => [`${file_id}.file`, `${file_id}.thumbnail`]));
  const present = new Set(filesIn(dataDir));
  return [
    ...(await auditMoney(sql)),
    ...(await broken(REST_RULES, sql)),
    ...[...present].filter((name) => !wanted.has(name)).map((name) => `a file is orphaned: ${name}`),
    ...[...wanted].filter((name) => !present.has(name)).map((name) => `a file is lost: ${name}`),
  ];
}
