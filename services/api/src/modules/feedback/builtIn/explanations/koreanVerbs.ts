import type { Templates } from './types';

export const KOREAN_VERB_TEMPLATES = {
  thirdPerson: {
    explanation:
      '주어가 3인칭 단수(“{cue}”)라서 현재형 동사는 -s가 붙은 형태를 써요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'he, she, it이 보이면 -s를 떠올리세요.',
  },
  agreement: {
    explanation: '동사는 주어(“{cue}”)에 맞춰야 해요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '먼저 주어를 찾고 하나인지 여럿인지 확인하세요.',
  },
  pastTense: {
    explanation:
      '이미 지난 때(“{cue}”)의 일이라서 동사는 단순 과거형을 써요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'yesterday, last, ago는 동사도 과거로 데려가요.',
  },
  futureTense: {
    explanation: '아직 오지 않은 때(“{cue}”)인데 과거형을 썼어요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'tomorrow와 next에는 will이나 going to를 쓰세요.',
  },
  presentPerfect: {
    explanation:
      '과거에 시작해 지금까지 이어지는 일(“{cue}”)에는 현재완료를 써요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'have는 그때와 지금을 잇는 다리예요.',
  },
  willInCondition: {
    explanation: '“{cue}” 뒤에서는 미래의 일도 현재형으로 말해요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '조건이나 때를 나타내는 if, when 절에는 will을 넣지 마세요.',
  },
  stativeContinuous: {
    explanation:
      '이 동사는 동작이 아니라 상태를 나타내서 진행형으로 쓰지 않아요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '‘알고 있다’는 know만으로 충분해요.',
  },
  baseForm: {
    explanation:
      '“{cue}” 뒤에는 아무것도 붙이지 않은 동사원형이 와요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '첫 동사가 일을 하니 다음 동사는 쉬어도 돼요.',
  },
  participle: {
    explanation: '여기서는 “{cue}” 뒤에 과거분사가 와야 해요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'see, saw, seen처럼 셋씩 외우세요. 여기에는 세 번째가 와요.',
  },
  pastHabit: {
    explanation: '예전의 습관은 “used to”로 나타내요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'used to의 d는 들리지 않아도 꼭 있어요.',
  },
  extraBe: {
    explanation: '이미 동사(“{cue}”)가 있어서 be동사는 필요 없어요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '‘은/는’이 항상 am이나 is가 되는 것은 아니에요.',
  },
  continuous: {
    explanation: '진행 중인 동작은 “{cue}” 뒤에 -ing 형태를 써요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'be와 -ing는 늘 한 쌍이에요.',
  },
  missingBe: {
    explanation: '“{cue}” 앞에는 be동사가 필요해요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'be는 등호와 같아요: my sister = very kind.',
  },
  purpose: {
    explanation: '‘~하기 위해’는 to와 동사로 나타내요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'for는 명사와, to는 동사와 함께 써요: for milk, to buy milk.',
  },
  gerundAfterPreposition: {
    explanation: '전치사(“{cue}”) 뒤의 동사에는 -ing를 붙여요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '전치사가 문을 열면 -ing가 들어와요.',
  },
  gerundAfterTo: {
    explanation: '“{cue}”의 to는 전치사라서 동사에 -ing를 붙여요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'to it이라고 말할 수 있으면 -ing를 쓰세요: I look forward to it.',
  },
  gerund: {
    explanation: '“{cue}” 뒤에는 -ing 형태가 와요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'enjoy doing, finish doing, keep doing처럼 짝으로 외우세요.',
  },
  infinitive: {
    explanation: '“{cue}” 뒤에는 to와 동사원형을 써요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'to는 두 동사를 붙이는 풀이에요: want to go, need to sleep.',
  },
  verbAsSubject: {
    explanation: '동작이 주어가 될 때는 -ing를 붙여요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '-ing는 ‘~하는 것’의 ‘것’과 같아요.',
  },
  parallelVerbs: {
    explanation:
      '이 동사는 앞의 동사(“{cue}”)와 이어져 있어서 형태를 맞춰야 해요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: 'and로 이어진 동사는 같은 옷을 입어요.',
  },
  irregularVerb: {
    explanation: '불규칙 동사라서 -ed를 그대로 붙이지 않아요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '리듬을 타며 외우세요: go, went, gone.',
  },
  unrealPast: {
    explanation: '현실과 다른 상상(“{cue}”)은 과거형으로 나타내요. “{wrong}” 대신 “{right}”처럼 써 보세요.',
    tip: '현실에서 한 걸음 멀어지면 시제도 한 걸음 뒤로 가요.',
  },
  wrongAuxiliary: {
    explanation: 'be, do, have는 역할이 달라서 “{cue}”처럼 말해요. “{wrong}” 대신 “{right}” 형태가 필요해요.',
    tip: '상태에는 be, 동작에는 do, 경험에는 have를 써요.',
  },
} satisfies Partial<Templates>;
