import {
  addDueTopics,
  button,
  expect,
  expectAccessible,
  heading,
  headline,
  layer,
  newUser,
  openToday,
  screen,
  sql,
  stamped,
  tab,
  test,
} from './fixtures';

const MARKUP = '<img src=x onerror=alert(1)>';

test('a report reaches an editor as text, and the correction reaches the reader', async ({
  page,
}) => {
  const editor = await newUser();
  await editor.makeEditor();
  const [topic] = await addDueTopics(editor, 1, 0, { title: `Reported ${MARKUP}` });
  await page.setViewportSize({ width: 360, height: 640 });
  await openToday(page, editor);
  await page.goto(`/topic/${topic}`);
  await expect(headline(page)).toContainText(MARKUP);
  await button(page, 'Report issue').click();
  await page.getByLabel('What looks wrong?').fill(`${MARKUP} is wrong`);
  await button(page, 'Send report').click();
  await expect(page.getByText('Your report will go to an editor')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => sql('select from flags where topic_id = $1', topic)).toHaveLength(1);

  await page.goto('/settings');
  await button(page, /^Topic Review/).click();
  const card = page.getByRole('article', { name: 'Reported' });
  await expect(card).toContainText(`${MARKUP} is wrong`);
  await button(card, 'Edit layers').click();
  const read = card.getByLabel('Read', { exact: true });
  const text = await read.inputValue();
  await read.fill('Too short.');
  await button(card, 'Save correction').click();
  await expect(card).toContainText('Read needs 60 to 90 words, and has 2.');
  await expectAccessible(page);
  await read.fill(text.replace('6.25%', '6.5%'));
  await card.getByLabel('Remember').fill('1. One.\n\n2) Two.\r\n - Three. \n4.5% is four.\n');
  await button(card, 'Save correction').click();
  await expect(card).toBeHidden();

  await page.goto(`/topic/${topic}`);
  await expect(layer(page)).toContainText('6.5%');
  await expect(screen(page)).toContainText(/Corrected \d+ \w+ 20\d\d/);
  await tab(page, 'Remember').click();
  await expect(layer(page).getByRole('listitem')).toHaveText([
    '1One.',
    '2Two.',
    '3Three.',
    '44.5% is four.',
  ]);
});

test('Topic Review is closed to readers; an editor can dismiss flags and unpublish', async ({
  page,
}) => {
  const user = await newUser();
  for (const topicId of await addDueTopics(user, 2, 0, { title: 'Disputed' })) {
    await user.invoke('flag-topic', stamped({ topicId, reason: 'Wrong.' }));
  }
  await openToday(page, user);
  await page.goto('/topic-review');
  await expect(screen(page)).toContainText('Only editors can open this');
  await user.makeEditor();
  await page.reload();
  await button(page.getByRole('article', { name: 'Disputed 1' }), 'Dismiss flags').click();
  await button(page.getByRole('article', { name: 'Disputed 2' }), 'Unpublish').click();
  await button(page, 'Unpublish topic').click();
  await expect(page.getByRole('article', { name: 'Disputed' })).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(heading(page, /, 1 to revise$/)).toBeVisible();
});
