import {
  addDueTopics,
  addTopics,
  button,
  expect,
  expectAccessible,
  heading,
  newUser,
  rate,
  signIn,
  tab,
  test,
  topicLinks,
} from './fixtures';

/** Words that run past the screen's side, and controls too small for a thumb. */
const layoutFaults = () =>
  [
    ...document.querySelectorAll(
      '[dir=auto], [role=button], [role=tab], [role=radio], [role=link], [role=checkbox], input',
    ),
  ]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      const { left, right, width, height } = element.getBoundingClientRect();
      const isText = element.matches('[dir=auto]:not(input, textarea)');
      return (
        left < -1 ||
        right > innerWidth + 1 ||
        (isText ? element.scrollWidth > width + 2 : Math.min(width, height) < 43.5)
      );
    })
    .map((element) => element.textContent);

for (const [width, height, textSize] of [
  [390, 844, '100%'],
  [320, 640, '200%'],
]) {
  test(`every screen passes axe, light and dark, and holds at ${width} wide with ${textSize} text`, async ({
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.addInitScript(
      (size) =>
        addEventListener(
          'DOMContentLoaded',
          () => (document.documentElement.style.fontSize = size),
        ),
      textSize,
    );
    let visited = 0;
    async function visit(control, shows) {
      await control?.click();
      await shows?.waitFor();
      await page.screenshot({
        path: test.info().outputPath(`${String(++visited).padStart(2, '0')}.png`),
      });
      await expectAccessible(page);
      expect(await page.evaluate(layoutFaults)).toEqual([]);
    }
    const leave = (label) => button(page, label).click();
    const radio = (name) => page.getByRole('radio', { name }).first();

    const user = await newUser({ examId: null });
    const section = { examIds: ['NABARD_AB'], subject: 'Agriculture' };
    await Promise.all([addDueTopics(user, 1, 0, section), addTopics(4, section)]);
    await page.goto('/');
    await visit(null, button(page, 'Send code'));
    await signIn(page, user);
    await visit(radio('NABARD'));
    await visit(button(page, 'Continue'));
    await visit(button(page, 'Continue'));
    await visit(button(page, /^Commute/), page.getByRole('dialog'));
    await leave('Cancel');
    await visit(button(page, 'Continue'), page.getByText('Ready for offline use'));

    await visit(topicLinks(page).first(), button(page, 'Next'));
    for (let layer = 1; layer <= 3; layer++) await visit(button(page, 'Next'));
    await visit(radio());
    await visit(button(page, 'Report issue'), page.getByRole('dialog'));
    await leave('Cancel');
    await visit(button(page, /^Good/), button(page, 'Undo'));
    await leave('Done');

    await visit(tab(page, 'Revise'));
    await visit(button(page, 'Start revision'), button(page, 'Show answer'));
    await visit(button(page, 'Show answer'));
    await rate(page, 'Good');
    await visit(null, button(page, 'Done'));
    await leave('Done');

    await visit(tab(page, 'Search'), topicLinks(page).first());
    await visit(button(page, /^Filters/), page.getByRole('dialog'));
    await leave('Cancel');
    await visit(tab(page, 'Test'), button(page, /^Sectional test/));
    await leave(/^Sectional test/);
    await visit(radio(/Ready$/));
    await visit(button(page, 'Start test'), heading(page, 'Question 1 of 10'));
    for (let question = 1; question < 10; question++) await leave('Skip');
    await radio().click();
    await visit(button(page, 'Submit'), page.getByRole('dialog'));
    await visit(button(page, 'Submit anyway'), heading(page, 'Results'));

    await user.age(31);
    await page.goto('/settings');
    await visit(null, page.getByText('Free', { exact: true }));
    for (const label of [/^Exam NABARD/, /^Exam date/, 'Delete my account']) {
      await visit(button(page, label), page.getByRole('dialog'));
      await leave('Cancel');
    }
    await page.context().setOffline(true);
    await visit(button(page, 'Back'), button(page, 'Retry'));
    await topicLinks(page).last().click();
    await visit(tab(page, 'Remember'));
    await visit(button(page, 'Unlock Pro'), radio('Monthly'));
  });
}
