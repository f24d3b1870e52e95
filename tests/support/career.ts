import { STATEMENTS } from '../../services/contract/personality.values';
import { uuid } from './client';

/** Answers that lean clearly toward each letter of a type. */
export const answersFor = (type: string) =>
  STATEMENTS.map(({ axis, key }) => {
    const leansHigh = [...axis].some((letter) => type.includes(letter) && 'ENFP'.includes(letter));
    return 3 + (leansHigh ? key : -key);
  });

export async function takeTest(user, type = 'INTJ') {
  return (await user.call('POST', '/personality', { id: uuid(), answers: answersFor(type) })).body;
}
