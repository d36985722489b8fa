import { createCopyTitle, createDefaultTitle, getTitleError } from './title';

test.each([
  ['', 'Enter a title'],
  [' \n ', 'Enter a title'],
  ['a'.repeat(61), 'Use at most 60 characters'],
  [` ${'a'.repeat(60)} `, null],
  ['📐'.repeat(60), null],
])('the error of the title %j is %j', (title, expectedError) => {
  expect(getTitleError(title)).toBe(expectedError);
});

test.each([
  [[], 'Untitled 1'],
  [['Untitled 6', 'Washer', 'Untitled 2', 'Untitled 9 copy'], 'Untitled 7'],
])('the default title after %j is %j', (titles, expectedTitle) => {
  expect(createDefaultTitle(titles)).toBe(expectedTitle);
});

test('a second copy is numbered', () => {
  expect(createCopyTitle('Washer', new Set(['Washer copy']))).toBe('Washer copy 2');
});

test('the copy of a longest title stays within the limit', () => {
  expect(createCopyTitle('📐'.repeat(60), new Set())).toBe(`${'📐'.repeat(55)} copy`);
});
