import { PORTUGUESE_VERB_TEMPLATES } from './portugueseVerbs';
import type { Templates } from './types';

export const PORTUGUESE_TEMPLATES: Templates = {
  ...PORTUGUESE_VERB_TEMPLATES,
  quantifier: {
    explanation: 'Dá para contar “{cue}”, então é “{right}”, e não “{wrong}”.',
    tip: 'Many é “muitos” e much é “muito”.',
  },
  determinerNumber: {
    explanation:
      'A palavra antes de “{cue}” precisa concordar no singular ou no plural: “{right}”, e não “{wrong}”.',
    tip: 'A, this e that apontam para um. These e those, para vários.',
  },
  singularNoun: {
    explanation:
      '“{cue}” indica um de cada vez, então o substantivo fica no singular: “{right}”, e não “{wrong}”.',
    tip: 'Pense em every como “cada”: cada dia, every day.',
  },
  pluralNoun: {
    explanation:
      '“{cue}” indica que há mais de um, então o substantivo vai para o plural: “{right}”, e não “{wrong}”.',
    tip: 'Mais de um? O substantivo também precisa mostrar.',
  },
  generalPlural: {
    explanation: 'Depois de “{cue}”, algo contável em geral vai para o plural: “{right}”, e não “{wrong}”.',
    tip: '“Gosto de cachorro” é I like dogs, com -s.',
  },
  uncountable: {
    explanation: 'Em inglês “{cue}” é incontável, então “{wrong}” não combina. Diga “{right}”.',
    tip: 'Trate advice, homework e money como água: some, a little, a lot of.',
  },
  uncountablePlural: {
    explanation:
      '“{right}” é incontável em inglês, mesmo que tenha plural em português. Não se diz “{wrong}”.',
    tip: 'Para contar, conte os pedaços: two pieces of advice.',
  },
  definiteArticle: {
    explanation:
      'Aqui “{cue}” é algo específico que quem ouve consegue identificar, então leva “the”: “{right}”, e não “{wrong}”.',
    tip: 'Se os dois sabem qual é, diga “the”.',
  },
  indefiniteArticle: {
    explanation:
      '“{cue}” é contável e singular, então precisa de uma palavra como “a” ou “an”: “{right}”, e não “{wrong}”.',
    tip: 'Um contável no singular nunca anda sozinho, nem com profissões: I am a teacher.',
  },
  articleSound: {
    explanation: 'O primeiro som de “{cue}” decide o artigo, então é “{right}”, e não “{wrong}”.',
    tip: 'Vá pelo ouvido: “an” vem antes de som de vogal.',
  },
  extraArticle: {
    explanation:
      'Em inglês se diz “{cue}” sem este artigo, mesmo que o português costume usá-lo. “{wrong}” vira “{right}”.',
    tip: 'Países, idiomas, esportes e refeições costumam ir sem artigo.',
  },
  possessive: {
    explanation:
      'Para mostrar de quem é “{cue}”, o dono recebe a marca de posse: “{right}”, e não “{wrong}”.',
    tip: 'O dono fica com o apóstrofo.',
  },
  objectPronoun: {
    explanation: 'Depois de “{cue}”, o pronome fica na forma de objeto: “{right}”, e não “{wrong}”.',
    tip: 'I, he e she fazem a ação. Me, him e her recebem.',
  },
  subjectPronoun: {
    explanation:
      'É o sujeito de “{cue}”, então o inglês padrão usa a forma de sujeito: “{right}”, e não “{wrong}”.',
    tip: 'Teste o pronome sozinho com o verbo: I live, he lives.',
  },
  possessivePronoun: {
    explanation: 'Para mostrar de quem é algo, dizemos “{cue}”, com “{right}” no lugar de “{wrong}”.',
    tip: 'My, your e her vêm antes de substantivo. Mine, yours e hers ficam sozinhos.',
  },
  relativePronoun: {
    explanation:
      'O “que” do português muda em inglês conforme o que descreve: “{cue}”, com “{right}” no lugar de “{wrong}”.',
    tip: 'Who é para pessoas, which para coisas e that para ambas.',
  },
  missingSubject: {
    explanation: 'Falta o sujeito de “{wrong}”. Em português dá para omitir, mas em inglês não: “{right}”.',
    tip: 'Todo verbo precisa de dono. Se não houver, use “it”.',
  },
  missingObject: {
    explanation: '“{wrong}” precisa de objeto, mesmo quando o sentido está claro: “{right}”.',
    tip: '“Gostei” é I liked it, sempre com objeto.',
  },
  repeatedSubject: {
    explanation: 'A frase já tem sujeito e não precisa também de pronome: “{right}”, e não “{wrong}”.',
    tip: 'Um verbo, um sujeito.',
  },
  thereIs: {
    explanation:
      'Quando “tem” quer dizer “existe”, o inglês usa “there is” ou “there are”, então “{wrong}” vira “{right}”.',
    tip: 'Se dá para trocar por “há”, use there is ou there are.',
  },
  negation: {
    explanation:
      'Em inglês não basta pôr “não”: usamos “not” depois de um auxiliar como do, can ou be. Diga “{right}”, e não “{wrong}”.',
    tip: '“Not” precisa de um auxiliar antes dele. Se não houver, use “do”.',
  },
  doubleNegative: {
    explanation:
      'Ao contrário de “não vi nada”, o inglês padrão nega uma vez só: “{cue}”, com “{right}” no lugar de “{wrong}”.',
    tip: 'Depois de “not”, troque “no” por “any”.',
  },
  questionOrder: {
    explanation:
      'Em uma pergunta com “{cue}” a entonação não basta: o auxiliar vem antes do sujeito. Diga “{right}”, e não “{wrong}”.',
    tip: 'Palavra interrogativa, auxiliar, sujeito, verbo.',
  },
  embeddedQuestion: {
    explanation:
      'Aqui “{cue}” abre uma pergunta indireta, então o sujeito vem antes do verbo: “{right}”, e não “{wrong}”.',
    tip: 'Uma pergunta dentro de outra frase deixa de agir como pergunta.',
  },
  adverbPosition: {
    explanation: 'As palavras de “{wrong}” estão certas, mas a ordem do inglês é menos livre: “{right}”.',
    tip: 'Não separe o verbo do objeto. Always vem antes do verbo, mas depois de be.',
  },
  doubleConjunction: {
    explanation:
      '“{cue}” já liga as duas ideias, então o segundo conector sobra: “{right}”, e não “{wrong}”.',
    tip: 'Uma ponte basta: although ou but, because ou so.',
  },
  extraComma: {
    explanation:
      'Em inglês não há vírgula aqui, porque o que vem depois completa a ideia: “{right}”, não “{wrong}”.',
    tip: 'Não faça pausa entre “I think” e o que você pensa.',
  },
  repeatedWord: {
    explanation: 'Em “{wrong}” uma palavra se repete. Uma vez basta: “{right}”.',
    tip: 'Leia a frase devagar e em voz alta para notar repetições.',
  },
  comparison: {
    explanation: 'A forma para comparar aqui é “{right}”, e não “{wrong}”. “Mais” nem sempre é “more”.',
    tip: 'Palavras curtas levam -er ou -est e as longas, more ou most. Nunca os dois.',
  },
  feelingAdjective: {
    explanation:
      'Uma palavra indica o sentimento e a outra, a causa. Aqui você quer dizer “{right}”, e não “{wrong}”.',
    tip: '“Entediado” é bored. “Entediante” é boring.',
  },
  adverbForm: {
    explanation:
      'Esta palavra descreve o verbo “{cue}”, então precisa ser um advérbio: “{right}”, e não “{wrong}”.',
    tip: '-ly é como “-mente”. Good é “bom” e well é “bem”.',
  },
  adjectiveOrder: {
    explanation: 'Ao contrário do português, o adjetivo vem antes de “{cue}”: “{right}”, e não “{wrong}”.',
    tip: 'Primeiro pinte, depois dê o nome: a red car.',
  },
  dependentPreposition: {
    explanation:
      'A preposição nem sempre se traduz ao pé da letra. Em inglês se diz “{cue}”, com “{right}” no lugar de “{wrong}”.',
    tip: 'Aprenda a palavra junto com a preposição: “{cue}”.',
  },
  missingPreposition: {
    explanation: '“{wrong}” precisa de uma preposição antes de “{cue}”: “{right}”.',
    tip: 'Diga “{right}” como se fosse uma palavra só.',
  },
  extraPreposition: {
    explanation: 'Aqui o inglês não leva preposição: “{right}”, e não “{wrong}”.',
    tip: 'Repita algumas vezes sem acrescentar nada: “{cue}”.',
  },
  timePreposition: {
    explanation: 'Esta expressão de tempo leva “{right}”, e não “{wrong}”: “{cue}”.',
    tip: 'At para horas e night, on para dias, in para meses, anos e partes do dia.',
  },
  sinceOrFor: {
    explanation:
      'Uma duração leva “for” e um ponto de partida leva “since”. Aqui é “{right}”, e não “{wrong}”.',
    tip: 'For responde a “por quanto tempo?” e since, a “desde quando?”.',
  },
  placePreposition: {
    explanation: 'Em inglês se diz “{cue}”, com “{right}” no lugar de “{wrong}”.',
    tip: 'In é dentro, on é superfície ou tela, at é um ponto e by é o transporte.',
  },
  collocation: {
    explanation:
      'O verbo que acompanha “{cue}” é “{right}”, e não “{wrong}”. Essas duplas não se traduzem palavra por palavra.',
    tip: 'Aprenda cada substantivo com seu verbo: make a mistake, do homework, take a photo.',
  },
  similarSpelling: {
    explanation: '“{wrong}” se parece com “{right}”, mas é outra palavra. Aqui você precisa de “{right}”.',
    tip: 'Crie uma frase curta com cada uma das duas.',
  },
  similarMeaning: {
    explanation: 'É fácil confundir “{wrong}” e “{right}”, mas o uso é diferente. Aqui se diz “{cue}”.',
    tip: 'Lembre a frase inteira, e não a tradução: “{cue}”.',
  },
  wordForm: {
    explanation:
      'Você acertou a família de palavras, mas neste lugar da frase entra “{right}”, e não “{wrong}”.',
    tip: 'Aprenda a família inteira: success, successful, succeed.',
  },
  age: {
    explanation:
      'Em inglês a gente não “tem” anos: usa “be”, o número e “years old”. “{wrong}” vira “{right}”.',
    tip: 'Em inglês você é a sua idade: I am 20 ou I am 20 years old.',
  },
  fixedPhrase: {
    explanation: 'Esta expressão tem uma forma fixa: “{cue}”. Por isso “{wrong}” vira “{right}”.',
    tip: 'Repita três vezes, sem pausas: “{cue}”.',
  },
  irregularPlural: {
    explanation: 'Este substantivo tem um plural próprio: “{right}”, e não “{wrong}”.',
    tip: 'Conte em voz alta: one child, two children. One person, two people.',
  },
  apostrophe: {
    explanation: '“{wrong}” é uma contração e precisa de apóstrofo: “{right}”.',
    tip: 'O apóstrofo marca o lugar das letras que faltam.',
  },
  spelling: {
    explanation: '“{wrong}” está quase lá, mas se escreve “{right}”.',
    tip: 'Olhe “{right}”, cubra, escreva e confira.',
  },
  capitalization: {
    explanation: 'Em inglês, “{wrong}” sempre se escreve com maiúscula: “{right}”.',
    tip: 'Ao contrário do português, levam maiúscula I, os dias, os meses e os idiomas.',
  },
  missingRelativePronoun: {
    explanation:
      '“{wrong}” começa a descrever a pessoa anterior, então precisa de uma ligação, como “que”: “{right}”.',
    tip: 'Um segundo verbo precisa de um segundo sujeito, que pode ser “who”.',
  },
};
