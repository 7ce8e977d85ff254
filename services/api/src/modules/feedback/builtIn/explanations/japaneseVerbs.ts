import type { Templates } from './types';

export const JAPANESE_VERB_TEMPLATES = {
  thirdPerson: {
    explanation:
      '「{cue}」は三人称単数なので、現在形の動詞は -s の付く形になります。「{wrong}」ではなく「{right}」です。',
    tip: 'he・she・it を見たら -s を思い出しましょう。',
  },
  agreement: {
    explanation: '動詞の形は「{cue}」に合わせます。「{wrong}」ではなく「{right}」です。',
    tip: 'まず主語を見つけて、一つか複数かを確かめましょう。',
  },
  pastTense: {
    explanation:
      '「{cue}」は終わった時を表すので、動詞は過去形にします。「{wrong}」ではなく「{right}」です。',
    tip: 'yesterday・last・ago は動詞も過去へ連れていきます。',
  },
  futureTense: {
    explanation: '「{cue}」はこれからのことですが、「{wrong}」は過去形です。「{right}」と言いましょう。',
    tip: 'tomorrow や next には will か going to を使います。',
  },
  presentPerfect: {
    explanation:
      '「{cue}」は過去から今まで続いていることを表すので、現在完了形を使います。「{wrong}」ではなく「{right}」です。',
    tip: 'have は過去と今をつなぐ橋です。',
  },
  willInCondition: {
    explanation: '「{cue}」の後では、未来のことも現在形で表します。「{wrong}」ではなく「{right}」です。',
    tip: '時や条件を表す if・when の中には will を入れません。',
  },
  stativeContinuous: {
    explanation:
      'この動詞は動作ではなく状態を表すので、進行形にしません。「{wrong}」ではなく「{right}」です。',
    tip: '「知っている」は know だけで表せます。',
  },
  baseForm: {
    explanation: '「{cue}」の後には動詞の原形をそのまま置きます。「{wrong}」ではなく「{right}」です。',
    tip: '形を変えるのは最初の動詞だけです。',
  },
  participle: {
    explanation: 'ここでは「{cue}」の後に過去分詞が必要です。「{wrong}」ではなく「{right}」です。',
    tip: 'see・saw・seen のように三つ一組で覚えましょう。使うのは三つ目です。',
  },
  pastHabit: {
    explanation: '昔の習慣は「used to」で表すので、「{wrong}」は「{right}」になります。',
    tip: 'used to の d は聞こえなくても必要です。',
  },
  extraBe: {
    explanation: '「{cue}」はそれだけで動詞なので、be 動詞は要りません。「{wrong}」ではなく「{right}」です。',
    tip: '「〜は」がいつも am や is になるわけではありません。',
  },
  continuous: {
    explanation: '進行中の動作では、「{cue}」の後を -ing 形にします。「{wrong}」ではなく「{right}」です。',
    tip: 'be と -ing は二つで一組です。',
  },
  missingBe: {
    explanation: '「{cue}」の前に be 動詞が必要です。「{wrong}」ではなく「{right}」とします。',
    tip: 'be はイコールの記号です：my sister = very kind。',
  },
  purpose: {
    explanation: '「〜するために」は to と動詞で表します。「{wrong}」ではなく「{right}」です。',
    tip: 'for は名詞と、to は動詞と組みます：for milk、to buy milk。',
  },
  gerundAfterPreposition: {
    explanation:
      'ここの「{cue}」は前置詞なので、後の動詞は -ing 形になります。「{wrong}」ではなく「{right}」です。',
    tip: '前置詞がドアを開けたら、入ってくるのは -ing です。',
  },
  gerundAfterTo: {
    explanation:
      '「{cue}」の to は前置詞なので、動詞は -ing 形になります。「{wrong}」ではなく「{right}」です。',
    tip: 'to it と言えるなら -ing です：I look forward to it。',
  },
  gerund: {
    explanation: '「{cue}」の後には -ing 形が続きます。「{wrong}」ではなく「{right}」です。',
    tip: 'enjoy doing・finish doing・keep doing と組で覚えましょう。',
  },
  infinitive: {
    explanation: '「{cue}」の後には to と動詞の原形を続けます。「{wrong}」ではなく「{right}」です。',
    tip: 'to は二つの動詞をつなぐのりです：want to go、need to sleep。',
  },
  verbAsSubject: {
    explanation: '動作を主語にするときは -ing 形にします。「{wrong}」ではなく「{right}」です。',
    tip: '-ing は「〜すること」の「こと」です。',
  },
  parallelVerbs: {
    explanation:
      'この動詞は「{cue}」と並んでいるので、同じ形にそろえます。「{wrong}」ではなく「{right}」です。',
    tip: 'and でつながる動詞はおそろいの服を着ます。',
  },
  irregularVerb: {
    explanation: '不規則動詞なので、そのまま -ed は付けません。「{wrong}」ではなく「{right}」です。',
    tip: 'リズムに乗せて覚えましょう：go、went、gone。',
  },
  unrealPast: {
    explanation: '「{cue}」は現実とは違う想像なので、過去形で表します。「{wrong}」ではなく「{right}」です。',
    tip: '現実から一歩離れたら、時制も一歩戻します。',
  },
  wrongAuxiliary: {
    explanation:
      'be・do・have にはそれぞれ役割があります。英語では「{cue}」と言うので、「{wrong}」は「{right}」になります。',
    tip: '様子には be、動作には do、経験には have です。',
  },
} satisfies Partial<Templates>;
