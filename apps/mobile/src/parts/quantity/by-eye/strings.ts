import { defineStrings } from '@/i18n/strings';

export const byEyeStrings = defineStrings({
  en: {
    start: 'Judge by eye',
    stop: 'Type an amount',
    measure: 'portion by eye',
    slider: 'Size of the portion',
    smaller: 'Smaller',
    larger: 'Larger',
    help: 'Slide until it looks like yours. It is an estimate.',
    plate: (width: string) => `Plate ${width} wide`,
    bowl: (width: string) => `Bowl ${width} wide`,
    glass: (width: string, height: string) => `Glass ${height} tall, ${width} wide`,
    thick: (thickness: string) => `${thickness} thick`,
    slices: (count: number, thickness: string) =>
      count === 1 ? `1 slice, ${thickness} thick` : `${count} slices, each ${thickness} thick`,
    long: (length: string) => `${length} long`,
  },
  fr: {
    start: 'Estimer à l’œil',
    stop: 'Saisir une quantité',
    measure: 'portion à l’œil',
    slider: 'Taille de la portion',
    smaller: 'Plus petit',
    larger: 'Plus grand',
    help: 'Faites glisser jusqu’à retrouver votre portion. C’est une estimation.',
    plate: (width) => `Assiette de ${width}`,
    bowl: (width) => `Bol de ${width} de diamètre`,
    glass: (width, height) => `Verre de ${height} de haut, ${width} de large`,
    thick: (thickness) => `${thickness} d’épaisseur`,
    slices: (count, thickness) => `${count} ${count === 1 ? 'tranche' : 'tranches'} de ${thickness}`,
    long: (length) => `${length} de long`,
  },
});
