import { parseWordMap } from '../../lexicon/wordList';
import { defineSubstitutionRule } from '../defineSubstitutionRule';

/** Each entry is "typed:intended". A slash separates several intended words. */
const INTENDED_WORDS = parseWordMap(`accept:except affect:effect bed:bad bight:bright bog:big brake:break
  brakes:breaks buy:by by:buy bye:buy cause:course chance:change change:chance cloths:clothes coast:cost
  cold:could contact:contract counties:countries county:country dairy:diary dead:died diner:dinner dose:does
  effect:affect except:accept expansive:expensive feet:feel fell:feel filed:field fill:feel foe:for
  food:good form:from god:good hart:heart hear:here heath:health heir:their here:hear hole:whole know:now
  latter:later lean:learn lear:learn leave:live lit:lot liver:live loose:lose loses:losses manly:mainly
  massage:message meat:meet meet:meat mouth:month mush:much nay:may ned:need nest:next new:knew now:know
  of:off out:our over:other past:passed peace:piece piece:peace plain:plane plains:planes pour:poor
  pourer:poorer pries:prices quiet:quite quit:quite quite:quiet realty:reality right:write safe:save sea:see
  sill:still sing:sign site:side snake:snack sow:saw tan:than tee:tea than:then the:they their:there
  then:than there:their they:their thing:think things:thinks think:thing thinks:things
  though:thought/through thought:through/though threw:through tired:tried to:too too:to tried:tired
  trough:through wade:wide wait:weight wander:wonder weak:week wear:where were:where where:were whit:with
  witch:which wold:world/would wont:want wood:would word:world yes:eyes you:your`);

/** "In out city", "I want to by a car": a slip that happens to spell another word. */
export const mistypedWord = defineSubstitutionRule(
  'similarSpelling',
  (text) => INTENDED_WORDS.get(text)?.split('/') ?? [],
);
