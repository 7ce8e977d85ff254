import { definePatternRule } from '../defineRule';

/** Words that sound or look alike: "their is", "loose weight". */
export const similarSpelling = definePatternRule(
  'similarSpelling',
  `
  [their] is|are|was|were => there
  <Preposition>|@do|@spend|@show|@express|@change|@improve|@lose [there] own|children|parents|lives|life|friends|ideas|health|homework|jobs !<Auxiliary>|<Verb> => their
  ^|and|but|think|if [your] a|an|the|not|very|so|going !own|best|first|to => you're
  ^ [your] welcome|right $ => you're
  ^|and|but|because|think|so|that [its] a|an|the|not|my|so|too|really|been|because => it's
  ^|and|but|because|think|so|that [its] very? <Adjective>|raining $|to|for|that|and|but => it's
  <Preposition>|@have [it 's] own => its
  [to] much|many|late|expensive|hot|cold|difficult|big|small|tired|busy $ => too
  @be [to] <Adjective.general> for|to => too
  ^ me [to] $ => too
  @want|@need|@have|going|@like [too] <Verb.base>|be => to
  to|will|can|n't|not|i|we|they|may [loose] some|weight|my|their|money|the|a|it|time|your|our => lose
  @be [quiet] good|big|small|difficult|easy|expensive|nice|interesting|different|hard|important|often|common|popular|a => quite
  very|so|@keep|@stay [quite] $|and|place => quiet
  a [quite] place|room|street|town|person|life|village => quiet
  can|will|may|not|n't|could|would [effect] my|our|your|their|people|us|me|them|children => affect
  an|negative|positive|bad|big|good [affect] on => effect
  to|will|can|would|i [advice] you|me|him|her|them|people|us => advise
  some|good|your|his|her|my|for|of [advise] => advice
  to|can|n't|not [breath] $|fresh|the|in|deeply|clean => breathe
  to|will|can|must|should|n't [chose] => choose
  my|our|their|your|his|daily|whole|everyday [live] $|is|was|and|in|will => life
  i|we|they [life] in|with|here|there|alone => live
  @want|@like|@prefer|@have to [life] in|with|here|there|alone => live
  i|we|n't [thing] that|it|so|about|the|you|i|we|this => think
  i|we|n't [now] that|how|what|him|it <Pronoun>|to|$ => know
  n't|not [no] how|what|where|why|him|her => know
  i|we [fell] very|so|really? happy|tired|sad|good|bad|nervous|better => felt
  i|we [fill] very|so|really? happy|tired|sad|good|bad|nervous|better $|when|and|because => feel
  @know|@decide|sure|@wonder [weather] to|i|he|she|we|they|it|or => whether
  the [whether] is|was => weather
  for|@eat|favorite|favourite|delicious [desert] $|is => dessert
  a [peace] of cake|paper|bread|advice|pizza => piece
  we|they|you [where] <Adjective>|<Verb.gerund>|very|so|not !is|are => were
  last|next|every|per [weak] $|i|we => week
  @come|@be|far [form] <Name.place> => from
  could|should|would|must [of] been|<Verb.participle> => have
  and [than] i|we|he|she|they <Verb> => then
  !<Determiner>|of|in|for|and|<Adjective>|'s [everyday] $|i|we|at|and|because|after|before|to|with|in|for|but => every day
  [an other] <Noun>|<Adjective> => another
  [kinder garden] => kindergarten
  male|men|boys|true|yes [of] female|women|girls|false|no $ => or
  ^ [may be] i|we|he|she|they|it|you => maybe
  ^ [more over] => moreover
  [now a days] => nowadays
  !<Determiner> @turn|@switch [of] the|my|your @light|tv|computer|phone => off
  ^|and|but|because|think|so|that [its] very|quite|always <Adjective> !<Noun>|<Adjective> => it's
  those|people [why] <Adverb>? <Verb.base> <Object> => who
  for|of|with|in|by [it 's] <Noun> => its
  ^ of [cause] , => course
  the [over] hand => other
  @want|@need|going|@have|@like to [by|bye] a|an|some|the|new <Adjective>? <Noun> $|for|and => buy
  can|will|should|we|i|they [bye] <Object> => buy
  !at|<Preposition> [some times] i|we|they|it|he|she|people|the => sometimes
  @be|very|too|so|more [expansive] $|for|than|to => expensive
  developing|developed|poor|poorer|foreign|european [counties] => countries
  this|these|both|many|some|other|such [thinks] are|or|like|$ => things
  `,
);

/** Words that one word of another language can translate: "say" and "tell", "borrow" and "lend". */
export const similarMeaning = definePatternRule(
  'similarMeaning',
  `
  [@say] me|him|us|them that|to|about|the|a|what|how|i|he|she|it => @tell
  i|he|she|we|they [@tell] that i|he|she|we|they|it => @say
  [@tell] hello|goodbye to => @say
  [@borrow] me|us|him your|a|some|his|her|the|money|<Number> => @lend
  can|could|may i [lend] your => borrow
  [@learn] me|us|him <Name.language>|how|to|a|the|about => @teach
  can|to|i|we|n't [@talk|@say] <Name.language> $|very|well|with|fluently => @speak
  @like|@love|@enjoy to? [@hear] music $|and|in|when|every => @listen to
  i|he|she|mother|father|mom|dad|wife|husband|sister|brother @be a <AdjectiveGroup>? [cooker] => cook
  @work|@study|@try|@train very|so|really? [hardly] $|to|for|every|and|because => hard
  [almost] people|students|children => most
  @be [elder] than => older
  please|you|to|n't [remember] me to <Verb.base> => remind
  i|we|he|she|they always|often|usually @go to bed [lately] $ => late
  i|we|he|she [@raise] at <Number.clock> => @get up
  [almost] of the|my|them|us|our => most
  ^ [almost] my|our <Nominal.plural> => almost all
  @find|@get|@have|@need|for a <AdjectiveGroup>? [work] $|in|at|as => job
  @have a? lot|lots|so|much? of? [funny] $|with => fun
  ^ [almost] <Adjective> people|students|children => most
  i|we|he|she|they [@pass] my|our|his|her|their|the @holiday|@vacation|@weekend in|at|with => @spend
  `,
);
