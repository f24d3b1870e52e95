import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import '@/contexts/language';
import { Sheet } from './sheet';

test('an option that opens a picker waits on iOS until the sheet is gone', () => {
  const run = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
      <Sheet content={{ title: 'Photos', options: [{ label: 'Camera', presents: true, run }] }} onClose={() => {}} />
    </SafeAreaInsetsContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Camera' }));
  if (Platform.OS === 'ios') {
    expect(run).not.toHaveBeenCalled();
    fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
  }
  expect(run).toHaveBeenCalledTimes(1);
});
