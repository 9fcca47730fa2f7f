import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createDeferred } from '../../../../test/createDeferred';
import { createEnvironment, type Environment } from '../../../../test/environment';
import { failWith } from '../../../../test/fakeServer';
import { buildCategory, buildPoll, buildTopic } from '../../../../test/forumBuilders';
import { pressButton } from '../../../../test/pressButton';
import { getCurrentRoute, navigateTo, renderApp } from '../../../../test/renderApp';

const category = buildCategory();
let environment: Environment;

const typeText = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function openNewTopicForm() {
  await renderApp(environment, { route: `/categories/${category.id}` });
  await screen.findByText('No topics yet');
  await pressButton('New topic');
}

beforeEach(async () => {
  environment = await createEnvironment();
  environment.server.on('GET /categories', { items: [category] });
  environment.server.on('GET /categories/{categoryId}/topics', { items: [] });
});

describe('a new topic', () => {
  it('names every invalid field at once', async () => {
    await openNewTopicForm();
    await typeText('Title', ' Go  a ');
    await pressButton(/^Add a poll/);
    await pressButton('Add option');
    await typeText('Option 1', 'The kid');
    await typeText('Option 2', ' The  kid');

    await pressButton('Post topic');

    expect(await screen.findByText('Use at least 5 characters.')).toBeOnTheScreen();
    expect(screen.getByText('This option is already in the poll.')).toBeOnTheScreen();
    expect(screen.getByText('This can’t be empty.')).toBeOnTheScreen();
  });

  it('keeps its draft across a restart', async () => {
    await openNewTopicForm();
    await typeText('Title', 'Sell or keep?');
    await pressButton(/^Add a poll/);
    await typeText('Option 2', 'Keep');

    screen.unmount();
    await openNewTopicForm();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Sell or keep?');
    expect(screen.getByLabelText('Option 2')).toHaveDisplayValue('Keep');
  });

  it('is listed while offline and sent on reconnect', async () => {
    environment.server.on('POST /topics', ({ body }) => buildTopic(body as object));
    await openNewTopicForm();
    await environment.setOnline(false);
    await typeText('Title', 'Sell or keep?');
    await pressButton('Post topic');
    await screen.findByText('Sell or keep?');

    await environment.setOnline(true);

    await waitFor(() => expect(environment.server.getRequests('POST /topics')).toHaveLength(1));
  });

  it('leaves no draft once posted', async () => {
    environment.server.on('POST /topics', ({ body }) => buildTopic(body as object));
    await openNewTopicForm();
    await typeText('Title', 'Sell or keep?');
    await pressButton('Post topic');
    await screen.findByText('Sell or keep?');

    await pressButton('New topic');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it('returns to the form on Edit after a rejection', async () => {
    environment.server.on('POST /topics', failWith(400, 'pollClosingTimePassed'));
    await openNewTopicForm();
    await typeText('Title', 'Sell or keep?');
    await pressButton('Post topic');

    await pressButton('Edit');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Sell or keep?');
  });
});

it('opens the profile of the last poster from the topic list', async () => {
  environment.server.on('POST /topics', ({ body }) => buildTopic(body as object));
  await openNewTopicForm();
  await typeText('Title', 'Sell or keep?');
  await pressButton('Post topic');

  await pressButton('Ines Duarte');

  expect(getCurrentRoute().name).toBe('UserProfile');
});

describe('editing a topic', () => {
  const closesAt = '2020-01-01T00:00:00.123456Z';
  const topic = buildTopic({ poll: buildPoll([1, 0], { closesAt }) });

  async function openEditForm() {
    environment.server.on('GET /topics/{topicId}', topic);
    await renderApp(environment, { route: `/topics/${topic.id}` });
    await screen.findByText(topic.title);
    await navigateTo('EditTopic', { topicId: topic.id });
  }

  async function saveNewBody() {
    await openEditForm();
    await typeText('Post', 'A new body');
    await pressButton('Save');
  }

  it('sends a closed poll back unchanged', async () => {
    environment.server.on('PUT /topics/{topicId}', topic);

    await saveNewBody();

    await waitFor(() => expect(getCurrentRoute().name).toBe('Topic'));
    expect(environment.server.getRequests('PUT /topics/{topicId}')[0].body).toMatchObject({
      body: 'A new body',
      poll: { mode: 'single', options: ['Option 1', 'Option 2'], closesAt },
      removesPoll: false,
    });
  });

  it('stays on the screen that the user opened while the topic was being saved', async () => {
    const response = createDeferred<object>();
    environment.server.on('PUT /topics/{topicId}', () => response.promise);
    await saveNewBody();
    await navigateTo('Settings');

    response.resolve({ ...topic, body: 'The saved body' });

    await screen.findByText('The saved body', { includeHiddenElements: true });
    expect(getCurrentRoute().name).toBe('Settings');
  });

  it('deletes the file of a photo that was added and discarded', async () => {
    const { imagePicker, files } = environment.platform;
    imagePicker.pickImages.mockResolvedValue([
      { uri: 'file:///away.jpg', width: 800, height: 600 },
    ]);
    await openEditForm();
    await pressButton('Add photos');
    await screen.findByRole('button', { name: /^Remove photo/ });

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(files.keptImages.size).toBe(0));
  });

  it('keeps the text and shows the reason when saving fails', async () => {
    environment.server.on('PUT /topics/{topicId}', failWith(409, 'pollLocked'));

    await saveNewBody();

    expect(await screen.findByText(/^Someone has just voted/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Post')).toHaveDisplayValue('A new body');
  });
});
