import { parseWordMap } from '../../lexicon/wordList';
import { defineSubstitutionRule } from '../defineSubstitutionRule';

/** Each entry is "typed:intended". A slash separates several intended words. */
const INTENDED_WORDS = parseWordMap(`accept:except affect:effect bog:big brake:break brakes:breaks buy:by
  by:buy cause:course cloths:clothes contact:contract counties:countries county:country dairy:diary
  diner:dinner dose:does effect:affect except:accept expansive:expensive fell:feel filed:field foe:for
  form:from hear:here heir:their here:hear hole:whole know:now latter:later leave:live lit:lot loose:lose
  loses:losses mouth:month nay:may new:knew now:know of:off out:our over:other quiet:quite quite:quiet
  right:write safe:save sea:see sing:sign site:side than:then the:they their:there then:than there:their
  they:their thing:think things:thinks think:thing thinks:things though:thought/through
  thought:through/though threw:through to:too too:to trough:through wander:wonder weak:week wear:where
  were:where where:were whit:with witch:which yes:eyes you:your`);

/** "In out city", "I want to by a car": a slip that happens to spell another word. */
export const mistypedWord = defineSubstitutionRule(
  'similarSpelling',
  (text) => INTENDED_WORDS.get(text)?.split('/') ?? [],
);
