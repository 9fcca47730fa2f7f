import { fireEvent, screen } from '@testing-library/react-native';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { dropResponse, failWith } from '../../../../test/fakeServer';
import { renderApp } from '../../../../test/renderApp';
import type { Schema } from '../../../shared/api/schema';

const redeemRoute = 'POST /gift-code-redemptions';
const pointsReward = { type: 'points', points: 50 };
let environment: Environment;

async function redeemCode() {
  fireEvent.changeText(await screen.findByLabelText('Your code'), 'KICKOFF50');
  fireEvent.press(screen.getByRole('button', { name: 'Redeem' }));
}

function countRequestIds() {
  const bodies = environment.server.getRequests(redeemRoute).map(({ body }) => body);
  return new Set((bodies as Schema<'GiftCodeRedemptionRequest'>[]).map(({ id }) => id)).size;
}

beforeEach(async () => {
  environment = await createEnvironment();
  await renderApp(environment, { route: '/gift-code' });
});

it('shows a trophy reward', async () => {
  const trophy = {
    code: 'superfan',
    name: 'Superfan',
    description: 'Thanks',
    awardedAt: '2027-01-01T00:00:00Z',
  };
  environment.server.on(redeemRoute, { type: 'trophy', trophy });

  await redeemCode();

  expect(await screen.findByText('Superfan')).toBeOnTheScreen();
});

it.each([
  ['giftCodeUnknown', 404, /don’t know that code/],
  ['giftCodeExpired', 409, /has expired/],
  ['giftCodeUsedUp', 409, /been used up/],
  ['giftCodeAlreadyRedeemed', 409, /already redeemed/],
  ['giftCodeTrophyOwned', 409, /already have this trophy/],
  ['giftCodeLocked', 429, /Try again in 42 minutes/],
] as const)('words %s', async (code, status, expected) => {
  environment.server.on(redeemRoute, failWith(status, code, { retryAfterSeconds: 2500 }));

  await redeemCode();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('repeats the request id when the user retries after lost responses', async () => {
  environment.server.on(redeemRoute, dropResponse);
  await redeemCode();
  await screen.findByText(/couldn't reach Floodlight/);
  environment.server.on(redeemRoute, pointsReward);

  await redeemCode();

  expect(await screen.findByText('+50 points')).toBeOnTheScreen();
  expect(countRequestIds()).toBe(1);
});

it('uses a new request id after a reward', async () => {
  environment.server.on(redeemRoute, pointsReward);
  await redeemCode();
  fireEvent.press(await screen.findByRole('button', { name: 'Enter another code' }));

  await redeemCode();

  await screen.findByText('+50 points');
  expect(countRequestIds()).toBe(2);
});
