import { definePatternRule } from '../defineRule';

/** "Depend of", "interested on", "married with". */
export const dependentPreposition = definePatternRule(
  'dependentPreposition',
  `
  @depend [of|from|in|to|about] !part|large|some|a|course|time => on
  @rely|@concentrate [of|to|at] => on
  @focus|focused [at|to|in] <Object> !on => on
  based [of|from] => on
  @be|@become|very|really|not|so|more interested [on|about|for|of|at|with] <Object>|<VerbPhrase.gerund> !first|all|least => in
  @be not|n't? very|so|really|quite? good|bad [in|on] <VerbPhrase.gerund>|<Name.language>|math|maths|sports|football|soccer|cooking => at
  afraid|scared [from|with|about|to] <Object.animal>|the|heights|<VerbPhrase.gerund> => of
  proud [about|for|with|on|from] my|me|him|her|them|you|it|myself|our|his => of
  @be|@get married|engaged [with] a|an|him|her|my|his|<Name> !child|baby|son|daughter|kid => to
  famous [of|about|by|with] its|their|his|her => for
  responsible [of|about] <Object>|<VerbPhrase.gerund> => for
  @be very|quite|so? similar [with|as|of] <Object> => to
  @be very|quite|so? different [of] <Object> => from
  @be full [with] people|cars|tourists|books|flowers|water|trees => of
  @be|@get very|so|really? angry [to|on|of] me|him|her|us|them|my => with
  @be very|so|really|always? kind|polite|rude [with] me|him|her|us|them|everyone => to
  in love [of|to] him|her|me|you|a|<Name> => with
  keen [in|of|at] <Object>|<VerbPhrase.gerund> => on
  satisfied [of|about|from] <Object> => with
  addicted|allergic [of|with|in|on] => to
  aware [about] => of
  @consist [from|on] => of
  @suffer [of] => from
  @participate [to|at|on] <Object.event>|this|it => in
  @take part [to|at|on|of] <Object.event> => in
  @take care [about|for] <Object> => of
  @pay <Determiner>? attention [on|at|for|in] !class|school|lessons|all|a => to
  @spend <Object> [for|in] clothes|food|books|games|shopping|rent|things|it|them => on
  @spend <Determiner>? money [for] <Object> !<Noun> => on
  @arrive [to] <Name.place> => in
  @arrive [at] <Name.place> $|on|at|in|last|yesterday|and => in
  @arrive [to] the|my|our city|country|town|village !<Noun> => in
  @arrive late|early? [to] the|my|our <Nominal.artifact> => at
  @arrive [to] school|work $|at|late|early|on|by => at
  @listen [at] music|me|him|her|them => to
  @laugh [of|on] me|him|her|us|them => at
  @dream [with] <VerbPhrase.gerund>|you|him|her => about
  @think [in] you|him|her|them|<VerbPhrase.gerund> => about
  @believe [on] => in
  @agree|@disagree [to] you|him|them|me => with
  @wait [to] me|him|them|us => for
  @look [to] me|him|her $ => at
  @go|@come|@travel|@move [in|at] <Name.place> $|last|next|with|for|by|every|and|to|<Number> => to
  @go [at] school|work|bed|church => to
  @go [at] the|a <Nominal.artifact>|<Nominal.place>|beach|park|party => to
  welcome [in] my|our|<Name.place> !home|house => to
  @have a|an|no <AdjectiveGroup>? effect|impact|influence [for|to|in|at] <Object> !<Noun> => on
  @have <AdjectiveGroup> @effect|@impact|@influence [for|to|in|at] <Object> !<Noun> => on
  an|the|no @answer [of|for|on] this|the|that|your|my @question => to
  @graduate [at|of|in] university|college $|in|last|and => from
  @be <Adverb.degree>? good|bad [to] my|your|our|the? health => for
  @be <Adverb>? related [with] <Object> => to
  @be <Adverb>? harmful [of|on] <Object> => to
  @be <Adverb>? tired [about|with] <VerbPhrase.gerund> => of
  @be <Adverb>? worried|excited [of|on] <Object> => about
  @go [in|at|on] a|the party|wedding|concert => to
  @take [in] account|consideration => into
  @apply [to|at] a|the|this job|visa|scholarship !<Noun> => for
  @go [to] a <Adjective>? trip|holiday|vacation|date|diet !<Noun> => on
  @get [on] the|my|a car|taxi $|and => in
  @spend <NounGroup.duration> [for] <VerbPhrase.gerund>|cooking|cleaning|shopping $ => on
  @belong [at|for] me|him|her|us|them|my => to
  @spend <Determiner>? <Adjective>? time [for] <VerbPhrase.gerund> => on
  a|the <Adjective>? rise|decrease|increase [at] the number|price|amount => in
  @have <Adjective>? access [for|of|at] <Object> $ => to
  `,
);
