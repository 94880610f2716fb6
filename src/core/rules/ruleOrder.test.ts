import { createRule } from '../../../test/support/configuration/createRule';
import { groupRules, moveRule } from './ruleOrder';

const rules = [
  createRule({ id: 'a', urlPattern: '*/receiving*' }),
  createRule({ id: 'b', urlPattern: '*/receiving*' }),
  createRule({ id: 'c', urlPattern: '*' }),
  createRule({ id: 'd', urlPattern: '*/receiving*' }),
];

test('starts a new group when a pattern recurs after another', () => {
  expect(groupRules(rules).map(({ isFirstInGroup }) => isFirstInGroup)).toEqual([
    true,
    false,
    true,
    true,
  ]);
});

test.each([
  [0, 'bacd'],
  [2, 'acbd'],
  [-1, 'bacd'],
  [9, 'acdb'],
])('moves a rule to index %d', (targetIndex, expected) => {
  expect(moveRule(rules, 'b', targetIndex).join('')).toBe(expected);
});
