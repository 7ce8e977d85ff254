import type { Span } from '@mynah/shared';
import type { ParsedSentence } from '../parser/types';
import { matchPatterns } from '../patterns/matchPatterns';
import { parseSearchPatterns } from '../patterns/parsePatterns';

/** Grammatical, but usually a word-for-word translation. Each can be right, so it is not reported as an error. */
const SUSPECT_PATTERNS = parseSearchPatterns(`
  @have a|one|some|many @doubt about|$
  @have|@make a promise with
  @have the hair|eyes|skin|face|nose|legs|hands
  @have <AdjectiveGroup> <Adjective>? hairs
  @have a <AdjectiveGroup> <Adjective>? hair|skin
  @have <Determiner>? reason|fear|cold|heat|sleep|shame|hurry|luck|sure $|of|because|and|when
  i|we @pretend to
  @stay very|so|really? happy|sad|nervous|angry|tired|worried|surprised|sick
  i|we knew <Object> in|at|last|when|<TimePhrase>
  @want|@like|@love|@go to know <Name.place>|new|other
  we|they @be <Number> $|in|people|brothers|sisters
  my condition|tension|mind|feeling @be <Negator>? <AdjectivePhrase>
  @get|@receive <Determiner>? stress
  family @have|@be <Number> people|members
  @realize|@realise a|an|the|my
  @assist|@discuss|@approve|@reprove the|my|a? class|classes|school|exam|with
  n't|not @support him|her|it|the|this|my $|noise|heat|cold
  @be <Adverb>? sympathetic|constipated|educated|formal|fashion|healing $
  actually ,? i live|work|study
  @enjoy with my|the
  @play in|at <Name.place>
  @take a|some? beer|wine|sun|breakfast|lunch|dinner
  @win <Determiner>? money|weight|time|experience
  @lose <Determiner>? time|class|classes|lesson
  @learn|@study <Determiner>? <Adjective>? knowledge
  @see|@watch a|the|my? book|books|newspaper|phone|smartphone
  i|we|he|she @be <Negator>? <Adverb>? convenient|inconvenient|difficult|easy|possible|impossible|painful|delicious|crowded
  @go|@come at|in the|a|my <Nominal.event>|<Nominal.artifact>|<Nominal.place>
  !the|a|my|our|their|your|of|for|in|this|that|to|at|with|<Adjective>|<Verb>|and government|state|economy|environment|population <Auxiliary>|<Verb>
  one|some|most|many|all|each of <Adjective> <Noun>
  it @be no doubt|need|reason|way
  a|an behavior|behaviour|work|progress|travel|food|stress|damage $|<Auxiliary>|<Preposition>
  the most <Adjective>? <Noun.plural> <Auxiliary>|<Verb>
  so|very|too much <Adjective.base> $
  more|most right|wrong|better|worse
  since <NounGroup> ago
  until now
  in these days
  ^ the life|love|nature|society|technology in
  it has many|much|a <Noun.plural>|lot
  @stay|@live|@work|@go|@be <NounGroup.duration>? in there
  @take a medicine
  ^ i|we @be <Adverb>? hard to
  played with my friends in
  @dream with
  it @be <Adverb>? funny to
  ^ how do you think $
  @hope i|we|you could|would
  @teach me your|his|her|the name|address|number|way
  both|each|many|one of it|this|that
  @visit|@attend|@join|@meet|@call|@answer to|in <Object>
  @travel <Name>
  been in <Name> once|twice|before|<Number>|many
  ever|never been in <Name>
  <NounGroup.duration> before $
  @know|@learn more|much of
  @know about <Object> very? well
  @eat a|the|my? pill|pills
  good|bad in it|that|this
  by it|that $
  @think so too much
  i am|'m like it|that
  @put <Object> at
  in the bus|train|plane|subway
  car|phone|computer|bike|it @be broke
  @go|@come <PrepositionalPhrase>|there|here for <VerbPhrase.gerund>
  how long are|is|do|does <Subject> living|working|studying|learning|live|know
  nobody|nothing can|could|will|do|does|did n't|not
  @find|@pick|@give|@put|@turn|@throw out|up|away it|them $
  @feel energy|stress|relax
  food|buy|wear|new|my and? cloths
  @be <Adverb>? matter
  one people
  <Noun.plural> , who has|is|does
  ^ there @be <Adverb>? the <Nominal> in|on|at|near
  @be not|n't so good $
  i|we @be <Adverb>? <Verb.gerund> <Object>? since|for <Number> years|months
  @have the same <Noun> with
  @have not|n't <Adjective> <Noun>
  @work like a|an <Nominal.person>
  many|of|some|much works $|today|to|at
  @grow my|our|their|his|her <Noun.person>
  late|early to|for the work|school $
  @ride a|my|the|his|her car|taxi
  @win the|my|our|their other? team|opponent|brother|sister|friend
  o'clock|<Number.clock> in the night
  @sleep at <Number.clock>
  married|graduated|retired|started with <Number> years|$
  before <Number>|some|many|few years|months|weeks|days $
  we|they @be <Number> at|on
  natures|vocabularies|sceneries|grammars|staffs|foods|moneys|travels|spendings
  @be not|n't <Adjective.base> as <Object>
  @be not|n't so <Adjective> than
  i|we @cut my|our hair at|in
  @hear to|at
  @feel myself|himself|herself|ourselves|themselves
  @make|@do <Determiner>? <Adjective>? experience|experiences
  @have <Determiner>? <Adjective>? possibility|ability to
  @study|@learn very? much $
  @stay with a|the? cold|fever|headache|flu
  @enter|@join to
  @become a cold|fever|present|gift|letter
  @look|@seem like very? <Adjective> $
  @go|@come to <Verb.gerund>
  @be <Adverb.degree>? busy|tired|happy|sad for my|the work|job|study|studies
  @become to
  @start|@begin from <Noun>|<Name.weekday>|<Number.clock>
  ^ at first ,? <Subject> should|must|can|need|do|is|are
  ^ at the end ,
  the question about
  @reason|@solution of <Object>
  @way for <VerbPhrase.gerund>
  in our days
  @pass a <Adjective> time|day|weekend|holiday|vacation
  @lose the|my|our plane
  i|we know <Object> since
  i|we|he|she @be used to work|sleep|study|travel|exercise|walk
  @rob my|his|her|our|their phone|wallet|bag|bike|car|money|passport|purse
  @go shopping|swimming|fishing|skiing|camping to the|a|<Name>
  @spend <Object.period>|<Object.duration>|<Object.event> to <Verb>
  @marry <TimePhrase>|<PrepositionalPhrase> with <Name>|him|her
  a very|really kindly <Noun>
  @study|@work|@read|@go|@walk out? in the night $
  @go to travel|trip
  @think so i|it|he|she|we|they|you|that
  @look for <VerbPhrase.gerund>
  met <Object> for <Number> years
  they|we <Verb> <Object>? only? by itself
  a|an <Adjective> air? travel|health|behavior|behaviour|weather|progress|advice|information|knowledge $|<Auxiliary>|<Preposition>|because
  amount of <Noun.plural>
  sport equipment|club|clubs|car|cars|shoes|center|centre
  than it|they|we|you will|would|should
  @bring <Determiner>? <Adjective>? harm|damage|effect|influence
  @make more? good|harm $|than|to|for
  @have a good|bad mood
  @rise the|a|my|our|their
  @decide the|this|that|my|our|these @problem
`);

export function findSuspectPhrases(sentence: ParsedSentence): Span[] {
  return matchPatterns(sentence, SUSPECT_PATTERNS);
}
