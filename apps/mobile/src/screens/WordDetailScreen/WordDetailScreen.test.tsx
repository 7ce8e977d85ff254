import type { DictEntry, Lesson, Token, WordCard } from '@mynah/shared';
import { act, screen } from '@testing-library/react-native';
import { buildEntry, buildLesson, buildWordCard } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { MORNING_LESSON } from '@test/fixtures';
import { openTestRuntime } from '@test/openTestRuntime';
import { readStoredCards } from '@test/readStoredCards';
import { pressControl, pressText, renderApp } from '@test/renderApp';
import { navigationRef } from '@/navigation/navigationRef';

const openWord = (headword: string, options: Parameters<typeof renderApp>[0] = {}) =>
  renderApp({ ...options, route: ['WordDetail', { headword }] });

function openLesson(lesson: Lesson, cards: WordCard[] = []) {
  const services = createTestServices();
  services.mockApi.onGet(`/lessons/${lesson.id}`).reply(200, lesson);
  return renderApp({ services, cards, route: ['LessonReader', { lessonId: lesson.id }] });
}

/** Builds a lesson of one sentence whose first word has the part of speech `pos`. */
function buildTaggedLesson(text: string, pos: Token['pos']) {
  const lesson = buildLesson('tagged', [text]);
  lesson.sentences[0]!.tokens[0]!.pos = pos;
  return lesson;
}

