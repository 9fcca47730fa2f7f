import { randomUUID } from 'node:crypto';
import { pressButton } from '../support/buttons';
import { captureQueryStates } from '../support/captureQueryStates';
import { captureScreen } from '../support/captureScreen';
import { expect, openLink, test } from '../support/fixtures';
import { buildGrid, sendChallenge, sendMove, startGame } from '../support/games';
import { longestName } from '../support/longestTexts';
import { makeFriends } from '../support/social';
import { createUser } from '../support/users';

/** The 42 moves of a game of four in a row that fills the grid without a line. */
const drawnColumns = '122331160531334304646406626212505125055044';

test('a draw against the longest name', async ({ createMember }) => {
  const maya = await createMember('Maya Okafor');
  const opponent = await createUser(longestName);
  await makeFriends(maya, opponent);
  const board = buildGrid(drawnColumns.slice(0, -1));
  const gameId = await startGame(maya, opponent, 'fourInARow', { board });
  await openLink(maya.page, `/games/${gameId}`);

  await sendMove(opponent, gameId, { column: Number(drawnColumns.at(-1)) });
  await expect(maya.page.getByText('It’s a draw')).toBeVisible();
  await captureScreen(maya.page, 'games-draw');

  await sendChallenge(opponent, maya, 'fourInARow');
  await expect(maya.page.getByText(/wants a rematch$/)).toBeVisible();
  await captureScreen(maya.page, 'games-rematch-offered');

  await startGame(maya, opponent, 'backgammon', {});
  await pressButton(maya.page, 'All games');
  await expect(maya.page.getByText('Your games')).toBeVisible();
  await captureScreen(maya.page, 'games-lobby-longest-name');
});

test('an abandoned game against a right-to-left name', async ({ createMember }) => {
  const maya = await createMember('Maya Okafor');
  const { page, context } = maya;
  const opponent = await createUser('نور حداد ⚽');
  await makeFriends(maya, opponent);
  const { id } = await sendChallenge(opponent, maya, 'penaltyShootout');
  await openLink(page, `/games/${id}`);
  await expect(page.getByRole('heading', { name: /challenges you/ })).toBeVisible();
  await captureScreen(page, 'games-challenge-right-to-left');

  await pressButton(page, 'Accept');
  await pressButton(page, 'Resign');
  await page.getByRole('dialog').getByRole('button', { name: 'Resign' }).click();
  await expect(page.getByRole('heading', { name: 'No result' })).toBeVisible();
  await captureScreen(page, 'games-abandoned');

  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, 'games-board-offline');
});

test('no friend to challenge', async ({ createMember }) => {
  const { page } = await createMember('Maya Okafor', { route: '/games' });
  await pressButton(page, 'Challenge a friend: Backgammon');
  await expect(page.getByText('No friends yet')).toBeInViewport();
  await captureScreen(page, 'games-friend-picker-empty');

  await openLink(page, `/games/${randomUUID()}`);
  await expect(page.getByText('This game is no longer available.')).toBeVisible();
  await captureScreen(page, 'games-unavailable');

  await openLink(page, `/games?opponentId=${(await createUser('Leo Brandt')).user.id}`);
  await expect(page.getByText('Friends only')).toBeVisible();
  await captureScreen(page, 'games-challenge-stranger');
});

test('query states of games-lobby', ({ member }) =>
  captureQueryStates(member, 'games-lobby', /^\/game-lobby$/, () =>
    openLink(member.page, '/games'),
  ));

test('query states of games-board', ({ member }) =>
  captureQueryStates(member, 'games-board', /^\/games\//, () =>
    openLink(member.page, `/games/${randomUUID()}`),
  ));
