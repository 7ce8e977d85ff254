const IPA_BY_PHONE: Record<string, string> = {
  AA: 'ɑ',
  AE: 'æ',
  AH: 'ʌ',
  AH0: 'ə',
  AO: 'ɔ',
  AW: 'aʊ',
  AY: 'aɪ',
  EH: 'ɛ',
  ER: 'ɝ',
  ER0: 'ɚ',
  EY: 'eɪ',
  IH: 'ɪ',
  IY: 'i',
  OW: 'oʊ',
  OY: 'ɔɪ',
  UH: 'ʊ',
  UW: 'u',
  CH: 'tʃ',
  DH: 'ð',
  G: 'ɡ',
  HH: 'h',
  JH: 'dʒ',
  NG: 'ŋ',
  SH: 'ʃ',
  TH: 'θ',
  Y: 'j',
  ZH: 'ʒ',
};

/** The longest consonant cluster that can start an English syllable, at the end of a transcription. */
const ONSET_PATTERN =
  /(?:s?[pk][rlj]|s?tr|s?kw|[bɡf][rlj]|[dθʃ]r|[tdɡs]w|[mvh]j|s[ptkfmnl]|tʃ|dʒ|[pbtdkɡfvθðszʃʒhmnlrwj])?$/;

function isVowel(phone: string): boolean {
  return /\d$/.test(phone);
}

/** Returns a pronunciation's stress digits, one per syllable: 1 is primary, 2 secondary and 0 none. */
export function getStressPattern(arpabet: string): string {
  return arpabet.replace(/\D/g, '');
}

/** Converts one word's ARPAbet phones to IPA, with each stress mark at the start of its syllable. */
export function convertToIpa(arpabet: string): string {
  const phones = arpabet
    // Dictionaries leave two of CMUdict's secondary stresses unmarked: in "thirty" and in "invent".
    .replace(/(?<=1.* (?:IY|OW))2$|(?<=IH|IY)2(?=\D+1)/g, '0')
    // Before a stressed vowel, the r of "ER" starts the next syllable: "around" is əˈraʊnd.
    .replace(/ER0(?= [A-Z]+[12])/g, 'AH0 R')
    .split(' ');
  // CMUdict gives some words two primary stresses, of which the last is the main one: "engineer".
  const primaryIndex = phones.findLastIndex((phone) => phone.endsWith('1'));
  let ipa = '';
  phones.forEach((phone, index) => {
    if (isVowel(phone) && !phone.endsWith('0')) {
      ipa = ipa.replace(ONSET_PATTERN, index === primaryIndex ? 'ˈ$&' : 'ˌ$&');
    }
    ipa += IPA_BY_PHONE[phone] ?? IPA_BY_PHONE[phone.slice(0, 2)] ?? phone.toLowerCase();
  });
  return ipa;
}
