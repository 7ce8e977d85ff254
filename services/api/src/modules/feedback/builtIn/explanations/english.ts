import { ENGLISH_VERB_TEMPLATES } from './englishVerbs';
import type { Templates } from './types';

export const ENGLISH_TEMPLATES: Templates = {
  ...ENGLISH_VERB_TEMPLATES,
  quantifier: {
    explanation: 'You can count “{cue}”, so say “{right}”, not “{wrong}”.',
    tip: 'Many is for things you count, much is for things you measure.',
  },
  determinerNumber: {
    explanation:
      'The word before “{cue}” has to match it, as one or as more than one: “{right}”, not “{wrong}”.',
    tip: 'A, this and that point to one. These and those point to more.',
  },
  singularNoun: {
    explanation: '“{cue}” points to one at a time, so the noun is singular: “{right}”, not “{wrong}”.',
    tip: 'A, one, each and every all mean one, so leave off the -s.',
  },
  pluralNoun: {
    explanation:
      '“{cue}” shows that there is more than one, so the noun is plural: “{right}”, not “{wrong}”.',
    tip: 'More than one? Let the noun show it too.',
  },
  generalPlural: {
    explanation: 'After “{cue}”, a countable thing in general is plural: “{right}”, not “{wrong}”.',
    tip: 'If you like all of them, add -s.',
  },
  uncountable: {
    explanation: 'English does not count “{cue}” one by one, so “{wrong}” does not fit. Say “{right}”.',
    tip: 'Treat advice, homework and money like water: some, a little, a lot of.',
  },
  uncountablePlural: {
    explanation: '“{right}” is uncountable in English, so it has no plural like “{wrong}”.',
    tip: 'To count it, count the pieces: two pieces of advice.',
  },
  definiteArticle: {
    explanation:
      'Here “{cue}” is one that your listener can identify, so it needs “the”: “{right}”, not “{wrong}”.',
    tip: 'If you both know which one, say “the”.',
  },
  indefiniteArticle: {
    explanation:
      '“{cue}” is one countable thing or person, so it cannot stand without a word like “a” or “an”: “{right}”, not “{wrong}”.',
    tip: 'A single countable noun never walks alone.',
  },
  articleSound: {
    explanation: 'The first sound of “{cue}” decides the article, so it is “{right}”, not “{wrong}”.',
    tip: "Listen, don't look: “an” comes before a vowel sound.",
  },
  extraArticle: {
    explanation: 'English says “{cue}” without this article, so “{wrong}” becomes “{right}”.',
    tip: 'Most countries, languages, sports and meals travel light, with no article.',
  },
  possessive: {
    explanation:
      'To show whose “{cue}” it is, the owner takes a possessive ending: “{right}”, not “{wrong}”.',
    tip: 'The owner holds the apostrophe.',
  },
  objectPronoun: {
    explanation: 'After “{cue}”, the pronoun takes its object form: “{right}”, not “{wrong}”.',
    tip: 'I, he and she do things. Things happen to me, him and her.',
  },
  subjectPronoun: {
    explanation:
      'This is the subject of “{cue}”, so standard English uses the subject form: “{right}”, not “{wrong}”.',
    tip: 'Try the pronoun alone with the verb: I live, he lives.',
  },
  possessivePronoun: {
    explanation:
      'To show who something belongs to, English says “{cue}”, with “{right}” instead of “{wrong}”.',
    tip: 'My, your and her come before a noun. Mine, yours and hers stand alone.',
  },
  relativePronoun: {
    explanation:
      'The linking word has to fit what it describes: “{cue}”, with “{right}” instead of “{wrong}”.',
    tip: 'Who is for people, which is for things, and that is for both.',
  },
  missingSubject: {
    explanation: '“{wrong}” has no subject, and an English statement needs one: “{right}”.',
    tip: 'Every verb needs an owner. If there is none, use “it”.',
  },
  missingObject: {
    explanation: '“{wrong}” needs an object, even when it is clear what you mean: “{right}”.',
    tip: 'Like what? Enjoy what? Answer with “it”.',
  },
  repeatedSubject: {
    explanation:
      'The sentence already has its subject, so it needs no pronoun too: “{right}”, not “{wrong}”.',
    tip: 'One verb, one subject.',
  },
  thereIs: {
    explanation:
      'To say that something exists, English uses “there is” or “there are”, so “{wrong}” becomes “{right}”.',
    tip: 'Have is for owners. For places, say “there is” or “there are”.',
  },
  negation: {
    explanation:
      'In a negative, “not” follows a helping verb such as do, can or be: “{right}”, not “{wrong}”.',
    tip: 'Not needs one helper in front of it. If there is none, call do.',
  },
  doubleNegative: {
    explanation:
      'Standard English uses one negative at a time: “{cue}”, with “{right}” instead of “{wrong}”.',
    tip: 'After not, switch from no to any.',
  },
  questionOrder: {
    explanation:
      'In a question with “{cue}”, a helping verb comes before the subject: “{right}”, not “{wrong}”.',
    tip: 'Question word, helper, subject, verb.',
  },
  embeddedQuestion: {
    explanation:
      'Here “{cue}” starts a question inside another sentence, so the words keep their normal order: “{right}”, not “{wrong}”.',
    tip: 'A question inside a sentence stops acting like a question.',
  },
  adverbPosition: {
    explanation: 'The words in “{wrong}” are right, but English puts them in another order: “{right}”.',
    tip: 'Keep a verb next to its object. Always goes before the verb, but after be.',
  },
  doubleConjunction: {
    explanation:
      '“{cue}” already joins the two ideas, so a second linking word is not needed: “{right}”, not “{wrong}”.',
    tip: 'One bridge is enough: although or but, because or so.',
  },
  extraComma: {
    explanation:
      'English puts no comma here, because the next words complete the idea: “{right}”, not “{wrong}”.',
    tip: "Don't pause between “I think” and what you think.",
  },
  repeatedWord: {
    explanation: 'A word appears twice in “{wrong}”. Once is enough: “{right}”.',
    tip: 'Read your sentence aloud, slowly, to catch doubles.',
  },
  comparison: {
    explanation: 'The form for comparing here is “{right}”, not “{wrong}”.',
    tip: 'Short words take -er or -est, long words take more or most, and none takes both.',
  },
  feelingAdjective: {
    explanation:
      'One word names a feeling and the other names its cause. Here you mean “{right}”, not “{wrong}”.',
    tip: 'A boring film makes a bored person.',
  },
  adverbForm: {
    explanation:
      'This word tells us more about the verb “{cue}”, so it has to be an adverb: “{right}”, not “{wrong}”.',
    tip: 'If it answers “how?”, add -ly. Good becomes well.',
  },
  adjectiveOrder: {
    explanation: 'The word that describes “{cue}” comes before it: “{right}”, not “{wrong}”.',
    tip: 'Paint it first, then name it: a red car.',
  },
  dependentPreposition: {
    explanation:
      'Some words choose their own preposition. English says “{cue}”, with “{right}” instead of “{wrong}”.',
    tip: 'Learn the word and its preposition as one: “{cue}”.',
  },
  missingPreposition: {
    explanation: '“{wrong}” needs a preposition before “{cue}”: “{right}”.',
    tip: 'Say “{right}” as if it were one word.',
  },
  extraPreposition: {
    explanation: 'English needs no preposition here: “{right}”, not “{wrong}”.',
    tip: 'Say it a few times with nothing extra: “{cue}”.',
  },
  timePreposition: {
    explanation: 'This kind of time takes “{right}”, not “{wrong}”: “{cue}”.',
    tip: 'At for clock times and night, on for days, in for months, years and mornings.',
  },
  sinceOrFor: {
    explanation:
      'A length of time takes “for”, and a starting point takes “since”. Here it is “{right}”, not “{wrong}”.',
    tip: 'For answers “how long?” Since answers “from when?”',
  },
  placePreposition: {
    explanation: 'English says “{cue}”, with “{right}” instead of “{wrong}”.',
    tip: 'In is inside, on is a surface or a screen, at is a point, and by is how you travel.',
  },
  collocation: {
    explanation: 'The verb that goes with “{cue}” is “{right}”, not “{wrong}”.',
    tip: 'Learn a noun together with its verb: make a mistake, do homework, take a photo.',
  },
  similarSpelling: {
    explanation: '“{wrong}” looks or sounds like “{right}”, but it is another word. Here you need “{right}”.',
    tip: 'Make one short sentence of your own with each of the two.',
  },
  similarMeaning: {
    explanation:
      '“{wrong}” and “{right}” are easy to mix up, but they are used differently. Here English says “{cue}”.',
    tip: 'Remember the whole phrase, not the translation: “{cue}”.',
  },
  wordForm: {
    explanation:
      'You chose the right word family, but this place in the sentence needs “{right}”, not “{wrong}”.',
    tip: 'Learn the whole family: success, successful, succeed.',
  },
  age: {
    explanation: 'English gives an age with “be”, a number and “years old”, so “{wrong}” becomes “{right}”.',
    tip: 'You are your age: I am 20, or I am 20 years old.',
  },
  fixedPhrase: {
    explanation: 'This phrase has a set pattern: “{cue}”. So “{wrong}” becomes “{right}”.',
    tip: 'Say it three times as one piece: “{cue}”.',
  },
  irregularPlural: {
    explanation: 'This noun has its own plural: “{right}”, not “{wrong}”.',
    tip: 'Count aloud: one child, two children. One person, two people.',
  },
  apostrophe: {
    explanation: '“{wrong}” is a short form, so it needs an apostrophe: “{right}”.',
    tip: 'The apostrophe marks the place of the missing letters.',
  },
  spelling: {
    explanation: '“{wrong}” is close, but the spelling is “{right}”.',
    tip: 'Look at “{right}”, cover it, write it, then check.',
  },
  capitalization: {
    explanation: 'In English, “{wrong}” is always written with a capital letter: “{right}”.',
    tip: 'I, days, months, places and languages all stand tall.',
  },
  missingRelativePronoun: {
    explanation:
      '“{wrong}” starts a description of the person before it, so it needs a linking word: “{right}”.',
    tip: 'A second verb needs a second subject, and “who” can be it.',
  },
};
