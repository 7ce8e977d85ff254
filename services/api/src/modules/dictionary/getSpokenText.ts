/**
 * Each entry is "headword IPA respelling", for a pronunciation that Flite does not choose for the word alone.
 * `t2p <respelling>` prints Flite's phones.
 */
const ENTRIES = `
a ə uh, address ˈædrɛs add-dress, approximate əˈprɑksəˌmeɪt approximait, associate əˈsoʊsiˌeɪt uh-so-see-ate,
attribute əˈtrɪbjut atribute, buffet bəˈfeɪ befay, close kloʊz cloze, combine kəmˈbaɪn kumbine,
compound kəmˈpaʊnd kumpound, conduct kənˈdʌkt kondukt, console kənˈsoʊl consoal, converse kənˈvɝs convurse,
convert kənˈvɝt convurt, coordinate koʊˈɔrdəˌneɪt coordinait, decade ˈdɛkeɪd deckade, desert dɪˈzɝt dessert,
detail ˈditeɪl deetail, estimate ˈɛstəˌmeɪt estimait, exploit ˌɛkˈsplɔɪt exployt, extract ɪkˈstrækt ixtract,
graduate ˈɡrædʒueɪt graduayt, import ɪmˈpɔrt emport, impress ɪmˈprɛs impresse, incline ɪnˈklaɪn incleine,
increase ɪnˈkris in-crease, insert ɪnˈsɝt in-sert, insult ɪnˈsʌlt in-sult, lead lid leed, live laɪv lyve,
nominate ˈnɑməˌneɪt nominait, object ˈɑbdʒɛkt obbject, permit pɚˈmɪt permitt, read rid reed,
reading ˈridɪŋ reeding, refund ˈrifʌnd reefund, refuse rɪˈfjuz refuze, research ˈrisɚtʃ reesearch,
resume ˈrɛzəmeɪ rez-uh-may, simulate ˈsɪmjəˌleɪt simulait, tear tɪr teer, tear tɛr tair,
transfer trænsˈfɝ transfur, upgrade ˈʌpˌɡreɪd up-grade, use juz yooz, Wi-Fi ˈwaɪfaɪ wye-fye, wind waɪnd wined,
wound wund woond`;

const RESPELLINGS = new Map(
  ENTRIES.split(',').map((entry) => {
    const [headword, ipa, respelling] = entry.trim().split(' ');
    return [`${headword} ${ipa}`, respelling];
  }),
);

/** Returns the respelling that Flite needs in order to say `ipa`, if any: alone, "read" sounds like "red". */
export function getSpokenText(headword: string, ipa: string): string | undefined {
  return RESPELLINGS.get(`${headword} ${ipa}`);
}
