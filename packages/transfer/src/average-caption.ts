import type { Language } from '@carb-diary/core/text/language';
import { plural } from '@carb-diary/core/text/words';
import type { DiarySummary } from './diary-summary';

const WORDS = {
  en: {
    none: 'Nothing logged',
    alone: 'Today so far',
    over: (days: number) => `Average over ${days} logged ${plural('en', days, 'day', 'days')}`,
    leftOut: ', without today',
  },
  fr: {
    none: 'Rien de noté',
    alone: 'Aujourd’hui, pour l’instant',
    over: (days: number) => `Moyenne de ${days} ${plural('fr', days, 'jour renseigné', 'jours renseignés')}`,
    leftOut: ', sans aujourd’hui',
  },
};

/** What the daily average is the average of, as Trends and the report both say it. */
export function averageCaption({ days, today }: DiarySummary['averaged'], language: Language): string {
  const words = WORDS[language];
  if (days === 0) return words.none;
  return today === 'alone' ? words.alone : words.over(days) + (today === 'leftOut' ? words.leftOut : '');
}
