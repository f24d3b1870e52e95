const SHOWN = "'00000000-0000-0000-0000-000000000000'";

const VERSION_RULES = {
  'a group does not have exactly one version in its place': `select version_group as id from own
    where version_group is not null group by 1 having count(distinct turn_id) filter (where hidden_with <> turn_id) <> 1`,
  'a hidden message cannot be stepped to': `select id from own where hidden_with <> ${SHOWN} and not exists
    (select from own head where head.turn_id = own.hidden_with and head.hidden_with = head.turn_id and head.version_group is not null)`,
};

/** Every version of a user's can be reached, and each question has the photos that it was sent with. */
export async function checkChats({ client, turns }, sql) {
  const own = `with own as (select m.* from messages m join conversations c on c.id = conversation_id
    where user_id = '${client.id}')`;
  const faults = [];
  for (const [rule, text] of Object.entries(VERSION_RULES))
    faults.push(...(await sql(`${own} ${text}`)).map(({ id }) => `${rule}: ${id}`));

  const questions =
    await sql(`${own} select id, array(select p.id::text from question_photos p where message_id = own.id)
    as photo_ids from own where role = 'user'`);
  for (const { id, photo_ids: stored } of questions) {
    const sent = turns.find((turn) => turn.id === id)?.photoIds ?? [];
    if (String(stored) !== String(sent)) faults.push(`a question's photos changed: ${id}`);
  }
  return faults;
}
