import { SPANISH_VERB_TEMPLATES } from './spanishVerbs';
import type { Templates } from './types';

export const SPANISH_TEMPLATES: Templates = {
  ...SPANISH_VERB_TEMPLATES,
  quantifier: {
    explanation: '“{cue}” se puede contar, así que es “{right}”, no “{wrong}”.',
    tip: 'Many es “muchos” y much es “mucho”.',
  },
  determinerNumber: {
    explanation:
      'La palabra que va antes de “{cue}” debe concordar en singular o plural: “{right}”, no “{wrong}”.',
    tip: 'A, this y that señalan uno. These y those, varios.',
  },
  singularNoun: {
    explanation:
      '“{cue}” señala uno cada vez, así que el sustantivo va en singular: “{right}”, no “{wrong}”.',
    tip: 'Piensa en every como “cada”: cada día, every day.',
  },
  pluralNoun: {
    explanation:
      '“{cue}” indica que hay más de uno, así que el sustantivo va en plural: “{right}”, no “{wrong}”.',
    tip: '¿Más de uno? Que se note también en el sustantivo.',
  },
  generalPlural: {
    explanation:
      'Después de “{cue}”, lo contable en general va en plural y sin artículo: “{right}”, no “{wrong}”.',
    tip: 'Si te gustan todos, añade -s.',
  },
  uncountable: {
    explanation: 'En inglés “{cue}” es incontable, así que “{wrong}” no encaja. Di “{right}”.',
    tip: 'Trata advice, homework y money como el agua: some, a little, a lot of.',
  },
  uncountablePlural: {
    explanation:
      '“{right}” es incontable en inglés, aunque en español pueda tener plural. No se dice “{wrong}”.',
    tip: 'Para contarlo, cuenta piezas: two pieces of advice.',
  },
  definiteArticle: {
    explanation:
      'Aquí “{cue}” es algo concreto que quien escucha puede identificar, así que lleva “the”: “{right}”, no “{wrong}”.',
    tip: 'Si ambos saben cuál es, di “the”.',
  },
  indefiniteArticle: {
    explanation:
      '“{cue}” es contable y singular, así que necesita una palabra como “a” o “an”: “{right}”, no “{wrong}”.',
    tip: 'Un contable en singular nunca va solo, ni con profesiones: I am a teacher.',
  },
  articleSound: {
    explanation: 'El primer sonido de “{cue}” decide el artículo, así que es “{right}”, no “{wrong}”.',
    tip: 'Guíate por el oído: “an” va antes de un sonido de vocal.',
  },
  extraArticle: {
    explanation:
      'En inglés se dice “{cue}” sin este artículo, aunque el español a menudo lo lleve. “{wrong}” pasa a “{right}”.',
    tip: 'Países, idiomas, deportes y comidas del día suelen ir sin artículo.',
  },
  possessive: {
    explanation:
      'Para indicar de quién es “{cue}”, el dueño lleva la marca de posesión: “{right}”, no “{wrong}”.',
    tip: 'El dueño lleva el apóstrofo.',
  },
  objectPronoun: {
    explanation: 'Después de “{cue}”, el pronombre va en forma de objeto: “{right}”, no “{wrong}”.',
    tip: 'I, he y she hacen la acción. Me, him y her la reciben.',
  },
  subjectPronoun: {
    explanation:
      'Es el sujeto de “{cue}”, así que el inglés estándar usa la forma de sujeto: “{right}”, no “{wrong}”.',
    tip: 'Prueba el pronombre solo con el verbo: I live, he lives.',
  },
  possessivePronoun: {
    explanation: 'Para indicar de quién es algo se dice “{cue}”, con “{right}” en lugar de “{wrong}”.',
    tip: 'My, your y her van ante un sustantivo. Mine, yours y hers van solos.',
  },
  relativePronoun: {
    explanation:
      'El “que” del español cambia en inglés según lo que describe: “{cue}”, con “{right}” en lugar de “{wrong}”.',
    tip: 'Who es para personas, which para cosas y that para ambas.',
  },
  missingSubject: {
    explanation: 'A “{wrong}” le falta el sujeto. En español se puede omitir, pero en inglés no: “{right}”.',
    tip: 'Todo verbo necesita dueño. Si no hay ninguno, usa “it”.',
  },
  missingObject: {
    explanation: '“{wrong}” necesita un objeto, aunque esté claro de qué hablas: “{right}”.',
    tip: '“Me gusta” es I like it, siempre con objeto.',
  },
  repeatedSubject: {
    explanation: 'La frase ya tiene sujeto y no necesita además un pronombre: “{right}”, no “{wrong}”.',
    tip: 'Un verbo, un sujeto.',
  },
  thereIs: {
    explanation: '“Hay” se dice “there is” o “there are”, así que “{wrong}” pasa a “{right}”.',
    tip: '“Tener” es have. “Hay” es there is o there are.',
  },
  negation: {
    explanation:
      'En inglés no basta poner “no”: se usa “not” tras un auxiliar como do, can o be. Di “{right}”, no “{wrong}”.',
    tip: 'Not necesita un auxiliar delante. Si no hay, llama a do.',
  },
  doubleNegative: {
    explanation:
      'A diferencia de “no vi nada”, el inglés estándar niega una sola vez: “{cue}”, con “{right}” en lugar de “{wrong}”.',
    tip: 'Después de “not”, cambia “no” por “any”.',
  },
  questionOrder: {
    explanation:
      'En una pregunta con “{cue}” no basta la entonación: el auxiliar va antes del sujeto. Di “{right}”, no “{wrong}”.',
    tip: 'Palabra interrogativa, auxiliar, sujeto, verbo.',
  },
  embeddedQuestion: {
    explanation:
      'Aquí “{cue}” abre una pregunta indirecta, así que el sujeto va antes del verbo: “{right}”, no “{wrong}”.',
    tip: 'Una pregunta dentro de otra frase deja de portarse como pregunta.',
  },
  adverbPosition: {
    explanation:
      'Las palabras de “{wrong}” son correctas, pero el orden del inglés es menos libre: “{right}”.',
    tip: 'No separes el verbo de su objeto. Always va antes del verbo, pero después de be.',
  },
  doubleConjunction: {
    explanation: '“{cue}” ya une las dos ideas, así que sobra el segundo conector: “{right}”, no “{wrong}”.',
    tip: 'Basta un puente: although o but, because o so.',
  },
  extraComma: {
    explanation: 'En inglés aquí no va coma, porque lo que sigue completa la idea: “{right}”, no “{wrong}”.',
    tip: 'No hagas una pausa entre “I think” y lo que piensas.',
  },
  repeatedWord: {
    explanation: 'En “{wrong}” se repite una palabra. Basta una vez: “{right}”.',
    tip: 'Lee la frase despacio y en voz alta para notar repeticiones.',
  },
  comparison: {
    explanation: 'La forma para comparar aquí es “{right}”, no “{wrong}”. “Más” no siempre es “more”.',
    tip: 'Las palabras cortas llevan -er o -est y las largas, more o most. Nunca ambos.',
  },
  feelingAdjective: {
    explanation:
      'Una palabra nombra lo que se siente y la otra, lo que lo causa. Aquí quieres decir “{right}”, no “{wrong}”.',
    tip: '“Estar aburrido” es bored. “Ser aburrido” es boring.',
  },
  adverbForm: {
    explanation:
      'Esta palabra describe el verbo “{cue}”, así que debe ser un adverbio: “{right}”, no “{wrong}”.',
    tip: '-ly es como “-mente”. Good es “bueno” y well es “bien”.',
  },
  adjectiveOrder: {
    explanation: 'Al revés que en español, el adjetivo va antes de “{cue}”: “{right}”, no “{wrong}”.',
    tip: 'Primero píntalo y luego nómbralo: a red car.',
  },
  dependentPreposition: {
    explanation:
      'La preposición no siempre se traduce tal cual. En inglés se dice “{cue}”, con “{right}” en lugar de “{wrong}”.',
    tip: 'Aprende la palabra y su preposición juntas: “{cue}”.',
  },
  missingPreposition: {
    explanation: '“{wrong}” necesita una preposición antes de “{cue}”: “{right}”.',
    tip: 'Di “{right}” como si fuera una sola palabra.',
  },
  extraPreposition: {
    explanation: 'Aquí el inglés no lleva preposición: “{right}”, no “{wrong}”.',
    tip: 'Repítelo varias veces sin añadir nada: “{cue}”.',
  },
  timePreposition: {
    explanation: 'Esta expresión de tiempo lleva “{right}”, no “{wrong}”: “{cue}”.',
    tip: 'At para horas y night, on para días, in para meses, años y partes del día.',
  },
  sinceOrFor: {
    explanation:
      'Una duración lleva “for” y un punto de inicio lleva “since”. Aquí es “{right}”, no “{wrong}”.',
    tip: 'For responde a “¿cuánto tiempo?” y since, a “¿desde cuándo?”.',
  },
  placePreposition: {
    explanation: 'En inglés se dice “{cue}”, con “{right}” en lugar de “{wrong}”.',
    tip: 'In es dentro, on es superficie o pantalla, at es un punto y by es el transporte.',
  },
  collocation: {
    explanation:
      'El verbo que acompaña a “{cue}” es “{right}”, no “{wrong}”. Estas parejas no se traducen palabra por palabra.',
    tip: 'Aprende cada sustantivo con su verbo: make a mistake, do homework, take a photo.',
  },
  similarSpelling: {
    explanation: '“{wrong}” se parece a “{right}”, pero es otra palabra. Aquí necesitas “{right}”.',
    tip: 'Inventa una frase corta con cada una de las dos.',
  },
  similarMeaning: {
    explanation:
      '“{wrong}” y “{right}” se confunden con facilidad, pero se usan distinto. Aquí se dice “{cue}”.',
    tip: 'Recuerda la frase entera, no la traducción: “{cue}”.',
  },
  wordForm: {
    explanation:
      'Elegiste bien la familia de palabras, pero en este lugar de la frase va “{right}”, no “{wrong}”.',
    tip: 'Aprende la familia entera: success, successful, succeed.',
  },
  age: {
    explanation:
      'En inglés los años no se “tienen”: se usa “be”, el número y “years old”. “{wrong}” pasa a “{right}”.',
    tip: 'En inglés eres tu edad: I am 20 o I am 20 years old.',
  },
  fixedPhrase: {
    explanation: 'Esta expresión tiene una forma fija: “{cue}”. Por eso “{wrong}” pasa a “{right}”.',
    tip: 'Dila tres veces de corrido: “{cue}”.',
  },
  irregularPlural: {
    explanation: 'Este sustantivo tiene un plural propio: “{right}”, no “{wrong}”.',
    tip: 'Cuenta en voz alta: one child, two children. One person, two people.',
  },
  apostrophe: {
    explanation: '“{wrong}” es una contracción y necesita apóstrofo: “{right}”.',
    tip: 'El apóstrofo marca el sitio de las letras que faltan.',
  },
  spelling: {
    explanation: 'Casi: se escribe “{right}”, no “{wrong}”.',
    tip: 'Mira “{right}”, tápalo, escríbelo y comprueba.',
  },
  capitalization: {
    explanation: 'En inglés, “{wrong}” siempre se escribe con mayúscula: “{right}”.',
    tip: 'A diferencia del español, llevan mayúscula I, los días, los meses y los idiomas.',
  },
  missingRelativePronoun: {
    explanation:
      '“{wrong}” empieza a describir a la persona anterior, así que necesita un enlace, como “que”: “{right}”.',
    tip: 'Un segundo verbo necesita un segundo sujeto, y puede ser “who”.',
  },
};
