import { expectSpeech } from './support/audioProbe';
import { getButton } from './support/buttons';
import { expect } from './support/fixtures';
import { createTopic } from './support/forum';
import { speakerOptions, test, unmute } from './support/rooms';
import { createUser } from './support/users';

test('a member joins a room from its topic and replies while audio keeps arriving', async ({
  openApp,
  createMember,
}) => {
  const hostUser = await createUser('Maya Okafor');
  const topic = await createTopic(hostUser);
  const options = { ...speakerOptions, route: `/topics/${topic.id}` };
  const { page: hostPage } = await openApp(hostUser, options);
  await getButton(hostPage, /Talk about this live/).click();
  await getButton(hostPage, 'Go live').click();
  await expect(getButton(hostPage, `Open topic: ${topic.title}`)).toBeVisible();
  await unmute(hostPage);

  const { page } = await createMember('Leo Brandt', options);
  await getButton(page, `Listen to ${topic.title}`).click();
  await expect(getButton(page, `Return to the room: ${topic.title}`)).toBeVisible();
  await expectSpeech(page);
  await page.getByRole('textbox', { name: 'Write a reply' }).fill('Listening from the away end');
  await getButton(page, /^Send/).click();

  await expect(getButton(page, 'Options for the reply by Leo Brandt')).toBeVisible();
  await expectSpeech(page);
});
