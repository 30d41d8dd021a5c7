import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressButton } from '../../../tests/interactions';
import { buildWikiArticle } from '../../../tests/records/wiki';
import { launchSignedIn } from '../../../tests/TestPhone';

const HEIGHTS_ROW = /^Device mounting heights/;

async function launchOnWikiTab() {
  const phone = await launchSignedIn();
  phone.server.wikiArticles = [
    buildWikiArticle(),
    buildWikiArticle({ id: 'article-2', title: 'Lift safety', bodyHtml: '<p>Wear a harness.</p>' }),
  ];
  await pressButton('Wiki');
  return phone;
}

async function launchWithViewedArticle() {
  const phone = await launchOnWikiTab();
  await pressButton(HEIGHTS_ROW);
  await pressButton('Back');
  return phone;
}

test('search finds text in an article that was never opened', async () => {
  await launchOnWikiTab();

  await enterText('Search articles', 'harness');

  expect(screen.getByText('Lift safety')).toBeOnTheScreen();
  expect(screen.queryByText('Device mounting heights')).toBeNull();
});

test('offline search finds text in a viewed article and states its scope', async () => {
  const phone = await launchWithViewedArticle();
  await phone.setOnline(false);

  await enterText('Search articles', 'pull station');

  expect(screen.getByText('Device mounting heights')).toBeOnTheScreen();
  expect(screen.getByText('Searching this phone only')).toBeOnTheScreen();
});

test('a viewed article opens offline after a restart', async () => {
  const phone = await launchWithViewedArticle();
  await phone.setOnline(false);
  await phone.restartApp();
  await pressButton('Wiki');

  await pressButton(/^Device mounting heights.*On this phone/);

  expect(screen.getByLabelText('Article')).toHaveTextContent(/46 in\./);
});

test('an article that is not on the phone loads when the signal returns', async () => {
  const phone = await launchOnWikiTab();
  await phone.setOnline(false);
  await pressButton(/^Lift safety.*Needs signal/);

  await phone.setOnline(true);

  expect(screen.getByLabelText('Article')).toHaveTextContent(/Wear a harness/);
});

test('an edited article replaces the cached copy', async () => {
  const { server } = await launchWithViewedArticle();
  server.wikiArticles[0].bodyHtml = '<p>Now 44 in.</p>';

  await pressButton(HEIGHTS_ROW);

  expect(screen.getByLabelText('Article')).toHaveTextContent(/Now 44 in\./);
});

test('a deleted article is not shown from the cache', async () => {
  const { server } = await launchWithViewedArticle();
  server.wikiArticles = [];

  await pressButton(HEIGHTS_ROW);

  expect(screen.getByText('No longer here')).toBeOnTheScreen();
});

test('a deleted article leaves Recently viewed', async () => {
  const { server } = await launchWithViewedArticle();
  server.wikiArticles = [];
  await pressButton('Projects');

  await pressButton('Wiki');

  expect(screen.getByText('No articles yet')).toBeOnTheScreen();
});

test('an article opens when storage writes fail', async () => {
  const { services } = await launchOnWikiTab();
  services.fileStore.failsWrites = true;

  await pressButton(HEIGHTS_ROW);

  expect(screen.getByLabelText('Article')).toHaveTextContent(/46 in\./);
});

test('a link opens in the system browser', async () => {
  const { services } = await launchOnWikiTab();
  await pressButton(HEIGHTS_ROW);

  fireEvent(screen.getByLabelText('Article'), 'linkPress', 'https://codes.example/72');
  await advanceTime();

  expect(services.systemBrowser.openLink).toHaveBeenCalledWith('https://codes.example/72');
});

test('a first visit without signal lists the articles', async () => {
  const phone = await launchSignedIn();
  phone.server.wikiArticles = [buildWikiArticle()];
  await phone.restartApp();
  await phone.setOnline(false);

  await pressButton('Wiki');

  expect(screen.getByRole('button', { name: HEIGHTS_ROW })).toBeOnTheScreen();
});
