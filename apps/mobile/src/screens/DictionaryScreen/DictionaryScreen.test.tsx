import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildEntry, buildWordCard, NOW } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { serveEveryEntry } from '@test/dictionaryStubs';
import { pressControl, pressText, renderApp, typeText } from '@test/renderApp';
import { selectStarterWords } from '@/domain/dictionary/selectStarterWords';

const SEARCH_LABEL = 'Search the dictionary';

const openDictionary = (options: Parameters<typeof renderApp>[0] = {}) =>
  renderApp({ ...options, route: ['Tabs', { screen: 'Dictionary' }] });

describe('searching', () => {
  it('suggests words while typing, each with a short meaning', async () => {
    await openDictionary();

    await typeText(SEARCH_LABEL, 'tic');

    expect(await screen.findByText('vé · A paper that shows you have paid.')).toBeOnTheScreen();
  });

  it('finds the entry of an inflected form with capitals and stray spaces', async () => {
    await openDictionary();

    await typeText(SEARCH_LABEL, '  Bought ');

    expect(await screen.findByText('buy')).toBeOnTheScreen();
    expect(screen.getByText('“bought” is a form of this word')).toBeOnTheScreen();
  });

  it('saves "buy" from "bought" in one tap, so that "buys" shows as saved', async () => {
    await openDictionary();
    await typeText(SEARCH_LABEL, 'bought');

    await pressControl('Save “buy”');
    await typeText(SEARCH_LABEL, 'buys');
    await pressText('“buys” is a form of this word');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  it('leads from a misspelling to the entry through a suggestion', async () => {
    const { mockApi } = await openDictionary();
    mockApi.onGet('/dictionary').reply(200, { entries: [], suggestions: ['ticket'] });
    await typeText(SEARCH_LABEL, 'tiket');

    await pressControl('ticket');

    expect(await screen.findByText(/A paper that shows you have paid/)).toBeOnTheScreen();
  });

  it('shows an obscure word only once the search is submitted', async () => {
    const { mockApi } = await openDictionary();
    const entries = [{ ...buildEntry('ha', { def: 'An hour angle.' }), source: 'wordnet' }];
    mockApi.onGet('/dictionary').reply(200, { entries, suggestions: [] });
    await typeText(SEARCH_LABEL, 'ha');
    await screen.findByText('Look up “ha”');
    expect(screen.queryByText('An hour angle.')).toBeNull();

    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');

    expect(await screen.findByText('An hour angle.')).toBeOnTheScreen();
  });

  it('says that a pasted paragraph is too long', async () => {
    await openDictionary();

    await typeText(SEARCH_LABEL, 'word '.repeat(30));

    expect(screen.getByText(/That is too long/)).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('searches the saved words, and says so', async () => {
    const { connectivity } = await openDictionary({ cards: [buildWordCard({ headword: 'buy' })] });
    act(() => connectivity.setIsOnline(false));

    await typeText(SEARCH_LABEL, 'bought');

    expect(await screen.findByText('buy')).toBeOnTheScreen();
    expect(screen.getByText(/Only saved and downloaded words are searched/)).toBeOnTheScreen();
  });

  it('asks for a connection for any other word, and finds it on reconnection', async () => {
    const { connectivity } = await openDictionary();
    act(() => connectivity.setIsOnline(false));
    await typeText(SEARCH_LABEL, 'ticket');
    await screen.findByText(/Connect to look it up/);

    act(() => connectivity.setIsOnline(true));

    expect(await screen.findByText(/A paper that shows you have paid/)).toBeOnTheScreen();
  });
});

describe('with an empty search field', () => {
  it('offers words at the learner’s level', async () => {
    const services = createTestServices();
    serveEveryEntry(services);

    await openDictionary({ services, profile: { level: 'C1' } });

    expect(await screen.findByText(selectStarterWords('C1', NOW)[0]!)).toBeOnTheScreen();
  });

  it('lists a word that was looked up before a relaunch', async () => {
    const services = await renderApp({ route: ['WordDetail', { headword: 'ticket' }] });
    await screen.findByText('Goes with');
    screen.unmount();

    await openDictionary({ services });

    expect(await screen.findByText('ticket')).toBeOnTheScreen();
  });

  it('clears the recent look-ups, with undo', async () => {
    await openDictionary({ values: { recentLookups: ['ticket'] } });

    await pressControl('Clear');
    expect(screen.queryByText('ticket')).toBeNull();
    await pressControl('Undo');

    expect(await screen.findByText('ticket')).toBeOnTheScreen();
  });
});
