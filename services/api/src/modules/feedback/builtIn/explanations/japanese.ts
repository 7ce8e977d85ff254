import { JAPANESE_VERB_TEMPLATES } from './japaneseVerbs';
import type { Templates } from './types';

export const JAPANESE_TEMPLATES: Templates = {
  ...JAPANESE_VERB_TEMPLATES,
  quantifier: {
    explanation: '「{cue}」は数えられるので、「{wrong}」ではなく「{right}」を使います。',
    tip: '数えるものは many、量るものは much です。',
  },
  determinerNumber: {
    explanation: '「{cue}」の前の語は、単数か複数かを名詞に合わせます。「{wrong}」ではなく「{right}」です。',
    tip: 'a・this・that は一つ、these・those は複数を指します。',
  },
  singularNoun: {
    explanation: '「{cue}」は一つを指すので、名詞は単数形です。「{wrong}」ではなく「{right}」です。',
    tip: 'a・one・each・every の後の名詞に -s は付けません。',
  },
  pluralNoun: {
    explanation:
      '「{cue}」から二つ以上だと分かるので、名詞を複数形にします。「{wrong}」ではなく「{right}」です。日本語と違い、名詞の形も変わります。',
    tip: '二つ以上なら、名詞にも印を付けましょう。',
  },
  generalPlural: {
    explanation:
      '「{cue}」の後で、数えられるもの全般を言うときは複数形にします。「{wrong}」ではなく「{right}」です。',
    tip: '種類全体が好きなら -s を付けます。',
  },
  uncountable: {
    explanation: '英語では「{cue}」を数えないので、「{wrong}」は合いません。「{right}」と言いましょう。',
    tip: 'advice・homework・money は水と同じ扱いです：some、a little、a lot of。',
  },
  uncountablePlural: {
    explanation: '「{right}」は数えられない名詞なので、「{wrong}」という複数形にはしません。',
    tip: '数えたいときは piece を使います：two pieces of advice。',
  },
  definiteArticle: {
    explanation:
      'ここの「{cue}」はどれのことか相手にも分かるので、the が必要です。「{wrong}」ではなく「{right}」です。',
    tip: 'お互いに「あれ」と分かるなら the です。',
  },
  indefiniteArticle: {
    explanation:
      '「{cue}」は数えられる名詞の単数形なので、a や an などが必要です。「{wrong}」ではなく「{right}」です。日本語にない言葉なので抜けやすいところです。',
    tip: '数えられる名詞の単数形は一人では歩けません。',
  },
  articleSound: {
    explanation: '冠詞は「{cue}」の最初の音で決まります。「{wrong}」ではなく「{right}」です。',
    tip: 'つづりではなく音で判断します。母音の前は an です。',
  },
  extraArticle: {
    explanation: '英語ではこの冠詞を付けずに「{cue}」と言います。「{wrong}」は「{right}」になります。',
    tip: '国名・言語・スポーツ・食事には、ふつう冠詞を付けません。',
  },
  possessive: {
    explanation: 'だれの「{cue}」かを示すには所有格にします。「{wrong}」ではなく「{right}」です。',
    tip: "'s は日本語の「の」にあたります。",
  },
  objectPronoun: {
    explanation: '「{cue}」の後の代名詞は目的格にします。「{wrong}」ではなく「{right}」です。',
    tip: '「〜を」「〜に」なら me・him・her です。',
  },
  subjectPronoun: {
    explanation:
      '「{cue}」の主語なので、標準的な英語では主格を使います。「{wrong}」ではなく「{right}」です。',
    tip: '代名詞だけを動詞の前に置いて確かめましょう：I live、he lives。',
  },
  possessivePronoun: {
    explanation: '「だれの」を表すときは「{cue}」と言います。「{wrong}」ではなく「{right}」です。',
    tip: 'my・your・her は名詞の前に、mine・yours・hers は単独で使います。',
  },
  relativePronoun: {
    explanation: '関係代名詞は説明する語に合わせて「{cue}」とします。「{wrong}」ではなく「{right}」です。',
    tip: '人には who、物には which、that はどちらにも使えます。',
  },
  missingSubject: {
    explanation: '「{wrong}」に主語がありません。日本語では省けますが、英語では「{right}」のように必要です。',
    tip: '主語が見当たらないときは it を置きます。',
  },
  missingObject: {
    explanation: '何のことか明らかでも、「{wrong}」には目的語が必要です。「{right}」と言いましょう。',
    tip: '「何を？」と自分に聞いて、it で答えましょう。',
  },
  repeatedSubject: {
    explanation: '主語はすでにあるので、代名詞を重ねません。「{wrong}」ではなく「{right}」です。',
    tip: '動詞一つに、主語は一つです。',
  },
  thereIs: {
    explanation: '「〜がある」は there is か there are で表します。「{wrong}」は「{right}」になります。',
    tip: '持ち主がいれば have、場所にあるなら there is です。',
  },
  negation: {
    explanation: '否定文では、do・can・be などの後に not を置きます。「{wrong}」ではなく「{right}」です。',
    tip: 'not の前には助動詞が一つ必要です。なければ do を呼びましょう。',
  },
  doubleNegative: {
    explanation:
      '標準的な英語では否定は一度だけで、「{cue}」と言います。「{wrong}」ではなく「{right}」です。',
    tip: 'not の後では no を any に替えます。',
  },
  questionOrder: {
    explanation:
      '「{cue}」で尋ねるときは、主語の前に助動詞や be 動詞を置きます。「{wrong}」ではなく「{right}」です。',
    tip: '疑問詞、助動詞、主語、動詞の順です。',
  },
  embeddedQuestion: {
    explanation:
      'ここの「{cue}」は間接疑問なので、ふつうの文の語順にします。「{wrong}」ではなく「{right}」です。',
    tip: '文の中に入った疑問文は、主語、動詞の順に戻ります。',
  },
  adverbPosition: {
    explanation: '「{wrong}」の単語は合っていますが、英語の語順は「{right}」です。',
    tip: '動詞と目的語は離しません。always は一般動詞の前、be 動詞の後です。',
  },
  doubleConjunction: {
    explanation:
      '「{cue}」がすでに二つの内容をつないでいるので、接続詞は重ねません。「{wrong}」ではなく「{right}」です。',
    tip: '橋は一つで十分です：although か but、because か so。',
  },
  extraComma: {
    explanation:
      '後ろの語句まででひとつの意味になるので、ここにコンマは入れません。「{wrong}」ではなく「{right}」です。',
    tip: '「I think」とその内容の間では区切りません。',
  },
  repeatedWord: {
    explanation: '「{wrong}」で同じ語が重なっています。「{right}」だけで十分です。',
    tip: 'ゆっくり声に出して読むと重なりに気づけます。',
  },
  comparison: {
    explanation: 'ここで比べるときの形は、「{wrong}」ではなく「{right}」です。',
    tip: '短い語は -er・-est、長い語は more・most。両方は使いません。',
  },
  feelingAdjective: {
    explanation: '気持ちを表す語と、その原因を表す語は別です。ここでは「{wrong}」ではなく「{right}」です。',
    tip: 'boring な映画を見た人が bored になります。',
  },
  adverbForm: {
    explanation: '動詞「{cue}」を説明する語なので副詞にします。「{wrong}」ではなく「{right}」です。',
    tip: '「どのように？」に答えるなら -ly。good は well になります。',
  },
  adjectiveOrder: {
    explanation: '形容詞は「{cue}」の前に置きます。「{wrong}」ではなく「{right}」です。',
    tip: '「赤い車」と同じ順です：a red car。',
  },
  dependentPreposition: {
    explanation:
      '組む前置詞が決まっている語があります。英語では「{cue}」と言い、「{wrong}」ではなく「{right}」を使います。',
    tip: '前置詞ごと覚えましょう：「{cue}」。',
  },
  missingPreposition: {
    explanation: '「{wrong}」と「{cue}」の間には前置詞が必要です。「{right}」と言いましょう。',
    tip: '「{right}」を一語のように続けて言ってみましょう。',
  },
  extraPreposition: {
    explanation:
      'ここでは前置詞は要りません。「{wrong}」ではなく「{right}」です。「に」や「について」を訳さなくてよい場合です。',
    tip: '何も足さずに何度か言ってみましょう：「{cue}」。',
  },
  timePreposition: {
    explanation: '時を表すこの表現には「{wrong}」ではなく「{right}」を使い、「{cue}」と言います。',
    tip: '時刻と night は at、日や曜日は on、月・年・午前午後は in です。',
  },
  sinceOrFor: {
    explanation:
      '期間の長さには for、始まりの時点には since を使います。ここでは「{wrong}」ではなく「{right}」です。',
    tip: '「どのくらい？」は for、「いつから？」は since です。',
  },
  placePreposition: {
    explanation: '英語では「{cue}」と言い、「{wrong}」ではなく「{right}」を使います。',
    tip: 'in は中、on は面や画面、at は地点、by は交通手段です。',
  },
  collocation: {
    explanation: '「{cue}」と組む動詞は、「{wrong}」ではなく「{right}」です。直訳できない組み合わせです。',
    tip: '名詞は動詞とセットで覚えましょう：make a mistake、do homework、take a photo。',
  },
  similarSpelling: {
    explanation:
      '「{wrong}」は「{right}」とつづりや音が似ていますが、別の語です。ここでは「{right}」を使います。',
    tip: '二つの語で、短い文を一つずつ作ってみましょう。',
  },
  similarMeaning: {
    explanation:
      '「{wrong}」と「{right}」は混同しやすい語ですが、使い方が違います。ここでは「{cue}」と言います。',
    tip: '訳ではなくフレーズごと覚えましょう：「{cue}」。',
  },
  wordForm: {
    explanation:
      '語の選び方は合っていますが、この位置では品詞が変わります。「{wrong}」ではなく「{right}」です。',
    tip: '派生語もまとめて覚えましょう：success、successful、succeed。',
  },
  age: {
    explanation: '年齢は be 動詞、数、years old で表します。「{wrong}」は「{right}」になります。',
    tip: 'I am 20 か I am 20 years old のどちらかです。',
  },
  fixedPhrase: {
    explanation: '「{cue}」は形の決まった表現です。「{wrong}」は「{right}」になります。',
    tip: 'ひとかたまりで三回言ってみましょう：「{cue}」。',
  },
  irregularPlural: {
    explanation: 'この名詞には特別な複数形があります。「{wrong}」ではなく「{right}」です。',
    tip: '声に出して数えましょう：one child, two children。one person, two people。',
  },
  apostrophe: {
    explanation: '「{wrong}」は短縮形なので、アポストロフィを入れて「{right}」と書きます。',
    tip: 'アポストロフィは文字を省いた場所の印です。',
  },
  spelling: {
    explanation: '「{wrong}」は惜しいです。正しいつづりは「{right}」です。',
    tip: '「{right}」を見て、隠して、書いて、確かめましょう。',
  },
  capitalization: {
    explanation: '英語では「{wrong}」をいつも大文字で始め、「{right}」と書きます。',
    tip: 'I・曜日・月・地名・言語名は大文字で始めます。',
  },
  missingRelativePronoun: {
    explanation: '「{wrong}」以降は直前の人を説明しているので、関係代名詞を入れて「{right}」とします。',
    tip: '二つ目の動詞には二つ目の主語が要ります。それが who です。',
  },
};
