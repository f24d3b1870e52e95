import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { i18n } from '@/services/i18n';
import { LedgerRow } from './ledger-row';

const DATE = 'Mar 4, 2027 · 3:30 PM';
const refund = { delta: 4, reason: 'refund', action: 'image' };

test.each([
  [{ ...refund, outcome: 'failed', failureReason: 'timeout' }, 'Refund for an image', 'Failed · It took too long.'],
  [{ ...refund, outcome: 'failed', failureReason: 'sunspots' }, 'Refund for an image', 'Failed'],
  [{ ...refund, outcome: 'blocked' }, 'Refund for an image', 'Blocked'],
  [{ ...refund, action: 'hologram', outcome: 'evaporated' }, 'Refund', ''],
  [{ delta: -9, reason: 'spend', action: 'hologram' }, 'Credits spent', ''],
  [{ delta: -9, reason: 'spend', action: null }, 'Credits spent', ''],
  [{ delta: 5, reason: 'lottery' }, 'Credits added', ''],
  [{ delta: -5, reason: 'tithe', note: 'Sorry' }, 'Credits taken', 'Sorry'],
])('%j reads as %s', (entry, title, why) => {
  render(
    <I18nextProvider i18n={i18n}>
      <LedgerRow entry={{ createdAt: '2027-03-04T15:30:00', ...entry }} />
    </I18nextProvider>,
  );
  expect(screen.getByText(title)).toBeTruthy();
  expect(screen.getByText(`${why} ${DATE}`.trim())).toBeTruthy();
});
