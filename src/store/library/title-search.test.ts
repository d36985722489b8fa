import { createTestDrawing } from '../../../test/store/stored-drawings';
import { searchEntries } from './title-search';

test.each([
  ['  HOMEWORK ', ['Homework 4.2']],
  ['4.2 home', ['Homework 4.2']],
  ['geometrie', ['Géométrie']],
  ["heron's", ['Heron’s formula']],
  ['(', []],
])('searching for %j finds %j', (query, expectedTitles) => {
  const entries = ['Homework 4.2', 'Géométrie', 'Heron’s formula'].map((title) =>
    createTestDrawing({ title }),
  );
  expect(searchEntries(entries, query).map(({ title }) => title)).toEqual(expectedTitles);
});
