import { splitWidth } from './summary-layout';

test('two short results get equal cells', () => {
  expect(splitWidth(280, 40, 120)).toEqual([140, 140]);
});

test('a long result takes the width that a short one leaves free', () => {
  expect(splitWidth(280, 40, 180)).toEqual([100, 180]);
});

test('a very long result leaves the other cell its required width', () => {
  expect(splitWidth(280, 500, 90)).toEqual([190, 90]);
});

test('two long results get equal cells', () => {
  expect(splitWidth(280, 200, 300)).toEqual([140, 140]);
});
