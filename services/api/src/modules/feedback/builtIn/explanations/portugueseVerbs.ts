import type { Templates } from './types';

export const PORTUGUESE_VERB_TEMPLATES = {
  thirdPerson: {
    explanation:
      '“{cue}” é terceira pessoa do singular, então no presente o verbo fica na forma com -s: “{right}”, e não “{wrong}”.',
    tip: 'Com he, she e it, o -s vai junto com o verbo.',
  },
  agreement: {
    explanation: 'O verbo precisa concordar com “{cue}”, por isso é “{right}”, e não “{wrong}”.',
    tip: 'Ache o sujeito primeiro e pergunte: um ou vários? Atenção: “people” é plural.',
  },
  pastTense: {
    explanation:
      '“{cue}” é um tempo que já terminou, então o verbo vai para o passado simples: “{right}”, e não “{wrong}”.',
    tip: 'Yesterday, last e ago levam o verbo para o passado.',
  },
  futureTense: {
    explanation: '“{cue}” ainda não chegou, mas “{wrong}” está no passado. Diga “{right}”.',
    tip: 'Tomorrow e next olham para a frente: use will ou going to.',
  },
  presentPerfect: {
    explanation:
      '“{cue}” indica algo que começou no passado e continua. Em português basta o presente, mas em inglês usamos o present perfect: “{right}”, e não “{wrong}”.',
    tip: 'Have é uma ponte entre o passado e o agora.',
  },
  willInCondition: {
    explanation:
      'Depois de “{cue}”, o inglês usa o presente para falar do futuro: “{right}”, e não “{wrong}”.',
    tip: 'Deixe will fora da parte com if ou when.',
  },
  stativeContinuous: {
    explanation:
      'Este verbo descreve um estado, e não uma ação em andamento, então fica na forma simples: “{right}”, e não “{wrong}”.',
    tip: '“Estou precisando” e “estou querendo” viram apenas I need e I want.',
  },
  baseForm: {
    explanation:
      'Depois de “{cue}”, o verbo fica na forma básica, sem acrescentar nada: “{right}”, e não “{wrong}”.',
    tip: 'O primeiro verbo faz o trabalho e o seguinte descansa.',
  },
  participle: {
    explanation: 'Aqui “{cue}” pede o particípio: “{right}”, e não “{wrong}”.',
    tip: 'Aprenda os verbos em trios: see, saw, seen. Aqui entra o terceiro.',
  },
  pastHabit: {
    explanation: 'Um hábito do passado, como “costumava”, é “used to”, então “{wrong}” vira “{right}”.',
    tip: 'Não dá para ouvir o d de “used to”, mas ele está lá.',
  },
  extraBe: {
    explanation: '“{cue}” já é um verbo completo e não precisa de “be”: “{right}”, e não “{wrong}”.',
    tip: 'Um verbo basta: I agree é como “eu concordo”.',
  },
  continuous: {
    explanation:
      'Para uma ação em andamento, “{cue}” é seguido da forma com -ing: “{right}”, e não “{wrong}”.',
    tip: 'Be e -ing andam juntos, como “estar” e “-ando”.',
  },
  missingBe: {
    explanation: 'Falta uma forma de “be” (ser ou estar) antes de “{cue}”: “{right}”, e não só “{wrong}”.',
    tip: 'Be funciona como um sinal de igual: my sister = very kind.',
  },
  purpose: {
    explanation: 'Para dizer a finalidade, “para” é “to” e o verbo: “{right}”, e não “{wrong}”.',
    tip: 'For vai com substantivo e to com verbo: for milk, to buy milk.',
  },
  gerundAfterPreposition: {
    explanation:
      'Aqui “{cue}” é uma preposição. Em português vem o infinitivo, mas em inglês vem a forma com -ing: “{right}”, e não “{wrong}”.',
    tip: 'A preposição abre a porta e o -ing entra.',
  },
  gerundAfterTo: {
    explanation: 'Em “{cue}”, “to” é preposição, então o verbo termina em -ing: “{right}”, e não “{wrong}”.',
    tip: 'Se dá para dizer “to it”, use -ing: I look forward to it.',
  },
  gerund: {
    explanation: '“{cue}” é seguido da forma com -ing, e não do infinitivo: “{right}” em vez de “{wrong}”.',
    tip: 'Aprenda em pares: enjoy doing, finish doing, keep doing.',
  },
  infinitive: {
    explanation: 'Depois de “{cue}” vêm “to” e o verbo na forma básica: “{right}”, e não “{wrong}”.',
    tip: 'To é a cola entre dois verbos: want to go, need to sleep.',
  },
  verbAsSubject: {
    explanation:
      'Quando uma ação é o sujeito, o inglês usa -ing onde o português usa o infinitivo: “{right}”, e não “{wrong}”.',
    tip: 'O -ing transforma uma ação em uma coisa.',
  },
  parallelVerbs: {
    explanation: 'Este verbo está ligado a “{cue}”, então fica na mesma forma: “{right}”, e não “{wrong}”.',
    tip: 'Verbos ligados por “and” vestem a mesma roupa.',
  },
  irregularVerb: {
    explanation: 'Este verbo é irregular e não leva o -ed de sempre: “{right}”, e não “{wrong}”.',
    tip: 'Fale os irregulares com ritmo: go, went, gone.',
  },
  unrealPast: {
    explanation:
      '“{cue}” imagina algo irreal. Onde o português usa o subjuntivo, o inglês usa o passado: “{right}”, e não “{wrong}”.',
    tip: 'Um passo fora da realidade é um passo atrás no tempo verbal.',
  },
  wrongAuxiliary: {
    explanation:
      'Be, do e have têm cada um a sua função. Em inglês se diz “{cue}”, então “{wrong}” vira “{right}”.',
    tip: 'Be vai com descrições, do com ações e have com experiências.',
  },
} satisfies Partial<Templates>;
