import { definePatternRule } from '../defineRule';

/** "Discuss about", "go to home", "in last year". */
export const extraPreposition = definePatternRule(
  'extraPreposition',
  `
  @discuss [about] !<Number>|half =>
  @go|@come|@get|@return|@arrive|@walk|@drive back? [to] home $|<Preposition>|and|early|late|now|today|tonight|soon|yesterday|every|last|because|when =>
  @go|@come|@get|@travel|@move|@study|@live|@work back? [to|in|at] abroad|overseas|downstairs|upstairs !<Noun> =>
  @go|@come|@travel|@move|@walk|@drive|@fly|@get back? [to] there|here|outside|somewhere|anywhere|everywhere !<Noun> =>
  @go [to|for] shopping|swimming|fishing|camping|hiking|jogging|skiing|sightseeing $|<Preposition>|and|every|last|yesterday|together =>
  @enter [to|in|into] the|my|a|our room|house|classroom|building|university|kitchen|store|shop|office =>
  @call|@phone|@visit|@ask|@tell|@help|@answer|@thank [to] me|him|us|them !that =>
  i|we|he|she|they|to|will|always|often @call|@phone|@visit|@ask|@tell|@help|@love [to] my|his|her|our|their <Nominal.person> =>
  @help [to] people|children|students =>
  i|we|he|she|they|to|will|please|can @contact [with] =>
  to|will|he|she|i @marry [with] him|her|me|a|my|<Name> =>
  @attend [to|at|in] a|the|my? <Nominal.event>|school|classes =>
  @reach [to|at] the|my|our|school|home <Nominal.artifact>|top|$ =>
  despite [of] =>
  @come|@go back [at] home !<Noun> =>
  @enter [to] university|college|school =>
  ^ i|he|she married [to] him|her|a|my|<Name> =>
  been [to] there|here|abroad !<Noun> =>
  i|we|he|she|they|to|will @visit [to] <Name.place> =>
  can|will|may|not|n't|it|they|to|that|which <Adverb.medial>? @influence|@affect [on|to] !what =>
  @affect [on|to] <Object> =>
  i|we|they|he|she @lack [of] =>
  i|we|they|can|will|may|people|to face [with] =>
  @resist|@obey [to] <Object> =>
  !@move|@check|@come|@hand|@sleep|@stay|@log|@go|@get|@look|@set|@kick|@drop|@turn|@join|@settle|@fly|@break|@give|@sign|@fill|@carry|it|them [in|on|at] last|next week|month|year|weekend|summer|night|<Name.weekday> !'s|'|<Noun> =>
  <Noun>|<Name>|^ [in|on|at] yesterday|tomorrow !'s|' =>
  <Noun>|<Name>|^ [in|on|at] every day|morning|evening|night|weekend|<Name.weekday> !of|<Noun> =>
  <Noun>|<Name>|^ [in|at] this morning|afternoon|evening|weekend !'s|<Noun> =>
  !the most|some|many|all [of] people|students|children|countries|men|women|parents|teenagers !'s|' =>
  near [from|of] my|the|our|here =>
  @play [to|at] football|soccer|tennis|basketball|volleyball !<Noun> =>
  @be near [with] <Object> =>
  i|we|he|she|they|n't really? @like|@love|@need [of] !course|all =>
  for|by|and|not preventing|allowing|reducing|improving|using|solving [of] <Object> =>
  will|can|may|it|this @cause [to] <Object> =>
  @be against [of] <Object> =>
  a little [of] <Name.language>|money|time|water|sugar|milk =>
  both [of] <Noun.plural> and =>
  @surf [in] the internet|web =>
  to|@be|i|we|they @answer [to] the|this|that|my|your @question =>
  `,
);
