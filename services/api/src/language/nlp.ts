import model from 'wink-eng-lite-web-model';
import winkNLP from 'wink-nlp';

/** The process's only wink-nlp instance, with sentence boundary detection and part-of-speech tagging. */
export const nlp = winkNLP(model, ['sbd', 'pos']);
