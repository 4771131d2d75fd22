import { stemmer as stemEnglish } from '@orama/stemmers/english';
import { stemmer as stemFrench } from '@orama/stemmers/french';
import { stemmer as stemGerman } from '@orama/stemmers/german';
import { stemmer as stemPortuguese } from '@orama/stemmers/portuguese';
import { stemmer as stemSpanish } from '@orama/stemmers/spanish';
import { stopwords as englishStopWords } from '@orama/stopwords/english';
import { stopwords as frenchStopWords } from '@orama/stopwords/french';
import { stopwords as germanStopWords } from '@orama/stopwords/german';
import { stopwords as portugueseStopWords } from '@orama/stopwords/portuguese';
import { stopwords as spanishStopWords } from '@orama/stopwords/spanish';
import type { Locale } from '@tinwire/protocol';
import { TEXTS } from '../texts';

const LANGUAGES = {
  en: { stemWord: stemEnglish, stopWords: englishStopWords },
  de: { stemWord: stemGerman, stopWords: germanStopWords },
  es: { stemWord: stemSpanish, stopWords: spanishStopWords },
  fr: { stemWord: stemFrench, stopWords: frenchStopWords },
  pt: { stemWord: stemPortuguese, stopWords: portugueseStopWords },
};

/** Splits into lower-case words without accents. `set_state` and `HC-SR04` are one word each. */
export function splitWords(text: string): string[] {
  const plainText = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return (
    plainText
      .replaceAll('ß', 'ss')
      .replace(/(?<=[a-z])-(?=[a-z]{0,3}\d)/g, '')
      .match(/\w+/g) ?? []
  );
}

/** The words of `text` as they were typed, each once. `e-paper` is one word. */
export function listTypedWords(text: string): string[] {
  return [...new Set(text.match(/[\p{L}\p{M}\d_-]+/gu))];
}

/** Returns a function that maps a word to its stem, or to null if a search should ignore it. */
export function createTermProcessor(locale: Locale) {
  const { stemWord, stopWords } = LANGUAGES[locale];
  const ignoredWords = new Set(splitWords(`${stopWords.join(' ')} ${TEXTS[locale].stopWords}`));
  return (word: string) => {
    const isIgnored = ignoredWords.has(word) || word.length === 1 || /^\d/.test(word);
    return isIgnored ? null : stemWord(word);
  };
}
