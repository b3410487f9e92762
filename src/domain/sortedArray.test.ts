import fc from 'fast-check';
import { compareStrings, findPartitionIndex, insertSorted } from './sortedArray';

const compareNumbers = (first, second) => first - second;
const numbers = fc.array(fc.nat(20), { maxLength: 30 });
const sortedNumbers = numbers.map((items) => items.sort(compareNumbers));

it('orders strings by code unit, whatever the locale', () => {
  expect(['b', 'ä', 'B', 'a'].sort(compareStrings)).toEqual(['B', 'a', 'b', 'ä']);
});

it('finds the partition index that a linear scan finds', () => {
  const property = fc.property(sortedNumbers, fc.nat(21), (items, limit) => {
    const isBefore = (item) => item < limit;

    expect(findPartitionIndex(items, isBefore)).toBe(items.filter(isBefore).length);
  });

  fc.assert(property, { seed: 1 });
});

it('inserts into the order that a plain sort gives', () => {
  const property = fc.property(sortedNumbers, numbers, (items, newItems) => {
    const expected = [...items, ...newItems].sort(compareNumbers);

    expect(insertSorted(items, newItems, compareNumbers)).toEqual(expected);
  });

  fc.assert(property, { seed: 1 });
});

it('does not mutate its arguments', () => {
  const items = [1, 4];
  const newItems = [3, 2];

  insertSorted(items, newItems, compareNumbers);

  expect({ items, newItems }).toEqual({ items: [1, 4], newItems: [3, 2] });
});

it('returns the same array when there is nothing to insert', () => {
  const items = [1, 2];

  expect(insertSorted(items, [], compareNumbers)).toBe(items);
});