describe('the screen', () => {
  it('shows the pronunciation, meaning, example, collocations and credit', async () => {
    await openWord('habit');

    for (const text of [
      '/ˈtɛst/ · noun',
      'thói quen',
      'Something you do often.',
      'Reading before bed is a good habit.',
      'build a habit',
      'From Mynah’s core dictionary',
    ]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('moves a saved card to the meaning that the learner chooses', async () => {
    const entry = buildEntry('key', { pos: 'adjective' });
    entry.senses.push(...buildEntry('key', { pos: 'noun' }).senses);
    const services = createTestServices();
    services.mockApi.onPost('/dictionary/lookup').reply(200, { entries: [entry] });
    await openWord('key', { services, cards: [buildWordCard({ headword: 'key', pos: 'adjective' })] });

    await pressControl('Save this meaning');

    expect(screen.getByText('/ˈtɛst/ · noun')).toBeOnTheScreen();
    expect(await readStoredCards(services)).toMatchObject([{ pos: 'noun' }]);
  });

  it('shows a base entry with its credit and no empty sections', async () => {
    const services = createTestServices();
    const entries = [{ ...buildEntry('quoin', { ipa: '' }), source: 'wordnet' }];
    services.mockApi.onPost('/dictionary/lookup').reply(200, { entries });

    await openWord('quoin', { services });

    expect(await screen.findByText(/From WordNet/)).toBeOnTheScreen();
    expect(screen.queryByText(/Goes with|More meanings|Nearby words|\/\//)).toBeNull();
  });

  it('restores the review history when an unsave is undone', async () => {
    await openWord('habit', { cards: [buildWordCard({ due: '2027-01-13T23:00:00.000Z' })] });
    await pressControl('Unsave');
    await screen.findByRole('button', { name: 'Save word' });

    await pressControl('Undo');

    expect(await screen.findByText('Due tomorrow')).toBeOnTheScreen();
  });

  it('says so when the word cannot be saved', async () => {
    const { keyValueStore } = await openWord('habit');
    keyValueStore.isWriteFailing = true;

    await pressControl('Save word');

    expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('plays the stored audio of a saved word after an offline relaunch', async () => {
    const services = await openWord('habit');
    await pressControl('Save word');
    screen.unmount();
    services.connectivity.setIsOnline(false);
    await openWord('habit', { services });

    await pressControl('Listen to “habit”');

    expect(services.audioPlayer.playedUrls).toEqual([expect.stringMatching(/^file:/)]);
  });

  it('asks for a connection for a word that is not stored', async () => {
    const services = createTestServices();
    services.connectivity.setIsOnline(false);

    await openWord('habit', { services });

    expect(await screen.findByText(/Connect to look it up/)).toBeOnTheScreen();
  });

  it('pauses the lesson that is playing', async () => {
    const { audioPlayer } = await openLesson(MORNING_LESSON);
    await pressControl('Play');
    expect(audioPlayer.narration.state).toBe('playing');

    act(() => navigationRef.navigate('WordDetail', { headword: 'habit' }));

    await screen.findByText('Goes with');
    expect(audioPlayer.narration.state).toBe('paused');
  });

  it('says that an unknown word is not in the dictionary', async () => {
    await openWord('zzyzx');

    expect(await screen.findByText('Not in the dictionary')).toBeOnTheScreen();
  });

  it('leads to the Dictionary from an unknown word', async () => {
    await openWord('zzyzx');

    await pressControl('Search the dictionary');

    expect(navigationRef.getCurrentRoute()?.name).toBe('Dictionary');
  });

  it('returns to the word after a nearby word was opened', async () => {
    const services = createTestServices();
    services.mockApi.onGet('/dictionary/completions').reply(200, { entries: [buildEntry('habitual')] });
    await openWord('habit', { services });
    await pressText('habitual');

    await pressControl('Back');

    expect(await screen.findByText('Something you do often.')).toBeOnTheScreen();
  });
});

describe('the sheet', () => {
  it('reaches the word and the phrase that contains it', async () => {
    await openLesson(MORNING_LESSON);
    await pressText('time');

    await pressControl('time', 'tab');
    expect(await screen.findByText('Minutes, hours and days.')).toBeOnTheScreen();
    await pressControl('take my time', 'tab');
    expect(await screen.findByText('To not hurry.')).toBeOnTheScreen();
  });

  it('saves a phrase with its whole span in the source sentence', async () => {
    const services = await openLesson(MORNING_LESSON);
    await pressText('time');
    await pressControl('take my time', 'tab');
    await screen.findByText('To not hurry.');

    await pressControl('Save phrase');
    screen.unmount();

    const { cardStore } = await openTestRuntime({ services });
    const expectedSource = { title: 'A slow morning', sentence: 'Now I take my time.', start: 6, end: 18 };
    expect(cardStore.findWordCard('take my time')?.source).toEqual(expectedSource);
  });

  it('starts with the sense and pronunciation of the tapped part of speech', async () => {
    const nounEntry = buildEntry('record', { ipa: 'ˈrɛkɚd' });
    const verbEntry = buildEntry('record', { ipa: 'rɪˈkɔrd', pos: 'verb' });
    const entry: DictEntry = { ...nounEntry, senses: [...nounEntry.senses, ...verbEntry.senses] };
    const { mockApi } = await openLesson(buildTaggedLesson('Record your voice.', 'verb'));
    mockApi.onPost('/dictionary/lookup').reply(200, { entries: [entry] });

    await pressText('Record');

    expect(await screen.findByText('/rɪˈkɔrd/ · verb')).toBeOnTheScreen();
    expect(screen.getByText('The audio is the other pronunciation: /ˈrɛkɚd/ (noun).')).toBeOnTheScreen();
  });

  it('says that a name is one, and does not offer to save it', async () => {
    await openLesson(buildTaggedLesson('Mina has a cat.', 'name'));

    await pressText('Mina');

    expect(await screen.findByText('This is a name')).toBeOnTheScreen();
    expect(screen.queryByText('Save word')).toBeNull();
  });

  it('saves a tapped word offline, without its entry', async () => {
    const { connectivity } = await openLesson(MORNING_LESSON);
    await screen.findByText('habit');
    act(() => connectivity.setIsOnline(false));
    await pressText('habit');

    await pressControl('Save word');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });
});

describe('a word with two senses of one part of speech', () => {
  const PIANO_SENSE = { pos: 'noun', def: 'A part of a piano.' } as const;

  async function tapKey(tokenFields: Partial<Token>, cards: WordCard[] = []) {
    const entry = buildEntry('key', { def: 'It opens a lock.' });
    entry.senses.push(...buildEntry('key', PIANO_SENSE).senses);
    const lesson = buildLesson('piano', ['This key sticks.']);
    Object.assign(lesson.sentences[0]!.tokens[1]!, tokenFields);
    const services = await openLesson(lesson, cards);
    services.mockApi.onPost('/dictionary/lookup').reply(200, { entries: [entry] });
    await pressText('key');
    await screen.findByText(PIANO_SENSE.def);
    return services;
  }

  it('shows the sense that the text names first', async () => {
    await tapKey(PIANO_SENSE);

    expect(screen.getAllByText(/a lock|a piano/)[0]).toHaveTextContent(PIANO_SENSE.def);
  });

  it('saves the sense that the text names', async () => {
    const services = await tapKey(PIANO_SENSE);

    await pressControl('Save word');

    expect(await readStoredCards(services)).toMatchObject([PIANO_SENSE]);
  });

  it('saves the second sense when the learner chooses it', async () => {
    const services = await tapKey({});

    await pressControl('Save this meaning');

    expect(await readStoredCards(services)).toMatchObject([PIANO_SENSE]);
  });

  it('moves a saved card to the sense that the text names', async () => {
    const services = await tapKey(PIANO_SENSE, [buildWordCard({ headword: 'key', pos: 'noun' })]);

    await pressControl('Save this meaning');

    expect(await readStoredCards(services)).toMatchObject([PIANO_SENSE]);
  });
});
