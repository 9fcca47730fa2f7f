import '../../../core/i18n';
import { render, screen } from '@testing-library/react-native';
import { ComposerBar } from './ComposerBar';

function renderComposer(value: string) {
  render(
    <ComposerBar
      label="Message"
      value={value}
      maxLength={2_000}
      onChangeText={jest.fn()}
      onSend={jest.fn()}
    />,
  );
  return screen.getByRole('button', { name: 'Send' });
}

it('counts 2,000 emoji as 2,000 characters and allows sending them', () => {
  expect(renderComposer('🔥'.repeat(2_000))).toBeEnabled();
  expect(screen.getByText('2,000 / 2,000')).toBeOnTheScreen();
});

it.each([
  ['text over the limit', '🔥'.repeat(2_001)],
  ['whitespace', ' \n '],
])('refuses to send %s', (_, value) => {
  expect(renderComposer(value)).toBeDisabled();
});
