import { cuss } from 'cuss';

/** The rating that `cuss` gives to a word that is likely to be used as a profanity. */
const PROFANE_RATING = 2;

/** Rated profane by `cuss`, but ordinary in their main sense. */
const ALLOWED_WORDS = new Set(
  `barf beanbag booty bung chug chunky clansman cockfight cocky dipstick dope dumb eros faeces flange gable geez geezer
  hajji hoe idiot jeez jig jigger kumquat looser loser niggle niggling nip pansies pansy pollock poo poop prick
  puke rigger sexed slave sooty spit stringer stupid sucker tang testes tinker triplex vomit welfare whiz whopping yank`.split(
    /\s+/,
  ),
);

const ALLOWED_PHRASE_PATTERN =
  /^(?:booby |ding-dong|gung ho|ho chi minh|homo |kung fu|pom-pom|spick-and|tit for)|cum laude$/;

/** Missing from `cuss` or rated lower there, but mainly used as slurs or obscenities. */
const BLOCKED_WORDS = new Set(
  `bastard bitch blackamoor boob chickenshit clit cock cooly dick dildo dyke fag ginzo goy goyim honkie kraut
  mick mongoloid nooky poove popery papist putz shag shit shite shitless shtup sodomite tit tranny turd`.split(
    /\s+/,
  ),
);

/** Matches the stem of a regular inflection, without a doubled final consonant. */
const SUFFIX_PATTERN = /(?:(?<=[hsx])es|(?<!s)s|(?<=([gpt]))\1(?:ed|ing))$/;

function isOffensiveWord(word: string): boolean {
  const spellings = [word, word.replace(SUFFIX_PATTERN, '')];
  if (spellings.some((spelling) => ALLOWED_WORDS.has(spelling))) return false;
  return spellings.some((spelling) => BLOCKED_WORDS.has(spelling) || cuss[spelling] === PROFANE_RATING);
}

/** Returns true if a lower-case word or phrase contains a slur or an obscenity. */
export function isOffensiveTerm(term: string): boolean {
  if (ALLOWED_PHRASE_PATTERN.test(term)) return false;
  return /fuck|shit(?:$|[tfhl])|\bwhor[ei]|masturbat/.test(term) || term.split(/[ '-]/).some(isOffensiveWord);
}
