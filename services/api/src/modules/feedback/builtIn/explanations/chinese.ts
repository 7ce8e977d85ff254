import { CHINESE_VERB_TEMPLATES } from './chineseVerbs';
import type { Templates } from './types';

export const CHINESE_TEMPLATES: Templates = {
  ...CHINESE_VERB_TEMPLATES,
  quantifier: {
    explanation: '“{cue}”是可数的，所以用“{right}”，不用“{wrong}”。',
    tip: '数得清的用 many，只能量的用 much。',
  },
  determinerNumber: {
    explanation: '“{cue}”前面的词要和它的单复数一致：“{right}”，不是“{wrong}”。',
    tip: 'a、this、that 指一个；these、those 指多个。',
  },
  singularNoun: {
    explanation: '“{cue}”一次只指一个，名词要用单数：“{right}”，不是“{wrong}”。',
    tip: 'a、one、each、every 都是“一个”，名词不加 -s。',
  },
  pluralNoun: {
    explanation:
      '“{cue}”说明不止一个，名词要用复数：“{right}”，不是“{wrong}”。中文名词不随数量变化，英语却要变。',
    tip: '不止一个？让名词也表现出来。',
  },
  generalPlural: {
    explanation: '在“{cue}”后面泛指一类可数的事物时，要用复数：“{right}”，不是“{wrong}”。',
    tip: '喜欢的是一整类，就加 -s。',
  },
  uncountable: {
    explanation: '“{cue}”在英语里不可数，不能用“{wrong}”。应该说“{right}”。',
    tip: '把 advice、homework、money 当成水：some、a little、a lot of。',
  },
  uncountablePlural: {
    explanation: '“{right}”在英语里不可数，没有“{wrong}”这种复数形式。',
    tip: '要数就借量词：two pieces of advice。',
  },
  definiteArticle: {
    explanation:
      '这里的“{cue}”是特指，前面要加“the”：“{right}”，不是“{wrong}”。中文没有冠词，所以很容易漏掉。',
    tip: '双方都知道是哪一个，就用 the。',
  },
  indefiniteArticle: {
    explanation:
      '“{cue}”是单数可数名词，前面需要“a”或“an”这样的词：“{right}”，不是“{wrong}”。中文可以省掉“一个”，英语不行。',
    tip: '单数可数名词从不单独出门。',
  },
  articleSound: {
    explanation: '冠词取决于“{cue}”的第一个音，所以用“{right}”，不用“{wrong}”。',
    tip: '听发音，别看字母：元音前用 an。',
  },
  extraArticle: {
    explanation: '英语说“{cue}”，不加这个冠词，所以“{wrong}”要改成“{right}”。',
    tip: '多数国家、语言、球类运动和三餐前不加冠词。',
  },
  possessive: {
    explanation: '要说明“{cue}”是谁的，需要用所有格：“{right}”，不是“{wrong}”。',
    tip: "'s 就是“的”，而且不能省。",
  },
  objectPronoun: {
    explanation: '“{cue}”后面的代词要用宾格：“{right}”，不是“{wrong}”。',
    tip: 'I、he、she 做动作；me、him、her 接受动作。',
  },
  subjectPronoun: {
    explanation: '这是“{cue}”的主语，标准英语要用主格：“{right}”，不是“{wrong}”。',
    tip: '把代词单独放在动词前试试：I live、he lives。',
  },
  possessivePronoun: {
    explanation: '表示“谁的”时，英语说“{cue}”，用“{right}”，不用“{wrong}”。',
    tip: 'my、your、her 后面跟名词；mine、yours、hers 单独用。',
  },
  relativePronoun: {
    explanation: '关系词要和它修饰的词相配：“{cue}”，用“{right}”，不用“{wrong}”。',
    tip: 'who 指人，which 指物，that 两者都可以。',
  },
  missingSubject: {
    explanation: '“{wrong}”缺少主语。中文可以省略主语，英语的陈述句不行：“{right}”。',
    tip: '每个动词都要有主人，没有就用 it。',
  },
  missingObject: {
    explanation: '即使意思很清楚，“{wrong}”后面也需要宾语：“{right}”。',
    tip: '喜欢什么？用 it 来回答。',
  },
  repeatedSubject: {
    explanation: '句子已经有主语了，不用再加代词：“{right}”，不是“{wrong}”。',
    tip: '一个动词，一个主语。',
  },
  thereIs: {
    explanation: '表示某处“有”某物时，英语用“there is”或“there are”，所以“{wrong}”要改成“{right}”。',
    tip: '某人有，用 have；某地有，用 there is 或 there are。',
  },
  negation: {
    explanation: '否定句里，“not”要跟在 do、can、be 这样的助动词后面：“{right}”，不是“{wrong}”。',
    tip: 'not 前面要有一个助动词，没有就请 do 来帮忙。',
  },
  doubleNegative: {
    explanation: '标准英语只否定一次：“{cue}”，用“{right}”，不用“{wrong}”。',
    tip: 'not 之后，把 no 换成 any。',
  },
  questionOrder: {
    explanation: '用“{cue}”提问时，助动词要放在主语前面：“{right}”，不是“{wrong}”。',
    tip: '疑问词、助动词、主语、动词。',
  },
  embeddedQuestion: {
    explanation: '这里“{cue}”引导的是从句，要用陈述句语序：“{right}”，不是“{wrong}”。',
    tip: '问句进了别的句子，就不再倒装。',
  },
  adverbPosition: {
    explanation: '“{wrong}”用词没错，但英语的语序是“{right}”。',
    tip: '动词和宾语不分开。always 放在实义动词前、be 动词后。',
  },
  doubleConjunction: {
    explanation:
      '“{cue}”已经连接了两层意思，所以说“{right}”，不说“{wrong}”。英语不像“虽然……但是”“因为……所以”那样成对使用。',
    tip: '一座桥就够了：although 和 but 二选一，because 和 so 二选一。',
  },
  extraComma: {
    explanation: '后面的内容是这句话的一部分，所以英语在这里不加逗号：用“{right}”，而不是“{wrong}”。',
    tip: '“I think”和你的想法之间不要停顿。',
  },
  repeatedWord: {
    explanation: '“{wrong}”里有个词重复了，一次就够：“{right}”。',
    tip: '慢慢读出声，就能发现重复。',
  },
  comparison: {
    explanation: '这里表示比较的正确形式是“{right}”，不是“{wrong}”。',
    tip: '短词加 -er、-est，长词用 more、most，两者不同时用。',
  },
  feelingAdjective: {
    explanation: '一个词说的是感受，另一个说的是引起感受的事物。这里应该用“{right}”，不是“{wrong}”。',
    tip: '-ing 是“令人……”，-ed 是“感到……”。',
  },
  adverbForm: {
    explanation: '这个词修饰动词“{cue}”，要用副词：“{right}”，不是“{wrong}”。',
    tip: '说明动作“怎么做”就加 -ly。good 要变成 well。',
  },
  adjectiveOrder: {
    explanation: '形容词要放在“{cue}”前面：“{right}”，不是“{wrong}”。',
    tip: '和中文一样，形容词在前，名词在后：a red car。',
  },
  dependentPreposition: {
    explanation: '有些词有固定搭配的介词。英语说“{cue}”，用“{right}”，不用“{wrong}”。',
    tip: '把词和介词当成一个整体来记：“{cue}”。',
  },
  missingPreposition: {
    explanation: '“{wrong}”和“{cue}”之间需要介词：“{right}”。中文直接说“听音乐”“去学校”，所以容易漏掉。',
    tip: '把“{right}”当成一个词来读。',
  },
  extraPreposition: {
    explanation: '这里英语不需要介词：“{right}”，不是“{wrong}”。',
    tip: '什么都不加，多读几遍：“{cue}”。',
  },
  timePreposition: {
    explanation: '这种时间前面用“{right}”，不用“{wrong}”：“{cue}”。',
    tip: '钟点和 night 用 at，日子用 on，月份、年份和上下午用 in。',
  },
  sinceOrFor: {
    explanation: '一段时间用“for”，起点用“since”。这里应该用“{right}”，不是“{wrong}”。',
    tip: 'for 回答“多久”，since 回答“从什么时候起”。',
  },
  placePreposition: {
    explanation: '英语说“{cue}”，用“{right}”，不用“{wrong}”。',
    tip: 'in 是里面，on 是表面或屏幕，at 是一个点，by 是交通方式。',
  },
  collocation: {
    explanation: '和“{cue}”搭配的动词是“{right}”，不是“{wrong}”。这类搭配不能逐字翻译。',
    tip: '名词和它的动词一起记：make a mistake、do homework、take a photo。',
  },
  similarSpelling: {
    explanation: '“{wrong}”和“{right}”拼写或发音相近，却是不同的词。这里应该用“{right}”。',
    tip: '用这两个词各造一个短句。',
  },
  similarMeaning: {
    explanation: '“{wrong}”和“{right}”容易混淆，但用法不同。这里英语说“{cue}”。',
    tip: '记整个短语，不要只记中文意思：“{cue}”。',
  },
  wordForm: {
    explanation: '词根选对了，但这个位置需要另一种词性：“{right}”，不是“{wrong}”。',
    tip: '同根词一起记：success、successful、succeed。',
  },
  age: {
    explanation: '英语用“be”加数字再加“years old”表示年龄，所以“{wrong}”要改成“{right}”。',
    tip: '两种说法：I am 20 或 I am 20 years old。',
  },
  fixedPhrase: {
    explanation: '这是固定说法：“{cue}”。所以“{wrong}”要改成“{right}”。',
    tip: '当成一个整体读三遍：“{cue}”。',
  },
  irregularPlural: {
    explanation: '这个名词的复数是不规则的：“{right}”，不是“{wrong}”。',
    tip: '数出声来：one child, two children；one person, two people。',
  },
  apostrophe: {
    explanation: '“{wrong}”是缩写形式，需要撇号：“{right}”。',
    tip: '撇号标出省掉字母的位置。',
  },
  spelling: {
    explanation: '“{wrong}”很接近了，正确的拼写是“{right}”。',
    tip: '看一眼“{right}”，遮住，写出来，再核对。',
  },
  capitalization: {
    explanation: '英语里“{wrong}”的首字母总是大写：“{right}”。',
    tip: 'I、星期、月份、地名和语言都要大写。',
  },
  missingRelativePronoun: {
    explanation: '从“{wrong}”开始的部分修饰前面的人。中文可以直接连着说，英语需要关系词：“{right}”。',
    tip: '第二个动词需要第二个主语，可以用 who。',
  },
};
