import { fireEvent, render, screen } from '@testing-library/react-native';
import '@/contexts/language';
import { ChangeView } from './change-view';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const LOGO = { prompt: 'A tea shop', style: 'logo', size: '1024x1024', transparent: true };
const action = { cost: 4, balance: 30, online: true, busy: false };

function show(image, draft) {
  const handlers = { onChange: jest.fn(), onSend: jest.fn(), onBack: jest.fn() };
  const original = { state: 'ready', value: image };
  render(<ChangeView original={original} pictureUri="file:///logo.png" draft={draft} action={action} {...handlers} />);
  return handlers;
}
const checkedGround = () => screen.queryByTestId('checked-ground', { includeHiddenElements: true });

test('a transparent logo shows on checks, and stays transparent unless told otherwise', () => {
  const { onChange, onSend } = show(LOGO, { prompt: 'Make it green' });
  expect(checkedGround()).toHaveStyle({ position: 'absolute' });
  expect(screen.getByRole('radio', { name: 'Transparent' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: 'Solid background' }));
  expect(onChange).toHaveBeenCalledWith({ transparent: false });
  fireEvent.press(screen.getByRole('button', { name: 'Change · 4 credits' }));
  expect(onSend).toHaveBeenCalledTimes(1);
});

test('any other picture has no checks and no choice of background', () => {
  show({ ...LOGO, style: 'anime', transparent: false }, { prompt: '' });
  expect(screen.getByLabelText('A tea shop')).toBeTruthy();
  expect([checkedGround(), screen.queryByRole('radio')]).toEqual([null, null]);
});
