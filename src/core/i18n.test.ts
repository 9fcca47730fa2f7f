import { t } from 'i18next';
import './i18n';

it('interpolates markup characters unchanged', () => {
  expect(t('friends:unfriendTitle', { name: '<Tom & Jo>' })).toBe('Unfriend <Tom & Jo>?');
});

it('isolates a right-to-left value, in a sentence that stays left-to-right', () => {
  expect(t('friends:respondTitle', { name: 'ليلى' })).toBe(
    '\u200e\u2068ليلى\u2069 wants to be friends',
  );
});
