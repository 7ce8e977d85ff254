import type { Rule } from './defineRule';
import { adjectiveOrder } from './modifiers/adjectiveOrder';
import { adverbForm } from './modifiers/adverbForm';
import { comparativeForm, comparisonWord, missingComparative } from './modifiers/comparison';
import { feelingAdjective, missingFeelingEnding } from './modifiers/feelingAdjective';
import { articleSound } from './nouns/articleSound';
import { extraArticle } from './nouns/extraArticle';
import { missingArticle } from './nouns/missingArticle';
import { missingPossessive } from './nouns/missingPossessive';
import { numberAfterDeterminer } from './nouns/numberAfterDeterminer';
import { pluralAfterOf } from './nouns/pluralAfterOf';
import { possessivePronoun, pronounCase } from './nouns/pronounForm';
import { relativePronoun } from './nouns/relativePronoun';
import { uncountablePlural } from './nouns/uncountablePlural';
import { dependentPreposition } from './prepositions/dependentPreposition';
import { extraPreposition } from './prepositions/extraPreposition';
import { incompletePhrase, missingPreposition } from './prepositions/missingPreposition';
import { placePreposition } from './prepositions/placePreposition';
import { sinceOrFor, timePreposition } from './prepositions/timePreposition';
import { adverbBeforeObject, misplacedAdverb } from './sentences/adverbPosition';
import { doubleConjunction } from './sentences/doubleConjunction';
import { extraComma } from './sentences/extraComma';
import { missingObject } from './sentences/missingObject';
import { missingRelativePronoun } from './sentences/missingRelativePronoun';
import { missingSubject, missingSubjectAfterOpener } from './sentences/missingSubject';
import { doubleNegative, missingDo, negatorPosition } from './sentences/negation';
import { embeddedQuestionOrder, questionOrder } from './sentences/questionOrder';
import { repeatedSubject } from './sentences/repeatedSubject';
import { repeatedWord } from './sentences/repeatedWord';
import { thereIs } from './sentences/thereIs';
import { capitalization } from './spelling/capitalization';
import { irregularComparative, irregularPlural, irregularVerb } from './spelling/irregularForm';
import { missingApostrophe } from './spelling/missingApostrophe';
import { misspelling } from './spelling/misspelling';
import { mistypedShortWord } from './spelling/mistypedShortWord';
import { formAfterAuxiliary } from './verbs/formAfterAuxiliary';
import { formAfterBe } from './verbs/formAfterBe';
import { formAfterPreposition, gerundAfterTo, infinitiveForPreposition } from './verbs/formAfterPreposition';
import { formAfterTo, usedTo } from './verbs/formAfterTo';
import { futureTense } from './verbs/futureTense';
import { gerundOrInfinitive } from './verbs/gerundOrInfinitive';
import { missingBe } from './verbs/missingBe';
import { parallelVerbs } from './verbs/parallelVerbs';
import { passiveParticiple } from './verbs/passiveParticiple';
import { pastTense } from './verbs/pastTense';
import { presentPerfect } from './verbs/presentPerfect';
import { stativeContinuous } from './verbs/stativeContinuous';
import { subjectVerbAgreement } from './verbs/subjectVerbAgreement';
import { toAfterModal } from './verbs/toAfterModal';
import { unrealPast } from './verbs/unrealPast';
import { verbAsSubject } from './verbs/verbAsSubject';
import { willInCondition } from './verbs/willInCondition';
import { wrongAuxiliary } from './verbs/wrongAuxiliary';
import { age } from './words/age';
import { collocation, collocationPhrase } from './words/collocation';
import { similarMeaning, similarSpelling } from './words/confusedWords';
import { fixedPhrase } from './words/fixedPhrase';
import { mistypedWord } from './words/mistypedWord';
import { wordFamily } from './words/wordFamily';
import { wordForm } from './words/wordForm';

const WORD_FORM_RULES = [
  missingApostrophe,
  irregularVerb,
  irregularPlural,
  irregularComparative,
  uncountablePlural,
  misspelling,
  mistypedShortWord,
  capitalization,
  repeatedWord,
  extraComma,
];

const PHRASE_RULES = [
  similarSpelling,
  age,
  thereIs,
  negatorPosition,
  toAfterModal,
  gerundAfterTo,
  infinitiveForPreposition,
  usedTo,
  fixedPhrase,
  incompletePhrase,
  similarMeaning,
  possessivePronoun,
  relativePronoun,
  repeatedSubject,
  doubleNegative,
  doubleConjunction,
  misplacedAdverb,
  comparativeForm,
  missingComparative,
  comparisonWord,
  feelingAdjective,
  wordForm,
  extraPreposition,
  dependentPreposition,
  timePreposition,
  sinceOrFor,
  placePreposition,
  extraArticle,
  collocation,
  collocationPhrase,
  wrongAuxiliary,
  unrealPast,
  missingFeelingEnding,
  missingRelativePronoun,
  missingSubjectAfterOpener,
];

const GRAMMAR_RULES = [
  pastTense,
  presentPerfect,
  futureTense,
  willInCondition,
  stativeContinuous,
  pluralAfterOf,
  adverbForm,
  adjectiveOrder,
  articleSound,
  missingPossessive,
  numberAfterDeterminer,
  pronounCase,
  missingPreposition,
  adverbBeforeObject,
  missingObject,
  missingSubject,
  missingDo,
  questionOrder,
  embeddedQuestionOrder,
  formAfterAuxiliary,
  formAfterBe,
  formAfterPreposition,
  formAfterTo,
  gerundOrInfinitive,
  missingBe,
  parallelVerbs,
  passiveParticiple,
  subjectVerbAgreement,
  verbAsSubject,
  missingArticle,
  mistypedWord,
  wordFamily,
];

/**
 * A stage's findings are used only when the earlier stages have none, because a misspelling or a wrong set phrase
 * distorts the parse that the later rules read. Within a stage, an earlier rule wins an overlap.
 */
export const RULE_STAGES: readonly Rule[][] = [WORD_FORM_RULES, PHRASE_RULES, GRAMMAR_RULES];
