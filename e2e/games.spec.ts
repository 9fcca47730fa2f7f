import type { Page } from '@playwright/test';
import { pressButton } from './support/buttons';
import { expect, type Member, openLink, openTab, test as base } from './support/fixtures';
import {
  arrangeGame,
  buildGrid,
  buildKicks,
  buildSide,
  moveChecker,
  startGame,
} from './support/games';
import { makeFriends } from './support/social';

const test = base.extend<{ friends: [Member, Member] }>({
  friends: async ({ createMember }, use) => {
    const [maya, leo] = await Promise.all([
      createMember('Maya Okafor'),
      createMember('Leo Brandt'),
    ]);
    await makeFriends(maya, leo);
    await Promise.all([maya, leo].map(({ page }) => openTab(page, 'Feed')));
    await use([maya, leo]);
  },
});

async function openGame(members: Member[], gameId: string): Promise<void> {
  await Promise.all(members.map(({ page }) => openLink(page, `/games/${gameId}`)));
}

async function getActiveGameId({ api }: Member): Promise<string> {
  return (await api.get('/game-lobby')).activeGames[0].id;
}

async function expectWin(winner: Member, loser: Member): Promise<void> {
  await expect(winner.page.getByRole('heading', { name: 'You won!' })).toBeVisible();
  await expect(winner.page.getByText('+20 points')).toBeVisible();
  await expect(loser.page.getByRole('heading', { name: /^\w+ won$/ })).toBeVisible();
  expect((await winner.api.get('/me')).points).toBe(winner.user.points + 20);
  expect((await loser.api.get('/me')).points).toBe(loser.user.points);
}

/** Resolves with the dice that are on the board together with the pass banner. */
async function waitForPassBanner(page: Page): Promise<number> {
  const diceCount = await page.waitForFunction(
    () =>
      document.body.innerText.includes('No legal move — pass') &&
      document.querySelectorAll('[aria-label^="Die: "]').length,
    undefined,
    { polling: 50 },
  );
  return Number(await diceCount.jsonValue());
}

test('acceptance 12: with no legal move the pass banner shows and the turn moves to the opponent', async ({
  friends: [maya, leo],
}) => {
  // Leo is on the bar against a closed home board, so no roll of his can be played.
  const closedBoard = buildSide({ 1: 2, 2: 2, 3: 2, 4: 2, 5: 2, 6: 2, 18: 3 });
  const board = { sides: [closedBoard, buildSide({ 25: 1, 1: 14 })], turnSeat: 0, dice: [2, 1] };
  await openGame([maya, leo], await startGame(maya, leo, 'backgammon', { board }));
  await expect(leo.page.getByRole('img', { name: 'Bar, 1 of yours' })).toBeVisible();
  await moveChecker(maya.page, 18, 16);
  await moveChecker(maya.page, 18, 17);

  const [diceCounts] = await Promise.all([
    Promise.all([maya.page, leo.page].map(waitForPassBanner)),
    pressButton(maya.page, 'Confirm'),
  ]);

  expect(Math.min(...diceCounts)).toBeGreaterThanOrEqual(2);
  await expect(maya.page.getByText(/^Your move: \d and \d$/)).toBeVisible();
  await expect(leo.page.getByText('No legal move — pass')).toBeHidden();
  await expect(leo.page.getByText(/timeouts$/)).toBeHidden();
});

test('two friends finish a game of backgammon that began with a challenge', async ({
  friends: [maya, leo],
}) => {
  await Promise.all([maya, leo].map(({ page }) => pressButton(page, 'Games')));
  await pressButton(maya.page, 'Challenge a friend: Backgammon');
  await pressButton(maya.page, 'Challenge Leo Brandt');
  await expect(maya.page.getByRole('heading', { name: 'Waiting for Leo' })).toBeVisible();
  await pressButton(leo.page, 'Accept');
  await expect(maya.page.getByText('167 pips')).toHaveCount(2);

  const sides = [buildSide({ 2: 1, 1: 1 }), buildSide({ 13: 15 })];
  await arrangeGame(await getActiveGameId(maya), { board: { sides, turnSeat: 0, dice: [2, 1] } });
  await expect(leo.page.getByRole('img', { name: 'Point 24, 1 of theirs' })).toBeVisible();
  await moveChecker(maya.page, 2, 'off');
  await moveChecker(maya.page, 1, 'off');
  await pressButton(maya.page, 'Confirm');

  await expectWin(maya, leo);
});

test('two friends finish a shoot-out in sudden death', async ({ friends: [maya, leo] }) => {
  const board = buildKicks('GGGGSSGGGG');
  await openGame([maya, leo], await startGame(maya, leo, 'penaltyShootout', { board }));
  await expect(maya.page.getByText('Sudden death')).toBeVisible();

  await pressButton(maya.page, 'Shoot left');
  await pressButton(leo.page, 'Dive left');
  await pressButton(leo.page, 'Shoot centre');
  await pressButton(maya.page, 'Dive right');

  await expectWin(leo, maya);
  await expect(leo.page.getByText('5 – 4')).toBeVisible();
});

test('two strangers meet in the queue, finish four in a row and start a rematch', async ({
  createMember,
}) => {
  const [maya, leo] = await Promise.all([
    createMember('Maya Okafor', { route: '/games', permissions: ['notifications'] }),
    createMember('Leo Brandt', { route: '/games' }),
  ]);
  await pressButton(maya.page, 'Quick match: Four in a row');
  await expect(maya.page.getByText(/^Finding an opponent/)).toBeVisible();
  await pressButton(maya.page, 'Back');
  await Promise.all([
    pressButton(maya.page, /^System notification: Your game of four in a row/),
    pressButton(leo.page, 'Quick match: Four in a row'),
  ]);

  await arrangeGame(await getActiveGameId(maya), { board: buildGrid('01010') });
  await pressButton(leo.page, 'Column 2: yours, yours');
  await pressButton(maya.page, 'Column 1: yours, yours, yours');
  await expectWin(maya, leo);

  await pressButton(leo.page, 'Rematch');
  await pressButton(maya.page, 'Accept rematch');
  for (const { page } of [maya, leo]) {
    await expect(page.getByRole('button', { name: 'Column 1: empty' })).toBeVisible();
  }
});

test('a game survives an app restart, and resigning loses it', async ({ friends: [maya, leo] }) => {
  const arrangement = { board: buildGrid('33'), hasHadTurn: [true, true] as [boolean, boolean] };
  await openGame([maya, leo], await startGame(maya, leo, 'fourInARow', arrangement));

  await maya.page.reload();
  await pressButton(maya.page, 'Games');
  await pressButton(maya.page, 'Four in a row against Leo Brandt, Your move');
  await expect(maya.page.getByRole('button', { name: /^Column 4: yours, theirs/ })).toBeEnabled();
  await pressButton(maya.page, 'Resign');
  await maya.page.getByRole('dialog').getByRole('button', { name: 'Resign' }).click();

  await expectWin(leo, maya);
});
