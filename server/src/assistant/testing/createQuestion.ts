import type { Question } from '../types';

export function createQuestion(fields: Partial<Question> = {}): Question {
  return {
    mode: 'write',
    text: 'Blink an LED',
    locale: 'en',
    chip: 'S3',
    deviceErrors: [],
    history: [],
    ...fields,
  };
}
