import en from './en.json';
import es from './es.json';
import ja from './ja.json';
import ko from './ko.json';
import pt from './pt.json';
import vi from './vi.json';
import zh from './zh.json';

export const RESOURCES = {
  en: { translation: en },
  es: { translation: es },
  ja: { translation: ja },
  ko: { translation: ko },
  pt: { translation: pt },
  vi: { translation: vi },
  zh: { translation: zh },
};
