import { fireEvent, render, screen } from '@testing-library/react-native';
import '@/contexts/language';
import { Composer } from './composer';

function show(text, available = true) {
  const chat = { activity: 'idle', send: jest.fn(), stop: jest.fn() };
  const onChange = jest.fn();
  render(<Composer draft={{ text, mode: null }} onChange={onChange} chat={chat} available={available} />);
  return { ...chat, onChange, box: screen.getByLabelText('Message') };
}

test('on a phone, Return adds a line and sends nothing', () => {
  const { box, send } = show('Hello');
  fireEvent(box, 'keyPress', { nativeEvent: { key: 'Enter' } });
  fireEvent(box, 'submitEditing');
  expect([box.props.multiline, send.mock.calls]).toEqual([true, []]);
});

test('4,001 characters stay in the box with a counter, and 4,000 emoji can be sent', () => {
  const { box } = show('x'.repeat(4001));
  expect([box.props.value.length, box.props.maxLength]).toEqual([4001, undefined]);
  expect(screen.getByText('Too long: 4001 / 4000 characters')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  show('🦊'.repeat(4000));
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('a chip changes only the mode', () => {
  const { onChange, send } = show('My draft');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Essay' }));
  expect([onChange.mock.calls, send.mock.calls]).toEqual([[[{ mode: 'essay' }]], []]);
});
