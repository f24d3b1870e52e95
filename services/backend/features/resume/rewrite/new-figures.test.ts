import { expect, test } from 'vitest';
import { newFigures } from './new-figures';

test.each([
  ['Led a team', 'Led a team of 12, and cut costs by 30%', ['12', '30%']],
  ['Led 5 people', 'Led 5 people, and grew sales 5%', ['5%']],
  ['Saved $1.5M', 'Saved $15M, or 1.5 m', ['15M', '1.5']],
  ['Served 1,200 guests', 'Served 1200 guests, then 1 200, then 120', ['120']],
  ['Led five people', 'Led 5 people and doubled sales for six years', ['doubled', 'six']],
  ['خفضت التكلفة ٤٠٪', 'خفضت التكلفة 40% في ٣ سنوات', ['٣']],
  ['拥有八年经验', '拥有八年经验，带领十二人，服务３万读者', ['十二', '３万']],
  ['😀 2019, 2020', '😀 From 2019 to 2020, 7 times', ['7']],
])('%s → %s', (before, after, figures) => {
  expect(newFigures(before, after).map(({ start, end }) => after.slice(start, end))).toEqual(figures);
});
