import type { Templates } from './types';

export const CHINESE_VERB_TEMPLATES = {
  thirdPerson: {
    explanation:
      '“{cue}”是第三人称单数，现在时的动词要用带 -s 的形式，所以是“{right}”，不是“{wrong}”。中文动词不随主语变化，这里很容易忘。',
    tip: '看到 he、she、it，就想到动词后面的 -s。',
  },
  agreement: {
    explanation: '动词要和“{cue}”保持一致，所以用“{right}”，不用“{wrong}”。',
    tip: '先找主语，再问自己：是一个，还是多个？',
  },
  pastTense: {
    explanation:
      '“{cue}”是已经过去的时间，动词要用一般过去时：“{right}”，不是“{wrong}”。中文有时间词就够了，英语的动词也要跟着变。',
    tip: 'yesterday、last、ago 会把动词一起带回过去。',
  },
  futureTense: {
    explanation: '“{cue}”还没有到，而“{wrong}”是过去式。应该说“{right}”。',
    tip: 'tomorrow 和 next 指向将来，用 will 或 going to。',
  },
  presentPerfect: {
    explanation: '“{cue}”表示从过去一直持续到现在，英语要用现在完成时：“{right}”，不是“{wrong}”。',
    tip: 'have 是连接过去和现在的一座桥。',
  },
  willInCondition: {
    explanation: '在“{cue}”后面，英语用现在时表示将来：“{right}”，不是“{wrong}”。',
    tip: '记住“主将从现”：will 不进 if 和 when 的从句。',
  },
  stativeContinuous: {
    explanation: '这个动词表示状态，不是正在进行的动作，所以用一般时态：“{right}”，不是“{wrong}”。',
    tip: 'know、want、need 发生在心里，一般不加 -ing。',
  },
  baseForm: {
    explanation: '“{cue}”后面直接用动词原形，什么都不用加：“{right}”，不是“{wrong}”。',
    tip: '前面的动词负责变化，后面的动词保持原样。',
  },
  participle: {
    explanation: '这里“{cue}”后面要用过去分词：“{right}”，不是“{wrong}”。',
    tip: '动词三个一组记，如 see、saw、seen。这里用第三个。',
  },
  pastHabit: {
    explanation: '表示过去的习惯用“used to”，所以“{wrong}”要改成“{right}”。',
    tip: '“used to”里的 d 听不出来，但不能少。',
  },
  extraBe: {
    explanation: '“{cue}”本身就是动词，不需要再加 be 动词：“{right}”，不是“{wrong}”。',
    tip: '一个谓语动词就够了：I agree、I work、it depends。',
  },
  continuous: {
    explanation: '表示正在进行的动作时，“{cue}”后面用 -ing 形式：“{right}”，不是“{wrong}”。',
    tip: '“正在”由两部分组成：be 加 -ing。',
  },
  missingBe: {
    explanation:
      '“{cue}”前面需要 be 动词：“{right}”，不能只说“{wrong}”。中文说“我很累”不用“是”，英语却少不了 be。',
    tip: 'be 就像等号：my sister = very kind。',
  },
  purpose: {
    explanation: '表示目的时，用“to”加动词：“{right}”，不是“{wrong}”。',
    tip: 'for 接名词，to 接动词：for milk，to buy milk。',
  },
  gerundAfterPreposition: {
    explanation: '这里的“{cue}”是介词，介词后的动词要加 -ing：“{right}”，不是“{wrong}”。',
    tip: '介词一开门，-ing 就进来。',
  },
  gerundAfterTo: {
    explanation: '“{cue}”里的“to”是介词，所以动词要加 -ing：“{right}”，不是“{wrong}”。',
    tip: '能说“to it”的地方就用 -ing：I look forward to it。',
  },
  gerund: {
    explanation: '“{cue}”后面接 -ing 形式：“{right}”，不是“{wrong}”。',
    tip: '成对地记：enjoy doing、finish doing、keep doing。',
  },
  infinitive: {
    explanation:
      '“{cue}”后面用“to”加动词原形：“{right}”，不是“{wrong}”。中文可以直接说“想去”，英语中间要有 to。',
    tip: 'to 是两个动词之间的胶水：want to go、need to sleep。',
  },
  verbAsSubject: {
    explanation: '动作作主语时，动词要加 -ing：“{right}”，不是“{wrong}”。',
    tip: '加上 -ing，动作就变成了“一件事”。',
  },
  parallelVerbs: {
    explanation: '这个动词和“{cue}”并列，形式要一致：“{right}”，不是“{wrong}”。',
    tip: '用 and 连起来的动词要穿一样的衣服。',
  },
  irregularVerb: {
    explanation: '这是不规则动词，不能直接加 -ed：“{right}”，不是“{wrong}”。',
    tip: '有节奏地读：go、went、gone。',
  },
  unrealPast: {
    explanation: '“{cue}”说的是与事实不符的假想，英语用过去式来表示：“{right}”，不是“{wrong}”。',
    tip: '离现实远一步，时态就退一步。',
  },
  wrongAuxiliary: {
    explanation: 'be、do、have 各有分工。英语说“{cue}”，所以“{wrong}”要改成“{right}”。',
    tip: 'be 配描述，do 配动作，have 配经历。',
  },
} satisfies Partial<Templates>;
