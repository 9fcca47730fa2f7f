import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ErrorText } from './ErrorText';

it('announces an error to a screen reader when it appears', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { rerender } = render(<ErrorText />);

  rerender(<ErrorText message="Enter a title" />);

  expect(announce.mock.calls).toEqual([['Enter a title']]);
});
