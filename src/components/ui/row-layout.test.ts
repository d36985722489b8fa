import { RowLayout } from './row-layout';

const ROWS = [{ key: 'a' }, { key: 'b' }, { key: 'c' }];

test('an unmeasured row has the estimated height', () => {
  expect(new RowLayout(50).getItemLayout(ROWS, 2)).toEqual({ index: 2, offset: 100, length: 50 });
});

test('a row that grows moves the rows below it', () => {
  const layout = new RowLayout(50);
  layout.getItemLayout(ROWS, 2);
  layout.setHeight('a', 300);
  expect(layout.getItemLayout(ROWS, 2).offset).toBe(350);
});

test('a height follows its row to another index', () => {
  const layout = new RowLayout(50);
  layout.setHeight('b', 300);
  layout.getItemLayout(ROWS, 0);
  expect(layout.getItemLayout(ROWS.slice(1), 0).length).toBe(300);
});
