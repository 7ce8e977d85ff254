import type { Templates } from './types';

export const SPANISH_VERB_TEMPLATES = {
  thirdPerson: {
    explanation:
      '“{cue}” es tercera persona del singular, así que en presente el verbo lleva la forma con -s: “{right}”, no “{wrong}”.',
    tip: 'Con he, she e it, la -s viaja con el verbo.',
  },
  agreement: {
    explanation: 'El verbo tiene que concordar con “{cue}”, por eso es “{right}” y no “{wrong}”.',
    tip: 'Busca primero el sujeto y pregúntate: ¿uno o varios? Ojo: “people” es plural.',
  },
  pastTense: {
    explanation:
      '“{cue}” es un tiempo ya terminado, así que el verbo va en pasado simple: “{right}”, no “{wrong}”.',
    tip: 'Yesterday, last y ago se llevan el verbo al pasado.',
  },
  futureTense: {
    explanation: '“{cue}” todavía no ha llegado, pero “{wrong}” está en pasado. Di “{right}”.',
    tip: 'Tomorrow y next miran hacia delante: usa will o going to.',
  },
  presentPerfect: {
    explanation:
      '“{cue}” indica algo que empezó en el pasado y sigue hoy. En español basta el presente, pero en inglés va el present perfect: “{right}”, no “{wrong}”.',
    tip: 'Have es un puente entre entonces y ahora.',
  },
  willInCondition: {
    explanation:
      'Después de “{cue}”, el inglés usa el presente para hablar del futuro: “{right}”, no “{wrong}”.',
    tip: 'Deja will fuera de la parte con if o when.',
  },
  stativeContinuous: {
    explanation:
      'Este verbo describe un estado, no una acción en curso, así que va en forma simple: “{right}”, no “{wrong}”.',
    tip: 'Know, want y need ocurren en la cabeza y casi nunca llevan -ing.',
  },
  baseForm: {
    explanation:
      'Después de “{cue}”, el verbo va en su forma base, sin añadir nada: “{right}”, no “{wrong}”.',
    tip: 'El primer verbo hace el trabajo y el siguiente descansa.',
  },
  participle: {
    explanation: 'Aquí “{cue}” va seguido del participio: “{right}”, no “{wrong}”.',
    tip: 'Aprende los verbos de tres en tres: see, saw, seen. Aquí va el tercero.',
  },
  pastHabit: {
    explanation: 'Un hábito del pasado, como “solía”, se dice “used to”, así que “{wrong}” pasa a “{right}”.',
    tip: 'La d de “used to” no se oye, pero está ahí.',
  },
  extraBe: {
    explanation: '“{cue}” ya es un verbo completo y no necesita “be”: “{right}”, no “{wrong}”.',
    tip: 'Basta un verbo: “estoy de acuerdo” es solo I agree.',
  },
  continuous: {
    explanation: 'Para una acción en curso, “{cue}” va seguido de la forma en -ing: “{right}”, no “{wrong}”.',
    tip: 'Be e -ing van en pareja, como “estar” y “-ando”.',
  },
  missingBe: {
    explanation: 'Falta una forma de “be” (ser o estar) antes de “{cue}”: “{right}”, no solo “{wrong}”.',
    tip: 'Be funciona como un signo igual: my sister = very kind.',
  },
  purpose: {
    explanation: 'Para decir con qué fin haces algo, “para” es “to” y el verbo: “{right}”, no “{wrong}”.',
    tip: 'For va con sustantivo y to con verbo: for milk, to buy milk.',
  },
  gerundAfterPreposition: {
    explanation:
      'Aquí “{cue}” es una preposición. En español le sigue el infinitivo, pero en inglés va la forma en -ing: “{right}”, no “{wrong}”.',
    tip: 'La preposición abre la puerta y entra -ing.',
  },
  gerundAfterTo: {
    explanation:
      'En “{cue}”, “to” es una preposición, así que el verbo termina en -ing: “{right}”, no “{wrong}”.',
    tip: 'Si puedes decir “to it”, usa -ing: I look forward to it.',
  },
  gerund: {
    explanation: '“{cue}” va seguido de la forma en -ing, no del infinitivo: “{right}”, no “{wrong}”.',
    tip: 'Apréndelos en pareja: enjoy doing, finish doing, keep doing.',
  },
  infinitive: {
    explanation: 'Después de “{cue}” van “to” y el verbo base: “{right}”, no “{wrong}”.',
    tip: 'To es el pegamento entre dos verbos: want to go, need to sleep.',
  },
  verbAsSubject: {
    explanation:
      'Cuando una acción es el sujeto, el inglés usa -ing donde el español usa el infinitivo: “{right}”, no “{wrong}”.',
    tip: 'La terminación -ing convierte una acción en una cosa.',
  },
  parallelVerbs: {
    explanation: 'Este verbo va unido a “{cue}”, así que lleva la misma forma: “{right}”, no “{wrong}”.',
    tip: 'Los verbos unidos por “and” visten igual.',
  },
  irregularVerb: {
    explanation: 'Este verbo es irregular y no lleva la -ed habitual: “{right}”, no “{wrong}”.',
    tip: 'Di los irregulares con ritmo: go, went, gone.',
  },
  unrealPast: {
    explanation:
      '“{cue}” imagina algo irreal. Donde el español usa el subjuntivo, el inglés usa el pasado: “{right}”, no “{wrong}”.',
    tip: 'Un paso fuera de la realidad es un paso atrás en el tiempo verbal.',
  },
  wrongAuxiliary: {
    explanation:
      'Be, do y have tienen cada uno su función. En inglés se dice “{cue}”, así que “{wrong}” pasa a “{right}”.',
    tip: 'Be va con descripciones, do con acciones y have con experiencias.',
  },
} satisfies Partial<Templates>;
