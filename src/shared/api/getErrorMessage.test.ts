import { onlineManager } from '@tanstack/react-query';
import '../../core/i18n';
import { ApiError, type ApiErrorCode } from './apiError';
import { getErrorMessage } from './getErrorMessage';

const createError = (code: ApiErrorCode) => new ApiError({ code, message: 'technical text' });

afterEach(() => onlineManager.setOnline(true));

it('words a shared code', () => {
  expect(getErrorMessage(createError('notFound'))).toBe('This is no longer available.');
});

it("words a code from another module's strings", () => {
  expect(getErrorMessage(createError('imageTooLarge'))).toMatch(/10 MB/);
});

it('says that the device is offline', () => {
  onlineManager.setOnline(false);

  expect(getErrorMessage(createError('network'))).toMatch(/^You're offline/);
});

it.each([createError('internal'), new Error('technical text')])(
  'hides the technical text of %p',
  (error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Try again in a moment.');
  },
);
