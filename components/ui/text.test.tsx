import { render, screen } from '@testing-library/react-native';
import { Run, Text } from './text';

test.each([
  ['iPhone 15 لا يشحن بعد التحديث', '\u200F'],
  ['سلام is the word for peace', '\u200E'],
  ['لا يشحن الهاتف', ''],
  ['A plain title', ''],
])('a phone is told the direction of %j only where its first letter misleads', (title, mark) => {
  render(
    <Text typed>
      <Run>{title}</Run>
    </Text>,
  );
  expect(screen.root).toHaveTextContent(mark + title);
});

test('text that can be copied gets no mark', () => {
  render(
    <Text typed selectable>
      iPhone 15 لا يشحن بعد التحديث
    </Text>,
  );
  expect(screen.root).toHaveTextContent(/^iPhone/);
});
