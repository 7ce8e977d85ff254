import { KOREAN_VERB_TEMPLATES } from './koreanVerbs';
import type { Templates } from './types';

export const KOREAN_TEMPLATES: Templates = {
  ...KOREAN_VERB_TEMPLATES,
  quantifier: {
    explanation: '셀 수 있는 명사(“{cue}”) 앞이에요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '세는 것에는 many, 양을 재는 것에는 much를 써요.',
  },
  determinerNumber: {
    explanation: '“{cue}” 앞의 말은 단수, 복수를 명사에 맞춰야 해요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'a, this, that은 하나를, these, those는 여럿을 가리켜요.',
  },
  singularNoun: {
    explanation: '“{cue}” 뒤에는 단수 명사가 와요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'a, one, each, every는 모두 ‘하나’라서 -s를 붙이지 않아요.',
  },
  pluralNoun: {
    explanation:
      '둘 이상임을 나타내는 말(“{cue}”)이 있어서 명사도 복수형이어야 해요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '‘-들’은 빼도 되지만 영어의 -s는 뺄 수 없어요.',
  },
  generalPlural: {
    explanation:
      '“{cue}” 뒤에서 셀 수 있는 것을 통틀어 말할 때는 복수형을 써요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '그 종류 전체를 좋아하면 -s를 붙이세요.',
  },
  uncountable: {
    explanation: '영어에서 셀 수 없는 명사(“{cue}”)예요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'advice, homework, money는 물처럼 생각하세요: some, a little, a lot of.',
  },
  uncountablePlural: {
    explanation: '셀 수 없는 명사라서 복수형이 없어요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '세고 싶을 때는 piece를 쓰세요: two pieces of advice.',
  },
  definiteArticle: {
    explanation:
      '듣는 사람도 어느 것인지 아는 대상(“{cue}”)이라서 the가 필요해요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '서로 어느 것인지 알면 the를 쓰세요.',
  },
  indefiniteArticle: {
    explanation:
      '셀 수 있는 단수 명사(“{cue}”) 앞에는 a나 an 같은 말이 필요해요. “{wrong}” 대신 “{right}”처럼 써 보세요. 한국어에는 관사가 없어서 빠뜨리기 쉬워요.',
    tip: '셀 수 있는 단수 명사는 혼자 다니지 않아요.',
  },
  articleSound: {
    explanation: '관사는 “{cue}”의 첫소리에 따라 정해져요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '철자가 아니라 소리를 들으세요. 모음 소리 앞에는 an이에요.',
  },
  extraArticle: {
    explanation: '영어에서는 이 관사 없이 “{cue}”처럼 말해요. “{wrong}” 대신 “{right}”만 쓰면 돼요.',
    tip: '나라, 언어, 운동, 식사 이름에는 보통 관사를 붙이지 않아요.',
  },
  possessive: {
    explanation: '누구의 “{cue}”인지 나타내려면 소유격이 필요해요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: "‘의’는 빼도 되지만 's는 뺄 수 없어요.",
  },
  objectPronoun: {
    explanation: '“{cue}” 뒤의 대명사는 목적격을 써요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '‘~을’, ‘~에게’에는 me, him, her를 써요.',
  },
  subjectPronoun: {
    explanation: '“{cue}”의 주어라서 표준 영어에서는 주격을 써요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '대명사만 동사 앞에 놓아 보세요: I live, he lives.',
  },
  possessivePronoun: {
    explanation: '누구의 것인지 말할 때는 “{cue}”처럼 말해요. “{wrong}” 대신 “{right}” 형태가 필요해요.',
    tip: 'my, your, her는 명사 앞에, mine, yours, hers는 혼자 써요.',
  },
  relativePronoun: {
    explanation: '관계대명사는 꾸미는 말에 맞춰 “{cue}”처럼 써요. “{wrong}” 대신 “{right}” 형태가 필요해요.',
    tip: '사람은 who, 사물은 which, that은 둘 다 돼요.',
  },
  missingSubject: {
    explanation: '“{wrong}” 앞에 주어가 없어요. 한국어와 달리 영어에서는 “{right}”처럼 주어를 꼭 써요.',
    tip: '마땅한 주어가 없으면 it을 쓰세요.',
  },
  missingObject: {
    explanation: '무엇인지 분명해도 “{wrong}” 뒤에는 목적어가 필요해요. “{right}”처럼 써 보세요.',
    tip: '‘무엇을?’ 하고 묻고 it으로 답하세요.',
  },
  repeatedSubject: {
    explanation: '이미 주어가 있어서 대명사를 또 쓰지 않아요. “{wrong}” 대신 “{right}”만 쓰면 돼요.',
    tip: '동사 하나에 주어 하나예요.',
  },
  thereIs: {
    explanation: '‘~이 있다’는 there is나 there are로 나타내요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '누가 가지고 있으면 have, 어디에 있으면 there is예요.',
  },
  negation: {
    explanation:
      '부정문에서는 do, can, be 같은 동사 뒤에 not을 놓아요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'not 앞에는 조동사가 하나 필요해요. 없으면 do를 부르세요.',
  },
  doubleNegative: {
    explanation: '표준 영어에서는 “{cue}”처럼 부정을 한 번만 해요. “{wrong}” 대신 “{right}” 형태가 필요해요.',
    tip: 'not 뒤에서는 no를 any로 바꾸세요.',
  },
  questionOrder: {
    explanation:
      '의문사(“{cue}”)로 물을 때는 조동사나 be동사가 주어 앞에 와요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '의문사, 조동사, 주어, 동사 순서예요.',
  },
  embeddedQuestion: {
    explanation:
      '문장 속의 간접의문문이라서 “{cue}” 뒤는 평서문 어순이에요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '문장 안에 들어간 질문은 주어, 동사 순서로 돌아가요.',
  },
  adverbPosition: {
    explanation: '“{wrong}”의 단어는 맞지만 영어 어순은 “{right}”처럼 돼요.',
    tip: '목적어는 동사 바로 뒤에 두세요. always는 일반동사 앞, be동사 뒤예요.',
  },
  doubleConjunction: {
    explanation: '접속사(“{cue}”)가 이미 두 내용을 이어 주고 있어요. “{wrong}” 대신 “{right}”만 쓰면 돼요.',
    tip: '다리는 하나면 충분해요: although나 but, because나 so.',
  },
  extraComma: {
    explanation:
      '뒤의 말까지 이어져야 뜻이 완성되므로 여기에는 쉼표를 쓰지 않아요. “{wrong}” 대신 “{right}”처럼 쓰세요.',
    tip: '“I think”와 생각한 내용 사이는 끊지 마세요.',
  },
  repeatedWord: {
    explanation: '“{wrong}”에서 같은 단어가 반복됐어요. “{right}” 한 번이면 충분해요.',
    tip: '천천히 소리 내어 읽으면 반복이 보여요.',
  },
  comparison: {
    explanation: '비교하는 형태가 달라요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '짧은 단어는 -er, -est, 긴 단어는 more, most예요. 둘을 함께 쓰지 않아요.',
  },
  feelingAdjective: {
    explanation:
      '감정을 나타내는 말과 그 원인을 나타내는 말은 달라요. 여기서는 “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'boring한 영화를 본 사람이 bored해져요.',
  },
  adverbForm: {
    explanation: '동사(“{cue}”)를 꾸미는 말이라서 부사를 써요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '‘어떻게?’에 답하면 -ly를 붙이세요. good은 well이 돼요.',
  },
  adjectiveOrder: {
    explanation: '형용사는 “{cue}” 앞에 와요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '‘빨간 차’와 같은 순서예요: a red car.',
  },
  dependentPreposition: {
    explanation:
      '짝이 되는 전치사가 정해진 말이 있어요. “{wrong}” 대신 “{right}” 쪽을 골라 “{cue}”처럼 말해요.',
    tip: '전치사까지 한 덩어리로 외우세요: “{cue}”.',
  },
  missingPreposition: {
    explanation: '“{wrong}” 뒤, “{cue}” 앞에 전치사가 필요해요. “{right}”처럼 써 보세요.',
    tip: '“{right}” 전체를 한 단어처럼 이어서 말해 보세요.',
  },
  extraPreposition: {
    explanation:
      '여기에는 전치사가 필요 없어요. “{wrong}” 대신 “{right}”만 쓰면 돼요. 조사가 늘 전치사로 바뀌는 것은 아니에요.',
    tip: '아무것도 넣지 말고 몇 번 말해 보세요: “{cue}”.',
  },
  timePreposition: {
    explanation: '이 시간 표현에는 “{wrong}” 대신 “{right}” 쪽을 골라 “{cue}”처럼 말해요.',
    tip: '시각과 night은 at, 날짜와 요일은 on, 월, 연도, 오전, 오후는 in이에요.',
  },
  sinceOrFor: {
    explanation: '기간에는 for, 시작 시점에는 since를 써요. 여기서는 “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '‘얼마 동안?’은 for, ‘언제부터?’는 since예요.',
  },
  placePreposition: {
    explanation: '영어에서는 “{wrong}” 대신 “{right}” 쪽을 골라 “{cue}”처럼 말해요.',
    tip: 'in은 안, on은 표면이나 화면, at은 지점, by는 교통수단이에요.',
  },
  collocation: {
    explanation: '이 명사(“{cue}”)와 어울리는 동사는 따로 있어요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '명사는 동사와 함께 외우세요: make a mistake, do homework, take a photo.',
  },
  similarSpelling: {
    explanation: '철자나 소리가 비슷하지만 다른 단어예요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '두 단어로 짧은 문장을 하나씩 만들어 보세요.',
  },
  similarMeaning: {
    explanation: '헷갈리기 쉽지만 쓰임이 다른 말이에요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '번역 대신 구 전체를 외우세요: “{cue}”.',
  },
  wordForm: {
    explanation: '단어는 잘 골랐지만 이 자리에는 다른 품사가 와요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '파생어를 함께 외우세요: success, successful, succeed.',
  },
  age: {
    explanation: '나이는 be동사, 숫자, years old로 말해요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'I am 20 또는 I am 20 years old예요.',
  },
  fixedPhrase: {
    explanation: '“{cue}”처럼 형태가 정해진 표현이에요. “{wrong}” 대신 “{right}” 형태가 필요해요.',
    tip: '한 덩어리로 세 번 말해 보세요: “{cue}”.',
  },
  irregularPlural: {
    explanation: '이 명사는 복수형이 따로 있어요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '소리 내어 세어 보세요: one child, two children. one person, two people.',
  },
  apostrophe: {
    explanation: '축약형에는 아포스트로피가 필요해요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '아포스트로피는 글자가 빠진 자리를 표시해요.',
  },
  spelling: {
    explanation: '거의 맞았어요. 철자를 “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '“{right}” 철자를 보고, 가리고, 써 보고, 확인하세요.',
  },
  capitalization: {
    explanation: '영어에서 항상 대문자로 시작하는 말이에요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'I, 요일, 달, 지명, 언어 이름은 대문자로 시작해요.',
  },
  missingRelativePronoun: {
    explanation: '“{wrong}”부터 앞의 사람을 설명하므로 “{right}”처럼 관계대명사가 필요해요.',
    tip: '두 번째 동사에는 두 번째 주어가 필요해요. 바로 who예요.',
  },
};
