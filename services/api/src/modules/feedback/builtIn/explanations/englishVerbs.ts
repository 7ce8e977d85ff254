import type { Templates } from './types';

export const ENGLISH_VERB_TEMPLATES = {
  thirdPerson: {
    explanation:
      '“{cue}” is one person or thing, so the verb needs its -s form in the present: “{right}”, not “{wrong}”.',
    tip: 'He, she, it: the -s must fit.',
  },
  agreement: {
    explanation: 'The verb has to match “{cue}”, so it is “{right}”, not “{wrong}”.',
    tip: 'Find the subject first and ask: one, or more than one?',
  },
  pastTense: {
    explanation: '“{cue}” is a finished time, so the verb goes in the past simple: “{right}”, not “{wrong}”.',
    tip: 'Yesterday, last and ago pull the verb into the past with them.',
  },
  futureTense: {
    explanation: '“{cue}” has not come yet, but “{wrong}” is a past form. Say “{right}”.',
    tip: 'Tomorrow and next look ahead: use will or going to.',
  },
  presentPerfect: {
    explanation:
      '“{cue}” shows something that began in the past and is still true. English uses the present perfect for that: “{right}”, not “{wrong}”.',
    tip: 'Have is a bridge from then to now.',
  },
  willInCondition: {
    explanation:
      'After “{cue}”, English uses the present to talk about the future: “{right}”, not “{wrong}”.',
    tip: 'Keep will out of the if part and the when part.',
  },
  stativeContinuous: {
    explanation:
      'This verb describes a state, not an action in progress, so it stays simple: “{right}”, not “{wrong}”.',
    tip: 'Know, want and need happen in your head, so they rarely take -ing.',
  },
  baseForm: {
    explanation:
      'After “{cue}”, the verb stays in its plain form, with nothing added: “{right}”, not “{wrong}”.',
    tip: 'The first verb does the work, so the next one can rest.',
  },
  participle: {
    explanation: 'Here “{cue}” needs the past participle after it: “{right}”, not “{wrong}”.',
    tip: 'Learn verbs in threes, like see, saw, seen. This is the third one.',
  },
  pastHabit: {
    explanation: 'A habit that has ended is “used to”, so “{wrong}” becomes “{right}”.',
    tip: "You can't hear the d in “used to”, but it is there.",
  },
  extraBe: {
    explanation: '“{cue}” is already a full verb, so it needs no form of “be”: “{right}”, not “{wrong}”.',
    tip: 'One main verb is enough: I agree, I work, it depends.',
  },
  continuous: {
    explanation: 'For an action in progress, “{cue}” is followed by the -ing form: “{right}”, not “{wrong}”.',
    tip: 'Be and -ing work as a pair.',
  },
  missingBe: {
    explanation: 'English needs a form of “be” before “{cue}”: “{right}”, not just “{wrong}”.',
    tip: 'Be works like an equals sign: my sister = very kind.',
  },
  purpose: {
    explanation: 'To say why you do something, use “to” and the verb: “{right}”, not “{wrong}”.',
    tip: 'For goes with a noun, to goes with a verb: for milk, to buy milk.',
  },
  gerundAfterPreposition: {
    explanation:
      '“{cue}” is a preposition here, and a verb after a preposition ends in -ing: “{right}”, not “{wrong}”.',
    tip: 'A preposition opens the door, and -ing walks in.',
  },
  gerundAfterTo: {
    explanation: 'In “{cue}”, “to” is a preposition, so the verb ends in -ing: “{right}”, not “{wrong}”.',
    tip: 'If you can say “to it”, use -ing: I look forward to it.',
  },
  gerund: {
    explanation: '“{cue}” is followed by the -ing form: “{right}”, not “{wrong}”.',
    tip: 'Learn them as pairs: enjoy doing, finish doing, keep doing.',
  },
  infinitive: {
    explanation: 'After “{cue}”, use “to” and the plain verb: “{right}”, not “{wrong}”.',
    tip: 'To is the glue between two verbs: want to go, need to sleep.',
  },
  verbAsSubject: {
    explanation:
      'When an action is the subject of a sentence, the verb ends in -ing: “{right}”, not “{wrong}”.',
    tip: 'Adding -ing turns an action into a thing.',
  },
  parallelVerbs: {
    explanation: 'This verb is joined to “{cue}”, so it takes the same form: “{right}”, not “{wrong}”.',
    tip: 'Verbs joined by “and” wear the same clothes.',
  },
  irregularVerb: {
    explanation: 'This verb is irregular, so it does not take the usual -ed: “{right}”, not “{wrong}”.',
    tip: 'Say irregular verbs with a beat: go, went, gone.',
  },
  unrealPast: {
    explanation:
      '“{cue}” imagines something that is not real, and English shows that with a past form: “{right}”, not “{wrong}”.',
    tip: 'One step away from reality is one step back in tense.',
  },
  wrongAuxiliary: {
    explanation:
      'Be, do and have each have their own job. English says “{cue}”, so “{wrong}” becomes “{right}”.',
    tip: 'Be goes with descriptions, do with actions, and have with experiences.',
  },
} satisfies Partial<Templates>;
