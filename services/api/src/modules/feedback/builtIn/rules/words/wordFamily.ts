import { findReading } from '../../lexicon/getReadings';
import { parseWordList } from '../../lexicon/wordList';
import { defineSubstitutionRule } from '../defineSubstitutionRule';

const WORD_FAMILIES = parseWordList(`active/activity advice/advise agree/agreement anger/angry arrive/arrival
  beauty/beautiful behave/behavior belief/believe breath/breathe choice/choose comfort/comfortable
  communicate/communication complain/complaint confidence/confident convenience/convenient creative/creativity
  culture/cultural danger/dangerous decide/decision develop/development difference/different
  difficult/difficulty discuss/discussion economic/economy educate/education/educational explain/explanation
  fame/famous free/freedom grow/growth happiness/happy health/healthy high/height honest/honesty hunger/hungry
  importance/important improve/improvement independence/independent intelligence/intelligent life/live
  lose/loss luck/lucky natural/nature noise/noisy patience/patient peace/peaceful pollute/pollution
  popular/popularity possibility/possible pride/proud proof/prove protect/protection reduce/reduction
  responsibility/responsible safe/safety silence/silent solution/solve strength/strong succeed/success/successful
  talent/talented tradition/traditional true/truth violence/violent weigh/weight able/ability aggression/aggressive create/creation depress/depression
  effect/effective energetic/energy environment/environmental equal/equality evidence/evident
  express/expression finance/financial friend/friendly industrial/industry medical/medicine
  necessary/necessity politics/political poor/poverty produce/production science/scientific social/society
  stress/stressful young/youth`).map((family) => family.split('/'));

const FAMILIES_BY_WORD = new Map(WORD_FAMILIES.flatMap((family) => family.map((word) => [word, family])));

function listDerivedForms(text: string): string[] {
  if (!text.endsWith('ly')) return FAMILIES_BY_WORD.get(text)?.filter((word) => word !== text) ?? [];
  const stems = [text.slice(0, -2), text.replace(/ily$/, 'y'), text.replace(/ly$/, 'le')];
  return /^(?:only|especially|hardly|nearly|lately|mostly)$/.test(text)
    ? []
    : stems.filter((stem) => stem !== text && findReading(stem, 'Adjective'));
}

/** "The true is", "his idea was successfully": the right word in the wrong part of speech. */
export const wordFamily = defineSubstitutionRule('wordForm', listDerivedForms);
